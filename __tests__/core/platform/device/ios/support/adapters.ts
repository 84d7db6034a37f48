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
