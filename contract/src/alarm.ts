import * as v from "valibot";

import {
  Counter,
  editable,
  Id,
  Instant,
  IsoDate,
  Label,
  SoundId,
  whole,
  ZoneId,
} from "./fields.ts";
import { limits } from "./limits.ts";

/** Shift work: so many days on, then so many off, from a date. */
export const Rotation = v.object({
  startDate: IsoDate,
  daysOn: whole(1, limits.rotationDays),
  daysOff: whole(1, limits.rotationDays),
});
export type Rotation = v.InferOutput<typeof Rotation>;

/** Days without a ring, as dates in the alarm's zone. */
const exceptions = {
  skipDates: v.optional(
    v.pipe(v.array(IsoDate), v.maxLength(limits.skipDates)),
    [],
  ),
  /** The first date on which it may ring again. */
  pausedUntil: v.optional(v.nullable(IsoDate), null),
};

/** What an editor sets. With no `repeatDays`, `date` or `rotation`, it rings once after `setAt`. */
export const AlarmFields = v.object({
  hour: whole(0, 23),
  minute: whole(0, 59),
  /** Day 0 is Sunday. */
  repeatDays: v.pipe(v.array(whole(0, 6)), v.maxLength(7)),
  date: v.optional(v.nullable(IsoDate), null),
  rotation: v.optional(v.nullable(Rotation), null),
  ...exceptions,
  /** When its time was set or it was switched on. */
  setAt: Instant,
  label: Label,
  soundId: SoundId,
  vibrate: v.boolean(),
  snoozeMin: whole(1, limits.snoozeMinutes),
  enabled: v.boolean(),
  /** "group" keeps it to `groupZone`, which is also how a personal alarm is pinned. */
  zoneMode: v.optional(v.picklist(["local", "group"]), "local"),
  groupZone: v.optional(v.nullable(ZoneId), null),
  responseMode: v.optional(
    v.picklist(["together", "individual"]),
    "individual",
  ),
  /** The members it rings for; null means all of them. */
  memberIds: v.optional(
    v.nullable(v.pipe(v.array(Id), v.maxLength(limits.membersPerGroup))),
    null,
  ),
});
export type AlarmFields = v.InferOutput<typeof AlarmFields>;

export const Alarm = v.object({
  ...AlarmFields.entries,
  ...editable,
  /** The group's revision at its last edit; 0 until a server has taken it. */
  revision: Counter,
});
export type Alarm = v.InferOutput<typeof Alarm>;

export const ChoiceFields = v.object({
  ringsForMe: v.boolean(),
  ...exceptions,
});
export type ChoiceFields = v.InferOutput<typeof ChoiceFields>;

/** One member's own say over one shared alarm. Without one, it rings for them. */
export const Choice = v.object({
  id: v.string(),
  alarmId: Id,
  profileId: Id,
  ...ChoiceFields.entries,
});
export type Choice = v.InferOutput<typeof Choice>;

export function choiceId(alarmId: string, profileId: string): string {
  return `${alarmId}:${profileId}`;
}

/** The choice of a member who switched an alarm off as they joined. */
export function optedOut(alarmId: string, profileId: string): Choice {
  const id = choiceId(alarmId, profileId);
  return {
    id,
    alarmId,
    profileId,
    ...v.parse(ChoiceFields, { ringsForMe: false }),
  };
}

/** The zone that an alarm's time and days are read in, for a phone in `deviceZone`. */
export function alarmZone(
  alarm: Pick<AlarmFields, "zoneMode" | "groupZone">,
  deviceZone: string,
): string {
  return alarm.zoneMode === "group" && alarm.groupZone
    ? alarm.groupZone
    : deviceZone;
}

export function isFor(
  alarm: Pick<AlarmFields, "memberIds">,
  profileId: string,
): boolean {
  return alarm.memberIds?.includes(profileId) ?? true;
}

/** "07:00" */
export function wallTimeOf({
  hour,
  minute,
}: Pick<AlarmFields, "hour" | "minute">): string {
  return `${String(hour).padStart(2, "0")}:${String(minute).padStart(2, "0")}`;
}
