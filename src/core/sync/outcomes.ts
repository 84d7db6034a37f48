import type { RefusalCode } from "@social-clock/contract";
import equal from "fast-deep-equal";
import { current } from "immer";

import type { OutboxEntry, Write } from "../../models/Outbox";
import type { State } from "../../models/State";
import type { Recipe } from "../storage/store";
import { lostAlarmNotices, refusedNotice } from "./notices";
import { isCancel, neededVersion, targetId, targetIn } from "./writes";

export function acknowledge({ key, write }: OutboxEntry): Recipe {
  return ({ outbox, alarms }) => {
    const entry = outbox.find((queued) => queued.key === key);
    if (!entry) return;
    entry.acknowledged = true;
    // The move into the group has succeeded.
    if (write.route === "putAlarm") delete alarms[write.input.id];
  };
}

/** The server forgets idempotency keys in time, and then takes the repeat of an edit for a conflict. */
function standsAlready({ groups, profile }: State, write: Write): boolean {
  if (write.route !== "putAlarm" && write.route !== "putPreset") return false;
  const { expectedVersion, ...fields } = write.input;
  const row = targetIn(groups[fields.groupId], write);
  const mine = {
    ...fields,
    version: expectedVersion + 1,
    updatedBy: profile?.id,
  };
  return equal(row, { ...row, ...mine });
}

/** The refused entry, and the edits that were made on top of it. */
function fallingWith(
  outbox: OutboxEntry[],
  refused: OutboxEntry,
): OutboxEntry[] {
  const later = outbox
    .slice(outbox.indexOf(refused) + 1)
    .filter(
      ({ write }) =>
        targetId(write) === targetId(refused.write) &&
        neededVersion(write) !== null,
    );
  if (neededVersion(refused.write) === null) return [refused];
  const end = later.findIndex(({ follows }) => !follows);
  return [refused, ...(end < 0 ? later : later.slice(0, end))];
}

/** True if another member has already paused or resumed the countdown, as `write` intended. */
function isRedundantCountdownChange(
  { groups }: State,
  { route, input }: Write,
): boolean {
  if (route !== "changeCountdown") return false;
  const state = groups[input.groupId]?.countdowns[input.id]?.state;
  return (
    (input.action === "pause" && state === "paused") ||
    (input.action === "resume" && state === "running")
  );
}

/** An answer has already taken effect on this phone, and a deleted target needs no cancel or opt-out. */
function needsRefusalNotice(state: State, write: Write): boolean {
  if (write.route === "postResponse") return false;
  if (write.route === "putChoice" || isCancel(write))
    return targetIn(state.groups[write.input.groupId], write) !== undefined;
  return !isRedundantCountdownChange(state, write);
}

export function refuse(
  { key }: OutboxEntry,
  code: RefusalCode,
  at: number,
): Recipe {
  return (draft) => {
    const state = current(draft);
    const entry = state.outbox.find((queued) => queued.key === key);
    if (!entry) return;
    if (standsAlready(state, entry.write)) return acknowledge(entry)(draft);

    const droppedEntries = fallingWith(state.outbox, entry);
    const outbox = state.outbox.filter(
      (queued) => !droppedEntries.includes(queued),
    );
    const nextState = { ...state, outbox };
    draft.outbox = outbox;
    if (droppedEntries.some(({ write }) => needsRefusalNotice(state, write)))
      draft.notices.push(refusedNotice(nextState, entry, code, at));
    // A refused new alarm disappears, so the user is offered to keep it as a personal one.
    draft.notices.push(...lostAlarmNotices(state, nextState, at));
  };
}

/** From here on, a deletion that was held until `steadyNow` or before cannot be undone. */
export function releaseHolds(steadyNow: number): Recipe {
  return ({ outbox }) => {
    for (const entry of outbox) {
      if (entry.heldUntil !== undefined && entry.heldUntil <= steadyNow)
        delete entry.heldUntil;
    }
  };
}
