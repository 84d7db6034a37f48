import { Sound } from "@social-clock/contract";
import * as v from "valibot";

/** Each is assets/sounds/<id>.wav. */
export const builtinSounds = [
  "sunrise",
  "marimba",
  "chimes",
  "birdsong",
  "harp",
  "pulse",
  "classic",
] as const;
export type BuiltinSound = (typeof builtinSounds)[number];

export const defaultSound: BuiltinSound = "sunrise";

export type SoundSource = { builtin: BuiltinSound } | { path: string };

/** An audio file of the user's own, which never leaves the device. */
export const PersonalSound = v.pick(Sound, ["id", "name", "fileKey"]);
export type PersonalSound = v.InferOutput<typeof PersonalSound>;
