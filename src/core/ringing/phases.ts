import { type Countdown, remainingMs } from "@social-clock/contract";

import type { Occurrence } from "../../models/Ledger";

export type Phase = NonNullable<Occurrence["phase"]>;

/** A phase, in seconds from the countdown's start. */
interface Span extends Phase {
  startSec: number;
  endSec: number;
}

/** The last phase runs to the countdown's end, so added minutes go to it. */
export function spansOf({ rounds, durationSec }: Countdown): {
  earlier: Span[];
  last: Span;
} {
  const { workSec = 0, breakSec = 0, count = 1 } = rounds ?? {};
  const earlier: Span[] = [];
  for (let index = 0, startSec = 0; ; index++) {
    const kind = index % 2 === 0 ? "work" : "break";
    const endSec = startSec + (kind === "work" ? workSec : breakSec);
    const span: Span = {
      kind,
      round: Math.floor(index / 2) + 1,
      count,
      startSec,
      endSec,
    };
    if (span.round === count || endSec >= durationSec)
      return { earlier, last: { ...span, endSec: durationSec } };
    earlier.push(span);
    startSec = endSec;
  }
}

/** `now` is on the clock that the countdown follows. Once it has run over, `remainingMs` is negative. */
export function phaseOf(
  countdown: Countdown,
  now: number,
): Phase & { durationMs: number; remainingMs: number } {
  const elapsedMs = countdown.durationSec * 1000 - remainingMs(countdown, now);
  const { earlier, last } = spansOf(countdown);
  const { startSec, endSec, ...phase } =
    earlier.find((span) => span.endSec * 1000 > elapsedMs) ?? last;
  return {
    ...phase,
    durationMs: (endSec - startSec) * 1000,
    remainingMs: endSec * 1000 - elapsedMs,
  };
}
