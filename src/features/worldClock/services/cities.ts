import list from "./cities.generated.json";
import { fold } from "./fold";

export interface City {
  /** Its place in the list, which has the largest first. */
  id: number;
  name: string;
  country: string;
  zone: string;
}

/** Bars divide the fields of each row; scripts/cities/generate.ts describes them. */
const fieldsOf = (row = "") => row.split("|");

function buildIndex() {
  const japanese = list.japanese.split("\n");
  // On Android each call that normalises text crosses into Java, so there are only two.
  const foldAll = (rows: string[]) => fold(rows.join("\n")).split("\n");
  const places = list.zones.map((row) => {
    const [zone = "", country = "", formerId = ""] = fieldsOf(row);
    return {
      zone,
      formerId,
      country: (country && list.countries[Number(country)]) || "",
    };
  });
  return {
    japanese,
    places,
    // A space leads every word, and a bar ends every name.
    names: foldAll(
      list.names.map((names, id) =>
        `|${names}|${japanese[id]}|`.replace(/\|/g, "| "),
      ),
    ),
    regions: foldAll(
      places.map(({ zone, formerId, country }) =>
        ` ${zone}|${formerId}|${country}|`.replace(/\|/g, "| "),
      ),
    ),
  };
}

let index: ReturnType<typeof buildIndex> | undefined;

/** Named in English, German or Japanese, as far as the list knows how. */
export function cityOf(id: number, locale: string): City {
  const { japanese, places } = (index ??= buildIndex());
  const { zone = "UTC", country = "" } = places[list.zoneOf[id] ?? 0] ?? {};
  const [english = "", german] = fieldsOf(list.names[id]);
  const column = ["en", "de", "ja"].indexOf(locale.slice(0, 2));
  const inLanguage = (names: (string | undefined)[]) =>
    names[column] || names[0] || "";
  return {
    id,
    zone,
    name: inLanguage([english, german, fieldsOf(japanese[id])[0]]),
    country: inLanguage(fieldsOf(country)),
  };
}

/**
 * The ids of the cities for which each typed word begins a word of a name, the country or the zone.
 * Whole names come first, then whole countries, names that begin so, and the rest.
 */
export function findCities(query: string): number[] {
  const { names, regions } = (index ??= buildIndex());
  const phrase = fold(query.replace(/[|\s]+/g, " ")).trim();
  if (phrase === "") return names.map((_, id) => id);

  const words = phrase.split(" ").map((word) => ` ${word}`);
  // In a zone's id, the city comes last.
  const name = query.includes("/")
    ? fold(query.replace(/.*\//, "")).trim()
    : phrase;
  const beginning = `| ${name}`;
  const whole = `${beginning}|`;
  const ranks: [number[], number[], number[], number[]] = [[], [], [], []];

  names.forEach((own, id) => {
    const region = regions[list.zoneOf[id] ?? 0] ?? "";
    for (const word of words)
      if (!own.includes(word) && !region.includes(word)) return;
    if (own.includes(whole)) ranks[0].push(id);
    else if (region.includes(whole)) ranks[1].push(id);
    else ranks[own.includes(beginning) ? 2 : 3].push(id);
  });
  return ranks.flat();
}
