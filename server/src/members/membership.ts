import { limits, Refusal, type Role } from "@social-clock/contract";
import { sql } from "kysely";

import type { Database } from "../database/tables.ts";
import { askToSync } from "../feed/notices.ts";
import type { GroupEdit } from "../groups/groupEdit.ts";

function countMemberships(db: Database, profileId: string, groupId: string) {
  const buildCount = (column: "group_id" | "profile_id", id: string) =>
    sql<number>`(select count(*) from memberships where ${sql.ref(column)} = ${id})`;
  return db
    .selectNoFrom([
      buildCount("profile_id", profileId).as("groupCount"),
      buildCount("group_id", groupId).as("memberCount"),
    ])
    .executeTakeFirstOrThrow();
}

/** Adds the caller. Their profile and the group are both locked, so both counts hold. */
export async function addMember(edit: GroupEdit, role: Role): Promise<void> {
  const { db, now, caller } = edit.write;
  const { profileId: id, displayName, zone } = caller;
  const { groupsPerProfile, membersPerGroup } = limits;
  const { groupCount, memberCount } = await countMemberships(
    db,
    id,
    edit.group.id,
  );
  if (groupCount >= groupsPerProfile) {
    throw new Refusal(
      "too_many_groups",
      `You can be in at most ${groupsPerProfile} groups.`,
    );
  }
  if (memberCount >= membersPerGroup) {
    throw new Refusal(
      "group_full",
      `A group holds at most ${membersPerGroup} members.`,
    );
  }
  await db
    .insertInto("memberships")
    .values({ group_id: edit.group.id, profile_id: id, role })
    .execute();
  edit.put("members", { id, role, displayName, zone, joinedAt: now });
  await askToSync(db, [id]);
}

export async function changeRole(
  edit: GroupEdit,
  profileId: string,
  role: Role,
): Promise<void> {
  const member = await edit.find("members", profileId);
  if (!member)
    throw new Refusal("not_found", "They are not a member of this group.");
  await edit.write.db
    .updateTable("memberships")
    .set({ role })
    .where("group_id", "=", edit.group.id)
    .where("profile_id", "=", profileId)
    .execute();
  edit.put("members", { ...member, role });
  if (role === "owner") edit.update({ ownerId: profileId });
}

/** Takes a member out, with their choices, reports and responses. */
export async function dropMember(edit: GroupEdit, id: string): Promise<void> {
  const { db } = edit.write;
  const membership = { group_id: edit.group.id, profile_id: id };
  await db
    .deleteFrom("memberships")
    .where((where) => where.and(membership))
    .execute();
  await db
    .insertInto("past_memberships")
    .values(membership)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  edit.remove("members", id);

  for (const collection of ["choices", "reports", "responses"] as const) {
    const theirs = await edit.list(collection, sql`strpos(id, ${id}) > 0`);
    for (const row of theirs) {
      if (row.profileId === id) edit.remove(collection, row.id);
    }
  }
  for (const alarm of await edit.list("alarms")) {
    if (!alarm.memberIds?.includes(id)) continue;
    const memberIds = alarm.memberIds.filter((other) => other !== id);
    edit.put("alarms", { ...alarm, memberIds });
  }
  await askToSync(db, [id]);
}
