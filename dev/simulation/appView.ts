import type { Core } from "../../src/core/core";
import { alarmsOf, countdownsOf, groupsOf } from "../../src/core/sync/view";
import { isCancel, neededVersion, targetId } from "../../src/core/sync/writes";
import type { State } from "../../src/models/State";
import type { AppView, QueuedWrite } from "./oracle/trace";

/** `now` is true time. */
export function readAppView(
  { store, time }: Core,
  zone: string,
  now: number,
): AppView {
  const state = store.get();
  return {
    profileId: state.profile?.id,
    zone,
    steadyOffsetMs: time.steady() - now,
    serverOffsetMs: time.server() - now,
    alarms: alarmsOf(state),
    countdowns: countdownsOf(state),
    groups: groupsOf(state),
    confirmedGroups: state.groups,
    quietHours: state.quietHours,
    leftCountdownIds: Object.entries(state.ledger.countdowns).flatMap(
      ([id, { left }]) => (left ? id : []),
    ),
  };
}

export function hasViewChanged(state: State, previous: State): boolean {
  const slices = [
    "alarms",
    "countdowns",
    "groups",
    "outbox",
    "quietHours",
    "clockAnchor",
  ] as const;
  return (
    slices.some((slice) => state[slice] !== previous[slice]) ||
    state.ledger.countdowns !== previous.ledger.countdowns ||
    state.live.heard !== previous.live.heard ||
    state.profile?.id !== previous.profile?.id
  );
}

const intendedStates = {
  pause: "paused",
  resume: "running",
  extend: undefined,
  cancel: undefined,
} as const;

export function readQueuedWrites({ store }: Core): QueuedWrite[] {
  return store.get().outbox.map(({ key, write }) => ({
    idempotencyKey: key,
    route: write.route,
    targetId: targetId(write),
    expectedVersion: neededVersion(write) ?? 0,
    isObsoleteWithoutTarget: write.route === "putChoice" || isCancel(write),
    intendedState:
      write.route === "changeCountdown"
        ? intendedStates[write.input.action]
        : undefined,
  }));
}
