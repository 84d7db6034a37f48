import type { PushMessage } from "@social-clock/contract";
import { type RawBuilder, sql } from "kysely";

import type { Database } from "../database/tables.ts";
import { tellMembers } from "../feed/notices.ts";
import type { GroupEdit, Write } from "./groupEdit.ts";

const nothing = sql``;

function announcement({ push, group, revision }: GroupEdit) {
  if (!push) return nothing;
  const message: PushMessage =
    push === "changed"
      ? { type: "changed", groupId: group.id, revision }
      : { type: "answered", groupId: group.id, revision, response: push };
  return tellMembers(group.id, message);
}

/** Stores the rows, raises the revision, tells the members and runs `also`, in one round trip. */
async function saveEdit(
  db: Database,
  edit: GroupEdit,
  also?: RawBuilder<unknown>,
): Promise<void> {
  const { group, revision, groupChanged, voidsCursors } = edit;
  const changes = [...edit.changes.values()];
  const settings = groupChanged
    ? sql`, name = ${group.name}, owner_id = ${group.ownerId},
        edit_policy = ${group.editPolicy}, invite_code = ${group.inviteCode}`
    : nothing;
  await sql`
    with raised as (
      update groups set revision = ${revision} ${settings}
        ${voidsCursors ? sql`, oldest_cursor = ${revision}` : nothing}
      where id = ${group.id}
    ), stored as (
      insert into records (group_id, collection, id, revision, data, ends_at)
      select ${group.id}::uuid, * from json_to_recordset(${JSON.stringify(changes)}::json)
        as change (collection text, id text, revision int, data json, ends_at bigint)
      on conflict (group_id, collection, id) do update
      set revision = excluded.revision, data = excluded.data, ends_at = excluded.ends_at
    ) ${also ? sql`, extra as (${also})` : nothing}
    select ${announcement(edit)}`.execute(db);
}

/** Saves the groups that a write has changed so far. The statement `also` rides along. */
export async function saveEdits(
  { db, edits }: Write,
  also?: RawBuilder<unknown>,
): Promise<void> {
  const [first, ...others] = edits
    .splice(0)
    .filter((edit) => edit.changed && !edit.deleted);
  if (first) await saveEdit(db, first, also);
  else await also?.execute(db);
  for (const edit of others) await saveEdit(db, edit);
}
