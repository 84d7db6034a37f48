import {
  fillAlarmForm,
  getAlarmRow,
  openAlarm,
  saveAlarmForm,
} from "../support/alarms";
import {
  buildAlarm,
  callAsPhone,
  openMemberPhone,
  openOwnerPhone,
} from "../support/groupFixtures";
import { goBack, openGroup } from "../support/groups";
import { answerRing } from "../support/ringing";
import { expect, test } from "../support/stage";
import { expectNextRing } from "./support";

test.use({ beginning: "2027-01-14T21:00+01:00" });

test("week: family", async ({ stage }) => {
  const { mia: parent, group } = await openOwnerPhone(stage);
  const child = await openMemberPhone(stage, group);
  await callAsPhone(parent, "putAlarm", buildAlarm(group));
  for (const phone of [parent, child])
    await expect(getAlarmRow(phone)).toContainText("2 of 2 armed");

  await test.step("the parent sees that the new time has not reached the child", async () => {
    await child.device((phone) => phone.setAirplane(true));
    await openAlarm(parent, "School");
    await fillAlarmForm(parent, { time: "06:30" });
    await saveAlarmForm(parent);
    await expect(getAlarmRow(parent)).toContainText(
      /06:30.*1 of 2 armed.*Old version: Noah/,
    );
  });

  await test.step("the child wakes at the old time, which the parent sees after the reconnect", async () => {
    await expectNextRing(stage, parent, "2027-01-15T06:30+01:00", "School");
    await answerRing(parent, "up");
    await expectNextRing(stage, child, "2027-01-15T07:00+01:00", "School");
    await answerRing(child, "up");
    await expect(getAlarmRow(parent)).toContainText("Not heard from: Noah");
    await child.device((phone) => phone.setAirplane(false));
    await expect(getAlarmRow(parent)).toContainText("2 of 2 up");
  });

  await test.step("the holiday pause reaches the child and ends by itself", async () => {
    await openAlarm(parent, "School");
    await parent.getByTestId("pause-everyone").click();
    await parent.pick("2027-01-25");
    await goBack(parent, "alarm-edit");
    await openGroup(child, "Family");
    await expect(child.getByTestId("group-detail")).toContainText(
      /Paused for everyone until Mon, Jan 25.*Mia paused School until Mon, Jan 25/,
    );
    await child.look("week-family-paused");

    await expectNextRing(stage, child, "2027-01-25T06:30+01:00", "School");
    await answerRing(parent, "up");
    await expect(getAlarmRow(parent)).not.toContainText("Paused");
  });
});
