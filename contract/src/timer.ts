import * as v from "valibot";

import {
  Counter,
  Duration,
  editable,
  Id,
  Instant,
  Label,
  SoundId,
  whole,
} from "./fields.ts";
import { limits } from "./limits.ts";

/** Work and break in turn, `count` times. No break follows the last round. */
export const Rounds = v.object({
  workSec: Duration,
  breakSec: Duration,
  count: whole(2, limits.rounds),
});
export type Rounds = v.InferOutput<typeof Rounds>;

export function roundsSeconds({ workSec, breakSec, count }: Rounds): number {
  return workSec * count + breakSec * (count - 1);
}

export const TimerFields = v.object({
  label: Label,
  /** With `rounds`, the length of all of them. */
  durationSec: Duration,
  rounds: v.optional(v.nullable(Rounds), null),
  soundId: SoundId,
  vibrate: v.boolean(),
});
export type TimerFields = v.InferOutput<typeof TimerFields>;

export const TimerPreset = v.object({ ...TimerFields.entries, ...editable });
export type TimerPreset = v.InferOutput<typeof TimerPreset>;

/** It carries its own label and sound, so it outlives the saved timer that began it. */
export const CountdownFields = v.object({
  id: Id,
  presetId: v.optional(v.nullable(Id), null),
  startAtUtc: Instant,
  ...TimerFields.entries,
});
export type CountdownFields = v.InferOutput<typeof CountdownFields>;

export const Countdown = v.object({
  ...CountdownFields.entries,
  groupId: v.nullable(Id),
  startedBy: v.nullable(Id),
  pausedRemainingSec: v.nullable(Duration),
  /** A "running" one whose time is up has ended too: see `isLive`. */
  state: v.picklist(["running", "paused", "finished", "cancelled"]),
  version: Counter,
});
export type Countdown = v.InferOutput<typeof Countdown>;

export const CountdownAction = v.picklist([
  "pause",
  "resume",
  "extend",
  "cancel",
]);
export type CountdownAction = v.InferOutput<typeof CountdownAction>;
