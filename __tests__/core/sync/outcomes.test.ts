import { Alarm } from "@social-clock/contract";
import * as v from "valibot";

import { alarmsOf } from "../../../src/core/sync/view";
import {
  addAlarm,
  alarmFields,
  alarmOn,
  createFamily,
  deleteAlarm,
  editAlarm,
  noticesOn,
  queue,
  setOffline,
  silence,
  stateOf,
} from "./scene";

describe("an edit that another member got ahead of", () => {
  async function conflict() {
    const family = await createFamily();
    const { anna, ben, groupId } = family;
    const id = await addAlarm(anna, groupId);
    await setOffline(ben);
    await editAlarm(ben, id, { hour: 8 });
    await editAlarm(anna, id, { hour: 10 });
    return { ...family, id };
  }

  it("is reported with the time that stands, and blocks nothing", async () => {
    const { anna, ben, groupId, id, onServer } = await conflict();
    await queue(ben, "putChoice", { groupId, alarmId: id, ringsForMe: false });
    const other = await addAlarm(ben, groupId);
    const hours = new Set();
    ben.core.store.subscribe(() => hours.add(alarmOn(ben, id).hour));
    await setOffline(ben, false);

    expect(stateOf(ben).notices).toMatchObject([
      {
        type: "refused",
        code: "stale_version",
        subject: "alarm",
        label: "School",
        standing: { hour: 10 },
      },
    ]);
    expect([...hours]).toEqual([8, 10]);
    expect(alarmOn(anna, other)).toBeDefined();
    expect(Object.values(onServer().choices)).toMatchObject([
      { ringsForMe: false },
    ]);
  });

  it.each([
    ["edit", (phone, id) => editAlarm(phone, id, { label: "Gym" })],
    ["deletion", (phone, id) => deleteAlarm(phone, id)],
  ])("takes with it the %s that was built on it", async (_, followUp) => {
    const { ben, id, onServer } = await conflict();
    await followUp(ben, id);
    await setOffline(ben, false);
    expect(onServer().alarms[id]).toMatchObject({ hour: 10, label: "School" });
    expect(alarmOn(ben, id)).toEqual(onServer().alarms[id]);
    expect(noticesOn(ben, "refused")).toHaveLength(1);
  });

  it("cannot overwrite theirs from a form that was open all the while", async () => {
    const { ben, id, onServer } = await conflict();
    const opened = alarmOn(ben, id);
    await setOffline(ben, false);
    await editAlarm(ben, id, { label: "Gym" }, opened);
    expect(onServer().alarms[id].hour).toBe(10);
    expect(noticesOn(ben, "refused")).toHaveLength(2);
  });

  it("cannot overwrite theirs when it takes the version of a refused edit of mine", async () => {
    const { scene, anna, ben, groupId, onServer } = await createFamily();
    const id = await addAlarm(anna, groupId);
    await setOffline(ben);
    await editAlarm(ben, id, { hour: 8 });
    const opened = alarmOn(ben, id);
    scene.backend.switches.refusing = true;
    await setOffline(ben, false);
    scene.backend.switches.refusing = false;

    await setOffline(ben);
    await editAlarm(ben, id, { label: "Gym" }, opened);
    await editAlarm(anna, id, { hour: 10 });
    await setOffline(ben, false);
    expect(onServer().alarms[id].hour).toBe(10);
  });

  it("spares a later edit that was made in sight of theirs", async () => {
    const { ben, id, onServer, time } = await conflict();
    ben.wire.tamper.putAlarm = silence;
    await setOffline(ben, false);
    await editAlarm(ben, id, { label: "Gym" });
    ben.wire.tamper = {};
    await time.advance(60_000);
    expect(onServer().alarms[id]).toMatchObject({ hour: 10, label: "Gym" });
  });

  it("has its notice put right when the reload failed at first", async () => {
    const { ben, time } = await conflict();
    ben.wire.tamper.sync = silence;
    await setOffline(ben, false);
    expect(noticesOn(ben, "refused")).toHaveLength(1);
    ben.wire.tamper = {};
    await time.advance(60_000);
    expect(noticesOn(ben, "refused")).toMatchObject([
      { standing: { hour: 10 } },
    ]);
  });
});

describe("a personal alarm moved into a group", () => {
  async function moveOffline() {
    const family = await createFamily();
    const { ben, groupId } = family;
    const id = ben.core.newId();
    const stamp = {
      groupId: null,
      ownerProfileId: null,
      updatedBy: null,
      updatedAt: 0,
      version: 1,
      revision: 0,
    };
    const alarm = v.parse(Alarm, { ...alarmFields(ben), ...stamp, id });
    await ben.core.store.save(({ alarms }) => (alarms[id] = alarm));
    await setOffline(ben);
    await addAlarm(ben, groupId, { id });
    return { ...family, id };
  }

  it("is one alarm throughout, and rings once on each phone", async () => {
    const { anna, ben, groupId, id, time } = await moveOffline();
    expect(Object.values(alarmsOf(stateOf(ben)))).toMatchObject([
      { id, groupId },
    ]);
    await setOffline(ben, false);
    expect(stateOf(ben).alarms).toEqual({});
    await time.advanceTo("2027-01-11T07:01+01:00");
    expect([anna.rings.length, ben.rings.length]).toEqual([1, 1]);
  });

  it("stays armed when the move is refused after other news of the group", async () => {
    const { anna, ben, groupId, id, time } = await moveOffline();
    await anna.core.sync.call("updateGroup", { groupId, editPolicy: "admins" });
    ben.wire.tamper.putAlarm = silence;
    await setOffline(ben, false);
    ben.wire.tamper = {};
    await time.advanceTo("2027-01-11T07:01+01:00");

    expect(noticesOn(ben, "refused")).toMatchObject([
      { code: "forbidden", standing: { id, groupId: null } },
    ]);
    expect([anna.rings.length, ben.rings.length]).toEqual([0, 1]);
  });

  it("is personal again when I have been removed meanwhile", async () => {
    const { anna, ben, groupId, id } = await moveOffline();
    await anna.core.sync.call("removeMember", {
      groupId,
      profileId: stateOf(ben).profile.id,
    });
    await setOffline(ben, false);
    expect(alarmOn(ben, id).groupId).toBeNull();
    expect(stateOf(ben).notices).toMatchObject([{ type: "refused" }]);
  });

  it("does not come back when it is then deleted", async () => {
    const { ben, id } = await moveOffline();
    await deleteAlarm(ben, id);
    expect(alarmOn(ben, id)).toBeUndefined();
    await setOffline(ben, false);
    expect(alarmOn(ben, id)).toBeUndefined();
    expect(stateOf(ben).notices).toEqual([]);
  });
});

describe("a new shared alarm that is refused", () => {
  it("can be kept as a personal alarm", async () => {
    const { anna, ben, groupId } = await createFamily();
    await setOffline(ben);
    const id = await addAlarm(ben, groupId);
    await anna.core.sync.call("updateGroup", { groupId, editPolicy: "admins" });
    await setOffline(ben, false);
    expect(noticesOn(ben, "alarmLost")).toMatchObject([{ alarm: { id } }]);
  });
});
