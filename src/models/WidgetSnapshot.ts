/** The large digits of a cell. Instants are epoch milliseconds on the wall clock. */
export type WidgetValue =
  /** Static text, such as "7:00" and "PM". `period` is null on the 24-hour clock and for a duration. */
  | { kind: "text"; digits: string; period: string | null }
  /** The current time in the IANA `zone`, which native code formats with `clockFormat`. */
  | { kind: "clock"; zone: string }
  /** The time left until `endsAt`, which the OS updates every second. */
  | { kind: "countdown"; endsAt: number };

/** Three lines, top to bottom. All texts are localised. */
export interface WidgetCell {
  title: string;
  /** Null in an empty state, where `caption` is the message and may wrap. */
  value: WidgetValue | null;
  /** May be empty. */
  caption: string;
}

export interface WidgetEntry {
  /** The instant from which the next entry applies. Null for the last entry, and only for it. */
  expiresAt: number | null;
  /** One cell, or two for a pair of world clocks. */
  cells: WidgetCell[];
}

export interface WidgetTimeline {
  /** The deep link that a tap opens. */
  link: string;
  /** Never empty, and sorted by `expiresAt`. A widget shows the first entry that has not expired. */
  entries: WidgetEntry[];
}

export interface ClockFormat {
  /** True for "07:00", false for "7:00" with a period. */
  use24h: boolean;
  am: string;
  pm: string;
  /** True if the period precedes the digits, as in Japanese. It also applies to "text" values. */
  periodFirst: boolean;
}

export type WidgetName = "nextAlarm" | "worldClock" | "timer";

/** The content of every home-screen widget, now and in the future. Native code reads it as JSON. */
export interface WidgetSnapshot extends Record<WidgetName, WidgetTimeline> {
  clockFormat: ClockFormat;
}

export function getCurrentCells(
  { entries }: WidgetTimeline,
  now: number,
): WidgetCell[] {
  const entry = entries.find(
    ({ expiresAt }) => expiresAt === null || expiresAt > now,
  );
  return entry?.cells ?? [];
}
