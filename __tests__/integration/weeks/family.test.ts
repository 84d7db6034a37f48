import assert from "node:assert/strict";
import { test } from "node:test";

import {
  getActiveExceptions,
  pauseAlarm,
  undoException,
} from "../../../src/features/alarms/services/exceptions";
import {
  acceptInvitation,
  addAlarm,
  createGroup,
  editAlarm,
  runWithAlarm,
} from "./support/actions";
import { readAlarmCard, readRoster } from "./support/views";
import { assertRings, startWeek } from "./support/week";

// Mia is the parent. Background fetches run at 09:00 and 21:00.
test("week: family", async (t) => {
  const { time, addPhone } = await startWeek(t, "2027-01-10T09:00+01:00");
  const mia = await addPhone("Mia");
  const noah = await addPhone("Noah");
  const lena = await addPhone("Lena", { model: "olderIos" });
  const group = await createGroup(mia, "Family", "admins");
  const schoolId = await addAlarm(mia, {
    groupId: group.id,
    label: "School",
    hour: 7,
    repeatDays: [1, 2, 3, 4, 5],
  });
  await acceptInvitation(noah, group);
  await acceptInvitation(lena, group);

  await t.test("joining arms the children's phones", async () => {
    assert.deepEqual(await readRoster(mia, schoolId), ["3 of 3 armed"]);
  });

  await t.test(
    "the parent sees that a new time has not reached the phone in airplane mode",
    async () => {
      await time.advanceTo("2027-01-11T20:30+01:00");
      noah.setAirplane(true);
      await editAlarm(mia, schoolId, { hour: 6, minute: 30 });
      await time.advanceTo("2027-01-11T21:30+01:00");
      assert.deepEqual(await readRoster(mia, schoolId), [
        "2 of 3 armed",
        "Noah: Old version · The latest change hasn't arrived",
      ]);
    },
  );

  await t.test(
    "an answer in airplane mode shows as not heard from",
    async () => {
      await time.advanceTo("2027-01-12T07:05+01:00");
      assert.deepEqual(await readRoster(mia, schoolId), [
        "2 of 3 up",
        "Noah: Not heard from",
      ]);
    },
  );

  await t.test(
    "reconnecting exchanges the new time and the queued answer",
    async () => {
      noah.setAirplane(false);
      assert.equal(await readAlarmCard(noah, schoolId), "06:30 · Mon–Fri");
      assert.deepEqual(await readRoster(mia, schoolId), ["3 of 3 up"]);
    },
  );

  await t.test("the parent sees a child's own pause", async () => {
    await time.advanceTo("2027-01-12T19:00+01:00");
    await runWithAlarm(lena, schoolId, (core, alarm) =>
      pauseAlarm(core, alarm, "me", "2027-01-18"),
    );
    assert.deepEqual(await readRoster(mia, schoolId), [
      "2 of 3 armed",
      "Lena: Opted out · Paused",
    ]);
  });

  await t.test("undoing the pause arms the phone again", async () => {
    await time.advanceTo("2027-01-13T19:00+01:00");
    await runWithAlarm(lena, schoolId, (core, alarm) => {
      const [pause] = getActiveExceptions(core.store.get(), alarm, time.now());
      return undoException(core, alarm, pause);
    });
    assert.deepEqual(await readRoster(mia, schoolId), ["3 of 3 armed"]);
  });

  await t.test("an alarm on a date reaches closed apps", async () => {
    await time.advanceTo("2027-01-14T19:00+01:00");
    const trainId = await addAlarm(mia, {
      groupId: group.id,
      label: "Train",
      hour: 5,
      minute: 15,
      date: "2027-01-16",
    });
    await time.advanceTo("2027-01-15T19:00+01:00");
    assert.deepEqual(await readRoster(mia, trainId), ["3 of 3 armed"]);
  });

  await t.test("a child sees the holiday pause", async () => {
    await runWithAlarm(mia, schoolId, (core, alarm) =>
      pauseAlarm(core, alarm, "everyone", "2027-01-25"),
    );
    assert.equal(
      await readAlarmCard(noah, schoolId),
      "06:30 · Mon–Fri · Paused for everyone until Mon, Jan 25",
    );
  });

  await t.test("the pause ends by itself, also offline", async () => {
    noah.setAirplane(true);
    await time.advanceTo("2027-01-25T06:30:01+01:00");
    for (const phone of [mia, noah, lena])
      assert.equal(phone.sounding().length, 1, phone.name);
  });

  await t.test("each phone rang at exactly the expected instants", async () => {
    await time.advanceTo("2027-01-25T12:00+01:00");
    const trainTimes = ["2027-01-16T05:15+01:00"];
    assertRings(mia, {
      School: [
        "2027-01-11T07:00+01:00",
        "2027-01-12T06:30+01:00",
        "2027-01-13T06:30+01:00",
        "2027-01-14T06:30+01:00",
        "2027-01-15T06:30+01:00",
        "2027-01-25T06:30+01:00",
      ],
      Train: trainTimes,
    });
    assertRings(noah, {
      School: [
        "2027-01-11T07:00+01:00",
        "2027-01-12T07:00+01:00",
        "2027-01-13T06:30+01:00",
        "2027-01-14T06:30+01:00",
        "2027-01-15T06:30+01:00",
        "2027-01-25T06:30+01:00",
      ],
      Train: trainTimes,
    });
    assertRings(lena, {
      School: [
        "2027-01-11T07:00+01:00",
        "2027-01-12T06:30+01:00",
        "2027-01-14T06:30+01:00",
        "2027-01-15T06:30+01:00",
        "2027-01-25T06:30+01:00",
      ],
      Train: trainTimes,
    });
  });
});
