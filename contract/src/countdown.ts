import { limits } from "./limits.ts";
import type { Countdown, CountdownAction, CountdownFields } from "./timer.ts";

const extensionSec = 60;

export function startCountdown(
  fields: CountdownFields,
  groupId: string | null,
  startedBy: string | null,
): Countdown {
  return {
    ...fields,
    groupId,
    startedBy,
    pausedRemainingSec: null,
    state: "running",
    version: 1,
  };
}

export function endsAt(countdown: Countdown): number {
  return countdown.startAtUtc + countdown.durationSec * 1000;
}

/** Negative once it has run over. */
export function remainingMs(countdown: Countdown, now: number): number {
  return countdown.pausedRemainingSec === null
    ? endsAt(countdown) - now
    : countdown.pausedRemainingSec * 1000;
}

/** Paused, or running with time left. */
export function isLive(countdown: Countdown, now: number): boolean {
  return (
    countdown.state === "paused" ||
    (countdown.state === "running" && endsAt(countdown) > now)
  );
}

function changesFor(
  countdown: Countdown,
  action: CountdownAction,
  at: number,
): Partial<Countdown> | null {
  const { state, durationSec, pausedRemainingSec } = countdown;
  const leftSec = Math.min(
    durationSec,
    Math.ceil(remainingMs(countdown, at) / 1000),
  );
  switch (action) {
    case "cancel":
      return { state: "cancelled" };
    case "pause":
      return state === "running" && leftSec > 0
        ? { state: "paused", pausedRemainingSec: leftSec }
        : null;
    case "resume":
      return state === "paused"
        ? {
            state: "running",
            pausedRemainingSec: null,
            startAtUtc: Math.max(0, at - (durationSec - leftSec) * 1000),
          }
        : null;
    case "extend": {
      const longer = Math.min(durationSec + extensionSec, limits.timerSeconds);
      if (leftSec + extensionSec > limits.timerSeconds) return null;
      if (pausedRemainingSec !== null) {
        return {
          durationSec: longer,
          pausedRemainingSec: pausedRemainingSec + extensionSec,
        };
      }
      // One that has run over gets its minute from the tap.
      const end = Math.max(endsAt(countdown), at) + extensionSec * 1000;
      return {
        state: "running",
        durationSec: longer,
        startAtUtc: end - longer * 1000,
      };
    }
  }
}

/** The countdown after an action taken at `at`, or null if its state does not allow that. */
export function changeCountdown(
  countdown: Countdown,
  action: CountdownAction,
  at: number,
): Countdown | null {
  const changes =
    countdown.state === "cancelled" ? null : changesFor(countdown, action, at);
  return (
    changes && { ...countdown, ...changes, version: countdown.version + 1 }
  );
}
