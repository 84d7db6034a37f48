import type { EditPolicy, Member, Role } from "./group.ts";

export function mayEdit(role: Role, policy: EditPolicy): boolean {
  return role !== "member" || policy === "everyone";
}

/** A countdown or a sound is in the hands of whoever added it, and of the editors. */
export function mayManage(
  member: Pick<Member, "id" | "role">,
  policy: EditPolicy,
  authorId: string | null,
): boolean {
  return member.id === authorId || mayEdit(member.role, policy);
}

/** Who inherits a group when its owner's profile is deleted: the admin who joined first. */
export function successor<M extends Pick<Member, "id" | "role" | "joinedAt">>(
  members: readonly M[],
): M | undefined {
  return members
    .filter(({ role }) => role === "admin")
    .sort((a, b) => a.joinedAt - b.joinedAt || (a.id < b.id ? -1 : 1))[0];
}
