import { currentZoneId, resolveZone } from "@social-clock/contract";

import { readGeoNames } from "../../../scripts/cities/geoNames";
import { getLatinNames } from "../../../scripts/cities/names";
import {
  createCitySearch,
  getCity,
} from "../../../src/features/worldClock/services/cities";

const searchCities = createCitySearch();
const findCities = (query, locale = "en") =>
  searchCities(query).map((index) => getCity(index, locale));
const allCities = findCities("");

test("the list covers every IANA zone that the runtime knows", () => {
  const listedZones = new Set(allCities.map(({ zone }) => zone));
  const missingZones = Intl.supportedValuesOf("timeZone").filter(
    (zone) => !listedZones.has(currentZoneId(zone)),
  );
  expect(missingZones).toEqual([]);
});

test("every listed zone resolves", () => {
  expect(allCities.filter(({ zone }) => !resolveZone(zone))).toEqual([]);
});

test("every GeoNames city of 300,000 is found by its name, in its zone", () => {
  const largeCities = readGeoNames().filter(
    ({ population }) => population >= 300_000,
  );
  const missingCities = largeCities.filter((city) => {
    const [name] = getLatinNames(city);
    return !findCities(name).some(
      (result) => result.name === name && result.zone === city.zone,
    );
  });
  expect(largeCities.length).toBeGreaterThan(1500);
  expect(missingCities.map(({ name }) => name)).toEqual([]);
});

test.each([
  ["Ponta Delgada", "Ponta Delgada", "Atlantic/Azores"],
  ["Delhi", "Delhi", "Asia/Kolkata"],
  ["Beijing", "Beijing", "Asia/Shanghai"],
  ["San Francisco", "San Francisco", "America/Los_Angeles"],
  ["Munich", "Munich", "Europe/Berlin"],
  ["  MUENCHEN ", "Munich", "Europe/Berlin"],
  ["sao paulo", "São Paulo", "America/Sao_Paulo"],
  ["lodz", "Łódź", "Europe/Warsaw"],
  ["İSTANBUL", "Istanbul", "Europe/Istanbul"],
  ["St. Petersburg", "Saint Petersburg", "Europe/Moscow"],
  ["London, Canada", "London", "America/Toronto"],
  ["ろんどん", "London", "Europe/London"],
  ["東京", "Tokyo", "Asia/Tokyo"],
  ["india", "Mumbai", "Asia/Kolkata"],
  ["USA", "New York", "America/New_York"],
  ["America/Los_Angeles", "Los Angeles", "America/Los_Angeles"],
  ["Asia/Calcutta", "Kolkata", "Asia/Kolkata"],
  ["Europe/Kyiv", "Kyiv", "Europe/Kyiv"],
  ["europe/kiev", "Kyiv", "Europe/Kyiv"],
  ["GMT", "UTC", "UTC"],
  ["UTC-5", "UTC−5", "Etc/GMT+5"],
  ["GMT+5", "UTC+5", "Etc/GMT-5"],
  ["newyork", "New York", "America/New_York"],
  ["Hawaii", "Honolulu", "Pacific/Honolulu"],
  ["ハワイ", "Honolulu", "Pacific/Honolulu"],
  ["England", "London", "Europe/London"],
  ["Seattle WA", "Seattle", "America/Los_Angeles"],
  ["Portland, Maine", "Portland", "America/New_York"],
  ["Washington", "Washington, D.C.", "America/New_York"],
  ["PST", "Los Angeles", "America/Los_Angeles"],
  ["US/Eastern", "New York", "America/New_York"],
  ["Kapstadt", "Cape Town", "Africa/Johannesburg"],
  ["東京都", "Tokyo", "Asia/Tokyo"],
  ["京都市", "Kyoto", "Asia/Tokyo"],
  ["四日市", "Yokkaichi", "Asia/Tokyo"],
])("the first result for %j is %s in %s", (query, name, zone) => {
  expect(findCities(query)[0]).toMatchObject({ name, zone });
});

test.each([
  ["UTC +1", "Etc/GMT-1"],
  ["ＵＴＣ＋０９：００", "Etc/GMT-9"],
  ["GMT -8", "Etc/GMT+8"],
  ["Etc/GMT+5", "Etc/GMT+5"],
  ["Etc/GMT-5", "Etc/GMT-5"],
  ["UTC+0", "UTC"],
  ["GMT+05:30", "Asia/Kolkata"],
])("the only result for the offset %j is in %s", (query, zone) => {
  expect(findCities(query)).toMatchObject([{ zone }]);
});

test("no two cities have the same name, state and country", () => {
  const descriptions = allCities.map(({ name, state, country }) =>
    [name, state, country].join(),
  );
  expect(new Set(descriptions).size).toBe(allCities.length);
});

test.each(["Atlantis", "[*", "x".repeat(10_000)])(
  "query %# without a match returns no results",
  (query) => {
    expect(findCities(query)).toEqual([]);
  },
);

test.each([
  ["de-DE", "München", "Deutschland"],
  ["ja-JP", "ミュンヘン", "ドイツ"],
  ["fr-FR", "Munich", "Germany"],
])("locale %s names Munich %s, %s", (locale, name, country) => {
  expect(findCities("Munich", locale)[0]).toMatchObject({ name, country });
});
