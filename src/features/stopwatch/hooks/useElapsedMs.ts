import { useCore } from "../../../hooks/useCore";
import { useNow } from "../../../hooks/useNow";
import { useSelector } from "../../../hooks/useSelector";
import type { State } from "../../../models/State";
import { getElapsedMs, type StopwatchTiming } from "../services/stopwatch";

/** About 30 frames per second, which is enough for the hundredths to appear continuous. */
export const hundredthsIntervalMs = 30;

function selectTiming({
  stopwatch: { startedAt, accumulatedMs },
}: State): StopwatchTiming {
  return { startedAt, accumulatedMs };
}

/** The stopwatch's elapsed time. Re-renders the caller every `intervalMs` while it runs on screen. */
export function useElapsedMs(intervalMs: number): number {
  const { time } = useCore();
  const timing = useSelector(selectTiming);
  const { startedAt, accumulatedMs } = timing;
  const now = useNow(
    time.steady,
    startedAt === null
      ? { everyMs: null }
      : { everyMs: intervalMs, from: startedAt - accumulatedMs },
  );
  return getElapsedMs(timing, now);
}
