import type { Alarm } from "@social-clock/contract";

import { alarmsOf } from "../../sync/view";
import { hourMs } from "../../time/dates";
import { instantOf } from "../../time/zones";
import { endsOf } from "../countdownEnds";
import { repeatGuardMs } from "../rules";
import { activeRings, recentRings } from "../selectors";
import { isOwed, mySlots, standingOf } from "../standing";
import type { Turn } from "./turn";

const historyLength = 30;

/** A one-off is over once it has rung. A personal one switches off, and on again if a ring that it never made is ahead once more. */
function finishOneOff({ state, draft, now }: Turn, alarm: Alarm) {
  const standing = standingOf(state, alarm);
  const { timing, spent } = standing;
  if (!timing?.date) return;
  const [slot] = mySlots(state, standing, 0, 1);
  const dueAt =
    slot?.dueAt ??
    instantOf(timing.date, timing, timing.pinnedTo ?? state.live.zone);
  const sounded =
    spent === "sounded" ||
    (slot !== undefined && !isOwed(state, standing, slot));

  const mark = (value: typeof spent) =>
    Object.assign(draft.ledger.alarms[alarm.id] ?? {}, { spent: value });
  const turnOn = (enabled: boolean) =>
    Object.assign(draft.alarms[alarm.id] ?? {}, { enabled });

  if (sounded) mark("sounded");
  if (
    alarm.groupId ||
    activeRings(state).some(({ sourceId }) => sourceId === alarm.id)
  )
    return;
  if (alarm.enabled && (sounded || dueAt <= now)) {
    if (!sounded) mark("passed");
    turnOn(false);
  } else if (spent === "passed" && dueAt > now) {
    mark(null);
    turnOn(true);
  }
}

/** Puts away what has rung: one-offs, personal timers, and old history. */
export function tidyUp(turn: Turn): void {
  const { state, draft, steady } = turn;
  draft.ledger.bootId = state.clockAnchor.bootId;
  for (const alarm of Object.values(alarmsOf(state)))
    if (state.ledger.alarms[alarm.id]?.timing?.date) finishOneOff(turn, alarm);

  for (const countdown of Object.values(state.countdowns)) {
    const last = endsOf(state, countdown).pop();
    if (last && state.ledger.occurrences[last.ring.id]?.outcome)
      delete draft.countdowns[countdown.id];
  }

  for (const { id, at } of recentRings(state).slice(historyLength))
    if (steady - at > repeatGuardMs + hourMs)
      delete draft.ledger.occurrences[id];
}
