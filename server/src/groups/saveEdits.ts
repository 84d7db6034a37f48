import type { PushMessage } from "@social-clock/contract";
import { type RawBuilder, sql } from "kysely";

import { tellMembers } from "../feed/notices.ts";
import type { GroupEdit, Write } from "./groupEdit.ts";

const emptySql = sql``;

function buildNotification({ push, group, revision }: GroupEdit) {
  if (!push) return emptySql;
  const message: PushMessage =
    push === "changed"
      ? { type: "changed", groupId: group.id, revision }
      : { type: "answered", groupId: group.id, revision, response: push };
  return tellMembers(group.id, message);
}

interface SaveOptions {
  /** A condition on the group's row. If it is false, nothing is saved or sent. */
  condition?: RawBuilder<unknown>;
  /** Runs in the same statement. It may select from `saved_group`, which is empty if `condition` is false. */
  extraStatement?: RawBuilder<unknown>;
}

/** Raises the revision, stores the rows and notifies the members in one statement. Returns whether it did. */
export async function saveEdit(
  edit: GroupEdit,
  { condition = sql`true`, extraStatement }: SaveOptions = {},
): Promise<boolean> {
  const { group, revision, groupChanged, voidsCursors } = edit;
  const changes = [...edit.changes.values()];
  const settings = groupChanged
    ? sql`, name = ${group.name}, owner_id = ${group.ownerId},
        edit_policy = ${group.editPolicy}, invite_code = ${group.inviteCode}`
    : emptySql;
  const { rows } = await sql`
    with saved_group as (
      update groups set revision = ${revision} ${settings}
        ${voidsCursors ? sql`, oldest_cursor = ${revision}` : emptySql}
      where id = ${group.id} and ${condition}
      returning id
    ), saved_records as (
      insert into records (group_id, collection, id, revision, data, ends_at)
      select * from saved_group, json_to_recordset(${JSON.stringify(changes)}::json)
        as change (collection text, id text, revision int, data json, ends_at bigint)
      on conflict (group_id, collection, id) do update
      set revision = excluded.revision, data = excluded.data, ends_at = excluded.ends_at
    ) ${extraStatement ? sql`, extra as (${extraStatement})` : emptySql}
    select ${buildNotification(edit)} from saved_group`.execute(edit.write.db);
  return rows.length > 0;
}

/** Saves the groups that a write has changed so far. `extraStatement` shares the first round trip. */
export async function saveEdits(
  { db, edits }: Write,
  extraStatement?: RawBuilder<unknown>,
): Promise<void> {
  const [first, ...others] = edits
    .splice(0)
    .filter((edit) => edit.changed && !edit.deleted);
  if (first) await saveEdit(first, { extraStatement });
  else await extraStatement?.execute(db);
  for (const edit of others) await saveEdit(edit);
}
