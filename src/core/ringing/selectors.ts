import type { Alarm } from "@social-clock/contract";

import type { Occurrence, Outcome, Slot } from "../../models/Ledger";
import type { State } from "../../models/State";
import { selector } from "../storage/selector";
import { alarmsOf } from "../sync/view";
import { toWall } from "./clocks";
import { isActive } from "./occurrence";
import { ringsIn } from "./schedule";
import { comingSlots, isForMe, myChoice, standingOf } from "./standing";

export interface WaitingSnooze extends Occurrence {
  /** On the wall clock. */
  ringsAt: number;
}

export interface RecentRing extends Occurrence {
  outcome: Outcome;
}

export interface HeldAlarm {
  alarm: Alarm;
  /** The next ring if I say yes. */
  offered: Slot;
  /** The next ring until then. */
  standing: Slot | null;
}

/** Scheduled, ringing or snoozed; earliest first. */
export const activeRings = selector(
  (state) => [state.ledger.occurrences],
  (occurrences) =>
    Object.values(occurrences)
      .filter(isActive)
      .sort((a, b) => a.at - b.at),
);

/** Oldest first. */
export const ringingNow = selector(
  (state) => [activeRings(state)],
  (active) => active.filter(({ state }) => state === "ringing"),
);

export const waitingSnoozes = selector(
  (state) => [activeRings(state), state.clockAnchor],
  (active, clockAnchor): WaitingSnooze[] =>
    active
      .filter(({ state }) => state === "snoozed")
      .map((snooze) => ({
        ...snooze,
        ringsAt: toWall({ clockAnchor }, snooze.at),
      })),
);

/** Newest first. */
export const recentRings = selector(
  (state) => [state.ledger.occurrences],
  (occurrences) =>
    Object.values(occurrences)
      .filter((ring): ring is RecentRing => ring.outcome !== null)
      .sort((a, b) => b.at - a.at || b.dueAt - a.dueAt),
);

export function pendingTestRing(state: State): number | null {
  const test = activeRings(state).find(({ kind }) => kind === "test");
  return test?.state === "scheduled" ? toWall(state, test.at) : null;
}

/** When the alarm next rings on this phone, snoozes aside. */
export function nextRing(state: State, alarm: Alarm, now: number): Slot | null {
  return comingSlots(state, standingOf(state, alarm), now, 1)[0] ?? null;
}

/** The alarms whose newest time waits for my yes. */
export function heldAlarms(state: State, now: number): HeldAlarm[] {
  return Object.values(alarmsOf(state))
    .filter(({ groupId }) => groupId && state.quietHours[groupId])
    .filter((alarm) => isForMe(state, alarm) && standingOf(state, alarm).held)
    .flatMap((alarm) =>
      ringsIn(alarm, state.live.zone, now, 1, myChoice(state, alarm)).map(
        (offered) => ({
          alarm,
          offered,
          standing: nextRing(state, alarm, now),
        }),
      ),
    );
}

export function hasLeft(state: State, countdownId: string): boolean {
  return state.ledger.countdowns[countdownId]?.left ?? false;
}
