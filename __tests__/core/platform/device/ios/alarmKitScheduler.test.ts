import { buildRingEntry } from "../support/buildRingEntry";
import { buildNotification, services } from "./support/adapters";
import { alarmKit, nativeAlarmKit, pressSnooze, pressStop } from "./support/nativeAlarmKit";
import { notificationCenter } from "./support/nativeNotifee";

const { scheduler } = services;

test.each([
  ["authorized", "system"],
  ["denied", "notification"],
  ["notDetermined", "notification"],
  ["unavailable", "notification"],
])("when AlarmKit is %s, rungBy is %s", async (authorization, rungBy) => {
  alarmKit.authorization = authorization;
  expect(await scheduler.traits()).toEqual({ cap: 64, rungBy });
});

test("a ring is scheduled with its time, title, sound and snooze duration", async () => {
  const entry = buildRingEntry("a");
  await scheduler.add(entry);
  expect(alarmKit.alarms.get("a")).toMatchObject({
    at: entry.at,
    title: "School",
    soundName: "harp.wav",
    snoozeMs: 300_000,
  });
});

test.each([
  ["snooze", "Snooze", {}],
  ["open", "Open", { openTitle: "Open" }],
  ["none", "", { buttons: [{ id: "dismiss", title: "Stop" }] }],
])("the alert determines the secondary action: %s", async (secondaryAction, secondaryTitle, alertOverrides) => {
  await scheduler.add(buildRingEntry("a", alertOverrides));
  expect(alarmKit.alarms.get("a")).toMatchObject({ secondaryAction, secondaryTitle });
});

test("list returns notification triggers and alarms as they were added", async () => {
  const ring = buildRingEntry("a");
  const reminder = { id: "b", kind: "notification", at: ring.at, notification: buildNotification("b") };
  await scheduler.add(ring);
  await scheduler.add(reminder);
  expect(await scheduler.list()).toStrictEqual([reminder, ring]);
});

test("a time in the past is rejected", async () => {
  const entry = { ...buildRingEntry("a"), at: Date.now() - 1 };
  await expect(scheduler.add(entry)).rejects.toThrow("must be in the future");
});

test("add rejects when AlarmKit does", async () => {
  nativeAlarmKit.scheduleAlarm.mockRejectedValueOnce(new Error("maximumLimitReached"));
  await expect(scheduler.add(buildRingEntry("a"))).rejects.toThrow("maximumLimitReached");
});

test("remove cancels the alarm", async () => {
  await scheduler.add(buildRingEntry("a"));
  await scheduler.remove("a");
  expect(alarmKit.alarms.size).toBe(0);
});

test("a snoozed alarm is listed under its id at the new time", async () => {
  await scheduler.add(buildRingEntry("a"));
  const alarm = alarmKit.alarms.get("a");
  pressSnooze(alarm);
  expect(await scheduler.list()).toMatchObject([{ id: "a", at: alarm.at, alert: { snoozesLeft: 9 } }]);
});

test("the record of a Stop contains the entry's payload", async () => {
  const entry = buildRingEntry("a");
  await scheduler.add(entry);
  pressStop(alarmKit.alarms.get("a"));
  expect(await scheduler.records()).toMatchObject([{ payload: entry.payload, outcome: "stopped" }]);
});

test("a ring that moves to AlarmKit after authorization leaves no notification trigger", async () => {
  const entry = buildRingEntry("a");
  alarmKit.authorization = "notDetermined";
  await scheduler.add(entry);
  alarmKit.authorization = "authorized";
  await scheduler.add(entry);
  expect(alarmKit.alarms.size).toBe(1);
  expect(notificationCenter.pending.size).toBe(0);
});
