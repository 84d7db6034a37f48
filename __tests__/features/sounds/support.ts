import { readFileSync } from "node:fs";

import { unlock } from "../../../src/features/profile/services/purchase";
import {
  addSound,
  discardSound,
  pickSound,
} from "../../../src/features/sounds/services/addSound";

export const readAudioFixture = (name) => ({
  name,
  bytes: new Uint8Array(readFileSync(`server/test/fixtures/audio/${name}`)),
});

/** Uploads `file` to the group, or with a null `groupId` adds it as a personal sound. Returns the sound's id. */
export async function addSoundFile(
  phone,
  groupId,
  file = readAudioFixture("tone.wav"),
) {
  phone.holder.fileToPick = file;
  const picked = await pickSound(phone.core, groupId);
  try {
    await addSound(phone.core, picked);
  } finally {
    await discardSound(phone.core, picked.file);
    await phone.time.settle();
  }
  return picked.id;
}

export async function uploadAsSupporter(phone, groupId, file?) {
  await unlock(phone.core, "purchase");
  return addSoundFile(phone, groupId, file);
}
