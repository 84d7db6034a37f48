import * as v from "valibot";

import { ActivityEvent } from "./activity.ts";
import { Alarm, Choice } from "./alarm.ts";
import { Counter, DisplayName, Id, Instant } from "./fields.ts";
import { Group, Member } from "./group.ts";
import { Report } from "./report.ts";
import { AlarmResponse } from "./response.ts";
import { Sound } from "./sound.ts";
import { Countdown, TimerPreset } from "./timer.ts";

const rowSchemas = {
  members: Member,
  alarms: Alarm,
  choices: Choice,
  responses: AlarmResponse,
  reports: Report,
  presets: TimerPreset,
  countdowns: Countdown,
  sounds: Sound,
  activity: ActivityEvent,
};

export type Collection = keyof typeof rowSchemas;
export type Row<C extends Collection> = v.InferOutput<(typeof rowSchemas)[C]>;
export const collections = Object.keys(rowSchemas) as Collection[];

function perCollection<Entries>(
  wrap: (row: v.GenericSchema) => unknown,
): Entries {
  return Object.fromEntries(
    collections.map((name) => [name, wrap(rowSchemas[name])]),
  ) as Entries;
}

type Tables = { [C in Collection]: Record<string, Row<C>> };

export function emptyTables(): Tables {
  return perCollection(() => ({}));
}

/** All that a member knows of a group, as of a revision. Each collection is keyed by id. */
export const GroupState = v.object({
  revision: Counter,
  group: Group,
  ...perCollection<{ [C in Collection]: v.GenericSchema<Tables[C]> }>((row) =>
    v.record(v.string(), row),
  ),
});
export type GroupState = v.InferOutput<typeof GroupState>;

export const GroupChanges = v.object({
  group: Group,
  revision: Counter,
  /** A snapshot, which replaces all that was known of the group. */
  full: v.boolean(),
  rows: v.object(
    perCollection<{
      [C in Collection]: v.OptionalSchema<v.GenericSchema<Row<C>[]>, undefined>;
    }>((row) => v.optional(v.array(row))),
  ),
  removed: v.array(
    v.object({ collection: v.picklist(collections), id: v.string() }),
  ),
});
export type GroupChanges = v.InferOutput<typeof GroupChanges>;

export const Cursor = v.object({
  /** Changes when the database is restored, which voids every revision. */
  epoch: v.pipe(v.string(), v.maxLength(100)),
  revisions: v.record(Id, Counter),
});
export type Cursor = v.InferOutput<typeof Cursor>;

export const SyncReply = v.object({
  epoch: v.string(),
  now: Instant,
  profile: v.object({ displayName: DisplayName, supporter: v.boolean() }),
  /** Every group of the caller's, so that a lost one is noticed. */
  groupIds: v.array(Id),
  /** Only the groups that differ from the cursor. */
  changes: v.array(GroupChanges),
});
export type SyncReply = v.InferOutput<typeof SyncReply>;

/** The live feed only makes things faster: sync alone brings all of it too. */
export const PushMessage = v.variant("type", [
  v.object({ type: v.literal("changed"), groupId: Id, revision: Counter }),
  /** Someone answered, which may stop this phone's ring. It also means "changed". */
  v.object({
    type: v.literal("answered"),
    groupId: Id,
    revision: Counter,
    response: AlarmResponse,
  }),
  /** Messages may have been missed, or the profile or its list of groups changed. */
  v.object({ type: v.literal("sync") }),
]);
export type PushMessage = v.InferOutput<typeof PushMessage>;

/**
 * A phone opens the socket at `path` and sends its token as the first text frame; the server
 * answers with a "sync" message. Then the phone sends `ping` every `heartbeatMs`, and gets `pong`.
 */
export const feed = {
  path: "/feed",
  ping: "ping",
  pong: "pong",
  heartbeatMs: 25_000,
  unauthorizedCloseCode: 4401,
} as const;
