import { absentSchedule, type Schedule } from "./schedule";
import type {
  AppView,
  DeviceState,
  FaultKind,
  PhoneTrace,
  Reporter,
  Trace,
} from "./trace";

/** The possible schedules of each alarm and countdown, by id. */
export type Schedules = Map<string, Schedule[]>;

/** What holds for one phone from `at` until the next frame. */
export interface Frame {
  at: number;
  device: DeviceState;
  view: AppView;
  schedules: Schedules;
  /** Every state during the instant `at`, starting with the previous frame's. */
  transitions: Schedules[];
  /** The faults injected at `at`. */
  faults: FaultKind[];
  /** The app ran at `at` without a fault, so storage and the OS must match `view`. */
  isReconciled: boolean;
  isDisarmed: boolean;
  /** The wall clock was set after the last reconciled frame. */
  hasUnobservedClockChange: boolean;
}

/** The input of each check of one phone. */
export interface CheckContext extends Reporter {
  trace: Trace;
  phone: PhoneTrace;
  frames: Frame[];
}

export const initialFrame: Frame = {
  at: 0,
  device: {
    isPowered: true,
    isPermitted: true,
    isNetworkHealthy: true,
    clockOffsetMs: 0,
  },
  view: {
    profileId: undefined,
    zone: "UTC",
    steadyOffsetMs: 0,
    serverOffsetMs: 0,
    alarms: {},
    countdowns: {},
    groups: {},
    confirmedGroups: {},
    quietHours: {},
    leftCountdownIds: [],
  },
  schedules: new Map(),
  transitions: [],
  faults: [],
  isReconciled: false,
  isDisarmed: false,
  hasUnobservedClockChange: false,
};

export function getSchedules(
  schedules: Schedules,
  sourceId: string,
): Schedule[] {
  return schedules.get(sourceId) ?? [absentSchedule];
}

export function canRing({ device, isDisarmed }: Frame): boolean {
  return device.isPowered && device.isPermitted && !isDisarmed;
}

/** The frames that overlap a closed time interval. */
export interface Interval {
  /** The frame in force just before the interval, then those inside it. */
  frames: Frame[];
  /** The frame in force at the end of the interval. */
  lastFrame: Frame;
  faults: FaultKind[];
  /** Every schedule that the source may have had during the interval. */
  listSchedules(sourceId: string): Schedule[];
}

export function getInterval(
  frames: Frame[],
  from: number,
  until = from,
): Interval {
  const startIndex = frames.findLastIndex(({ at }) => at < from);
  const endIndex = frames.findLastIndex(({ at }) => at <= until);
  const before = frames[startIndex] ?? initialFrame;
  const inside = frames.slice(startIndex + 1, endIndex + 1);
  const states = [
    before.schedules,
    ...inside.flatMap(({ transitions }) => transitions),
  ];
  return {
    frames: [before, ...inside],
    lastFrame: inside.at(-1) ?? before,
    faults: inside.flatMap(({ faults }) => faults),
    listSchedules: (sourceId) =>
      states.flatMap((state) => getSchedules(state, sourceId)),
  };
}

/** True if the app could not compensate for a change of the wall clock at once, or at all. */
export function hasUnobservedClockChange({
  frames,
  lastFrame,
}: Interval): boolean {
  return frames.some(
    (frame) =>
      frame.hasUnobservedClockChange ||
      frame.view.steadyOffsetMs !== lastFrame.view.steadyOffsetMs,
  );
}
