import { randomUUID } from "node:crypto";

import { addAlarm } from "./support/alarms";
import { addCrew, postResponse } from "./support/crew";
import {
  buildAlarm,
  callAsPhone,
  longGroupName,
  longLabel,
  openOwnerPhone,
} from "./support/groupFixtures";
import { createGroup, joinGroup } from "./support/groups";
import {
  answerRing,
  closeRemoteAnswer,
  expectNotRinging,
  expectRinging,
} from "./support/ringing";
import { expect, test } from "./support/stage";

const alarmTime = "2027-01-11T07:00+01:00";

async function startGroupCountdown(phone, group, fields) {
  await callAsPhone(phone, "startCountdown", {
    id: randomUUID(),
    groupId: group.id,
    presetId: null,
    soundId: "harp",
    vibrate: true,
    startAtUtc: await phone.device(({ core }) =>
      Math.round(core.time.server()),
    ),
    ...fields,
  });
}

test("check 3: in airplane mode an alarm rings at the set volume, and again after Snooze", async ({
  stage,
}) => {
  const phone = await stage.openPhone();
  await phone.getByTestId("open-settings").click();
  await phone.getByRole("button", { name: /volume: less/i }).click();
  const expectedVolume = 75;
  await expect(phone.getByRole("slider", { name: /volume/i })).toHaveAttribute(
    "aria-valuenow",
    `${expectedVolume}`,
  );
  await phone.getByTestId("back").click();
  await phone.device((device) => device.setAirplane(true));
  await addAlarm(phone, { time: "07:00", label: "Work" });

  await stage.jumpTo("2027-01-11T06:59+01:00");
  await expectNotRinging(phone);
  await stage.jumpTo("2027-01-11T06:59:58+01:00");
  await expectRinging(phone, "Work");
  await expect(phone.getByTestId("ring-time")).toHaveText("07:00");
  expect(await phone.audible()).toEqual([expectedVolume]);
  await phone.look("ringing-personal");

  await answerRing(phone, "snooze");
  await expectNotRinging(phone);
  await stage.jumpBy(9 * 60_000);
  await expectNotRinging(phone);
  await stage.jumpBy(60_000);
  await expectRinging(phone, "Work");
  await expect(phone.getByTestId("ring-status")).toHaveText(
    "Set for 07:00 · Snoozed once",
  );

  await answerRing(phone, "dismiss");
  await expectNotRinging(phone);
});

test('check 6: "I\'m up" on one phone stops the other within 10 s, which shows who answered', async ({
  stage,
}) => {
  const mia = await stage.openPhone();
  const noah = await stage.openPhone({ uses24h: false, locale: "en-US" });
  const inviteCode = await createGroup(mia, { name: "Family", myName: "Mia" });
  await joinGroup(noah, inviteCode, { myName: "Noah" });
  await addAlarm(mia, {
    time: "07:00",
    label: "School",
    group: "Family",
    responseMode: "together",
  });
  await expect(mia.getByTestId("roster-line")).toContainText("2 of 2 armed");

  await stage.jumpTo(alarmTime);
  await expectRinging(mia, "School");
  await expectRinging(noah, "School");
  await expect(noah.getByTestId("ringing-screen")).toContainText("Family");
  await noah.look("ringing-together");

  await answerRing(mia, "up");
  await expect.poll(noah.audible, { timeout: 10_000 }).toEqual([]);
  await expect(noah.getByTestId("remote-answer")).toContainText("Mia is up");
  await noah.look("ringing-answered-by-other");
  await closeRemoteAnswer(noah);
  await expectNotRinging(mia);
});

test("at 200% text and 320 dp, with a long label and 30 answers, the digits are whole and every control is in view", async ({
  stage,
}) => {
  const { mia, group } = await openOwnerPhone(stage, longGroupName);
  const crew = await addCrew(stage, group, 30);
  const alarm = await callAsPhone(
    mia,
    "putAlarm",
    buildAlarm(group, { label: longLabel }),
  );
  await stage.jumpTo(alarmTime);
  for (const [index, member] of crew.entries())
    await postResponse(member, alarm, index % 4 === 3 ? "dismissed" : "up");
  await expect(mia.getByTestId("ring-answer")).toHaveCount(30);
  await mia.look("ringing-full");

  await mia.setViewportSize({ width: 320, height: 640 });
  await mia.evaluate(() => window.simulator.setTextScale(2));

  const digits = mia.getByTestId("ring-time").getByText(/^07:0\d$/);
  await expect(digits).toBeInViewport({ ratio: 1 });
  expect(
    await digits.evaluate((text) => text.scrollWidth - text.clientWidth),
  ).toBe(0);
  for (const action of ["snooze", "up", "dismiss"])
    await expect(mia.getByTestId(`ring-${action}`)).toBeInViewport({
      ratio: 1,
    });
  await mia.getByTestId("ring-answer").last().scrollIntoViewIfNeeded();
  await expect(mia.getByTestId("ring-answer").last()).toBeInViewport();
});

test("a timer and a round that end together are answered one by one over the lock screen", async ({
  stage,
}) => {
  const { mia, group } = await openOwnerPhone(stage, "Study group");
  const rounds = { workSec: 1500, breakSec: 300, count: 4 };
  await startGroupCountdown(mia, group, {
    label: "Revision",
    durationSec: 6900,
    rounds,
  });
  await startGroupCountdown(mia, group, { label: "Pizza", durationSec: 1500 });
  await mia.device((device) => device.leave());

  await stage.jumpBy(1505_000);
  await expect(mia.getByTestId("ring-option")).toHaveCount(2);
  await mia.getByRole("radio", { name: "Revision" }).click();
  await expectRinging(mia, "Revision");
  await expect(mia.getByTestId("ring-status")).toHaveText(
    "Round 1 of 4 done. Take a break",
  );
  await mia.look("ringing-simultaneous");

  await answerRing(mia, "dismiss");
  await expectRinging(mia, "Pizza");
  await expect(mia.getByTestId("ring-time")).toHaveText(/^−\d:\d\d$/);
  await mia.look("ringing-timer");

  await answerRing(mia, "dismiss");
  await expectNotRinging(mia);
  await expect(mia.getByTestId("home-screen")).toBeVisible();
});

test("in landscape the time and every control are in view", async ({
  stage,
}) => {
  const { mia, group } = await openOwnerPhone(stage);
  await callAsPhone(
    mia,
    "putAlarm",
    buildAlarm(group, { responseMode: "together" }),
  );
  await mia.setViewportSize({ width: 780, height: 360 });

  await stage.jumpTo(alarmTime);

  for (const name of ["time", "snooze", "up", "dismiss", "note"])
    await expect(mia.getByTestId(`ring-${name}`)).toBeInViewport({ ratio: 1 });
});
