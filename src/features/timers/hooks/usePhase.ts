import type { Countdown } from "@social-clock/contract";

import { phaseOf } from "../../../core/ringing/phases";
import { useCore } from "../../../hooks/useCore";
import { useNow } from "../../../hooks/useNow";

/** The current phase of `countdown`. Re-renders the caller once per second while it runs. */
export function usePhase(countdown: Countdown) {
  const { time } = useCore();
  const now = useNow(() => time.nowFor(countdown), {
    everyMs: countdown.state === "running" ? 1000 : null,
    from: countdown.startAtUtc,
  });
  const phase = phaseOf(countdown, now);
  // Clamped: a `startAtUtc` set by another device can be ahead of the local server-time estimate.
  const remainingMs = Math.max(
    0,
    Math.min(phase.remainingMs, phase.durationMs),
  );
  return {
    ...phase,
    remainingSec: Math.ceil(remainingMs / 1000),
    remainingFraction: remainingMs / phase.durationMs,
  };
}
