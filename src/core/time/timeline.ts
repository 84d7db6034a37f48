import type { Countdown } from "@social-clock/contract";

import type { Clock } from "../platform/services";
import type { Store } from "../storage/store";

/**
 * Three clocks. Alarms follow the wall clock. Timers, snoozes and the stopwatch follow the steady
 * clock, which no one can set and which carries on across restarts. Group countdowns follow the
 * server's, kept as an offset from the steady one.
 */
export interface Timeline {
  wall(): number;
  steady(): number;
  server(): number;
  /** These two give the same answer until the wall clock is set, so OS entries do not churn. */
  steadyToWall(steady: number): number;
  serverToWall(server: number): number;
  /** The present on the clock that a countdown follows. */
  nowFor(countdown: Pick<Countdown, "groupId">): number;
  /** An instant on that clock, on the wall clock. */
  wallFor(countdown: Pick<Countdown, "groupId">, instant: number): number;
  /** Takes note of a restart, or of a wall clock that was set. */
  observe(): void;
}

/** Two clocks read one after the other never agree exactly. */
const toleranceMs = 250;

export function createTimeline(clock: Clock, store: Store): Timeline {
  const anchor = () => store.get().clockAnchor;
  const bootId = clock.bootId();

  // Across a restart the wall clock is the only witness of the time that passed.
  const steady = () =>
    Math.round(
      anchor().bootId === bootId
        ? anchor().steadyAtBoot + clock.monotonic()
        : clock.now() + anchor().steadyLead,
    );
  const server = () => steady() + anchor().serverLead;
  const steadyToWall = (instant: number) => instant - anchor().steadyLead;
  const serverToWall = (instant: number) =>
    steadyToWall(instant - anchor().serverLead);

  function observe() {
    const now = steady();
    const steadyLead = now - clock.now();
    if (
      anchor().bootId === bootId &&
      Math.abs(steadyLead - anchor().steadyLead) < toleranceMs
    )
      return;
    const steadyAtBoot = Math.round(now - clock.monotonic());
    store.apply((draft) => {
      Object.assign(draft.clockAnchor, { bootId, steadyAtBoot, steadyLead });
    });
  }

  // A read that succeeds late brings an anchor that no event has checked.
  store.subscribe(({ live }, previous) => {
    if (previous.live.storage === "unread" && live.storage !== "unread")
      observe();
  });

  return {
    wall: () => clock.now(),
    steady,
    server,
    steadyToWall,
    serverToWall,
    nowFor: ({ groupId }) => (groupId ? server() : steady()),
    wallFor: ({ groupId }, instant) =>
      groupId ? serverToWall(instant) : steadyToWall(instant),
    observe,
  };
}
