import assert from "node:assert/strict";
import { test } from "node:test";

import { phaseOf } from "../../../src/core/ringing/phases";
import { recentRings } from "../../../src/core/ringing/selectors";
import { countdownsOf, presetsOf } from "../../../src/core/sync/view";
import {
  changeTimer,
  startTimer,
} from "../../../src/features/timers/services/countdowns";
import { savePreset } from "../../../src/features/timers/services/presets";
import { formatRound } from "../../../src/features/timers/services/timerText";
import { acceptInvitation, createGroup, runInApp } from "./support/actions";
import { assertRings, startWeek } from "./support/week";

function startPreset(phone, presetId) {
  return runInApp(phone, (core) => {
    const preset = presetsOf(core.store.get())[presetId];
    return startTimer(core, preset, { presetId, groupId: preset.groupId });
  });
}

function readPhase(phone, countdownId) {
  return runInApp(phone, ({ store, time, i18n }) => {
    const countdown = countdownsOf(store.get())[countdownId];
    const phase = phaseOf(countdown, time.nowFor(countdown));
    return `${formatRound(i18n.t, phase)}, ${phase.remainingMs / 60_000} min left`;
  });
}

/** Converts space-separated Berlin `wallTimes` on `date` to ISO instants. */
function listInstants(date, wallTimes) {
  return wallTimes.split(" ").map((wallTime) => `${date}T${wallTime}+01:00`);
}

// The group studies on Monday, Wednesday and Friday.
test("week: study", async (t) => {
  const { time, addPhone } = await startWeek(t, "2027-01-11T12:00+01:00");
  const amira = await addPhone("Amira");
  const ben = await addPhone("Ben");
  const chloe = await addPhone("Chloé", { model: "ios" });
  const dmitri = await addPhone("Dmitri", { model: "olderIos" });
  const elif = await addPhone("Elif", { clockLead: 90_000 });
  const femi = await addPhone("Femi");

  const group = await createGroup(amira, "Anatomy");
  for (const phone of [ben, chloe, dmitri, elif])
    await acceptInvitation(phone, group);
  const presetId = await runInApp(amira, (core) =>
    savePreset(core, {
      groupId: group.id,
      label: "Revision",
      rounds: { workSec: 25 * 60, breakSec: 5 * 60, count: 4 },
      durationSec: 115 * 60,
      soundId: "harp",
      vibrate: true,
    }),
  );
  await time.advanceTo("2027-01-11T14:00+01:00");
  const monday = await startPreset(amira, presetId);

  async function openAllApps() {
    for (const phone of [amira, ben, chloe, dmitri, elif, femi])
      await runInApp(phone);
  }

  await t.test("starting the running timer joins it", async () => {
    await time.advanceTo("2027-01-11T14:01+01:00");
    for (const phone of [ben, chloe, dmitri, elif])
      assert.deepEqual(await startPreset(phone, presetId), {
        id: monday.id,
        joined: true,
      });
  });

  await t.test(
    "a phone whose clock is 90 s fast shows the true remaining time",
    async () => {
      assert.equal(
        await readPhase(elif, monday.id),
        "Round 1 of 4, 24 min left",
      );
    },
  );

  await t.test("a phone without a network announces the break", async () => {
    ben.setAirplane(true);
    await time.advanceTo("2027-01-11T14:25:01+01:00");
    assert.deepEqual(
      ben.alerts().map(({ body }) => body),
      ["Round 1 of 4 done. Take a break · Anatomy"],
    );
  });

  await t.test("a student who joins late sees the current round", async () => {
    await time.advanceTo("2027-01-11T14:40+01:00");
    await acceptInvitation(femi, group, {
      quietHours: { start: "22:00", end: "06:00" },
    });
    assert.equal(await readPhase(femi, monday.id), "Round 2 of 4, 15 min left");
  });

  await time.advanceTo("2027-01-13T14:00+01:00");
  ben.setAirplane(false);
  const wednesday = await startPreset(ben, presetId);
  await openAllApps();

  await t.test("a 10-minute pause delays the remaining phases", async () => {
    await time.advanceTo("2027-01-13T14:57+01:00");
    await runInApp(ben, (core) => changeTimer(core, wednesday.id, "pause"));
    await openAllApps();
    await time.advanceTo("2027-01-13T15:07+01:00");
    await runInApp(ben, (core) => changeTimer(core, wednesday.id, "resume"));
    await openAllApps();
    assert.equal(
      await readPhase(chloe, wednesday.id),
      "Break after round 2 of 4, 3 min left",
    );
  });

  await t.test(
    "leaving removes the remaining rings from that phone",
    async () => {
      await time.advanceTo("2027-01-13T15:20+01:00");
      await runInApp(chloe, ({ ringing }) =>
        ringing.leaveCountdown(wednesday.id),
      );
      assert.deepEqual(chloe.armed(), []);
    },
  );

  await t.test("phases in a student's quiet hours end silently", async () => {
    await time.advanceTo("2027-01-15T20:45+01:00");
    await startPreset(amira, presetId);
    await openAllApps();
    await time.advanceTo("2027-01-15T23:00+01:00");
    const [lastRing] = await runInApp(femi, ({ store }) =>
      recentRings(store.get()),
    );
    assert.equal(lastRing.outcome, "quiet");
  });

  await t.test("each phone rang at exactly the expected instants", async () => {
    await time.advanceTo("2027-01-18T12:00+01:00");
    const mondayTimes = listInstants(
      "2027-01-11",
      "14:25 14:30 14:55 15:00 15:25 15:30 15:55",
    );
    const wednesdayTimes = listInstants(
      "2027-01-13",
      "14:25 14:30 14:55 15:10 15:35 15:40 16:05",
    );
    const fridayTimes = listInstants(
      "2027-01-15",
      "21:10 21:15 21:40 21:45 22:10 22:15 22:40",
    );
    for (const phone of [amira, ben, dmitri, elif])
      assertRings(phone, {
        Revision: [...mondayTimes, ...wednesdayTimes, ...fridayTimes],
      });
    assertRings(chloe, {
      Revision: [
        ...mondayTimes,
        ...listInstants("2027-01-13", "14:25 14:30 14:55 15:10"),
        ...fridayTimes,
      ],
    });
    assertRings(femi, {
      Revision: [
        ...listInstants("2027-01-11", "14:55 15:00 15:25 15:30 15:55"),
        ...wednesdayTimes,
        ...listInstants("2027-01-15", "21:10 21:15 21:40 21:45"),
      ],
    });
  });
});
