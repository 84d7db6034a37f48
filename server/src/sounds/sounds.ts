import { mayManage, Refusal, type Sound } from "@social-clock/contract";

import { openGroup, requireMember } from "../groups/openGroup.ts";
import { type Handlers, reading, writing } from "../http/handler.ts";
import { isSupporter } from "../purchases/purchases.ts";
import { findRecord } from "../sync/records.ts";
import type { AudioFacts } from "./inspectAudio.ts";

type NewSound = Pick<Sound, "groupId" | "id" | "name"> &
  AudioFacts & { bytes: Buffer };

function noSuchSound(): never {
  throw new Refusal("not_found", "There is no such sound.");
}

export const requireUploader = reading(
  async (groupId: string, { db, caller }) => {
    await requireMember(db, groupId, caller.profileId);
    if (!(await isSupporter(db, caller.profileId))) {
      throw new Refusal("not_supporter", "Only supporters can upload sounds.");
    }
  },
);

export const addSound = writing(async (sound: NewSound, write) => {
  const { groupId, id, name, format, durationSec, bytes } = sound;
  const edit = await openGroup(write, groupId);
  const held = await edit.find("sounds", id);
  if (held) return held;
  await edit.admit("sounds", id);
  await write.db
    .insertInto("sound_files")
    .values({ id, group_id: groupId, bytes })
    .execute();
  edit.log("sound_uploaded", id, { label: name });
  return edit.put("sounds", {
    id,
    groupId,
    uploaderId: edit.member.id,
    name,
    fileKey: `${id}.${format}`,
    durationSec,
    sizeBytes: bytes.length,
    createdAt: write.now,
  });
});

export const readSound = reading(async (id: string, { db, caller }) => {
  const file = await db
    .selectFrom("sound_files")
    .select(["group_id", "bytes"])
    .where("id", "=", id)
    .executeTakeFirst();
  const { group_id: groupId, bytes } = file ?? noSuchSound();
  await requireMember(db, groupId, caller.profileId);
  const sound = await findRecord(db, groupId, "sounds", id);
  return { fileKey: (sound ?? noSuchSound()).fileKey, bytes };
});

export const soundHandlers = {
  deleteSound: writing(async ({ groupId, id }, write) => {
    const edit = await openGroup(write, groupId);
    const sound = await edit.find("sounds", id);
    if (!sound) return {};
    if (!mayManage(edit.member, edit.group.editPolicy, sound.uploaderId)) {
      throw new Refusal(
        "forbidden",
        "Only its uploader and editors can delete this sound.",
      );
    }
    await write.db.deleteFrom("sound_files").where("id", "=", id).execute();
    edit.remove("sounds", id);
    return {};
  }),
} satisfies Partial<Handlers>;
