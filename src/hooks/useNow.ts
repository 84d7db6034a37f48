import { createContext, useContext, useEffect, useReducer } from "react";

import { useCore } from "./useCore";

/** False inside a screen that is covered, on another tab, or in the background. */
export const OnScreen = createContext(true);

interface Ticking {
  /** Null stands still. */
  everyMs: number | null;
  /** Ticks fall on whole steps from this instant. */
  from?: number;
}

/** Reads a clock, and renders again at each tick while on screen. Use it in the smallest component that shows the time. */
export function useNow(
  read: () => number,
  { everyMs, from = 0 }: Ticking,
): number {
  const { clock } = useCore().services;
  const onScreen = useContext(OnScreen);
  const [, tick] = useReducer((count: number) => count + 1, 0);
  const now = read();

  useEffect(() => {
    if (!onScreen || everyMs === null) return undefined;
    const next = from + (Math.floor((now - from) / everyMs) + 1) * everyMs;
    return clock.after(Math.max(0, next - read()), tick);
  });

  return now;
}
