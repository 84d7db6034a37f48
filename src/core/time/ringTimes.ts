import type { Rotation } from "@social-clock/contract";

import { dateOf, dayOf, weekdayOfDay } from "./dates";
import type { TimeOfDay } from "./format";
import { instantOnDay, localDay } from "./zones";

/** `date` wins over `rotation`, which wins over `repeatDays`. With none of them it rings once. */
export interface RingPattern extends TimeOfDay {
  /** Day 0 is Sunday. */
  repeatDays: readonly number[];
  date?: string | null;
  rotation?: Rotation | null;
  skipDates?: readonly string[];
  /** The first date on which it may ring again. */
  pausedUntil?: string | null;
}

interface DatedRing {
  date: string;
  dueAt: number;
}

export function repeats({ date, rotation, repeatDays }: RingPattern): boolean {
  return !date && (Boolean(rotation) || repeatDays.length > 0);
}

/** The date on which the clocks of `zone` next show `time`. */
export function firstDateAfter(
  time: TimeOfDay,
  zone: string,
  afterMs: number,
): string {
  let day = localDay(afterMs, zone);
  while (instantOnDay(day, time, zone) <= afterMs) day++;
  return dateOf(day);
}

function firstDayFrom(
  { rotation, repeatDays }: RingPattern,
  from: number,
): number {
  if (rotation) {
    const start = dayOf(rotation.startDate);
    if (from <= start) return start;
    const cycle = rotation.daysOn + rotation.daysOff;
    const position = (from - start) % cycle;
    return position < rotation.daysOn ? from : from + cycle - position;
  }
  for (let day = from; day < from + 7; day++)
    if (repeatDays.includes(weekdayOfDay(day))) return day;
  throw new RangeError("repeatDays must be whole numbers from 0 to 6");
}

/** As `ringTimes`, with the date that each ring was scheduled for. */
export function datedRings(
  pattern: RingPattern,
  zone: string,
  afterMs: number,
  count: number,
): DatedRing[] {
  const { skipDates, pausedUntil } = pattern;
  const onlyDay = repeats(pattern)
    ? null
    : dayOf(pattern.date ?? firstDateAfter(pattern, zone, afterMs));
  const rings: DatedRing[] = [];
  let from = localDay(afterMs, zone);
  if (pausedUntil) from = Math.max(from, dayOf(pausedUntil));

  while (rings.length < count) {
    const day = onlyDay ?? firstDayFrom(pattern, from);
    if (day < from) break;
    const date = dateOf(day);
    const dueAt = instantOnDay(day, pattern, zone);
    if (dueAt > afterMs && !skipDates?.includes(date))
      rings.push({ date, dueAt });
    from = day + 1;
  }
  return rings;
}

/** The next instants strictly after `afterMs`. A one-off that is skipped does not roll on. */
export function ringTimes(
  pattern: RingPattern,
  zone: string,
  afterMs: number,
  count: number,
): number[] {
  return datedRings(pattern, zone, afterMs, count).map(({ dueAt }) => dueAt);
}
