import {
  type Episode,
  getEarliestStartAt,
  getTriggerInterval,
  isEndedBy,
  isStaleDelivery,
} from "../episodes";
import {
  type CheckContext,
  getInterval,
  hasUnobservedClockChange,
} from "../frame";
import { findArmedOccurrence } from "../schedule";
import {
  lateLimitMs,
  lateRingDelayMs,
  maxSnoozeCount,
  maxSnoozeMs,
  minuteMs,
  onTimeToleranceMs,
  ringTimeoutMs,
} from "../tolerances";
import type { Sound } from "../trace";

/** Why `sound`, which is not the first of `episode`, must not have started. Null if it is permitted. */
function findRepeatError(
  { frames, phone }: CheckContext,
  episode: Episode,
  sound: Sound,
): string | null {
  const { sourceId, causes, sounds } = episode;
  const presses = episode.presses.filter(
    ({ at }) => at <= sound.from && at < sound.until,
  );
  const sinceFirstSound = getInterval(frames, sounds[0].from, sound.from);

  const isStored = (at: number) =>
    getInterval(frames, at).faults.every(
      (fault) => fault === "storageFailure" && phone.isAndroid,
    );
  if (
    presses.some(
      ({ action, at }) =>
        (action === "dismiss" || action === "up") && isStored(at),
    )
  )
    return "it was answered on this phone";

  const isEnded = getTriggerInterval(frames, sound)
    .listSchedules(sourceId)
    .every((schedule) => causes.every((cause) => isEndedBy(schedule, cause)));
  if (causes.length > 0 && isEnded)
    return "it is switched off or was answered on another phone";

  // A fault can lose the record of a ring, and OS entries follow the wall clock until the app runs.
  const isTimingUncertain =
    sinceFirstSound.faults.length > 0 ||
    hasUnobservedClockChange(
      getInterval(frames, sounds[0].from - ringTimeoutMs, sound.from),
    ) ||
    sounds.some(
      (other) => other.from < sound.from && isStaleDelivery(frames, other),
    );
  if (isTimingUncertain) return null;

  // iOS does not report when a permission was revoked, so the app must assume that the notification was silent.
  const firstAppRun = sinceFirstSound.frames.find(
    ({ at, isReconciled }) => at >= sounds[0].from && isReconciled,
  );
  if (
    sounds[0].by === "notification" &&
    firstAppRun?.device.isPermitted === false
  )
    return null;

  const lastPress = presses.at(-1);
  if (!lastPress && sound.from < sounds[0].from + ringTimeoutMs) return null;
  if (presses.length > maxSnoozeCount)
    return `it was snoozed more than ${maxSnoozeCount} times`;

  const snoozeMinutes = sinceFirstSound
    .listSchedules(sourceId)
    .flatMap(({ alarm }) => alarm?.snoozeMin ?? []);
  const timeoutAt = getEarliestStartAt(frames, sounds[0]) + ringTimeoutMs;
  const earliestAt =
    (lastPress?.at ?? timeoutAt) + Math.min(...snoozeMinutes) * minuteMs;
  return sound.from < earliestAt - onTimeToleranceMs
    ? "no snooze is due"
    : null;
}

/**
 * Without AlarmKit, the app cannot tell whether iOS has sounded a notification. It assumes so, and
 * therefore rings the automatic snooze of an alarm that a fault kept silent.
 */
function isSnoozeOfAssumedRing(
  { frames, phone }: CheckContext,
  { sourceId, key, by, from }: Sound,
): boolean {
  if (phone.isAndroid || by === "system") return false;
  const interval = getInterval(
    frames,
    from - maxSnoozeMs - ringTimeoutMs,
    from,
  );
  const now = from + interval.lastFrame.device.clockOffsetMs;
  return interval.listSchedules(sourceId).some((schedule) => {
    const occurrence = findArmedOccurrence(schedule, key);
    if (!occurrence || !schedule.alarm) return false;
    const snoozeDueAt =
      occurrence.dueAt + ringTimeoutMs + schedule.alarm.snoozeMin * minuteMs;
    return (
      now >= snoozeDueAt && now < snoozeDueAt + lateLimitMs + lateRingDelayMs
    );
  });
}

/** A sound must be the first ring of a due occurrence, its continuation, or a snooze that is due. */
export function checkUnexpectedRings(
  context: CheckContext,
  episode: Episode,
): void {
  const target = `${episode.sourceId}:${episode.key}`;
  for (const sound of episode.sounds) {
    if (isStaleDelivery(context.frames, sound)) {
      context.count(
        "excused: iOS delivered a past entry at power-on or a clock change",
      );
      continue;
    }
    context.count("checked: sound has a cause");
    if (sound === episode.sounds[0]) {
      if (episode.causes.length === 0 && !isSnoozeOfAssumedRing(context, sound))
        context.fail("unexpected ring", sound.from, `${target} is not due`);
    } else {
      const error = findRepeatError(context, episode, sound);
      if (error)
        context.fail(
          "repeated ring",
          sound.from,
          `${target} sounded again, but ${error}`,
        );
    }
  }
}
