import notifee from "@notifee/react-native";

import NativeRinging from "../../native/NativeAndroidRinging";
import type { Alert, RingPresenter } from "../../scheduler";
import { createClock } from "../clock";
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

/** Android lists a notification a moment after it is posted. */
const listingDelayMs = 200;

export function createPresenter(
  { translator, crashReports }: OsContext,
  { ensureChannels, service, wakeLock }: Parts,
): RingPresenter {
  let alerts: Alert[] = [];
  let postedIds: string[] = [];
  const clock = createClock();

  /** From Android 12, Notifee's buttons start an activity, which requires an unlock. They remain if this fails. */
  async function redirectActions({ target, buttons }: Alert) {
    const actionIds = buttons.map(({ id }) => id);
    if (await NativeRinging.redirectActions(target, actionIds)) return;
    await new Promise<void>((resolve) => clock.after(listingDelayMs, resolve));
    await NativeRinging.redirectActions(target, actionIds);
  }

  const updateNotifications = inTurn(async () => {
    await ensureChannels();
    // The list can lack the latest notifications, and includes those of a dead process.
    const previousIds = new Set([...postedIds, ...(await listDisplayedIds())]);
    const currentAlerts = alerts;
    postedIds = currentAlerts.map(({ target }) => ringIdPrefix + target);
    for (const alert of currentAlerts) {
      await notifee.displayNotification(ringContent(alert));
      await redirectActions(alert).catch((error) => crashReports.record(error, "redirectActions"));
    }
    for (const id of previousIds) {
      if (!id.startsWith(ringIdPrefix) || postedIds.includes(id)) continue;
      const tag = id.slice(ringIdPrefix.length);
      await notifee.cancelDisplayedNotification(id, tag);
    }
  });

  return {
    async present(current) {
      alerts = current;
      const ringing = alerts.length > 0;
      const notice = { title: translator()("device.ringing"), body: "" };
      wakeLock.hold(updateNotifications, ringing);
      NativeRinging.setRinging(ringing);
      await Promise.all([
        // Android refuses the service when no alarm woke the app. The ring goes on without it.
        service
          .want("ringing", ringing ? notice : null)
          .catch((error) => crashReports.record(error, "foregroundService")),
        updateNotifications(),
      ]);
    },
  };
}
