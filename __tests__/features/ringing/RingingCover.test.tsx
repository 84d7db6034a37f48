import { screen } from "@testing-library/react-native";
import { BackHandler, Keyboard, Platform } from "react-native";

import { LockScreenApp } from "../../../src/app/LockScreenApp";
import { act, addPersonal, startTimer, until } from "../../core/ringing/scene";
import { createScene } from "../../core/sync/scene";
import { getButtonNames, renderPhone } from "./renderPhone";

/** An open app with the personal alarm "School" at 06:01, one minute ahead. */
async function openPhoneWithAlarm() {
  const phone = await createScene().openPhone();
  await addPersonal(phone, { hour: 6, minute: 1 });
  return phone;
}

afterEach(() => jest.restoreAllMocks());

test("the covered screen is hidden from screen readers", async () => {
  const app = await renderPhone(await openPhoneWithAlarm());

  await app.advanceTo("06:01");

  expect(getButtonNames()).toEqual(["Snooze 10 min", "Dismiss"]);
});

test("a covered form keeps its typed text", async () => {
  const app = await renderPhone(await openPhoneWithAlarm());
  await app.press("add-alarm");
  await app.type("alarm-label", "Dentist");
  await app.advanceTo("06:01");

  await app.press("ring-dismiss");

  expect(screen.getByTestId("alarm-label")).toHaveDisplayValue("Dentist");
});

test("a ring dismisses the keyboard", async () => {
  const app = await renderPhone(await openPhoneWithAlarm());
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await app.advanceTo("06:01");

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test("a keystroke that lands on a ring which has just appeared does not answer it", async () => {
  const phone = await openPhoneWithAlarm();
  const app = await renderPhone(phone);
  jest.spyOn(Keyboard, "isVisible").mockReturnValue(true);
  await app.advanceTo("06:01");

  await app.press("ring-dismiss");

  expect(phone.sounding()).toHaveLength(1);
});

test.each([
  ["ignores the second tap of a double tap on Snooze", 200, true],
  ["takes a tap one second after Snooze", 1000, false],
])("an alarm's switch %s", async (_, delayMs, isExpectedOn) => {
  const phone = await openPhoneWithAlarm();
  const app = await renderPhone(phone);
  await app.advanceTo("06:01");
  await app.press("ring-snooze");
  await app.advance(delayMs);

  await app.press("alarm-switch");

  expect(Object.values(phone.core.store.get().alarms)).toMatchObject([
    { enabled: isExpectedOn },
  ]);
});

test("a ring closes the system's time picker", async () => {
  const phone = await openPhoneWithAlarm();
  const app = await renderPhone(phone);
  await app.press("add-alarm");
  await app.press("alarm-edit-time");
  expect(screen.UNSAFE_queryAllByType(phone.holder.TimePicker).length).toBe(1);

  await app.advanceTo("06:01");

  expect(screen.UNSAFE_queryAllByType(phone.holder.TimePicker).length).toBe(0);
});

test("Android's back button is consumed only while something rings", async () => {
  const app = await renderPhone(await openPhoneWithAlarm(), LockScreenApp);
  const listeners = new Set<() => boolean>();
  const isBackConsumed = () => [...listeners].some((listener) => listener());
  jest.replaceProperty(Platform, "OS", "android");
  jest
    .spyOn(BackHandler, "addEventListener")
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });

  await app.advanceTo("06:01");
  expect(isBackConsumed()).toBe(true);

  await app.press("ring-dismiss");
  expect(isBackConsumed()).toBe(false);
});

test("with notifications off, opening the app during a ring shows working controls", async () => {
  const phone = await openPhoneWithAlarm();
  await act(phone, "setPermission", "notifications", false);
  await until(phone, "06:02");
  await act(phone, "open");
  await act(phone, "leave");
  await act(phone, "open");
  const app = await renderPhone(phone);
  expect(phone.sounding()).toHaveLength(1);

  await app.press("ring-dismiss");

  expect(phone.sounding()).toEqual([]);
});

describe("over the lock screen", () => {
  async function renderEndedTimer() {
    const phone = await createScene().openPhone();
    await startTimer(phone, 60);
    phone.kill();
    await until(phone, "06:01");
    return renderPhone(phone, LockScreenApp);
  }

  test("a timer offers +1 minute and Stop, and no other control", async () => {
    await renderEndedTimer();

    expect(getButtonNames()).toEqual(["+1 minute", "Stop"]);
  });

  test("no other screen is revealed when the ring ends", async () => {
    const app = await renderEndedTimer();

    await app.press("ring-dismiss");

    expect(
      screen.queryAllByText(/./, { includeHiddenElements: true }).length,
    ).toBe(0);
  });
});
