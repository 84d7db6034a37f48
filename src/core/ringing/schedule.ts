import {
  type AlarmFields,
  alarmZone,
  type ChoiceFields,
  limits,
  wallTimeOf,
} from "@social-clock/contract";

import type { Slot, Timing } from "../../models/Ledger";
import { dayMs } from "../time/dates";
import {
  datedRings,
  firstDateAfter,
  repeats,
  type RingPattern,
} from "../time/ringTimes";

/** An alarm's rings for one member on one phone. */
export interface Schedule extends RingPattern {
  date: string | null;
  pinnedTo: string | null;
  zone: string;
}

type Time = Pick<Timing, "hour" | "minute" | "pinnedTo">;

export function isSameTime(a: Time, b: Time): boolean {
  return (
    a.hour === b.hour && a.minute === b.minute && a.pinnedTo === b.pinnedTo
  );
}

/** A one-off keeps the date in `known` for as long as nobody sets it anew. */
export function timingOf(
  alarm: AlarmFields,
  deviceZone: string,
  known?: Timing | null,
): Timing {
  const { hour, minute, repeatDays, rotation, date, setAt } = alarm;
  const pinnedTo = alarm.zoneMode === "group" ? alarm.groupZone : null;
  const timing = { hour, minute, pinnedTo, repeatDays, rotation, date, setAt };
  if (date || repeats(alarm)) return timing;
  const fixed =
    known?.setAt === setAt && isSameTime(known, timing) ? known.date : null;
  timing.date =
    fixed ?? firstDateAfter(alarm, alarmZone(alarm, deviceZone), setAt);
  return timing;
}

/** Null when it is off, for everyone or by the member's choice. */
export function scheduleOf(
  alarm: AlarmFields,
  timing: Timing,
  deviceZone: string,
  choice?: ChoiceFields,
): Schedule | null {
  if (!alarm.enabled || choice?.ringsForMe === false) return null;
  const { hour, minute, pinnedTo, repeatDays, rotation, date } = timing;
  const myPause = choice?.pausedUntil ?? "";
  return {
    hour,
    minute,
    pinnedTo,
    repeatDays,
    rotation,
    date,
    zone: pinnedTo ?? deviceZone,
    skipDates: choice
      ? alarm.skipDates.concat(choice.skipDates)
      : alarm.skipDates,
    pausedUntil:
      myPause > (alarm.pausedUntil ?? "") ? myPause : alarm.pausedUntil,
  };
}

export function slotsAfter(
  schedule: Schedule,
  afterMs: number,
  count: number,
): Slot[] {
  const { pinnedTo, zone } = schedule;
  const wallTime = wallTimeOf(schedule);
  return datedRings(schedule, zone, afterMs, count).map(({ date, dueAt }) => ({
    date,
    wallTime,
    pinnedTo,
    dueAt,
  }));
}

/** An alarm's next rings for a member whose phone is in `deviceZone`. */
export function ringsIn(
  alarm: AlarmFields,
  deviceZone: string,
  afterMs: number,
  count: number,
  choice?: ChoiceFields,
): Slot[] {
  const schedule = scheduleOf(
    alarm,
    timingOf(alarm, deviceZone),
    deviceZone,
    choice,
  );
  return schedule ? slotsAfter(schedule, afterMs, count) : [];
}

/** That member's latest ring since the alarm was set, up to `now`. */
export function lastRingIn(
  alarm: AlarmFields,
  deviceZone: string,
  now: number,
  choice?: ChoiceFields,
): Slot | null {
  for (const days of [2, 8, limits.historyDays]) {
    const from = Math.max(alarm.setAt, now - days * dayMs);
    const last = ringsIn(alarm, deviceZone, from, days + 1, choice)
      .filter(({ dueAt }) => dueAt <= now)
      .pop();
    if (last) return last;
  }
  return null;
}
