import equal from "fast-deep-equal";

import type { State } from "../../models/State";
import type { Context } from "../context";
import type { ScheduleEntry, SchedulerTraits } from "../platform/scheduler";
import { createAnswerMarkers } from "./answerMarkers";
import { sourceOf } from "./ids";
import { createCachedPlanner } from "./planCache";
import { createReconciler } from "./reconciler";
import { buildReports } from "./reports";
import { ringingNow } from "./selectors";
import { createShade } from "./shade";
import type { Wording } from "./wording";

/** The state just after a step. Planning from any other could drop a ring that fell due in between. */
export interface Snapshot {
  state: State;
  now: number;
  traits: SchedulerTraits;
  wording: Wording;
  /** Storage may not hold the ledger. */
  isLedgerUnsaved: boolean;
  isUnread(sourceId: string): boolean;
}

const retryMs = 5000;

/** Whether an entry or notification is for something that could not be read, and has not rung since. */
function isUnaccounted({ state, isUnread }: Snapshot, id: string): boolean {
  return (
    isUnread(sourceOf(id)) &&
    !Object.keys(state.ledger.occurrences).some((known) =>
      id.includes(`${known}#`),
    )
  );
}

/** Native code may be sounding a ring under the id of an earlier snooze. */
function isSounding({ state, now }: Snapshot, entry: ScheduleEntry): boolean {
  return (
    entry.kind === "ring" &&
    entry.at <= now &&
    ringingNow(state).some(({ id }) => id === entry.alert.target)
  );
}

/** Brings the OS's schedule and notifications into line with the latest snapshot, and reports how that went. */
export function createArming(context: Context, step: () => void) {
  const { store, work, time, services } = context;
  const { reconcile, distrust } = createReconciler(context);
  const planEntries = createCachedPlanner();
  const updateShade = createShade(context);
  let latest: Snapshot;
  let lastRun = Promise.resolve();
  let refused = new Set<string>();
  let cancelRetry: (() => void) | undefined;

  const schedule = work.serial("ringing.schedule", async () => {
    const snapshot = latest;
    const { state, now, traits, wording } = snapshot;
    const answerMarkers =
      snapshot.isLedgerUnsaved && traits.rungBy === "app"
        ? createAnswerMarkers(state, now)
        : [];
    const cap = traits.cap - answerMarkers.length;
    const plannedEntries = planEntries(
      state,
      now,
      { ...traits, cap },
      wording,
    ).concat(answerMarkers);
    const isTolerated = ({ id }: ScheduleEntry) => isUnaccounted(snapshot, id);
    cancelRetry?.();
    cancelRetry = services.clock.after(retryMs, step);
    const result = await reconcile({
      wanted: plannedEntries,
      cap: traits.cap,
      isSpared: (entry) =>
        isSounding(snapshot, entry) ||
        (state.live.storage === "unread" && isTolerated(entry)),
      isTolerated,
    });
    if (result.complete) cancelRetry();

    // An entry whose time has passed is not offered again, so its refusal stands.
    for (const { id, at } of plannedEntries)
      if (at <= time.wall() && refused.has(id)) result.refused.add(id);
    const newlyRefused = [...result.refused].some((id) => !refused.has(id));
    refused = result.refused;
    if (newlyRefused) step();

    const scheduledTargets = plannedEntries.flatMap((entry) =>
      entry.kind === "ring" && !refused.has(entry.id) ? entry.alert.target : [],
    );
    const reports = buildReports(state, traits, new Set(scheduledTargets));
    if (!equal(reports, store.get().live.reports))
      store.apply(({ live }) => Object.assign(live, { reports }));
  });

  const notify = work.serial("ringing.notify", () => {
    const snapshot = latest;
    return updateShade(snapshot.state, snapshot.wording, (id) =>
      isUnaccounted(snapshot, id),
    );
  });

  return {
    distrust,
    waitForLastRun: () => lastRun,
    isRefused: (entryId: string) => refused.has(entryId),
    arm(snapshot: Snapshot) {
      latest = snapshot;
      lastRun = schedule();
      notify();
    },
  };
}
