import "./support/ios";

import * as fs from "node:fs";
import { dirname } from "node:path";

import { Vibration } from "react-native";

import { deleteOrphanedAlertSounds } from "../../../../../src/core/platform/device/ios/alertSounds";
import { buildRingEntry } from "../support/buildRingEntry";
import { players } from "../support/nativeSound";
import { services } from "./support/adapters";
import { alertSoundDirectory } from "./support/ios";
import { alarmKit } from "./support/nativeAlarmKit";
import { audioSession, nativeSoundConverter } from "./support/nativeSound";

const { sound, files, scheduler } = services;
const playOptions = { volume: 50, gain: 0.5, loop: true, onEnd() {} };

function writeSoundFile(fileKey, content = "RIFF") {
  const path = files.soundPath(fileKey);
  fs.mkdirSync(dirname(path), { recursive: true });
  fs.writeFileSync(path, content);
  return path;
}

beforeEach(() => fs.rmSync(alertSoundDirectory, { recursive: true, force: true }));

test("a built-in sound loops at the volume multiplied by the gain", async () => {
  const playback = await sound.play({ builtin: "harp" }, playOptions);
  expect([...players.values()]).toMatchObject([
    { path: expect.stringMatching(/harp\.wav$/), playing: true, volume: 0.25, loopCount: -1 },
  ]);
  playback.stop();
});

test("playback uses the audio category that ignores silent mode", async () => {
  const playback = await sound.play({ builtin: "harp" }, playOptions);
  expect(audioSession.category).toBe("Playback");
  playback.stop();
});

test("the audio session is released after playback", async () => {
  const playback = await sound.play({ builtin: "harp" }, playOptions);
  playback.stop();
  expect(audioSession).toEqual({ category: "Ambient", isActive: false });
});

test("prepare converts a sound once, to less than 30 s in Library/Sounds", async () => {
  const path = writeSoundFile("song.mp3");
  await sound.prepare(path);
  await sound.prepare(path);
  expect(nativeSoundConverter.convertSound.mock.calls).toEqual([
    [path, `${alertSoundDirectory}/song.mp3.wav`, 29.5],
  ]);
});

test("prepare rejects a file that iOS cannot decode", async () => {
  const path = writeSoundFile("song.ogg", "OggS");
  await expect(sound.prepare(path)).rejects.toThrow("Unsupported file type");
});

test("a ring uses the converted copy of its sound", async () => {
  const path = writeSoundFile("song.mp3");
  await sound.prepare(path);
  await scheduler.add(buildRingEntry("a", { sound: { path } }));
  expect(alarmKit.alarms.get("a").soundName).toBe("song.mp3.wav");
});

test("a ring whose sound has no converted copy uses the default sound", async () => {
  const path = writeSoundFile("song.ogg", "OggS");
  await scheduler.add(buildRingEntry("a", { sound: { path } }));
  expect(alarmKit.alarms.get("a").soundName).toBe("sunrise.wav");
});

test("only the copy of a deleted sound is deleted", async () => {
  const deletedPath = writeSoundFile("deleted.mp3");
  await sound.prepare(deletedPath);
  await sound.prepare(writeSoundFile("song.mp3"));
  await files.remove(deletedPath);
  await deleteOrphanedAlertSounds();
  expect(fs.readdirSync(alertSoundDirectory)).toEqual(["song.mp3.wav"]);
});

test("a built-in sound is extended to the length of a notification sound", async () => {
  await scheduler.add(buildRingEntry("a", { sound: { builtin: "harp" } }));
  expect(nativeSoundConverter.convertSound.mock.calls).toEqual([
    [expect.stringMatching(/assets\/sounds\/harp\.wav$/), `${alertSoundDirectory}/harp.wav`, 29.5],
  ]);
});

test("a ring uses the bundled file if a built-in sound cannot be converted", async () => {
  nativeSoundConverter.convertSound.mockRejectedValueOnce(new Error("No space left on device"));
  await scheduler.add(buildRingEntry("a", { sound: { builtin: "harp" } }));
  expect(alarmKit.alarms.get("a").soundName).toBe("harp.wav");
});

test("the copy of a built-in sound is not deleted as an orphan", async () => {
  await scheduler.add(buildRingEntry("a", { sound: { builtin: "harp" } }));
  await deleteOrphanedAlertSounds();
  expect(fs.readdirSync(alertSoundDirectory)).toEqual(["harp.wav"]);
});

test("vibration repeats until it is turned off", () => {
  sound.vibrate(true);
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
  sound.vibrate(false);
  expect(Vibration.cancel).toHaveBeenCalledTimes(1);
});
