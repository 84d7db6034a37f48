import NativeApplication from "../../native/NativeIosApplication";
import NativeWidgets from "../../native/NativeIosWidgets";
import type { OsContext, PhoneOs } from "../phoneOs";
import { createSoundPlayer } from "../soundPlayer";
import { deleteOrphanedAlertSounds } from "./alertSounds";
import { createAudioOutput } from "./audioOutput";
import { wrapInBackgroundTask } from "./backgroundTask";
import { createNotificationCenter } from "./notificationCenter";
import { clearRingNotifications, createNotifications } from "./notifications";
import { createPermissions } from "./permissions";
import { createScheduler } from "./scheduler";

export function createIos({ crashReports }: OsContext): PhoneOs {
  const notificationCenter = createNotificationCenter();

  return {
    services: {
      scheduler: createScheduler(notificationCenter),
      presenter: {
        // The app plays a ring only in the foreground, so auto-lock would interrupt it.
        present: async (alerts) =>
          NativeApplication.setIdleTimerDisabled(alerts.length > 0),
      },
      notifications: createNotifications(notificationCenter),
      // iOS has no equivalent of a foreground service.
      background: { stayAlive: () => Promise.resolve() },
      sound: createSoundPlayer(createAudioOutput()),
      permissions: createPermissions(),
      widgets: {
        publish: (snapshot) =>
          NativeWidgets.publishSnapshot(JSON.stringify(snapshot)),
      },
    },
    getLaunchLink: () => NativeApplication.getLaunchUrl(),
    stayingAwake: (handle) =>
      wrapInBackgroundTask(async (event) => {
        await Promise.all([
          handle(event),
          clearRingNotifications(event).catch((error) =>
            crashReports.record(error, "clearRingNotifications"),
          ),
        ]);
      }),
    listen(handle) {
      const handleChange = () => handle({ type: "changed" });
      NativeApplication.onSystemChange(handleChange);
      // An AlarmKit intent can launch the process and write its record before the observer exists.
      NativeApplication.observeSystemChanges().then(handleChange);
      deleteOrphanedAlertSounds().catch((error) =>
        crashReports.record(error, "deleteOrphanedAlertSounds"),
      );
    },
  };
}
