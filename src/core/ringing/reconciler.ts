import equal from "fast-deep-equal";

import type { Context } from "../context";
import type { ScheduleEntry } from "../platform/scheduler";

export interface Order {
  /** The most needed first. */
  wanted: ScheduleEntry[];
  cap: number;
  /** An entry that must stay although it is not wanted. */
  isSpared(entry: ScheduleEntry): boolean;
  /** One that stays unless its place is needed. */
  isTolerated(entry: ScheduleEntry): boolean;
}

export interface Reconciled {
  /** The ids of the wanted entries that the OS would not take. */
  refused: Set<string>;
  /** False if any call failed. */
  complete: boolean;
}

/** Makes the OS hold what is wanted, with as few writes as it can. Runs must not overlap. */
export function createReconciler({ services, time }: Context) {
  const { scheduler, crashReports } = services;
  /** Android lists entries that it has disarmed, so only those that this process wrote are trusted. */
  let trusted = new Set<string>();

  // A process that was woken unseen gets no later chance.
  const twice = <Result>(call: () => Promise<Result>) => call().catch(call);

  async function reconcile({
    wanted,
    cap,
    isSpared,
    isTolerated,
  }: Order): Promise<Reconciled> {
    const written = trusted;
    const listed = await twice(() => scheduler.list());
    const held = new Map(listed.map((entry) => [entry.id, entry]));
    const wantedIds = new Set(wanted.map(({ id }) => id));
    const surplus = listed
      .filter((entry) => !wantedIds.has(entry.id) && !isSpared(entry))
      .sort(
        (a, b) =>
          Number(isTolerated(b)) - Number(isTolerated(a)) || a.at - b.at,
      );
    const result = { refused: new Set<string>(), complete: true };

    async function succeeds(call: () => Promise<void>) {
      try {
        await twice(call);
        return true;
      } catch (error) {
        crashReports.record(error, "ringing.reconcile");
        result.complete = false;
        return false;
      }
    }

    async function remove({ id }: ScheduleEntry) {
      written.delete(id);
      if (await succeeds(() => scheduler.remove(id))) held.delete(id);
    }

    async function add(entry: ScheduleEntry) {
      written.delete(entry.id);
      while (!held.has(entry.id) && held.size >= cap) {
        const furthest = surplus.pop();
        if (!furthest) return false;
        await remove(furthest);
      }
      // A call that fails may still have taken a place.
      held.set(entry.id, entry);
      return succeeds(() => scheduler.add(entry));
    }

    for (const id of written) if (!held.has(id)) written.delete(id);
    for (const entry of wanted) {
      if (entry.at <= time.wall()) continue;
      if (written.has(entry.id) && equal(held.get(entry.id), entry)) continue;
      if (await add(entry)) written.add(entry.id);
      else result.refused.add(entry.id);
    }
    for (const entry of surplus) if (!isTolerated(entry)) await remove(entry);
    return result;
  }

  return {
    reconcile,
    /** Has the next run write every entry again. */
    distrust() {
      trusted = new Set();
    },
  };
}
