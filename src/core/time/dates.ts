export const minuteMs = 60_000;
export const hourMs = 60 * minuteMs;
export const dayMs = 24 * hourMs;

const isoDates = new Map<number, string>();

/** Days since 1970-01-01, for a date such as "2027-01-31". */
export function dayOf(date: string): number {
  return Date.parse(date) / dayMs;
}

export function dateOf(day: number): string {
  let date = isoDates.get(day);
  if (date === undefined) {
    date = new Date(day * dayMs).toISOString().slice(0, 10);
    isoDates.set(day, date);
  }
  return date;
}

export function addDays(date: string, days: number): string {
  return dateOf(dayOf(date) + days);
}

export function daysBetween(from: string, to: string): number {
  return dayOf(to) - dayOf(from);
}

/** Day 0 is Sunday. 1970 began on a Thursday. */
export function weekdayOfDay(day: number): number {
  return ((day % 7) + 11) % 7;
}

export function weekdayOf(date: string): number {
  return weekdayOfDay(dayOf(date));
}
