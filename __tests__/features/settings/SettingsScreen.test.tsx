import { fireEvent, screen } from "@testing-library/react-native";

import { startQuickTimer } from "../../../src/features/timers/services/countdowns";
import { darkColors } from "../../../src/theme/colors";
import { failEvery } from "../../core/sync/scene";
import { openTab } from "../../support/openTab";

async function openSettings() {
  const app = await openTab("Stopwatch");
  await app.press("open-settings");
  return {
    ...app,
    getSettings: () => app.phone.core.store.get().settings,
    slide: (testId, value) =>
      app.settle(() =>
        fireEvent(screen.getByTestId(testId), "slidingComplete", value),
      ),
  };
}

test.each([
  ["defaultVibrate", false],
  ["use24h", false],
  ["notifyShared", false],
  ["notifyCountdown", false],
  ["notifyActivity", false],
  ["stayConnected", true],
])(
  "the %s switch stores %s and changes no other setting",
  async (name, expected) => {
    const { press, getSettings } = await openSettings();
    const previous = getSettings();
    await press(`setting-${name}`);
    expect(getSettings()).toEqual({ ...previous, [name]: expected });
  },
);

test.each([
  ["volume", 35],
  ["defaultSnooze", 7],
])("the %s slider stores %d", async (name, value) => {
  const { slide, getSettings } = await openSettings();
  await slide(`setting-${name}`, value);
  expect(getSettings()[name]).toBe(value);
});

test("the volume preview stops after three seconds", async () => {
  const { phone, slide, advance } = await openSettings();
  await slide("setting-volume", 35);
  expect(phone.sounding()).toMatchObject([{ volume: 35 }]);
  await advance(3000);
  expect(phone.sounding()).toEqual([]);
});

test("a ring replaces the volume preview and outlasts its timeout", async () => {
  const { phone, slide, settle, advance } = await openSettings();
  await settle(() => startQuickTimer(phone.core, 2));
  await slide("setting-volume", 35);
  await advance(2500);
  expect(phone.sounding()).toHaveLength(1);
  await advance(5000);
  expect(phone.sounding()).toMatchObject([{ volume: 35 }]);
});

test("Privacy states that Crashlytics is contacted at launch", async () => {
  const { press } = await openSettings();
  await press("open-privacy");
  expect(
    screen.getByText(/^When you open the app, .*Crashlytics/),
  ).toBeOnTheScreen();
});

test("the dark theme applies immediately", async () => {
  const { press } = await openSettings();
  await press("setting-theme");
  await press("setting-theme-dark");
  expect(screen.getByTestId("settings")).toHaveStyle({
    backgroundColor: darkColors.background,
  });
});

test("a failed write is reported and the switch keeps its value", async () => {
  const { phone, press } = await openSettings();
  failEvery(phone, "storage.write");
  await press("setting-defaultVibrate");
  expect(screen.getByText(/^Your change could not be saved/)).toBeOnTheScreen();
  expect(screen.getByTestId("setting-defaultVibrate")).toBeChecked();
});

test.each([
  ["  ", "This can't be empty."],
  ["x".repeat(31), "Use at most 30 characters. This has 31."],
])(
  "the display name %j is rejected and stays in the field",
  async (name, expectedMessage) => {
    const { press, type } = await openSettings();
    await press("profile-name");
    await type("display-name-field", name);
    await press("display-name-save");
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByTestId("display-name-field").props.value).toBe(name);
  },
);
