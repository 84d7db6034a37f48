import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { CountdownActions } from "../../../src/features/timers/components/CountdownActions";
import { CountdownDigits } from "../../../src/features/timers/components/CountdownDigits";
import { CountdownProgress } from "../../../src/features/timers/components/CountdownProgress";
import { TimersScreen } from "../../../src/features/timers/screens/TimersScreen";
import { failEvery } from "../../core/sync/scene";
import { openTab } from "../../support/openTab";
import { countRenders } from "../../support/renderCounts";

const tooShortMessage = "Enter a time of at least 1 second.";
const tooLongMessage = "A timer can run for at most 23 h 59 min 59 s.";

describe("a running timer", () => {
  test("re-renders only its digits and progress, once per second", async () => {
    const { press, advance } = await openTab("Timers");
    await press("quick-300");

    const components = {
      TimersScreen,
      CountdownActions,
      CountdownDigits,
      CountdownProgress,
    };
    expect(await countRenders(components, 10, () => advance(500))).toEqual({
      TimersScreen: 0,
      CountdownActions: 0,
      CountdownDigits: 5,
      CountdownProgress: 5,
    });
  });

  test.each([
    ["on another tab", ({ switchTab }) => switchTab("Stopwatch")],
    ["under another screen", ({ press }) => press("open-settings")],
    ["in the background", ({ settle, phone }) => settle(phone.leave)],
  ])("does not re-render %s", async (_, hideScreen) => {
    const app = await openTab("Timers");
    await app.press("quick-300");
    await hideScreen(app);

    expect(
      await countRenders({ CountdownDigits, CountdownProgress }, 3, () =>
        app.advance(1000),
      ),
    ).toEqual({
      CountdownDigits: 0,
      CountdownProgress: 0,
    });
  });

  test("is shown as paused after a pause in its first second", async () => {
    const { press, advance } = await openTab("Timers");
    await press("quick-300");
    await advance(500);
    await press("countdown-pause");
    expect(screen.getByTestId("countdown-status")).toHaveTextContent("Paused");
  });

  test("is restored by Undo after a double tap on Reset", async () => {
    const { press, advance } = await openTab("Timers");
    await press("quick-300");
    await advance(90_000);
    await press("countdown-reset");
    await press("countdown-reset");
    await press("undo");
    expect(screen.getByTestId("countdown-digits")).toHaveTextContent("3:30");
  });

  test("shows the current remaining time when its tab is shown again", async () => {
    const { press, advance, switchTab } = await openTab("Timers");
    await press("quick-300");
    await switchTab("Stopwatch");
    await advance(90_000);
    await switchTab("Timers");
    expect(screen.getByTestId("countdown-digits")).toHaveTextContent("3:30");
  });
});

describe("the keypad", () => {
  test("rejects a duration of 0", async () => {
    const { press } = await openTab("Timers");
    await press("quick-start");
    expect(screen.getByRole("alert")).toHaveTextContent(tooShortMessage);
  });

  test("announces its error to the screen reader", async () => {
    const { press } = await openTab("Timers");
    for (const key of "999999") await press(`key-${key}`);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      tooLongMessage,
    );
  });

  test("rejects 24 hours and keeps the digits", async () => {
    const { press } = await openTab("Timers");
    for (const key of ["2", "4", "00", "00"]) await press(`key-${key}`);
    await press("quick-start");
    expect(screen.getByRole("alert")).toHaveTextContent(tooLongMessage);
    expect(screen.getByTestId("quick-duration")).toHaveTextContent(
      "24h00min00s",
    );
  });

  test("accepts 86,399 seconds", async () => {
    const { press } = await openTab("Timers");
    for (const key of "235959") await press(`key-${key}`);
    await press("quick-start");
    expect(screen.getByTestId("countdown-digits")).toHaveTextContent(
      "23:59:59",
    );
  });
});

describe("the editor", () => {
  async function openEditor() {
    const app = await openTab("Timers");
    await app.press("preset-add");
    return app;
  }

  test.each([
    ["timer-work-seconds", "0", tooShortMessage],
    ["timer-work-seconds", "86400", tooLongMessage],
    ["timer-work-minutes", "1.5", "Use whole numbers only."],
    ["timer-label", "x".repeat(61), "Use at most 60 characters. This has 61."],
  ])(
    "rejects %s = %s and keeps the input",
    async (testId, text, expectedMessage) => {
      const { phone, press, type } = await openEditor();
      await type("timer-work-seconds", "30");
      await type(testId, text);
      await press("timer-save");

      expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
      expect(screen.getByTestId(testId)).toHaveDisplayValue(text);
      expect(phone.core.store.get().presets).toEqual({});
    },
  );

  test("rejects rounds that total 24 hours or more", async () => {
    const { press, type } = await openEditor();
    await press("timer-rounds");
    await type("timer-work-hours", "6");
    await press("timer-save");
    expect(screen.getByRole("alert")).toHaveTextContent(
      /rounds take 24 hours or more/,
    );
  });

  test("accepts full-width digits and minutes over 59", async () => {
    const { press, type } = await openEditor();
    await type("timer-work-minutes", "９０");
    await press("timer-save");
    expect(screen.getByTestId("preset")).toHaveTextContent(/1 h 30 min timer/);
  });

  test("shows a failed save in the form and keeps the input", async () => {
    const { phone, press, type } = await openEditor();
    await type("timer-work-minutes", "5");
    failEvery(phone, "storage.write");
    await press("timer-save");
    expect(screen.getByTestId("failure")).toHaveTextContent(
      /^Your change could not be saved/,
    );
    expect(screen.getByTestId("timer-work-minutes")).toHaveDisplayValue("5");
  });

  test("asks before discarding changes", async () => {
    const { press, type } = await openEditor();
    await type("timer-label", "Tea");
    await press("back");
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});
