import { type Group, isRefusal, type Role } from "@social-clock/contract";
import { sql } from "kysely";

import { type Call, callerQuery } from "../http/call.ts";
import type { Caller } from "../http/caller.ts";
import { getKeyHash } from "../http/transact.ts";
import { GroupEdit, type IdPrefixes, type Prefetched } from "./groupEdit.ts";
import { groupColumns } from "./openGroup.ts";

interface GroupSnapshot {
  caller: Caller;
  group: Group & { revision: number; role: Role };
  rows: Prefetched["rows"] | null;
}

/** Reads the caller, the group and the prefetched records in one statement, without locks. */
export async function readGroup(
  call: Call,
  groupId: string,
  prefixes: IdPrefixes,
): Promise<GroupEdit | undefined> {
  const { db } = call.context;
  const result = await sql<GroupSnapshot>`
    select to_json(caller) as caller, to_json(membership) as "group", (
      select json_object_agg(r.collection || '/' || r.id, r.data)
      from json_each_text(${JSON.stringify(prefixes)}) prefix
      cross join lateral (
        select * from records where group_id = membership.id and collection = prefix.key
          and id >= prefix.value and id < prefix.value || '~' offset 0
      ) r
    ) as rows
    from (${callerQuery(call)}) caller
    cross join lateral (
      select ${groupColumns}, g.revision, m.role
      from groups g join memberships m on m.group_id = g.id
      where g.id = ${groupId} and m.profile_id = caller."profileId" offset 0
    ) membership`.execute(db);
  if (!result.rows[0]) return undefined;

  const {
    caller,
    group: { revision, role, ...group },
    rows,
  } = result.rows[0];
  const edit = new GroupEdit(
    { db, now: call.now, caller, edits: [] },
    group,
    revision,
    role,
  );
  edit.prefetched = { prefixes, rows: rows ?? {} };
  return edit;
}

/**
 * Returns the output of `apply` if its changes were saved. Every other outcome stores nothing and
 * returns undefined, for `transact` to decide: a concurrent write, a used key, a refusal or no change.
 */
export async function tryOptimisticWrite<Output extends object>(
  call: Call,
  groupId: string,
  prefixes: IdPrefixes,
  apply: (edit: GroupEdit) => Promise<Output>,
): Promise<Output | undefined> {
  const edit = await readGroup(call, groupId, prefixes);
  if (!edit) return undefined;
  const reply = await apply(edit).catch((error: unknown) => {
    if (isRefusal(error) && error.status < 500) return undefined;
    throw error;
  });
  if (!reply || !edit.changed) return undefined;

  const { context, tokenHash, route } = call;
  const keyHash = getKeyHash(call);
  const isSaved = await context.saveInBatch({
    edit,
    tokenHash,
    keyHash,
    route,
    reply,
  });
  return isSaved ? reply : undefined;
}
