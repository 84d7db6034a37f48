import { goBack } from "./support/groups";
import { expect, type PhonePage, test } from "./support/stage";

async function openSettings(stage, phoneData?) {
  const phone: PhonePage = await stage.openPhone(phoneData);
  await phone.getByTestId("open-settings").click();
  return phone;
}

test("moving the volume slider plays a preview at the new volume", async ({
  stage,
}) => {
  const phone = await openSettings(stage);
  await phone.look("settings");

  await phone.getByTestId("setting-volume-less").click();
  await expect.poll(phone.audible, { intervals: [50] }).toEqual([75]);
  await phone.getByTestId("setting-volume").click();
  await expect(phone.getByTestId("setting-volume-value")).toContainText("50%");
});

test("an iPhone explains which settings the system overrides", async ({
  stage,
}) => {
  const phone = await openSettings(stage, { model: "ios" });

  await expect(
    phone.getByText("alarms usually ring at the ringer volume"),
  ).toBeVisible();
  await expect(phone.getByTestId("setting-defaultVibrate")).toContainText(
    "the phone's own setting usually applies",
  );
  await expect(phone.getByTestId("setting-stayConnected")).toHaveCount(0);
  await phone.look("settings-iphone");
});

test("Settings leads to About, Privacy and the licence texts", async ({
  stage,
}) => {
  const phone = await openSettings(stage);
  await phone
    .getByTestId("setting-stayConnected")
    .evaluate((row) => row.scrollIntoView({ block: "center" }));
  await phone.look("settings-notifications");

  await phone.getByTestId("open-about").click();
  await expect(phone.getByTestId("about")).toContainText(
    "GeoNames (CC BY 4.0)",
  );
  await phone.look("about");
  await goBack(phone, "about");

  await phone.getByTestId("open-privacy").click();
  await expect(phone.getByTestId("privacy")).toContainText(
    "deleted after 90 days",
  );
  await phone.look("privacy");
  await goBack(phone, "privacy");

  await phone.getByTestId("open-licences").click();
  await phone.look("licences");
  await phone.getByRole("button", { name: "Outfit, OFL-1.1" }).click();
  await expect(phone.getByTestId("licence-dialog")).toContainText(
    "SIL OPEN FONT LICENSE",
  );
  await phone.look("licence-text");
});
