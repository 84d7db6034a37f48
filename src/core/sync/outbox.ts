import {
  type Alarm,
  changeCountdown,
  parseRequest,
} from "@social-clock/contract";
import { current } from "immer";
import type * as v from "valibot";

import { OutboxEntry, type Write } from "../../models/Outbox";
import type { State } from "../../models/State";
import type { Context } from "../context";
import type { Recipe } from "../storage/store";
import { refusedNotice } from "./notices";
import { countdownToJoin } from "./overlay";
import { groupsOf } from "./view";
import { neededVersion, targetId, targetIn, versionIn } from "./writes";

export interface EnqueueOptions {
  /** On the steady clock. Until then the write shows but is not sent, and `withdraw` takes it back. */
  heldUntil?: number;
  /** The row that a form was opened with, which may have been an edit of mine that was since refused. */
  basedOn?: Pick<Alarm, "version" | "updatedBy" | "updatedAt">;
}

/**
 * Binds `entry` to the row that it edits: the confirmed row, or the result of this profile's
 * queued edits of that row, so that those edits cannot conflict with each other.
 */
function bindToBaseRow(state: State, entry: OutboxEntry): OutboxEntry {
  const { write } = entry;
  const { groupId } = write.input;
  const expectedVersion = neededVersion(write);
  const confirmedRow = targetIn(state.groups[groupId], write);
  const confirmedVersion = confirmedRow?.version ?? 0;
  if (expectedVersion === null || expectedVersion < confirmedVersion)
    return entry;

  const queuedVersion = versionIn(groupsOf(state)[groupId], write);
  if (queuedVersion > confirmedVersion) {
    const input = { ...write.input, expectedVersion: queuedVersion };
    const expectedUpdatedBy = state.profile?.id;
    return {
      ...entry,
      write: { ...write, input } as Write,
      follows: true,
      precondition: expectedUpdatedBy ? { expectedUpdatedBy } : undefined,
    };
  }
  return confirmedRow && "updatedAt" in confirmedRow
    ? { ...entry, precondition: { expectedUpdatedAt: confirmedRow.updatedAt } }
    : entry;
}

/**
 * True if `basedOn` no longer exists although its version number may: it was a queued edit that
 * has been refused, or a confirmed row that a database restore has replaced.
 */
function hasStaleBase(
  state: State,
  write: Write,
  basedOn: EnqueueOptions["basedOn"],
): boolean {
  const row = targetIn(groupsOf(state)[write.input.groupId], write);
  if (!row) return false;
  if (row.version < (neededVersion(write) ?? 0)) return true;
  if (!("updatedBy" in row) || row.version !== basedOn?.version) return false;
  // The `updatedAt` of this profile's own edit changes when the server confirms it.
  return basedOn.updatedBy === state.profile?.id
    ? row.updatedBy !== basedOn.updatedBy
    : row.updatedAt !== basedOn.updatedAt;
}

/** A start that joins a running countdown, or a second tap on one of its buttons. */
function changesNothing(state: State, { route, input }: Write): boolean {
  const group = groupsOf(state)[input.groupId];
  if (route === "startCountdown") return Boolean(countdownToJoin(group, input));
  if (route !== "changeCountdown") return false;
  const countdown = group?.countdowns[input.id];
  return Boolean(
    countdown && !changeCountdown(countdown, input.action, input.at),
  );
}

/**
 * The recipe that queues a shared write, which shows at once. It throws an "invalid" `Refusal`
 * for a write that could not be read back from storage.
 */
export function enqueue(
  { newId, time }: Pick<Context, "newId" | "time">,
  request: v.InferInput<typeof Write>,
  { heldUntil, basedOn }: EnqueueOptions = {},
): Recipe {
  const asStored = JSON.stringify({
    key: newId(),
    write: request,
    queuedAt: time.server(),
    heldUntil,
  });
  const entry = parseRequest(OutboxEntry, JSON.parse(asStored));
  const { write } = entry;
  const now = time.wall();

  return (draft) => {
    const state = current(draft);
    if (changesNothing(state, write)) return;
    if (hasStaleBase(state, write, basedOn))
      draft.notices.push(refusedNotice(state, entry, "stale_version", now));
    else draft.outbox.push(bindToBaseRow(state, entry));
  };
}

/** Undoes the held deletion of an alarm or saved timer. False if it has already gone out. */
export async function withdraw(
  { store }: Pick<Context, "store">,
  id: string,
): Promise<boolean> {
  let inTime = false;
  await store.save(({ outbox }) => {
    const index = outbox.findIndex(
      ({ write, heldUntil }) =>
        heldUntil !== undefined && targetId(write) === id,
    );
    inTime = index >= 0;
    if (inTime) outbox.splice(index, 1);
  });
  return inTime;
}
