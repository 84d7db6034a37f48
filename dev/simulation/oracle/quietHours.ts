import type { Alarm } from "@social-clock/contract";

import { isWithinHours } from "./calendar";
import type { AlarmState, Schedule } from "./schedule";
import {
  getFirstDueAt,
  getTiming,
  isSameTimeOfDay,
  type Timing,
} from "./timing";
import type { AppView } from "./trace";

/** True if another member has set `offered` inside this phone's quiet hours, and the user has not accepted it. */
export function isHeldByQuietHours(
  view: AppView,
  alarm: Alarm,
  offered: Timing,
  previous: AlarmState | undefined,
): boolean {
  const hours = view.quietHours[alarm.groupId ?? ""];
  if (!hours) return false;

  const isAccepted = [previous?.timing, previous?.confirmedTiming].some(
    (timing) =>
      timing &&
      timing.date === offered.date &&
      isSameTimeOfDay(timing, offered),
  );
  const isOwnTime =
    alarm.updatedBy === view.profileId && alarm.setAt !== previous?.heldSetAt;
  const member =
    view.groups[alarm.groupId ?? ""]?.members[view.profileId ?? ""];
  const wasShownAtJoin =
    !previous && member && alarm.updatedAt < member.joinedAt;
  if (isAccepted || isOwnTime || wasShownAtJoin) return false;

  const dueAt = getFirstDueAt(offered, view.zone);
  return dueAt !== null && isWithinHours(dueAt, view.zone, hours);
}

/** After a yes or a no, the alarm's newest time applies, and only to future rings. */
export function applyQuietHoursDecision(
  schedule: Schedule,
  alarm: Alarm,
  zone: string,
): Schedule {
  if (!schedule.alarm) return schedule;
  const timing = getTiming(alarm, zone);
  return {
    ...schedule,
    occurrences: [],
    alarm: {
      ...schedule.alarm,
      timing,
      confirmedTiming: timing,
      heldSetAt: null,
      keptSlot: null,
      isOver: false,
    },
  };
}
