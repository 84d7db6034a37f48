import { limits } from "@social-clock/contract";
import { current, isDraft } from "immer";

import type { Occurrence } from "../../../models/Ledger";
import type { RingEntry, ScheduleEntry } from "../../platform/scheduler";
import { minuteMs } from "../../time/dates";
import { toSteady } from "../clocks";
import { readPayload } from "../ids";
import { reduce } from "../occurrence";
import { repeatGuardMs, ringTimeoutMs } from "../rules";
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
  let ring =
    known && at - (known.soundedAt ?? known.at) < repeatGuardMs
      ? known
      : { ...described, orphan: turn.isUnread(described.sourceId) };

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

/** Restores a snooze that an earlier process scheduled but could not store, before the reconciler removes `entry`. */
function restoreUnstoredSnooze(turn: Turn, entry: ScheduleEntry) {
  if (entry.kind === "notification" || !entry.payload) return;
  const occurrence = readPayload({ payload: entry.payload });
  if (!occurrence || turn.steady - occurrence.at >= repeatGuardMs) return;
  const known = held(turn, occurrence.id);
  const orphan = turn.isUnread(occurrence.sourceId);
  if (known?.state !== "answered" && occurrence.snoozes > (known?.snoozes ?? 0))
    enter(turn.draft, { ...occurrence, orphan }, turn.now);
}

/** True for the automatic snooze that is scheduled when a ring starts, if that ring is still to time out in the ledger. */
function isPendingAutoSnooze(turn: Turn, entry: RingEntry): boolean {
  const occurrence = readPayload(entry);
  if (occurrence?.state !== "snoozed") return false;
  const snoozedAt = occurrence.at - occurrence.snoozeMin * minuteMs;
  const known = held(turn, occurrence.id);
  return (
    snoozedAt > turn.steady ||
    (known?.state === "ringing" && snoozedAt === known.at + ringTimeoutMs)
  );
}

/** On Android a ring ends with its process, so its automatic snooze applies. On iOS the ring continues. */
function listRestorableEntries(turn: Turn): ScheduleEntry[] {
  if (turn.rungBy === "app") return [...turn.listed, ...turn.firedWakes];
  return turn.listed.filter(
    (entry) =>
      entry.kind === "ring" &&
      entry.alert.snoozesLeft < limits.snoozes &&
      !isPendingAutoSnooze(turn, entry),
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

/** Takes in what the OS has done since the last step. */
export function takeEvidence(turn: Turn): void {
  for (const record of turn.records) takeRecord(turn, record);
  for (const entry of turn.fired) takeFired(turn, entry);
  for (const entry of listRestorableEntries(turn))
    restoreUnstoredSnooze(turn, entry);
  if (turn.rungBy !== "system") return;
  for (const entry of turn.listed)
    if (entry.kind === "ring" && entry.at <= turn.now)
      enterSystemRing(turn, entry);
}
