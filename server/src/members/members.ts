import { Refusal } from "@social-clock/contract";

import type { GroupEdit } from "../groups/groupEdit.ts";
import { unusedCode } from "../groups/inviteCodes.ts";
import { openGroup } from "../groups/openGroup.ts";
import { type Handlers, writing } from "../http/handler.ts";
import { changeRole, dropMember } from "./membership.ts";

function keepOwner(edit: GroupEdit, profileId: string): void {
  if (profileId === edit.group.ownerId) {
    throw new Refusal(
      "owner_must_hand_over",
      "Hand the group over first, or delete it.",
    );
  }
}

export const memberHandlers = {
  handOver: writing(async ({ groupId, profileId }, write) => {
    const edit = await openGroup(write, groupId);
    edit.requireOwner();
    if (profileId !== edit.member.id) {
      await changeRole(edit, profileId, "owner");
      await changeRole(edit, edit.member.id, "admin");
    }
    return edit.group;
  }),

  setRole: writing(async ({ groupId, profileId, role }, write) => {
    const edit = await openGroup(write, groupId);
    edit.requireOwner();
    keepOwner(edit, profileId);
    await changeRole(edit, profileId, role);
    return {};
  }),

  leaveGroup: writing(async ({ groupId }, write) => {
    const edit = await openGroup(write, groupId);
    keepOwner(edit, edit.member.id);
    await dropMember(edit, edit.member.id);
    edit.log("member_left", null, {});
    return {};
  }),

  removeMember: writing(async ({ groupId, profileId }, write) => {
    const edit = await openGroup(write, groupId);
    edit.requireOwner();
    keepOwner(edit, profileId);
    const member = await edit.find("members", profileId);
    if (!member) return {};
    await dropMember(edit, profileId);
    edit.update({ inviteCode: await unusedCode(write.db) });
    edit.log(
      "member_left",
      null,
      { removed: true },
      { actorId: profileId, actorName: member.displayName },
    );
    return {};
  }),
} satisfies Partial<Handlers>;
