import {
  type ActivityEvent,
  type Collection,
  collections,
  type Countdown,
  endsAt,
  type GroupChanges,
  limits,
} from "@social-clock/contract";

import { type BackendData, deleteWhere, type StoredGroup } from "./data";

const dayMs = 86_400_000;
const replyDays = 30;
/** A cursor further behind than this gets a snapshot. */
const deltaRevisions = 2000;

function endedBefore(countdown: Countdown, instant: number): boolean {
  return countdown.state !== "paused" && endsAt(countdown) < instant;
}

export function activityPage(stored: StoredGroup, before = Infinity) {
  const events: ActivityEvent[] = Object.values(stored.activity)
    .filter(({ revision }) => revision < before)
    .reverse();
  return {
    events: events.slice(0, limits.activityPage),
    more: events.length > limits.activityPage,
  };
}

function snapshot(stored: StoredGroup, now: number): GroupChanges["rows"] {
  const since = now - limits.snapshotDays * dayMs;
  const rows: GroupChanges["rows"] = Object.fromEntries(
    collections.map((name) => [name, Object.values(stored[name])]),
  );
  return {
    ...rows,
    responses: rows.responses?.filter(({ dueAt }) => dueAt >= since),
    countdowns: rows.countdowns?.filter((row) => !endedBefore(row, since)),
    activity: activityPage(stored).events,
  };
}

export function changesSince(
  stored: StoredGroup,
  since: number | undefined,
  now: number,
): GroupChanges {
  const { group, revision, log } = stored;
  const floor = Math.max(stored.floor, revision - deltaRevisions);
  if (since === undefined || since < floor || since > revision) {
    const rows = snapshot(stored, now);
    return { group, revision, full: true, rows, removed: [] };
  }
  const start = log.findLastIndex((entry) => entry.revision <= since) + 1;
  const touched = new Map(
    log.slice(start).map((entry) => [entry.collection + entry.id, entry]),
  );
  const rows: { [C in Collection]?: unknown[] } = {};
  const removed: GroupChanges["removed"] = [];
  for (const { collection, id } of touched.values()) {
    const row = stored[collection][id];
    if (row) (rows[collection] ??= []).push(row);
    else removed.push({ collection, id });
  }
  return {
    group,
    revision,
    full: false,
    rows: rows as GroupChanges["rows"],
    removed,
  };
}

/** Once a week, forgets what is old, so that a long simulation stays small. */
export function prune(data: BackendData, now: number): void {
  if (now - data.prunedAt < 7 * dayMs) return;
  data.prunedAt = now;
  const oldest = now - limits.historyDays * dayMs;
  deleteWhere(data.replies, ({ at }) => at < now - replyDays * dayMs);
  for (const stored of Object.values(data.groups)) {
    deleteWhere(stored.activity, ({ at }) => at < oldest);
    deleteWhere(stored.responses, ({ dueAt }) => dueAt < oldest);
    deleteWhere(stored.countdowns, (row) => endedBefore(row, oldest));
    stored.log = stored.log.filter(
      ({ revision }) => revision > stored.revision - deltaRevisions,
    );
  }
}
