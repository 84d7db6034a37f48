import { type AlarmFields, alarmZone } from "@social-clock/contract";
import type { TFunction } from "i18next";

import { ringsIn } from "../../../core/ringing/schedule";
import { daysBetween, minuteMs, weekdayOf } from "../../../core/time/dates";
import type { Format, TimeOfDay } from "../../../core/time/format";
import { datedRings, firstDateAfter } from "../../../core/time/ringTimes";
import { instantOf, localTime } from "../../../core/time/zones";
import type { Slot } from "../../../models/Ledger";
import { formatZoneLabel } from "../../worldClock/services/formatZoneLabel";

/** The language, zone and current instant with which times are formatted. */
export interface FormatContext {
  t: TFunction;
  format: Format;
  zone: string;
  firstWeekday: number;
  now: number;
}

/** An alarm's schedule, converted to `FormatContext.zone`. */
export interface AlarmDescription {
  time: TimeOfDay;
  repeat: string;
  /** The weekday of `time`, such as "Sun". Null, as is `origin`, when the alarm's zone has the same UTC offset. */
  day: string | null;
  /** The same ring in the alarm's zone, such as "Mon 05:00 Berlin". */
  origin: string | null;
  /** "Next ring: Sat, Jan 16". Only for a rotation, whose `repeat` names no day. */
  nextRing: string | null;
}

const maxDaysWithoutYear = 300;

export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}

/** "Mon–Fri" for three or more consecutive `days`, otherwise a list such as "Mon, Wed". */
export function describeDays(
  { t, format, firstWeekday }: FormatContext,
  days: readonly number[],
): string {
  const includesDay = (day: number) => days.includes((day + 7) % 7);
  const rangeStarts = listWeekdays(firstWeekday).filter(
    (day) => includesDay(day) && !includesDay(day - 1),
  );
  if (rangeStarts.length === 0)
    return t(days.length > 0 ? "alarms.repeat.daily" : "alarms.repeat.once");
  return rangeStarts
    .flatMap((start) => {
      const names: string[] = [];
      for (let day = start; includesDay(day); day++)
        names.push(format.weekday(day % 7));
      return names.length < 3
        ? names
        : t("alarms.repeat.range", {
            first: names[0],
            last: names[names.length - 1],
          });
    })
    .join(t("alarms.comma"));
}

/** "Tomorrow", "Mon, Jan 11" or "Mon, Jan 10, 2028". */
export function describeDate(
  { t, format, zone, now }: FormatContext,
  date: string,
): string {
  const dayOffset = daysBetween(localTime(now, zone).date, date);
  const relativeDay = (["yesterday", "today", "tomorrow"] as const)[
    dayOffset + 1
  ];
  if (relativeDay) return t(`time.${relativeDay}`);
  return Math.abs(dayOffset) <= maxDaysWithoutYear
    ? format.date(date)
    : t("alarms.dateInYear", {
        date: format.date(date),
        year: date.slice(0, 4),
      });
}

/** "Tomorrow 07:00", "Sun 23:00" or "Mon, Jan 25, 07:00". */
export function describeInstant(
  formatContext: FormatContext,
  instant: number,
): string {
  const { t, format, zone, now } = formatContext;
  const local = localTime(instant, zone);
  const dayOffset = daysBetween(localTime(now, zone).date, local.date);
  const day =
    dayOffset > 1 && dayOffset < 7
      ? format.weekday(local.weekday)
      : describeDate(formatContext, local.date);
  const separator = dayOffset < -1 || dayOffset >= 7 ? t("alarms.comma") : " ";
  return day + separator + format.time(local);
}

/** The time until `dueAt`, rounded up to a minute: "7 h 20 min", or "21 hours" for hours or minutes alone. */
export function describeWait(
  { format, now }: FormatContext,
  dueAt: number,
): string {
  const minutes = Math.max(1, Math.ceil((dueAt - now) / minuteMs));
  const isSingleUnit =
    minutes < 60 || (minutes % 60 === 0 && minutes < 24 * 60);
  return format.duration(minutes * 60, isSingleUnit ? "long" : "short");
}

/** "Mia, Noah and 28 more" when there are more than `maxCount` members. */
export function describeNames(
  t: TFunction,
  members: readonly { displayName: string }[],
  maxCount = 3,
): string {
  const names = members.map(({ displayName }) => displayName);
  return names.length <= maxCount
    ? names.join(t("alarms.comma"))
    : t("alarms.andMore", {
        names: names.slice(0, maxCount - 1).join(t("alarms.comma")),
        others: names.length - maxCount + 1,
      });
}

/** When `next` is null, the description uses the ring that the alarm would have if it were on. */
export function describeAlarm(
  formatContext: FormatContext,
  alarm: AlarmFields,
  next: Slot | null = ringsIn(
    alarm,
    formatContext.zone,
    formatContext.now,
    1,
  )[0] ?? null,
): AlarmDescription {
  const { t, format, zone, now } = formatContext;
  const scheduleZone = alarmZone(alarm, zone);
  const date =
    alarm.date ??
    (next ?? datedRings(alarm, scheduleZone, now, 1)[0])?.date ??
    firstDateAfter(alarm, scheduleZone, now);
  const dueAt = instantOf(date, alarm, scheduleZone);
  const local = localTime(dueAt, zone);

  function describeRepeat() {
    const { rotation, repeatDays } = alarm;
    if (alarm.date) return describeDate(formatContext, local.date);
    if (rotation) return t("alarms.repeat.shifts", rotation);
    if (next && repeatDays.length === 0)
      return describeDate(formatContext, local.date);
    const dayOffset = daysBetween(date, local.date);
    return describeDays(
      formatContext,
      repeatDays.map((day) => (day + dayOffset + 7) % 7),
    );
  }

  const repeat = describeRepeat();
  const nextRing =
    alarm.rotation && next
      ? t("alarms.status.nextRing", {
          when: describeDate(formatContext, local.date),
        })
      : null;
  if (local.offset === localTime(dueAt, scheduleZone).offset)
    return {
      time: { hour: alarm.hour, minute: alarm.minute },
      repeat,
      nextRing,
      day: null,
      origin: null,
    };
  return {
    time: { hour: local.hour, minute: local.minute },
    repeat,
    nextRing,
    day: format.weekday(local.weekday),
    origin: `${format.weekday(weekdayOf(date))} ${format.time(alarm)} ${formatZoneLabel(scheduleZone)}`,
  };
}
