import { Alarm, type RouteInput } from "@social-clock/contract";
import * as v from "valibot";

import type { Core } from "../src/core/core";
import type { Phone } from "./phone/phone";

const names = ["Mia", "Noah"];
const weekdays = [1, 2, 3, 4, 5];
const everyDay = [0, ...weekdays, 6];

async function addPersonalData(core: Core, displayName: string) {
  const now = core.time.wall();
  const alarm = v.parse(Alarm, {
    ...{
      id: core.newId(),
      groupId: null,
      ownerProfileId: null,
      updatedBy: null,
      updatedAt: now,
      version: 1,
      revision: 0,
    },
    ...{
      hour: 9,
      minute: 30,
      repeatDays: [0, 6],
      setAt: now,
      label: "Market",
      soundId: "birdsong",
    },
    ...{ vibrate: false, snoozeMin: 10, enabled: false },
  });
  const worldClocks = [
    { id: core.newId(), zone: "Asia/Tokyo", cityLabel: "Tokyo", order: 0 },
    {
      id: core.newId(),
      zone: "America/Los_Angeles",
      cityLabel: "San Francisco",
      order: 1,
    },
  ];
  await core.store.save((draft) => {
    if (draft.profile)
      Object.assign(draft.profile, { displayName, nameChosen: true });
    if (draft.worldClocks.length === 0) draft.worldClocks = worldClocks;
    draft.alarms[alarm.id] = alarm;
  });
}

/** Names the phones' owners and puts them in one group, with an alarm that rings on all of them at once. */
export async function addSampleData(phones: Phone[]) {
  for (const [index, phone] of phones.entries()) {
    phone.open();
    await phone.core.ready;
    await phone.core.sync.refresh();
    await addPersonalData(phone.core, names[index] ?? phone.name);
  }

  const [owner, ...guests] = phones.map((phone) => phone.core);
  if (!owner) return;
  const { id: groupId, inviteCode } = await owner.sync.call("createGroup", {
    id: owner.newId(),
    name: "Early birds",
  });
  const shared = () => ({
    groupId,
    id: owner.newId(),
    expectedVersion: 0,
    soundId: "sunrise",
    vibrate: true,
  });
  const call: RouteInput<"putAlarm"> = {
    ...shared(),
    ...{
      label: "Morning call",
      hour: 13,
      minute: 0,
      repeatDays: everyDay,
      setAt: owner.time.server(),
      snoozeMin: 5,
      enabled: true,
    },
    ...{
      zoneMode: "group",
      groupZone: "Europe/Berlin",
      responseMode: "together",
    },
  };
  await owner.sync.call("putAlarm", call);
  await owner.sync.call("putPreset", {
    ...shared(),
    label: "Stretch",
    durationSec: 300,
  });
  for (const guest of guests)
    await guest.sync.call("joinGroup", { code: inviteCode });
}
