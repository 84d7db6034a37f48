import {
  Alarm,
  type AlarmResponse,
  GroupState,
  type ReportFields,
  TimerPreset,
} from "@social-clock/contract";
import * as v from "valibot";

import { ClockAnchor, unanchored } from "./ClockAnchor";
import { PersonalCountdown } from "./Countdown";
import { emptyLedger, Ledger } from "./Ledger";
import { Notice } from "./Notice";
import { OutboxEntry } from "./Outbox";
import type { Permissions } from "./Permissions";
import { Profile } from "./Profile";
import { QuietHours } from "./QuietHours";
import { defaultSettings, Settings } from "./Settings";
import { PersonalSound } from "./Sound";
import { clearedStopwatch, Stopwatch } from "./Stopwatch";
import { WorldClock } from "./WorldClock";

const byId = <Row extends v.GenericSchema>(row: Row) =>
  v.record(v.string(), row);

/** Everything that the device keeps, secrets aside. */
export const StoredState = v.object({
  /** Null until first launch has made one. */
  profile: v.nullable(Profile),
  permissionsAsked: v.boolean(),
  settings: Settings,
  /** Personal ones, as are `presets`, `countdowns` and `sounds`. */
  alarms: byId(Alarm),
  presets: byId(TimerPreset),
  /** A personal countdown's `startAtUtc` is on the steady clock. */
  countdowns: byId(PersonalCountdown),
  sounds: byId(PersonalSound),
  stopwatch: Stopwatch,
  worldClocks: v.array(WorldClock),
  /** With each group's revision, the sync cursor. */
  epoch: v.nullable(v.string()),
  /** As the server last confirmed them. Screens and ringing read them with the outbox laid over. */
  groups: byId(GroupState),
  outbox: v.array(OutboxEntry),
  /** By group id. */
  quietHours: byId(QuietHours),
  clockAnchor: ClockAnchor,
  ledger: Ledger,
  notices: v.array(Notice),
});
export type StoredState = v.InferOutput<typeof StoredState>;

export const emptyState: StoredState = {
  profile: null,
  permissionsAsked: false,
  settings: defaultSettings,
  alarms: {},
  presets: {},
  countdowns: {},
  sounds: {},
  stopwatch: clearedStopwatch,
  worldClocks: [],
  epoch: null,
  groups: {},
  outbox: [],
  quietHours: {},
  clockAnchor: unanchored,
  ledger: emptyLedger,
  notices: [],
};

/** What holds for this process only. */
export interface LiveState {
  /** "partial": some rows were set aside at this launch. "unread": nothing was read, so nothing is written. */
  storage: "loading" | "whole" | "partial" | "unread";
  zone: string;
  locale: string;
  phoneUses24h: boolean;
  /** Day 0 is Sunday. */
  firstWeekday: number;
  foreground: boolean;
  permissions: Permissions;
  /** The OS sees a network. */
  online: boolean;
  /** False from a call that the server did not answer until the next one that it does. */
  reachable: boolean;
  /** The ringing core wants the live feed open, because a shared alarm rings. */
  listening: boolean;
  /** What the ringing core has armed, by group id. Sync tells the server when it differs. */
  reports: Record<string, ReportFields>;
  /** Answers that the live feed has brought ahead of a sync. */
  heard: { groupId: string; response: AlarmResponse }[];
  /** The file keys of the sounds that are on the device. */
  soundFiles: string[];
}

export interface State extends StoredState {
  live: LiveState;
}
