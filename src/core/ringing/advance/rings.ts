import equal from "fast-deep-equal";

import type { Occurrence, Outcome } from "../../../models/Ledger";
import { alarmsOf, countdownsOf } from "../../sync/view";
import { hasAnswerMarker } from "../answerMarkers";
import { settlingAnswer } from "../answers";
import { endsOf } from "../countdownEnds";
import { entryIdOf } from "../ids";
import {
  alarmDetails,
  isActive,
  type OccurrenceEvent,
  reduce,
} from "../occurrence";
import {
  appMakesSound,
  isPermitted,
  lateLimitMs,
  ringTimeoutMs,
} from "../rules";
import { activeRings, hasLeft } from "../selectors";
import { standingOf } from "../standing";
import { enter, type Moment, setNotice, type Turn } from "./turn";

/** Where only the OS can make a sound, a ring that it does not hold is given to it this far ahead. */
const handOverMs = 3000;

/** The ring as its alarm or countdown now stands: edited, withdrawn, or answered elsewhere. */
function withSource(turn: Turn, ring: Occurrence): Occurrence {
  const { state, draft, steady: at } = turn;
  const close = (outcome: Outcome, by?: string) =>
    reduce(ring, { type: "close", outcome, by, at });
  const alarm = alarmsOf(state)[ring.sourceId];
  const countdown = countdownsOf(state)[ring.sourceId];

  if (hasAnswerMarker(turn.listed, ring))
    return reduce(ring, {
      type: "answer",
      outcome: "dismissed",
      onlyMe: true,
      at: Math.min(at, ring.at),
    });
  if (countdown) {
    const ends = endsOf(state, countdown);
    // A pause that is heard of only now leaves this phone its one ring.
    const pausedLate =
      countdown.groupId &&
      countdown.state === "paused" &&
      !hasLeft(state, countdown.id);
    if (pausedLate || ends.some((end) => end.ring.id === ring.id)) return ring;
    return close(
      countdown.groupId && ends.length > 0 ? "extended" : "withdrawn",
    );
  }
  if (!alarm)
    return ring.kind === "test" || ring.orphan || turn.isUnread(ring.sourceId)
      ? ring
      : close("withdrawn");

  const { schedule } = standingOf(state, alarm);
  if (!schedule) return close("withdrawn");
  const answer =
    ring.slot &&
    settlingAnswer(state, alarm, schedule, { ...ring.slot, dueAt: ring.dueAt });
  if (!answer) return { ...ring, ...alarmDetails(alarm), orphan: false };

  const { profileId } = answer;
  if (profileId === state.profile?.id || !alarm.groupId)
    return close("answeredElsewhere");
  const id = `${alarm.id}:answered`;
  setNotice(draft, id, {
    id,
    at: turn.now,
    type: "answeredByOther",
    label: alarm.label,
    groupId: alarm.groupId,
    profileId,
    action: answer.action === "up" ? "up" : "dismissed",
  });
  return close("answeredByOther", profileId);
}

/** When an unanswered ring gives up, on the steady clock. AlarmKit's is timed only while the app is on screen. */
export function deadlineOf(
  ring: Occurrence,
  { rungBy, onScreenMs }: Moment,
  steady: number,
): number {
  if (rungBy !== "system") return ring.at + ringTimeoutMs;
  const shownAt =
    onScreenMs === null ? Infinity : Math.max(ring.at, steady - onScreenMs);
  return Math.min(shownAt + ringTimeoutMs, ring.at + lateLimitMs);
}

function wasOff(
  { ledger, clockAnchor }: Turn["state"],
  { at }: Occurrence,
): boolean {
  return ledger.bootId !== clockAnchor.bootId && at < clockAnchor.steadyAtBoot;
}

function wasSoundedByOs(
  { state, rungBy, listed, fired, unarmed, now, onScreenMs }: Turn,
  ring: Occurrence,
): boolean {
  if (rungBy === "app" || wasOff(state, ring) || unarmed.has(ring.id))
    return false;
  // AlarmKit lists an entry while it rings; a notification leaves the list when it is delivered.
  if (rungBy === "system")
    return listed.some(
      (entry) =>
        entry.kind === "ring" &&
        entry.alert.target === ring.id &&
        entry.at <= now,
    );
  // A notification that is delivered to the foreground app makes no sound.
  const silentEntries =
    onScreenMs === null
      ? listed.filter(({ at }) => at > now)
      : [...listed, ...fired];
  return (
    isPermitted(state.live.permissions, rungBy) &&
    !silentEntries.some(({ id }) => id === entryIdOf(ring))
  );
}

function whyMissed({ state, rungBy }: Turn, ring: Occurrence): Outcome {
  if (wasOff(state, ring)) return "phoneOff";
  if (!isPermitted(state.live.permissions, rungBy)) return "noPermission";
  return ring.soundedAt === null ? "passedOver" : "unanswered";
}

/** What time alone does to a ring next, if that is already due. */
function dueEvent(turn: Turn, ring: Occurrence): OccurrenceEvent | null {
  const { steady, rungBy, onScreenMs } = turn;
  if (ring.state === "ringing") {
    const at = deadlineOf(ring, turn, steady);
    if (at > steady) return null;
    return at - ring.at < lateLimitMs
      ? { type: "timeout", at }
      : { type: "miss", outcome: "unanswered", at };
  }
  if (!isActive(ring) || ring.at > steady) return null;
  if (wasSoundedByOs(turn, ring)) return { type: "sound", at: ring.at };
  if (steady - ring.at >= lateLimitMs)
    return { type: "miss", outcome: whyMissed(turn, ring), at: steady };
  return {
    type: "sound",
    at: appMakesSound(rungBy, onScreenMs !== null)
      ? steady
      : steady + handOverMs,
  };
}

/** Brings every ring that is under way up to the present. */
export function advanceRings(turn: Turn): void {
  for (const before of activeRings(turn.state)) {
    let ring = withSource(turn, before);
    for (
      let event = dueEvent(turn, ring);
      event;
      event = dueEvent(turn, ring)
    ) {
      // The app was not there when it sounded, so the OS was given no snooze to follow it.
      if (event.type === "sound") turn.unarmed.add(ring.id);
      ring = reduce(ring, event);
    }
    if (!equal(before, ring)) enter(turn.draft, ring, turn.now);
  }
}
