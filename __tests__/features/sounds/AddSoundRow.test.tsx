import { screen } from "@testing-library/react-native";

import { unlock } from "../../../src/features/profile/services/purchase";
import { groupLink } from "../../../src/models/routes";
import { createFamily } from "../../core/sync/scene";
import { showApp } from "../../support/screens";
import { readAudioFixture } from "./support";

const uploadTimeMs = 60_000;

/** Anna starts an upload on a slow backend, and presses Cancel before it ends. */
async function cancelUpload() {
  const { scene, anna, groupId, onServer } = await createFamily();
  await unlock(anna.core, "purchase");
  const { settle, advance, press } = await showApp(scene, anna);
  const pickFile = (name) => {
    anna.holder.fileToPick = readAudioFixture(name);
    return press("sound-upload");
  };

  await settle(() => anna.open(groupLink(groupId)));
  await press("group-sounds");
  await pickFile("tone.wav");
  scene.backend.switches.slow = true;
  await press("sound-name-save");
  expect(screen.getByRole("progressbar", { name: "Uploading" })).toBeTruthy();
  await press("sound-name-close");
  return { advance, pickFile, onServer };
}

describe("a cancelled upload", () => {
  it("leaves no sound in the group", async () => {
    const { advance, onServer } = await cancelUpload();
    await advance(uploadTimeMs);
    expect(onServer().sounds).toEqual({});
  });

  it("does not close the dialog of the next file when it ends", async () => {
    const { advance, pickFile } = await cancelUpload();
    await pickFile("30s.mp3");
    await advance(uploadTimeMs);
    expect(screen.getByTestId("sound-name-field")).toHaveDisplayValue("30s");
  });
});
