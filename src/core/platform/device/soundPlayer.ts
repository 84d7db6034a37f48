import Sound from "react-native-sound";

import type { SoundSource } from "../../../models/Sound";
import type { SoundPlayer } from "../services";

/** What an OS does around react-native-sound. */
export interface AudioOutput {
  category: "Alarm" | "Playback";
  /** An absolute path, or the name of an Android raw resource. */
  locate(source: SoundSource): string;
  /** A sound is about to start at `volume`, from 0 to 100. Gives the factor for its player, from 0 to 1. */
  open(volume: number): Promise<number>;
  /** The last sound has ended. */
  close(): void;
  prepare(path: string): Promise<void>;
  vibrate(on: boolean): void;
}

export function createSoundPlayer(output: AudioOutput): SoundPlayer {
  const playing = new Set<Sound>();

  function load(source: SoundSource): Promise<Sound> {
    // Unless it mixes with others, any app that takes the audio focus pauses the ring.
    Sound.setCategory(output.category, true);
    return new Promise((resolve, reject) => {
      const sound: Sound = new Sound(output.locate(source), "", (error) =>
        error
          ? reject(new Error("The sound cannot be played"))
          : resolve(sound),
      );
    });
  }

  /** False if it had ended already. */
  function end(sound: Sound): boolean {
    if (!playing.delete(sound)) return false;
    sound.stop().release();
    if (playing.size === 0) output.close();
    return true;
  }

  return {
    async play(source, { volume, gain, loop, onEnd }) {
      const sound = await load(source);
      playing.add(sound);
      const factor = await output.open(volume).catch((error) => {
        end(sound);
        throw error;
      });
      sound.setVolume(factor * gain).setNumberOfLoops(loop ? -1 : 0);
      sound.play(() => {
        if (end(sound)) onEnd();
      });
      return {
        setGain: (next) => sound.setVolume(factor * next),
        stop: () => end(sound),
      };
    },
    async prepare(path) {
      await output.prepare(path);
      (await load({ path })).release();
    },
    vibrate: (on) => output.vibrate(on),
  };
}
