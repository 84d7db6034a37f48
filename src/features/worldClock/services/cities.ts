import { currentZoneId } from "@social-clock/contract";

import cityList from "./cities.generated.json";
import { formatZoneLabel } from "./formatZoneLabel";
import { normalizeSearchText } from "./normalizeSearchText";
import { parseOffsetQuery } from "./parseOffsetQuery";

// scripts/cities/generate.ts documents the format of `cityList`.

export interface City {
  name: string;
  /** Empty outside the United States and the United Kingdom. */
  state: string;
  country: string;
  zone: string;
}

const languageColumns = ["en", "de", "ja"];

/** Matches the municipal suffix of "東京都" or "大阪市", which the list omits. */
const japaneseSuffixPattern = /(..)[市都府県]$/;

const japaneseNames = cityList.japaneseNames.split("\n");

function getRegion(regionIndex = 0) {
  const [zone = "UTC", countryIndex, formerZone = "", ...stateNames] =
    cityList.regions[regionIndex]?.split("|") ?? [];
  return {
    zone,
    formerZone,
    stateNames: stateNames.join("|"),
    countryNames: cityList.countries[Number(countryIndex)] ?? "",
  };
}

/** Returns the city at `cityIndex`, named in the language of `locale` or else in English. */
export function getCity(cityIndex: number, locale: string): City {
  const { zone, stateNames, countryNames } = getRegion(
    cityList.regionIndexes[cityIndex],
  );
  const [english, german] = cityList.names[cityIndex]?.split("|") ?? [];
  const [japanese] = japaneseNames[cityIndex]?.split("|") ?? [];
  const column = languageColumns.indexOf(locale.slice(0, 2));
  const selectName = (names: (string | undefined)[]) =>
    names[column] || names[0] || "";
  return {
    zone,
    name: selectName([english, german, japanese]),
    state: selectName(stateNames.split("|")),
    country: selectName(countryNames.split("|")),
  };
}

/** `formatZoneLabel(zone)` in the language of `locale`, if the list has a city of that name in `zone`. */
export function getLocalizedZoneLabel(zone: string, locale: string): string {
  const label = formatZoneLabel(zone);
  const cityIndex = cityList.names.findIndex(
    (names, index) =>
      (names === label || names.startsWith(`${label}|`)) &&
      getCity(index, locale).zone === currentZoneId(zone),
  );
  return cityIndex < 0 ? label : getCity(cityIndex, locale).name;
}

/**
 * Turns each row "New York|NYC" into the key "| new york| nyc| ". A space precedes every word and
 * "|" delimits every name, so `includes` can test for a word prefix or a full name.
 */
function buildSearchKeys(rows: string[]): string[] {
  // One call for all rows: on Android, each `String.normalize` call crosses JNI.
  const text = rows.map((row) => `|${row}|`).join("\n");
  return normalizeSearchText(text.replace(/\|/g, "| ")).split("\n");
}

/**
 * Builds the search index and returns the search function. It returns the indexes of the cities for
 * which every word of `query` is a word prefix in a name, the state, the country or the zone id. The
 * order is: exact name, exact region, name prefix, other; each by descending population.
 */
export function createCitySearch(): (query: string) => number[] {
  const nameKeys = buildSearchKeys(
    cityList.names.map((names, index) => `${names}|${japaneseNames[index]}`),
  );
  const regionKeys = buildSearchKeys(
    cityList.regions.map((_, index) =>
      Object.values(getRegion(index)).join("|"),
    ),
  );

  function findByExactName(name: string): number[] {
    const fullName = `| ${normalizeSearchText(name)}|`;
    return nameKeys.flatMap((key, index) =>
      key.includes(fullName) ? index : [],
    );
  }

  return (query) => {
    const offsetName = parseOffsetQuery(query);
    if (offsetName) return findByExactName(offsetName);

    const phrase = normalizeSearchText(query.replace(/[|\s]+/g, " "))
      .trim()
      .replace(japaneseSuffixPattern, "$1");
    if (phrase === "") return nameKeys.map((_, index) => index);

    const wordPrefixes = phrase.split(" ").map((word) => ` ${word}`);
    // The last segment of a zone id is a city name.
    const lastSegment = /\/([^/]+)$/.exec(query)?.[1];
    const name = lastSegment ? normalizeSearchText(lastSegment).trim() : phrase;
    const namePrefix = `| ${name}`;
    const fullName = `${namePrefix}|`;
    const exactNames: number[] = [];
    const exactRegions: number[] = [];
    const prefixMatches: number[] = [];
    const otherMatches: number[] = [];

    nameKeys.forEach((nameKey, index) => {
      const regionKey = regionKeys[cityList.regionIndexes[index] ?? 0] ?? "";
      for (const prefix of wordPrefixes)
        if (!nameKey.includes(prefix) && !regionKey.includes(prefix)) return;
      if (nameKey.includes(fullName)) exactNames.push(index);
      else if (regionKey.includes(fullName)) exactRegions.push(index);
      else if (nameKey.includes(namePrefix)) prefixMatches.push(index);
      else otherMatches.push(index);
    });
    return exactNames.concat(exactRegions, prefixMatches, otherMatches);
  };
}
