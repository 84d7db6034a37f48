import "./ios";

import { createPhone } from "../../../../../../src/core/platform/device/createPhone";
import { createIos } from "../../../../../../src/core/platform/device/ios/createIos";
import { flushPromises, resetDevice } from "./ios";

const phone = createPhone(createIos);

export const { services } = phone;
export const handleEvent = jest.fn(async () => {});
export const listEvents = () => handleEvent.mock.calls.flat();

phone.listen(handleEvent);
beforeEach(async () => {
  resetDevice();
  await flushPromises();
  handleEvent.mockClear();
});

export function buildRingEntry(id, alertOverrides = {}) {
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
      ...alertOverrides,
    },
  };
}

export function buildNotification(id, overrides = {}) {
  return {
    id,
    category: "activity",
    title: "Family",
    body: "Anna is up",
    link: "socialclock://groups",
    ...overrides,
  };
}
