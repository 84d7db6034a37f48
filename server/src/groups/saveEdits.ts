import type { PushMessage } from "@social-clock/contract";
import { type RawBuilder, sql } from "kysely";

import type { Database } from "../database/tables.ts";
import { buildMemberNotification } from "../feed/notices.ts";
import type { GroupEdit, Write } from "./groupEdit.ts";

function getPushMessage({
  push,
  group,
  revision,
}: GroupEdit): PushMessage | null {
  if (!push) return null;
  return push === "changed"
    ? { type: "changed", groupId: group.id, revision }
    : { type: "answered", groupId: group.id, revision, response: push };
}

/** Returns the fields of `editColumns`. */
export function serializeEdit(edit: GroupEdit) {
  const { group } = edit;
  return {
    id: group.id,
    name: group.name,
    owner_id: group.ownerId,
    edit_policy: group.editPolicy,
    invite_code: group.inviteCode,
    revision: edit.revision,
    oldest_cursor: edit.voidsCursors ? edit.revision : null,
    changes: [...edit.changes.values()],
    message: getPushMessage(edit),
  };
}

export const editColumns = sql`
  id uuid, name text, owner_id uuid, edit_policy text, invite_code text,
  revision int, oldest_cursor int, changes json, message json`;

/**
 * Updates the groups, stores their records and notifies their members in one statement.
 *
 * @param editQuery Selects `editColumns`, with at most one row per group.
 * @param extraStatement Runs in the same statement, and may select the rows of `editQuery` from `edit`.
 * @returns The ids of the saved groups.
 */
export async function executeSave(
  db: Database,
  editQuery: RawBuilder<unknown>,
  extraStatement: RawBuilder<unknown> = sql`select`,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with edit as (${editQuery}), saved_groups as (
      update groups g set name = edit.name, owner_id = edit.owner_id, edit_policy = edit.edit_policy,
        invite_code = edit.invite_code, revision = edit.revision,
        oldest_cursor = coalesce(edit.oldest_cursor, g.oldest_cursor)
      -- PostgreSQL assumes 100 edits, and without the array would scan a table of few groups.
      from edit where g.id = edit.id and g.id = any (array(select id from edit))
    ), saved_records as (
      insert into records (group_id, collection, id, revision, data, ends_at)
      select edit.id, change.* from edit, json_to_recordset(edit.changes)
        as change (collection text, id text, revision int, data json, ends_at bigint)
      on conflict (group_id, collection, id) do update
      set revision = excluded.revision, data = excluded.data, ends_at = excluded.ends_at
    ), extra as (${extraStatement})
    select id, case when message is not null
      then ${buildMemberNotification(sql`edit.id`, sql`edit.message`)} end
    from edit`.execute(db);
  return rows.map(({ id }) => id);
}

/** Saves the locked groups that a write has changed so far. `extraStatement` shares the round trip. */
export async function saveEdits(
  { db, edits }: Write,
  extraStatement?: RawBuilder<unknown>,
): Promise<void> {
  const changedEdits = edits
    .splice(0)
    .filter((edit) => edit.changed && !edit.deleted);
  if (changedEdits.length === 0) {
    await extraStatement?.execute(db);
    return;
  }
  const editsJson = JSON.stringify(changedEdits.map(serializeEdit));
  await executeSave(
    db,
    sql`select * from json_to_recordset(${editsJson}) as (${editColumns})`,
    extraStatement,
  );
}
