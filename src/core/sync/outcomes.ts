import type { RefusalCode } from "@social-clock/contract";
import equal from "fast-deep-equal";
import { current } from "immer";

import type { OutboxEntry, Write } from "../../models/Outbox";
import type { State } from "../../models/State";
import type { Recipe } from "../storage/store";
import { refusedNotice } from "./notices";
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

/** An answer has done its work on this phone, and what is gone needs no cancelling or switching off. */
function isWorthTelling(state: State, write: Write): boolean {
  if (write.route === "postResponse") return false;
  if (write.route !== "putChoice" && !isCancel(write)) return true;
  return targetIn(state.groups[write.input.groupId], write) !== undefined;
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

    const falling = fallingWith(state.outbox, entry);
    const outbox = state.outbox.filter((queued) => !falling.includes(queued));
    draft.outbox = outbox;
    if (isWorthTelling(state, entry.write))
      draft.notices.push(refusedNotice({ ...state, outbox }, entry, code, at));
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
