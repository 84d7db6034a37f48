import { changeCountdown } from "@social-clock/contract";
import { current } from "immer";

import { type Occurrence, unwatched } from "../../models/Ledger";
import { defaultSound } from "../../models/Sound";
import type { Context } from "../context";
import type { RingAction } from "../platform/scheduler";
import type { Recipe } from "../storage/store";
import { enqueue } from "../sync/outbox";
import { alarmsOf, countdownsOf } from "../sync/view";
import { enter } from "./advance/turn";
import { chooseForMe } from "./choices";
import { toSteady } from "./clocks";
import {
  actionsFor,
  type OccurrenceEvent,
  reduce,
  scheduled,
} from "./occurrence";
import { testRingDelayMs } from "./rules";
import { timingOf } from "./schedule";
import { pendingTestRing } from "./selectors";

function eventFor(action: RingAction, at: number): OccurrenceEvent {
  if (action === "snooze") return { type: "snooze", at };
  if (action === "extend") return { type: "close", outcome: "extended", at };
  return {
    type: "answer",
    outcome: action === "up" ? "up" : "dismissed",
    onlyMe: false,
    at,
  };
}

function extension(
  context: Context,
  { sourceId: id }: Occurrence,
): Recipe | undefined {
  const countdown = countdownsOf(context.store.get())[id];
  if (!countdown) return undefined;
  const { groupId, version: expectedVersion } = countdown;
  const at = Math.round(context.time.nowFor(countdown));
  if (groupId) {
    const input = {
      groupId,
      id,
      expectedVersion,
      action: "extend",
      at,
    } as const;
    return enqueue(context, { route: "changeCountdown", input });
  }
  return (draft) => {
    draft.countdowns[id] =
      changeCountdown(countdown, "extend", at) ?? countdown;
  };
}

/** Changes nothing for a ring that the user has already answered, or that does not offer the action. */
export function answering(
  context: Context,
  id: string,
  action: RingAction,
): Recipe {
  const now = context.time.wall();
  const shown = context.store.get().ledger.occurrences[id];
  const extend =
    shown && action === "extend" ? extension(context, shown) : undefined;
  return (draft) => {
    const ring = current(draft).ledger.occurrences[id];
    if (!ring || !actionsFor(ring).includes(action)) return;
    const answered = reduce(ring, eventFor(action, toSteady(draft, now)));
    if (answered === ring) return;
    enter(draft, answered, now);
    extend?.(draft);
  };
}

/** Queues each response that a group is owed, in the same change that marks it as told. */
export function tellGroups(context: Context): void {
  const state = context.store.get();
  for (const ring of Object.values(state.ledger.occurrences)) {
    const { id, sourceId: alarmId, groupId, slot, dueAt, untold } = ring;
    if (!untold || !groupId || !slot) continue;
    const at = Math.round(untold.at + state.clockAnchor.serverLead);
    const input = { groupId, alarmId, ...slot, dueAt, ...untold, at };
    const post = enqueue(context, { route: "postResponse", input });
    context.store.apply((draft) => {
      if (ring.orphan || alarmsOf(state)[alarmId]) post(draft);
      Object.assign(draft.ledger.occurrences[id] ?? {}, { untold: null });
    });
  }
}

export function testRinging({ time, newId }: Context): Recipe {
  const sourceId = newId();
  const dueAt = time.wall() + testRingDelayMs;
  return (draft) => {
    if (pendingTestRing(current(draft)) !== null) return;
    const ring = scheduled({
      id: `${sourceId}:test`,
      kind: "test",
      sourceId,
      soundId: defaultSound,
      vibrate: draft.settings.defaultVibrate,
      dueAt,
      at: toSteady(draft, dueAt),
    });
    enter(draft, ring, dueAt);
  };
}

export function leaving(countdownId: string, left: boolean): Recipe {
  return ({ ledger: { countdowns } }) => {
    countdowns[countdownId] = {
      ...(countdowns[countdownId] ?? unwatched),
      left,
    };
  };
}

/** Takes on a held alarm's newest time. A no also switches the alarm off for me, which the group can see. */
export function releasing(
  context: Context,
  alarmId: string,
  accepted: boolean,
): Recipe {
  const alarm = alarmsOf(context.store.get())[alarmId];
  const optOut =
    alarm && !accepted
      ? chooseForMe(context, alarm, { ringsForMe: false })
      : undefined;
  return (draft) => {
    if (!alarm) return;
    const timing = timingOf(alarm, draft.live.zone);
    draft.ledger.alarms[alarmId] = {
      timing,
      heldSetAt: null,
      confirmedTiming: timing,
      awaited: null,
      kept: null,
      spent: null,
    };
    optOut?.(draft);
  };
}
