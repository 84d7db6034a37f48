import { existsSync, readFileSync } from "node:fs";

export const players = new Map();
let session = {};

const isAudio = (file) =>
  existsSync(file) && readFileSync(file, "latin1").startsWith("RIFF");

export const heard = () =>
  [...players.values()].filter(({ playing }) => playing);

export const nativeSound = {
  getDirectories: () => ({}),
  setCategory: (category, mixes) => (session = { category, mixes }),
  prepare(name, key, _options, done) {
    const found = isAudio(name) || isAudio(`assets/sounds/${name}.wav`);
    if (found) players.set(key, { name, ...session });
    Promise.resolve().then(() => done(found ? null : { code: -1 }, {}));
  },
  setVolume: (key, volume) => Object.assign(players.get(key), { volume }),
  setLooping: (key, loops) => Object.assign(players.get(key), { loops }),
  play: (key, end) => Object.assign(players.get(key), { playing: true, end }),
  stop: (key) => Object.assign(players.get(key), { playing: false }),
  release: (key) => players.delete(key),
  addListener() {},
  removeListeners() {},
};
