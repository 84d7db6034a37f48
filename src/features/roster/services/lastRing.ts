import {
  type Alarm,
  type AlarmResponse,
  alarmZone,
  choiceId,
  type GroupState,
  isAnswer,
  limits,
  type Member,
} from "@social-clock/contract";

import { lastRingIn, ringsIn } from "../../../core/ringing/schedule";
import { dayMs, daysBetween } from "../../../core/time/dates";
import { timeOfDay } from "../../../core/time/format";
import { instantOf } from "../../../core/time/zones";
import {
  createIndex,
  getOptOutReason,
  type RosterEntry,
  sortByStatus,
} from "./entry";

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

const indexResponsesByAlarm = createIndex(
  (response: AlarmResponse) => response.alarmId,
);

/** The schedule only covers rings since `alarm.setAt`, so `responses` supply the earlier ones. */
function findLatestSlot(
  alarm: Alarm,
  members: Member[],
  responses: AlarmResponse[],
  now: number,
) {
  const zones = [...new Set(members.map(({ zone }) => zone))];
  const scheduledSlots = zones.flatMap(
    (zone) => lastRingIn(alarm, zone, now) ?? [],
  );
  const [latest] = [...scheduledSlots, ...responses].sort(
    (a, b) => daysBetween(a.date, b.date) || b.dueAt - a.dueAt,
  );
  return latest;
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
  const alarmResponses = indexResponsesByAlarm(group.responses)[alarm.id] ?? [];
  const slot = findLatestSlot(alarm, members, alarmResponses, now);
  if (!slot || now - slot.dueAt >= limits.snapshotDays * dayMs) return null;

  // A device that had not received a new time responds with the old `wallTime`.
  const responses = alarmResponses
    .filter(({ date }) => date === slot.date)
    .filter(
      ({ wallTime, dueAt }) =>
        wallTime === slot.wallTime || dueAt >= alarm.setAt,
    )
    .sort((a, b) => b.dueAt - a.dueAt);
  const groupAnswer =
    alarm.responseMode === "together" &&
    responses.find((response) => isAnswer(response) && !response.onlyMe);

  const entries = members.flatMap((member): RosterEntry | [] => {
    const response = responses.find(({ profileId }) => profileId === member.id);
    if (response)
      return {
        member,
        status: statusByAction[response.action],
        at: response.at,
      };
    const reason = getOptOutReason(
      group.choices[choiceId(alarm.id, member.id)],
      slot.date,
    );
    if (reason) return { member, status: "optedOut", reason };
    const [nextRing] = ringsIn(alarm, member.zone, now, 1);
    if (nextRing && nextRing.date <= slot.date)
      return { member, status: "notDue", at: nextRing.dueAt };

    const dueAt = instantOf(
      slot.date,
      timeOfDay(slot.wallTime),
      alarmZone(alarm, member.zone),
    );
    const wasSetAfterDue = dueAt <= alarm.setAt && slot.dueAt > alarm.setAt;
    if (wasSetAfterDue || dueAt < member.joinedAt || dueAt > now) return [];
    return groupAnswer && dueAt <= groupAnswer.dueAt
      ? { member, status: "notHeard", reason: "answeredByOther" }
      : { member, status: "notHeard" };
  });
  return entries.length > 0
    ? { dueAt: slot.dueAt, entries: sortByStatus(entries) }
    : null;
}
