import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { nativeSound as androidSound, players } from "../../support/nativeSound";

export const audioSession = { category: "SoloAmbient", isActive: false };

const isDecodable = (path) =>
  existsSync(path) && readFileSync(path, "latin1").startsWith("RIFF");

/** react-native-sound's iOS module, after RNSound.mm. */
export const nativeSound = {
  ...androidSound,
  setCategory(category, mixWithOthers) {
    // With `mixWithOthers` the library adds AllowBluetooth, which only recording categories accept.
    if (!mixWithOthers) audioSession.category = category;
  },
  setActive: (isActive) => Object.assign(audioSession, { isActive }),
  prepare(url, key, _options, callback) {
    const path = fileURLToPath(url);
    const error = isDecodable(path) ? null : { code: -1 };
    if (!error) players.set(key, { path });
    Promise.resolve().then(() => callback(error, {}));
  },
  play(key, callback) {
    audioSession.isActive = true;
    androidSound.play(key, callback);
  },
  setNumberOfLoops: (key, loopCount) => Object.assign(players.get(key), { loopCount }),
};

export const nativeSoundConverter = {
  convertSound: jest.fn(async (inputPath, outputPath) => {
    if (!isDecodable(inputPath)) throw new Error("Unsupported file type");
    writeFileSync(outputPath, "RIFF");
  }),
};
