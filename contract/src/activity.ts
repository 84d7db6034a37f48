import * as v from "valibot";

import { type Alarm, wallTimeOf } from "./alarm.ts";
import { Counter, Id, Instant, IsoDate, WallTime, ZoneId } from "./fields.ts";
import type { AlarmResponse } from "./response.ts";

/** It carries the words that its sentence needs, so it reads after its target is gone. */
export const ActivityEvent = v.object({
  id: Id,
  groupId: Id,
  /** Its place in the feed: the group's revision when it happened. */
  revision: Counter,
  /** Null, as is `actorName`, once that profile is deleted. */
  actorId: v.nullable(Id),
  actorName: v.nullable(v.string()),
  type: v.picklist([
    "alarm_created",
    "alarm_edited",
    "alarm_deleted",
    "answered",
    "countdown_started",
    "countdown_cancelled",
    "member_joined",
    "member_left",
    "sound_uploaded",
  ]),
  /** The alarm, countdown or sound. Null when a member joins or leaves: the actor is that member. */
  targetId: v.nullable(Id),
  at: Instant,
  detail: v.object({
    /** The target's label or name at the time. */
    label: v.optional(v.string()),
    time: v.optional(WallTime),
    /** The zone of `time`, present when the alarm's `zoneMode` was "group". */
    zone: v.optional(ZoneId),
    /** Present when an edit moved the alarm. */
    formerTime: v.optional(WallTime),
    /** Present when an edit switched it on or off for everyone. */
    enabled: v.optional(v.boolean()),
    /** Present when an edit paused it for everyone. Null when an edit removed the pause. */
    pausedUntil: v.optional(v.nullable(IsoDate)),
    /** Present when an edit skipped the ring on this date for everyone. */
    skippedDate: v.optional(IsoDate),
    action: v.optional(v.picklist(["dismissed", "up"])),
    durationSec: v.optional(v.number()),
    /** The member did not leave by choice. */
    removed: v.optional(v.boolean()),
  }),
});
export type ActivityEvent = v.InferOutput<typeof ActivityEvent>;

/** What the feed says of an alarm, and of how an edit changed it. */
export function alarmDetail(
  alarm: Alarm,
  former = alarm,
): ActivityEvent["detail"] {
  const time = wallTimeOf(alarm);
  const formerTime = wallTimeOf(former);
  const skippedDate = alarm.skipDates.find(
    (date) => !former.skipDates.includes(date),
  );
  return {
    label: alarm.label,
    time,
    ...(alarm.zoneMode === "group" &&
      alarm.groupZone && { zone: alarm.groupZone }),
    ...(formerTime !== time && { formerTime }),
    ...(former.enabled !== alarm.enabled && { enabled: alarm.enabled }),
    ...(former.pausedUntil !== alarm.pausedUntil && {
      pausedUntil: alarm.pausedUntil,
    }),
    ...(skippedDate && { skippedDate }),
  };
}

/** The detail of the "answered" event for a Dismiss or an "I'm up". */
export function getAnswerDetail(
  alarm: Alarm,
  { wallTime, action }: AlarmResponse,
): ActivityEvent["detail"] {
  return {
    ...alarmDetail(alarm),
    time: wallTime,
    action: action === "up" ? "up" : "dismissed",
  };
}
