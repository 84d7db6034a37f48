import * as fs from "@dr.pogodin/react-native-fs";

import {
  type BuiltinSound,
  builtinSounds,
  defaultSound,
  type SoundSource,
} from "../../../../models/Sound";
import NativeSoundConverter from "../../native/NativeIosSoundConverter";
import { createFiles } from "../files";

/** AlarmKit and notifications load a sound only from the app bundle or this directory. */
const outputDirectory = `${fs.LibraryDirectoryPath}/Sounds`;

/** iOS replaces a sound of 30 s or more with its default tone. */
const maxSeconds = 29.5;

function getBuiltinFileName(sound: BuiltinSound): string {
  return `${sound}.wav`;
}

export function getBuiltinPath(sound: BuiltinSound): string {
  return `${fs.MainBundlePath}/${getBuiltinFileName(sound)}`;
}

function getConvertedFileName(inputPath: string): string {
  return `${inputPath.slice(inputPath.lastIndexOf("/") + 1)}.wav`;
}

/** A notification plays its file once, so the copy repeats a short sound for up to `maxSeconds`. */
async function convertIfMissing(inputPath: string, outputFileName: string) {
  const outputPath = `${outputDirectory}/${outputFileName}`;
  if (await fs.exists(outputPath)) return;
  await fs.mkdir(outputDirectory);
  await NativeSoundConverter.convertSound(inputPath, outputPath, maxSeconds);
}

/** Creates the copy of `inputPath` that the system plays, unless it exists. */
export function convertAlertSound(inputPath: string): Promise<void> {
  return convertIfMissing(inputPath, getConvertedFileName(inputPath));
}

/** Returns the file name for AlarmKit or a notification: the default sound's if `source` has no converted copy. */
export async function prepareAlertSound(source: SoundSource): Promise<string> {
  if ("builtin" in source) {
    const fileName = getBuiltinFileName(source.builtin);
    // Without the copy, iOS plays the bundled file of the same name.
    await convertIfMissing(getBuiltinPath(source.builtin), fileName).catch(() => {});
    return fileName;
  }
  const fileName = getConvertedFileName(source.path);
  return (await fs.exists(`${outputDirectory}/${fileName}`))
    ? fileName
    : prepareAlertSound({ builtin: defaultSound });
}

/** Deletes each converted copy whose original no longer exists. */
export async function deleteOrphanedAlertSounds(): Promise<void> {
  if (!(await fs.exists(outputDirectory))) return;
  // Copies are listed before originals, so a sound that is added in between is not deleted.
  const fileNames = await fs.readdir(outputDirectory);
  const originals = await createFiles().listSounds();
  const expectedFileNames = [...builtinSounds.map(getBuiltinFileName), ...originals.map(getConvertedFileName)];
  for (const fileName of fileNames) {
    if (!expectedFileNames.includes(fileName))
      await fs.unlink(`${outputDirectory}/${fileName}`);
  }
}
