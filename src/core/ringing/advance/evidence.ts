import { limits } from "@social-clock/contract";
import { current, isDraft } from "immer";

import type { Occurrence } from "../../../models/Ledger";
import type { RingEntry, ScheduleEntry } from "../../platform/scheduler";
import { alarmsOf } from "../../sync/view";
import { minuteMs } from "../../time/dates";
import { isAnswerMarker } from "../answerMarkers";
import { toSteady } from "../clocks";
import { readPayload } from "../ids";
import { reduce } from "../occurrence";
import { repeatGuardMs, ringTimeoutMs } from "../rules";
import { ringingNow } from "../selectors";
import { enter, type Moment, type Turn } from "./turn";

/** Native code and the core each work out a snooze's end from their own reading of the clock. */
const slackMs = 5000;

function held({ draft }: Turn, id: string): Occurrence | undefined {
  const ring = draft.ledger.occurrences[id];
  return isDraft(ring) ? current(ring) : ring;
}

/** On the steady clock. The OS fires at `dueAt` on the wall clock, which may have been set since `at` was computed. */
function getLatestStartAt({ state }: Turn, { at, dueAt }: Occurrence): number {
  return Math.max(at, toSteady(state, dueAt));
}

/** Taking a record twice changes nothing, as the app may die before the OS has forgotten it. */
function takeRecord(turn: Turn, record: Moment["records"][number]) {
  const described = readPayload(record);
  if (!described) return;
  const at = toSteady(turn.state, Math.min(record.at, turn.now));
  const known = held(turn, described.id);
  // The alarm may have moved into or out of a group since its entry was scheduled.
  const { groupId } = alarmsOf(turn.state)[described.sourceId] ?? described;
  let ring =
    known && at - (known.soundedAt ?? known.at) < repeatGuardMs
      ? known
      : { ...described, groupId, orphan: turn.isUnread(described.sourceId) };

  // The backstop also records "missed" for a ring that was too late to sound. `advanceRings` determines that outcome.
  if (record.outcome === "missed" && ring.soundedAt === null) return;
  if (record.outcome === "stopped") {
    const onlyMe = turn.rungBy !== "app";
    // AlarmKit records only the stop, but `repeatGuardMs` counts from the start of the ring.
    if (ring.soundedAt === null)
      ring = reduce(ring, {
        type: "sound",
        at: Math.min(at, getLatestStartAt(turn, ring)),
      });
    ring = reduce(ring, { type: "answer", outcome: "dismissed", onlyMe, at });
  } else if (ring.soundedAt === null || ring.at <= at + slackMs) {
    const began = record.outcome === "sounded" ? at : Math.min(at, ring.at);
    ring = reduce(ring, { type: "sound", at: began });
    if (record.outcome === "snoozed")
      ring = reduce(ring, { type: "snooze", at });
    if (record.outcome === "missed")
      ring = reduce(ring, { type: "miss", outcome: "unanswered", at });
  }
  if (ring !== known) enter(turn.draft, ring, turn.now);
}

/** An entry rings by itself when the state cannot vouch for it: it was not read, or a snooze was never stored. */
function takeFired(turn: Turn, entry: RingEntry) {
  const described = readPayload(entry);
  if (!described) return;
  const known = held(turn, described.id);
  if (!known && (turn.blind || turn.isUnread(described.sourceId))) {
    const at = toSteady(turn.state, entry.at);
    return enter(turn.draft, { ...described, at, orphan: true }, turn.now);
  }
  if (described.state !== "snoozed" || described.at > turn.steady) return;
  const snoozesRung = known
    ? known.snoozes - Number(known.state === "snoozed")
    : 0;
  if (!known || (known.state !== "answered" && described.snoozes > snoozesRung))
    enter(turn.draft, described, turn.now);
}

/** True if `occurrence` is the automatic snooze that is scheduled in advance, and its ring is still to time out. */
function isPendingAutoSnooze(turn: Turn, occurrence: Occurrence): boolean {
  if (occurrence.state !== "snoozed") return false;
  const snoozedAt = occurrence.at - occurrence.snoozeMin * minuteMs;
  const known = held(turn, occurrence.id);
  return (
    snoozedAt > turn.steady ||
    (known?.state === "ringing" && snoozedAt === known.at + ringTimeoutMs)
  );
}

/** Restores a snooze that an earlier process scheduled but could not store, before the reconciler removes `entry`. */
function restoreUnstoredSnooze(turn: Turn, entry: ScheduleEntry) {
  if (entry.kind === "notification" || !entry.payload) return;
  // Most entries are first rings, whose payloads need not be parsed.
  if (entry.kind === "ring" && entry.alert.snoozesLeft === limits.snoozes)
    return;
  const occurrence = readPayload({ payload: entry.payload });
  if (!occurrence || turn.steady - occurrence.at >= repeatGuardMs) return;
  if (isAnswerMarker(entry) || isPendingAutoSnooze(turn, occurrence)) return;
  const known = held(turn, occurrence.id);
  const orphan = turn.isUnread(occurrence.sourceId);
  if (known?.state !== "answered" && occurrence.snoozes > (known?.snoozes ?? 0))
    enter(turn.draft, { ...occurrence, orphan }, turn.now);
}

/** Enters the alarm ring of an answer marker, for `advanceRings` to answer. After a zone or clock change it may no longer be due. */
function restoreMarkedRing(turn: Turn, marker: ScheduleEntry) {
  if (marker.kind !== "wake" || !marker.payload) return;
  const occurrence = readPayload({ payload: marker.payload });
  if (occurrence?.slot && !held(turn, occurrence.id))
    enter(
      turn.draft,
      { ...occurrence, state: "ringing", outcome: null },
      turn.now,
    );
}

/** AlarmKit has sounded a listed entry whose time is past, even if the zone has changed since it was added. */
function enterSystemRing(turn: Turn, entry: RingEntry) {
  const occurrence = readPayload(entry);
  // The ledger may have pruned an older occurrence.
  const isRecent = turn.now - entry.at < repeatGuardMs;
  if (!occurrence || !isRecent || held(turn, occurrence.id)) return;
  // A timer follows the steady clock. Its entry can be past only because the wall clock was set forward.
  if (!occurrence.slot && occurrence.at > turn.steady) return;
  const at = toSteady(turn.state, entry.at);
  const orphan = turn.isUnread(occurrence.sourceId);
  const soundedAt = occurrence.soundedAt ?? at;
  enter(turn.draft, { ...occurrence, at, soundedAt, orphan }, turn.now);
}

/** A late ring is stored as ringing before AlarmKit has it. If the process died in between, it is still due. */
function resetUnscheduledLateRing(turn: Turn, id: string) {
  const ring = held(turn, id);
  if (ring?.state !== "ringing" || ring.lateMs === 0 || ring.snoozes > 0)
    return;
  const isListed = turn.listed.some(
    (entry) =>
      entry.kind === "ring" &&
      entry.alert.target === id &&
      toSteady(turn.state, entry.at) <= ring.at + slackMs,
  );
  if (isListed) return;
  const at = ring.at - ring.lateMs;
  enter(
    turn.draft,
    { ...ring, state: "scheduled", at, soundedAt: null, lateMs: 0 },
    turn.now,
  );
}

/** Takes in what the OS has done since the last step. */
export function takeEvidence(turn: Turn): void {
  for (const record of turn.records) takeRecord(turn, record);
  for (const entry of turn.fired) takeFired(turn, entry);
  for (const entry of [...turn.listed, ...turn.firedWakes])
    restoreUnstoredSnooze(turn, entry);
  for (const marker of turn.listed.filter(isAnswerMarker))
    restoreMarkedRing(turn, marker);
  if (turn.rungBy !== "system") return;
  if (turn.isFirstStep)
    for (const { id } of ringingNow(turn.state))
      resetUnscheduledLateRing(turn, id);
  for (const entry of turn.listed)
    if (entry.kind === "ring" && entry.at <= turn.now)
      enterSystemRing(turn, entry);
}
