import { resolveZone } from "@social-clock/contract";
import type { TFunction } from "i18next";

import { memoise } from "../../../core/storage/selector";
import { dayMs, minuteMs } from "../../../core/time/dates";
import { createFormat } from "../../../core/time/format";
import { localDay, localTime, offsetAt } from "../../../core/time/zones";
import type {
  WidgetCell,
  WidgetEntry,
  WidgetTimeline,
} from "../../../models/WidgetSnapshot";
import type { WorldClock } from "../../../models/WorldClock";
import { formatOffset } from "../../worldClock/services/formatOffset";
import {
  createMessageCell,
  createTimeline,
  type TimelineContext,
} from "./timeline";

const lookAheadMs = 14 * dayMs;

/** In every zone, midnight and offset changes fall on a multiple of this interval. */
const stepMs = 15 * minuteMs;

function getOffsetMinutes(
  at: number,
  zone: string,
  deviceZone: string,
): number {
  return offsetAt(at, zone) - offsetAt(at, deviceZone);
}

/** The instants in `lookAheadMs` after `start` at which the date of a city, or its offset from `deviceZone`, changes. */
function listChangeTimes(
  cities: WorldClock[],
  deviceZone: string,
  start: number,
): number[] {
  const changeTimes: number[] = [];
  for (let at = start + stepMs; at <= start + lookAheadMs; at += stepMs) {
    const hasChange = cities.some(
      ({ zone }) =>
        localDay(at, zone) !== localDay(at - 1, zone) ||
        getOffsetMinutes(at, zone, deviceZone) !==
          getOffsetMinutes(at - 1, zone, deviceZone),
    );
    if (hasChange) changeTimes.push(at);
  }
  return changeTimes;
}

function createCityCell(
  t: TFunction,
  city: WorldClock,
  caption: string,
): WidgetCell {
  // Native code would display an unknown zone id as UTC.
  const zone = resolveZone(city.zone);
  return zone
    ? { title: city.cityLabel, value: { kind: "clock", zone }, caption }
    : createMessageCell(city.cityLabel, t("widgets.worldClock.unknownZone"));
}

/** `_locale` is a cache key: `t` keeps its identity when the language changes. */
const buildCityTimeline = memoise(
  (
    worldClocks: WorldClock[],
    deviceZone: string,
    start: number,
    t: TFunction,
    _locale: string,
  ) => {
    const cities = worldClocks.slice(0, 2);
    const { weekday: formatWeekday } = createFormat(t, true);
    const entries = listChangeTimes(cities, deviceZone, start).map(
      (expiresAt): WidgetEntry => ({
        expiresAt,
        cells: cities.map((city) => {
          const at = expiresAt - 1;
          const weekday = formatWeekday(localTime(at, city.zone).weekday);
          const offset = formatOffset(
            t,
            getOffsetMinutes(at, city.zone, deviceZone),
          );
          return createCityCell(t, city, `${weekday} · ${offset}`);
        }),
      }),
    );
    return createTimeline(
      "WorldClock",
      entries,
      cities.map((city) => createCityCell(t, city, "")),
    );
  },
);

export function buildWorldClockTimeline({
  state,
  now,
  t,
}: TimelineContext): WidgetTimeline {
  if (state.worldClocks.length === 0) {
    return createTimeline(
      "WorldClock",
      [],
      [
        createMessageCell(
          t("widgets.worldClock.title"),
          t("widgets.worldClock.empty"),
        ),
      ],
    );
  }
  const startOfUtcDay = Math.floor(now / dayMs) * dayMs;
  return buildCityTimeline(
    state.worldClocks,
    state.live.zone,
    startOfUtcDay,
    t,
    state.live.locale,
  );
}
