import {
  type Alarm,
  AlarmFields,
  editable,
  isFor,
} from "@social-clock/contract";
import equal from "fast-deep-equal";
import * as v from "valibot";

import { ringsIn } from "../../../core/ringing/schedule";
import { activeRings } from "../../../core/ringing/selectors";
import { repeats } from "../../../core/time/ringTimes";
import { builtinSounds, defaultSound } from "../../../models/Sound";
import type { State } from "../../../models/State";
import { selectMembers } from "./members";
import {
  getPendingSkipDates,
  getRetainedExceptions,
} from "./retainedExceptions";

/** The values of the editor's form. Skips and pauses are saved separately. */
export const Draft = v.object({
  ...v.omit(AlarmFields, ["setAt", "skipDates", "pausedUntil"]).entries,
  groupId: editable.groupId,
});
export type Draft = v.InferOutput<typeof Draft>;
export type DraftOptions = Omit<Draft, "label">;

export function createDraft(
  { settings }: Pick<State, "settings">,
  groupId: string | null = null,
): Draft {
  return v.parse(Draft, {
    groupId,
    hour: 7,
    minute: 0,
    repeatDays: [],
    label: "",
    soundId: defaultSound,
    vibrate: settings.defaultVibrate,
    snoozeMin: settings.defaultSnooze,
    enabled: true,
  });
}

/** `enabled` is always true for a personal alarm, because saving one switches it on. */
export function convertToDraft(alarm: Alarm): Draft {
  return v.parse(Draft, { ...alarm, enabled: alarm.enabled || !alarm.groupId });
}

/** Sets `groupId`, and resets the fields that are valid only in the previous group. */
export function moveDraftToGroup<Fields extends DraftOptions>(
  draft: Fields,
  groupId: string | null,
): Fields {
  if (groupId === draft.groupId) return draft;
  return {
    ...draft,
    groupId,
    enabled: true,
    memberIds: null,
    responseMode: "individual",
    soundId: builtinSounds.find((id) => id === draft.soundId) ?? defaultSound,
  };
}

/** True if a form field of the shared alarm differs between `opened` and `current`. */
export function hasEditConflict(opened: Alarm, current: Alarm): boolean {
  return (
    opened.groupId !== null &&
    !equal(convertToDraft(opened), convertToDraft(current))
  );
}

/** The zones of the members for whom `alarm` rings, or the device's zone if there are none. */
function getMemberZones(state: State, alarm: Draft): string[] {
  const memberZones = selectMembers(state, alarm.groupId)
    .filter(({ id }) => isFor(alarm, id))
    .map(({ zone }) => zone);
  return memberZones.length > 0 ? memberZones : [state.live.zone];
}

/** True for an enabled one-off alarm whose ring is before `now` for every member. */
export function isExpired(
  state: State,
  alarm: Draft & AlarmFields,
  now: number,
): boolean {
  if (!alarm.enabled || repeats(alarm)) return false;
  return getMemberZones(state, alarm).every(
    (zone) => ringsIn(alarm, zone, now, 1).length === 0,
  );
}

// `groupId` is included because a new group's members date a one-off from `setAt`, in their own zones.
const scheduleKeys = [
  "groupId",
  "hour",
  "minute",
  "repeatDays",
  "date",
  "rotation",
  "zoneMode",
  "groupZone",
  "enabled",
] as const;

/** True if `draft` changes the schedule of `previous`, or `previous` has expired and is neither ringing nor snoozed. */
export function isRescheduled(
  state: State,
  draft: Draft,
  previous: Alarm,
  now: number,
): boolean {
  if (scheduleKeys.some((key) => !equal(draft[key], previous[key])))
    return true;
  const hasActiveRing = activeRings(state).some(
    ({ sourceId }) => sourceId === previous.id,
  );
  return !hasActiveRing && isExpired(state, previous, now);
}

/** The fields that result from saving `draft` over `previous`, which is undefined for a new alarm. */
export function buildAlarmFields(
  state: State,
  draft: Draft,
  previous: Alarm | undefined,
  now: number,
): Draft & AlarmFields {
  const fields = { ...draft, setAt: now, skipDates: [], pausedUntil: null };
  if (!previous) return fields;

  const { setAt, skipDates, pausedUntil } = previous;
  if (!isRescheduled(state, draft, previous, now))
    return { ...fields, setAt, skipDates, pausedUntil };
  if (!draft.groupId)
    return { ...fields, ...getRetainedExceptions(state, draft, previous, now) };

  // Skips and pauses for everyone are retained only by a repeating alarm that stays in its group.
  if (!repeats(draft) || draft.groupId !== previous.groupId) return fields;
  const memberZones = getMemberZones(state, previous);
  return {
    ...fields,
    skipDates: getPendingSkipDates(previous, skipDates, memberZones, now),
    pausedUntil,
  };
}
