import { type Episode, getEarliestStartAt, mayBeEnded } from "../episodes";
import {
  canRing,
  type CheckContext,
  getInterval,
  hasUnobservedClockChange,
} from "../frame";
import {
  maxSnoozeCount,
  minuteMs,
  onTimeToleranceMs,
  ringTimeoutMs,
} from "../tolerances";
import { getDeadline } from "./missingRings";

interface Snooze {
  description: string;
  /** The snooze started between these two times. They differ if a fault may have lost or delayed it. */
  earliestAt: number;
  latestAt: number;
}

function listSnoozes(
  { frames, phone }: CheckContext,
  { sounds, presses }: Episode,
): Snooze[] {
  const snoozes: Snooze[] = [];
  for (const { at } of presses.filter(({ action }) => action === "snooze")) {
    if (!getInterval(frames, at).faults.includes("processDeath"))
      snoozes.push({
        description: "snooze rings on time",
        earliestAt: at,
        latestAt: at,
      });
    else if (phone.isAndroid)
      snoozes.push({
        description: "snooze survives process death",
        earliestAt: at,
        latestAt: at + ringTimeoutMs,
      });
  }

  // An iPhone runs no app code when a ring times out.
  const timeoutAt = sounds[0].from + ringTimeoutMs;
  if (phone.isAndroid && !presses.some(({ at }) => at <= timeoutAt))
    snoozes.push({
      description: "unanswered alarm snoozes itself",
      earliestAt: getEarliestStartAt(frames, sounds[0]) + ringTimeoutMs,
      latestAt: timeoutAt,
    });

  // Without a fault, each further sound is one snooze.
  for (const { from, until } of sounds.slice(1, maxSnoozeCount)) {
    const { faults } = getInterval(frames, sounds[0].from, until);
    if (phone.isAndroid && faults.length === 0 && until - from >= ringTimeoutMs)
      snoozes.push({
        description: "unanswered snooze snoozes itself",
        earliestAt: until,
        latestAt: until,
      });
  }
  return snoozes;
}

function checkSnooze(
  context: CheckContext,
  episode: Episode,
  { description, earliestAt, latestAt }: Snooze,
) {
  const { frames, trace } = context;
  const { sourceId, key, sounds, presses } = episode;
  const lengthsMs = getInterval(frames, sounds[0].from, latestAt)
    .listSchedules(sourceId)
    .flatMap(({ alarm }) => (alarm ? alarm.snoozeMin * minuteMs : []));
  if (lengthsMs.length === 0) return;

  const expectedAt = earliestAt + Math.min(...lengthsMs);
  const deadline = getDeadline(context, latestAt + Math.max(...lengthsMs));
  const sinceFirstSound = getInterval(frames, sounds[0].from, deadline);
  const isSnoozeRequired =
    deadline <= trace.until &&
    !presses.some(
      ({ at, action }) =>
        (at > earliestAt || action !== "snooze") && at <= deadline,
    ) &&
    !mayBeEnded(frames, episode, deadline) &&
    !hasUnobservedClockChange(sinceFirstSound) &&
    getInterval(frames, expectedAt, deadline).frames.every(canRing);
  if (!isSnoozeRequired) return;

  // After a fault, the app may have resumed the ring instead of waiting for the snooze.
  const soundsFrom =
    sinceFirstSound.faults.length > 0
      ? earliestAt
      : expectedAt - onTimeToleranceMs;
  context.count(`checked: ${description}`);
  if (!sounds.some(({ from, until }) => until > soundsFrom && from <= deadline))
    context.fail(
      "missing snooze",
      expectedAt,
      `${description}: ${sourceId}:${key}`,
    );
}

export function checkSnoozes(context: CheckContext, episode: Episode): void {
  for (const snooze of listSnoozes(context, episode))
    checkSnooze(context, episode, snooze);
}
