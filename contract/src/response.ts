import * as v from "valibot";

import { Id, Instant, IsoDate, WallTime } from "./fields.ts";

export const ResponseFields = v.object({
  alarmId: Id,
  /** The scheduled date and time, in the alarm's zone. */
  date: IsoDate,
  wallTime: WallTime,
  /** When it was first due for the one who answers; snoozes do not move this. */
  dueAt: Instant,
  action: v.picklist(["dismissed", "snoozed", "up", "missed"]),
  at: Instant,
  /** An iPhone's Stop may be a fumbled side button, so it never answers for the group. */
  onlyMe: v.optional(v.boolean(), false),
});
export type ResponseFields = v.InferOutput<typeof ResponseFields>;

/** A member's latest word on one occurrence. */
export const AlarmResponse = v.object({
  id: v.string(),
  occurrenceKey: v.string(),
  profileId: Id,
  ...ResponseFields.entries,
});
export type AlarmResponse = v.InferOutput<typeof AlarmResponse>;

export function occurrenceKey(alarmId: string, date: string): string {
  return `${alarmId}:${date}`;
}

/** The common start of the ids of all members' responses to one due instant. */
export function getResponseIdPrefix({
  alarmId,
  date,
  dueAt,
}: ResponseFields): string {
  return `${occurrenceKey(alarmId, date)}:${dueAt}:`;
}

export function responseOf(
  fields: ResponseFields,
  profileId: string,
): AlarmResponse {
  const { alarmId, date, wallTime, dueAt, action, at, onlyMe } = fields;
  return {
    id: getResponseIdPrefix(fields) + profileId,
    occurrenceKey: occurrenceKey(alarmId, date),
    profileId,
    alarmId,
    date,
    wallTime,
    dueAt,
    action,
    at,
    onlyMe,
  };
}

/** Dismiss and "I'm up" end an occurrence; a snooze or a miss answers nothing. */
export function isAnswer({ action }: Pick<ResponseFields, "action">): boolean {
  return action === "dismissed" || action === "up";
}

const weights = { snoozed: 0, missed: 1, dismissed: 2, up: 3 };

/** Whether a response replaces the one with its id. The order of arrival makes no difference. */
export function supersedes(
  next: ResponseFields,
  held: ResponseFields | undefined,
): boolean {
  if (!held) return true;
  const lead =
    weights[next.action] - weights[held.action] ||
    Number(held.onlyMe) - Number(next.onlyMe) ||
    next.at - held.at;
  return lead > 0;
}
