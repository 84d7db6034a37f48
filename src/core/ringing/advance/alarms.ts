import { type Alarm, wallTimeOf } from "@social-clock/contract";
import equal from "fast-deep-equal";

import type { ArmedAlarm, Slot } from "../../../models/Ledger";
import { alarmsOf } from "../../sync/view";
import { dayMs } from "../../time/dates";
import { instantOf } from "../../time/zones";
import { settlingAnswer } from "../answers";
import { readPayload } from "../ids";
import { alarmRing, alarmRingId, reduce } from "../occurrence";
import { lateLimitMs, ringsAhead } from "../rules";
import { isSameTime, type Schedule } from "../schedule";
import { activeRings } from "../selectors";
import {
  comingSlots,
  counterpartOf,
  eveOf,
  getSlotDueAt,
  isOwed,
  mySlots,
  type Standing,
  standingOf,
} from "../standing";
import { enter, type Turn } from "./turn";

/** My own change of time ends a ring or snooze of the old one. */
function endRetimed(
  { state, draft, now, steady }: Turn,
  { alarm, timing }: Standing,
  armed: ArmedAlarm,
) {
  if (!timing || !armed.timing || isSameTime(timing, armed.timing)) return;
  // An older `setAt` is a refused edit going back.
  const mine =
    alarm.updatedBy === state.profile?.id && timing.setAt >= armed.timing.setAt;
  if (alarm.groupId && !mine) return;
  const newTime = { wallTime: wallTimeOf(timing), pinnedTo: timing.pinnedTo };
  for (const ring of activeRings(state)) {
    if (ring.sourceId !== alarm.id || !ring.slot) continue;
    if (ring.id !== alarmRingId(alarm.id, { ...ring.slot, ...newTime }))
      enter(
        draft,
        reduce(ring, { type: "close", outcome: "withdrawn", at: steady }),
        now,
      );
  }
}

/** Whether a ring was still to come when it was set, here or for its editor. If not, nobody meant it to ring. */
function wasMeant(
  { state }: Turn,
  alarm: Alarm,
  schedule: Schedule,
  slot: Slot,
): boolean {
  const editor =
    state.groups[alarm.groupId ?? ""]?.members[alarm.updatedBy ?? ""];
  const zone =
    editor && editor.id !== state.profile?.id ? editor.zone : schedule.zone;
  return (
    alarm.setAt <
    Math.max(slot.dueAt, instantOf(slot.date, schedule, slot.pinnedTo ?? zone))
  );
}

/** The rings from the date of `first` up to now: that one, and those of the last week. */
function slotsSince(
  { state, now }: Turn,
  standing: Standing,
  schedule: Schedule,
  first: Pick<Slot, "date">,
) {
  const { kept } = standing;
  // In a zone further east, later dates can precede the kept ring. They were never armed.
  const from =
    kept?.date === first.date
      ? getSlotDueAt(state, kept) - 1
      : eveOf(schedule, first.date);
  const [earliest] = mySlots(state, standing, from, 1);
  if (!earliest || earliest.dueAt > now) return [];
  const lately = Math.max(earliest.dueAt, now - ringsAhead * dayMs);
  return [earliest, ...mySlots(state, standing, lately, ringsAhead + 1)].filter(
    ({ dueAt }) => dueAt <= now,
  );
}

/** What became of the awaited ring: those that are due, and one that keeps its old time. */
function follow(
  turn: Turn,
  standing: Standing,
  awaited: Slot | null,
): { due: Slot[]; kept: Slot | null } {
  const { alarm, schedule, changed, kept } = standing;
  const nothing = { due: [], kept };
  if (!schedule) return nothing;
  const isRecent = ({ dueAt }: Slot) =>
    dueAt <= turn.now && turn.now - dueAt < lateLimitMs;

  if (!awaited) {
    // A one-off of my own was armed when I saved it, even if the ledger's write was lost.
    const { date } = schedule;
    const only =
      changed && date && !alarm.groupId && counterpartOf(schedule, { date });
    if (!only || only.dueAt <= alarm.setAt || !isRecent(only)) return nothing;
    // The process may also have died before it scheduled the ring.
    if (isOwed(turn.state, standing, only))
      turn.unarmed.add(alarmRingId(alarm.id, only));
    return { due: [only], kept };
  }
  if (
    !changed ||
    (awaited.wallTime === wallTimeOf(schedule) &&
      awaited.pinnedTo === schedule.pinnedTo)
  )
    return { due: slotsSince(turn, standing, schedule, awaited), kept };

  const moved = counterpartOf(schedule, awaited);
  if (!moved || moved.dueAt > turn.now) return nothing;
  if (
    !wasMeant(turn, alarm, schedule, moved) ||
    !isOwed(turn.state, standing, moved)
  )
    return nothing;
  if (isRecent(moved)) {
    turn.unarmed.add(alarmRingId(alarm.id, moved));
    return { due: [moved], kept };
  }
  return {
    due: slotsSince(turn, { ...standing, kept: awaited }, schedule, awaited),
    kept: awaited,
  };
}

/** An entry that fires proves that its ring was armed, whatever the ledger has lost. */
function proven(turn: Turn, standing: Standing): Slot[] {
  const { alarm, schedule } = standing;
  return turn.fired.flatMap((entry) => {
    const slot =
      entry.alert.target.startsWith(alarm.id) && readPayload(entry)?.slot;
    if (!slot || !schedule) return [];
    return slotsSince(turn, standing, schedule, slot).filter(
      (due) =>
        alarmRingId(alarm.id, due) === entry.alert.target &&
        turn.now - due.dueAt < lateLimitMs,
    );
  });
}

/** A ring that was answered before it could sound here is entered all the same, so that the user learns why. */
function enterIfSettled(
  { state, draft, now }: Turn,
  { alarm, schedule }: Standing,
  slot: Slot,
) {
  if (!schedule || !settlingAnswer(state, alarm, schedule, slot)) return;
  const ring = alarmRing(state, alarm, slot);
  if (!state.ledger.occurrences[ring.id]) enter(draft, ring, now);
}

/** True if `slot` is recorded as missed and is too late to ring. A past kept slot can be due in every step. */
function isAlreadyMissed(
  { state, now }: Turn,
  alarm: Alarm,
  slot: Slot,
): boolean {
  const known = state.ledger.occurrences[alarmRingId(alarm.id, slot)];
  return (
    known?.state === "missed" &&
    known.dueAt === slot.dueAt &&
    now - slot.dueAt >= lateLimitMs
  );
}

function advanceAlarm(turn: Turn, alarm: Alarm) {
  const { state, draft, now } = turn;
  const armed = state.ledger.alarms[alarm.id];
  const standing = standingOf(state, alarm);
  if (armed && standing.changed) endRetimed(turn, standing, armed);

  if (armed?.awaited) enterIfSettled(turn, standing, armed.awaited);

  const { due, kept } = follow(turn, standing, armed?.awaited ?? null);
  standing.kept = kept;
  for (const slot of due.concat(proven(turn, standing)))
    if (isOwed(state, standing, slot) && !isAlreadyMissed(turn, alarm, slot))
      enter(draft, alarmRing(state, alarm, slot), now);

  const { timing, held, spent } = standing;
  const [awaited = null] = comingSlots(state, standing, now, 1);
  const confirmed = state.groups[alarm.groupId ?? ""]?.alarms[alarm.id];
  const isQueued = confirmed && confirmed.version !== alarm.version;
  const next = {
    timing,
    heldSetAt: held ? alarm.setAt : null,
    confirmedTiming: armed && isQueued ? armed.confirmedTiming : timing,
    awaited,
    kept,
    spent,
  };
  if (!equal(armed, next)) draft.ledger.alarms[alarm.id] = next;
}

/** Takes in edits, and enters each alarm's ring that has fallen due. */
export function advanceAlarms(turn: Turn): void {
  const alarms = alarmsOf(turn.state);
  for (const alarm of Object.values(alarms)) advanceAlarm(turn, alarm);
  for (const id of Object.keys(turn.state.ledger.alarms))
    if (!alarms[id] && !turn.isUnread(id)) delete turn.draft.ledger.alarms[id];
}
