import { type Group, Refusal, type Role } from "@social-clock/contract";
import { type RawBuilder, sql } from "kysely";

import type { Database } from "../database/tables.ts";
import { GroupEdit, type Write } from "./groupEdit.ts";

/** A `Group`, from the table under the alias g. */
export const groupColumns = sql`
  g.id, g.name, g.owner_id as "ownerId", g.edit_policy as "editPolicy",
  g.invite_code as "inviteCode", g.created_at as "createdAt"`;

type Locked = Group & { revision: number; role: Role | null };

function notMember(): never {
  throw new Refusal("forbidden", "You are not a member of this group.");
}

async function lock(write: Write, query: RawBuilder<Locked>) {
  const { rows } = await query.execute(write.db);
  return rows.map(
    ({ revision, role, ...group }) =>
      new GroupEdit(write, group, revision, role ?? "member"),
  );
}

/** Locks one of the caller's groups for the rest of the write. */
export async function openGroup(
  write: Write,
  groupId: string,
): Promise<GroupEdit> {
  // Locking the membership too makes PostgreSQL read it again after waiting for the group.
  const [edit] = await lock(
    write,
    sql`select ${groupColumns}, g.revision, m.role
      from groups g join memberships m on m.group_id = g.id
      where g.id = ${groupId} and m.profile_id = ${write.caller.profileId}
      for no key update of g for share of m`,
  );
  return edit ?? notMember();
}

/**
 * Locks the groups that meet a condition. It checks no membership, and gives the caller the least
 * of roles.
 */
export function openGroups(
  write: Write,
  condition: RawBuilder<unknown>,
): Promise<GroupEdit[]> {
  return lock(
    write,
    sql`select ${groupColumns}, g.revision, null as role from groups g
      where ${condition} order by g.id for no key update`,
  );
}

export function hasMember(profileId: string) {
  return sql`g.id in (select group_id from memberships where profile_id = ${profileId})`;
}

export async function requireMember(
  db: Database,
  groupId: string,
  profileId: string,
): Promise<Role> {
  const membership = await db
    .selectFrom("memberships")
    .select("role")
    .where("group_id", "=", groupId)
    .where("profile_id", "=", profileId)
    .executeTakeFirst();
  return membership?.role ?? notMember();
}
