import { readFileSync } from "node:fs";

import type { GeoNamesCity } from "./geoNames";

/** Maps "country code|GeoNames name" to [English, German, Japanese, ...aliases]. */
export const nameOverrides = new Map(
  readFileSync("scripts/cities/nameOverrides.txt", "utf8")
    .split("\n")
    .filter((line) => line && !line.startsWith("#"))
    .map((line) => {
      const [countryCode, sourceName, ...names] = line.split("|");
      return [`${countryCode}|${sourceName}`, names];
    }),
);

export function getOverrideKey({ countryCode, name }: GeoNamesCity): string {
  return `${countryCode}|${name}`;
}

const countryAliases: Record<string, string[]> = {
  AE: ["UAE"],
  CI: ["Ivory Coast"],
  CZ: ["Czech Republic"],
  GB: ["UK", "Great Britain"],
  NL: ["Holland"],
  TR: ["Turkey"],
  US: ["USA", "US"],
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
