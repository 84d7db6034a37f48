import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import fc from "fast-check";
import * as v from "valibot";

import {
  changeCountdown,
  Countdown,
  CountdownAction,
  isLive,
  limits,
  remainingMs,
  roundsSeconds,
  startCountdown,
} from "../src/index.ts";

const start = Date.UTC(2027, 0, 11);
const after = (seconds) => start + seconds * 1000;

function countdownOf(durationSec, startAtUtc = start) {
  const timer = {
    label: "Tea",
    durationSec,
    rounds: null,
    soundId: "bell",
    vibrate: true,
  };
  return startCountdown(
    { id: randomUUID(), presetId: null, startAtUtc, ...timer },
    null,
    randomUUID(),
  );
}

test("a paused countdown keeps its time, and goes on from there", () => {
  const paused = changeCountdown(countdownOf(300), "pause", after(60));
  assert.equal(remainingMs(paused, after(9000)), 240_000);
  assert.ok(isLive(paused, after(9000)));

  const resumed = changeCountdown(paused, "resume", after(9000));
  assert.equal(remainingMs(resumed, after(9040)), 200_000);
  assert.equal(isLive(resumed, after(9240)), false);
  assert.equal(resumed.version, 3);
});

test("extending adds a minute, counted from the tap once it has run over", () => {
  const paused = changeCountdown(countdownOf(300), "pause", after(100));
  for (const [countdown, at, left] of [
    [countdownOf(300), 100, 260],
    [paused, 900, 260],
    [countdownOf(300), 900, 60],
  ]) {
    assert.equal(
      remainingMs(changeCountdown(countdown, "extend", after(at)), after(at)),
      left * 1000,
    );
  }
});

test("an action that the state rules out gives nothing", () => {
  const running = countdownOf(300);
  assert.equal(changeCountdown(running, "resume", after(1)), null);
  assert.equal(changeCountdown(running, "pause", after(300)), null);
  assert.equal(
    changeCountdown(countdownOf(limits.timerSeconds), "extend", after(1)),
    null,
  );
  const cancelled = changeCountdown(running, "cancel", after(1));
  for (const action of CountdownAction.options)
    assert.equal(changeCountdown(cancelled, action, after(2)), null);
});

test("any actions at any times leave a countdown that the schema accepts", () => {
  const instants = fc.oneof(
    fc.nat(100_000),
    fc.integer({ min: after(-100), max: after(200_000) }),
  );
  const steps = fc.array(
    fc.tuple(fc.constantFrom(...CountdownAction.options), instants),
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: limits.timerSeconds }),
      instants,
      steps,
      (seconds, startAt, actions) => {
        let countdown = countdownOf(seconds, startAt);
        for (const [action, at] of actions) {
          countdown = changeCountdown(countdown, action, at) ?? countdown;
          assert.deepEqual(v.parse(Countdown, countdown), countdown);
        }
      },
    ),
    { seed: 20270111, numRuns: 2000 },
  );
});

test("no break follows the last round", () => {
  assert.equal(roundsSeconds({ workSec: 1500, breakSec: 300, count: 4 }), 6900);
});
