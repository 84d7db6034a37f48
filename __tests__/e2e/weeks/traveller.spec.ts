import {
  addAlarm,
  fillAlarmForm,
  getAlarmRow,
  openAlarm,
  saveAlarmForm,
} from "../support/alarms";
import { goBack } from "../support/groups";
import { answerRing } from "../support/ringing";
import { expect, test } from "../support/stage";
import { expectNextRing } from "./support";

test.use({ beginning: "2027-01-11T20:00+01:00" });

test("week: traveller", async ({ stage }) => {
  const phone = await stage.openPhone();
  const days = [1, 2, 3, 4, 5];
  await addAlarm(phone, { label: "Wake up", days });
  await phone.getByTestId("add-alarm").click();
  await fillAlarmForm(phone, { time: "09:00", label: "Stand-up", days });
  await phone.getByTestId("alarm-more").click();
  await phone.getByTestId("alarm-pin-zone").click();
  await saveAlarmForm(phone);

  const pinnedRow = getAlarmRow(phone, "Stand-up");
  const setZone = (zone) =>
    phone.device((device, zoneId) => device.setZone(zoneId), zone);

  async function dismissNextRing(instant, title) {
    await expectNextRing(stage, phone, instant, title);
    await answerRing(phone, "dismiss");
  }

  await test.step("in Delhi, only the pinned alarm moves", async () => {
    await setZone("Asia/Kolkata");
    await expect(pinnedRow).toContainText(/Tue 13:30.*Tue 09:00 Berlin/);
    await dismissNextRing("2027-01-12T07:00+05:30", "Wake up");
    await dismissNextRing("2027-01-12T13:30+05:30", "Stand-up");
  });

  await test.step("in Tokyo, it moves again", async () => {
    await setZone("Asia/Tokyo");
    await expect(pinnedRow).toContainText(/Wed 17:00.*Wed 09:00 Berlin/);
    await dismissNextRing("2027-01-13T07:00+09:00", "Wake up");
    await dismissNextRing("2027-01-13T17:00+09:00", "Stand-up");
  });

  await test.step("across the date line, Wednesday's 07:00 rings again", async () => {
    await setZone("Pacific/Honolulu");
    await dismissNextRing("2027-01-13T07:00-10:00", "Wake up");
  });

  await test.step("the pinned alarm is edited and skipped in Honolulu's time", async () => {
    await openAlarm(phone, "Stand-up");
    await expect(phone.getByTestId("alarm-edit-time")).toContainText(
      /09:00.*Berlin time.*Wed 22:00 your time/,
    );
    await phone.look("week-traveller-editor");
    await phone.getByTestId("skip-me").click();
    await goBack(phone, "alarm-edit");
    await expect(pinnedRow).toContainText(
      /Thu 22:00.*Sun–Thu.*Fri 09:00 Berlin.*Skips Wed, Jan 13/,
    );
  });

  await test.step("the ring history explains the times of earlier zones", async () => {
    await phone.getByTestId("alarms-will-it-ring").click();
    const rows = phone.getByTestId("recent-ring");
    await expect(rows.first()).toHaveText(
      /Today 07:00 · Wake up.*You stopped it$/,
    );
    await expect(rows.last()).toContainText(
      /Mon, Jan 11, 15:30 · Wake up.*Set for 07:00 in another time zone/,
    );
    await rows.last().scrollIntoViewIfNeeded();
    await phone.look("week-traveller-history");
  });
});
