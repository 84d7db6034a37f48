import type { Alarm } from "@social-clock/contract";
import isEqual from "fast-deep-equal";

import type { CheckContext } from "../frame";
import type { AppView } from "../trace";

/** The app itself switches a one-off off and on. The ring checks verify that. */
function omitAutomaticFields(alarm: Alarm) {
  const isOneOff = alarm.repeatDays.length === 0 && !alarm.rotation;
  return isOneOff ? { ...alarm, enabled: undefined } : alarm;
}

function findChangedAlarmId(
  expected: AppView,
  actual: AppView,
): string | undefined {
  if (expected.alarms === actual.alarms) return undefined;
  return Object.keys({ ...expected.alarms, ...actual.alarms }).find((id) => {
    const before = expected.alarms[id];
    const after = actual.alarms[id];
    if (before?.groupId || after?.groupId) return false;
    return (
      !before ||
      !after ||
      !isEqual(omitAutomaticFields(before), omitAutomaticFields(after))
    );
  });
}

function findChangedTimerId(
  expected: AppView,
  actual: AppView,
  at: number,
): string | undefined {
  return Object.values(expected.countdowns).find((timer) => {
    const endAt =
      timer.startAtUtc + timer.durationSec * 1000 - actual.steadyOffsetMs;
    const hasEnded = timer.state === "running" && endAt <= at;
    return (
      !timer.groupId &&
      !hasEnded &&
      !isEqual(timer, actual.countdowns[timer.id])
    );
  })?.id;
}

/** Personal alarms and timers stay as the last confirmed action left them, until the next action. */
export function checkPersonalEdits({
  phone,
  trace,
  count,
  fail,
}: CheckContext): void {
  const isShared = (id: string) =>
    trace.serverWrites.some(
      ({ route, output }) =>
        route === "putAlarm" && (output as Alarm | undefined)?.id === id,
    );
  const hasSounded = (id: string, at: number) =>
    phone.sounds.some(({ sourceId, from }) => sourceId === id && from <= at);
  let expected: AppView | null = null;

  for (const event of phone.events) {
    if (event.type === "actionStarted") expected = null;
    if (event.type === "actionConfirmed") {
      count("checked: confirmed action is durable");
      expected = event.view;
    }
    if (event.type !== "view" || !expected) continue;
    const alarmId = findChangedAlarmId(expected, event.view);
    if (alarmId && !isShared(alarmId))
      return fail(
        "lost edit",
        event.at,
        `personal alarm ${alarmId} changed without a user action`,
      );
    const timerId = findChangedTimerId(expected, event.view, event.at);
    if (timerId && !hasSounded(timerId, event.at))
      return fail(
        "lost edit",
        event.at,
        `personal timer ${timerId} changed without a user action`,
      );
  }
}
