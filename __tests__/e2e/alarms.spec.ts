import {
  addAlarm,
  fillAlarmForm,
  getAlarmRow,
  openAlarm,
  saveAlarmForm,
  selectOption,
} from "./support/alarms";
import { longLabel } from "./support/groupFixtures";
import { answerRing } from "./support/ringing";
import { expect, test } from "./support/stage";

const weekdays = [1, 2, 3, 4, 5];

test("check 1: a fresh install creates a profile and shows the empty Alarms screen, with no sign-up form", async ({
  stage,
}) => {
  const phone = await stage.openPhone({
    permissions: {
      notifications: false,
      exactAlarms: true,
      fullScreen: true,
      background: true,
    },
  });
  await phone
    .getByTestId("system-dialog")
    .getByRole("button", { name: "Allow", exact: true })
    .click();

  await expect(phone.getByText("No alarms yet")).toBeVisible();
  await expect(phone.getByRole("button", { name: "Add alarm" })).toBeVisible();
  await expect(phone.getByTestId("permission-card")).toBeHidden();
  await expect(phone.getByRole("textbox")).toHaveCount(0);
  await expect
    .poll(() => phone.device(({ data }) => data.keystore))
    .toMatchObject({
      profileId: expect.any(String),
      token: expect.any(String),
    });
  await phone.look("alarms-empty");
});

test("check 2: a 07:00 weekday alarm is listed with Mon–Fri", async ({
  stage,
}) => {
  const phone = await stage.openPhone();
  await phone.getByTestId("add-alarm").click();
  await fillAlarmForm(phone, { time: "07:00", days: weekdays });
  await phone.look("alarm-edit-new");
  await stage.jumpTo("2027-01-11T23:40+01:00");
  await saveAlarmForm(phone);

  await expect(phone.getByTestId("toast")).toHaveText("Rings in 7 h 20 min");
  await expect(getAlarmRow(phone)).toContainText(/07:00.*Mon–Fri/);
  await expect(getAlarmRow(phone).getByRole("switch")).toBeChecked();
});

test("a swipe that is taken back neither deletes nor opens the alarm", async ({
  stage,
}) => {
  const phone = await stage.openPhone();
  await addAlarm(phone, { label: "Gym" });

  const { x, y, width, height } = await getAlarmRow(phone).boundingBox();
  await phone.mouse.move(x + width - 100, y + height / 2);
  await phone.mouse.down();
  await phone.mouse.move(x + width - 250, y + height / 2, { steps: 10 });
  await phone.mouse.move(x + width - 130, y + height / 2, { steps: 10 });
  await phone.mouse.up();

  // The switch takes a tap only if the row has closed and no editor covers it.
  await getAlarmRow(phone, "Gym").getByRole("switch").click();
  await expect(getAlarmRow(phone, "Gym").getByRole("switch")).not.toBeChecked();
});

test("a swipe deletes an alarm, and Undo restores it", async ({ stage }) => {
  const phone = await stage.openPhone();
  await addAlarm(phone, { label: "Gym" });

  const { x, y, width, height } = await getAlarmRow(phone).boundingBox();
  await phone.mouse.move(x + width - 100, y + height / 2);
  await phone.mouse.down();
  await phone.mouse.move(x + 10, y + height / 2, { steps: 10 });
  await phone.mouse.up();
  await expect(phone.getByText("No alarms yet")).toBeVisible();

  await phone.getByTestId("undo").click();
  await expect(getAlarmRow(phone, "Gym")).toBeVisible();
});

test("the list shows a date, a shift rotation, a pinned zone and a pause set under More options", async ({
  stage,
}) => {
  const phone = await stage.openPhone({ locale: "en-US", uses24h: false });

  await phone.getByTestId("add-alarm").click();
  await fillAlarmForm(phone, { time: "05:00", label: "Call Aiko" });
  await phone.getByTestId("alarm-more").click();
  await selectOption(phone, "alarm-schedule", "date");
  await phone.getByTestId("alarm-date").click();
  await phone.pick("2027-02-01");
  await phone.getByTestId("alarm-pin-zone").click();
  await phone.getByTestId("zone-row").click();
  await phone.getByTestId("city-query").fill("Tokyo");
  await phone
    .getByTestId("city-result")
    .filter({ hasText: "Tokyo" })
    .first()
    .click();
  await saveAlarmForm(phone);

  await phone.getByTestId("add-alarm").click();
  await fillAlarmForm(phone, { time: "12:30", label: longLabel });
  await phone.getByTestId("alarm-more").click();
  await selectOption(phone, "alarm-schedule", "rotation");
  await phone.getByTestId("rotation-daysOff-less").click();
  await saveAlarmForm(phone);
  await stage.jumpBy(10_000);

  await openAlarm(phone, longLabel);
  await phone.getByTestId("pause-me").click();
  await phone.pick("2027-01-18");
  await phone.getByText("These take effect at once").scrollIntoViewIfNeeded();
  await phone.look("alarm-edit-more");
  await phone.getByTestId("back").click();

  await expect(getAlarmRow(phone)).toContainText([
    /12:30.*PM.*Shifts: 4 on, 3 off.*Paused until Mon, Jan 18/,
    /Sun 9:00.*PM.*Call Aiko.*Sun, Jan 31.*Mon 5:00.AM Tokyo/,
  ]);
  await phone.look("alarms-personal");
});

test("a pending snooze is listed and can be ended", async ({ stage }) => {
  const phone = await stage.openPhone();
  await addAlarm(phone, { days: weekdays });
  await stage.jumpTo("2027-01-11T07:00+01:00");
  await answerRing(phone, "snooze");

  await expect(getAlarmRow(phone)).toContainText("Snoozed until 07:10");
  await phone.look("alarms-snoozed");
  await phone.getByTestId("end-snooze").click();

  await expect(getAlarmRow(phone)).not.toContainText("Snoozed");
  await expect
    .poll(() =>
      phone.device(
        (device) => device.armed().find(({ kind }) => kind === "ring").at,
      ),
    )
    .toBe(Date.parse("2027-01-12T07:00+01:00"));
});

test("the permission card stays until each permission is granted in the system settings", async ({
  stage,
}) => {
  const phone = await stage.openPhone({
    permissions: {
      notifications: true,
      exactAlarms: false,
      fullScreen: false,
      background: true,
    },
  });
  await addAlarm(phone, { days: weekdays });
  await stage.jumpBy(10_000);
  await expect(getAlarmRow(phone)).toContainText("May not ring");
  await phone.look("alarms-permissions");

  for (const permission of ["fullScreen", "exactAlarms"]) {
    await phone.getByTestId(`allow-${permission}`).click();
    await phone
      .getByTestId("system-dialog")
      .getByRole("button", { name: "Allow" })
      .click();
  }

  await expect(phone.getByTestId("permission-card")).toBeHidden();
  await expect(getAlarmRow(phone)).not.toContainText("May not ring");
});
