import { writeFileSync } from "node:fs";

import { currentZoneId } from "@social-clock/contract";

import type { GeoNamesCity } from "./geoNames";
import {
  getCountryNames,
  getJapaneseNames,
  getLatinNames,
  getOverrideKey,
  getStateNames,
  nameOverrides,
} from "./names";
import { selectCities } from "./selectCities";

const outputPath = "src/features/worldClock/services/cities.generated.json";

const cities = selectCities();
const countryCodes = [...new Set(cities.map(({ countryCode }) => countryCode))];

const cityKeys = new Set(cities.map(getOverrideKey));
const unusedKeys = [...nameOverrides.keys()].filter(
  (key) => !cityKeys.has(key),
);
if (unusedKeys.length > 0)
  throw new Error(
    `nameOverrides.txt has keys that match no city: ${unusedKeys.join(", ")}`,
  );

// ICU lists a renamed zone under its former id, such as Asia/Calcutta.
const formerZoneIds = new Map(
  Intl.supportedValuesOf("timeZone")
    .filter((zone) => currentZoneId(zone) !== zone)
    .map((zone) => [currentZoneId(zone), zone]),
);

/** Joins `fields` with "|" and omits trailing empty fields. */
function encodeRow(fields: (string | number)[]): string {
  return fields.join("|").replace(/\|+$/, "");
}

function encodeRegion(city: GeoNamesCity): string {
  return encodeRow([
    city.zone,
    countryCodes.indexOf(city.countryCode),
    formerZoneIds.get(city.zone) ?? "",
    ...getStateNames(city),
  ]);
}

const regions = [...new Set(cities.map(encodeRegion))];

const cityList = {
  source:
    "Adapted from GeoNames (geonames.org, CC BY 4.0), Unicode CLDR and the IANA time zone database",
  /** "English|German|Japanese|...aliases" */
  countries: countryCodes.map((code) => encodeRow(getCountryNames(code))),
  /** "zone id|index in `countries`|former zone id", then "|English|German|Japanese|code" of the state, if any. */
  regions,
  /** Per city, its index in `regions`. */
  regionIndexes: cities.map((city) => regions.indexOf(encodeRegion(city))),
  /** Per city, "English|German|...aliases". Separate strings, since Hermes stores only pure ASCII in one byte per character. */
  names: cities.map((city) => encodeRow(getLatinNames(city))),
  /** Per city, one line "Japanese|...aliases". */
  japaneseNames: cities
    .map((city) => encodeRow(getJapaneseNames(city)))
    .join("\n"),
};

writeFileSync(outputPath, `${JSON.stringify(cityList)}\n`);
console.log(`${outputPath}  ${cities.length} entries`);
