import { readFileSync } from "node:fs";

import { saveAlarmForm } from "./support/alarms";
import {
  longGroupName,
  openMemberPhone,
  openOwnerPhone,
  pickFile,
} from "./support/groupFixtures";
import { openGroup } from "./support/groups";
import { expect, test } from "./support/stage";

const fixtureDirectory = "server/test/fixtures/audio";

async function openGroupSounds(phone, group) {
  await openGroup(phone, group.name);
  await phone.getByTestId("group-sounds").click();
}

async function openSoundsAsSupporter(stage, groupName?) {
  const { mia, group } = await openOwnerPhone(stage, groupName);
  await openGroupSounds(mia, group);
  await mia.getByTestId("unlock-purchase").click();
  return { mia, group };
}

test("check 9: a non-supporter has no upload action and plays a supporter's sound", async ({
  stage,
}) => {
  const soundName = "Grandmother's rooster at the garden gate";
  const { mia, group } = await openSoundsAsSupporter(stage, longGroupName);
  await pickFile(mia, "sound-upload", `${fixtureDirectory}/30s.mp3`);
  await mia.getByTestId("sound-name-field").fill(soundName);
  await mia.look("sound-upload");
  await mia.getByTestId("sound-name-save").click();
  await expect(mia.getByTestId("sound-name")).toBeHidden();
  await mia.look("sounds-supporter");

  const noah = await openMemberPhone(stage, group);
  await openGroupSounds(noah, group);
  await expect(noah.getByTestId("unlock-prompt")).toBeVisible();
  await expect(noah.getByTestId("sound-upload")).toHaveCount(0);
  const soundRow = noah.getByRole("switch", { name: soundName });
  await expect(soundRow).toHaveText(/Mia$/);
  await soundRow.click();
  await expect.poll(noah.audible).toEqual([80]);
  expect(await noah.device((phone) => phone.sounding()[0].sound)).toMatch(
    /\.mp3$/,
  );
  await noah.look("sounds-locked");
});

test("check 10: a 2 MB upload is refused with a size message", async ({
  stage,
}) => {
  const { mia } = await openSoundsAsSupporter(stage);
  const buffer = Buffer.concat(
    [readFileSync(`${fixtureDirectory}/tone.wav`)],
    2 * 1024 * 1024,
  );
  await pickFile(mia, "sound-upload", {
    name: "large.wav",
    mimeType: "audio/wav",
    buffer,
  });
  await expect(mia.getByTestId("toast")).toHaveText(
    "This file is too large. Choose one of up to 1 MB.",
  );
  await expect(mia.getByTestId("sound-name")).toBeHidden();
  await expect(mia.getByTestId("sound-delete")).toHaveCount(0);
});

test("the server refuses a 31-second upload with a duration message", async ({
  stage,
}) => {
  const { mia } = await openSoundsAsSupporter(stage);
  await pickFile(mia, "sound-upload", `${fixtureDirectory}/31s.ogg`);
  await mia.getByTestId("sound-name-save").click();
  await expect(mia.getByTestId("sound-name")).toContainText(
    "Choose one of up to 30 seconds.",
  );
  await mia.look("sound-upload-refused");
});

test("a personal sound is added to an alarm and deleted, offline and without the purchase", async ({
  stage,
}) => {
  const phone = await stage.openPhone({ airplane: true });
  await phone.getByTestId("add-alarm").click();
  await phone.getByTestId("sound-row").click();
  await pickFile(phone, "sound-add", `${fixtureDirectory}/tone.wav`);
  await phone.getByTestId("sound-name-save").click();
  await expect(phone.getByRole("radio", { name: "tone" })).toBeChecked();
  await phone.look("sound-chooser");
  await phone.getByTestId("sound-chooser-close").click();
  await expect(phone.getByTestId("sound-row")).toContainText("tone");
  await saveAlarmForm(phone);

  await phone.getByTestId("open-settings").click();
  await phone.getByTestId("open-sounds").click();
  await phone.look("sounds-personal");
  await phone.getByTestId("sound-delete").click();
  await phone.getByTestId("question-confirm").click();
  await expect(phone.getByRole("switch", { name: "tone" })).toBeHidden();
});
