import { addCrew, postResponse, putReport } from "./support/crew";
import {
  addMember,
  buildAlarm,
  callAsPhone,
  longDisplayName,
  longGroupName,
  longLabel,
  openOwnerPhone,
} from "./support/groupFixtures";
import { answerRing } from "./support/ringing";
import { expect, test } from "./support/stage";

test("the lead of 50 members sees who is not armed before the alarm, and who is not up after it", async ({
  stage,
}) => {
  const { mia, group } = await openOwnerPhone(stage, longGroupName);
  const muted = await addMember(stage, group, longDisplayName);
  // The first member never reports or responds.
  const [, outdated, optedOut, snoozed, stopped, ...others] = await addCrew(
    stage,
    group,
    48,
  );
  const alarm = await callAsPhone(
    mia,
    "putAlarm",
    buildAlarm(group, { label: longLabel }),
  );
  await putReport(muted, alarm, { blocker: "muted" });
  await putReport(outdated, alarm, { armedThrough: 0 });
  await optedOut.call("putChoice", {
    groupId: group.id,
    alarmId: alarm.id,
    ringsForMe: false,
  });
  for (const member of [snoozed, stopped, ...others])
    await putReport(member, alarm);
  const rows = mia.getByTestId("roster-member");

  await expect(mia.getByTestId("roster-line")).toContainText("46 of 50 armed");
  await mia.look("roster-line");
  await mia.getByTestId("roster-line").click();
  await expect(rows.first()).toContainText("Alarm volume is 0");
  await expect(rows).toContainText([
    "Can't ring",
    "Old version",
    "Not heard from",
    "Opted out",
    "Armed",
  ]);
  await mia.look("roster-next");

  await stage.jumpTo("2027-01-11T07:00+01:00");
  await answerRing(mia, "up");
  await postResponse(muted, alarm, "missed");
  await postResponse(snoozed, alarm, "snoozed");
  await postResponse(stopped, alarm, "dismissed");
  for (const member of [outdated, ...others])
    await postResponse(member, alarm, "up");

  await expect(mia.getByTestId("roster-summary")).toHaveText("45 of 50 up");
  await expect(rows).toContainText([
    "Missed",
    "Not heard from",
    "Snoozed",
    "Stopped",
    "Opted out",
    "Up",
  ]);
  await mia.look("roster-last");

  await mia.getByTestId("roster-next").click();
  await expect(mia.getByTestId("roster-summary")).toHaveText("46 of 50 armed");
});

test("offline, the roster of an alarm that is off explains both", async ({
  stage,
}) => {
  const { mia, group } = await openOwnerPhone(stage);
  const alarm = await callAsPhone(mia, "putAlarm", buildAlarm(group));
  await mia.getByTestId("roster-line").click();
  await callAsPhone(mia, "putAlarm", {
    ...alarm,
    enabled: false,
    expectedVersion: alarm.version,
  });

  await mia.device((device) => device.setAirplane(true));

  await expect(mia.getByTestId("roster-screen")).toContainText(
    "No ring is coming up",
  );
  await expect(
    mia.getByTestId("roster-screen").getByTestId("offline-banner"),
  ).toBeVisible();
  await mia.look("roster-empty-offline");
});
