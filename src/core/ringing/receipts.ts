import type { Occurrence } from "../../models/Ledger";
import type { State } from "../../models/State";
import type { ScheduleEntry } from "../platform/scheduler";
import { toWall } from "./clocks";
import { idFor } from "./ids";
import { repeatGuardMs } from "./rules";
import { recentRings } from "./selectors";

// An answer that storage will not take is left with Android as a wake entry, so that the next
// process does not ring again. AlarmKit's own records stay until the ledger is stored.

const role = "answered";
const mostReceipts = 5;

export function receiptsOf(state: State, now: number): ScheduleEntry[] {
  return recentRings(state)
    .filter(({ outcome }) => outcome === "dismissed" || outcome === "up")
    .map(({ id, at, soundedAt }): ScheduleEntry => ({
      kind: "wake",
      id: idFor(id, role),
      at: toWall(state, soundedAt ?? at) + repeatGuardMs,
    }))
    .filter(({ at }) => at > now)
    .slice(0, mostReceipts);
}

export function isReceipt({ id }: ScheduleEntry): boolean {
  return id.endsWith(`#${role}`);
}

export function hasReceipt(listed: ScheduleEntry[], ring: Occurrence): boolean {
  return listed.some(({ id }) => id === idFor(ring.id, role));
}
