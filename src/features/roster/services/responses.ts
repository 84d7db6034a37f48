import {
  type Alarm,
  type AlarmResponse,
  type GroupState,
  wallTimeOf,
} from "@social-clock/contract";

import { repeats } from "../../../core/time/ringTimes";
import { createIndex } from "./entry";

const indexResponsesByAlarm = createIndex(
  (response: AlarmResponse) => response.alarmId,
);

export function getAlarmResponses(
  group: GroupState,
  alarm: Alarm,
): AlarmResponse[] {
  return indexResponsesByAlarm(group.responses)[alarm.id] ?? [];
}

/**
 * True if `alarm` is a one-off without a `date`, and `ring` is due to its current time. Each device
 * fixes the date of that ring in its own zone, so the date can differ between members.
 */
export function isUndatedRing(
  alarm: Alarm,
  ring: Pick<AlarmResponse, "wallTime" | "dueAt">,
): boolean {
  return (
    !alarm.date &&
    !repeats(alarm) &&
    ring.wallTime === wallTimeOf(alarm) &&
    ring.dueAt > alarm.setAt
  );
}
