import { IsoDate, Rotation, WallTime } from "@social-clock/contract";
import * as v from "valibot";

/** The zone that an alarm keeps to; null follows the phone. */
const pinnedTo = v.nullable(v.string());

/** One ring of an alarm: its date and time in the alarm's zone, and that instant. */
const Slot = v.object({
  date: IsoDate,
  wallTime: WallTime,
  pinnedTo,
  dueAt: v.number(),
});
export type Slot = v.InferOutput<typeof Slot>;

/** When an alarm rings, exceptions aside. A one-off always has its `date` here. */
const Timing = v.object({
  hour: v.number(),
  minute: v.number(),
  pinnedTo,
  repeatDays: v.array(v.number()),
  rotation: v.nullable(Rotation),
  date: v.nullable(IsoDate),
  setAt: v.number(),
});
export type Timing = v.InferOutput<typeof Timing>;

/** What this phone has taken on of an alarm. */
const ArmedAlarm = v.object({
  /** Null for a new shared alarm that is held, off for everyone or for other members. */
  timing: v.nullable(Timing),
  /** The `setAt` of a newer time that waits for my yes. */
  heldSetAt: v.nullable(v.number()),
  /** `timing` without this phone's queued edits. It stays armed while a newer time is held. */
  confirmedTiming: v.nullable(Timing),
  /** The next ring. Only this one and later ones can ring late, or be missed. */
  awaited: v.nullable(Slot),
  /** A ring that keeps its old time, because word of the new one came too late. */
  kept: v.nullable(Slot),
  /** How a one-off ended. */
  spent: v.nullable(v.picklist(["sounded", "passed"])),
});
export type ArmedAlarm = v.InferOutput<typeof ArmedAlarm>;

/** Positions are seconds from the countdown's start, which a pause does not move. */
const WatchedCountdown = v.object({
  awaitedSec: v.nullable(v.number()),
  rungSec: v.number(),
  left: v.boolean(),
});
export type WatchedCountdown = v.InferOutput<typeof WatchedCountdown>;

export const unwatched: WatchedCountdown = {
  awaitedSec: null,
  rungSec: 0,
  left: false,
};

const Outcome = v.picklist([
  "dismissed",
  "up",
  "extended",
  "answeredByOther",
  "answeredElsewhere",
  "withdrawn",
  "superseded",
  "quiet",
  "unanswered",
  "phoneOff",
  "noPermission",
  "passedOver",
]);
export type Outcome = v.InferOutput<typeof Outcome>;

/** One ring of an alarm or timer, with its snoozes. It holds all that is needed to ring. */
export const Occurrence = v.object({
  id: v.string(),
  kind: v.picklist(["alarm", "timer", "test"]),
  /** The alarm or countdown. */
  sourceId: v.string(),
  groupId: v.nullable(v.string()),
  label: v.string(),
  soundId: v.string(),
  vibrate: v.boolean(),
  snoozeMin: v.number(),
  together: v.boolean(),
  extendable: v.boolean(),
  slot: v.nullable(v.pick(Slot, ["date", "wallTime"])),
  /** The phase that ended, unless it was the countdown's last. */
  phase: v.nullable(
    v.object({
      kind: v.picklist(["work", "break"]),
      round: v.number(),
      count: v.number(),
    }),
  ),
  /** When it was first due, on the wall clock. */
  dueAt: v.number(),
  state: v.picklist(["scheduled", "ringing", "snoozed", "answered", "missed"]),
  /** On the steady clock: when it will ring, began to ring, or ended. */
  at: v.number(),
  /** When it first sounded, on the steady clock. */
  soundedAt: v.nullable(v.number()),
  /** How long after `dueAt` that was. */
  lateMs: v.number(),
  snoozes: v.number(),
  outcome: v.nullable(Outcome),
  /** The member whose answer ended it. */
  by: v.nullable(v.string()),
  /** What its group has yet to be told; `at` is on the steady clock. */
  untold: v.nullable(
    v.object({
      action: v.picklist(["dismissed", "snoozed", "up", "missed"]),
      at: v.number(),
      onlyMe: v.boolean(),
    }),
  ),
  /** It came from an OS entry whose alarm or countdown could not be read. */
  orphan: v.boolean(),
});
export type Occurrence = v.InferOutput<typeof Occurrence>;

/** The ringing core's memory. */
export const Ledger = v.object({
  /** As of the last step. */
  bootId: v.nullable(v.string()),
  alarms: v.record(v.string(), ArmedAlarm),
  countdowns: v.record(v.string(), WatchedCountdown),
  /** Those under way, and those that ended lately. */
  occurrences: v.record(v.string(), Occurrence),
});
export type Ledger = v.InferOutput<typeof Ledger>;

export const emptyLedger: Ledger = {
  bootId: null,
  alarms: {},
  countdowns: {},
  occurrences: {},
};
