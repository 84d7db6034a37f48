import { screen } from "@testing-library/react-native";

import { dismissEverything, rang, until } from "../../core/ringing/scene";
import { failEvery } from "../../core/sync/scene";
import { everyDay, getRowNames, renderPersonalAlarms } from "./support";

const getStoredAlarms = (phone) => Object.values(phone.core.store.get().alarms);

/** Closes the app, dismisses each ring until `endTime`, and returns the rings' start times. */
async function collectRings(phone, endTime) {
  screen.unmount();
  phone.kill();
  dismissEverything(phone);
  await until(phone, endTime);
  return rang(phone);
}

test("a new alarm keeps its time when its label, sound, vibration and snooze change", async () => {
  const { phone, pressControls, pickTime, enterLabel } =
    await renderPersonalAlarms([]);
  await pressControls("add-alarm", "alarm-edit-time");
  await pickTime(6, 45);

  await enterLabel("  Gym ");
  await pressControls(
    "sound-row",
    "sound-harp",
    "sound-chooser-close",
    "alarm-vibrate",
    "alarm-snooze-less",
    "alarm-save",
  );

  expect(getRowNames()).toEqual(["06:45, Gym, Today"]);
  expect(getStoredAlarms(phone)).toMatchObject([
    { label: "Gym", soundId: "harp", vibrate: false, snoozeMin: 9 },
  ]);
  expect(await collectRings(phone, "08:00")).toEqual(["06:45"]);
});

test("alarms set on the 12-hour clock keep their times when saved again on the 24-hour clock", async () => {
  const times = [
    [12, 0],
    [14, 20],
    [0, 0],
    [0, 30],
    [6, 0],
  ];
  const { phone, settle, pressControls, pressElement } =
    await renderPersonalAlarms(
      times.map(([hour, minute]) => ({ hour, minute, repeatDays: everyDay })),
      { uses24h: false },
    );
  const getRowTimes = () =>
    getRowNames().map((name) => name.split(",")[0].replace(/\s/, " "));
  expect(getRowTimes()).toEqual([
    "12:00 PM",
    "2:20 PM",
    "12:00 AM",
    "12:30 AM",
    "6:00 AM",
  ]);

  await settle(() =>
    phone.core.store.save(({ settings }) =>
      Object.assign(settings, { use24h: true }),
    ),
  );
  for (const index of times.keys()) {
    await pressElement(screen.getAllByTestId("alarm-open")[index]);
    await pressControls("alarm-save");
  }

  expect(getRowTimes()).toEqual(["12:00", "14:20", "00:00", "00:30", "06:00"]);
  expect(await collectRings(phone, "Tue 06:30")).toEqual([
    "12:00",
    "14:20",
    "Tue 00:00",
    "Tue 00:30",
    "Tue 06:00",
  ]);
});

test.each([
  ["de-DE", "Montag"],
  ["en-US", "Sunday"],
])("in %s the first weekday chip is %s", async (locale, expectedName) => {
  const { pressControls } = await renderPersonalAlarms([], { locale });

  await pressControls("add-alarm");

  expect(screen.getAllByRole("checkbox")[0]).toHaveAccessibleName(expectedName);
});

describe.each([
  ["a daily", everyDay],
  ["a one-off", []],
])("%s alarm that is snoozed until 07:10", (_, repeatDays) => {
  async function openSnoozedAlarm() {
    const app = await renderPersonalAlarms([{ repeatDays }]);
    await app.settle(() => until(app.phone, "07:00"));
    await app.settle(() => app.phone.press("snooze"));
    await app.pressControls("alarm-open");
    return app;
  }

  test("keeps its schedule when its label and snooze length change", async () => {
    const { phone, pressControls, enterLabel } = await openSnoozedAlarm();

    await enterLabel("Gym");
    await pressControls("alarm-snooze-less", "alarm-save");

    expect(screen.getByTestId("toast")).toHaveTextContent(
      "Rings in 10 minutes",
    );
    const expectedRepeats = repeatDays.length > 0 ? ["Tue 07:00"] : [];
    expect(await collectRings(phone, "Tue 09:00")).toEqual([
      "07:00",
      "07:10",
      ...expectedRepeats,
    ]);
  });

  test("rings only at 08:00 when its time changes to 08:00", async () => {
    const { phone, pressControls, pickTime } = await openSnoozedAlarm();

    await pressControls("alarm-edit-time");
    await pickTime(8, 0);
    await pressControls("alarm-save");

    expect(screen.getByTestId("toast")).toHaveTextContent("Rings in 1 hour");
    expect(await collectRings(phone, "09:00")).toEqual(["07:00", "08:00"]);
  });
});

test("a shift rotation rings on its days on", async () => {
  const { phone, pressControls, pickDate } = await renderPersonalAlarms([]);
  await pressControls(
    "add-alarm",
    "alarm-more",
    "alarm-schedule",
    "alarm-schedule-rotation",
    "rotation-startDate",
  );
  await pickDate("2027-01-09");

  await pressControls("rotation-daysOff-less", "alarm-save");

  expect(await collectRings(phone, "Sun 12:00")).toEqual([
    "07:00",
    "Tue 07:00",
    "Sat 07:00",
    "Sun 07:00",
  ]);
});

test("a pinned alarm is listed in the new zone's time after a zone change", async () => {
  const { phone, settle, pressControls } = await renderPersonalAlarms([
    { hour: 5, repeatDays: [1] },
  ]);
  await pressControls(
    "alarm-open",
    "alarm-more",
    "alarm-pin-zone",
    "alarm-save",
  );

  await settle(() => phone.setZone("America/New_York"));

  expect(getRowNames()).toEqual(["Sun, 23:00, Sun, Mon 05:00 Berlin"]);
});

test("a skip survives saving the form in which it was made", async () => {
  const { phone, pressControls } = await renderPersonalAlarms([
    { repeatDays: everyDay },
  ]);

  await pressControls("alarm-open", "skip-me", "alarm-save");

  expect(screen.getByText("Skips Mon, Jan 11")).toBeVisible();
  expect(await collectRings(phone, "Tue 08:00")).toEqual(["Tue 07:00"]);
});

test("a pause disappears from the list on its end date", async () => {
  const { phone, settle, pressControls, pickDate } = await renderPersonalAlarms(
    [{ repeatDays: everyDay }],
  );
  await pressControls("alarm-open", "pause-me");
  await pickDate("2027-01-12");
  await pressControls("back");
  expect(screen.getByText("Paused until Tue, Jan 12")).toBeVisible();

  await settle(() => until(phone, "Tue 00:01"));

  expect(screen.queryByText(/^Paused/)).toBeNull();
});

test("a date and time in the past are rejected", async () => {
  const { phone, pressControls, pickTime } = await renderPersonalAlarms([]);
  await pressControls(
    "add-alarm",
    "alarm-more",
    "alarm-schedule",
    "alarm-schedule-date",
    "alarm-edit-time",
  );
  await pickTime(5, 0);

  await pressControls("alarm-save");

  expect(screen.getByTestId("failure")).toHaveTextContent(
    "That date and time have passed. Choose a later one.",
  );
  expect(getStoredAlarms(phone)).toEqual([]);
});

test("a label of 61 code points is rejected", async () => {
  const { phone, pressControls, enterLabel } = await renderPersonalAlarms([]);
  await pressControls("add-alarm");

  await enterLabel("⏰🌅".repeat(30) + "x");
  await pressControls("alarm-save");

  expect(
    screen.getByText("Use at most 60 characters. This has 61."),
  ).toBeVisible();
  expect(getStoredAlarms(phone)).toEqual([]);
});

test("a save that storage rejected keeps the form's values and can be retried", async () => {
  const { phone, pressControls, enterLabel } = await renderPersonalAlarms([]);
  await pressControls("add-alarm");
  await enterLabel("Gym");
  failEvery(phone, "storage.write");
  await pressControls("alarm-save");
  expect(screen.getByTestId("failure")).toHaveTextContent(
    /^Your change could not be saved/,
  );

  phone.app.fault = () => undefined;
  await pressControls("alarm-save");

  expect(getRowNames()).toEqual(["07:00, Gym, Today"]);
});

test("leaving an edited form requires confirmation", async () => {
  const { pressControls } = await renderPersonalAlarms([{}]);

  await pressControls("alarm-open", "weekday-3", "back", "question-close");
  expect(screen.getByTestId("weekday-3")).toBeChecked();

  await pressControls("back", "question-confirm");
  expect(getRowNames()).toEqual(["07:00, Today"]);
});

test("the Delete button returns to the list, where Undo restores the alarm", async () => {
  const { phone, pressControls } = await renderPersonalAlarms([{}]);

  await pressControls("alarm-open", "weekday-3", "alarm-delete");
  expect(screen.getByText("No alarms yet")).toBeVisible();

  await pressControls("undo");
  expect(await collectRings(phone, "08:00")).toEqual(["07:00"]);
});
