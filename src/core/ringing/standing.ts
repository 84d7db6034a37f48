import {
  type Alarm,
  type Choice,
  choiceId,
  isFor,
} from "@social-clock/contract";
import equal from "fast-deep-equal";

import type { ArmedAlarm, Slot } from "../../models/Ledger";
import type { State } from "../../models/State";
import { groupsOf } from "../sync/view";
import { dayMs } from "../time/dates";
import { timeOfDay } from "../time/format";
import { instantOf } from "../time/zones";
import { settlingAnswer } from "./answers";
import { toWall } from "./clocks";
import { alarmRingId, isActive } from "./occurrence";
import { isHeld } from "./quietHours";
import { repeatGuardMs } from "./rules";
import { type Schedule, scheduleOf, slotsAfter, timingOf } from "./schedule";

/** How an alarm stands on this phone. It is right even before the ledger has caught up with an edit. */
export interface Standing extends Pick<
  ArmedAlarm,
  "timing" | "kept" | "spent"
> {
  alarm: Alarm;
  /** Its newest time waits for my yes, and `timing` is the old one. */
  held: boolean;
  /** Null when it does not ring for me. */
  schedule: Schedule | null;
  /** The ledger holds another timing, or none. */
  changed: boolean;
}

export function myChoice(state: State, alarm: Alarm): Choice | undefined {
  return alarm.groupId && state.profile
    ? groupsOf(state)[alarm.groupId]?.choices[
        choiceId(alarm.id, state.profile.id)
      ]
    : undefined;
}

export function isForMe({ profile }: State, alarm: Alarm): boolean {
  return !alarm.groupId || !profile || isFor(alarm, profile.id);
}

export function standingOf(state: State, alarm: Alarm): Standing {
  const { zone } = state.live;
  const armed = state.ledger.alarms[alarm.id];
  const offered = timingOf(alarm, zone, armed?.timing);
  // The time of an inactive alarm is not accepted, so quiet hours apply when it becomes active.
  const isInactive =
    alarm.groupId !== null && !(alarm.enabled && isForMe(state, alarm));
  const held = !isInactive && isHeld(state, alarm, offered);
  const timing =
    held || isInactive ? (armed?.confirmedTiming ?? null) : offered;
  const same = armed && equal(armed.timing, timing) ? armed : null;
  return {
    alarm,
    timing,
    held,
    changed: !same,
    kept: same && same.kept,
    spent: same && same.spent,
    schedule:
      timing && !isInactive
        ? scheduleOf(alarm, timing, zone, myChoice(state, alarm))
        : null,
  };
}

/** The last instant before a date begins in the schedule's zone. */
export function eveOf(schedule: Schedule, date: string): number {
  return instantOf(date, { hour: 0, minute: 0 }, schedule.zone) - 1;
}

/** The ring that the schedule has in place of `old`: a one-off's only one, or that of the same date. */
export function counterpartOf(
  schedule: Schedule,
  old: Pick<Slot, "date">,
): Slot | undefined {
  const date = schedule.date ?? old.date;
  return slotsAfter(schedule, eveOf(schedule, date), 1).find(
    (slot) => slot.date === date,
  );
}

/** `slot.dueAt`, recomputed for the phone's current zone. */
export function getSlotDueAt(
  { live }: State,
  { date, wallTime, pinnedTo }: Slot,
): number {
  return instantOf(date, timeOfDay(wallTime), pinnedTo ?? live.zone);
}

/** The schedule's rings, with a kept one in place of its counterpart. */
export function mySlots(
  state: State,
  { schedule, kept, spent }: Standing,
  afterMs: number,
  count: number,
): Slot[] {
  if (!schedule || spent === "sounded") return [];
  const replaced = kept && counterpartOf(schedule, kept);
  if (!replaced) return slotsAfter(schedule, afterMs, count);
  const dueAt = getSlotDueAt(state, kept);
  return slotsAfter(schedule, afterMs, count + 1)
    .filter(({ date }) => date !== replaced.date)
    .concat(dueAt > afterMs ? { ...kept, dueAt } : [])
    .sort((a, b) => a.dueAt - b.dueAt)
    .slice(0, count);
}

/** False for a ring that is under way, has sounded lately, or has been answered. */
export function isOwed(
  state: State,
  { alarm, schedule }: Standing,
  slot: Slot,
): boolean {
  const known = state.ledger.occurrences[alarmRingId(alarm.id, slot)];
  if (!schedule || (known && isActive(known))) return false;
  const soundedAt = known?.soundedAt ?? -Infinity;
  return (
    slot.dueAt >= toWall(state, soundedAt) + repeatGuardMs &&
    !settlingAnswer(state, alarm, schedule, slot)
  );
}

export function comingSlots(
  state: State,
  standing: Standing,
  now: number,
  count: number,
): Slot[] {
  const slots = mySlots(state, standing, now, count);
  const owed = slots.filter(
    (slot) => slot.dueAt > now + dayMs || isOwed(state, standing, slot),
  );
  const last = slots[count - 1];
  return last && owed.length < count
    ? owed.concat(comingSlots(state, standing, last.dueAt, count - owed.length))
    : owed;
}
