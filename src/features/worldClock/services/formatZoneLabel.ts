import { currentZoneId } from "@social-clock/contract";

/** Returns "New York" for America/New_York. Does not load the city list, so headless tasks may call it. */
export function formatZoneLabel(zone: string): string {
  // Etc ids invert the sign: Etc/GMT+5 is UTC−5.
  const [, sign, hours] = /^Etc\/GMT([+-])([1-9]\d?)$/.exec(zone) ?? [];
  if (hours) return `UTC${sign === "+" ? "−" : "+"}${hours}`;
  return currentZoneId(zone).replace(/.*\//, "").replace(/_/g, " ");
}
