import {
  type Alarm,
  type GroupState,
  isFor,
  type Member,
  type ReportFields,
} from "@social-clock/contract";

import { memoise } from "../../../core/storage/selector";
import { alarmsOf, groupsOf } from "../../../core/sync/view";
import { hourMs, minuteMs } from "../../../core/time/dates";
import type { State } from "../../../models/State";
import { selectMembers } from "../../alarms/services/members";
import type { RosterEntry } from "./entry";
import { getLastRing } from "./lastRing";
import { getReadinessEntries } from "./readiness";

/** "next" lists who is armed for the next ring; "last" lists who is up after the last one. */
export type RosterView = "next" | "last";

export interface Roster extends Record<RosterView, RosterEntry[]> {
  defaultView: RosterView;
}

/** How long after a ring "last" stays the default view. */
const lastViewDurationMs = 2 * hourMs;

const buildRoster = memoise(
  (
    alarm: Alarm,
    group: GroupState,
    groupMembers: Member[],
    profileId: string | undefined,
    report: ReportFields | undefined,
    hasQueuedEdit: boolean,
    now: number,
  ): Roster => {
    const members = groupMembers.filter(({ id }) => isFor(alarm, id));
    const next = getReadinessEntries(
      alarm,
      members,
      group,
      { profileId, report, hasQueuedEdit },
      now,
    );
    const lastRing = getLastRing(alarm, members, group, now);
    if (!lastRing) return { next, last: [], defaultView: "next" };

    const rangRecently =
      now - lastRing.dueAt < lastViewDurationMs && lastRing.dueAt > alarm.setAt;
    const defaultView = rangRecently || next.length === 0 ? "last" : "next";
    return { next, last: lastRing.entries, defaultView };
  },
);

/** Null unless `alarmId` is a shared alarm. `now` is on the server's clock, and is truncated to the minute for memoisation. */
export function selectRoster(
  state: State,
  alarmId: string,
  now: number,
): Roster | null {
  const alarm = alarmsOf(state)[alarmId];
  const groupId = alarm?.groupId ?? "";
  const group = groupsOf(state)[groupId];
  if (!alarm || !group) return null;
  return buildRoster(
    alarm,
    group,
    selectMembers(state, groupId),
    state.profile?.id,
    state.live.reports[groupId],
    state.groups[groupId]?.alarms[alarmId]?.version !== alarm.version,
    now - (now % minuteMs),
  );
}
