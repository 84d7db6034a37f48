import { type Group, limits } from "@social-clock/contract";
import { sql } from "kysely";

import type { Database } from "../database/tables.ts";
import { groupColumns } from "../groups/openGroup.ts";
import { dayMs } from "./records.ts";

/** Past this many revisions a snapshot is the smaller reply. */
const longestGap = 2000;

interface ChangedGroup extends Group {
  revision: number;
  full: boolean;
  /** The members of a JSON object, and the items of a JSON array. */
  rows: string | null;
  removed: string | null;
}

/**
 * The JSON of each group's `GroupChanges`, given the revision that the phone has (0 for none).
 * It is one statement, so the revisions, the rows and the membership are of one moment.
 */
export async function readChanges(
  db: Database,
  profileId: string,
  known: Map<string, number>,
  now: number,
): Promise<string[]> {
  const result = await sql<ChangedGroup>`
    select ${groupColumns}, g.revision, mode.snapshot as "full", body.rows, body.removed
    from unnest(
      -- Subqueries hide the arrays' lengths, or PostgreSQL would plan every call anew.
      (select ${[...known.keys()]}::uuid[]), (select ${[...known.values()]}::int[])
    ) as known (id, revision)
    join memberships m on m.group_id = known.id and m.profile_id = ${profileId}
    cross join lateral (select * from groups where id = known.id offset 0) g
    cross join lateral (
      select known.revision not between
        greatest(g.oldest_cursor, g.revision - ${sql.lit(longestGap)}) and g.revision as snapshot
    ) mode
    cross join lateral (
      select string_agg('"' || collection || '":[' || kept || ']', ',') as rows,
        string_agg(gone, ',') as removed
      from (
        select collection, string_agg(data::text, ',') as kept,
          string_agg(json_build_object('collection', collection, 'id', id)::text, ',')
            filter (where data is null) as gone
        from (
          select collection, id, data from records
          where mode.snapshot and group_id = g.id and collection <> 'activity'
            and data is not null and ends_at >= ${now - limits.snapshotDays * dayMs}
          union all
          select collection, id, data from records
          where not mode.snapshot and group_id = g.id and collection <> 'activity'
            and revision > known.revision
          union all (
            select collection, id, data from records
            where mode.snapshot and group_id = g.id and collection = 'activity'
            order by revision desc limit ${sql.lit(limits.activityPage)}
          )
          union all
          select collection, id, data from records
          where not mode.snapshot and group_id = g.id and collection = 'activity'
            and revision > known.revision
        ) changed
        group by collection
      ) collections
    ) body`.execute(db);

  return result.rows.map(
    ({ revision, full, rows, removed, ...group }) =>
      `{"group":${JSON.stringify(group)},"revision":${revision},"full":${full},` +
      `"rows":{${rows ?? ""}},"removed":[${removed ?? ""}]}`,
  );
}
