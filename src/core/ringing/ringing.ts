import type { Context, CoreEvent } from "../context";
import type { RingAction } from "../platform/scheduler";
import type { Recipe } from "../storage/store";
import { alarmsOf } from "../sync/view";
import { answering, leaving, releasing, testRinging } from "./actions";
import { skipForMe } from "./choices";
import { createEngine } from "./engine";
import { haveResponsesChanged, haveScheduleInputsChanged } from "./inputs";
import { actionsFor, isActive } from "./occurrence";

export interface Ringing {
  /** Takes effect at once. It does nothing for a ring that the user has already answered. */
  answer(occurrenceId: string, action: RingAction): void;
  /** Dismisses an alarm while its snooze waits. */
  endSnooze(occurrenceId: string): void;
  /** Rings shortly, by the same way as an alarm. */
  testRing(): void;
  leaveCountdown(countdownId: string): Promise<void>;
  rejoinCountdown(countdownId: string): Promise<void>;
  /** Says yes to an alarm that my quiet hours hold. */
  acceptHeld(alarmId: string): Promise<void>;
  /** Says no, which switches it off for me. */
  declineHeld(alarmId: string): Promise<void>;
  /** Resolves once the OS schedule and `live.reports` reflect the current state. */
  reconcile(): Promise<void>;
}

export function createRinging(context: Context): Ringing {
  const { store } = context;
  const engine = createEngine(context);

  function apply(recipe: Recipe) {
    store.apply(recipe);
    engine.applyEffects();
    engine.step();
  }

  const save = (recipe: Recipe) => store.save(recipe).then(engine.step);
  const answer = (id: string, action: RingAction) =>
    apply(answering(context, id, action));

  function watchState() {
    store.subscribe((state, previous) => {
      const { permissions, zone } = state.live;
      // A lost permission disarms Android's entries, and iOS may hold its own by wall time.
      if (
        permissions !== previous.live.permissions ||
        zone !== previous.live.zone
      ) {
        engine.rewriteAll();
        engine.step();
      }
      if (
        haveScheduleInputsChanged(state, previous) ||
        haveResponsesChanged(state, previous) ||
        state.notices !== previous.notices
      )
        engine.step();
    });
  }

  async function onButton({
    action,
    target,
    entry,
  }: CoreEvent & { type: "action" }) {
    if (action === "skip") {
      const [alarmId = "", date = ""] = target.split(":");
      const alarm = alarmsOf(store.get())[alarmId];
      if (alarm) await save(skipForMe(context, alarm, date));
      return;
    }
    const findOccurrence = () => store.get().ledger.occurrences[target];
    // An ended occurrence with this id may be an earlier ring, from before a zone or clock change.
    const known = findOccurrence();
    if (!known || !isActive(known)) {
      if (entry?.kind === "ring") engine.recordSoundedEntry(entry);
      await engine.step();
    }
    const ring = findOccurrence();
    const offered = ring && actionsFor(ring).find((id) => id === action);
    if (offered) answer(target, offered);
  }

  context.on((event) => {
    if (event.type === "action") return onButton(event);
    if (event.type === "launch") watchState();
    if (event.type === "boot" || event.type === "update") engine.rewriteAll();
    if (event.type === "fired") engine.recordFiredEntry(event.entry);
    return engine.step();
  });

  return {
    answer,
    reconcile: engine.reconcile,
    endSnooze: (id) => answer(id, "dismiss"),
    testRing: () => apply(testRinging(context)),
    leaveCountdown: (id) => save(leaving(id, true)),
    rejoinCountdown: (id) => save(leaving(id, false)),
    acceptHeld: (id) => save(releasing(context, id, true)),
    declineHeld: (id) => save(releasing(context, id, false)),
  };
}
