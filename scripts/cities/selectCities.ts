import { readFileSync } from "node:fs";

import { formatZoneLabel } from "../../src/features/worldClock/services/formatZoneLabel";
import { normalizeSearchText } from "../../src/features/worldClock/services/normalizeSearchText";
import { type GeoNamesCity, readGeoNames } from "./geoNames";
import {
  getCountryNames,
  getLatinNames,
  getOverrideKey,
  getStateNames,
  nameOverrides,
} from "./names";

const minimumPopulation = 300_000;

/** Countries that use one of the app's languages get a lower threshold. */
const localizedCountries = [
  "AT",
  "AU",
  "CA",
  "CH",
  "DE",
  "GB",
  "IE",
  "JP",
  "NZ",
  "US",
];
const localizedMinimumPopulation = 150_000;

function removeDuplicates(
  cities: GeoNamesCity[],
  getKey: (city: GeoNamesCity) => string,
): GeoNamesCity[] {
  const firstByKey = new Map<string, GeoNamesCity>();
  for (const city of cities)
    if (!firstByKey.has(getKey(city))) firstByKey.set(getKey(city), city);
  return [...firstByKey.values()];
}

function createZoneEntry(zone: string, countryCode = ""): GeoNamesCity {
  return {
    name: formatZoneLabel(zone),
    alternateNames: [],
    isCapital: false,
    countryCode,
    stateCode: "",
    population: 0,
    zone,
  };
}

/** One entry for each zone in the system's zone.tab, for UTC and for each Etc/GMT offset. */
function readZoneEntries(): GeoNamesCity[] {
  const entries = readFileSync("/usr/share/zoneinfo/zone.tab", "utf8")
    .split("\n")
    .filter((line) => line && !line.startsWith("#"))
    .map((line) => {
      const [countryCode, , zone = ""] = line.split("\t");
      return createZoneEntry(zone, countryCode);
    });
  entries.push(createZoneEntry("UTC"));
  for (let hours = 1; hours <= 14; hours++)
    entries.push(createZoneEntry(`Etc/GMT-${hours}`));
  for (let hours = 1; hours <= 12; hours++)
    entries.push(createZoneEntry(`Etc/GMT+${hours}`));
  return entries;
}

/** True if `city` is in the zone of `zoneEntry` and it or its country has the zone's name. */
function representsZone(city: GeoNamesCity, zoneEntry: GeoNamesCity): boolean {
  if (city.zone !== zoneEntry.zone) return false;
  const zoneName = normalizeSearchText(zoneEntry.name);
  return [
    ...getLatinNames(city),
    ...city.alternateNames,
    ...getCountryNames(city.countryCode),
  ].some((name) => normalizeSearchText(name).startsWith(zoneName));
}

/**
 * Selects large cities, capitals, cities with a name override and the largest city of each zone and
 * state, by descending population. Zones that none of them represents follow under their own names.
 */
export function selectCities(): GeoNamesCity[] {
  const getStateKey = (city: GeoNamesCity) => getStateNames(city).join("|");
  const candidates = removeDuplicates(
    readGeoNames(),
    (city) => `${getOverrideKey(city)}|${city.zone}|${getStateKey(city)}`,
  );
  const required = new Set([
    ...removeDuplicates(candidates, ({ zone }) => zone),
    ...removeDuplicates(candidates, getStateKey),
    ...removeDuplicates(candidates, getOverrideKey).filter((city) =>
      nameOverrides.has(getOverrideKey(city)),
    ),
  ]);
  const cities = candidates.filter((city) => {
    const threshold = localizedCountries.includes(city.countryCode)
      ? localizedMinimumPopulation
      : minimumPopulation;
    return city.population >= threshold || city.isCapital || required.has(city);
  });
  const zoneEntries = readZoneEntries().filter(
    (entry) => !cities.some((city) => representsZone(city, entry)),
  );
  return [...cities, ...zoneEntries];
}
