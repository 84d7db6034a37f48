import { type Alarm, limits } from "@social-clock/contract";

import type { Occurrence, Outcome, Slot } from "../../models/Ledger";
import type { State } from "../../models/State";
import type { RingAction } from "../platform/scheduler";
import { minuteMs } from "../time/dates";
import { toSteady } from "./clocks";

/** `at` is on the steady clock. */
export type OccurrenceEvent = { at: number } & (
  | { type: "sound" | "snooze" }
  /** Nobody answered in time. */
  | { type: "timeout" }
  | { type: "answer"; outcome: "dismissed" | "up"; onlyMe: boolean }
  /** It is over without an answer on this phone. */
  | { type: "close"; outcome: Outcome; by?: string }
  | { type: "miss"; outcome: Outcome }
);

type Essentials =
  "id" | "kind" | "sourceId" | "soundId" | "vibrate" | "dueAt" | "at";

export function scheduled(
  details: Pick<Occurrence, Essentials> & Partial<Occurrence>,
): Occurrence {
  return {
    groupId: null,
    label: "",
    snoozeMin: 0,
    together: false,
    extendable: false,
    slot: null,
    phase: null,
    state: "scheduled",
    soundedAt: null,
    lateMs: 0,
    snoozes: 0,
    outcome: null,
    by: null,
    untold: null,
    orphan: false,
    ...details,
  };
}

export function alarmRingId(
  alarmId: string,
  { date, wallTime, pinnedTo }: Omit<Slot, "dueAt">,
): string {
  return `${alarmId}:${date}T${wallTime}${pinnedTo ?? ""}`;
}

/** What an edit changes even in a ring that is under way. */
export function alarmDetails(alarm: Alarm) {
  const { groupId, label, soundId, vibrate, snoozeMin } = alarm;
  const together = groupId !== null && alarm.responseMode === "together";
  return { groupId, label, soundId, vibrate, snoozeMin, together };
}

export function alarmRing(state: State, alarm: Alarm, slot: Slot): Occurrence {
  return scheduled({
    id: alarmRingId(alarm.id, slot),
    kind: "alarm",
    sourceId: alarm.id,
    slot: { date: slot.date, wallTime: slot.wallTime },
    dueAt: slot.dueAt,
    at: toSteady(state, slot.dueAt),
    ...alarmDetails(alarm),
  });
}

export function isActive({ state }: Occurrence): boolean {
  return state !== "answered" && state !== "missed";
}

export function snoozesLeft({ kind, snoozes }: Occurrence): number {
  return kind === "alarm" ? limits.snoozes - snoozes : 0;
}

export function actionsFor(occurrence: Occurrence): RingAction[] {
  const actions: RingAction[] =
    snoozesLeft(occurrence) > 0 ? ["snooze", "dismiss"] : ["dismiss"];
  if (occurrence.kind === "alarm" && occurrence.groupId) actions.push("up");
  if (occurrence.extendable) actions.push("extend");
  return actions;
}

/** The only way in which an occurrence changes state. An event that does not apply changes nothing. */
export function reduce(
  occurrence: Occurrence,
  event: OccurrenceEvent,
): Occurrence {
  // A suspended app can receive another member's answer just before the press that resumed it.
  const isSimultaneousAnswer =
    event.type === "answer" && occurrence.outcome === "answeredByOther";
  if (occurrence.state === "answered" && !isSimultaneousAnswer)
    return occurrence;
  const { at } = event;
  const to = (state: Occurrence["state"], changes: Partial<Occurrence>) => ({
    ...occurrence,
    state,
    at,
    outcome: null,
    ...changes,
  });
  const tell = (
    action: NonNullable<Occurrence["untold"]>["action"],
    onlyMe = false,
  ) => (occurrence.groupId && occurrence.slot ? { action, at, onlyMe } : null);

  switch (event.type) {
    case "sound":
      if (occurrence.state === "ringing") return occurrence;
      return to(
        "ringing",
        occurrence.soundedAt === null
          ? { soundedAt: at, lateMs: Math.max(0, at - occurrence.at) }
          : {},
      );
    case "snooze": {
      // A notification's Snooze can be pressed after the ring has snoozed itself.
      const again = occurrence.state === "snoozed";
      if (!again && snoozesLeft(occurrence) === 0) return occurrence;
      return to("snoozed", {
        at: at + occurrence.snoozeMin * minuteMs,
        snoozes: occurrence.snoozes + (again ? 0 : 1),
        untold: tell("snoozed"),
      });
    }
    case "timeout":
      if (occurrence.state !== "ringing") return occurrence;
      return snoozesLeft(occurrence) > 0
        ? reduce(occurrence, { type: "snooze", at })
        : reduce(occurrence, { type: "miss", outcome: "unanswered", at });
    case "answer":
      return to("answered", {
        outcome: event.outcome,
        by: null,
        soundedAt: occurrence.soundedAt ?? at,
        untold: tell(event.outcome, event.onlyMe),
      });
    case "close":
      return to("answered", { outcome: event.outcome, by: event.by ?? null });
    case "miss":
      if (occurrence.state === "missed") return occurrence;
      return to("missed", { outcome: event.outcome, untold: tell("missed") });
  }
}
