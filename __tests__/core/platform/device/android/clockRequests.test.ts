import { Linking } from "react-native";

import { events } from "../support/adapters";
import { runTask } from "../support/android";

async function ask(action, extras = {}) {
  await runTask("ClockRequest", { action: `android.intent.action.${action}`, skipUi: true, message: "", ...extras });
  return { request: events()[0]?.request, opened: Linking.openURL.mock.lastCall?.[0] };
}

test("an assistant sets a weekend alarm without opening the app", async () => {
  const extras = { hour: 9, minutes: 15, days: [7, 1, 7], message: " Long\nrun ", vibrate: false };
  expect(await ask("SET_ALARM", extras)).toEqual({
    request: { kind: "setAlarm", hour: 9, minute: 15, repeatDays: [0, 6], label: "Long run", vibrate: false },
  });
});

test("an hour alone sets a one-off alarm, and the list shows it", async () => {
  expect(await ask("SET_ALARM", { hour: 0, skipUi: false })).toEqual({
    request: { kind: "setAlarm", hour: 0, minute: 0, repeatDays: [], label: "", vibrate: null },
    opened: "socialclock://alarms",
  });
});

test("a day-long timer and a long label are cut to fit", async () => {
  const { request } = await ask("SET_TIMER", { length: 86_400, message: "🍞".repeat(70) });
  expect(request).toEqual({ kind: "setTimer", durationSec: 86_399, label: "🍞".repeat(60) });
});

test.each([
  ["SET_ALARM", {}, "alarms"],
  ["SET_ALARM", { hour: 24 }, "alarms"],
  ["SET_ALARM", { hour: 7, minutes: -1 }, "alarms"],
  ["SET_ALARM", { hour: 7, days: [0] }, "alarms"],
  ["SET_TIMER", { length: 0 }, "timers"],
  ["SHOW_ALARMS", { hour: 7 }, "alarms"],
  ["SHOW_TIMERS", {}, "timers"],
])("%s with %j sets nothing and opens %s", async (action, extras, tab) => {
  expect(await ask(action, extras)).toEqual({ opened: `socialclock://${tab}` });
});
