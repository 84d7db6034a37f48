import type { Alarm, Collection } from "@social-clock/contract";
import isEqual from "fast-deep-equal";

import { type CheckContext, type Frame, getInterval } from "../frame";
import type { QueuedWrite } from "../trace";

/** True if `write`, refused at `refusedAt`, would have changed nothing in the data that the phone then loaded. */
function isRefusalIrrelevant(
  frames: Frame[],
  write: QueuedWrite,
  refusedAt: number,
): boolean {
  if (write.route === "postResponse") return true;
  return getInterval(frames, refusedAt, Infinity).frames.some(({ view }) => {
    const groups = Object.values(view.confirmedGroups);
    const countdown = groups
      .map(({ countdowns }) => countdowns[write.targetId])
      .find(Boolean);
    if (countdown)
      return (
        countdown.state === write.intendedState &&
        countdown.version > write.expectedVersion
      );
    return (
      write.isObsoleteWithoutTarget &&
      !groups.some(({ alarms }) => alarms[write.targetId])
    );
  });
}

/** Each write that the app confirmed is accepted by the server, or reported to the user as refused. */
export function checkQueuedWrites({
  phone,
  frames,
  trace,
  count,
  fail,
}: CheckContext): void {
  const isReported = ({ idempotencyKey }: QueuedWrite) =>
    phone.finalState.reportedRefusalKeys.includes(idempotencyKey);
  const checkedKeys = new Set<string>();

  function checkWrite(
    write: QueuedWrite,
    earlierWrites: QueuedWrite[],
    at: number,
  ) {
    const attempts = trace.serverWrites.filter(
      ({ idempotencyKey }) => idempotencyKey === write.idempotencyKey,
    );
    if (attempts.some(({ output }) => output))
      return count("checked: queued write is accepted");
    const [refusal] = attempts;
    // One notice covers a refused edit and the queued edits that were based on it.
    const baseWrites = earlierWrites.filter(
      ({ targetId }) => targetId === write.targetId,
    );
    if (isReported(write) || (!refusal && baseWrites.some(isReported)))
      return count("checked: refused write is reported");
    if (isRefusalIrrelevant(frames, write, refusal?.at ?? at)) return;

    const description = `${write.route} of ${write.targetId}`;
    if (refusal)
      fail(
        "unreported refusal",
        refusal.at,
        `${description}: ${refusal.refusalCode}`,
      );
    else fail("lost edit", at, `${description} was never sent`);
  }

  for (const event of phone.events) {
    if (event.type !== "actionConfirmed") continue;
    // An import replaces the profile together with its outbox.
    const isProfileReplaced = frames.some(
      ({ at, view }) =>
        at > event.at && view.profileId !== event.view.profileId,
    );
    event.writes.forEach((write, index) => {
      if (isProfileReplaced || checkedKeys.has(write.idempotencyKey)) return;
      checkedKeys.add(write.idempotencyKey);
      checkWrite(write, event.writes.slice(0, index), event.at);
    });
  }
}

/** The server gives each accepted edit its own version, and holds the one with the highest version. */
export function checkServerAlarms({ phone, trace, fail }: CheckContext): void {
  const acceptedWrites = trace.serverWrites.filter(({ output }) => output);
  const edits = acceptedWrites
    .filter(({ route }) => route === "putAlarm")
    .map(({ at, idempotencyKey, output }) => ({
      at,
      idempotencyKey,
      alarm: output as Alarm,
    }));

  for (const { at, idempotencyKey, alarm } of edits) {
    const sameAlarmEdits = edits.filter((other) => other.alarm.id === alarm.id);
    const group = phone.finalState.serverSnapshot.changes.find(
      (changes) => changes.group.id === alarm.groupId,
    );
    const isDeleted = acceptedWrites.some(
      ({ route, input }) =>
        route === "deleteAlarm" && "id" in input && input.id === alarm.id,
    );
    if (!group || isDeleted) continue;

    if (
      sameAlarmEdits.some(
        (other) =>
          (other.alarm.version === alarm.version) !==
          (other.idempotencyKey === idempotencyKey),
      )
    )
      fail(
        "lost edit",
        at,
        `version ${alarm.version} of alarm ${alarm.id} does not belong to exactly one edit`,
      );
    if (sameAlarmEdits.some((other) => other.alarm.version > alarm.version))
      continue;
    const stored = group.rows.alarms?.find(({ id }) => id === alarm.id);
    // Removing a member also removes them from `memberIds`.
    if (!isEqual({ ...stored, memberIds: null }, { ...alarm, memberIds: null }))
      fail(
        "lost edit",
        at,
        `the server does not hold version ${alarm.version} of alarm ${alarm.id}`,
      );
  }
}

const completeCollections: Collection[] = [
  "members",
  "alarms",
  "choices",
  "presets",
];
/** A snapshot holds only the recent rows of these, and a phone may still hold older ones. */
const prunedCollections: Collection[] = ["responses", "countdowns"];

export function checkConvergence({
  phone,
  trace,
  count,
  fail,
}: CheckContext): void {
  const { view, queuedWriteCount, serverSnapshot } = phone.finalState;
  const failConvergence = (detail: string) =>
    fail("no convergence", trace.until, detail);
  count("checked: phone converges with the server");
  if (queuedWriteCount > 0)
    failConvergence(`${queuedWriteCount} writes are still queued`);
  if (
    !isEqual(
      Object.keys(view.groups).sort(),
      [...serverSnapshot.groupIds].sort(),
    )
  )
    return failConvergence("the group ids differ");

  for (const { group, rows } of serverSnapshot.changes) {
    const local = view.groups[group.id];
    if (!isEqual(local?.group, group))
      failConvergence(`group ${group.id} differs`);
    for (const collection of [...completeCollections, ...prunedCollections]) {
      const localRows: Record<string, unknown> = local?.[collection] ?? {};
      const serverRows = rows[collection] ?? [];
      const hasExtraRows =
        completeCollections.includes(collection) &&
        Object.keys(localRows).length > serverRows.length;
      if (
        hasExtraRows ||
        serverRows.some((row) => !isEqual(localRows[row.id], row))
      )
        failConvergence(`the ${collection} of group ${group.id} differ`);
    }
  }
}
