import type { ActivityEvent, GroupState, Member } from "@social-clock/contract";

import { nextRing } from "../../../core/ringing/selectors";
import { memoise, selector } from "../../../core/storage/selector";
import { groupsOf } from "../../../core/sync/view";
import type { State } from "../../../models/State";

export const myGroups = selector(
  (state) => [state.groups],
  (groups) =>
    Object.values(groups)
      .map(({ group }) => group)
      .sort((a, b) => a.name.localeCompare(b.name)),
);

const ranks = { owner: 0, admin: 1, member: 2 };

const byRank = memoise((members: GroupState["members"]) =>
  Object.values(members).sort(
    (a, b) => ranks[a.role] - ranks[b.role] || a.joinedAt - b.joinedAt,
  ),
);

/** The owner, then the admins, then the rest, each as they joined. */
export function membersOf(state: State, groupId: string): Member[] {
  return byRank(state.groups[groupId]?.members ?? {});
}

export const newestFirst = memoise(
  (activity: GroupState["activity"]): ActivityEvent[] =>
    Object.values(activity).sort((a, b) => b.revision - a.revision),
);

export function recentActivity(state: State, groupId: string) {
  return newestFirst(state.groups[groupId]?.activity ?? {});
}

export function sharedAlarmsOf(state: State, groupId: string) {
  return Object.values(groupsOf(state)[groupId]?.alarms ?? {});
}

/** The group's alarm that rings next on this phone. */
export function nextSharedRing(state: State, groupId: string, now: number) {
  return sharedAlarmsOf(state, groupId)
    .flatMap((alarm) => {
      const slot = nextRing(state, alarm, now);
      return slot ? [{ label: alarm.label, dueAt: slot.dueAt }] : [];
    })
    .sort((a, b) => a.dueAt - b.dueAt)[0];
}
