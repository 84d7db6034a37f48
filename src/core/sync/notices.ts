import { isFor, type RefusalCode } from "@social-clock/contract";

import type { Notice } from "../../models/Notice";
import type { OutboxEntry } from "../../models/Outbox";
import type { State } from "../../models/State";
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
