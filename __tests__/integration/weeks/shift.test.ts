import assert from "node:assert/strict";
import { test } from "node:test";

import { recentRings } from "../../../src/core/ringing/selectors";
import { skipNextRing } from "../../../src/features/alarms/services/exceptions";
import {
  acceptInvitation,
  addAlarm,
  createGroup,
  runInApp,
  runWithAlarm,
} from "./support/actions";
import { readAlarmCard, readRoster } from "./support/views";
import { assertRings, defaultAnswer, startWeek } from "./support/week";

const crewSize = 15;

// Crew A works 9–12 and 17–20 January, and crew B 13–16 January. The lead is A1.
// Background fetches run at 09:00 and 21:00.
test("week: shift", async (t) => {
  const { time, addPhone } = await startWeek(t, "2027-01-10T09:00+01:00");
  const crewA = [];
  const crewB = [];
  for (let number = 1; number <= crewSize; number++) {
    crewA.push(await addPhone(`A${number}`));
    crewB.push(await addPhone(`B${number}`));
  }
  const [lead, ...members] = [...crewA, ...crewB];
  const [unanswered, poweredOff, snoozed, dismissed, skipped, ...onTimePhones] =
    crewB;
  const [unpermitted] = onTimePhones;

  const group = await createGroup(lead, "Plant 2", "admins");
  for (const phone of members) await acceptInvitation(phone, group);
  const addCrewAlarm = (label, crew, startDate) =>
    addAlarm(lead, {
      groupId: group.id,
      label,
      hour: 5,
      snoozeMin: 2,
      rotation: { startDate, daysOn: 4, daysOff: 4 },
      memberIds: crew.map(({ data }) => data.keystore.profileId),
    });
  const alarmAId = await addCrewAlarm("Crew A", crewA, "2027-01-09");
  const alarmBId = await addCrewAlarm("Crew B", crewB, "2027-01-13");

  await t.test("each roster counts only its crew", async () => {
    await time.advanceTo("2027-01-10T21:30+01:00");
    assert.deepEqual(await readRoster(lead, alarmAId), ["15 of 15 armed"]);
    assert.deepEqual(await readRoster(lead, alarmBId), ["15 of 15 armed"]);
  });

  await t.test("the other crew's card says that it is for others", async () => {
    assert.equal(
      await readAlarmCard(lead, alarmBId),
      "05:00 · Shifts: 4 on, 4 off · Next ring: Wed, Jan 13 · For other members only",
    );
  });

  await t.test("the lead sees that all of crew A is up", async () => {
    await time.advanceTo("2027-01-11T05:01+01:00");
    assert.deepEqual(await readRoster(lead, alarmAId), ["15 of 15 up"]);
  });

  await t.test(
    "before crew B's first shift, the lead sees whose phone will not ring",
    async () => {
      poweredOff.powerOff();
      unpermitted.setPermission("exactAlarms", false);
      await runWithAlarm(skipped, alarmBId, (core, alarm) =>
        skipNextRing(core, alarm, "me"),
      );
      await time.advanceTo("2027-01-12T21:30+01:00");
      assert.deepEqual(await readRoster(lead, alarmBId), [
        "12 of 15 armed",
        "B6: Can't ring · A permission is missing",
        "B2: Not heard from",
        "B5: Opted out · Skipped this ring",
      ]);
    },
  );

  await t.test(
    "granting the permission arms the phone with the app closed",
    async () => {
      unpermitted.setPermission("exactAlarms", true);
      await time.settle();
      const [summary] = await readRoster(lead, alarmBId);
      assert.equal(summary, "13 of 15 armed");
    },
  );

  await t.test("after the ring, the lead sees who is not up", async () => {
    unanswered.answer = { ...defaultAnswer, actions: [] };
    snoozed.answer = { ...defaultAnswer, actions: ["snooze"] };
    dismissed.answer = { ...defaultAnswer, actions: ["dismiss"] };
    await time.advanceTo("2027-01-13T05:01+01:00");
    snoozed.answer = defaultAnswer;
    assert.deepEqual(await readRoster(lead, alarmBId), [
      "10 of 15 up",
      "B1: Not heard from",
      "B2: Not heard from",
      "B3: Snoozed",
      "B4: Stopped",
      "B5: Opted out · Skipped this ring",
    ]);
  });

  await t.test("ten unanswered snoozes show as missed", async () => {
    await time.advanceTo("2027-01-13T06:00+01:00");
    unanswered.answer = defaultAnswer;
    const [summary, firstRow] = await readRoster(lead, alarmBId);
    assert.deepEqual([summary, firstRow], ["11 of 15 up", "B1: Missed"]);
  });

  await t.test(
    "the phone that was off records why it missed the ring",
    async () => {
      poweredOff.powerOn();
      const outcomes = await runInApp(poweredOff, ({ store }) =>
        recentRings(store.get()).map(({ outcome }) => outcome),
      );
      assert.deepEqual(outcomes, ["phoneOff"]);
    },
  );

  await t.test("each phone rang at exactly the expected instants", async () => {
    await time.advanceTo("2027-01-17T08:00+01:00");
    for (const phone of crewA)
      assertRings(phone, {
        "Crew A": [
          "2027-01-11T04:00Z",
          "2027-01-12T04:00Z",
          "2027-01-17T04:00Z",
        ],
      });

    const assertCrewBRings = (phone, firstDayTimes) =>
      assertRings(phone, {
        "Crew B": [
          ...firstDayTimes,
          "2027-01-14T04:00Z",
          "2027-01-15T04:00Z",
          "2027-01-16T04:00Z",
        ],
      });
    for (const phone of [dismissed, ...onTimePhones])
      assertCrewBRings(phone, ["2027-01-13T04:00Z"]);
    assertCrewBRings(poweredOff, []);
    assertCrewBRings(skipped, []);
    assertCrewBRings(snoozed, ["2027-01-13T04:00Z", "2027-01-13T04:02:02Z"]);
    // Each cycle is a 3-minute ring and a 2-minute snooze.
    assertCrewBRings(unanswered, [
      "2027-01-13T04:00Z",
      "2027-01-13T04:05Z",
      "2027-01-13T04:10Z",
      "2027-01-13T04:15Z",
      "2027-01-13T04:20Z",
      "2027-01-13T04:25Z",
      "2027-01-13T04:30Z",
      "2027-01-13T04:35Z",
      "2027-01-13T04:40Z",
      "2027-01-13T04:45Z",
      "2027-01-13T04:50Z",
    ]);
  });
});
