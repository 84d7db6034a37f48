import { writeFileSync } from "node:fs";
import path from "node:path";

import { services } from "./support/adapters";
import { native } from "./support/android";
import { root } from "./support/nativeFs";
import { heard, players } from "./support/nativeSound";

const { takeAlarmStream, releaseAlarmStream } = native.RingingAndroid;
const onEnd = jest.fn();
const play = (source, options = {}) =>
  services.sound.play(source, {
    volume: 70,
    gain: 1,
    loop: true,
    onEnd,
    ...options,
  });

test("a ring loops on the alarm stream at its volume, and gives the stream back", async () => {
  const playback = await play({ builtin: "harp" }, { gain: 0.1 });
  expect(heard()).toMatchObject([
    { name: "harp", category: "Alarm", mixes: true, loops: true, volume: 0.1 },
  ]);
  expect(takeAlarmStream).toHaveBeenCalledWith(70);
  playback.setGain(0.5);
  expect(heard()[0].volume).toBe(0.5);

  playback.stop();
  playback.stop();
  playback.setGain(1);
  expect(players.size).toBe(0);
  expect(releaseAlarmStream).toHaveBeenCalledTimes(1);
  expect(onEnd).not.toHaveBeenCalled();
});

test("a preview that ends during a ring leaves the stream to the ring", async () => {
  await play({ builtin: "chimes" }, { loop: false });
  const ring = await play({ builtin: "harp" });
  heard()[0].end(true);
  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(releaseAlarmStream).not.toHaveBeenCalled();
  ring.stop();
  expect(releaseAlarmStream).toHaveBeenCalledTimes(1);
});

test("volume 0 is silent, though the stream cannot be", async () => {
  const playback = await play({ builtin: "harp" }, { volume: 0 });
  expect(heard()[0].volume).toBe(0);
  playback.stop();
});

test("it rings even if the stream's volume cannot be set", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  takeAlarmStream.mockRejectedValueOnce(new Error("SecurityException"));
  const playback = await play({ builtin: "harp" });
  expect(heard()).toHaveLength(1);
  playback.stop();
});

test("a missing or corrupt file is refused before the stream is touched", async () => {
  writeFileSync(`${root}/text.mp3`, "not audio");
  await expect(play({ path: `${root}/gone.mp3` })).rejects.toThrow(
    "cannot be played",
  );
  await expect(services.sound.prepare(`${root}/text.mp3`)).rejects.toThrow(
    "cannot be played",
  );
  expect(takeAlarmStream).not.toHaveBeenCalled();
});

test("preparing a good file keeps no player", async () => {
  await services.sound.prepare(path.resolve("assets/sounds/harp.wav"));
  expect(players.size).toBe(0);
});
