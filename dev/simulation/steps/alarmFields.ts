import fc from "fast-check";

import type { Core } from "../../../src/core/core";
import { addDays, minuteMs } from "../../../src/core/time/dates";
import { localTime } from "../../../src/core/time/zones";
import type { Draft } from "../../../src/features/alarms/services/draft";
import { zoneArbitrary } from "./step";

export const timeArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      hour: fc.nat(23),
      minute: fc.constantFrom(0, 15, 30, 45),
    }),
  },
  // These times fall into the gap or the overlap of a DST change.
  {
    weight: 1,
    arbitrary: fc.record({
      hour: fc.nat(3),
      minute: fc.constantFrom(0, 15, 30),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ minutesFromNow: fc.integer({ min: -10, max: 60 }) }),
  },
);

const recurrenceArbitrary = fc.oneof(
  {
    weight: 1,
    arbitrary: fc.record({ repeatDays: fc.constant([0, 1, 2, 3, 4, 5, 6]) }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      repeatDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    }),
  },
  { weight: 3, arbitrary: fc.record({ repeatDays: fc.constant([]) }) },
  { weight: 1, arbitrary: fc.record({ daysFromToday: fc.nat(3) }) },
  {
    weight: 2,
    arbitrary: fc.record({
      daysFromToday: fc.integer({ min: -5, max: 2 }),
      daysOn: fc.integer({ min: 1, max: 4 }),
      daysOff: fc.integer({ min: 1, max: 4 }),
    }),
  },
);

export const timingArbitrary = fc.record({
  time: timeArbitrary,
  recurrence: recurrenceArbitrary,
  pinnedZone: fc.oneof(
    { weight: 3, arbitrary: fc.constant(null) },
    { weight: 2, arbitrary: zoneArbitrary },
  ),
});

type GeneratedValue<Arbitrary> =
  Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export function resolveTime(
  { time, store }: Core,
  params: GeneratedValue<typeof timeArbitrary>,
  pinnedZone: string | null,
): Pick<Draft, "hour" | "minute"> {
  if ("hour" in params) return params;
  const zone = pinnedZone ?? store.get().live.zone;
  const { hour, minute } = localTime(
    time.wall() + params.minutesFromNow * minuteMs,
    zone,
  );
  return { hour, minute };
}

function resolveRecurrence(
  params: GeneratedValue<typeof recurrenceArbitrary>,
  today: string,
): Pick<Draft, "repeatDays" | "date" | "rotation"> {
  if ("repeatDays" in params)
    return { repeatDays: [...params.repeatDays], date: null, rotation: null };
  const date = addDays(today, params.daysFromToday);
  if (!("daysOn" in params)) return { repeatDays: [], date, rotation: null };
  const { daysOn, daysOff } = params;
  return {
    repeatDays: [],
    date: null,
    rotation: { startDate: date, daysOn, daysOff },
  };
}

/** The editor's fields for `params`, relative to the phone's current time. */
export function resolveTiming(
  core: Core,
  params: GeneratedValue<typeof timingArbitrary>,
): Partial<Draft> {
  const { time, recurrence, pinnedZone } = params;
  const today = localTime(
    core.time.wall(),
    pinnedZone ?? core.store.get().live.zone,
  ).date;
  return {
    ...resolveTime(core, time, pinnedZone),
    ...resolveRecurrence(recurrence, today),
    zoneMode: pinnedZone ? "group" : "local",
    groupZone: pinnedZone,
  };
}
