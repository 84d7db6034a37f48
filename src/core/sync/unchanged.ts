import equal from "fast-deep-equal";

/** What has not changed keeps its identity, so it is neither stored nor drawn again. */
export function reuse<Value>(held: Value | undefined, next: Value): Value {
  return held !== undefined && equal(held, next) ? held : next;
}

/** The rows that pass, and the very same table if all do. */
export function rowsWhere<Row>(
  table: Record<string, Row>,
  passes: (row: Row, id: string) => boolean,
): Record<string, Row> {
  const rows = Object.entries(table);
  const kept = rows.filter(([id, row]) => passes(row, id));
  return kept.length === rows.length ? table : Object.fromEntries(kept);
}

/** The same for a list. */
export function itemsWhere<Item>(
  list: Item[],
  passes: (item: Item) => boolean,
): Item[] {
  return list.every(passes) ? list : list.filter(passes);
}
