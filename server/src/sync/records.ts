import {
  type AlarmResponse,
  type Collection,
  type Countdown,
  endsAt,
  type Row,
} from "@social-clock/contract";
import { type RawBuilder, sql } from "kysely";

import type { Database } from "../database/tables.ts";

export const dayMs = 86_400_000;

/** The `ends_at` of a record that lasts until it is removed. */
export const never = Number.MAX_SAFE_INTEGER;

/** When a record, or with no row its tombstone, becomes history: snapshots and pruning count from then. */
export function endOf<C extends Collection>(
  collection: C,
  row: Row<C> | null,
  now: number,
): number {
  if (!row || collection === "activity") return now;
  if (collection === "responses") return (row as AlarmResponse).dueAt;
  if (collection !== "countdowns") return never;
  const countdown = row as Countdown;
  if (countdown.state === "paused") return never;
  return countdown.state === "running" ? endsAt(countdown) : now;
}

export async function listRecords<C extends Collection>(
  db: Database,
  groupId: string,
  collection: C,
  condition: RawBuilder<unknown> = sql`true`,
): Promise<Row<C>[]> {
  // As a literal, the collection lets a prepared plan use the partial indexes.
  const { rows } = await sql<{ data: Row<C> | null }>`
    select data from records
    where group_id = ${groupId} and collection = ${sql.lit(collection)} and ${condition}`.execute(
    db,
  );
  return rows.flatMap(({ data }) => (data ? [data] : []));
}

export async function findRecord<C extends Collection>(
  db: Database,
  groupId: string,
  collection: C,
  id: string,
): Promise<Row<C> | undefined> {
  return (await listRecords(db, groupId, collection, sql`id = ${id}`))[0];
}
