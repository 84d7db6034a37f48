import {
  builtinSounds,
  defaultSound,
  type SoundSource,
} from "../../models/Sound";
import type { State } from "../../models/State";
import type { Files } from "../platform/files";

/** The default stands in for a sound whose file is not on the device. */
export function soundSource(
  state: State,
  soundId: string,
  files: Pick<Files, "soundPath">,
): SoundSource {
  const builtin = builtinSounds.find((name) => name === soundId);
  if (builtin) return { builtin };
  const fileKey = [state, ...Object.values(state.groups)]
    .map(({ sounds }) => sounds[soundId]?.fileKey)
    .find((key) => key && state.live.soundFiles.includes(key));
  return fileKey
    ? { path: files.soundPath(fileKey) }
    : { builtin: defaultSound };
}
