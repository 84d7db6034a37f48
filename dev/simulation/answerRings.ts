import type { RingAction } from "../../src/core/platform/scheduler";
import { ringingNow } from "../../src/core/ringing/selectors";
import type { Ring } from "../phone/hardware";
import type { Environment } from "./environment";
import { ringTimeoutMs } from "./oracle/tolerances";
import type { Participant } from "./participant";
import type { Random } from "./random";
import { parseTarget } from "./recorder";

function pickAction({ alert }: Ring, random: Random): RingAction {
  const isChosen = (action: RingAction, percent: number) =>
    alert.buttons.some(({ id }) => id === action) &&
    random.nextBoolean(percent);
  if (isChosen("snooze", 22)) return "snooze";
  if (isChosen("extend", 15)) return "extend";
  return isChosen("up", 30) ? "up" : "dismiss";
}

/** Has the user answer, snooze or ignore each ring. Returns the function that stops this. */
export function answerRings(
  { time, count }: Environment,
  participant: Participant,
): () => void {
  const { phone, recorder, injector, userRandom: random } = participant;
  /** The targets whose ring already has a reaction scheduled. */
  const pendingTargets = new Set<string>();
  let handledRingCount = 0;
  let isStopped = false;

  const scheduleUserAction = (delayMs: number, callback: () => void) =>
    time.after(delayMs, () => isStopped || callback());

  function recordPress(target: string, action: RingAction) {
    count(`answer: ${action}`);
    recorder.recordEvent({ type: "press", ...parseTarget(target), action });
    if (random.nextBoolean(4))
      injector.boundariesUntilDeath = random.nextInteger(0, 40);
    if (action === "snooze" && random.nextBoolean(10))
      scheduleUserAction(30_000, () => dismissSnooze(target));
  }

  function pressButton(target: string, action: RingAction) {
    recordPress(target, action);
    phone.press(action, target);
  }

  function dismissSnooze(target: string) {
    const isDisplayed = Object.values(phone.data.notifications).some(
      (item) => item.target === target,
    );
    if (isDisplayed && phone.app.canRun()) pressButton(target, "dismiss");
  }

  function answerInApp(target: string, action: RingAction) {
    const core = phone.app.core();
    if (!core || !ringingNow(core.store.get()).some(({ id }) => id === target))
      return;
    recordPress(target, action);
    core.ringing.answer(target, action);
  }

  function answerRing(target: string) {
    pendingTargets.delete(target);
    const ring = phone.rings.findLast(
      ({ alert, until }) => alert.target === target && until === null,
    );
    if (!ring) return;
    const action = pickAction(ring, random);
    // A notification's button launches the app, which cannot run before the first unlock.
    if (ring.by === "notification" && phone.data.power === "locked")
      phone.unlock();
    if (!phone.app.canRun() || random.nextBoolean(85))
      return pressButton(target, action);
    participant.openApp(5000);
    scheduleUserAction(700, () => answerInApp(target, action));
  }

  function scheduleReaction({ alert: { target } }: Ring) {
    if (pendingTargets.has(target)) return;
    pendingTargets.add(target);
    if (random.nextBoolean(94)) {
      scheduleUserAction(
        random.nextInteger(1000, random.nextBoolean(70) ? 5000 : 20_000),
        () => answerRing(target),
      );
    } else {
      count("answer: none");
      scheduleUserAction(ringTimeoutMs, () => pendingTargets.delete(target));
    }
  }

  phone.watch(() => {
    if (handledRingCount === phone.rings.length) return;
    phone.rings.slice(handledRingCount).forEach(scheduleReaction);
    handledRingCount = phone.rings.length;
  });
  return () => {
    isStopped = true;
  };
}
