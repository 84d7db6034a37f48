import notifee, {
  AndroidForegroundServiceType as ServiceType,
} from "@notifee/react-native";
import equal from "fast-deep-equal";

import { createClock } from "../clock";
import { inTurn } from "./inTurn";
import { onChannel } from "./notificationContent";

type Notice = { title: string; body: string };
type Reason = keyof typeof serviceTypes;

const serviceTypes = {
  ringing: ServiceType.FOREGROUND_SERVICE_TYPE_SYSTEM_EXEMPTED,
  connected: ServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
};

/** Notifee stops its service some time after it is asked to. Android ends the process if a start is pending then. */
const stopMs = 300;

export interface ForegroundService {
  /** It runs while either reason has a notice. */
  want(reason: Reason, notice: Notice | null): Promise<void>;
  /** Resolves when the service is as it was last wanted. */
  update(): Promise<void>;
}

/**
 * Notifee has one service, and it accepts only the notification that started it. So the service
 * keeps a quiet notification of its own, and each ring has another beside it.
 */
export function createForegroundService(
  ensureChannels: () => Promise<void>,
): ForegroundService {
  const notices: Record<Reason, Notice | null> = {
    ringing: null,
    connected: null,
  };
  let running: (Notice & { reason: Reason }) | null = null;
  let endTask = () => {};
  let stoppedAt = -Infinity;
  const clock = createClock();

  notifee.registerForegroundService(
    () =>
      new Promise((resolve) => {
        endTask = resolve;
        if (!notices.ringing && !notices.connected) resolve();
      }),
  );

  const update = inTurn(async () => {
    const reason: Reason = notices.ringing ? "ringing" : "connected";
    const notice = notices[reason];
    const wanted = notice && { ...notice, reason };
    if (equal(wanted, running)) return;
    if (wanted) {
      await ensureChannels();
      if (clock.monotonic() - stoppedAt < stopMs)
        await new Promise<void>((resolve) => clock.after(stopMs, resolve));
      await notifee.displayNotification(
        onChannel(
          "service",
          { ...wanted, id: "android-service" },
          {
            asForegroundService: true,
            foregroundServiceTypes: [serviceTypes[reason]],
            ongoing: true,
            autoCancel: false,
          },
        ),
      );
    } else {
      endTask();
      await notifee.stopForegroundService();
      stoppedAt = clock.monotonic();
    }
    running = wanted;
  });

  return {
    update,
    want(reason, notice) {
      notices[reason] = notice;
      return update();
    },
  };
}
