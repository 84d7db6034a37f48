import "../support/android";

import { AlarmType } from "@notifee/react-native";

import { events, services } from "../support/adapters";
import { fireTrigger, native } from "../support/android";
import { buildRingEntry } from "../support/buildRingEntry";
import { displayed, triggers } from "../support/nativeNotifee";

const { scheduler } = services;
const backstop = native.BackstopAndroid;

test("a ring is an alarm-clock trigger, and the backstop holds it too", async () => {
  const entry = buildRingEntry("a");
  await scheduler.add(entry);

  expect(triggers.get("a").trigger).toMatchObject({
    timestamp: entry.at,
    repeatFrequency: -1,
    alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
  });
  expect(backstop.arm.mock.lastCall[0]).toMatchObject({
    id: "a",
    at: entry.at,
    title: "School",
    volume: 70,
    snoozeMs: 300_000,
    snoozesLeft: 10,
    lateLimitMs: 1_800_000,
    payload: entry.payload,
  });
  expect(await scheduler.list()).toStrictEqual([entry]);
});

test("the backstop offers no snooze for a ring that has none", async () => {
  await scheduler.add(buildRingEntry("timer", { buttons: [{ id: "dismiss", title: "Stop" }] }));
  expect(backstop.arm.mock.lastCall[0].snoozesLeft).toBe(0);
});

test("a time in the past is refused and arms nothing", async () => {
  await expect(scheduler.add({ ...buildRingEntry("a"), at: Date.now() - 1 })).rejects.toThrow("future");
  expect(backstop.arm).not.toHaveBeenCalled();
});

test("a removed ring leaves Notifee and the backstop", async () => {
  await scheduler.add(buildRingEntry("a"));
  await scheduler.remove("a");
  expect(await scheduler.list()).toEqual([]);
  expect(backstop.disarm).toHaveBeenCalledWith("a");
});

test("a fired ring reaches the app whole, and shows nothing until the app decides", async () => {
  const entry = buildRingEntry("a");
  await scheduler.add(entry);
  await fireTrigger("a");
  expect(events()).toEqual([{ type: "fired", entry }]);
  expect(displayed.size).toBe(0);
});

test("a wake-up works in Doze without posing as the next alarm", async () => {
  const entry = { id: "sync", kind: "wake", at: Date.now() + 60_000 };
  await scheduler.add(entry);
  expect(triggers.get("sync").trigger.alarmManager.type).toBe(AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE);
  expect(backstop.arm).not.toHaveBeenCalled();

  await fireTrigger("sync");
  expect(events()).toEqual([{ type: "fired", entry }]);
});

test("a scheduled notification shows by itself, and outlives its entry", async () => {
  const notification = { id: "soon", category: "upcoming", title: "School", body: "06:30", link: "socialclock://alarms" };
  await scheduler.add({ id: "soon", kind: "notification", at: Date.now() + 60_000, notification });
  await fireTrigger("soon");
  await scheduler.remove("soon");
  expect(await services.notifications.shown()).toEqual(["soon"]);
});

test("a ring snoozed before the first unlock is listed once, at its new time", async () => {
  const entry = buildRingEntry("a");
  await scheduler.add(entry);
  const at = entry.at + 300_000;
  backstop.snoozed.mockResolvedValueOnce([{ entry: backstop.arm.mock.lastCall[0].entry, at, snoozesLeft: 9 }]);
  expect(await scheduler.list()).toEqual([{ ...entry, at, alert: { ...entry.alert, snoozesLeft: 9 } }]);
});
