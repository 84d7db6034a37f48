import {
  addMember,
  buildAlarm,
  callAsPhone,
  longGroupName,
  openOwnerPhone,
  pickFile,
  seedGroup,
} from "./support/groupFixtures";
import { goBack } from "./support/groups";
import { expect, test } from "./support/stage";

function seedPersonalData(phone, group) {
  const alarm = {
    ...buildAlarm(group, { hour: 9, label: "Market" }),
    groupId: null,
    ownerProfileId: null,
    updatedBy: null,
    updatedAt: group.createdAt,
    version: 1,
    revision: 0,
  };
  return phone.device(
    ({ core }, row) =>
      core.store.save(({ alarms, worldClocks }) => {
        alarms[row.id] = row;
        worldClocks.push({
          id: core.newId(),
          zone: "Asia/Tokyo",
          cityLabel: "Osaka",
          order: 0,
        });
      }),
    alarm,
  );
}

test("check 11: an exported profile brings its name, groups, alarms and world clocks to another device", async ({
  stage,
}) => {
  const { mia, group } = await openOwnerPhone(stage);
  await seedPersonalData(mia, group);
  await mia.getByTestId("open-settings").click();
  await mia.getByTestId("profile-name").click();
  await mia.getByTestId("display-name-field").fill("Mia Müller");
  await mia.getByTestId("display-name-save").click();
  await mia.getByTestId("profile-export").click();
  await mia.getByTestId("question-confirm").click();
  const [download] = await Promise.all([
    mia.waitForEvent("download"),
    mia.getByTestId("system-content").getByRole("link").click(),
  ]);
  await mia.getByRole("button", { name: "Done" }).click();

  const tablet = await stage.openPhone();
  await tablet.getByTestId("open-settings").click();
  await pickFile(tablet, "profile-import", await download.path());
  await expect(tablet.getByTestId("question")).toContainText(
    "1 alarm, 0 saved timers and 1 world clock",
  );
  await tablet.look("profile-import");
  await tablet.getByTestId("question-confirm").click();

  await expect(tablet.getByTestId("profile-name")).toContainText("Mia Müller");
  await goBack(tablet, "settings");
  await expect(tablet.getByText("Market")).toBeVisible();
  await tablet.getByTestId("tab-WorldClock").click();
  await expect(tablet.getByText("Osaka")).toBeVisible();
  await tablet.getByTestId("tab-Groups").click();
  await expect(tablet.getByTestId("group-card")).toContainText(
    /Family.*1 member/,
  );
});

test("a corrupt profile file is refused before any confirmation", async ({
  stage,
}) => {
  const phone = await stage.openPhone();
  await phone.getByTestId("open-settings").click();
  await pickFile(phone, "profile-import", {
    name: "profile.json",
    mimeType: "application/json",
    buffer: Buffer.from('{"formatVersion": 1, "profi'),
  });
  await expect(
    phone.getByTestId("import-error").getByRole("heading"),
  ).toHaveText("This file isn't a valid profile");
  await phone.look("profile-import-refused");
  await expect(phone.getByTestId("question")).toBeHidden();
});

test("Restore moves a purchase to the profile on another phone", async ({
  stage,
}) => {
  const oldPhone = await stage.openPhone();
  await oldPhone.getByTestId("open-settings").click();
  await expect(oldPhone.getByTestId("supporter-purchase")).toContainText(
    "Unlock for €4.99",
  );
  await oldPhone.getByTestId("supporter-purchase").click();
  await expect(oldPhone.getByTestId("supporter-thanks")).toBeVisible();
  await expect(oldPhone.getByTestId("toast")).toContainText(
    "Sound uploads are unlocked",
  );

  const storeAccount = await oldPhone.device(({ data }) => data.storeAccount);
  const newPhone = await stage.openPhone({ storeAccount });
  await newPhone.getByTestId("open-settings").click();
  await newPhone.getByTestId("supporter-restore").click();
  await expect(newPhone.getByTestId("supporter-thanks")).toBeVisible();
  await newPhone.look("profile-supporter");
  await expect(oldPhone.getByTestId("supporter-restore")).toBeVisible();
});

test("deleting a profile passes a group to its admin and deletes a group without one", async ({
  stage,
}) => {
  const { mia, group } = await openOwnerPhone(stage);
  const crew = await seedGroup(mia, longGroupName);
  const noah = await addMember(stage, group, "Noah");
  await noah.call("joinGroup", { code: crew.inviteCode });
  await callAsPhone(mia, "setRole", {
    groupId: group.id,
    profileId: noah.id,
    role: "admin",
  });
  await seedPersonalData(mia, group);

  await mia.getByTestId("open-settings").click();
  await mia.getByTestId("profile-delete").click();
  const question = mia.getByTestId("question");
  await expect(question).toContainText(`will be deleted: ${longGroupName}.`);
  await expect(question).toContainText("Family passes to Noah.");
  await mia.look("profile-delete");
  await mia.getByTestId("question-confirm").click();
  await expect(mia.getByTestId("profile-name")).not.toContainText("Mia");

  const reply = await noah.call("sync", {});
  expect(reply.changes).toMatchObject([
    { group: { id: group.id, ownerId: noah.id } },
  ]);
  expect(JSON.stringify(reply)).not.toContain('"Mia"');
  await goBack(mia, "settings");
  await expect(mia.getByText("Market")).toBeVisible();
});
