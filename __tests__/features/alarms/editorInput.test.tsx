import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { failEvery, stateOf } from "../../core/sync/scene";
import { everyDay, getRowNames, renderPersonalAlarms } from "./support";

const getStoredAlarm = (phone) => Object.values(stateOf(phone).alarms)[0];

async function openNewAlarm(phoneData = {}) {
  const app = await renderPersonalAlarms([], phoneData);
  await app.pressControls("add-alarm");
  return app;
}

test.each([
  ["line breaks and tabs", "Take\r\n\r\nthe\tpills\n", "Take the pills"],
  ["only spaces", " \u3000\u00a0", ""],
  ["joined emoji", "👨‍👩‍👧 <b>{{time}}</b>", "👨‍👩‍👧 <b>{{time}}</b>"],
  ["60 emoji and a trailing space", `${"🌅".repeat(60)} `, "🌅".repeat(60)],
])("a pasted label with %s is stored", async (_, input, expectedLabel) => {
  const { phone, enterLabel, pressControls } = await openNewAlarm();

  await enterLabel(input);
  await pressControls("alarm-save");

  expect(getStoredAlarm(phone).label).toBe(expectedLabel);
});

test("a label that contains translation syntax is shown literally", async () => {
  await renderPersonalAlarms([{ label: "{{time}} $t(common.ok) $&" }]);

  expect(screen.getByTestId("alarm-switch")).toHaveAccessibleName(
    "{{time}} $t(common.ok) $& at 07:00",
  );
});

test("clearing every weekday makes the alarm a one-off", async () => {
  const { pressControls } = await renderPersonalAlarms([
    { repeatDays: everyDay },
  ]);
  await pressControls("alarm-open");

  await pressControls(...everyDay.map((day) => `weekday-${day}`), "alarm-save");

  expect(getRowNames()).toEqual(["07:00, Today"]);
});

describe("with a screen reader", () => {
  test("a snooze length that is set on the slider is stored", async () => {
    const { phone, settle, pressControls } = await openNewAlarm();

    // The native slider emits no sliding events for an accessibility action.
    await settle(() =>
      fireEvent(screen.getByTestId("alarm-snooze"), "valueChange", 15),
    );
    await pressControls("alarm-save");

    expect(getStoredAlarm(phone).snoozeMin).toBe(15);
  });

  test("a failed save is announced", async () => {
    const { phone, pressControls } = await openNewAlarm();
    failEvery(phone, "storage.write");

    await pressControls("alarm-save");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Your change could not be saved/),
    );
  });

  test("a label's error is announced", async () => {
    const { enterLabel } = await openNewAlarm();

    await enterLabel("x".repeat(61));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Use at most 60 characters. This has 61.",
    );
  });

  test("the next ring is announced on iOS, which has no live regions", async () => {
    const { pressControls } = await openNewAlarm({ model: "ios" });

    await pressControls("alarm-save");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Rings in 1 hour",
    );
  });
});
