import DataLoader from "dataloader";
import { CompiledQuery } from "kysely";

import type { Database } from "../database/tables.ts";
import { epochSql } from "./epoch.ts";

/** All that a sync needs when nothing has changed. */
export interface SyncSummary {
  epoch: string;
  profileId: string;
  deviceId: string;
  displayName: string;
  supporter: boolean;
  renewAt: number;
  /** By group id. Null for a profile with no groups. */
  revisions: Record<string, number> | null;
}

/** Resolves to null for an unknown `tokenHash`. */
export type SummaryLoader = (tokenHash: Buffer) => Promise<SyncSummary | null>;

// The subquery around $1 hides the array's length, so that PostgreSQL reuses one plan.
const summarySql = `
  select (
    select json_build_object(
      'epoch', (select ${epochSql}),
      'profileId', p.id,
      'deviceId', d.id,
      'displayName', p.display_name,
      'supporter', (select count(*) > 0 from purchases where profile_id = p.id),
      'renewAt', d.renew_at,
      'revisions', (
        select json_object_agg(group_id, (select revision from groups where id = group_id))
        from memberships where profile_id = p.id))
    from devices d join profiles p on p.id = d.profile_id
    where d.token_hash = request.token_hash
  ) as summary
  from unnest((select $1::bytea[])) with ordinality as request (token_hash, position)
  order by position`;

/**
 * Reads the summaries of all requests that arrive in one turn of the event loop with one query.
 * Nothing is cached: each summary is read after its request arrived.
 */
export function createSummaryLoader(db: Database): SummaryLoader {
  const loader = new DataLoader(
    async (tokenHashes: readonly Buffer[]) => {
      const { rows } = await db.executeQuery<{ summary: SyncSummary | null }>(
        CompiledQuery.raw(summarySql, [tokenHashes]),
      );
      return rows.map(({ summary }) => summary);
    },
    { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate },
  );
  return (tokenHash) => loader.load(tokenHash);
}
