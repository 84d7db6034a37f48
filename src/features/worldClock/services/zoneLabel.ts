import { currentZoneId } from "@social-clock/contract";

/** "New York" for America/New_York. It needs no city list, so a headless ring may call it. */
export function zoneLabel(zone: string): string {
  // These ids count westwards: Etc/GMT+5 is five hours behind.
  const [, sign, hours] = /^Etc\/GMT([+-])([1-9]\d?)$/.exec(zone) ?? [];
  if (hours) return `UTC${sign === "+" ? "−" : "+"}${hours}`;
  return currentZoneId(zone).replace(/.*\//, "").replace(/_/g, " ");
}
