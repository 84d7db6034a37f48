import * as v from "valibot";

import { Id, Instant, SoundName } from "./fields.ts";

/** Each is also the file's extension. */
export const soundFormats = [
  "mp3",
  "m4a",
  "aac",
  "wav",
  "flac",
  "ogg",
] as const;
export type SoundFormat = (typeof soundFormats)[number];

/** A sound uploaded to a group. */
export const Sound = v.object({
  id: Id,
  groupId: Id,
  uploaderId: v.nullable(Id),
  name: SoundName,
  /** The file's name: the id and the extension of its true format. */
  fileKey: v.pipe(v.string(), v.regex(/^[\da-f-]{36}\.[a-z\d]{3,4}$/)),
  durationSec: v.number(),
  sizeBytes: v.number(),
  createdAt: Instant,
});
export type Sound = v.InferOutput<typeof Sound>;
