import type { Sound } from "@social-clock/contract";
import type { TFunction } from "i18next";

import { memoise } from "../../../core/storage/selector";
import {
  builtinSounds,
  defaultSound,
  type PersonalSound,
} from "../../../models/Sound";
import type { State } from "../../../models/State";

/** A file of my own, or one uploaded to a group. */
export type AddedSound = PersonalSound & Partial<Sound>;

/** The built-in sounds, my own, or a group's. */
export interface SoundSection {
  key: string;
  title: string;
  soundIds: string[];
  /** Where a new sound would go: null is this phone. The built-in ones have none. */
  groupId?: string | null;
}

const merged = memoise(
  (own: State["sounds"], ...shared: object[]): Record<string, AddedSound> =>
    Object.assign({}, own, ...shared),
);

export function addedSoundsOf({ sounds, groups }: State) {
  return merged(sounds, ...Object.values(groups).map((group) => group.sounds));
}

const asBuiltin = (soundId: string) =>
  builtinSounds.find((name) => name === soundId);

/** Something shared can use only what every member has: a built-in sound or one of its group's. */
export function usableSound(
  state: State,
  soundId: string,
  groupId: string | null,
): string {
  const added = addedSoundsOf(state)[soundId];
  const usable = added
    ? groupId === null || added.groupId === groupId
    : asBuiltin(soundId);
  return usable ? soundId : defaultSound;
}

export function soundName(t: TFunction, state: State, soundId: string): string {
  return (
    addedSoundsOf(state)[soundId]?.name ??
    t(`sounds.builtin.${asBuiltin(soundId) ?? defaultSound}`)
  );
}

const idsByName = memoise((sounds: Record<string, AddedSound>) =>
  Object.values(sounds)
    .sort((a, b) => a.name.localeCompare(b.name))
    .map(({ id }) => id),
);

/** The sounds available to an alarm or timer of `groupId`, which is null for a personal one. */
export function selectSoundSections(
  t: TFunction,
  state: State,
  groupId: string | null,
): SoundSection[] {
  const own = {
    key: "own",
    title: t("sounds.shelves.own"),
    soundIds: idsByName(state.sounds),
    groupId: null,
  };
  const shared = Object.values(state.groups)
    .filter(({ group }) => groupId === null || group.id === groupId)
    .map(({ group, sounds }) => ({
      key: group.id,
      title: group.name,
      soundIds: idsByName(sounds),
      groupId: group.id,
    }));
  const builtin = {
    key: "builtin",
    title: t("sounds.shelves.builtin"),
    soundIds: [...builtinSounds],
  };
  // The built-in sounds fill a small screen, so the section that accepts new sounds comes first.
  return groupId === null ? [own, builtin, ...shared] : [...shared, builtin];
}
