import notifee from "@notifee/react-native";

import NativeRinging from "../../native/NativeAndroidRinging";
import type { Alert, RingPresenter } from "../../scheduler";
import { listDisplayedIds } from "../notifee/notifeeLists";
import type { OsContext } from "../phoneOs";
import type { ForegroundService } from "./foregroundService";
import { inTurn } from "./inTurn";
import { ringContent, ringIdPrefix } from "./notificationContent";
import type { WakeLock } from "./wakeLock";

interface Parts {
  ensureChannels(): Promise<void>;
  service: ForegroundService;
  wakeLock: WakeLock;
}

export function createPresenter(
  { translator, crashReports }: OsContext,
  { ensureChannels, service, wakeLock }: Parts,
): RingPresenter {
  let alerts: Alert[] = [];
  let posted: string[] = [];

  const redraw = inTurn(async () => {
    await ensureChannels();
    // Android lists a notification a moment after it is posted, and keeps those of a dead process.
    const before = new Set([...posted, ...(await listDisplayedIds())]);
    const wanted = alerts.map(ringContent);
    posted = wanted.flatMap(({ id }) => id ?? []);
    for (const notification of wanted)
      await notifee.displayNotification(notification);
    for (const id of before) {
      if (id.startsWith(ringIdPrefix) && !posted.includes(id))
        await notifee.cancelDisplayedNotification(id);
    }
  });

  return {
    async present(current) {
      alerts = current;
      const ringing = alerts.length > 0;
      const notice = { title: translator()("device.ringing"), body: "" };
      wakeLock.hold(redraw, ringing);
      NativeRinging.setRinging(ringing);
      await Promise.all([
        // Android refuses the service when no alarm woke the app. The ring goes on without it.
        service
          .want("ringing", ringing ? notice : null)
          .catch((error) => crashReports.record(error, "foregroundService")),
        redraw(),
      ]);
    },
  };
}
