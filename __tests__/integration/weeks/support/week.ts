import assert from "node:assert/strict";

import { createWorld } from "../../../../dev/phone/world";
import { startRealServer } from "../../../../dev/simulation/backends";
import { hourMs } from "../../../../src/core/time/dates";
import { renameProfile } from "../../../../src/features/profile/services/profile";
import { runInApp } from "./actions";

const backgroundFetchIntervalMs = 12 * hourMs;

/** The user presses the first of `actions` that a ring offers, `delayMs` after it starts. */
export const defaultAnswer = { actions: ["up", "dismiss"], delayMs: 2000 };

/** Answers each new ring according to `phone.answer`, unless the ring has ended by then. */
function answerRings(phone) {
  let handledCount = 0;
  phone.watch(() => {
    const { actions, delayMs } = phone.answer;
    // A native ring is logged just after the change that calls this watcher.
    queueMicrotask(() => {
      for (const ring of phone.rings.slice(handledCount))
        phone.time.after(delayMs, () => {
          const action = actions.find((id) =>
            ring.alert.buttons.some((button) => button.id === id),
          );
          if (action && ring.until === null)
            phone.press(action, ring.alert.target);
        });
      handledCount = phone.rings.length;
    });
  });
}

/**
 * Starts the real server on virtual time at `startTime`. An app runs only within `runInApp`, for
 * an OS event, and for a background fetch every 12 hours from `startTime`.
 */
export async function startWeek(t, startTime: string) {
  const world = createWorld(startTime);
  const { time } = world;
  const { connect, close } = await startRealServer(time, 0);
  const phones = [];

  t.after(async () => {
    for (const phone of phones) phone.kill();
    await close();
    assert.deepEqual(
      phones.flatMap(({ app }) => app.crashes),
      [],
    );
  });

  function scheduleBackgroundFetch() {
    time.after(backgroundFetchIntervalMs, () => {
      for (const phone of phones) phone.send({ type: "backgroundFetch" });
      scheduleBackgroundFetch();
    });
  }
  scheduleBackgroundFetch();

  /** An Android phone in Berlin unless `data` differs, after its first launch. */
  async function addPhone(name: string, data = {}) {
    const phone = Object.assign(world.addPhone({ name, connect, ...data }), {
      time,
      answer: defaultAnswer,
    });
    phones.push(phone);
    answerRings(phone);
    await runInApp(phone, (core) => renameProfile(core, name));
    return phone;
  }

  return { time, addPhone };
}

const formatUtc = (instant) => new Date(instant).toISOString();

/** Asserts that `phone` rang audibly at exactly the ISO instants in `expectedTimesByTitle`. */
export function assertRings(phone, expectedTimesByTitle) {
  const isAudible = (ring) =>
    phone.speaker.heard.some(
      ({ from, volume }) => from === ring.from && volume > 0,
    );
  const actualRings = phone.rings.map(
    (ring) =>
      `${phone.name} ${formatUtc(ring.from)} ${ring.alert.title}${isAudible(ring) ? "" : " (silent)"}`,
  );
  const expectedRings = Object.entries(expectedTimesByTitle).flatMap(
    ([title, times]) =>
      times.map((time) => `${phone.name} ${formatUtc(time)} ${title}`),
  );
  assert.deepEqual(actualRings, expectedRings.sort());
}
