import type { Alarm } from "@social-clock/contract";

import { waitingSnoozes } from "../../../core/ringing/selectors";
import { selector } from "../../../core/storage/selector";
import { alarmsOf } from "../../../core/sync/view";
import type { State } from "../../../models/State";

/** The instant of each alarm's next ring or snooze, by alarm id. It is read from the ledger, with no calendar arithmetic. */
const selectRingTimes = selector(
  (state) => [state.ledger.alarms, waitingSnoozes(state)],
  (armedAlarms, snoozes) => {
    const ringTimes = new Map<string, number>();
    for (const [id, { awaited }] of Object.entries(armedAlarms))
      if (awaited) ringTimes.set(id, awaited.dueAt);
    for (const { sourceId, ringsAt } of snoozes)
      ringTimes.set(
        sourceId,
        Math.min(ringsAt, ringTimes.get(sourceId) ?? Infinity),
      );
    return ringTimes;
  },
);

function sortAlarmIds(
  alarms: Alarm[],
  ringTimes: Map<string, number>,
): string[] {
  return alarms
    .map(({ id, hour, minute }) => ({
      id,
      dueAt: ringTimes.get(id) ?? Number.MAX_SAFE_INTEGER,
      minuteOfDay: hour * 60 + minute,
    }))
    .sort(
      (a, b) =>
        a.dueAt - b.dueAt ||
        a.minuteOfDay - b.minuteOfDay ||
        (a.id < b.id ? -1 : 1),
    )
    .map(({ id }) => id);
}

/** The ids of `alarms` by next ring. Alarms that will not ring come last, by time of day. */
export function sortByNextRing(state: State, alarms: Alarm[]): string[] {
  return sortAlarmIds(alarms, selectRingTimes(state));
}

export const selectSortedAlarmIds = selector(
  (state) => [alarmsOf(state), selectRingTimes(state)],
  (alarms, ringTimes) => sortAlarmIds(Object.values(alarms), ringTimes),
);

/** The instant of the next ring or snooze of any alarm on this device. */
export function selectNextRingTime(state: State): number | null {
  const [firstId] = selectSortedAlarmIds(state);
  return firstId ? (selectRingTimes(state).get(firstId) ?? null) : null;
}
