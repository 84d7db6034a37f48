/** True time, which every phone and the backend share. A phone's own clock may differ from it. */
export interface WorldTime {
  now(): number;
  /** Returns the way to cancel. */
  after(ms: number, callback: () => void): () => void;
}

interface Timer {
  at: number;
  callback: () => void;
}

/** Timers in the order in which they are due. */
export function createTimerQueue() {
  const timers = new Set<Timer>();
  return {
    add(at: number, callback: () => void) {
      const timer = { at, callback };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    nextAt: () => Math.min(...Array.from(timers, ({ at }) => at)),
    takeDue(until: number): Timer | undefined {
      let first: Timer | undefined;
      for (const timer of timers)
        if (timer.at <= until && (!first || timer.at < first.at)) first = timer;
      if (first) timers.delete(first);
      return first;
    },
  };
}
