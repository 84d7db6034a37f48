const offsetPattern =
  /^(etc\/gmt|utc|gmt)?([+−–ー-])(\d{1,2})(?:[:.]?(\d\d))?$/;

/**
 * Converts a UTC offset as typed ("gmt -08:00", "Etc/GMT+8") to its name in the city list ("UTC−8").
 * A fractional offset is listed as a city's alias ("+5:30"). Returns undefined if `query` is not an offset.
 */
export function parseOffsetQuery(query: string): string | undefined {
  const match = offsetPattern.exec(
    query.normalize("NFKC").toLowerCase().replace(/\s/g, ""),
  );
  if (!match) return undefined;
  const [, prefix, sign, hours, minutes = "00"] = match;
  // Etc ids invert the sign.
  const isPositive = prefix === "etc/gmt" ? sign !== "+" : sign === "+";
  const signedHours = `${isPositive ? "+" : "−"}${Number(hours)}`;
  if (minutes !== "00") return `${signedHours}:${minutes}`;
  return Number(hours) === 0 ? "UTC" : `UTC${signedHours}`;
}
