import assert from "node:assert/strict";
import { test } from "node:test";

import { ringingNow } from "../../../src/core/ringing/selectors";
import { skipNextRing } from "../../../src/features/alarms/services/exceptions";
import {
  acceptInvitation,
  addAlarm,
  createGroup,
  runInApp,
  runWithAlarm,
} from "./support/actions";
import { readAlarmCard, readMemberTimes, readRoster } from "./support/views";
import { assertRings, startWeek } from "./support/week";

// Berlin is UTC+1 throughout. New York changes from UTC−5 to UTC−4 on Sunday 14 March at 07:00 UTC.
test("week: couple", async (t) => {
  const { time, addPhone } = await startWeek(t, "2027-03-07T20:00+01:00");
  const mia = await addPhone("Mia", { model: "ios" });
  const noah = await addPhone("Noah", { zone: "America/New_York" });
  noah.answer = { actions: ["up"], delayMs: 30_000 };

  const group = await createGroup(mia, "Us two");
  const morningId = await addAlarm(mia, {
    groupId: group.id,
    label: "Good morning",
    hour: 7,
    repeatDays: [1, 2, 3, 4, 5],
  });
  await acceptInvitation(noah, group, {
    quietHours: { start: "22:00", end: "06:00" },
  });
  const callId = await addAlarm(mia, {
    groupId: group.id,
    label: "Call",
    hour: 11,
    minute: 30,
    repeatDays: [0, 1, 2, 3, 4, 5, 6],
    zoneMode: "group",
    groupZone: "Europe/Berlin",
    responseMode: "together",
  });

  await t.test(
    "the editor marks the night-time ring and the DST change",
    async () => {
      assert.deepEqual(await readMemberTimes(mia, callId), [
        "Mia: 11:30 Europe/Berlin",
        "Noah: 05:30 America/New_York · At night · 06:30 on 2027-03-14",
      ]);
    },
  );

  await t.test(
    "both see that Noah's quiet hours hold the new alarm",
    async () => {
      assert.equal(
        await readAlarmCard(noah, callId),
        "Mon 05:30 · Every day · Mon 11:30 Berlin · In your quiet hours: waiting for your yes",
      );
      assert.deepEqual(await readRoster(mia, callId), [
        "1 of 2 armed",
        "Noah: Not accepted yet · The time is in quiet hours",
      ]);
    },
  );

  await t.test("after Berlin's 07:00, New York's is not due yet", async () => {
    await time.advanceTo("2027-03-08T07:05+01:00");
    assert.deepEqual(await readRoster(mia, morningId), [
      "0 of 2 up",
      "Mia: Stopped",
      "Noah: Not due yet",
    ]);
  });

  await t.test(
    "accepting from the notification arms the held alarm",
    async () => {
      await time.advanceTo("2027-03-08T19:00-05:00");
      noah.press("accept");
      await time.settle();
      assert.deepEqual(await readRoster(mia, callId), ["2 of 2 armed"]);
    },
  );

  await t.test(
    "Mia's answer in the app stops Noah's phone within 10 s",
    async () => {
      await time.advanceTo("2027-03-09T10:30:01Z");
      assert.equal(noah.sounding().length, 1);
      await runInApp(mia, ({ store, ringing }) =>
        ringing.answer(ringingNow(store.get())[0].id, "up"),
      );
      await time.advanceTo("2027-03-09T10:30:11Z");
      assert.equal(noah.sounding().length, 0);
    },
  );

  await t.test(
    "Skip on the upcoming-alarm notification shows on the roster",
    async () => {
      await time.advanceTo("2027-03-10T06:15-05:00");
      noah.press("skip");
      await time.settle();
      assert.deepEqual(await readRoster(mia, morningId), [
        "1 of 2 armed",
        "Noah: Opted out · Skipped this ring",
      ]);
    },
  );

  await t.test("a skip for everyone shows on the other card", async () => {
    await time.advanceTo("2027-03-11T18:00+01:00");
    await runWithAlarm(noah, callId, (core, alarm) =>
      skipNextRing(core, alarm, "everyone"),
    );
    assert.equal(
      await readAlarmCard(mia, callId),
      "11:30 · Every day · Skips Fri, Mar 12 for everyone",
    );
  });

  await t.test(
    "on the day before the DST change, the card shows the new time",
    async () => {
      await time.advanceTo("2027-03-13T20:00-05:00");
      assert.equal(
        await readAlarmCard(noah, callId),
        "Sun 06:30 · Every day · Sun 11:30 Berlin",
      );
    },
  );

  await t.test("each phone rang at exactly the expected instants", async () => {
    await time.advanceTo("2027-03-16T00:00-04:00");
    assertRings(mia, {
      "Good morning": [
        "2027-03-08T06:00Z",
        "2027-03-09T06:00Z",
        "2027-03-10T06:00Z",
        "2027-03-11T06:00Z",
        "2027-03-12T06:00Z",
        "2027-03-15T06:00Z",
      ],
      Call: [
        "2027-03-08T10:30Z",
        "2027-03-09T10:30Z",
        "2027-03-10T10:30Z",
        "2027-03-11T10:30Z",
        "2027-03-13T10:30Z",
        "2027-03-14T10:30Z",
        "2027-03-15T10:30Z",
      ],
    });
    assertRings(noah, {
      "Good morning": [
        "2027-03-08T12:00Z",
        "2027-03-09T12:00Z",
        "2027-03-11T12:00Z",
        "2027-03-12T12:00Z",
        "2027-03-15T11:00Z",
      ],
      Call: [
        "2027-03-09T10:30Z",
        "2027-03-10T10:30Z",
        "2027-03-11T10:30Z",
        "2027-03-13T10:30Z",
        "2027-03-14T10:30Z",
        "2027-03-15T10:30Z",
      ],
    });
  });
});
