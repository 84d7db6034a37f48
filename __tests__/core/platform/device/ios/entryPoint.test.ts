import "./support/ios";

import { AppRegistry, DeviceEventEmitter } from "react-native";

import * as app from "../../../../../src/app/startApp";
import { saveAlarm } from "../../../../../src/features/alarms/services/alarms";
import { createDraft } from "../../../../../src/features/alarms/services/draft";
import { resetStore } from "../nativeStore";
import { players } from "../support/nativeSound";
import { mockOfflineGlobals } from "../support/offlineGlobals";
import { application, emitSystemChange, flushPromises, native, setAppState } from "./support/ios";
import { alarmKit, pressSnooze, pressStop } from "./support/nativeAlarmKit";
import { deliverInForeground, deliverNotification, notificationCenter, pressNotification } from "./support/nativeNotifee";

const snoozeMs = 600_000;
const dayMs = 86_400_000;
let core;

const listAlarms = () => [...alarmKit.alarms.values()].sort((a, b) => a.at - b.at);

const listRingTriggers = () =>
  [...notificationCenter.pending.values()]
    .filter(({ notification }) => notification.ios.interruptionLevel === "timeSensitive")
    .map(({ notification, trigger }) => ({ id: notification.id, at: trigger.timestamp }))
    .sort((a, b) => a.at - b.at);

/** iOS suspends the process when its background task ends, so all work must be complete by then. */
async function waitForBackgroundTask() {
  do await flushPromises();
  while (application.hasBackgroundTask);
}

async function changeAppState(state) {
  setAppState(state);
  await waitForBackgroundTask();
}

async function saveDailyAlarm(alarmKitAuthorization) {
  alarmKit.authorization = alarmKitAuthorization;
  const draft = createDraft(core.store.get());
  await saveAlarm(core, { ...draft, label: "School", hour: 7, minute: 0, repeatDays: [0, 1, 2, 3, 4, 5, 6] });
  emitSystemChange();
  await waitForBackgroundTask();
}

// One offline iPhone in Berlin, launched in the background.
beforeAll(async () => {
  mockOfflineGlobals();
  resetStore();
  const startApp = jest.spyOn(app, "startApp");
  require("../../../../../index");
  core = startApp.mock.results[0].value;
  await waitForBackgroundTask();
});

afterEach(async () => {
  await core.store.save((state) => {
    state.alarms = {};
  });
  await changeAppState("background");
  await core.work.settled();
  // Without Firebase, crash reports go to the console.
  expect(console.warn).not.toHaveBeenCalled();
});

test("the root component that AppDelegate requests is registered", () => {
  expect(AppRegistry.getAppKeys()).toContain("SocialClock");
});

test("a background fetch contacts the configured server and finishes its task", async () => {
  fetch.mockClear();
  DeviceEventEmitter.emit("fetch", { taskId: "task", timeout: false });
  await waitForBackgroundTask();
  expect(String(fetch.mock.lastCall[0])).toMatch(/^https:\/\/clock\.invalid\//);
  expect(native.RNBackgroundFetch.finish).toHaveBeenCalledWith("task");
});

describe("with AlarmKit", () => {
  beforeEach(() => saveDailyAlarm("authorized"));

  test("a daily alarm is scheduled seven days ahead", () => {
    expect(listAlarms().map(({ title }) => title)).toEqual(Array(7).fill("School"));
  });

  test("a reminder is scheduled 12 hours before the last alarm", () => {
    const reminder = [...notificationCenter.pending.values()].find(({ notification }) =>
      notification.title.includes("keep your alarms ringing"),
    );
    expect(reminder.trigger.timestamp).toBe(listAlarms().at(-1).at - dayMs / 2);
  });

  test("the widget snapshot contains the alarm", () => {
    const snapshot = JSON.parse(native.WidgetsIOS.publishSnapshot.mock.lastCall[0]);
    expect(snapshot.nextAlarm.entries[0].cells).toMatchObject([{ title: "School", value: { digits: "07:00" } }]);
  });

  test("Stop schedules another day with the app closed", async () => {
    const [alarm] = listAlarms();
    const expectedTimes = listAlarms().map(({ at }) => at + dayMs);
    jest.setSystemTime(alarm.at + 5000);
    pressStop(alarm);
    await waitForBackgroundTask();
    expect(listAlarms().map(({ at }) => at)).toEqual(expectedTimes);
  });

  test("a record is deleted once the core has stored it", async () => {
    const [alarm] = listAlarms();
    jest.setSystemTime(alarm.at + 5000);
    pressStop(alarm);
    await waitForBackgroundTask();
    expect(alarmKit.records).toEqual([]);
  });

  test("Snooze leaves exactly one alarm, at the end of the snooze", async () => {
    const [alarm, nextDayAlarm] = listAlarms();
    jest.setSystemTime(alarm.at + 5000);
    pressSnooze(alarm);
    await waitForBackgroundTask();
    expect(listAlarms().slice(0, 2)).toMatchObject([{ at: Date.now() + snoozeMs }, nextDayAlarm]);
  });

  test("opening the app keeps the alarm alerting and adds no second sound", async () => {
    const [alarm] = listAlarms();
    jest.setSystemTime(alarm.at + 5000);
    await changeAppState("active");
    expect(listAlarms()[0]).toEqual(alarm);
    expect(players.size).toBe(0);
  });

  test("Dismiss in the app cancels the alerting alarm", async () => {
    const [alarm] = listAlarms();
    jest.setSystemTime(alarm.at + 5000);
    await changeAppState("active");
    core.ringing.answer(JSON.parse(alarm.entryJson).alert.target, "dismiss");
    await core.work.settled();
    expect(alarmKit.alarms.has(alarm.entryId)).toBe(false);
  });

  test("an alarm that ended without an intent rings again when the app next runs", async () => {
    const [alarm] = listAlarms();
    alarmKit.alarms.delete(alarm.entryId);
    jest.setSystemTime(alarm.at + 60_000);
    await changeAppState("active");
    expect(listAlarms()[0]).toMatchObject({ entryId: alarm.entryId, at: Date.now() + 3000 });
  });

  test("a time zone change moves the alarms", async () => {
    native.RNLocalize.getTimeZone.mockReturnValue("Europe/Athens");
    emitSystemChange();
    await waitForBackgroundTask();
    expect(new Date(listAlarms()[0].at).toISOString()).toContain("T05:00");
    native.RNLocalize.getTimeZone.mockReturnValue("Europe/Berlin");
  });
});

describe("below iOS 26.1", () => {
  beforeEach(() => saveDailyAlarm("unavailable"));

  test("a ring is six notifications 30 s apart", () => {
    const triggers = listRingTriggers().slice(0, 7);
    const offsetsSec = triggers.map(({ at }) => (at - triggers[0].at) / 1000);
    expect(offsetsSec).toEqual([0, 30, 60, 90, 120, 150, dayMs / 1000]);
  });

  test("Snooze on a notification replaces the remaining ones", async () => {
    const [{ id, at }] = listRingTriggers();
    jest.setSystemTime(at + 5000);
    deliverNotification(id);
    pressNotification(id, "snooze");
    await waitForBackgroundTask();
    expect(listRingTriggers()[0].at).toBe(Date.now() + snoozeMs);
  });

  test("the open app plays the sound itself", async () => {
    await changeAppState("active");
    const [{ id, at }] = listRingTriggers();
    jest.setSystemTime(at);
    deliverInForeground(id);
    await waitForBackgroundTask();
    expect([...players.values()]).toMatchObject([{ path: expect.stringMatching(/sunrise\.wav$/), playing: true }]);
  });
});
