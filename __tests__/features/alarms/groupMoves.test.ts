import { saveAlarm } from "../../../src/features/alarms/services/alarms";
import {
  convertToDraft,
  createDraft,
  moveDraftToGroup,
} from "../../../src/features/alarms/services/draft";
import { dismissEverything, rang, until } from "../../core/ringing/scene";
import {
  alarmOn,
  createFamily,
  setOffline,
  stateOf,
} from "../../core/sync/scene";

/** Anna is in Berlin and Ben in New York. Times in these tests are Berlin's. */
async function createFamilyInTwoZones() {
  const family = await createFamily({ zone: "America/New_York" });
  [family.anna, family.ben].forEach(dismissEverything);
  return family;
}

/** Saves a one-off 07:00 alarm. */
function createOneOff(phone, groupId) {
  return saveAlarm(phone.core, createDraft(stateOf(phone), groupId));
}

function moveAlarm(phone, alarmId, groupId) {
  const alarm = alarmOn(phone, alarmId);
  const draft = moveDraftToGroup(convertToDraft(alarm), groupId);
  return saveAlarm(phone.core, draft, alarm);
}

test("a one-off that is shared hours after it was set rings at each member's next 07:00", async () => {
  const { anna, ben, groupId } = await createFamilyInTwoZones();
  await until(anna, "08:00");
  const alarmId = await createOneOff(anna, null);
  await until(anna, "20:00");

  await moveAlarm(anna, alarmId, groupId);

  await until(anna, "Wed 20:00");
  expect([rang(anna), rang(ben)]).toEqual([["Tue 07:00"], ["Tue 13:00"]]);
});

test("a dismissed one-off that is taken out of its group does not repeat that ring", async () => {
  const { anna, groupId } = await createFamilyInTwoZones();
  const alarmId = await createOneOff(anna, groupId);
  await until(anna, "07:10");

  await moveAlarm(anna, alarmId, null);

  await until(anna, "Wed 20:00");
  expect(rang(anna)).toEqual(["07:00", "Tue 07:00"]);
});

test("an alarm that moves to another group rings once, for that group only", async () => {
  const { anna, ben, groupId } = await createFamilyInTwoZones();
  const otherGroup = await anna.core.sync.call("createGroup", {
    id: anna.core.newId(),
    name: "Crew",
  });
  const alarmId = await createOneOff(anna, groupId);
  await until(anna, "06:30");

  await moveAlarm(anna, alarmId, otherGroup.id);

  await until(anna, "Wed 20:00");
  expect([rang(anna), rang(ben)]).toEqual([["07:00"], []]);
});

test("an alarm that is shared and taken back offline rings once if the group then refuses it", async () => {
  const { anna, ben, groupId } = await createFamilyInTwoZones();
  const alarmId = await createOneOff(ben, null);
  await setOffline(ben);
  await moveAlarm(ben, alarmId, groupId);
  await moveAlarm(ben, alarmId, null);
  await anna.core.sync.call("updateGroup", { groupId, editPolicy: "admins" });

  await setOffline(ben, false);

  await until(ben, "20:00");
  expect(rang(ben)).toEqual(["13:00"]);
});
