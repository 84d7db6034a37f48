import type { Core } from "../../../core/core";
import { clearedStopwatch, type Stopwatch } from "../../../models/Stopwatch";

// The actions use `store.apply`: the display must react without waiting for a storage write.

export type StopwatchTiming = Pick<Stopwatch, "startedAt" | "accumulatedMs">;

/** `now` is on the steady clock. It can precede `startedAt` if the wall clock went back during a reboot. */
export function getElapsedMs(
  { startedAt, accumulatedMs }: StopwatchTiming,
  now: number,
): number {
  return startedAt === null
    ? accumulatedMs
    : accumulatedMs + Math.max(0, now - startedAt);
}

export function getStopwatchStatus({
  startedAt,
  accumulatedMs,
}: StopwatchTiming): "cleared" | "running" | "stopped" {
  if (startedAt !== null) return "running";
  return accumulatedMs > 0 ? "stopped" : "cleared";
}

/** Starts or resumes the stopwatch. Does nothing if it is running. */
export function startStopwatch({ store, time }: Core): void {
  const now = time.steady();
  store.apply(({ stopwatch }) => {
    stopwatch.startedAt ??= now;
  });
}

export function stopStopwatch({ store, time }: Core): void {
  const now = time.steady();
  store.apply(({ stopwatch }) => {
    stopwatch.accumulatedMs = getElapsedMs(stopwatch, now);
    stopwatch.startedAt = null;
  });
}

/** Does nothing unless the stopwatch is running. */
export function recordLap({ store, time }: Core): void {
  const now = time.steady();
  store.apply(({ stopwatch }) => {
    if (stopwatch.startedAt !== null)
      stopwatch.laps.push(getElapsedMs(stopwatch, now));
  });
}

/** Returns an undo function. */
export function resetStopwatch({ store }: Core): () => void {
  const previous = store.get().stopwatch;
  const setStopwatch = (stopwatch: Stopwatch) =>
    store.apply((draft) => {
      draft.stopwatch = stopwatch;
    });
  setStopwatch(clearedStopwatch);
  return () => setStopwatch(previous);
}
