import { deleteSound } from "../../../src/features/sounds/services/addSound";
import { until } from "../../core/ringing/scene";
import {
  addAlarm,
  createFamily,
  failEvery,
  setOffline,
} from "../../core/sync/scene";
import { addSoundFile, readAudioFixture, uploadAsSupporter } from "./support";

/** Anna has uploaded a sound, which the group's 07:00 alarm uses. Ben is not a supporter. */
async function createFixture(configureBen = (_ben) => undefined) {
  const family = await createFamily();
  configureBen(family.ben);
  const soundId = await uploadAsSupporter(family.anna, family.groupId);
  await addAlarm(family.anna, family.groupId, { soundId });
  return { ...family, soundId, path: `/files/sounds/${soundId}.wav` };
}

const getPlayingSounds = (phone) => phone.sounding().map(({ sound }) => sound);
const failDownloads = (phone) => failEvery(phone, "backend.downloadSound");

const corruptions = [
  ["missing", (files, path) => delete files[path]],
  ["empty", (files, path) => (files[path] = new Uint8Array())],
  ["corrupt", (files, path) => (files[path] = Buffer.from("<html>"))],
];

describe("a group sound", () => {
  it("rings offline for a member without the purchase", async () => {
    const { ben, path } = await createFixture();
    await setOffline(ben);
    ben.kill();
    await until(ben, "07:00:02");
    expect(getPlayingSounds(ben)).toEqual([path]);
  });

  it.each(corruptions)(
    "falls back to the default within 2 s when its cached file is %s",
    async (_, corrupt) => {
      const { ben, path } = await createFixture();
      await setOffline(ben);
      ben.kill();
      corrupt(ben.data.files, path);
      await until(ben, "07:00:02");
      expect(getPlayingSounds(ben)).toEqual(["sunrise"]);
    },
  );

  it.each(corruptions)(
    "is downloaded again at launch when its cached file is %s",
    async (_, corrupt) => {
      const { scene, ben, path } = await createFixture();
      const expectedSize = ben.data.files[path].length;
      corrupt(ben.data.files, path);
      await scene.restart(ben);
      expect(ben.data.files[path]).toHaveLength(expectedSize);
    },
  );

  it("falls back to the default while its download fails", async () => {
    const { ben } = await createFixture(failDownloads);
    await until(ben, "07:00:02");
    expect(getPlayingSounds(ben)).toEqual(["sunrise"]);
  });

  it("is downloaded by a retry after a failure", async () => {
    const { ben, path } = await createFixture(failDownloads);
    expect(ben.data.files).toEqual({});
    ben.app.fault = undefined;
    await until(ben, "07:00:02");
    expect(getPlayingSounds(ben)).toEqual([path]);
  });

  it("falls back to the default once it is deleted", async () => {
    const { anna, ben, groupId, soundId } = await createFixture();
    await deleteSound(anna.core, { id: soundId, groupId });
    await until(ben, "07:00:02");
    expect(getPlayingSounds(ben)).toEqual(["sunrise"]);
  });

  it("is removed from the phone of a member who leaves", async () => {
    const { ben, groupId, time } = await createFixture();
    await ben.core.sync.call("leaveGroup", { groupId });
    await time.settle();
    expect(ben.data.files).toEqual({});
  });
});

describe("an upload", () => {
  it("is refused without the purchase", async () => {
    const { ben, groupId } = await createFamily();
    await expect(addSoundFile(ben, groupId)).rejects.toMatchObject({
      code: "not_supporter",
    });
  });

  it.each([
    [
      "sound_too_large",
      { name: "large.wav", bytes: new Uint8Array(1_048_577) },
    ],
    ["sound_too_long", readAudioFixture("31s.wav")],
    [
      "sound_format",
      { name: "notes.mp3", bytes: new TextEncoder().encode("notes") },
    ],
  ])("that is refused as %s leaves no file", async (code, file) => {
    const { anna, groupId } = await createFamily();
    await expect(uploadAsSupporter(anna, groupId, file)).rejects.toMatchObject({
      code,
    });
    expect(anna.data.files).toEqual({});
  });
});
