import type { ActivityEvent } from "@social-clock/contract";
import type { TFunction } from "i18next";

import { memoise } from "../../../core/storage/selector";
import {
  type Format,
  selectFormat,
  timeOfDay,
} from "../../../core/time/format";
import { offsetAt } from "../../../core/time/zones";
import type { State } from "../../../models/State";
import { formatZoneLabel } from "../../worldClock/services/formatZoneLabel";

/** Hebrew, Arabic and their neighbouring blocks, and the bidirectional control characters. */
const rightToLeftCharacter =
  /[\u0590-\u08ff\u200f\u202a-\u202e\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Prepares a member's `text` for interpolation, so that it cannot split or reorder the sentence. */
function formatInlineText(text: string): string {
  const line = text.replace(/[\t\n\r\u2028\u2029]+/g, " ");
  // U+2068 and U+2069 delimit a bidirectional isolate.
  return rightToLeftCharacter.test(line) ? `\u2068${line}\u2069` : line;
}

function getSentenceKey({ type, detail }: ActivityEvent) {
  switch (type) {
    case "alarm_edited":
      if (detail.enabled === false) return "alarm_off";
      if (detail.enabled) return "alarm_on";
      if (detail.formerTime) return "alarm_moved";
      if (detail.pausedUntil) return "alarm_paused";
      if (detail.pausedUntil === null) return "alarm_resumed";
      return detail.skippedDate ? "alarm_skipped" : type;
    case "answered":
      return detail.action ?? "dismissed";
    case "member_left":
      return detail.removed ? "member_removed" : type;
    default:
      return type;
  }
}

/** Under the name that they have now, or had when they left. Null once their profile is deleted. */
export function actorOf(
  { groups }: State,
  { groupId, actorId: id, actorName }: ActivityEvent,
) {
  if (id === null || actorName === null) return null;
  return {
    id,
    displayName: groups[groupId]?.members[id]?.displayName ?? actorName,
  };
}

// Memoised, because each mounted feed row selects its sentence again after every state change.
const buildSentence = memoise(
  (
    event: ActivityEvent,
    t: TFunction,
    format: Format,
    actorName: string | undefined,
    deviceZone: string,
  ): string => {
    const { type, detail, at } = event;
    const formatWallTime = (wallTime?: string) =>
      wallTime && format.time(timeOfDay(wallTime));
    const date = detail.pausedUntil ?? detail.skippedDate;
    const name = actorName ?? t("groups.events.formerMember");
    const defaultLabelKey = type.startsWith("countdown")
      ? "groups.events.aCountdown"
      : "groups.events.anAlarm";
    const sentence = t(`groups.events.${getSentenceKey(event)}`, {
      name: formatInlineText(name),
      label: formatInlineText(detail.label || t(defaultLabelKey)),
      time: formatWallTime(detail.time),
      formerTime: formatWallTime(detail.formerTime),
      date: date && format.date(date),
      duration: detail.durationSec && format.duration(detail.durationSec),
    });

    const zone = detail.zone ?? deviceZone;
    return offsetAt(at, zone) === offsetAt(at, deviceZone)
      ? sentence
      : t("groups.events.inZone", { sentence, zone: formatZoneLabel(zone) });
  },
);

/** "Mia moved School from 06:30 to 06:00" */
export function describeEvent(
  t: TFunction,
  state: State,
  event: ActivityEvent,
): string {
  return buildSentence(
    event,
    t,
    selectFormat(state, t),
    actorOf(state, event)?.displayName,
    state.live.zone,
  );
}
