import { dayMs } from "../../../core/time/dates";
import { useNow } from "../../../hooks/useNow";

/** Re-renders the caller when `readClock()` reaches `instant`. `Infinity` schedules nothing. */
export function useRenderAt(readClock: () => number, instant: number): void {
  // Clamping to `instant - 1` schedules the tick even if `instant` passes during this render.
  useNow(() => Math.min(readClock(), instant - 1), {
    everyMs: instant < Infinity ? dayMs : null,
    from: instant,
  });
}
