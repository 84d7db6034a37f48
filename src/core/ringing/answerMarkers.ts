import type { Occurrence } from "../../models/Ledger";
import type { State } from "../../models/State";
import type { ScheduleEntry } from "../platform/scheduler";
import { toWall } from "./clocks";
import { idFor, serializePayload } from "./ids";
import { repeatGuardMs } from "./rules";
import { recentRings } from "./selectors";

// While storage writes fail, each answer is scheduled with Android as a "wake" entry, so that the
// next process does not ring again. On iOS, AlarmKit's records remain until the ledger is stored.

const markerRole = "answered";
const maxMarkerCount = 5;

export function createAnswerMarkers(
  state: State,
  now: number,
): ScheduleEntry[] {
  return recentRings(state)
    .filter(({ outcome }) => outcome === "dismissed" || outcome === "up")
    .map((ring): ScheduleEntry => ({
      kind: "wake",
      id: idFor(ring.id, markerRole),
      at: toWall(state, ring.soundedAt ?? ring.at) + repeatGuardMs,
      payload: serializePayload(ring),
    }))
    .filter(({ at }) => at > now)
    .slice(0, maxMarkerCount);
}

export function isAnswerMarker({ id }: ScheduleEntry): boolean {
  return id.endsWith(`#${markerRole}`);
}

export function hasAnswerMarker(
  entries: ScheduleEntry[],
  ring: Occurrence,
): boolean {
  return entries.some(({ id }) => id === idFor(ring.id, markerRole));
}
