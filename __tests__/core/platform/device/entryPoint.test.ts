import "./support/android";
import "./nativeStore";

import { readFileSync } from "node:fs";

import { AppRegistry } from "react-native";

import { fireTrigger, native, pressButton, runTask } from "./support/android";
import { displayed, service, triggers } from "./support/nativeNotifee";
import { heard } from "./support/nativeSound";
import { mockOfflineGlobals } from "./support/offlineGlobals";

// Every test here runs headless, so loading a screen or the city list fails it.
jest.mock("react-native-paper", () => {
  throw new Error("A headless task loaded the UI library");
});
jest.mock(
  "../../../../src/features/worldClock/services/cities.generated.json",
  () => {
    throw new Error("A headless task loaded the city list");
  },
);

const backstop = native.BackstopAndroid;
const alarmClock = 4;
const tasks = jest.spyOn(AppRegistry, "registerHeadlessTask");

const ringTriggers = () =>
  [...triggers.values()]
    .filter(({ trigger }) => trigger.alarmManager.type === alarmClock)
    .map(({ notification, trigger }) => ({
      id: notification.id,
      at: trigger.timestamp,
    }))
    .sort((a, b) => a.at - b.at);
const nextRingAt = () => new Date(ringTriggers()[0].at).toISOString();
const ringShown = () =>
  [...displayed.values()].find(({ android }) => android.fullScreenAction);

function reachNextRing() {
  const [{ id, at }] = ringTriggers();
  jest.setSystemTime(at);
  return id;
}

// One offline phone in Berlin, whose app is never opened.
beforeAll(async () => {
  mockOfflineGlobals();
  require("../../../../index");
  await runTask("ClockRequest", {
    action: "android.intent.action.SET_ALARM",
    skipUi: true,
    message: "School",
    hour: 7,
    days: [1, 2, 3, 4, 5, 6, 7],
  });
});

// With no Firebase linked, crash reports go to the console.
afterEach(() => expect(console.warn).not.toHaveBeenCalled());

test("an assistant's daily alarm is armed a week ahead", () => {
  expect(ringTriggers()).toHaveLength(7);
  expect(nextRingAt()).toBe("2027-01-11T06:00:00.000Z");
});

test("the widget task draws the next alarm", async () => {
  native.AndroidWidget.drawWidgetById.mockClear();
  await runTask("RNWidgetBackgroundTask", {
    widgetAction: "WIDGET_ADDED",
    widgetName: "NextAlarmWidget",
    widgetId: 2,
    width: 160,
    height: 102,
  });
  const [{ light }] = native.AndroidWidget.drawWidgetById.mock.lastCall;
  expect(light.props.accessibilityLabel).toBe("Next alarm 07:00 Mon, Jan 11");
});

test("a trigger rings, snoozes and is dismissed from its notification", async () => {
  const id = reachNextRing();
  await fireTrigger(id);
  expect(heard()).toMatchObject([
    { name: "sunrise", category: "Alarm", loops: true },
  ]);
  expect(native.RingingAndroid.takeAlarmStream).toHaveBeenCalledWith(80);
  expect(ringShown().title).toBe("School");
  expect(backstop.claim).toHaveBeenCalledWith(id);

  await pressButton(ringShown(), "snooze");
  expect(heard()).toEqual([]);
  expect(ringTriggers()[0].at).toBe(Date.now() + 600_000);

  await fireTrigger(reachNextRing());
  expect(heard()).toHaveLength(1);
  await pressButton(ringShown(), "dismiss");
  expect(heard()).toEqual([]);
  expect(service.notification).toBeNull();
  expect(native.WakeLockAndroid.held).toBe(false);
  expect(ringTriggers()).toHaveLength(7);
});

test("a button's broadcast dismisses the ring", async () => {
  await fireTrigger(reachNextRing());
  const target = ringShown().android.tag;
  await runTask("SystemEvent", { type: "action", action: "dismiss", target });
  expect(heard()).toEqual([]);
  expect(ringShown()).toBeUndefined();
});

test("a ring whose trigger went unheard is still claimed, so the backstop does not double it", async () => {
  const id = reachNextRing();
  triggers.delete(id);
  await runTask("SystemEvent", { type: "changed" });
  expect(heard()).toHaveLength(1);
  const claimed = backstop.claim.mock.calls.flat();
  await pressButton(ringShown(), "dismiss");
  expect(claimed).toContain(id);
});

test("a ring stopped before the first unlock stays silent when Notifee delivers it late", async () => {
  const id = reachNextRing();
  const { payload } = backstop.arm.mock.calls
    .flat()
    .findLast((ring) => ring.id === id);
  backstop.records.mockResolvedValueOnce([
    { id: "1", payload, outcome: "sounded", at: Date.now() },
    { id: "2", payload, outcome: "stopped", at: Date.now() + 5000 },
  ]);
  jest.setSystemTime(Date.now() + 60_000);
  await fireTrigger(id);
  expect(heard()).toEqual([]);
  expect(backstop.forgetRecords).toHaveBeenCalledWith(["1", "2"]);
});

test.each(["boot", "update"])(
  "after %s every ring is armed again",
  async (type) => {
    backstop.arm.mockClear();
    await runTask("SystemEvent", { type });
    expect(backstop.arm).toHaveBeenCalledTimes(7);
    expect(backstop.arm.mock.calls.flat()).toMatchObject(ringTriggers());
  },
);

test("a change of zone moves the rings", async () => {
  native.RNLocalize.getTimeZone.mockReturnValue("Europe/London");
  await runTask("SystemEvent", { type: "changed" });
  expect(nextRingAt()).toContain("T07:00");
});

test("a background fetch tries the configured server, and ends without it", async () => {
  fetch.mockClear();
  await runTask("BackgroundFetch", { taskId: "job", timeout: false });
  expect(String(fetch.mock.lastCall[0])).toMatch(/^https:\/\/clock\.invalid\//);
  expect(native.RNBackgroundFetch.finish).toHaveBeenCalledWith("job");
});

test.each([
  ["MainActivity", "SocialClock"],
  ["ringing/RingingActivity", "SocialClockRinging"],
  ["headless/SystemEventReceiver", "SystemEvent"],
  ["headless/WakeLockModule", "StayAwake"],
  ["requests/ClockRequestActivity", "ClockRequest"],
])("what %s asks for, %s, is registered", (file, name) => {
  const source = readFileSync(
    `android/app/src/main/java/app/socialclock/${file}.kt`,
    "utf8",
  );
  expect(source).toContain(`"${name}"`);
  expect([
    ...AppRegistry.getAppKeys(),
    ...tasks.mock.calls.map(([key]) => key),
  ]).toContain(name);
});
