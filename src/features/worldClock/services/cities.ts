import cityList from "./cities.generated.json";
import { normalizeSearchText } from "./normalizeSearchText";

// scripts/cities/generate.ts documents the format of `cityList`.

export interface City {
  name: string;
  country: string;
  zone: string;
}

const languageColumns = ["en", "de", "ja"];

const japaneseNames = cityList.japaneseNames.split("\n");

function getRegion(regionIndex = 0) {
  const [zone = "UTC", countryIndex, formerZone = ""] =
    cityList.regions[regionIndex]?.split("|") ?? [];
  return {
    zone,
    formerZone,
    countryNames: cityList.countries[Number(countryIndex)] ?? "",
  };
}

/** Returns the city at `cityIndex`, named in the language of `locale` or else in English. */
export function getCity(cityIndex: number, locale: string): City {
  const { zone, countryNames } = getRegion(cityList.regionIndexes[cityIndex]);
  const [english, german] = cityList.names[cityIndex]?.split("|") ?? [];
  const [japanese] = japaneseNames[cityIndex]?.split("|") ?? [];
  const column = languageColumns.indexOf(locale.slice(0, 2));
  const selectName = (names: (string | undefined)[]) =>
    names[column] || names[0] || "";
  return {
    zone,
    name: selectName([english, german, japanese]),
    country: selectName(countryNames.split("|")),
  };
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
 * which every word of `query` is a word prefix in a name, the country or the zone id. The order is:
 * exact name, exact country, name prefix, other; each by descending population.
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

  return (query) => {
    const phrase = normalizeSearchText(query.replace(/[|\s]+/g, " ")).trim();
    if (phrase === "") return nameKeys.map((_, index) => index);

    const wordPrefixes = phrase.split(" ").map((word) => ` ${word}`);
    // The last segment of a zone id is a city name.
    const name = query.includes("/")
      ? normalizeSearchText(query.slice(query.lastIndexOf("/"))).trim()
      : phrase;
    const namePrefix = `| ${name}`;
    const fullName = `${namePrefix}|`;
    const exactNames: number[] = [];
    const exactCountries: number[] = [];
    const prefixMatches: number[] = [];
    const otherMatches: number[] = [];

    nameKeys.forEach((nameKey, index) => {
      const regionKey = regionKeys[cityList.regionIndexes[index] ?? 0] ?? "";
      for (const prefix of wordPrefixes)
        if (!nameKey.includes(prefix) && !regionKey.includes(prefix)) return;
      if (nameKey.includes(fullName)) exactNames.push(index);
      else if (regionKey.includes(fullName)) exactCountries.push(index);
      else if (nameKey.includes(namePrefix)) prefixMatches.push(index);
      else otherMatches.push(index);
    });
    return exactNames.concat(exactCountries, prefixMatches, otherMatches);
  };
}
