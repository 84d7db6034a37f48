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
const stopDelayMs = 300;

/** A ring proceeds without the service if it has not started within this time. */
const startTimeoutMs = 800;

export interface ForegroundService {
  /** It runs while either reason has a notice. */
  want(reason: Reason, notice: Notice | null): Promise<void>;
  /** Resolves when the service has started or stopped, as last requested. */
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
  let onTaskStarted = () => {};
  let stoppedAt = -Infinity;
  const clock = createClock();

  notifee.registerForegroundService(
    () =>
      new Promise((resolve) => {
        endTask = resolve;
        onTaskStarted();
        if (!notices.ringing && !notices.connected) resolve();
      }),
  );

  /** `displayNotification` resolves before the service is in the foreground. Notifee starts the task once it is. */
  function waitForTaskStart(): Promise<void> {
    return new Promise((resolve) => {
      const cancelTimeout = clock.after(startTimeoutMs, resolve);
      onTaskStarted = () => {
        cancelTimeout();
        resolve();
      };
    });
  }

  const update = inTurn(async () => {
    const reason: Reason = notices.ringing ? "ringing" : "connected";
    const notice = notices[reason];
    const requested = notice && { ...notice, reason };
    if (equal(requested, running)) return;
    if (requested) {
      await ensureChannels();
      if (clock.monotonic() - stoppedAt < stopDelayMs)
        await new Promise<void>((resolve) => clock.after(stopDelayMs, resolve));
      const taskStart = running ? null : waitForTaskStart();
      await notifee.displayNotification(
        onChannel(
          "service",
          { ...requested, id: "android-service" },
          {
            asForegroundService: true,
            foregroundServiceTypes: [serviceTypes[reason]],
            ongoing: true,
            autoCancel: false,
          },
        ),
      );
      await taskStart;
    } else {
      endTask();
      await notifee.stopForegroundService();
      stoppedAt = clock.monotonic();
    }
    running = requested;
  });

  return {
    update,
    want(reason, notice) {
      notices[reason] = notice;
      return update();
    },
  };
}
