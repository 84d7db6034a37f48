import "./android";
import "react-native-get-random-values";

import { createAndroid } from "../../../../../src/core/platform/device/android/createAndroid";
import { createPhone } from "../../../../../src/core/platform/device/createPhone";
import { renderNextAlarmWidget } from "../../../../../src/features/widgets/components/NextAlarmWidget";
import { wipePhone } from "./android";

const phone = createPhone((context) =>
  createAndroid(context, renderNextAlarmWidget),
);

export const { services } = phone;
export const handle = jest.fn(async () => {});
export const events = () => handle.mock.calls.flat();

phone.listen(handle);
beforeEach(() => {
  wipePhone();
  handle.mockClear();
});

export function ringEntry(id, changes = {}) {
  return {
    id,
    kind: "ring",
    at: Date.now() + 60_000,
    payload: '{"opaque":null}',
    alert: {
      target: `occurrence-${id}`,
      title: "School",
      body: "06:30",
      buttons: [
        { id: "snooze", title: "Snooze" },
        { id: "dismiss", title: "Dismiss" },
      ],
      openTitle: null,
      sound: { builtin: "harp" },
      volume: 70,
      vibrate: true,
      snoozeMin: 5,
      snoozesLeft: 10,
      timeoutMs: 180_000,
      ...changes,
    },
  };
}
