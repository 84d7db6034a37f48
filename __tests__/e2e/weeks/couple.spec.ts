import { addAlarm, getAlarmRow } from "../support/alarms";
import {
  buildAlarm,
  callAsPhone,
  openOwnerPhone,
} from "../support/groupFixtures";
import { enterCode, goBack } from "../support/groups";
import { answerRing } from "../support/ringing";
import { expect, test } from "../support/stage";
import { expectNextRing } from "./support";

// New York changes from UTC−5 to UTC−4 on Sunday 14 March. Berlin stays at UTC+1.
test.use({ beginning: "2027-03-08T06:00+01:00" });

test("week: couple", async ({ stage }) => {
  const { mia, group } = await openOwnerPhone(stage, "Us two");
  await callAsPhone(
    mia,
    "putAlarm",
    buildAlarm(group, { label: "Good morning", repeatDays: [1] }),
  );
  const noah = await stage.openPhone({ zone: "America/New_York" });
  await enterCode(noah, group.inviteCode);
  await noah.getByTestId("my-name").fill("Noah");
  await noah.getByTestId("quiet-hours").click();
  await noah.getByTestId("join-confirm").click();
  await goBack(noah, "group-detail");
  await noah.getByTestId("tab-Alarms").click();

  await test.step("a Berlin-time alarm in Noah's quiet hours waits for his yes", async () => {
    await addAlarm(mia, {
      time: "11:30",
      label: "Call",
      days: [1],
      group: "Us two",
      zoneMode: "group",
    });
    await expect(getAlarmRow(mia, "Call")).toContainText(
      /1 of 2 armed.*Not accepted yet: Noah/,
    );
    await expect(noah.getByTestId("held-alarm")).toContainText(
      "Call, Today 05:30",
    );
    await noah.getByTestId("held-yes").click();
    await expect(getAlarmRow(mia, "Call")).toContainText("2 of 2 armed");
  });

  await test.step("after her 07:00, Mia sees when Noah's is due", async () => {
    await stage.jumpTo("2027-03-08T07:00+01:00");
    await answerRing(mia, "up");
    await getAlarmRow(mia, "Good morning").getByTestId("roster-line").click();
    await expect(mia.getByTestId("roster-member").first()).toContainText(
      /Noah.*Not due yet.*Today 13:00 your time/,
    );
    await mia.look("week-couple-roster");
    await mia.device((phone) => phone.powerOff());
  });

  await test.step("the DST change moves only the Berlin-time alarm", async () => {
    const expectedRings = [
      ["2027-03-08T05:30-05:00", "Call"],
      ["2027-03-08T07:00-05:00", "Good morning"],
      ["2027-03-15T06:30-04:00", "Call"],
      ["2027-03-15T07:00-04:00", "Good morning"],
    ];
    for (const [instant, title] of expectedRings) {
      await expectNextRing(stage, noah, instant, title);
      await answerRing(noah, "up");
    }
    await expect(noah.getByTestId("alarm-time")).toHaveText(["06:30", "07:00"]);
  });
});
