import { type Alarm, wallTimeOf } from "@social-clock/contract";

import { choiceOf } from "../../../core/ringing/choices";
import { ringsIn } from "../../../core/ringing/schedule";
import {
  nextRing,
  type WaitingSnooze,
  waitingSnoozes,
} from "../../../core/ringing/selectors";
import { isForMe, standingOf } from "../../../core/ringing/standing";
import { alarmsOf, mayEditIn, unsharedIdsOf } from "../../../core/sync/view";
import type { TimeOfDay } from "../../../core/time/format";
import { localTime } from "../../../core/time/zones";
import type { Slot } from "../../../models/Ledger";
import type { State } from "../../../models/State";
import {
  type AlarmDescription,
  describeAlarm,
  describeInstant,
  describeWait,
  type FormatContext,
} from "./alarmText";
import { type AlarmException, getActiveExceptions } from "./exceptions";
import { selectMissingPermissions } from "./permissions";

/** The state of one alarm on this device. */
export interface AlarmStatus {
  alarm: Alarm;
  groupName: string | null;
  next: Slot | null;
  snooze: WaitingSnooze | null;
  exceptions: AlarmException[];
  /** Why a shared alarm does not ring here, regardless of `isSwitchedOn`. */
  inactiveReason: "offForEveryone" | "notForMe" | null;
  isEditable: boolean;
  isSwitchedOn: boolean;
  /** Its newest time is in the user's quiet hours, and is not yet accepted. */
  isHeld: boolean;
  isUnshared: boolean;
  isPermissionMissing: boolean;
}

export interface StatusMessage {
  icon: string;
  text: string;
  tone?: "warning" | "error";
}

function getInactiveReason(
  state: State,
  alarm: Alarm,
): AlarmStatus["inactiveReason"] {
  if (alarm.groupId && !alarm.enabled) return "offForEveryone";
  return isForMe(state, alarm) ? null : "notForMe";
}

/** False once the newest time has no ring after `now`, because nothing is left to accept. */
function isAwaitingAcceptance(
  state: State,
  alarm: Alarm,
  now: number,
): boolean {
  return (
    standingOf(state, alarm).held &&
    ringsIn(alarm, state.live.zone, now, 1).length > 0
  );
}

export function getAlarmStatus(
  state: State,
  alarmId: string,
  now: number,
): AlarmStatus | null {
  const alarm = alarmsOf(state)[alarmId];
  if (!alarm) return null;
  const isSwitchedOn = choiceOf(state, alarm).ringsForMe;
  const next = nextRing(state, alarm, now);
  const snooze = waitingSnoozes(state).find(
    ({ sourceId }) => sourceId === alarmId,
  );
  const inactiveReason = getInactiveReason(state, alarm);
  return {
    alarm,
    groupName: state.groups[alarm.groupId ?? ""]?.group.name ?? null,
    next,
    snooze: snooze ?? null,
    exceptions: alarm.enabled ? getActiveExceptions(state, alarm, now) : [],
    inactiveReason,
    isEditable: mayEditIn(state, alarm.groupId),
    isSwitchedOn,
    isHeld:
      isSwitchedOn &&
      !inactiveReason &&
      isAwaitingAcceptance(state, alarm, now),
    isUnshared: unsharedIdsOf(state).has(alarmId),
    isPermissionMissing:
      Boolean(next ?? snooze) && selectMissingPermissions(state).length > 0,
  };
}

/** The schedule that an alarm's card shows. */
export function describeSchedule(
  formatContext: FormatContext,
  { alarm, next, isHeld, inactiveReason }: AlarmStatus,
): AlarmDescription {
  // `next` is a ring of the previous schedule while the alarm is held, and is null if it is for other members.
  return isHeld || inactiveReason === "notForMe"
    ? describeAlarm(formatContext, alarm)
    : describeAlarm(formatContext, alarm, next);
}

function getSharedAlarmMessage(
  { t }: FormatContext,
  status: AlarmStatus,
): StatusMessage | null {
  if (status.inactiveReason || !status.isSwitchedOn)
    return {
      icon: "bell-off-outline",
      text: t(`alarms.status.${status.inactiveReason ?? "offForMe"}`),
    };
  if (status.isHeld)
    return {
      icon: "weather-night",
      tone: "warning",
      text: t("alarms.status.held"),
    };
  if (!status.next && !status.snooze && status.exceptions.length === 0)
    return { icon: "check", text: t("alarms.status.expired") };
  return null;
}

/** The messages below an alarm's schedule. One names the next ring if that is not at `displayedTime`. */
export function getStatusMessages(
  formatContext: FormatContext,
  status: AlarmStatus,
  displayedTime: TimeOfDay,
): StatusMessage[] {
  const { t, zone } = formatContext;
  const { alarm, next } = status;
  const messages: StatusMessage[] = [];
  if (status.isPermissionMissing)
    messages.push({
      icon: "alert",
      tone: "error",
      text: t("alarms.status.missingPermission"),
    });
  const sharedAlarmMessage =
    alarm.groupId && getSharedAlarmMessage(formatContext, status);
  if (sharedAlarmMessage) messages.push(sharedAlarmMessage);
  if (
    next &&
    wallTimeOf(localTime(next.dueAt, zone)) !== wallTimeOf(displayedTime)
  )
    messages.push({
      icon: "alarm",
      tone: "warning",
      text: t("alarms.status.nextRing", {
        when: describeInstant(formatContext, next.dueAt),
      }),
    });
  if (status.isUnshared)
    messages.push({
      icon: "cloud-upload-outline",
      text: t("alarms.status.unshared"),
    });
  return messages;
}

/** "Rings in 7 h 20 min", or the reason why the alarm has no next ring. */
export function describeNextRing(
  formatContext: FormatContext,
  { alarm, next, snooze, inactiveReason, isSwitchedOn, isHeld }: AlarmStatus,
): string {
  const { t } = formatContext;
  // Directly after a change of time, `snooze` is stale: the ringing core has yet to end it.
  const isSnoozed = snooze?.slot?.wallTime === wallTimeOf(alarm);
  const dueAt = isSnoozed ? snooze.ringsAt : next?.dueAt;
  if (dueAt)
    return t("alarms.ringsIn", { wait: describeWait(formatContext, dueAt) });
  if (inactiveReason || !isSwitchedOn)
    return t(`alarms.status.${inactiveReason ?? "offForMe"}`);
  return t(isHeld ? "alarms.status.held" : "alarms.status.expired");
}
