import type { Occurrence, Slot } from "../../models/Ledger";
import type { State } from "../../models/State";
import type { SchedulerTraits } from "../platform/scheduler";
import { alarmsOf, countdownsOf } from "../sync/view";
import { dayMs } from "../time/dates";
import { toWall } from "./clocks";
import { endsOf } from "./countdownEnds";
import { alarmRing, reduce } from "./occurrence";
import { ringsAhead, ringTimeoutMs } from "./rules";
import { activeRings } from "./selectors";
import { comingSlots, type Standing, standingOf } from "./standing";

export interface Item {
  /** On the wall clock. It is past only for what rings now. */
  at: number;
  ring: Occurrence;
  /** No other ring of its alarm or countdown is to come before it. */
  isNext: boolean;
}

interface Agenda {
  /** Soonest first. One more than the cap, if there are that many. */
  items: Item[];
  /** The soonest of the last rings of those alarms that go on beyond their share. */
  runsOutAt: number;
}

function takeEarliest<Entry extends { slot: Slot }>(
  entries: Entry[],
  count: number,
): Entry[] {
  return entries.sort((a, b) => a.slot.dueAt - b.slot.dueAt).slice(0, count);
}

function buildAlarmAgenda(state: State, now: number, count: number): Agenda {
  const nextRings: { standing: Standing; slot: Slot; isNext: boolean }[] = [];
  for (const alarm of Object.values(alarmsOf(state))) {
    const standing = standingOf(state, alarm);
    const slot = comingSlots(state, standing, now, 1)[0];
    if (slot) nextRings.push({ standing, slot, isNext: true });
  }

  // A ring after `cutoffAt` cannot be among the first `count`, so it is not computed.
  const earliestRings = takeEarliest(nextRings, count);
  const cutoffAt = earliestRings[count - 1]?.slot.dueAt ?? Infinity;
  let runsOutAt = Infinity;
  const laterRings = earliestRings.flatMap(({ standing, slot: { dueAt } }) => {
    const laterRingCount = Math.min(
      ringsAhead - 1,
      Math.ceil((cutoffAt - dueAt) / dayMs),
    );
    const slots = comingSlots(state, standing, now, laterRingCount + 1);
    runsOutAt = Math.min(runsOutAt, slots[ringsAhead - 1]?.dueAt ?? Infinity);
    return slots.slice(1).map((slot) => ({ standing, slot, isNext: false }));
  });

  const items = takeEarliest(earliestRings.concat(laterRings), count).map(
    ({ standing, slot, isNext }) => ({
      at: slot.dueAt,
      ring: alarmRing(state, standing.alarm, slot),
      isNext,
    }),
  );
  return { items, runsOutAt };
}

/** Every ring that is under way or to come: alarms, snoozes, countdowns and the test ring. */
export function agendaOf(
  state: State,
  now: number,
  { cap, rungBy }: SchedulerTraits,
): Agenda {
  const items: Item[] = [];
  const add = (ring: Occurrence, isNext: boolean) =>
    items.push({ at: toWall(state, ring.at), ring, isNext });

  for (const ring of activeRings(state)) {
    add(ring, ring.state !== "ringing");
    // Its own snooze is armed at once, in case the app dies. AlarmKit may be stopped with the app not running.
    if (ring.state !== "ringing" || rungBy === "system") continue;
    const unanswered = reduce(ring, {
      type: "timeout",
      at: ring.at + ringTimeoutMs,
    });
    if (unanswered.state === "snoozed") add(unanswered, false);
  }
  for (const countdown of Object.values(countdownsOf(state))) {
    endsOf(state, countdown)
      .filter(({ ring, done, silent }) => ring.dueAt > now && !done && !silent)
      .forEach(({ ring }, index) => add(ring, index === 0));
  }

  const alarms = buildAlarmAgenda(state, now, cap + 1);
  return {
    items: items
      .concat(alarms.items)
      .sort((a, b) => a.at - b.at)
      .slice(0, cap + 1),
    runsOutAt: alarms.runsOutAt,
  };
}
