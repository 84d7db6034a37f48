import { readFileSync } from "node:fs";

import type { GeoNamesCity } from "./geoNames";

/** Maps the first two fields of each line of `filePath` to the remaining fields. */
function readNameTable(filePath: string): Map<string, string[]> {
  return new Map(
    readFileSync(filePath, "utf8")
      .split("\n")
      .filter((line) => line && !line.startsWith("#"))
      .map((line) => {
        const [countryCode, key, ...names] = line.split("|");
        return [`${countryCode}|${key}`, names];
      }),
  );
}

/** Maps "country code|GeoNames name" to [English, German, Japanese, ...aliases]. */
export const nameOverrides = readNameTable("scripts/cities/nameOverrides.txt");

const stateNames = readNameTable("scripts/cities/stateNames.txt");

/** Returns [English, German, Japanese, a code such as "US-MO"], or [] if stateNames.txt does not list the state. */
export function getStateNames({
  countryCode,
  stateCode,
}: GeoNamesCity): string[] {
  const names = stateNames.get(`${countryCode}|${stateCode}`);
  return names ? [...names, `${countryCode}-${stateCode}`] : [];
}

export function getOverrideKey({ countryCode, name }: GeoNamesCity): string {
  return `${countryCode}|${name}`;
}

const countryAliases: Record<string, string[]> = {
  AE: ["UAE"],
  CI: ["Ivory Coast"],
  CZ: ["Czech Republic"],
  GB: ["UK", "Great Britain", "Großbritannien", "英国"],
  NL: ["Holland"],
  TR: ["Turkey"],
  US: ["USA", "US", "Amerika", "米国"],
};

/** Returns [English, German, Japanese, ...aliases], or [] for an empty `countryCode`. */
export function getCountryNames(countryCode: string): string[] {
  if (!countryCode) return [];
  // The long names of these regions are "Hong Kong SAR China" and "Macao SAR China".
  const style = ["HK", "MO"].includes(countryCode) ? "short" : "long";
  const names = ["en", "de", "ja"].map(
    (language) =>
      new Intl.DisplayNames(language, { type: "region", style }).of(
        countryCode,
      ) ?? "",
  );
  return [...names, ...(countryAliases[countryCode] ?? [])];
}

/** Returns [English, German, ...aliases]. German is empty if it equals English. */
export function getLatinNames(city: GeoNamesCity): string[] {
  const [override, german = "", , ...aliases] =
    nameOverrides.get(getOverrideKey(city)) ?? [];
  const english = override || city.name;
  if (english.startsWith("Saint "))
    aliases.push(english.replace("Saint", "St"));
  if (english.startsWith("St. ")) aliases.push(english.replace("St.", "Saint"));
  if (english.startsWith("Fort ")) aliases.push(english.replace("Fort", "Ft"));
  if (city.population >= 500_000 && /^\w+ \w+$/.test(english))
    aliases.push(english.replace(" ", ""));
  if (english.startsWith("UTC")) aliases.push(english.replace("UTC", "GMT"));
  return [english, german, ...aliases];
}

/** Returns the display name followed by aliases. Japanese names are identified by their script. */
export function getJapaneseNames(city: GeoNamesCity): string[] {
  const { alternateNames, countryCode } = city;
  const override = nameOverrides.get(getOverrideKey(city))?.[2];
  if (override) return [override];
  if (countryCode !== "JP")
    return alternateNames.filter((name) => /^[ァ-ヿ]+$/.test(name)).slice(0, 1);

  const displayName = alternateNames.find((name) =>
    alternateNames.includes(`${name}市`),
  );
  const reading = alternateNames.find((name) => /^[ぁ-ゖ]+$/.test(name));
  return displayName ? [displayName, reading ?? ""] : [];
}
