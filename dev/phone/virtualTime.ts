import { setImmediate as nextTurn } from "node:timers/promises";

import { createTimerQueue, type WorldTime } from "./worldTime";

export interface VirtualTime extends WorldTime {
  /** Lets everything that needs no time run to its end. */
  settle(): Promise<void>;
  advance(ms: number): Promise<void>;
  advanceTo(instant: number | string): Promise<void>;
  /** Time stands still until this settles: for real input and output. */
  hold<Result>(promise: Promise<Result>): Promise<Result>;
}

export function createVirtualTime(start: number | string): VirtualTime {
  let now = new Date(start).getTime();
  const timers = createTimerQueue();
  const held = new Set<Promise<unknown>>();

  async function settle() {
    await nextTurn();
    while (held.size > 0) {
      await Promise.allSettled(held);
      await nextTurn();
    }
  }

  async function advanceTo(instant: number | string) {
    const until = new Date(instant).getTime();
    if (!(until >= now))
      throw new Error(
        `${instant} is not ahead of ${new Date(now).toISOString()}`,
      );
    await settle();
    for (
      let timer = timers.takeDue(until);
      timer;
      timer = timers.takeDue(until)
    ) {
      now = Math.max(now, timer.at);
      timer.callback();
      await settle();
    }
    now = until;
  }

  return {
    now: () => now,
    after: (ms, callback) => timers.add(now + Math.ceil(ms), callback),
    settle,
    advanceTo,
    advance: (ms) => advanceTo(now + ms),
    hold(promise) {
      held.add(promise);
      return promise.finally(() => held.delete(promise));
    },
  };
}
