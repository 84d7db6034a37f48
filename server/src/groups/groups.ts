import { Refusal } from "@social-clock/contract";
import { sql } from "kysely";

import { askToSync } from "../feed/notices.ts";
import { type Handlers, writing } from "../http/handler.ts";
import { addMember } from "../members/membership.ts";
import type { GroupEdit } from "./groupEdit.ts";
import { unusedCode } from "./inviteCodes.ts";
import { openGroup, openGroups } from "./openGroup.ts";

export async function destroyGroup(edit: GroupEdit): Promise<void> {
  const { db } = edit.write;
  const { id } = edit.group;
  const members = await edit.list("members");
  await db.deleteFrom("groups").where("id", "=", id).execute();
  await db.insertInto("deleted_groups").values({ id }).execute();
  await askToSync(
    db,
    members.map((member) => member.id),
  );
  edit.deleted = true;
}

export const groupHandlers = {
  createGroup: writing(async ({ id, name }, write) => {
    const { db, now, caller } = write;
    const created = await db
      .insertInto("groups")
      .values({
        id,
        name,
        owner_id: caller.profileId,
        edit_policy: "everyone",
        invite_code: await unusedCode(db),
        created_at: now,
      })
      .onConflict((conflict) => conflict.column("id").doNothing())
      .returning("id")
      .executeTakeFirst();
    const [edit] = await openGroups(
      write,
      sql`g.id = ${id} and g.owner_id = ${caller.profileId}
        and not exists (select from deleted_groups gone where gone.id = g.id)`,
    );
    if (!edit)
      throw new Refusal("id_taken", "Another group has that id.", "id");
    if (created) await addMember(edit, "owner");
    return edit.group;
  }),

  updateGroup: writing(async ({ groupId, name, editPolicy }, write) => {
    const edit = await openGroup(write, groupId);
    edit.requireOwner();
    return edit.update({
      name: name ?? edit.group.name,
      editPolicy: editPolicy ?? edit.group.editPolicy,
    });
  }),

  regenerateCode: writing(async ({ groupId }, write) => {
    const edit = await openGroup(write, groupId);
    edit.requireOwner();
    return edit.update({ inviteCode: await unusedCode(write.db) });
  }),

  deleteGroup: writing(async ({ groupId }, write) => {
    const edit = await openGroup(write, groupId);
    edit.requireOwner();
    await destroyGroup(edit);
    return {};
  }),
} satisfies Partial<Handlers>;
