import {
  collections,
  emptyTables,
  endsAt,
  type GroupChanges,
  type GroupState,
  limits,
  type SyncReply,
} from "@social-clock/contract";

import type { StoredState } from "../../models/State";
import { dayMs } from "../time/dates";
import { reuse, rowsWhere } from "./unchanged";

/** The phone keeps as much history as a snapshot would bring. */
function pruned(group: GroupState, now: number): GroupState {
  const recent = now - limits.snapshotDays * dayMs;
  const remembered = now - limits.historyDays * dayMs;
  const firstOnPage =
    Object.values(group.activity)
      .map(({ revision }) => revision)
      .sort((a, b) => b - a)[limits.activityPage - 1] ?? 0;
  return {
    ...group,
    responses: rowsWhere(group.responses, ({ dueAt }) => dueAt >= recent),
    countdowns: rowsWhere(
      group.countdowns,
      (countdown) =>
        countdown.state === "paused" || endsAt(countdown) >= recent,
    ),
    activity: rowsWhere(
      group.activity,
      ({ revision, at }) => revision >= firstOnPage && at >= remembered,
    ),
  };
}

function changed(
  held: GroupState | undefined,
  { group, revision, full, rows, removed }: GroupChanges,
): GroupState {
  const next = {
    ...emptyTables(),
    ...held,
    revision,
    group: reuse(held?.group, group),
  };
  for (const collection of collections) {
    const gone = removed.filter((row) => row.collection === collection);
    if (!full && !rows[collection] && gone.length === 0) continue;
    const before: Record<string, unknown> = next[collection];
    const table = full ? {} : { ...before };
    for (const { id } of gone) delete table[id];
    for (const row of rows[collection] ?? [])
      table[row.id] = reuse(before[row.id], row);
    Object.assign(next, { [collection]: reuse(before, table) });
  }
  return next;
}

/** The groups after the reply to a cursor that was made from them. */
export function mergeGroups(
  groups: StoredState["groups"],
  { groupIds, changes, now }: SyncReply,
): StoredState["groups"] {
  const next = { ...groups };
  for (const change of changes) {
    const held = groups[change.group.id];
    if (change.full || (held && change.revision > held.revision))
      next[change.group.id] = reuse(held, pruned(changed(held, change), now));
  }
  return reuse(
    groups,
    rowsWhere(next, ({ group }) => groupIds.includes(group.id)),
  );
}
