import type { TFunction } from "i18next";

import { formatDigits } from "../../../core/time/format";

export interface Lap {
  /** Starts at 1. */
  number: number;
  splitMs: number;
  totalMs: number;
  rank: "fastest" | "slowest" | null;
}

/** Truncates to the displayed precision, so that the displayed splits add up to the displayed total. */
function truncateToHundredths(durationMs: number): number {
  return durationMs - (durationMs % 10);
}

/** Converts `totalsMs` to laps, oldest first. Ranks the first shortest and first longest split, unless all are equal. */
export function computeLaps(totalsMs: number[]): Lap[] {
  const laps: Lap[] = [];
  let fastest: Lap | undefined;
  let slowest: Lap | undefined;
  let previousTotalMs = 0;

  for (const totalMs of totalsMs.map(truncateToHundredths)) {
    const splitMs = Math.max(0, totalMs - previousTotalMs);
    const lap: Lap = { number: laps.length + 1, splitMs, totalMs, rank: null };
    if (!fastest || splitMs < fastest.splitMs) fastest = lap;
    if (!slowest || splitMs > slowest.splitMs) slowest = lap;
    laps.push(lap);
    previousTotalMs = totalMs;
  }
  if (fastest && slowest && fastest !== slowest) {
    fastest.rank = "fastest";
    slowest.rank = "slowest";
  }
  return laps;
}

/** Returns "04:05.06", or "1:04:05.06" from one hour. */
export function formatElapsedTime(durationMs: number): string {
  const wholeSeconds = formatDigits(Math.floor(durationMs / 1000)).padStart(
    5,
    "0",
  );
  const hundredths = String(Math.floor(durationMs / 10) % 100).padStart(2, "0");
  return `${wholeSeconds}.${hundredths}`;
}

export function formatLap(
  t: TFunction,
  { number, splitMs, totalMs, rank }: Lap,
): string {
  const summary = t("stopwatch.lapSummary", {
    number,
    split: formatElapsedTime(splitMs),
    total: formatElapsedTime(totalMs),
  });
  return rank ? `${summary} (${t(`stopwatch.ranks.${rank}`)})` : summary;
}

/** The text for the share sheet: `elapsedMs`, then one line per lap. */
export function formatLapReport(
  t: TFunction,
  elapsedMs: number,
  laps: Lap[],
): string {
  const heading = t("stopwatch.reportHeading", {
    time: formatElapsedTime(elapsedMs),
  });
  return [heading, ...laps.map((lap) => formatLap(t, lap))].join("\n");
}
