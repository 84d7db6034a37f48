import {
  emptyTables,
  limits,
  makeInviteCode,
  optedOut,
  parseInvitation,
  Refusal,
} from "@social-clock/contract";

import {
  asMember,
  asOwner,
  type Context,
  found,
  type Handlers,
} from "../context";
import type { StoredGroup } from "../data";
import { activityPage } from "../history";
import { revise } from "../revisions";
import { idTaken } from "./editing";
import { dropGroup, dropMember, makeOwner, newMember } from "./membership";

function invitedTo({ data }: Context, invitation: string): StoredGroup {
  const code = parseInvitation(invitation);
  const stored = Object.values(data.groups).find(
    ({ group }) => group.inviteCode === code,
  );
  if (!stored) throw new Refusal("unknown_code", "No group has this code");
  return stored;
}

/** The owner keeps their place until they have handed the group over. */
function otherThanOwner(stored: StoredGroup, profileId: string) {
  if (profileId === stored.group.ownerId) {
    throw new Refusal("owner_must_hand_over", "Hand the group over first");
  }
  return found(stored.members[profileId], "member");
}

export const groupHandlers = {
  createGroup(context, { id, name }) {
    const { data, profile } = context;
    const held = data.groups[id]?.group;
    if (held?.ownerId === profile.id) return held;
    if (held || data.deletedGroupIds.includes(id)) throw idTaken();
    const owner = newMember(context, "owner");
    const stored: StoredGroup = {
      ...emptyTables(),
      group: {
        id,
        name,
        ownerId: profile.id,
        editPolicy: "everyone",
        inviteCode: makeInviteCode(context.pick),
        createdAt: context.now(),
      },
      members: { [owner.id]: owner },
      revision: 1,
      floor: 1,
      log: [],
    };
    data.groups[id] = stored;
    context.push([profile.id], { type: "sync" });
    return stored.group;
  },

  previewGroup(context, { code }) {
    const { group, members, alarms } = invitedTo(context, code);
    return {
      id: group.id,
      name: group.name,
      memberCount: Object.keys(members).length,
      alarms: Object.values(alarms),
    };
  },

  joinGroup(context, { code, optOut }) {
    const stored = invitedTo(context, code);
    const profileId = context.profile.id;
    if (profileId in stored.members) return stored.group;
    const member = newMember(context, "member");
    if (Object.keys(stored.members).length >= limits.membersPerGroup) {
      throw new Refusal(
        "group_full",
        `A group holds at most ${limits.membersPerGroup} members`,
      );
    }
    const change = revise(context, stored);
    change.put("members", member);
    for (const alarmId of optOut.filter((id) => id in stored.alarms)) {
      change.put("choices", optedOut(alarmId, profileId));
    }
    change.announce("member_joined", null, {});
    context.push([profileId], { type: "sync" });
    return stored.group;
  },

  updateGroup(context, { groupId, name, editPolicy }) {
    const { stored } = asOwner(context, groupId);
    revise(context, stored);
    if (name) stored.group.name = name;
    if (editPolicy) stored.group.editPolicy = editPolicy;
    return stored.group;
  },

  deleteGroup(context, { groupId }) {
    dropGroup(context, asOwner(context, groupId).stored);
    return {};
  },

  regenerateCode(context, { groupId }) {
    const { stored } = asOwner(context, groupId);
    revise(context, stored);
    stored.group.inviteCode = makeInviteCode(context.pick);
    return stored.group;
  },

  handOver(context, { groupId, profileId }) {
    const { stored, member } = asOwner(context, groupId);
    const heir = found(stored.members[profileId], "member");
    if (heir === member) return stored.group;
    const change = revise(context, stored);
    change.put("members", { ...member, role: "admin" });
    makeOwner(change, heir);
    return stored.group;
  },

  leaveGroup(context, { groupId }) {
    const { stored, member } = asMember(context, groupId);
    dropMember(context, stored, otherThanOwner(stored, member.id));
    return {};
  },

  setRole(context, { groupId, profileId, role }) {
    const { stored } = asOwner(context, groupId);
    const member = otherThanOwner(stored, profileId);
    revise(context, stored).put("members", { ...member, role });
    return {};
  },

  removeMember(context, { groupId, profileId }) {
    const { stored } = asOwner(context, groupId);
    if (profileId in stored.members)
      dropMember(context, stored, otherThanOwner(stored, profileId));
    return {};
  },

  listActivity: (context, { groupId, before }) =>
    activityPage(asMember(context, groupId).stored, before),
} satisfies Partial<Handlers>;
