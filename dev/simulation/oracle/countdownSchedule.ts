import type { Countdown } from "@social-clock/contract";

import { isWithinHours } from "./calendar";
import type { Observation, Schedule } from "./schedule";

/** The end of each phase, in seconds from the start. Added minutes extend the last phase. */
function listPhaseEnds({ rounds, durationSec }: Countdown): number[] {
  if (!rounds) return [durationSec];
  const cycleSec = rounds.workSec + rounds.breakSec;
  const earlierEnds = Array.from({ length: rounds.count - 1 }, (_, index) => [
    index * cycleSec + rounds.workSec,
    (index + 1) * cycleSec,
  ]);
  return [...earlierEnds.flat(), durationSec];
}

function listOccurrences(
  { view, clockOffsetMs }: Observation,
  countdown: Countdown,
) {
  const { groupId, startAtUtc, startedBy } = countdown;
  const appOffsetMs = groupId ? view.serverOffsetMs : view.steadyOffsetMs;
  const quietHours =
    startedBy === view.profileId ? undefined : view.quietHours[groupId ?? ""];
  return listPhaseEnds(countdown).map((endSec) => {
    const endAt = startAtUtc + endSec * 1000;
    const dueAt = endAt - appOffsetMs + clockOffsetMs;
    return {
      // A pause moves the end of a group countdown, which still rings only once.
      key: String(groupId ? endSec : endAt),
      dueAt,
      endSec,
      isSuppressed:
        quietHours !== undefined && isWithinHours(dueAt, view.zone, quietHours),
    };
  });
}

/** The schedule of `countdown` once the app has run with `observation`, given that it was `previous`. */
export function updateCountdownSchedule(
  observation: Observation,
  countdown: Countdown,
  previous: Schedule,
): Schedule {
  const { view, now } = observation;
  const { id, groupId, state, version } = countdown;
  const isEnabled =
    state !== "cancelled" && !view.leftCountdownIds.includes(id);
  const passedSec = groupId ? (previous.passedSec ?? 0) : 0;
  const occurrences = (
    isEnabled && state !== "paused"
      ? listOccurrences(observation, countdown)
      : []
  ).filter(
    ({ key, endSec, dueAt }) =>
      endSec > passedSec ||
      (dueAt <= now && previous.overdueKeys.includes(key)),
  );

  // Only the latest past end rings, and only if the phone was waiting for it.
  // It waits for the last end of a personal timer from the start.
  const awaitedSec =
    previous.occurrences.find(({ dueAt }) => dueAt > previous.checkedAt)
      ?.endSec ?? (groupId ? Infinity : countdown.durationSec);
  const latest = occurrences.findLast(({ dueAt }) => dueAt <= now);
  const isOverdue =
    latest &&
    (latest.endSec >= awaitedSec || previous.overdueKeys.includes(latest.key));

  return {
    isEnabled,
    occurrences,
    checkedAt: now,
    overdueKeys: isOverdue && !latest.isSuppressed ? [latest.key] : [],
    generation: version,
    passedSec: isOverdue ? latest.endSec : passedSec,
  };
}
