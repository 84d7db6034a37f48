import type { Countdown } from "@social-clock/contract";

import { phaseOf } from "../../../core/ringing/phases";
import { useCore } from "../../../hooks/useCore";
import { useNow } from "../../../hooks/useNow";

/** Where a countdown stands. The component renders again as each of its seconds passes. */
export function usePhase(countdown: Countdown) {
  const { time } = useCore();
  const now = useNow(() => time.nowFor(countdown), {
    everyMs: countdown.state === "running" ? 1000 : null,
    from: countdown.startAtUtc,
  });
  const phase = phaseOf(countdown, now);
  // Another member's start can lie a moment ahead of this phone's idea of the server's clock.
  const leftMs = Math.max(0, Math.min(phase.remainingMs, phase.durationMs));
  return {
    ...phase,
    leftSec: Math.ceil(leftMs / 1000),
    share: leftMs / phase.durationMs,
  };
}
