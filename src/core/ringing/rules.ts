import type { Permissions } from "../../models/Permissions";
import type { SchedulerTraits } from "../platform/scheduler";
import { hourMs, minuteMs } from "../time/dates";

/** How long a ring goes unanswered before it snoozes itself or stops. */
export const ringTimeoutMs = 3 * minuteMs;

/** A ring this late is missed. */
export const lateLimitMs = 30 * minuteMs;

/** A date and time that has sounded rings again only after this much real time. */
export const repeatGuardMs = 12 * hourMs;

/** How many rings of each alarm the OS is given. */
export const ringsAhead = 7;

/** Long enough to lock the phone. */
export const testRingDelayMs = 10_000;

type RungBy = SchedulerTraits["rungBy"];

export function appMakesSound(rungBy: RungBy, foreground: boolean): boolean {
  return rungBy === "app" || (rungBy === "notification" && foreground);
}

/** Whether the OS lets a ring through with the app closed. */
export function isPermitted(
  { notifications, exactAlarms, background }: Permissions,
  rungBy: RungBy,
): boolean {
  return rungBy === "app"
    ? notifications && exactAlarms && background
    : rungBy === "system" || notifications;
}
