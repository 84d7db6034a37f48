import { Platform } from "react-native";
import { getLocales, uses24HourClock } from "react-native-localize";

import NativeDeviceClock from "../native/NativeDeviceClock";
import type { Device } from "../services";

/** The entry point installs it, from react-native-get-random-values. */
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

export function createDevice(): Device {
  return {
    os: Platform.OS === "ios" ? "ios" : "android",
    locale: () => getLocales()[0]?.languageTag ?? "en",
    uses24h: uses24HourClock,
    firstWeekday: () => NativeDeviceClock.firstWeekday(),
    randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
  };
}
