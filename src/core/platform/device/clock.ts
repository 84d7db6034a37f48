import { getTimeZone } from "react-native-localize";

import NativeDeviceClock from "../native/NativeDeviceClock";
import type { Clock } from "../services";

export function createClock(): Clock {
  const bootId = NativeDeviceClock.bootId();
  return {
    now: () => Date.now(),
    monotonic: () => NativeDeviceClock.monotonic(),
    bootId: () => bootId,
    zone: getTimeZone,
    after(ms, callback) {
      const timer = setTimeout(callback, ms);
      return () => clearTimeout(timer);
    },
  };
}
