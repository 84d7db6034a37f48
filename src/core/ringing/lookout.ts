import type { Context } from "../context";
import type {
  RingEntry,
  RingRecord,
  ScheduleEntry,
  SchedulerTraits,
} from "../platform/scheduler";
import { alarmsOf, countdownsOf } from "../sync/view";
import type { Moment } from "./advance/turn";

/** Gathers what a step has to know of the phone. */
export function createLookout({ services, store, time }: Context) {
  const { scheduler, clock } = services;
  const fired: RingEntry[] = [];
  const witnessed: Moment["records"] = [];
  /** The alarms and countdowns that this process has read. If one of these is absent, it was deleted. */
  const seen = new Set<string>();
  /** Until the OS has answered: the smallest cap, and an app that makes the sound itself. */
  let traits: SchedulerTraits = {
    cap: 50,
    rungBy: services.device.os === "android" ? "app" : "notification",
  };
  /** The OS keeps a record until the ledger is stored. Applying it in every step could restart a ring that has ended. */
  const appliedRecordIds = new Set<string>();
  let shownAt: number | null = null;
  let launched = false;

  /** No failed call may keep a ring from sounding. */
  const ask = <Answer>(call: () => Promise<Answer>, otherwise: Answer) =>
    call()
      .catch(call)
      .catch((error) => {
        services.crashReports.record(error, "ringing.read");
        return otherwise;
      });

  function momentNow(records: RingRecord[], listed: ScheduleEntry[]): Moment {
    const blind = store.get().live.storage === "unread";
    if (!blind) time.observe();
    const state = store.get();
    const unsure =
      state.live.storage !== "whole" ||
      state.notices.some(({ type }) => type === "dataSetAside");
    if (unsure)
      for (const id of Object.keys({
        ...alarmsOf(state),
        ...countdownsOf(state),
      }))
        seen.add(id);
    shownAt = state.live.foreground ? (shownAt ?? clock.monotonic()) : null;
    const newRecords = records.filter(({ id }) => !appliedRecordIds.has(id));
    for (const { id } of newRecords) appliedRecordIds.add(id);
    return {
      now: time.wall(),
      rungBy: traits.rungBy,
      onScreenMs: shownAt === null ? null : clock.monotonic() - shownAt,
      fired: fired.splice(0),
      records: [...newRecords, ...witnessed.splice(0)],
      listed,
      blind,
      isUnread: (id) => unsure && !seen.has(id),
    };
  }

  async function readOs() {
    // Records come first: a ring that was stopped with the app closed must not sound again.
    const [records, latestTraits] = await Promise.all([
      ask(() => scheduler.records(), []),
      ask(() => scheduler.traits(), traits),
    ]);
    traits = latestTraits;
    const listed =
      traits.rungBy === "app" && launched
        ? []
        : await ask(() => scheduler.list(), []);
    launched = true;
    return { traits, records, listed };
  }

  return {
    readOs,
    momentNow,
    rungBy: () => traits.rungBy,
    noteFired: (entry: RingEntry) => fired.push(entry),
    /** A button was pressed on this entry, so it has sounded. */
    noteShown: ({ payload, at }: RingEntry) =>
      witnessed.push({ payload, at, outcome: "sounded" }),
  };
}
