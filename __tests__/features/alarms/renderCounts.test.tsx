import { screen } from "@testing-library/react-native";

import { AlarmRow } from "../../../src/features/alarms/components/AlarmRow";
import { AlarmSummary } from "../../../src/features/alarms/components/AlarmSummary";
import { SoundSection } from "../../../src/features/alarms/components/editor/SoundSection";
import { tabLink } from "../../../src/models/routes";
import { countRenders } from "../../support/renderCounts";
import { everyDay, renderPersonalAlarms } from "./support";

async function renderOneAlarm() {
  const app = await renderPersonalAlarms([{ hour: 7, repeatDays: everyDay }]);
  return {
    ...app,
    switchTab: (tab) => app.settle(() => app.phone.open(tabLink(tab))),
  };
}

test("leaving the list and returning within the minute renders no row", async () => {
  const { switchTab } = await renderOneAlarm();

  const counts = await countRenders({ AlarmRow }, 1, async () => {
    await switchTab("Timers");
    await switchTab("Alarms");
  });

  expect(counts).toEqual({ AlarmRow: 0 });
});

test("a minute tick does not render an unchanged row's content", async () => {
  const { advance } = await renderOneAlarm();

  const counts = await countRenders({ AlarmSummary }, 1, () => advance(60_000));

  expect(counts).toEqual({ AlarmSummary: 0 });
});

test("a one-off alarm's day changes from tomorrow to today at midnight", async () => {
  const { advance } = await renderPersonalAlarms([{ hour: 5, repeatDays: [] }]);
  expect(screen.getByText("Tomorrow")).toBeOnTheScreen();

  await advance(18 * 3_600_000);

  expect(screen.getByText("Today")).toBeOnTheScreen();
});

test("returning to the list after a missed minute shows the current wait", async () => {
  const { switchTab, advance } = await renderOneAlarm();

  await switchTab("Timers");
  await advance(20 * 60_000);
  await switchTab("Alarms");

  expect(screen.getByText(/40 min/)).toBeOnTheScreen();
});

test("the wait keeps counting down after a return to the list", async () => {
  const { switchTab, advance } = await renderOneAlarm();

  await switchTab("Timers");
  await switchTab("Alarms");
  await advance(60_000);

  expect(screen.getByText(/59 min/)).toBeOnTheScreen();
});

test("typing in the label does not render the editor's options", async () => {
  const { pressControls, enterLabel } = await renderOneAlarm();
  await pressControls("alarm-open");

  const counts = await countRenders({ SoundSection }, 1, () =>
    enterLabel("Gym"),
  );

  expect(counts).toEqual({ SoundSection: 0 });
});

test("a mounted row follows a change of language", async () => {
  const { phone, settle } = await renderOneAlarm();

  await settle(() => phone.setLocale("de-DE"));

  expect(screen.getByText("Täglich")).toBeOnTheScreen();
});
