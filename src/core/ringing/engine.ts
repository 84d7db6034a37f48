import type { State } from "../../models/State";
import type { Context } from "../context";
import type {
  RingEntry,
  RingRecord,
  SchedulerTraits,
} from "../platform/scheduler";
import { alarmsOf, countdownsOf } from "../sync/view";
import { dayMs } from "../time/dates";
import { tellGroups } from "./actions";
import { advance } from "./advance/advance";
import { deadlineOf } from "./advance/rings";
import type { Moment } from "./advance/turn";
import { createArming } from "./arming";
import { toSteady, toWall } from "./clocks";
import { endsOf } from "./countdownEnds";
import { entryIdOf, readPayload } from "./ids";
import { appMakesSound } from "./rules";
import { activeRings, ringingNow } from "./selectors";
import { missedNotices } from "./shade";
import { createSounder } from "./sounder";
import { createWording } from "./wording";

/** The next instant at which time alone changes anything. */
function nextChangeAt(state: State, moment: Moment): number {
  const { now } = moment;
  const instants = [
    ...Object.values(state.ledger.alarms).map(
      ({ awaited }) => awaited?.dueAt ?? now,
    ),
    ...Object.values(countdownsOf(state))
      .flatMap((countdown) => endsOf(state, countdown))
      .map(({ ring }) => ring.dueAt),
    ...activeRings(state).map((ring) =>
      toWall(
        state,
        ring.state === "ringing"
          ? deadlineOf(ring, moment, toSteady(state, now))
          : ring.at,
      ),
    ),
  ];
  return Math.min(now + dayMs, ...instants.filter((at) => at > now));
}

/** The entries that the backstop may still be sounding. */
function soundedEntries(state: State, records: RingRecord[]): string[] {
  return records.flatMap((record) => {
    const ring = record.outcome === "sounded" && readPayload(record);
    return ring && state.ledger.occurrences[ring.id]?.state !== "snoozed"
      ? entryIdOf(ring)
      : [];
  });
}

/** Runs the steps. Each reads the OS, advances the ledger, sounds what rings, and arms what is to come. */
export function createEngine(context: Context) {
  const { services, store, time, work, i18n } = context;
  const { scheduler, clock, notifications } = services;
  const fired: RingEntry[] = [];
  const witnessed: Moment["records"] = [];
  /** The alarms and countdowns that this process has read. If one of these is absent, it was deleted. */
  const seen = new Set<string>();
  /** Until the OS has answered: the smallest cap, and an app that makes the sound itself. */
  let traits: SchedulerTraits = {
    cap: 50,
    rungBy: services.device.os === "android" ? "app" : "notification",
  };
  let shownAt: number | null = null;
  let cancelTimer: (() => void) | undefined;

  const step = work.serial("ringing.step", takeStep);
  const arming = createArming(context, step);
  const sounder = createSounder(context);
  const wordingFor = (state: State) =>
    createWording(state, i18n.t, services.files);

  /** No failed call may keep a ring from sounding. */
  const ask = <Answer>(call: () => Promise<Answer>, otherwise: Answer) =>
    call()
      .catch(call)
      .catch((error) => {
        services.crashReports.record(error, "ringing.read");
        return otherwise;
      });

  function momentNow(records: RingRecord[], listed: RingEntry[]): Moment {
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
    return {
      now: time.wall(),
      rungBy: traits.rungBy,
      onScreenMs: shownAt === null ? null : clock.monotonic() - shownAt,
      fired: fired.splice(0),
      records: [...records, ...witnessed.splice(0)],
      listed,
      blind,
      isUnread: (id) => unsure && !seen.has(id),
    };
  }

  /** Has the sound, the live feed and the outbox follow the ledger. It waits for nothing. */
  function follow(dealtWith: string[] = []) {
    const state = store.get();
    const { foreground } = state.live;
    const ringing = ringingNow(state);
    const voiced = appMakesSound(traits.rungBy, foreground)
      ? ringing
      : ringing.filter(
          (ring) => foreground && arming.isRefused(entryIdOf(ring)),
        );
    sounder(
      voiced.length > 0 ? voiced.map(wordingFor(state).alert) : [],
      dealtWith,
    );
    const listening = ringing.some(({ groupId }) => groupId !== null);
    store.apply(({ live }) => Object.assign(live, { listening }));
    tellGroups(context);
  }

  async function takeStep() {
    // Records come first: a ring that was stopped with the app closed must not sound again.
    const [records, latestTraits] = await Promise.all([
      ask(() => scheduler.records(), []),
      ask(() => scheduler.traits(), traits),
    ]);
    traits = latestTraits;
    const listed =
      traits.rungBy === "app" ? [] : await ask(() => scheduler.list(), []);

    const moment = momentNow(
      records,
      listed.filter((entry) => entry.kind === "ring"),
    );
    const missedBefore = missedNotices(store.get());
    store.apply(advance(moment));
    follow([
      ...moment.fired.map(({ id }) => id),
      ...soundedEntries(store.get(), records),
    ]);

    const state = store.get();
    const wording = wordingFor(state);
    arming.arm({
      state,
      now: moment.now,
      traits,
      wording,
      isUnread: moment.isUnread,
    });
    cancelTimer?.();
    cancelTimer = clock.after(
      Math.max(0, nextChangeAt(state, moment) - time.wall()),
      step,
    );

    for (const notice of missedNotices(state))
      if (!missedBefore.includes(notice))
        work.track(
          notifications.show(wording.missed(notice)),
          "ringing.missed",
        );
    if (records.length > 0) {
      const forget = () => scheduler.forgetRecords(records.map(({ id }) => id));
      work.track(store.flush().then(forget), "ringing.records");
    }
  }

  return {
    step,
    follow,
    rewriteAll: arming.distrust,
    noteFired: (entry: RingEntry) => fired.push(entry),
    /** A button was pressed on this entry, so it has sounded. */
    noteShown: ({ payload, at }: RingEntry) =>
      witnessed.push({ payload, at, outcome: "sounded" }),
  };
}
