import assert from "node:assert/strict";
import { test } from "node:test";

import { skipNextRing } from "../../../src/features/alarms/services/exceptions";
import { addSoundFile } from "../../features/sounds/support";
import {
  acceptInvitation,
  addAlarm,
  createGroup,
  runInApp,
  runWithAlarm,
} from "./support/actions";
import { readAlarmCard, readMemberTimes } from "./support/views";
import { assertRings, startWeek } from "./support/week";

// Mia travels, and Noah stays in Berlin. Berlin is UTC+1, Delhi UTC+5:30, Tokyo UTC+9 and Honolulu UTC−10.
test("week: traveller", async (t) => {
  const { time, addPhone } = await startWeek(t, "2027-01-10T20:00+01:00");
  const mia = await addPhone("Mia");
  const noah = await addPhone("Noah");
  const group = await createGroup(mia, "Home");
  const wakeUpId = await addAlarm(mia, {
    groupId: group.id,
    label: "Wake up",
    hour: 7,
    repeatDays: [0, 1, 2, 3, 4, 5, 6],
  });
  await acceptInvitation(noah, group, { optOut: [wakeUpId] });
  const soundId = await runInApp(mia, () => addSoundFile(mia, null));
  const standUpId = await addAlarm(mia, {
    label: "Stand-up",
    hour: 9,
    repeatDays: [1, 2, 3, 4, 5],
    zoneMode: "group",
    groupZone: "Europe/Berlin",
    soundId,
  });
  await addAlarm(mia, {
    label: "Taxi to Haneda",
    hour: 15,
    date: "2027-01-15",
  });

  async function simulateFlight(departureTime, arrivalTime, arrivalZone) {
    await time.advanceTo(departureTime);
    mia.setAirplane(true);
    await time.advanceTo(arrivalTime);
    mia.setAirplane(false);
    mia.setZone(arrivalZone);
    await time.settle();
  }

  await t.test(
    "in Delhi, the pinned alarm's card leads with the local time",
    async () => {
      await simulateFlight(
        "2027-01-11T13:00+01:00",
        "2027-01-12T01:30+05:30",
        "Asia/Kolkata",
      );
      assert.equal(
        await readAlarmCard(mia, standUpId),
        "Tue 13:30 · Mon–Fri · Tue 09:00 Berlin",
      );
    },
  );

  await t.test("the pinned alarm plays the personal sound", async () => {
    await time.advanceTo("2027-01-12T13:30:01+05:30");
    assert.deepEqual(
      mia.sounding().map(({ sound }) => sound),
      [`/files/sounds/${soundId}.wav`],
    );
  });

  await t.test(
    "the group learns of the arrival in Tokyo with the app closed",
    async () => {
      await simulateFlight(
        "2027-01-13T19:00+05:30",
        "2027-01-14T06:00+09:00",
        "Asia/Tokyo",
      );
      assert.deepEqual(await readMemberTimes(noah, wakeUpId), [
        "Mia: 07:00 Asia/Tokyo",
        "Noah: 07:00 Europe/Berlin",
      ]);
    },
  );

  await t.test(
    "in Honolulu, Berlin's weekdays are Sunday to Thursday",
    async () => {
      await simulateFlight(
        "2027-01-15T18:30+09:00",
        "2027-01-15T06:30-10:00",
        "Pacific/Honolulu",
      );
      await time.advanceTo("2027-01-15T12:00-10:00");
      assert.equal(
        await readAlarmCard(mia, standUpId),
        "Sun 22:00 · Sun–Thu · Mon 09:00 Berlin",
      );
    },
  );

  await t.test("a skip of the pinned alarm names the local date", async () => {
    await runWithAlarm(mia, standUpId, (core, alarm) =>
      skipNextRing(core, alarm, "me"),
    );
    assert.equal(
      await readAlarmCard(mia, standUpId),
      "Mon 22:00 · Sun–Thu · Tue 09:00 Berlin · Skips Sun, Jan 17",
    );
  });

  await t.test("each phone rang at exactly the expected instants", async () => {
    await time.advanceTo("2027-01-18T23:00-10:00");
    assertRings(noah, {});
    assertRings(mia, {
      "Wake up": [
        "2027-01-11T07:00+01:00",
        "2027-01-12T07:00+05:30",
        "2027-01-13T07:00+05:30",
        "2027-01-14T07:00+09:00",
        // Crossing the date line repeats Friday morning, 19 hours later.
        "2027-01-15T07:00+09:00",
        "2027-01-15T07:00-10:00",
        "2027-01-16T07:00-10:00",
        "2027-01-17T07:00-10:00",
        "2027-01-18T07:00-10:00",
      ],
      "Stand-up": [
        "2027-01-11T08:00Z",
        "2027-01-12T08:00Z",
        "2027-01-13T08:00Z",
        "2027-01-14T08:00Z",
        "2027-01-15T08:00Z",
        "2027-01-19T08:00Z",
      ],
      "Taxi to Haneda": ["2027-01-15T15:00+09:00"],
    });
  });
});
