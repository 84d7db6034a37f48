import type { Alarm } from "@social-clock/contract";
import isEqual from "fast-deep-equal";

import {
  createOccurrence,
  isAssignedToUser,
  isEnabledForUser,
  listAnswers,
  listOccurrences,
} from "./alarmOccurrences";
import { getInstant } from "./calendar";
import { isHeldByQuietHours } from "./quietHours";
import {
  findArmedOccurrence,
  type Observation,
  type Occurrence,
  type Schedule,
  type Slot,
} from "./schedule";
import { getTiming, isSameTimeOfDay, type Timing } from "./timing";
import { lateLimitMs } from "./tolerances";

/** Detects that the next ring of `previous` was moved to a time that is past on this phone. */
function findLateMove(
  { view, now, hasSounded }: Observation,
  alarm: Alarm,
  previous: Schedule,
  timing: Timing,
  occurrences: Occurrence[],
): { oldSlot: Slot; moved: Occurrence } | null {
  const oldSlot = previous.occurrences.find(
    (occurrence) =>
      occurrence.dueAt > previous.checkedAt &&
      !occurrence.isSuppressed &&
      !hasSounded(alarm.id, occurrence),
  )?.slot;
  if (!oldSlot || isSameTimeOfDay(oldSlot, timing)) return null;

  const date = timing.date ?? oldSlot.date;
  const moved = occurrences.find(({ slot }) => slot?.date === date);
  if (
    !moved ||
    moved.dueAt > now ||
    moved.isSuppressed ||
    hasSounded(alarm.id, moved)
  )
    return null;

  // A time that was already past when it was set, here and for its editor, means the next day.
  const editor =
    alarm.updatedBy === view.profileId
      ? undefined
      : view.groups[alarm.groupId ?? ""]?.members[alarm.updatedBy ?? ""];
  const editorDueAt = getInstant(
    date,
    timing.wallTime,
    timing.pinnedZone ?? editor?.zone ?? view.zone,
  );
  return alarm.setAt < Math.max(moved.dueAt, editorDueAt)
    ? { oldSlot, moved }
    : null;
}

function isOwnTimeChange(
  { view }: Observation,
  alarm: Alarm,
  before: Timing | null | undefined,
  after: Timing | null,
): boolean {
  const isOwnEdit = !alarm.groupId || alarm.updatedBy === view.profileId;
  return Boolean(
    isOwnEdit && before && after && !isSameTimeOfDay(before, after),
  );
}

/** The schedule of `alarm` once the app has run with `observation`, given that it was `previous`. */
export function updateAlarmSchedule(
  observation: Observation,
  alarm: Alarm,
  previous: Schedule,
): Schedule {
  const { view, now } = observation;
  const before = previous.alarm;
  const offered = getTiming(alarm, view.zone, before?.timing);
  const isInactive = alarm.groupId !== null && !isAssignedToUser(view, alarm);
  const isHeld =
    !isInactive && isHeldByQuietHours(view, alarm, offered, before);
  const timing =
    isHeld || isInactive ? (before?.confirmedTiming ?? null) : offered;
  const isTimingChanged = !isEqual(before?.timing, timing);
  const isEnabled = timing !== null && isEnabledForUser(view, alarm);
  const answers = listAnswers(view, alarm);

  let occurrences = isEnabled
    ? listOccurrences(observation, alarm, timing, answers)
    : [];
  let keptSlot = isTimingChanged ? null : (before?.keptSlot ?? null);
  const lateMove =
    isEnabled && isTimingChanged
      ? findLateMove(observation, alarm, previous, timing, occurrences)
      : null;
  if (lateMove && now - lateMove.moved.dueAt >= lateLimitMs)
    keptSlot = lateMove.oldSlot;
  if (timing && keptSlot) {
    const replacedDate = timing.date ?? keptSlot.date;
    const kept = createOccurrence(keptSlot, timing, view.zone, answers);
    occurrences = occurrences
      .map((occurrence) =>
        occurrence.slot?.date === replacedDate ? kept : occurrence,
      )
      .sort((a, b) => a.dueAt - b.dueAt);
  }

  const isOver = Boolean(
    timing?.date &&
    ((before?.isOver && !isTimingChanged) ||
      occurrences.some(({ isSuppressed }) => isSuppressed)),
  );
  if (isOver)
    occurrences = occurrences.map((occurrence) => ({
      ...occurrence,
      isSuppressed: true,
    }));

  const confirmedAlarm =
    view.confirmedGroups[alarm.groupId ?? ""]?.alarms[alarm.id];
  const hasQueuedEdit =
    before && confirmedAlarm && confirmedAlarm.version !== alarm.version;
  // A personal one-off counts as armed from its `setAt`, even if the app died before displaying it.
  const isNewPersonalOneOff = (dueAt: number) =>
    isTimingChanged &&
    !alarm.groupId &&
    Boolean(timing?.date) &&
    dueAt > alarm.setAt;
  return {
    isEnabled,
    occurrences,
    checkedAt: now,
    overdueKeys: occurrences
      .filter(({ dueAt }) => dueAt <= now && now - dueAt < lateLimitMs)
      .filter(
        ({ key, dueAt }) =>
          isNewPersonalOneOff(dueAt) ||
          key === lateMove?.moved.key ||
          findArmedOccurrence(previous, key),
      )
      .map(({ key }) => key),
    generation: isOwnTimeChange(observation, alarm, before?.timing, timing)
      ? alarm.setAt
      : previous.generation,
    alarm: {
      timing,
      confirmedTiming: hasQueuedEdit ? before.confirmedTiming : timing,
      heldSetAt: isHeld ? alarm.setAt : null,
      keptSlot,
      isOver,
      snoozeMin: alarm.snoozeMin,
      isTogether: alarm.responseMode === "together",
      answers,
    },
  };
}
