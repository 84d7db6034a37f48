import { canRing, type CheckContext, type Frame, getInterval } from "../frame";
import { findArmedOccurrence, type Occurrence } from "../schedule";
import {
  fallbackDelayMs,
  lateLimitMs,
  lateRingDelayMs,
  onTimeToleranceMs,
  repeatGuardMs,
  scheduledOccurrenceCount,
} from "../tolerances";

/** The latest start of a ring that is expected at `expectedAt`. */
export function getDeadline(
  { phone, frames }: CheckContext,
  expectedAt: number,
): number {
  const deadline = expectedAt + onTimeToleranceMs;
  return getInterval(frames, expectedAt, deadline).faults.includes(
    "processDeath",
  )
    ? deadline + fallbackDelayMs[phone.isAndroid ? "android" : "ios"]
    : deadline;
}

interface Expectation {
  sourceId: string;
  occurrence: Occurrence;
  /** In true time, as is `deadline`. */
  expectedAt: number;
  deadline: number;
}

/** True if the occurrence sounded before `expectedAt`, recently enough not to ring again. */
function hasAlreadySounded(
  { phone, frames }: CheckContext,
  { sourceId, occurrence, expectedAt }: Expectation,
) {
  const interval = getInterval(frames, expectedAt);
  const isOneOff = interval
    .listSchedules(sourceId)
    .some(({ alarm }) => alarm?.timing?.date);
  const trueDueAt = occurrence.dueAt - interval.lastFrame.device.clockOffsetMs;
  // `checkClocks` verifies that the steady clock goes back only when the app cannot prevent it.
  const getSteadyJumpMs = (since: number) =>
    Math.min(
      0,
      interval.lastFrame.view.steadyOffsetMs -
        getInterval(frames, since).lastFrame.view.steadyOffsetMs,
    );
  return phone.sounds.some(
    (sound) =>
      sound.sourceId === sourceId &&
      sound.key === occurrence.key &&
      sound.from < expectedAt - onTimeToleranceMs &&
      (isOneOff ||
        trueDueAt - sound.from + getSteadyJumpMs(sound.from) < repeatGuardMs),
  );
}

function expectSound(
  context: CheckContext,
  expectation: Expectation,
  description: string,
) {
  const { sourceId, occurrence, expectedAt, deadline } = expectation;
  context.count(`checked: ${description}`);
  const hasSounded = context.phone.sounds.some(
    (sound) =>
      sound.sourceId === sourceId &&
      sound.key === occurrence.key &&
      sound.from >= expectedAt - onTimeToleranceMs &&
      sound.from <= deadline,
  );
  if (!hasSounded)
    context.fail(
      "missing ring",
      expectedAt,
      `${description}: ${sourceId}:${occurrence.key}`,
    );
}

function checkOnTimeRing(
  context: CheckContext,
  frame: Frame,
  sourceId: string,
  occurrence: Occurrence,
) {
  const { clockOffsetMs } = frame.device;
  const expectedAt = occurrence.dueAt - clockOffsetMs;
  const deadline = getDeadline(context, expectedAt);
  const expectation = { sourceId, occurrence, expectedAt, deadline };
  if (deadline > context.trace.until || hasAlreadySounded(context, expectation))
    return;

  const interval = getInterval(context.frames, expectedAt, deadline);
  if (!interval.frames.every(canRing))
    return context.count(
      "excused: phone off, force-stopped or without permission",
    );
  const isCertain =
    interval.frames.every(
      ({ device }) => device.clockOffsetMs === clockOffsetMs,
    ) &&
    interval
      .listSchedules(sourceId)
      .every(
        (schedule) =>
          findArmedOccurrence(schedule, occurrence.key)?.dueAt ===
          occurrence.dueAt,
      );
  if (!isCertain)
    return context.count(
      "excused: a fault interrupted a change of the schedule",
    );
  expectSound(
    context,
    expectation,
    occurrence.slot ? "alarm rings on time" : "countdown rings on time",
  );
}

/** Each armed occurrence that becomes due between two frames must sound then, whether or not the app is running. */
export function checkOnTimeRings(context: CheckContext): void {
  const { frames, phone, trace } = context;
  /** The wall time up to which the OS has fired its entries. */
  let firedUntil = 0;
  /** The source of each entry that has fired since the last reconciled frame. */
  let firedSourceIds: string[] = [];

  frames.forEach((frame, index) => {
    const from = frame.at + frame.device.clockOffsetMs;
    const until =
      (frames[index + 1]?.at ?? trace.until) + frame.device.clockOffsetMs;
    if (frame.isReconciled) {
      firedUntil = from;
      firedSourceIds = [];
    }
    const dueEntries = [...frame.schedules]
      .flatMap(([sourceId, schedules]) =>
        (schedules.at(-1)?.occurrences ?? [])
          .filter(
            ({ dueAt, isSuppressed }) =>
              dueAt > firedUntil && dueAt <= until && !isSuppressed,
          )
          .map((occurrence) => ({ sourceId, occurrence })),
      )
      .sort((a, b) => a.occurrence.dueAt - b.occurrence.dueAt);

    for (const { sourceId, occurrence } of dueEntries) {
      const isScheduled =
        firedSourceIds.length < phone.cap / 2 &&
        (!occurrence.slot ||
          firedSourceIds.filter((id) => id === sourceId).length <
            scheduledOccurrenceCount);
      firedSourceIds.push(sourceId);
      if (!isScheduled)
        context.count("excused: the app has not run to refill the OS schedule");
      else if (occurrence.dueAt > from)
        checkOnTimeRing(context, frame, sourceId, occurrence);
    }
    firedUntil = Math.max(firedUntil, until);
  });
}

/** An armed occurrence that has not sounded must sound as soon as the app runs, within `lateLimitMs`. */
export function checkLateRings(context: CheckContext): void {
  const { frames, phone, trace } = context;
  for (const frame of frames.filter(({ isReconciled }) => isReconciled)) {
    for (const [sourceId, schedules] of frame.schedules) {
      const [schedule] = schedules;
      for (const key of schedule?.overdueKeys ?? []) {
        const occurrence = schedule && findArmedOccurrence(schedule, key);
        const deadline =
          frame.at +
          onTimeToleranceMs +
          (phone.isAndroid ? 0 : lateRingDelayMs);
        if (!occurrence || deadline > trace.until) continue;
        const expectation = {
          sourceId,
          occurrence,
          expectedAt: frame.at,
          deadline,
        };
        const trueDueAt = occurrence.dueAt - frame.device.clockOffsetMs;
        const lateMs = frame.at - trueDueAt;
        if (
          lateMs <= onTimeToleranceMs ||
          lateMs >= lateLimitMs ||
          hasAlreadySounded(context, expectation)
        )
          continue;

        const interval = getInterval(frames, frame.at + 1, deadline);
        const isRingRequired =
          interval.frames.every(canRing) &&
          interval.faults.length === 0 &&
          interval
            .listSchedules(sourceId)
            .every(
              (other) =>
                other.overdueKeys.includes(key) &&
                findArmedOccurrence(other, key),
            );
        // iOS does not tell the app that it discarded a notification for lack of permission.
        const wasDiscarded =
          !phone.isAndroid &&
          !getInterval(frames, trueDueAt, frame.at).frames.every(
            ({ device }) => device.isPermitted,
          );
        if (isRingRequired && !wasDiscarded)
          expectSound(context, expectation, "late ring starts at once");
      }
    }
  }
}
