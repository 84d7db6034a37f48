import {
  type Alarm,
  type AlarmResponse,
  alarmZone,
  type ChoiceFields,
  choiceId,
  type GroupState,
  isAnswer,
  limits,
  type Member,
} from "@social-clock/contract";

import { lastRingIn, ringsIn, timingOf } from "../../../core/ringing/schedule";
import { dayMs, daysBetween } from "../../../core/time/dates";
import { timeOfDay } from "../../../core/time/format";
import { instantOf } from "../../../core/time/zones";
import { getOptOutReason, type RosterEntry, sortByStatus } from "./entry";
import { getMemberReadiness } from "./readiness";
import { getAlarmResponses, isUndatedRing } from "./responses";

interface LastRing {
  /** The latest instant at which the alarm was due for any member. */
  dueAt: number;
  entries: RosterEntry[];
}

const statusByAction = {
  up: "up",
  dismissed: "stopped",
  snoozed: "snoozed",
  missed: "missed",
} as const;

/** Before `alarm.updatedAt`, the time, skips or pause may have differed, so `responses` supply those rings. */
function findLatestSlot(
  alarm: Alarm,
  members: Member[],
  responses: AlarmResponse[],
  now: number,
) {
  const zones = [...new Set(members.map(({ zone }) => zone))];
  const scheduledSlots = zones
    .flatMap((zone) => lastRingIn(alarm, zone, now) ?? [])
    .filter(({ dueAt }) => dueAt > alarm.updatedAt);
  const [latest] = [...scheduledSlots, ...responses].sort(
    (a, b) => daysBetween(a.date, b.date) || b.dueAt - a.dueAt,
  );
  return latest;
}

/** A snooze also ends, with no further response, at `groupAnswer` or when the member switches the alarm off. */
function buildResponseEntry(
  member: Member,
  { action, at, dueAt }: AlarmResponse,
  choice: ChoiceFields | undefined,
  groupAnswer: AlarmResponse | undefined,
): RosterEntry {
  const entry = { member, status: statusByAction[action], at };
  if (action !== "snoozed") return entry;
  if (groupAnswer && dueAt <= groupAnswer.dueAt)
    return { ...entry, reason: "answeredByOther" };
  if (choice?.ringsForMe === false)
    return { member, status: "optedOut", reason: "switchedOff" };
  return entry;
}

/**
 * Each member's status after the alarm's latest ring, or null if there was none within
 * `limits.snapshotDays`. `now` is on the server's clock.
 */
export function getLastRing(
  alarm: Alarm,
  members: Member[],
  group: GroupState,
  now: number,
): LastRing | null {
  const alarmResponses = getAlarmResponses(group, alarm);
  const slot = findLatestSlot(alarm, members, alarmResponses, now);
  if (!slot || now - slot.dueAt >= limits.snapshotDays * dayMs) return null;

  // A device that had not received a new time responds with the old `wallTime`.
  const responses = alarmResponses
    .filter(
      (response) =>
        response.date === slot.date || isUndatedRing(alarm, response),
    )
    .filter(
      ({ wallTime, dueAt }) =>
        wallTime === slot.wallTime || dueAt >= alarm.setAt,
    )
    .sort((a, b) => b.dueAt - a.dueAt);
  const groupAnswer =
    alarm.responseMode === "together"
      ? responses.find((response) => isAnswer(response) && !response.onlyMe)
      : undefined;

  const entries = members.flatMap((member): RosterEntry | [] => {
    const choice = group.choices[choiceId(alarm.id, member.id)];
    const response = responses.find(({ profileId }) => profileId === member.id);
    if (response)
      return buildResponseEntry(member, response, choice, groupAnswer);

    const memberDate = isUndatedRing(alarm, slot)
      ? timingOf(alarm, member.zone).date
      : null;
    const date = memberDate ?? slot.date;
    const reason = getOptOutReason(choice, date);
    if (reason) return { member, status: "optedOut", reason };
    const [nextRing] = ringsIn(alarm, member.zone, now, 1);
    if (nextRing && nextRing.date <= date)
      return { member, status: "notDue", at: nextRing.dueAt };

    const dueAt = instantOf(
      date,
      timeOfDay(slot.wallTime),
      alarmZone(alarm, member.zone),
    );
    const wasSetAfterDue = dueAt <= alarm.setAt && slot.dueAt > alarm.setAt;
    if (wasSetAfterDue || dueAt < member.joinedAt || dueAt > now) return [];
    const wasHeld =
      dueAt > alarm.setAt &&
      getMemberReadiness(alarm, member, group, now).status === "held";
    if (wasHeld) return { member, status: "held", reason: "held" };
    return groupAnswer && dueAt <= groupAnswer.dueAt
      ? { member, status: "notHeard", reason: "answeredByOther" }
      : { member, status: "notHeard" };
  });
  return entries.length > 0
    ? { dueAt: slot.dueAt, entries: sortByStatus(entries) }
    : null;
}
