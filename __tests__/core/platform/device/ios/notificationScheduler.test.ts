import { buildRingEntry } from "../support/buildRingEntry";
import { listEvents, services } from "./support/adapters";
import { flushPromises, setAppState } from "./support/ios";
import { alarmKit } from "./support/nativeAlarmKit";
import {
  authorizationStatus,
  deliverInForeground,
  deliverNotification,
  listActionTitles,
  nativeNotifee,
  notificationCenter,
  pressNotification,
} from "./support/nativeNotifee";

const { scheduler } = services;
const getPendingNotification = (id) => notificationCenter.pending.get(id).notification;

async function deliverRing(id, target) {
  const entry = buildRingEntry(id, { target });
  await scheduler.add(entry);
  deliverNotification(id);
  return entry;
}

async function addRings(count) {
  for (let index = 0; index < count; index++) await scheduler.add(buildRingEntry(`ring${index}`));
}

beforeEach(() => {
  alarmKit.authorization = "unavailable";
});

test("a ring is a time-sensitive notification with the alarm's sound", async () => {
  await scheduler.add(buildRingEntry("a"));
  expect(getPendingNotification("a")).toMatchObject({
    title: "School",
    ios: { interruptionLevel: "timeSensitive", sound: "harp.wav" },
  });
});

test("a ring is not presented over the open app", async () => {
  await scheduler.add(buildRingEntry("a"));
  expect(getPendingNotification("a").ios.foregroundPresentationOptions).toMatchObject({
    alert: false,
    banner: false,
    list: false,
    sound: false,
  });
});

test("the trigger time is rounded up to a whole second", async () => {
  const at = Date.parse("2099-01-01T07:00:00.400Z");
  await scheduler.add({ ...buildRingEntry("a"), at });
  expect(notificationCenter.pending.get("a").trigger.timestamp).toBe(at + 600);
});

test("rings that are added concurrently each keep their buttons", async () => {
  const timerButtons = [{ id: "dismiss", title: "Stop" }];
  await Promise.all([
    scheduler.add(buildRingEntry("alarm")),
    scheduler.add(buildRingEntry("timer", { buttons: timerButtons })),
  ]);
  expect(listActionTitles(getPendingNotification("alarm"))).toEqual(["Snooze", "Dismiss"]);
  expect(listActionTitles(getPendingNotification("timer"))).toEqual(["Stop"]);
});

test("a 65th entry is rejected", async () => {
  await addRings(64);
  await expect(scheduler.add(buildRingEntry("extra"))).rejects.toThrow("at most 64");
});

test("an entry can be replaced at the cap", async () => {
  await addRings(64);
  await scheduler.add(buildRingEntry("ring0", { title: "Work" }));
  expect(getPendingNotification("ring0").title).toBe("Work");
});

test("add rejects when iOS does", async () => {
  nativeNotifee.createTriggerNotification.mockRejectedValueOnce(new Error("UNErrorDomain"));
  await expect(scheduler.add(buildRingEntry("a"))).rejects.toThrow("UNErrorDomain");
});

test("a rejection for lack of permission is not an error", async () => {
  notificationCenter.authorizationStatus = authorizationStatus.denied;
  nativeNotifee.createTriggerNotification.mockRejectedValueOnce(new Error("UNErrorDomain"));
  await expect(scheduler.add(buildRingEntry("a"))).resolves.toBeUndefined();
});

test("a delivery in the foreground emits the entry", async () => {
  const entry = buildRingEntry("a");
  await scheduler.add(entry);
  deliverInForeground("a");
  expect(listEvents()).toEqual([{ type: "fired", entry }]);
});

test("a button emits its action with the entry", async () => {
  const entry = await deliverRing("a", "school");
  pressNotification("a", "snooze");
  expect(listEvents()).toEqual([{ type: "action", action: "snooze", target: "school", entry }]);
});

test("an answer removes the other delivered notifications of that occurrence only", async () => {
  await deliverRing("first", "school");
  await deliverRing("second", "school");
  await deliverRing("unrelated", "work");
  pressNotification("second", "dismiss");
  await flushPromises();
  expect([...notificationCenter.delivered.keys()]).toEqual(["unrelated"]);
});

test("opening the app removes delivered ring notifications", async () => {
  await deliverRing("a", "school");
  setAppState("active");
  await flushPromises();
  expect(notificationCenter.delivered.size).toBe(0);
});

test("notifications.shown omits a delivered ring", async () => {
  await deliverRing("a", "school");
  expect(await services.notifications.shown()).toEqual([]);
});
