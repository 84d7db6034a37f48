import type { Context } from "../context";
import type {
  RingEntry,
  RingRecord,
  ScheduleEntry,
  SchedulerTraits,
} from "../platform/scheduler";
import { alarmsOf, countdownsOf } from "../sync/view";
import type { Moment } from "./advance/turn";

/** Collects a step's input from the OS: its records, its schedule and the events since the last step. */
export function createOsReader({ services, store, time }: Context) {
  const { scheduler, clock } = services;
  const firedEntries: ScheduleEntry[] = [];
  const inferredRecords: Moment["records"] = [];
  /** The alarms and countdowns that this process has read. If one of these is absent, it was deleted. */
  const loadedSourceIds = new Set<string>();
  /** Until `scheduler.traits()` resolves: the smallest cap, and no AlarmKit. */
  let traits: SchedulerTraits = {
    cap: 50,
    rungBy: services.device.os === "android" ? "app" : "notification",
  };
  /** The OS keeps a record until the ledger is stored. Applying it in every step could restart a ring that has ended. */
  const appliedRecordIds = new Set<string>();
  let foregroundSince: number | null = null;
  let readCount = 0;

  /** Retries `call` once and then resolves to `fallback`, so that a failed read cannot prevent a ring. */
  const callWithFallback = <Result>(
    call: () => Promise<Result>,
    fallback: Result,
  ) =>
    call()
      .catch(call)
      .catch((error) => {
        services.crashReports.record(error, "ringing.read");
        return fallback;
      });

  /** Empties `firedEntries` and `inferredRecords`, so each is passed to one step only. */
  function captureMoment(
    records: RingRecord[],
    listed: ScheduleEntry[],
  ): Moment {
    const isStorageUnread = store.get().live.storage === "unread";
    if (!isStorageUnread) time.observe();
    const state = store.get();
    const isStateIncomplete =
      state.live.storage !== "whole" ||
      state.notices.some(({ type }) => type === "dataSetAside");
    if (isStateIncomplete)
      for (const id of Object.keys({
        ...alarmsOf(state),
        ...countdownsOf(state),
      }))
        loadedSourceIds.add(id);
    foregroundSince = state.live.foreground
      ? (foregroundSince ?? clock.monotonic())
      : null;
    const newRecords = records.filter(({ id }) => !appliedRecordIds.has(id));
    for (const { id } of newRecords) appliedRecordIds.add(id);
    const newEntries = firedEntries.splice(0);
    return {
      now: time.wall(),
      rungBy: traits.rungBy,
      onScreenMs:
        foregroundSince === null ? null : clock.monotonic() - foregroundSince,
      fired: newEntries.filter((entry) => entry.kind === "ring"),
      firedWakes: newEntries.filter(({ kind }) => kind === "wake"),
      records: [...newRecords, ...inferredRecords.splice(0)],
      listed,
      isFirstStep: readCount === 1,
      blind: isStorageUnread,
      isUnread: (id) => isStateIncomplete && !loadedSourceIds.has(id),
    };
  }

  async function readScheduler() {
    // Records come first: a ring that was stopped with the app closed must not sound again.
    const [records, latestTraits] = await Promise.all([
      callWithFallback(() => scheduler.records(), []),
      callWithFallback(() => scheduler.traits(), traits),
    ]);
    traits = latestTraits;
    const listed =
      traits.rungBy === "app" && readCount > 0
        ? []
        : await callWithFallback(() => scheduler.list(), []);
    readCount += 1;
    return { traits, records, listed };
  }

  return {
    readScheduler,
    captureMoment,
    getTraits: () => traits,
    recordFiredEntry: (entry: ScheduleEntry) => firedEntries.push(entry),
    /** For an entry whose button was pressed, which proves that it has sounded. */
    recordSoundedEntry: ({ payload, at }: RingEntry) =>
      inferredRecords.push({ payload, at, outcome: "sounded" }),
  };
}
