import type {
  Alarm,
  Countdown,
  GroupState,
  RefusalCode,
  RouteName,
  SyncReply,
} from "@social-clock/contract";

// The oracle's only input. Every `at`, `from` and `until` is true time, in epoch milliseconds.

export interface DeviceState {
  isPowered: boolean;
  /** The OS permissions allow a ring with the app closed. */
  isPermitted: boolean;
  /** Airplane mode is off and no message is lost or delayed. */
  isNetworkHealthy: boolean;
  /** Wall clock minus true time. */
  clockOffsetMs: number;
}

/** The data that the app displays. It holds no schedule or occurrence from the ringing core. */
export interface AppView {
  profileId: string | undefined;
  /** The device zone when the OS last delivered an event to the app. */
  zone: string;
  /** The app's steady clock minus true time. */
  steadyOffsetMs: number;
  /** The app's estimate of server time minus true time. */
  serverOffsetMs: number;
  alarms: Record<string, Alarm>;
  countdowns: Record<string, Countdown>;
  /** With queued writes applied. */
  groups: Record<string, GroupState>;
  confirmedGroups: Record<string, GroupState>;
  quietHours: Record<string, { start: string; end: string }>;
  leftCountdownIds: string[];
}

export interface QueuedWrite {
  idempotencyKey: string;
  route: RouteName;
  targetId: string;
  /** 0 if the write does not depend on a version. */
  expectedVersion: number;
  /** A refusal needs no notice if the target has been deleted: a cancel, or a member's own choice. */
  isObsoleteWithoutTarget: boolean;
  /** A refused pause or resume needs no notice if the countdown is in this state anyway. */
  intendedState?: Countdown["state"];
}

export type FaultKind = "processDeath" | "storageFailure";

export type TraceEventBody =
  | { type: "device"; device: DeviceState }
  /** The app is running, and displays `view`. */
  | { type: "view"; view: AppView }
  | { type: "fault"; kind: FaultKind; call?: string }
  /** The entries that the OS holds cannot ring until the app runs again. */
  | { type: "disarm" }
  | { type: "press"; sourceId: string; key: string; action: string }
  | { type: "quietHoursDecision"; alarmId: string }
  | { type: "actionStarted" }
  | { type: "actionConfirmed"; view: AppView; writes: QueuedWrite[] }
  /** The app tells a group that `alarmIds` are armed, while the OS holds rings for `osTargets`. */
  | { type: "armedReport"; alarmIds: string[]; osTargets: string[] };

export type TraceEvent = TraceEventBody & { at: number };

/** One uninterrupted, audible ring. */
export interface Sound {
  /** The alarm or countdown id. */
  sourceId: string;
  /** Identifies the occurrence within its source. */
  key: string;
  by: "app" | "backstop" | "system" | "notification";
  from: number;
  until: number;
}

/** The state of one phone after all faults have ended. */
export interface FinalState {
  view: AppView;
  queuedWriteCount: number;
  /** Idempotency keys of the writes whose refusal is displayed. */
  reportedRefusalKeys: string[];
  /** What this phone's rosters display as armed. */
  armedRosterEntries: { alarmId: string; profileId: string }[];
  osTargets: string[];
  serverSnapshot: SyncReply;
}

export interface PhoneTrace {
  name: string;
  isAndroid: boolean;
  /** The maximum number of entries that the OS holds. */
  cap: number;
  overCapCount: number;
  /** Crash reports that no injected fault explains. */
  unexpectedErrors: string[];
  events: TraceEvent[];
  sounds: Sound[];
  finalState: FinalState;
}

/** A write request as the server processed it. */
export interface ServerWrite {
  at: number;
  route: RouteName;
  idempotencyKey: string | undefined;
  input: object;
  output?: object;
  refusalCode?: RefusalCode;
}

export interface Trace {
  from: number;
  until: number;
  phones: PhoneTrace[];
  serverWrites: ServerWrite[];
  /** False if the phones kept writing after all actions and faults had ended. */
  isQuiescent: boolean;
}

export interface Violation {
  rule: string;
  at: number;
  phoneName?: string;
  detail: string;
}

/** Collects the results of the checks. */
export interface Reporter {
  count(name: string): void;
  fail(rule: string, at: number, detail: string): void;
}
