import type { Alarm } from "@social-clock/contract";

import { findFirstDate, getInstant } from "./calendar";
import { dayMs } from "./tolerances";

/** When an alarm rings, without its exceptions. A one-off always has a `date`. */
export interface Timing extends Pick<
  Alarm,
  "repeatDays" | "rotation" | "date" | "setAt"
> {
  wallTime: string;
  pinnedZone: string | null;
}

type TimeOfDay = Pick<Timing, "wallTime" | "pinnedZone">;

export function isSameTimeOfDay(a: TimeOfDay, b: TimeOfDay): boolean {
  return a.wallTime === b.wallTime && a.pinnedZone === b.pinnedZone;
}

/** A one-off keeps the date in `previous` until its time is set again. */
export function getTiming(
  alarm: Alarm,
  deviceZone: string,
  previous?: Timing | null,
): Timing {
  const { hour, minute, repeatDays, rotation, date, setAt } = alarm;
  const wallTime = [hour, minute]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
  const pinnedZone = alarm.zoneMode === "group" ? alarm.groupZone : null;
  const timing = { wallTime, pinnedZone, repeatDays, rotation, date, setAt };
  if (date || rotation || repeatDays.length > 0) return timing;
  if (
    previous?.date &&
    previous.setAt === setAt &&
    isSameTimeOfDay(previous, timing)
  )
    return { ...timing, date: previous.date };
  return {
    ...timing,
    date: findFirstDate(wallTime, pinnedZone ?? deviceZone, setAt),
  };
}

export function isScheduledOn(timing: Timing, date: string): boolean {
  if (timing.date) return timing.date === date;
  if (!timing.rotation)
    return timing.repeatDays.includes(new Date(date).getUTCDay());
  const { startDate, daysOn, daysOff } = timing.rotation;
  const dayIndex = (Date.parse(date) - Date.parse(startDate)) / dayMs;
  return dayIndex >= 0 && dayIndex % (daysOn + daysOff) < daysOn;
}

/** The first ring after `timing.setAt`, or null if its only date was already past. */
export function getFirstDueAt(
  timing: Timing,
  deviceZone: string,
): number | null {
  const { wallTime, setAt } = timing;
  const zone = timing.pinnedZone ?? deviceZone;
  const firstDate =
    timing.date ??
    findFirstDate(wallTime, zone, setAt, (date) => isScheduledOn(timing, date));
  const dueAt = getInstant(firstDate, wallTime, zone);
  return dueAt > setAt ? dueAt : null;
}
