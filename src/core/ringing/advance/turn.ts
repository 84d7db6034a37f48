import type { Occurrence } from "../../../models/Ledger";
import type { Notice } from "../../../models/Notice";
import type { State } from "../../../models/State";
import type {
  RingEntry,
  RingRecord,
  ScheduleEntry,
  SchedulerTraits,
} from "../../platform/scheduler";
import { repeatGuardMs } from "../rules";

/** All that one step knows of the world outside the state. */
export interface Moment {
  /** On the wall clock. */
  now: number;
  rungBy: SchedulerTraits["rungBy"];
  /** How long the app has been on screen; null when it is not. */
  onScreenMs: number | null;
  fired: RingEntry[];
  firedWakes: ScheduleEntry[];
  records: Omit<RingRecord, "id">[];
  /** What the OS holds. Where the app makes the sound, it is read only at launch. */
  listed: ScheduleEntry[];
  /** True in the first step of this process. */
  isFirstStep: boolean;
  /** Storage could not be read, so the state says nothing. */
  blind: boolean;
  /** Whether an alarm or countdown may be absent only because it could not be read. */
  isUnread(sourceId: string): boolean;
}

/** One stage of a step reads `state` and writes `draft`. */
export interface Turn extends Moment {
  state: State;
  draft: State;
  /** `now` on the steady clock. */
  steady: number;
  /** Occurrences that fell due in this step, and that the OS was never given. */
  unarmed: Set<string>;
}

function getMissedNoticeId(sourceId: string): string {
  return `${sourceId}:missed`;
}

/** Puts `notice` in the place of the one with that id. */
export function setNotice(
  { notices }: State,
  id: string,
  notice: Notice | null,
): void {
  const index = notices.findIndex((other) => other.id === id);
  if (index >= 0) notices.splice(index, 1);
  if (notice) notices.push(notice);
}

/** Across the date line, one id rings twice. The earlier ring moves to another id, and so stays in the history. */
function archiveEarlierRing({ ledger }: State, ring: Occurrence): void {
  const earlier = ledger.occurrences[ring.id];
  if (!earlier?.outcome || earlier.soundedAt === null) return;
  if (ring.dueAt - earlier.dueAt < repeatGuardMs) return;
  const id = `${earlier.id}@${earlier.dueAt}`;
  ledger.occurrences[id] = { ...earlier, id };
}

/** Stores an occurrence. Each alarm or timer has a notice for its latest miss, until that is answered. */
export function enter(draft: State, ring: Occurrence, now: number): void {
  const wasMissed = draft.ledger.occurrences[ring.id]?.state === "missed";
  const isMissed = ring.state === "missed";
  archiveEarlierRing(draft, ring);
  draft.ledger.occurrences[ring.id] = ring;
  if (wasMissed === isMissed || ring.kind === "test") return;
  const { kind: subject, label, dueAt } = ring;
  const id = getMissedNoticeId(ring.sourceId);
  setNotice(
    draft,
    id,
    isMissed ? { id, at: now, type: "missed", subject, label, dueAt } : null,
  );
}
