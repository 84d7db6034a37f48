import { isRefusal } from "@social-clock/contract";

import type { Core } from "../../../core/core";
import { isFinalRefusal, NoAnswer } from "../../../core/sync/failures";
import { createLane } from "../../../core/sync/lane";
import { type AddedSound, addedSoundsOf } from "./library";

/** Keeps a playable file for each of my groups' sounds, and none that nothing refers to. */
export function keepSoundFiles(core: Core): void {
  const { store, sync } = core;
  const { files, backend, sound: player } = core.services;
  /** The files that this process has tried to play. */
  const tried = new Set<string>();
  const live = () => store.get().live;

  function note(fileKey: string, present: boolean) {
    if (live().soundFiles.includes(fileKey) === present) return;
    store.apply((draft) => {
      const others = draft.live.soundFiles.filter((key) => key !== fileKey);
      draft.live.soundFiles = present ? [...others, fileKey] : others;
    });
  }

  const plays = (path: string) =>
    player.prepare(path).then(
      () => true,
      () => false,
    );

  // A file of my own that is still being added is not in `soundFiles` yet, and so is left alone.
  async function tidy() {
    const { soundFiles } = live();
    if (soundFiles.length === 0) return;
    const onDisk = new Set(await files.listSounds());
    const wanted = new Set(
      Object.values(addedSoundsOf(store.get())).map(({ fileKey }) => fileKey),
    );
    for (const fileKey of soundFiles) {
      const unwanted = live().storage === "whole" && !wanted.has(fileKey);
      if (onDisk.has(fileKey) && !unwanted) continue;
      await files.remove(files.soundPath(fileKey));
      tried.delete(fileKey);
      note(fileKey, false);
    }
  }

  async function bring({ id, fileKey }: AddedSound) {
    const toPath = files.soundPath(fileKey);
    const present = live().soundFiles.includes(fileKey);
    // A background wake is too short to spend on checking the files that it has.
    if (tried.has(fileKey) || (present && !live().foreground)) return;
    let playable = present && (await plays(toPath));
    if (!playable) {
      if (!live().online) return;
      await sync.withToken((token) =>
        backend.downloadSound({ id, toPath }, { token }),
      );
      playable = await plays(toPath);
    }
    tried.add(fileKey);
    note(fileKey, playable);
  }

  const lane = createLane(core, "sounds.files", async () => {
    await tidy();
    let failure: Error | undefined;
    for (const sound of Object.values(addedSoundsOf(store.get()))) {
      if (!sound.groupId) continue;
      await bring(sound).catch((error: unknown) => {
        if (!isFinalRefusal(error))
          failure = isRefusal(error)
            ? error
            : new NoAnswer("A download failed");
      });
    }
    if (failure) throw failure;
  });

  core.on(
    ({ type }) =>
      ["launch", "foreground", "backgroundFetch"].includes(type) && lane.run(),
  );
  // Until the core is ready, `soundFiles` may not have been read from the folder.
  core.ready.then(() =>
    store.subscribe((state, previous) => {
      if (
        addedSoundsOf(previous) !== addedSoundsOf(state) ||
        (state.live.online && !previous.live.online)
      )
        lane.run();
    }),
  );
}
