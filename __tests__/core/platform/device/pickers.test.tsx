import { act, fireEvent, render, screen } from "@testing-library/react-native";

import {
  DatePicker,
  TimePicker,
} from "../../../../src/core/platform/device/pickers";

const props = {
  onPick: jest.fn(),
  onCancel: jest.fn(),
  dark: true,
  locale: "de-DE",
  confirmLabel: "Fertig",
  cancelLabel: "Abbrechen",
};
const wheel = () => screen.UNSAFE_getByType("RNDateTimePicker").props;

function turnTo(instant) {
  act(() =>
    wheel().onChange({ nativeEvent: { timestamp: Date.parse(instant) } }),
  );
  fireEvent.press(screen.getByText("Fertig"));
}

jest.useFakeTimers();
// The modal library still uses a prop that the picker under it warns about.
jest.spyOn(console, "warn").mockImplementation();

test("a time goes through the picker untouched by the phone's zone", () => {
  render(<TimePicker {...props} use24h value={{ hour: 2, minute: 30 }} />);
  expect(wheel().timeZoneName).toBe("UTC");
  expect(new Date(wheel().date).toISOString()).toContain("T02:30");
  turnTo("2001-01-15T00:05Z");
  expect(props.onPick).toHaveBeenLastCalledWith({ hour: 0, minute: 5 });
});

test("a date does too, from its earliest day on", () => {
  render(<DatePicker {...props} value="2027-03-14" earliest="2027-03-01" />);
  expect(new Date(wheel().minimumDate).toISOString()).toContain("2027-03-01");
  turnTo("2027-12-31T12:00Z");
  expect(props.onPick).toHaveBeenLastCalledWith("2027-12-31");
  fireEvent.press(screen.getByText("Abbrechen"));
  expect(props.onCancel).toHaveBeenCalledTimes(1);
});
