import { type Alarm, type ChoiceFields, limits } from "@social-clock/contract";

import type { State } from "../../models/State";
import type { Context } from "../context";
import type { Recipe } from "../storage/store";
import { enqueue } from "../sync/outbox";
import { dateOf, dayMs, hourMs } from "../time/dates";
import { myChoice } from "./standing";

/** My own say over an alarm. For a personal one, that is its switch and its exceptions. */
export function choiceOf(state: State, alarm: Alarm): ChoiceFields {
  const choice: Partial<ChoiceFields> | undefined = alarm.groupId
    ? myChoice(state, alarm)
    : { ...alarm, ringsForMe: alarm.enabled };
  const {
    ringsForMe = true,
    skipDates = [],
    pausedUntil = null,
  } = choice ?? {};
  return { ringsForMe, skipDates, pausedUntil };
}

export function chooseForMe(
  context: Context,
  alarm: Alarm,
  changes: Partial<ChoiceFields>,
): Recipe {
  const { id: alarmId, groupId } = alarm;
  if (groupId) {
    const choice = { ...choiceOf(context.store.get(), alarm), ...changes };
    return enqueue(context, {
      route: "putChoice",
      input: { groupId, alarmId, ...choice },
    });
  }
  const now = context.time.wall();
  return ({ alarms }) => {
    const mine = alarms[alarmId];
    if (!mine) return;
    const { ringsForMe: enabled = mine.enabled, ...exceptions } = changes;
    if (enabled && !mine.enabled) mine.setAt = now;
    Object.assign(mine, exceptions, { enabled, updatedAt: now });
  };
}

/** Adds a date, and drops those that are over in every zone. */
export function withSkip(
  skipDates: readonly string[],
  date: string,
  now: number,
): string[] {
  const earliest = dateOf(Math.floor((now - 12 * hourMs) / dayMs));
  const others = skipDates.filter(
    (other) => other >= earliest && other !== date,
  );
  if (others.length >= limits.skipDates)
    throw new RangeError(`At most ${limits.skipDates} rings can be skipped`);
  return [...others, date].sort();
}

/** `date` is in the alarm's zone, as `nextRing` gives it. */
export function skipForMe(
  context: Context,
  alarm: Alarm,
  date: string,
): Recipe {
  const { skipDates } = choiceOf(context.store.get(), alarm);
  return chooseForMe(context, alarm, {
    skipDates: withSkip(skipDates, date, context.time.wall()),
  });
}
