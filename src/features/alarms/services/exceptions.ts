import { type Alarm, alarmZone, limits } from "@social-clock/contract";

import type { Core } from "../../../core/core";
import { ExplainedFailure } from "../../../core/failure";
import { choiceOf, chooseForMe, withSkip } from "../../../core/ringing/choices";
import { ringsIn } from "../../../core/ringing/schedule";
import { nextRing } from "../../../core/ringing/selectors";
import { addDays, daysBetween } from "../../../core/time/dates";
import { instantOf, localTime } from "../../../core/time/zones";
import type { Slot } from "../../../models/Ledger";
import type { State } from "../../../models/State";
import { putSharedAlarm } from "./alarms";
import type { FormatContext } from "./alarmText";
import {
  type ExceptionFields,
  getPendingSkipDates,
} from "./retainedExceptions";

export type ExceptionScope = "me" | "everyone";

export interface AlarmException {
  kind: "skip" | "pause";
  scope: ExceptionScope;
  /** The skipped date, or the first date after the pause, in the alarm's zone. */
  date: string;
  /** The date of the same ring in the device's zone. */
  deviceDate: string;
}

function getDeviceDate({ live }: State, alarm: Alarm, date: string): string {
  return localTime(
    instantOf(date, alarm, alarmZone(alarm, live.zone)),
    live.zone,
  ).date;
}

function getExceptionFields(
  state: State,
  alarm: Alarm,
  scope: ExceptionScope,
): ExceptionFields {
  return scope === "me" ? choiceOf(state, alarm) : alarm;
}

/** The pauses and skips of `alarm` that have not ended at `now`. */
export function getActiveExceptions(
  state: State,
  alarm: Alarm,
  now: number,
): AlarmException[] {
  const zone = alarmZone(alarm, state.live.zone);
  const scopes: ExceptionScope[] = alarm.groupId ? ["everyone", "me"] : ["me"];
  const exceptions: Omit<AlarmException, "deviceDate">[] = [];
  for (const scope of scopes) {
    const { skipDates, pausedUntil } = getExceptionFields(state, alarm, scope);
    if (pausedUntil && pausedUntil > localTime(now, zone).date)
      exceptions.push({ kind: "pause", scope, date: pausedUntil });
    for (const date of getPendingSkipDates(alarm, skipDates, [zone], now))
      exceptions.push({ kind: "skip", scope, date });
  }
  return exceptions.map((exception) => ({
    ...exception,
    deviceDate: getDeviceDate(state, alarm, exception.date),
  }));
}

export function describeException(
  { t, format }: FormatContext,
  alarm: Alarm,
  { kind, scope, deviceDate }: AlarmException,
): string {
  return t(`alarms.exception.${kind}.${alarm.groupId ? scope : "personal"}`, {
    date: format.date(deviceDate),
  });
}

export function getRingToSkip(
  state: State,
  alarm: Alarm,
  scope: ExceptionScope,
  now: number,
): Slot | null {
  return scope === "me"
    ? nextRing(state, alarm, now)
    : (ringsIn(alarm, state.live.zone, now, 1)[0] ?? null);
}

function saveExceptionFields(
  core: Core,
  alarm: Alarm,
  scope: ExceptionScope,
  changes: Partial<ExceptionFields>,
) {
  const { groupId } = alarm;
  return core.store.save(
    scope === "everyone" && groupId
      ? putSharedAlarm(core, { ...alarm, ...changes, groupId }, alarm)
      : chooseForMe(core, alarm, changes),
  );
}

export async function skipNextRing(
  core: Core,
  alarm: Alarm,
  scope: ExceptionScope,
): Promise<void> {
  const state = core.store.get();
  const now = core.time.wall();
  const ring = getRingToSkip(state, alarm, scope, now);
  if (!ring)
    throw new ExplainedFailure(core.i18n.t("alarms.failure.nothingToSkip"));
  let skipDates: string[];
  try {
    skipDates = withSkip(
      getExceptionFields(state, alarm, scope).skipDates,
      ring.date,
      now,
    );
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    throw new ExplainedFailure(
      core.i18n.t("alarms.failure.tooManySkips", limits),
    );
  }
  await saveExceptionFields(core, alarm, scope, { skipDates });
}

/** `deviceDate` is the first date, in the device's zone, on which the alarm may ring again. */
export async function pauseAlarm(
  core: Core,
  alarm: Alarm,
  scope: ExceptionScope,
  deviceDate: string,
): Promise<void> {
  const dayOffset = daysBetween(
    getDeviceDate(core.store.get(), alarm, deviceDate),
    deviceDate,
  );
  await saveExceptionFields(core, alarm, scope, {
    pausedUntil: addDays(deviceDate, dayOffset),
  });
}

export async function undoException(
  core: Core,
  alarm: Alarm,
  { kind, scope, date }: AlarmException,
): Promise<void> {
  const { skipDates } = getExceptionFields(core.store.get(), alarm, scope);
  const changes =
    kind === "pause"
      ? { pausedUntil: null }
      : { skipDates: skipDates.filter((skipDate) => skipDate !== date) };
  await saveExceptionFields(core, alarm, scope, changes);
}
