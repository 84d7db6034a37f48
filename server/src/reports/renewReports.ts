import { reportRenewalMs } from "@social-clock/contract";
import { sql } from "kysely";

import type { Call } from "../http/call.ts";
import { buildCallerLock } from "../http/transact.ts";

/**
 * Records that the calling device has synced, and renews `seenAt` on each report with `reportId` that
 * is at least `reportRenewalMs` old. It sends no push, so that one phone's sync never triggers another's.
 * Every phone's first sync of the morning runs it, so it is a single statement.
 *
 * @returns The new revisions of the changed groups, by group id.
 */
export async function renewReports(
  call: Call,
  reportId: string,
): Promise<Record<string, number>> {
  const { context, now } = call;
  const isOwnReport = sql`r.collection = 'reports' and r.id = ${reportId} and r.data is not null`;
  const isDue = sql`seen_at <= ${now - reportRenewalMs}`;
  const { rows } = await sql<{ id: string; revision: number }>`
    with caller as (${buildCallerLock(call)}), report as (
      select m.group_id, (
        select (r.data ->> 'seenAt')::bigint from records r
        where r.group_id = m.group_id and ${isOwnReport}
      ) as seen_at
      from memberships m where m.profile_id = (select "profileId" from caller)
    ), saved_groups as (
      update groups set revision = revision + 1
      where id = any (array(
        -- The lock order of every write: the profile, then the groups by id.
        select id from groups where id = any (array(select group_id from report where ${isDue}))
        order by id for no key update))
      returning id, revision
    ), saved_reports as (
      update records r set revision = g.revision,
        data = jsonb_set(r.data::jsonb, '{seenAt}', to_jsonb(${now}::bigint))::json
      from saved_groups g where r.group_id = g.id and ${isOwnReport}
    ), saved_device as (
      update devices set seen_at = ${now}, renew_at = ${sql.lit(reportRenewalMs)} +
        least(${now}, (select min(seen_at) from report where not ${isDue}))
      from caller where profile_id = "profileId" and id = "deviceId"
    )
    select id, revision from saved_groups`.execute(context.db);
  return Object.fromEntries(rows.map(({ id, revision }) => [id, revision]));
}
