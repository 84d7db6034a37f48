import { saveAlarm } from "../../../src/features/alarms/services/alarms";
import { convertToDraft } from "../../../src/features/alarms/services/draft";
import {
  getActiveExceptions,
  pauseAlarm,
  skipNextRing,
  undoException,
} from "../../../src/features/alarms/services/exceptions";
import {
  act,
  addPersonal,
  nextOn,
  rang,
  until,
} from "../../core/ringing/scene";
import {
  alarmOn,
  createFamily,
  noticesOn,
  setOffline,
  stateOf,
} from "../../core/sync/scene";
import { createSharedAlarm } from "../ringing/support";

async function saveChanges(phone, alarmId, changes) {
  const alarm = alarmOn(phone, alarmId);
  await saveAlarm(phone.core, { ...convertToDraft(alarm), ...changes }, alarm);
  await phone.time.settle();
}

async function skipRing(phone, alarmId, scope) {
  await skipNextRing(phone.core, alarmOn(phone, alarmId), scope);
  await phone.time.settle();
}

async function pauseUntilFriday(phone, alarmId, scope) {
  await pauseAlarm(phone.core, alarmOn(phone, alarmId), scope, "2027-01-15");
  await phone.time.settle();
}

async function createPersonalAlarm() {
  const family = await createFamily();
  return { ...family, alarmId: await addPersonal(family.anna) };
}

describe.each([
  ["a personal alarm", createPersonalAlarm, "me"],
  ["a shared alarm, for the user", createSharedAlarm, "me"],
  ["a shared alarm, for everyone", createSharedAlarm, "everyone"],
])("a skip of %s", (_name, createAlarm, scope) => {
  test("does not apply to a time that is set after the skipped ring", async () => {
    const { anna, alarmId } = await createAlarm();
    await skipRing(anna, alarmId, scope);
    await until(anna, "08:00");

    await saveChanges(anna, alarmId, { hour: 9 });

    expect(nextOn(anna, alarmId)).toBe("09:00");
  });

  test("applies to a time that is set before the skipped ring", async () => {
    const { anna, alarmId } = await createAlarm();
    await skipRing(anna, alarmId, scope);

    await saveChanges(anna, alarmId, { hour: 9 });

    expect(nextOn(anna, alarmId)).toBe("Tue 09:00");
  });
});

test("a shared one-off that the user skipped rings once they reschedule it", async () => {
  const { ben, alarmId } = await createSharedAlarm({ hour: 8, repeatDays: [] });
  await until(ben, "07:10");
  await act(ben, "press", "skip");

  await saveChanges(ben, alarmId, { hour: 15 });

  expect(nextOn(ben, alarmId)).toBe("15:00");
});

test("skipping the next ring keeps a waiting snooze", async () => {
  const { anna, alarmId } = await createPersonalAlarm();
  await until(anna, "07:00");
  await act(anna, "press", "snooze");

  await skipRing(anna, alarmId, "me");

  await until(anna, "07:11");
  expect(rang(anna)).toEqual(["07:00", "07:10"]);
});

test("undoing a pause for everyone keeps the user's own skip", async () => {
  const { anna, alarmId } = await createSharedAlarm();
  await skipRing(anna, alarmId, "me");
  await pauseUntilFriday(anna, alarmId, "everyone");
  const alarm = alarmOn(anna, alarmId);
  const pause = getActiveExceptions(stateOf(anna), alarm, anna.wall()).find(
    ({ kind }) => kind === "pause",
  );

  await undoException(anna.core, alarm, pause);

  expect(nextOn(anna, alarmId)).toBe("Tue 07:00");
});

describe("a paused personal alarm that moves into a group", () => {
  test("stays paused only for the user", async () => {
    const { anna, ben, groupId, alarmId } = await createPersonalAlarm();
    await pauseUntilFriday(anna, alarmId, "me");

    await saveChanges(anna, alarmId, { groupId });

    expect(nextOn(anna, alarmId)).toBe("Fri 07:00");
    expect(nextOn(ben, alarmId)).toBe("07:00");
  });

  test("leaves one notice if the group refuses it", async () => {
    const { anna, ben, groupId } = await createFamily();
    const alarmId = await addPersonal(ben);
    await pauseUntilFriday(ben, alarmId, "me");
    await setOffline(ben);
    await saveChanges(ben, alarmId, { groupId });
    await anna.core.sync.call("updateGroup", { groupId, editPolicy: "admins" });

    await setOffline(ben, false);

    expect(noticesOn(ben, "refused")).toHaveLength(1);
  });
});

test("a shared alarm that becomes personal keeps the user's own pause", async () => {
  const { anna, alarmId } = await createSharedAlarm();
  await pauseUntilFriday(anna, alarmId, "me");

  await saveChanges(anna, alarmId, { groupId: null });

  const [personalAlarmId] = Object.keys(stateOf(anna).alarms);
  expect(nextOn(anna, personalAlarmId)).toBe("Fri 07:00");
});
