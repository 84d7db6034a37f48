import type { State } from "../../models/State";
import type { Context } from "../context";
import type { RingRecord } from "../platform/scheduler";
import { countdownsOf } from "../sync/view";
import { dayMs } from "../time/dates";
import { tellGroups } from "./actions";
import { advance } from "./advance/advance";
import { deadlineOf } from "./advance/rings";
import type { Moment } from "./advance/turn";
import { isAnswerMarker } from "./answerMarkers";
import { createArming } from "./arming";
import { toSteady, toWall } from "./clocks";
import { endsOf } from "./countdownEnds";
import { entryIdOf, readPayload } from "./ids";
import { createOsReader } from "./osReader";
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
  let isLedgerUnsaved = false;
  let audibleEntryIds: string[] = [];
  let cancelTimer: (() => void) | undefined;

  const step = work.serial("ringing.step", takeStep);
  const osReader = createOsReader(context);
  const arming = createArming(context, step);
  const sounder = createSounder(context);
  const wordingFor = (state: State) =>
    createWording(state, i18n.t, services.files);

  /** Updates the sound, the live feed and the outbox from the ledger, without awaiting any of them. */
  function applyEffects(handledEntryIds: string[] = []) {
    const state = store.get();
    const { foreground } = state.live;
    const ringing = ringingNow(state);
    const audibleRings = appMakesSound(osReader.getTraits().rungBy, foreground)
      ? ringing
      : ringing.filter(
          (ring) => foreground && arming.isRefused(entryIdOf(ring)),
        );
    // A ring can begin without its "fired" event, and the backstop must not sound it as well.
    const startedEntryIds = audibleRings
      .map(entryIdOf)
      .filter((id) => !audibleEntryIds.includes(id));
    audibleEntryIds = audibleRings.map(entryIdOf);
    sounder(audibleRings.map(wordingFor(state).alert), [
      ...handledEntryIds,
      ...startedEntryIds,
    ]);
    const listening = ringing.some(({ groupId }) => groupId !== null);
    store.apply(({ live }) => Object.assign(live, { listening }));
    tellGroups(context);
  }

  /** Until the flush succeeds, the OS keeps `records` and also holds answer markers. */
  async function flushLedger(records: RingRecord[]) {
    const failed = await store.flush().then(
      () => false,
      () => true,
    );
    if (failed !== isLedgerUnsaved) step();
    isLedgerUnsaved = failed;
    if (!failed && records.length > 0)
      await scheduler.forgetRecords(records.map(({ id }) => id));
  }

  async function takeStep() {
    const { traits, records, listed } = await osReader.readScheduler();
    const moment = osReader.captureMoment(records, listed);
    isLedgerUnsaved ||= listed.some(isAnswerMarker);
    const missedBefore = missedNotices(store.get());
    store.apply(advance(moment));
    applyEffects([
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
      isLedgerUnsaved,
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
    work.track(flushLedger(records), "ringing.store");
  }

  return {
    step,
    applyEffects,
    reconcile: () => step().then(arming.waitForLastRun),
    rewriteAll: arming.distrust,
    recordFiredEntry: osReader.recordFiredEntry,
    recordSoundedEntry: osReader.recordSoundedEntry,
  };
}
