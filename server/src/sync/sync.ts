import { CompiledQuery } from "kysely";

import { type Call, unauthorized } from "../http/call.ts";
import type { Handlers } from "../http/handler.ts";
import { renewReports } from "../reports/reports.ts";
import { readChanges } from "./changes.ts";
import { epochSql } from "./epoch.ts";

interface Standing {
  epoch: string;
  profileId: string;
  displayName: string;
  supporter: boolean;
  renewAt: number;
  revisions: Record<string, number> | null;
}

// The commonest call of all needs nothing else, so it is not even built anew.
const standingSql = `
  select ${epochSql} as epoch,
    p.id as "profileId", p.display_name as "displayName", d.renew_at as "renewAt",
    exists (select from purchases where profile_id = p.id) as supporter,
    (select json_object_agg(group_id, (select revision from groups where id = group_id))
      from memberships where profile_id = p.id) as revisions
  from devices d join profiles p on p.id = d.profile_id
  where d.token_hash = $1`;

async function readStanding({ context, tokenHash }: Call): Promise<Standing> {
  const { rows } = await context.db.executeQuery<Standing>(
    CompiledQuery.raw(standingSql, [tokenHash ?? unauthorized()]),
  );
  return rows[0] ?? unauthorized();
}

export const syncHandlers = {
  async time(_input, { now }) {
    return { now };
  },

  async sync({ cursor }, call) {
    let standing = await readStanding(call);
    if (standing.renewAt <= call.now) {
      await renewReports(call);
      standing = await readStanding(call);
    }
    const { epoch, profileId, displayName, supporter } = standing;
    const revisions = standing.revisions ?? {};
    const held = cursor?.epoch === epoch ? cursor.revisions : {};
    const groupIds = Object.keys(revisions);
    const behind = new Map(
      groupIds
        .filter((id) => held[id] !== revisions[id])
        .map((id) => [id, held[id] ?? 0]),
    );
    const { db, now } = call.context;
    const changes =
      behind.size > 0 ? await readChanges(db, profileId, behind, call.now) : [];

    const profile = { displayName, supporter };
    const head = JSON.stringify({ epoch, now: now(), profile, groupIds });
    return `${head.slice(0, -1)},"changes":[${changes.join(",")}]}`;
  },
} satisfies Partial<Handlers>;
