import { limits, Refusal } from "@social-clock/contract";

import type { Core } from "../../../core/core";
import { ExplainedFailure, StorageFailure } from "../../../core/failure";
import type { LocalFile } from "../../../core/platform/files";

export interface PickedSound {
  /** The same on every try, so that an upload whose reply was lost is not made twice. */
  id: string;
  /** Null keeps it on this phone. */
  groupId: string | null;
  name: string;
  file: LocalFile;
}

const extension = /\.([a-z\d]{3,4})$/i;

/** Removes the picker's copy. */
export function discardSound({ services, work }: Core, file: LocalFile) {
  return work.track(services.files.remove(file.path), "sounds.discard");
}

/** Null if the user cancelled. The caller ends with `discardSound`, whether or not it was added. */
export async function pickSound(
  core: Core,
  groupId: string | null,
): Promise<PickedSound | null> {
  const file = await core.services.picker.pick("audio").catch(() => {
    throw new ExplainedFailure(core.i18n.t("common.failure.file"));
  });
  if (!file) return null;
  if (groupId && file.sizeBytes > limits.soundBytes) {
    await discardSound(core, file);
    throw new Refusal("sound_too_large", "The file is over the limit.");
  }
  const name = [...file.name.replace(extension, "").normalize()]
    .slice(0, limits.soundNameLength)
    .join("");
  return { id: core.newId(), groupId, name, file };
}

async function keepOnPhone(
  { services: { files, sound }, store }: Core,
  { id, name, file }: PickedSound,
) {
  // Players go by the content, so the extension is only a hint.
  const fileKey = `${id}.${extension.exec(file.name)?.[1]?.toLowerCase() ?? "mp3"}`;
  const path = files.soundPath(fileKey);
  await files.move(file.path, path).catch(() => {
    throw new StorageFailure("The file could not be kept");
  });
  try {
    await sound.prepare(path).catch(() => {
      throw new Refusal("sound_format", "The phone cannot play the file.");
    });
    await store.save((draft) => {
      draft.sounds[id] = { id, name, fileKey };
      draft.live.soundFiles.push(fileKey);
    });
  } catch (error) {
    await files.move(path, file.path);
    throw error;
  }
}

interface AddSoundOptions {
  onProgress?(fraction: number): void;
  /** If it is aborted before the sound has been added, the sound is deleted again. */
  signal?: AbortSignal;
}

export async function addSound(
  core: Core,
  picked: PickedSound,
  { onProgress, signal }: AddSoundOptions = {},
): Promise<void> {
  const { groupId } = picked;
  if (groupId) {
    await core.sync.withToken((token) =>
      core.services.backend.uploadSound(
        { ...picked, groupId },
        { token, onProgress },
      ),
    );
    await core.sync.refresh();
  } else {
    await keepOnPhone(core, picked);
  }
  if (signal?.aborted) await deleteSound(core, picked);
}

/** Whatever used it rings with the default sound. */
export async function deleteSound(
  { store, sync }: Core,
  { id, groupId }: { id: string; groupId?: string | null },
): Promise<void> {
  if (groupId) await sync.call("deleteSound", { groupId, id });
  else await store.save(({ sounds }) => delete sounds[id]);
}
