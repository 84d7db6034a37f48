import type { AlarmResponse } from "@social-clock/contract";

import type { Timing } from "./timing";
import type { AppView } from "./trace";

export interface Occurrence {
  key: string;
  /** On the phone's wall clock. */
  dueAt: number;
  /** An alarm ring that an answer has settled, or a countdown end inside quiet hours. */
  isSuppressed: boolean;
  /** Alarms only: the date, time and pinned zone that `key` encodes. */
  slot?: Slot;
  /** Countdowns only: seconds from the start. */
  endSec?: number;
}

export interface Slot {
  date: string;
  wallTime: string;
  pinnedZone: string | null;
}

/** One state that an alarm or countdown may have on a phone. A fault can leave several possible. */
export interface Schedule {
  /** False if it is deleted, switched off, cancelled or left, which also ends a ring or snooze. */
  isEnabled: boolean;
  occurrences: Occurrence[];
  /** The wall time at which the app last ran. */
  checkedAt: number;
  /** Keys of armed occurrences that were due by `checkedAt`. */
  overdueKeys: string[];
  /** Changes with each edit that may end a ring in progress. */
  generation: number;
  alarm?: AlarmState;
  /** Countdowns only: the highest `endSec` that has been due on this phone. */
  passedSec?: number;
}

export interface AlarmState {
  /** Null while quiet hours hold a new alarm. */
  timing: Timing | null;
  /** `timing` as it was before this phone's queued edits. */
  confirmedTiming: Timing | null;
  /** The `setAt` of the edit that quiet hours hold. */
  heldSetAt: number | null;
  /** An occurrence that keeps its old time because the phone received a move too late. */
  keptSlot: Slot | null;
  /** A one-off that an answer has settled. A zone change does not arm it again. */
  isOver: boolean;
  snoozeMin: number;
  isTogether: boolean;
  /** The answers that apply to this phone. */
  answers: AlarmResponse[];
}

export const absentSchedule: Schedule = {
  isEnabled: false,
  occurrences: [],
  checkedAt: 0,
  overdueKeys: [],
  generation: 0,
};

/** The input of one schedule transition. */
export interface Observation {
  view: AppView;
  /** On the phone's wall clock. */
  now: number;
  clockOffsetMs: number;
  /** Every date that the scenario can reach. */
  dates: string[];
  hasSounded(sourceId: string, occurrence: Occurrence): boolean;
}

/** The occurrence with `key`, if it is still to ring under `schedule`. */
export function findArmedOccurrence(
  schedule: Schedule,
  key: string,
): Occurrence | undefined {
  return schedule.occurrences.find(
    (occurrence) =>
      occurrence.key === key &&
      !occurrence.isSuppressed &&
      (occurrence.dueAt > schedule.checkedAt ||
        schedule.overdueKeys.includes(key)),
  );
}
