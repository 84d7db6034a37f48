import type { Group, GroupState } from "@social-clock/contract";
import fc from "fast-check";

import type { Core } from "../../../src/core/core";
import { heldAlarms } from "../../../src/core/ringing/selectors";
import {
  joinGroup,
  readInvitation,
  setQuietHours,
} from "../../../src/features/groups/services/membership";
import { exportProfile } from "../../../src/features/profile/services/exportProfile";
import {
  importProfile,
  pickProfileFile,
} from "../../../src/features/profile/services/importProfile";
import type { Participant } from "../participant";
import { indexArbitrary } from "./step";
import { defineUserAction, pickItem, requireApplicable } from "./userAction";

const groupIndex = indexArbitrary;
const memberIndex = indexArbitrary;
const quietHoursArbitrary = fc.constantFrom(
  null,
  { start: "22:00", end: "07:00" },
  { start: "06:00", end: "18:00" },
);

function pickGroup(
  { store }: Core,
  index: number,
  isOwned: boolean,
): GroupState {
  const { groups, profile } = store.get();
  return pickItem(
    Object.values(groups).filter(
      ({ group }) => (group.ownerId === profile?.id) === isOwned,
    ),
    index,
  );
}

function pickMemberOfOwnedGroup(
  core: Core,
  params: { groupIndex: number; memberIndex: number },
) {
  const { group, members } = pickGroup(core, params.groupIndex, true);
  const profileId = pickItem(
    Object.keys(members).filter((id) => id !== group.ownerId),
    params.memberIndex,
  );
  return { groupId: group.id, profileId };
}

/** The groups as each phone last displayed them, so an invite code may be outdated. */
function listDisplayedGroups(participants: Participant[]): Group[] {
  return participants.flatMap(({ recorder }) => {
    const groups =
      recorder.events.findLast((event) => event.type === "view")?.view.groups ??
      {};
    return Object.values(groups).map(({ group }) => group);
  });
}

export const groupSteps = {
  createGroup: defineUserAction(1, fc.constant(null), ({ core }) => {
    requireApplicable(Object.keys(core.store.get().groups).length < 2);
    return core.sync.call("createGroup", { id: core.newId(), name: "Group" });
  }),
  joinGroup: defineUserAction(
    6,
    fc.record({
      groupIndex,
      optOutCount: fc.constantFrom(0, 0, 1),
      quietHours: quietHoursArbitrary,
    }),
    async ({ core, participants }, params) => {
      const otherGroups = listDisplayedGroups(participants).filter(
        ({ id }) => !core.store.get().groups[id],
      );
      const invitation = await readInvitation(
        core,
        pickItem(otherGroups, params.groupIndex).inviteCode,
      );
      const optOut = invitation.alarms
        .slice(0, params.optOutCount)
        .map(({ id }) => id);
      await joinGroup(core, invitation, {
        optOut,
        quietHours: params.quietHours,
      });
    },
  ),
  leaveGroup: defineUserAction(
    1,
    fc.record({ groupIndex }),
    ({ core }, params) =>
      core.sync.call("leaveGroup", {
        groupId: pickGroup(core, params.groupIndex, false).group.id,
      }),
  ),
  deleteGroup: defineUserAction(
    1,
    fc.record({ groupIndex }),
    ({ core }, params) => {
      requireApplicable(Object.keys(core.store.get().groups).length > 1);
      return core.sync.call("deleteGroup", {
        groupId: pickGroup(core, params.groupIndex, true).group.id,
      });
    },
  ),
  removeMember: defineUserAction(
    2,
    fc.record({ groupIndex, memberIndex }),
    ({ core }, params) =>
      core.sync.call("removeMember", pickMemberOfOwnedGroup(core, params)),
  ),
  setRole: defineUserAction(
    2,
    fc.record({
      groupIndex,
      memberIndex,
      role: fc.constantFrom("admin", "member"),
    }),
    ({ core }, params) =>
      core.sync.call("setRole", {
        ...pickMemberOfOwnedGroup(core, params),
        role: params.role,
      }),
  ),
  toggleEditPolicy: defineUserAction(
    2,
    fc.record({ groupIndex }),
    ({ core }, params) => {
      const { id, editPolicy } = pickGroup(core, params.groupIndex, true).group;
      return core.sync.call("updateGroup", {
        groupId: id,
        editPolicy: editPolicy === "admins" ? "everyone" : "admins",
      });
    },
  ),
  setQuietHours: defineUserAction(
    2,
    fc.record({ groupIndex, quietHours: quietHoursArbitrary }),
    ({ core }, params) =>
      setQuietHours(
        core,
        pickItem(Object.keys(core.store.get().groups), params.groupIndex),
        params.quietHours,
      ),
  ),
  decideHeldAlarm: defineUserAction(
    5,
    fc.record({
      alarmIndex: indexArbitrary,
      isAccepted: fc.constantFrom(true, true, false),
    }),
    ({ core, participant }, params) => {
      const { alarm } = pickItem(
        heldAlarms(core.store.get(), core.time.wall()),
        params.alarmIndex,
      );
      const recordView = () =>
        participant.recorder.recordEvent({
          type: "view",
          view: participant.recorder.readView(core),
        });
      participant.recorder.recordEvent({
        type: "quietHoursDecision",
        alarmId: alarm.id,
      });
      recordView();
      return params.isAccepted
        ? core.ringing.acceptHeld(alarm.id)
        : core.ringing.declineHeld(alarm.id);
    },
  ),
  exportProfile: defineUserAction(2, fc.constant(null), ({ core }) => {
    requireApplicable(core.store.get().profile);
    return exportProfile(core);
  }),
  importProfile: defineUserAction(
    1,
    fc.record({ fileIndex: indexArbitrary }),
    async (context, params) => {
      const { core, participant, participants } = context;
      participant.holder.fileToPick = pickItem(
        participants.flatMap(({ holder }) => holder.sharedFiles),
        params.fileIndex,
      );
      const file = await pickProfileFile(core);
      requireApplicable(file);
      await importProfile(core, file);
    },
  ),
};
