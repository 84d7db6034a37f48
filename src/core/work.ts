import type { Services } from "./platform/services";

/** Keeps count of what runs in the background, so that a headless task knows when it may end. */
export interface Work {
  /** A rejection is reported under `where`, and goes no further. */
  track(promise: Promise<unknown>, where: string): Promise<void>;
  /** Runs of `job` never overlap, and all the calls made during one are served by one more. */
  serial(where: string, job: () => Promise<void>): () => Promise<void>;
  /** Resolves when nothing is under way. Tracked work must not wait for it. */
  settled(): Promise<void>;
}

/** Runs jobs one after another, each with its own result. */
export function createTurns() {
  let queue: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const turn = queue.then(job);
    queue = turn.catch(() => undefined);
    return turn;
  };
}

export function createWork(crashReports: Services["crashReports"]): Work {
  const underWay = new Set<Promise<void>>();

  function track(promise: Promise<unknown>, where: string): Promise<void> {
    const tracked: Promise<void> = promise
      .catch((error) => crashReports.record(error, where))
      .then(() => {
        underWay.delete(tracked);
      });
    underWay.add(tracked);
    return tracked;
  }

  return {
    track,
    serial(where, job) {
      let last = Promise.resolve();
      let waiting = false;
      const run = () => {
        waiting = false;
        return job();
      };
      return () => {
        if (!waiting) last = track(last.then(run), where);
        waiting = true;
        return last;
      };
    },
    async settled() {
      while (underWay.size > 0) await Promise.all(underWay);
    },
  };
}
