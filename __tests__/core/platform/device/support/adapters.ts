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
