import { mayManage, Refusal, type Sound } from "@social-clock/contract";

import type { AudioFacts } from "../../../server/src/sounds/inspectAudio.ts";
import {
  allowIf,
  asMember,
  type Context,
  found,
  type Handlers,
} from "../context";
import type { StoredGroup } from "../data";
import { revise } from "../revisions";
import { checkNew } from "./editing";
import { isSupporter } from "./profiles";

export function asUploader(context: Context, groupId: string): StoredGroup {
  const { stored } = asMember(context, groupId);
  if (!isSupporter(context)) {
    throw new Refusal("not_supporter", "Only supporters can upload sounds");
  }
  return stored;
}

export function addSound(
  context: Context,
  { groupId, id, name }: Pick<Sound, "groupId" | "id" | "name">,
  bytes: Uint8Array,
  { format, durationSec }: AudioFacts,
): Sound {
  const stored = asUploader(context, groupId);
  const held = stored.sounds[id];
  if (held) return held;
  checkNew(context, stored, "sounds", id);
  context.data.audio[id] = btoa(
    Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""),
  );
  const change = revise(context, stored);
  change.announce("sound_uploaded", id, { label: name });
  return change.put("sounds", {
    id,
    groupId,
    uploaderId: context.profile.id,
    name,
    fileKey: `${id}.${format}`,
    durationSec,
    sizeBytes: bytes.length,
    createdAt: context.now(),
  });
}

export function readSound(context: Context, id: string): Uint8Array {
  const { groups, audio } = context.data;
  const stored = Object.values(groups).find(({ sounds }) => id in sounds);
  asMember(context, found(stored, "sound").group.id);
  return Uint8Array.from(atob(found(audio[id], "sound")), (character) =>
    character.charCodeAt(0),
  );
}

export const soundHandlers = {
  deleteSound(context, { groupId, id }) {
    const { stored, member } = asMember(context, groupId);
    const sound = stored.sounds[id];
    if (!sound) return {};
    allowIf(
      mayManage(member, stored.group.editPolicy, sound.uploaderId),
      "Only its uploader and editors can delete this sound",
    );
    revise(context, stored).remove("sounds", (row) => row.id === id);
    delete context.data.audio[id];
    return {};
  },
} satisfies Partial<Handlers>;
