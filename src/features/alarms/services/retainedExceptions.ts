import {
  type Alarm,
  alarmZone,
  type ChoiceFields,
  limits,
} from "@social-clock/contract";

import { choiceOf } from "../../../core/ringing/choices";
import { repeats, type RingPattern } from "../../../core/time/ringTimes";
import { instantOf } from "../../../core/time/zones";
import type { State } from "../../../models/State";

export type ExceptionFields = Omit<ChoiceFields, "ringsForMe">;

/** The `skipDates` on which `alarm` is due after `now` in at least one of `deviceZones`. */
export function getPendingSkipDates(
  alarm: Alarm,
  skipDates: string[],
  deviceZones: string[],
  now: number,
): string[] {
  return skipDates.filter((date) =>
    deviceZones.some(
      (zone) => instantOf(date, alarm, alarmZone(alarm, zone)) > now,
    ),
  );
}

/**
 * The user's own skips and pause once `previous` is rescheduled as `draft`. If the group changes,
 * those that `previous` had for everyone become the user's own.
 */
export function getRetainedExceptions(
  state: State,
  draft: RingPattern & Pick<Alarm, "groupId">,
  previous: Alarm,
  now: number,
): ExceptionFields {
  // A previous skip or pause could suppress the only ring of a one-off.
  if (!repeats(draft)) return { skipDates: [], pausedUntil: null };

  const sources: ExceptionFields[] = [choiceOf(state, previous)];
  if (draft.groupId !== previous.groupId) sources.push(previous);
  const skipDates = new Set(sources.flatMap((source) => source.skipDates));
  const pauseEndDates = sources.flatMap((source) => source.pausedUntil ?? []);
  // An ended skip would suppress a later time on the same date.
  const pendingSkipDates = getPendingSkipDates(
    previous,
    [...skipDates].sort(),
    [state.live.zone],
    now,
  );
  return {
    skipDates: pendingSkipDates.slice(0, limits.skipDates),
    pausedUntil: pauseEndDates.sort().at(-1) ?? null,
  };
}
