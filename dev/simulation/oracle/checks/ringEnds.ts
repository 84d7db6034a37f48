import type { AlarmResponse } from "@social-clock/contract";

import { isAnswerFor } from "../alarmOccurrences";
import {
  type Episode,
  getEarliestStartAt,
  isEndedBy,
  isStaleDelivery,
  mayBeEnded,
  mayBeObsoleteEntry,
} from "../episodes";
import {
  canRing,
  type CheckContext,
  getInterval,
  getSchedules,
  hasUnobservedClockChange,
} from "../frame";
import { findArmedOccurrence } from "../schedule";
import {
  minuteMs,
  onTimeToleranceMs,
  remoteStopLimitMs,
  ringTimeoutMs,
} from "../tolerances";
import type { Sound } from "../trace";

/** The app must end a ring as soon as it has the edit or answer that ends it. */
function checkLocalStop(
  context: CheckContext,
  { sourceId, key, causes }: Episode,
  sound: Sound,
) {
  const endingFrame = getInterval(
    context.frames,
    sound.from,
    sound.until,
  ).frames.find(
    ({ at, isReconciled, schedules }) =>
      at >= sound.from &&
      isReconciled &&
      getSchedules(schedules, sourceId).every((schedule) =>
        causes.every((cause) => isEndedBy(schedule, cause)),
      ),
  );
  if (endingFrame && sound.until > endingFrame.at)
    context.fail(
      "ring not stopped",
      endingFrame.at,
      `${sourceId}:${key} was switched off or answered`,
    );
  if (
    sound.by !== "system" &&
    sound.until - sound.from > ringTimeoutMs + onTimeToleranceMs
  )
    context.fail(
      "ring not stopped",
      sound.from + ringTimeoutMs,
      `${sourceId}:${key} did not time out`,
    );
}

/** An answer on the server must stop a ringing app within `remoteStopLimitMs`, on a healthy network. */
function checkRemoteStop(
  context: CheckContext,
  { sourceId, key, causes }: Episode,
  sound: Sound,
) {
  const { frames, trace } = context;
  // A request that was lost earlier can still be waiting for its timeout.
  const interval = getInterval(frames, sound.from - minuteMs, sound.until);
  if (!interval.frames.every(({ device }) => device.isNetworkHealthy)) return;
  const isTogether = interval
    .listSchedules(sourceId)
    .every(({ alarm }) => alarm?.isTogether);

  const answerWrite = trace.serverWrites.find(({ route, output, at }) => {
    if (route !== "postResponse" || !output || at >= sound.until) return false;
    const response = output as AlarmResponse;
    return (
      at >= sound.from &&
      response.alarmId === sourceId &&
      isAnswerFor(response, interval.lastFrame.view.profileId, isTogether) &&
      causes.every(
        ({ slot, dueAt }) =>
          response.date === slot?.date && response.dueAt >= dueAt,
      )
    );
  });
  if (!answerWrite) return;
  context.count("checked: remote answer stops the ring");
  if (sound.until > answerWrite.at + remoteStopLimitMs)
    context.fail(
      "ring not stopped",
      answerWrite.at,
      `${sourceId}:${key} was answered on another phone`,
    );
}

/** The first ring must last until it is answered, ended or timed out. */
function checkRingLength(context: CheckContext, episode: Episode) {
  const { sourceId, key, sounds, presses, causes } = episode;
  const [first] = sounds;
  const until = sounds.reduce(
    (end, sound) => (sound.from <= end ? Math.max(end, sound.until) : end),
    first.until,
  );
  const startAt = getEarliestStartAt(context.frames, first);
  if (
    until - startAt >= ringTimeoutMs - onTimeToleranceMs ||
    until === context.trace.until
  )
    return;

  const atEnd = getInterval(context.frames, until);
  const isNextPhaseDue = atEnd
    .listSchedules(sourceId)
    .some(
      ({ passedSec, overdueKeys }) =>
        passedSec !== undefined && overdueKeys.some((other) => other !== key),
    );
  const isObsolete =
    mayBeObsoleteEntry(context.frames, first) &&
    !getSchedules(atEnd.lastFrame.schedules, sourceId).some((schedule) =>
      findArmedOccurrence(schedule, key),
    );
  const hasReason =
    presses.some(({ at }) => at <= until) ||
    atEnd.faults.includes("processDeath") ||
    !atEnd.frames.every(canRing) ||
    isNextPhaseDue ||
    isObsolete ||
    hasUnobservedClockChange(getInterval(context.frames, first.from, until)) ||
    mayBeEnded(context.frames, { ...episode, causes }, until);
  if (!hasReason)
    context.fail(
      "ring cut short",
      until,
      `${sourceId}:${key} stopped after ${until - first.from} ms`,
    );
}

export function checkRingEnds(context: CheckContext, episode: Episode): void {
  const [first] = episode.sounds;
  if (episode.causes.length === 0 || isStaleDelivery(context.frames, first))
    return;
  // Without AlarmKit, iOS ends a notification's sound early, and the app's sound when it leaves the foreground.
  if (context.phone.isAndroid || first.by === "system")
    checkRingLength(context, episode);
  for (const sound of episode.sounds) {
    if (sound.by !== "notification") checkLocalStop(context, episode, sound);
    if (sound.by === "app") checkRemoteStop(context, episode, sound);
  }
}
