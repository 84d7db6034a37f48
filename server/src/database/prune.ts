import { limits } from "@social-clock/contract";
import { sql } from "kysely";

import { dayMs, never } from "../sync/records.ts";
import type { Database } from "./tables.ts";

const keyDays = 30;
const batch = 1000;

/** Returns how many records went. Groups that are being written to wait for the next run. */
function pruneRecords(db: Database, before: number): Promise<number> {
  const isOld = sql`ends_at < ${before} and ends_at < ${sql.lit(never)}`;
  return db.transaction().execute(async (trx) => {
    const locked = await sql<{ id: string }>`
      select id from groups
      where id in (select group_id from records where ${isOld} limit ${sql.lit(batch)})
      for no key update skip locked`.execute(trx);
    const { rows } = await sql<{ count: number }>`
      with gone as (
        delete from records where ctid = any (array(
          select ctid from records
          where ${isOld} and group_id = any (${locked.rows.map(({ id }) => id)})
          limit ${sql.lit(batch)}))
        returning group_id, collection, id, revision, data is null as tombstone
      ), choices as (
        delete from records r using gone
        where gone.collection = 'alarms' and r.group_id = gone.group_id
          and r.collection = 'choices' and r.data ->> 'alarmId' = gone.id
      ), raised as (
        update groups set oldest_cursor = greatest(oldest_cursor, newest.revision)
        from (select group_id, max(revision) as revision from gone where tombstone group by 1) newest
        where id = newest.group_id
      )
      select count(*) from gone`.execute(trx);
    return rows[0]?.count ?? 0;
  });
}

async function pruneTable(
  db: Database,
  table: "idempotency_keys" | "code_guesses",
  column: "created_at" | "resets_at",
  before: number,
): Promise<number> {
  const { numAffectedRows } = await sql`
    delete from ${sql.table(table)} where ctid = any (array(
      select ctid from ${sql.table(table)} where ${sql.ref(column)} < ${before}
      limit ${sql.lit(batch)} for update skip locked))`.execute(db);
  return Number(numAffectedRows);
}

/** Deletes what has outlived its use, in short transactions. Instances may run it together. */
export async function prune(
  db: Database,
  now: number,
  stop: AbortSignal,
): Promise<void> {
  const steps = [
    () => pruneRecords(db, now - limits.historyDays * dayMs),
    () =>
      pruneTable(db, "idempotency_keys", "created_at", now - keyDays * dayMs),
    () => pruneTable(db, "code_guesses", "resets_at", now),
  ];
  for (const step of steps) {
    while (!stop.aborted && (await step()) > 0);
  }
}
