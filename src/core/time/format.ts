import type { TFunction } from "i18next";

import type { State } from "../../models/State";
import { memoise, memoiseByKey } from "../storage/selector";

export interface TimeOfDay {
  hour: number;
  minute: number;
}

const weekdayKeys = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"] as const;
const monthKeys = [
  "jan",
  "feb",
  "mar",
  "apr",
  "may",
  "jun",
  "jul",
  "aug",
  "sep",
  "oct",
  "nov",
  "dec",
] as const;

const twoDigits = (value: number) => String(value).padStart(2, "0");

export function uses24h({ settings, live }: State): boolean {
  return settings.use24h ?? live.phoneUses24h;
}

/** Reads "07:00". */
export function timeOfDay(wallTime: string): TimeOfDay {
  return {
    hour: Number(wallTime.slice(0, 2)),
    minute: Number(wallTime.slice(3)),
  };
}

/** "4:05", or "1:04:05" from an hour up. */
export function formatDigits(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  const lead =
    minutes < 60
      ? minutes
      : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${lead}:${twoDigits(seconds % 60)}`;
}

export type Format = ReturnType<typeof createFormat>;

/** Names come from our own translations: Hermes's Intl is slow, and has given wrong ones. */
export function createFormat(t: TFunction, use24h: boolean) {
  /** "7:00" and "PM"; the period is null on the 24-hour clock. */
  function timeParts({ hour, minute }: TimeOfDay) {
    return {
      digits: `${use24h ? twoDigits(hour) : hour % 12 || 12}:${twoDigits(minute)}`,
      period: use24h ? null : t(hour < 12 ? "time.am" : "time.pm"),
    };
  }

  /** Day 0 is Sunday. */
  function weekday(day: number, width: "narrow" | "short" | "long" = "short") {
    return t(`time.weekdays.${width}.${weekdayKeys[day] ?? "sun"}`);
  }

  /** "7 h 20 min", or in words "7 hours 20 minutes". */
  function duration(seconds: number, width: "short" | "long" = "short") {
    const parts = [
      ["days", Math.floor(seconds / 86_400)],
      ["hours", Math.floor(seconds / 3600) % 24],
      ["minutes", Math.floor(seconds / 60) % 60],
      ["seconds", seconds % 60],
    ] as const;
    return parts
      .filter(
        ([unit, count]) => count > 0 || (seconds === 0 && unit === "seconds"),
      )
      .map(([unit, count]) => t(`time.units.${width}.${unit}`, { count }))
      .join(t("time.units.separator"));
  }

  function formatTime(value: TimeOfDay) {
    const { digits, period } = timeParts(value);
    return period ? t("time.withPeriod", { digits, period }) : digits;
  }

  function formatDate(isoDate: string) {
    const date = new Date(isoDate);
    return t("time.date", {
      weekday: weekday(date.getUTCDay()),
      month: t(`time.months.${monthKeys[date.getUTCMonth()] ?? "jan"}`),
      day: date.getUTCDate(),
    });
  }

  return {
    timeParts,
    weekday,
    duration,
    /** "7:00 PM" or "19:00" */
    time: memoiseByKey(formatTime, ({ hour, minute }) => hour * 60 + minute),
    /** "Mon, Jan 11" for "2027-01-11" */
    date: memoiseByKey(formatDate, (isoDate) => isoDate),
  };
}

const createSharedFormat = memoise(
  (t: TFunction, use24h: boolean, _locale: string) => createFormat(t, use24h),
);

/** Callers share one instance, and so its cached texts, until the locale or the 24-hour setting changes. */
export function selectFormat(state: State, t: TFunction): Format {
  return createSharedFormat(t, uses24h(state), state.live.locale);
}
