import { isFor, type RefusalCode } from "@social-clock/contract";

import type { Notice } from "../../models/Notice";
import type { OutboxEntry } from "../../models/Outbox";
import type { State } from "../../models/State";
import { reuse } from "./unchanged";
import { alarmsOf, groupsOf } from "./view";
import { targetId, targetIn, targetTable } from "./writes";

/** `state` is what stands without the entry. */
export function refusedNotice(
  state: State,
  { key, write }: OutboxEntry,
  code: RefusalCode,
  at: number,
): Notice {
  const { input } = write;
  const isAlarm = targetTable(write) === "alarms";
  const target = targetIn(groupsOf(state)[input.groupId], write);
  return {
    id: `refused:${key}`,
    at,
    type: "refused",
    code,
    subject: isAlarm ? "alarm" : "timer",
    label: target?.label ?? ("label" in input ? input.label : ""),
    standing: (isAlarm && alarmsOf(state)[targetId(write)]) || null,
  };
}

/** One for each shared alarm of mine that is gone from `after`, unless I deleted it or left its group. */
export function lostAlarmNotices(
  before: State,
  after: State,
  at: number,
  leftGroupIds: string[] = [],
): Notice[] {
  const me = before.profile?.id ?? "";
  const remaining = alarmsOf(after);
  const deletedByMe = (groupId: string, alarmId: string) =>
    Object.values(after.groups[groupId]?.activity ?? {}).some(
      (event) =>
        event.type === "alarm_deleted" &&
        event.targetId === alarmId &&
        event.actorId === me,
    );

  return Object.values(groupsOf(before)).flatMap(({ group, alarms }) =>
    Object.values(alarms)
      .filter(
        (alarm) =>
          !remaining[alarm.id] &&
          isFor(alarm, me) &&
          !leftGroupIds.includes(group.id) &&
          !deletedByMe(group.id, alarm.id),
      )
      .map((alarm) => ({
        id: `alarmLost:${alarm.id}:${at}`,
        at,
        type: "alarmLost" as const,
        alarm,
        groupName: group.name,
      })),
  );
}

/** Adds the alarms that a sync took away, and keeps what the open notices say true. */
export function noticesAfterSync(
  before: State,
  after: State,
  at: number,
  leftGroupIds: string[],
): Notice[] {
  const alarms = alarmsOf(after);
  const notices = before.notices
    .filter((notice) => notice.type !== "alarmLost" || !alarms[notice.alarm.id])
    // The reload after a refusal may have failed, which left its notice with an old time.
    .map((notice) =>
      notice.type === "refused" && notice.standing
        ? { ...notice, standing: alarms[notice.standing.id] ?? null }
        : notice,
    )
    .concat(lostAlarmNotices(before, after, at, leftGroupIds));
  return reuse(before.notices, notices);
}
