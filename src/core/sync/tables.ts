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
