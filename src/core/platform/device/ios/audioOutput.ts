import { Vibration } from "react-native";
import Sound from "react-native-sound";

import { toFileUri } from "../fileUri";
import type { AudioOutput } from "../soundPlayer";
import { convertAlertSound, getBuiltinPath } from "./alertSounds";

/** On iOS each value is the delay before a vibration of fixed length. */
const vibrationPatternMs = [0, 1200];

export function createAudioOutput(): AudioOutput {
  // Loading a file activates the audio session. "Ambient" keeps that from interrupting other apps.
  Sound.setCategory("Ambient");
  return {
    category: "Playback",
    // react-native-sound parses the location as a URL.
    locate: (source) =>
      toFileUri(
        "builtin" in source
          ? getBuiltinPath(source.builtin)
          : source.path,
      ),
    async open(volume) {
      // With `mixWithOthers`, the library adds a Bluetooth option that is invalid for "Playback"
      // and ignores the error, which would leave the sound subject to silent mode.
      Sound.setCategory("Playback");
      return volume / 100;
    },
    close() {
      Sound.setActive(false);
      Sound.setCategory("Ambient");
    },
    prepare: convertAlertSound,
    vibrate(enabled) {
      if (enabled) Vibration.vibrate(vibrationPatternMs, true);
      else Vibration.cancel();
    },
  };
}
