import { DateTime } from "luxon";

import { dayMs, minuteMs } from "./tolerances";

/** Luxon calls Intl several times for each conversion. */
const instantCache = new Map<string, number>();

function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * dayMs)
    .toISOString()
    .slice(0, 10);
}

export function listDates(from: number, until: number): string[] {
  const firstDate = new Date(from).toISOString().slice(0, 10);
  const length = Math.ceil((until - from) / dayMs) + 1;
  return Array.from({ length }, (_, index) => addDays(firstDate, index));
}

function computeInstant(date: string, wallTime: string, zone: string): number {
  for (let local = Date.parse(`${date}T${wallTime}Z`); ; local += minuteMs) {
    const text = new Date(local).toISOString().slice(0, 16);
    const resolved = DateTime.fromISO(text, { zone });
    if (resolved.toISO()?.startsWith(text))
      return Math.min(
        ...resolved.getPossibleOffsets().map((time) => time.toMillis()),
      );
  }
}

/** A time in a DST gap resolves to the next valid minute, and a repeated time to its first instant. */
export function getInstant(
  date: string,
  wallTime: string,
  zone: string,
): number {
  const cacheKey = date + wallTime + zone;
  const instant =
    instantCache.get(cacheKey) ?? computeInstant(date, wallTime, zone);
  instantCache.set(cacheKey, instant);
  return instant;
}

/** The first date accepted by `matches` on which `wallTime` in `zone` is later than `after`. */
export function findFirstDate(
  wallTime: string,
  zone: string,
  after: number,
  matches: (date: string) => boolean = () => true,
): string {
  let date = new Date(after - dayMs).toISOString().slice(0, 10);
  while (!matches(date) || getInstant(date, wallTime, zone) <= after)
    date = addDays(date, 1);
  return date;
}

/** `start` is inclusive and `end` exclusive. The range may span midnight. */
export function isWithinHours(
  instant: number,
  zone: string,
  { start, end }: { start: string; end: string },
): boolean {
  const time = DateTime.fromMillis(instant, { zone }).toFormat("HH:mm");
  return start <= end
    ? time >= start && time < end
    : time >= start || time < end;
}
