import { useStore } from "jotai";
import { startTransition, useContext, useEffect, useReducer } from "react";

import { minuteMs } from "../core/time/dates";
import { useCore } from "./useCore";
import { OnScreenContext } from "./useOnScreen";

interface TickOptions {
  /** Null disables ticks. */
  everyMs: number | null;
  /** Ticks occur at multiples of `everyMs` from this instant. */
  from?: number;
}

/** Returns `read()`, and re-renders the caller at each tick while it is on screen. Use it in the smallest component that shows the time. */
export function useNow(
  read: () => number,
  { everyMs, from = 0 }: TickOptions,
): number {
  const { clock } = useCore().services;
  const atoms = useStore();
  const onScreenAtom = useContext(OnScreenContext);
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  const now = read();

  useEffect(() => {
    if (everyMs === null) return undefined;
    const previousTickAt = from + Math.floor((now - from) / everyMs) * everyMs;
    const nextTickAt = previousTickAt + everyMs;
    // Every row of a list ticks at the same minute. In a transition, React renders them in slices.
    const handleTick =
      everyMs === minuteMs ? () => startTransition(rerender) : rerender;
    let cancelTick: (() => void) | undefined;

    function scheduleTick() {
      cancelTick?.();
      if (atoms.get(onScreenAtom))
        cancelTick = clock.after(Math.max(0, nextTickAt - read()), handleTick);
    }

    scheduleTick();
    const unsubscribe = atoms.sub(onScreenAtom, () => {
      const isStale = read() < previousTickAt || read() >= nextTickAt;
      if (isStale && atoms.get(onScreenAtom)) rerender();
      else scheduleTick();
    });
    return () => {
      unsubscribe();
      cancelTick?.();
    };
  });

  return now;
}
