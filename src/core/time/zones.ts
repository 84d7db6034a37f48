import { resolveZone } from "@social-clock/contract";
import { IANAZone } from "luxon";

import { dateOf, dayMs, dayOf, hourMs, minuteMs, weekdayOfDay } from "./dates";
import type { TimeOfDay } from "./format";

export interface LocalTime extends TimeOfDay {
  date: string;
  /** Day 0 is Sunday. */
  weekday: number;
  second: number;
  /** Minutes east of UTC. */
  offset: number;
}

/** A zone's offsets over one week, in which its clocks change once at most. */
interface Week {
  before: number;
  after: number;
  changesAt: number;
}

const weekMs = 7 * dayMs;

// Each offset from Luxon costs an Intl call, which is slow on Hermes.
const weeksByZone = new Map<string, Map<number, Week>>();

function readWeek(index: number, zone: string): Week {
  const rules = IANAZone.create(resolveZone(zone) ?? "UTC");
  let low = index * weekMs;
  let high = low + weekMs;
  const before = rules.offset(low);
  const after = rules.offset(high);
  while (before !== after && high - low > minuteMs) {
    const middle = low + Math.floor((high - low) / minuteMs / 2) * minuteMs;
    if (rules.offset(middle) === before) low = middle;
    else high = middle;
  }
  return { before, after, changesAt: high };
}

function weekAt(ms: number, zone: string): Week {
  let weeks = weeksByZone.get(zone);
  if (!weeks) weeksByZone.set(zone, (weeks = new Map()));
  const index = Math.floor(ms / weekMs);
  let week = weeks.get(index);
  if (!week) weeks.set(index, (week = readWeek(index, zone)));
  return week;
}

/** Minutes east of UTC. A zone that this phone does not know reads as UTC. */
export function offsetAt(ms: number, zone: string): number {
  const week = weekAt(ms, zone);
  return ms < week.changesAt ? week.before : week.after;
}

export function localDay(ms: number, zone: string): number {
  return Math.floor((ms + offsetAt(ms, zone) * minuteMs) / dayMs);
}

export function localTime(ms: number, zone: string): LocalTime {
  const offset = offsetAt(ms, zone);
  const day = localDay(ms, zone);
  const sinceMidnight = ms + offset * minuteMs - day * dayMs;
  return {
    date: dateOf(day),
    weekday: weekdayOfDay(day),
    hour: Math.floor(sinceMidnight / hourMs),
    minute: Math.floor(sinceMidnight / minuteMs) % 60,
    second: Math.floor(sinceMidnight / 1000) % 60,
    offset,
  };
}

/** A repeated time gives its first instant, and a skipped one the end of the gap. Luxon does neither. */
export function instantOnDay(
  day: number,
  time: TimeOfDay,
  zone: string,
): number {
  const local = day * dayMs + time.hour * hourMs + time.minute * minuteMs;
  const before = offsetAt(local - dayMs, zone);
  const byOldOffset = local - before * minuteMs;
  const after = offsetAt(byOldOffset, zone);
  if (after === before) return byOldOffset;
  const byNewOffset = local - after * minuteMs;
  return offsetAt(byNewOffset, zone) === after
    ? byNewOffset
    : weekAt(byNewOffset, zone).changesAt;
}

export function instantOf(date: string, time: TimeOfDay, zone: string): number {
  return instantOnDay(dayOf(date), time, zone);
}
