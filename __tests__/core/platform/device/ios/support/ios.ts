import path from "node:path";

import { DeviceEventEmitter, Platform } from "react-native";

import { native, wipePhone } from "../../support/android";
import { nativeFs, root } from "../../support/nativeFs";
import { nativeAlarmKit, resetAlarmKit, systemChangeEvent } from "./nativeAlarmKit";
import { nativeNotifee, resetNotificationCenter } from "./nativeNotifee";
import { nativeSound, nativeSoundConverter } from "./nativeSound";

export { idle as flushPromises, native, setAppState } from "../../support/android";

// Import this file before any library. It reuses the Android stand-ins that are the same on iOS.
Platform.OS = "ios";
Platform.select = (choices) => choices.ios ?? choices.native ?? choices.default;

for (const moduleName of Object.keys(native))
  if (moduleName.includes("Android")) delete native[moduleName];

export const alertSoundDirectory = `${root}/Library/Sounds`;
export const application = { hasBackgroundTask: false, isIdleTimerDisabled: false };

Object.assign(native, {
  AlarmKitIOS: nativeAlarmKit,
  ApplicationIOS: {
    onSystemChange: (listener) => DeviceEventEmitter.addListener(systemChangeEvent, listener),
    observeSystemChanges: async () => {},
    beginBackgroundTask: () => (application.hasBackgroundTask = true),
    endBackgroundTask: () => (application.hasBackgroundTask = false),
    setIdleTimerDisabled: (disabled) => (application.isIdleTimerDisabled = disabled),
    getLaunchUrl: jest.fn(async () => null),
  },
  NotifeeApiModule: nativeNotifee,
  ReactNativeFs: {
    ...nativeFs,
    getConstants: () => ({
      ...nativeFs.getConstants(),
      LibraryDirectoryPath: `${root}/Library`,
      MainBundlePath: path.resolve("assets/sounds"),
    }),
  },
  RNCNetInfo: { ...native.RNCNetInfo, configure() {} },
  RNSound: nativeSound,
  SoundConverterIOS: nativeSoundConverter,
  WidgetsIOS: { publishSnapshot: jest.fn(async () => {}) },
});

export function emitSystemChange() {
  DeviceEventEmitter.emit(systemChangeEvent);
}

export function resetDevice() {
  resetAlarmKit();
  resetNotificationCenter();
  wipePhone();
}

resetDevice();
