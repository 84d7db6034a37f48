import { dayMs } from "../../../core/time/dates";
import { useNow } from "../../../hooks/useNow";

/** Renders again when a clock reaches an instant, which is never for `Infinity`. */
export function useRenderAt(read: () => number, instant: number): void {
  // Held short of the instant, so that one which passes during this render is not missed.
  useNow(() => Math.min(read(), instant - 1), {
    everyMs: instant < Infinity ? dayMs : null,
    from: instant,
  });
}
