import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import type { World, WorldPhone } from "../../dev/phone/world";
import { App } from "../../src/app/App";

const insets = { top: 24, bottom: 16, left: 0, right: 0 };

/** Long enough for a tab transition and for one FlatList batch. */
const libraryDelayMs = 100;

/** Renders `Root` for `phone`. Each returned action waits for the core's work and the resulting renders. */
export async function showApp(world: World, phone: WorldPhone, Root = App) {
  // UI libraries set state from global timers, which must fire inside `act`.
  jest.useFakeTimers({
    doNotFake: ["setImmediate", "clearImmediate", "nextTick", "queueMicrotask"],
  });
  render(
    <SafeAreaInsetsContext value={insets}>
      <Root core={phone.core} />
    </SafeAreaInsetsContext>,
  );
  const settle = (action?: () => unknown) =>
    act(async () => {
      await action?.();
      await world.time.settle();
      jest.advanceTimersByTime(libraryDelayMs);
    });
  await settle();
  return {
    /** Does something to the phone or the world, and waits for the screens to follow. */
    settle,
    advance: (ms: number) => settle(() => world.time.advance(ms)),
    press: (testId: string) =>
      settle(() => {
        fireEvent.press(screen.getByTestId(testId));
      }),
    type: (testId: string, text: string) =>
      settle(() => {
        fireEvent.changeText(screen.getByTestId(testId), text);
      }),
    pickTime: (hour: number, minute: number) =>
      settle(() =>
        screen
          .UNSAFE_getByType(phone.holder.TimePicker)
          .props.onPick({ hour, minute }),
      ),
    pickDate: (date: string) =>
      settle(() =>
        screen.UNSAFE_getByType(phone.holder.DatePicker).props.onPick(date),
      ),
  };
}
