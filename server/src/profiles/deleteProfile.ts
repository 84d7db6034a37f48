import { successor } from "@social-clock/contract";
import { type RawBuilder, sql } from "kysely";

import { closeSockets } from "../feed/notices.ts";
import type { GroupEdit, Write } from "../groups/groupEdit.ts";
import { destroyGroup } from "../groups/groups.ts";
import { openGroups } from "../groups/openGroup.ts";
import { saveEdits } from "../groups/saveEdits.ts";
import { changeRole, dropMember } from "../members/membership.ts";
import { digest } from "./secrets.ts";

/** A row or a stored reply, with the caller taken out of it. */
function anonymous(json: RawBuilder<unknown>, { member, group }: GroupEdit) {
  const them = sql`to_jsonb(${member.id}::text)`;
  return sql`(
    select jsonb_object_agg(key, case
      when key in ('ownerProfileId', 'updatedBy', 'startedBy', 'uploaderId', 'actorId')
        and value = ${them} then 'null'
      when key = 'actorName' and ${json} ->> 'actorId' = ${member.id} then 'null'
      when key = 'ownerId' and value = ${them} then to_jsonb(${group.ownerId}::text)
      when key = 'memberIds' and value <> 'null' then value - ${member.id}::text
      else value end)::json
    from jsonb_each(${json}::jsonb))`;
}

async function eraseTraces(edit: GroupEdit): Promise<void> {
  const { db } = edit.write;
  const { id } = edit.member;
  const inGroup = sql`group_id = ${edit.group.id}`;
  await sql`
    delete from records where ${inGroup} and (data is null and strpos(id, ${id}) > 0
      or collection = 'activity' and strpos(data::text, ${id}) > 0
        and data ->> 'actorId' = ${id} and data ->> 'type' = 'answered')`.execute(
    db,
  );
  await sql`
    update records set data = ${anonymous(sql`data`, edit)}
    where ${inGroup} and strpos(data::text, ${id}) > 0`.execute(db);
  await sql`
    update idempotency_keys set reply = ${anonymous(sql`reply`, edit)}
    where ${inGroup} and strpos(reply::text, ${id}) > 0`.execute(db);
}

async function withdraw(edit: GroupEdit): Promise<void> {
  const { id } = edit.member;
  const members = await edit.list("members");
  if (edit.group.ownerId === id) {
    const heir = successor(members);
    if (!heir) return destroyGroup(edit);
    await changeRole(edit, heir.id, "owner");
  }
  if (members.some((member) => member.id === id)) {
    await dropMember(edit, id);
    edit.log("member_left", null, {});
  }
  // No tombstone may name them, so only a snapshot can clear them from the other phones.
  edit.voidsCursors = true;
}

export async function deleteProfile(write: Write): Promise<void> {
  const { db } = write;
  const { profileId } = write.caller;
  const edits = await openGroups(
    write,
    sql`g.id in (
      select group_id from memberships where profile_id = ${profileId}
      union select group_id from past_memberships where profile_id = ${profileId})`,
  );
  for (const edit of edits) await withdraw(edit);
  // Leaving writes rows and tombstones that name them, so it is stored before the erasing.
  await saveEdits(write);
  for (const edit of edits) if (!edit.deleted) await eraseTraces(edit);

  const devices = await db
    .deleteFrom("devices")
    .where("profile_id", "=", profileId)
    .returning("token_hash")
    .execute();
  await closeSockets(db, profileId, devices);
  await db.deleteFrom("profiles").where("id", "=", profileId).execute();
  await db
    .insertInto("deleted_profiles")
    .values({ id_hash: digest(profileId) })
    .execute();
}
