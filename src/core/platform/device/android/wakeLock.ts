import { AppRegistry } from "react-native";

import NativeWakeLock from "../../native/NativeAndroidWakeLock";

export interface WakeLock {
  /** The phone stays awake while anything holds the lock. */
  hold(holder: object, held: boolean): void;
}

export function createWakeLock(): WakeLock {
  const holders = new Set<object>();
  // Timers run in the background only during a headless task. The native side starts and ends this one.
  AppRegistry.registerHeadlessTask(
    "StayAwake",
    () => () => new Promise(() => {}),
  );
  return {
    hold(holder, held) {
      if (held) {
        holders.add(holder);
        NativeWakeLock.acquire();
      } else if (holders.delete(holder) && holders.size === 0) {
        NativeWakeLock.letGo();
      }
    },
  };
}
