import { isRefusal } from "@social-clock/contract";

import type { Context } from "../context";
import { NoAnswer } from "./failures";

/** One of sync's jobs. It never overlaps itself, waits for no other lane, and retries until it succeeds. */
export interface Lane {
  /** It never rejects. */
  run(): Promise<void>;
  /** Cuts the wait short if the last run got no answer, now that the server has given one. */
  resume(): void;
}

const firstDelayMs = 1000;
const longestDelayMs = 5 * 60_000;
const urgentRetries = 3;

/** While `isUrgent`, the first retries keep a headless task from ending. */
export function createLane(
  { services, store, work }: Context,
  where: string,
  job: () => Promise<void>,
  isUrgent: () => boolean = () => false,
): Lane {
  let failures = 0;
  let unanswered = false;
  let cancelRetry: (() => void) | undefined;

  function retryLater(): Promise<void> {
    const ceiling = Math.min(
      firstDelayMs * 2 ** (failures - 1),
      longestDelayMs,
    );
    // Phones that failed together must not come back together.
    const [jitter = 0] = services.device.randomBytes(1);
    return new Promise((done) => {
      const cancel = services.clock.after(ceiling * (1 - jitter / 512), run);
      cancelRetry = () => {
        cancel();
        done();
      };
    });
  }

  const run = work.serial(where, async () => {
    cancelRetry?.();
    unanswered = false;
    if (["loading", "unread"].includes(store.get().live.storage)) return;
    try {
      await job();
      failures = 0;
    } catch (error) {
      unanswered = error instanceof NoAnswer;
      // The network's return starts every lane afresh.
      const offline = unanswered && !store.get().live.online;
      failures = offline ? 0 : failures + 1;
      if (offline) return;
      const wait = retryLater();
      if (failures <= urgentRetries && isUrgent()) work.track(wait, where);
      if (!unanswered && !isRefusal(error)) throw error;
    }
  });

  return {
    run,
    resume() {
      if (unanswered) run();
    },
  };
}
