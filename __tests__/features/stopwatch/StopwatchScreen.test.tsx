import { screen } from "@testing-library/react-native";

import { LapList } from "../../../src/features/stopwatch/components/LapList";
import { LapRow } from "../../../src/features/stopwatch/components/LapRow";
import { StopwatchControls } from "../../../src/features/stopwatch/components/StopwatchControls";
import { StopwatchDigits } from "../../../src/features/stopwatch/components/StopwatchDigits";
import { StopwatchScreen } from "../../../src/features/stopwatch/screens/StopwatchScreen";
import { openTab } from "../../support/openTab";
import { countRenders } from "../../support/renderCounts";

/** Returns a running stopwatch at 3 s, with laps of 1 s and 2 s. */
async function openWithTwoLaps() {
  const app = await openTab("Stopwatch");
  await app.press("stopwatch-start");
  for (const splitMs of [1000, 2000]) {
    await app.advance(splitMs);
    await app.press("stopwatch-lap");
  }
  return app;
}

test("the first render after waking includes the time asleep", async () => {
  const { phone, press, advance, settle } = await openTab("Stopwatch");
  await press("stopwatch-start");
  await advance(7 * 60_000);
  await settle(phone.leave);
  await advance(3 * 60_000);
  await settle(phone.open);
  expect(screen.getByTestId("stopwatch-digits")).toHaveTextContent("10:00.00");
});

test("a tick re-renders only the digits", async () => {
  const { advance } = await openWithTwoLaps();
  const components = {
    StopwatchScreen,
    StopwatchControls,
    LapList,
    LapRow,
    StopwatchDigits,
  };
  expect(await countRenders(components, 5, () => advance(300))).toEqual({
    StopwatchScreen: 0,
    StopwatchControls: 0,
    LapList: 0,
    LapRow: 0,
    StopwatchDigits: 5,
  });
});

test("a new lap does not re-render an unchanged lap", async () => {
  const { advance, press } = await openWithTwoLaps();
  const previousProps = screen.getByLabelText(/^Lap 1:/).props;

  await advance(1500);
  await press("stopwatch-lap");

  const hasRendered = screen.getByLabelText(/^Lap 1:/).props !== previousProps;
  expect(hasRendered).toBe(false);
});

test("the Fastest label moves from a mounted lap to a shorter one", async () => {
  const { advance, press } = await openWithTwoLaps();

  await advance(500);
  await press("stopwatch-lap");

  expect(screen.getByLabelText(/Fastest/)).toHaveAccessibleName(/^Lap 3:/);
});

test("the digits do not re-render on another tab", async () => {
  const { switchTab, advance } = await openWithTwoLaps();
  await switchTab("Timers");
  expect(
    await countRenders({ StopwatchDigits }, 3, () => advance(1000)),
  ).toEqual({ StopwatchDigits: 0 });
});

test("Share sends the total and each lap", async () => {
  const { phone, press } = await openWithTwoLaps();
  await press("stopwatch-share");
  expect(phone.holder.sharedTexts[0].split("\n")).toEqual([
    "Stopwatch: 00:03.00",
    "Lap 1: 00:01.00, total 00:01.00 (Fastest)",
    "Lap 2: 00:02.00, total 00:03.00 (Slowest)",
  ]);
});

test("Undo restores the time and laps after Reset", async () => {
  const { press } = await openWithTwoLaps();
  await press("stopwatch-stop");
  await press("stopwatch-reset");
  expect(screen.getByTestId("stopwatch-digits")).toHaveTextContent("00:00.00");

  await press("undo");
  expect(screen.getByTestId("stopwatch-digits")).toHaveTextContent("00:03.00");
  expect(screen.getAllByTestId("lap")).toHaveLength(2);
});

test("a mounted lap follows a change of language", async () => {
  const { phone, settle } = await openWithTwoLaps();
  await settle(() => phone.setLocale("de-DE"));
  expect(screen.getByLabelText(/^Runde 1:/)).toBeOnTheScreen();
});
