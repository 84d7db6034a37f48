import {
  limits,
  makeInviteCode,
  type Member,
  Refusal,
  type Role,
} from "@social-clock/contract";

import { type Context, groupsOf } from "../context";
import { deleteWhere, type StoredGroup } from "../data";
import { revise, type Revision } from "../revisions";

export function newMember(context: Context, role: Role): Member {
  if (groupsOf(context).length >= limits.groupsPerProfile) {
    throw new Refusal(
      "too_many_groups",
      `A profile can be in at most ${limits.groupsPerProfile} groups`,
    );
  }
  const { id, displayName } = context.profile;
  const { zone } = context.session;
  return { id, role, displayName, zone, joinedAt: context.now() };
}

export function dropMember(
  context: Context,
  stored: StoredGroup,
  member: Member,
): Revision {
  const removed = member.id !== context.profile.id;
  const others = (ids: string[]) => ids.filter((id) => id !== member.id);
  const audience = others(Object.keys(stored.members));
  const change = revise(context, stored, { audience });
  change.remove("members", ({ id }) => id === member.id);
  for (const collection of ["choices", "reports", "responses"] as const) {
    change.remove(collection, ({ profileId }) => profileId === member.id);
  }
  for (const alarm of Object.values(stored.alarms)) {
    if (alarm.memberIds?.includes(member.id))
      change.put("alarms", { ...alarm, memberIds: others(alarm.memberIds) });
  }
  change.announce("member_left", null, removed ? { removed } : {}, {
    actorId: member.id,
    actorName: member.displayName,
  });
  if (removed) stored.group.inviteCode = makeInviteCode(context.pick);
  context.push([member.id], { type: "sync" });
  return change;
}

export function makeOwner(change: Revision, member: Member): void {
  change.stored.group.ownerId = member.id;
  change.put("members", { ...member, role: "owner" });
}

export function dropGroup({ data, push }: Context, stored: StoredGroup): void {
  for (const id of Object.keys(stored.sounds)) delete data.audio[id];
  deleteWhere(data.replies, ({ groupId }) => groupId === stored.group.id);
  delete data.groups[stored.group.id];
  data.deletedGroupIds.push(stored.group.id);
  push(Object.keys(stored.members), { type: "sync" });
}
