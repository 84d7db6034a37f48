import NativeRinging from "../../native/NativeAndroidRinging";
import type { OsContext } from "../phoneOs";
import type { AudioOutput } from "../soundPlayer";
import type { ForegroundService } from "./foregroundService";

export function createAlarmStream(
  { crashReports }: OsContext,
  service: ForegroundService,
): AudioOutput {
  // Neither step may keep a ring silent.
  const report = (error: unknown) => crashReports.record(error, "alarmStream");
  return {
    category: "Alarm",
    locate: (source) => ("builtin" in source ? source.builtin : source.path),
    async open(volume) {
      // From Android 17, sound from the background needs a foreground service.
      await service.update().catch(report);
      await NativeRinging.takeAlarmStream(volume).catch(report);
      // The stream's lowest step is not silent.
      return volume > 0 ? 1 : 0;
    },
    close: () => NativeRinging.releaseAlarmStream(),
    // Android plays every accepted format as it is.
    prepare: () => Promise.resolve(),
    vibrate: (on) => NativeRinging.vibrate(on),
  };
}
