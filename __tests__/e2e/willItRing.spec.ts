import { addAlarm } from "./support/alarms";
import { longLabel } from "./support/groupFixtures";
import { answerRing, expectRinging } from "./support/ringing";
import { expect, test } from "./support/stage";

test("after a missed alarm, the user learns the cause, fixes it and hears a test ring", async ({
  stage,
}) => {
  const phone = await stage.openPhone();
  await addAlarm(phone, { time: "07:00", label: longLabel, days: [1, 2] });
  await phone.device((device) => device.core.work.settled());
  await phone.device((device) => device.setPermission("exactAlarms", false));
  await stage.jumpTo("2027-01-11T08:00+01:00");
  await phone.device((device) => device.open());

  await phone.getByTestId("notice-why").click();
  await expect(phone.getByTestId("ring-check-result")).toContainText(
    "Alarms may not wake you",
  );
  await expect(phone.getByTestId("recent-ring")).toContainText(
    "Missed: the app wasn't allowed to ring",
  );
  await phone.look("will-it-ring-refused");

  await phone.getByTestId("remedy-exactAlarms").click();
  await phone.getByRole("button", { name: "Allow", exact: true }).click();
  await expect(phone.getByTestId("ring-check-result")).toContainText(
    "This phone is ready to ring",
  );

  await phone.getByTestId("test-ring").click();
  await stage.jumpBy(10_000);
  await expectRinging(phone, "Test ring");
  await phone.look("ringing-test");
  await answerRing(phone, "dismiss");
  await expect(phone.getByTestId("recent-ring").first()).toContainText(
    "You stopped it",
  );
  await phone.look("will-it-ring-ready");
});

test("an iPhone lists what it cannot do", async ({ stage }) => {
  const phone = await stage.openPhone({ model: "ios" });

  await phone.getByTestId("alarms-will-it-ring").click();

  await expect(
    phone.getByRole("heading", { name: "What an iPhone can't do" }),
  ).toBeVisible();
  await phone.getByTestId("limit-powerOff").scrollIntoViewIfNeeded();
  await phone.look("will-it-ring-iphone");
});
