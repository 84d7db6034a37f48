import assert from "node:assert/strict";
import { test } from "node:test";

import { limits, soundFormats } from "@social-clock/contract";

import { audioFixture, has, refused, times } from "./world";

export function sounds(world) {
  const tone = audioFixture("tone.wav");

  async function supportedGroup() {
    const group = await world.group();
    await group.owner.support();
    const upload = (bytes = tone, input = {}, me = group.owner) =>
      me.upload(bytes, { groupId: group.id, ...input });
    return { ...group, upload };
  }

  test("each format is known by its content, and reaches a member who has not paid", async () => {
    const { member, upload } = await supportedGroup();
    for (const format of soundFormats) {
      const bytes = audioFixture(`tone.${format}`);
      const sound = await upload(bytes);
      has(sound, { fileKey: `${sound.id}.${format}`, sizeBytes: bytes.length });
      assert.deepEqual(await member.download(sound.id), bytes);
    }
  });

  test("an upload reaches the group and its feed once, under its name as typed", async () => {
    const { owner, member, upload } = await supportedGroup();
    const name = `朝の "Lied" 🐓`;
    const sound = await upload(tone, { name });
    has(sound, {
      name,
      durationSec: 2,
      uploaderId: owner.id,
      createdAt: world.now,
    });
    assert.deepEqual((await member.changes()).rows.sounds, [sound]);
    has((await member.events())[0], {
      type: "sound_uploaded",
      targetId: sound.id,
      detail: { label: name },
    });
    assert.deepEqual(
      await upload(audioFixture("tone.mp3"), { id: sound.id }),
      sound,
    );
    assert.equal(await member.changes(), undefined);
    assert.deepEqual(await member.download(sound.id), tone);
  });

  test("uploading takes a supporter who is a member", async () => {
    const { member, outsider, upload } = await supportedGroup();
    await refused(upload(tone, {}, member), "not_supporter");
    const stranger = await outsider();
    await stranger.support();
    await refused(upload(tone, {}, stranger), "forbidden");
    stranger.token = "made-up";
    await refused(upload(tone, {}, stranger), "unauthorized");
  });

  test("a file that is too large, too long or no audio is refused, and leaves nothing", async () => {
    const { owner, upload } = await supportedGroup();
    await owner.changes();
    for (const size of [limits.soundBytes + 1, 2 * limits.soundBytes])
      await refused(upload(Buffer.alloc(size)), "sound_too_large");
    await refused(upload(audioFixture("31s.m4a")), "sound_too_long");
    for (const size of [0, limits.soundBytes])
      await refused(upload(Buffer.alloc(size, "text")), "sound_format");
    await refused(upload(tone, { name: " " }), "invalid", "name");
    assert.equal(await owner.changes(), undefined);
  });

  test("a sound is out of other groups' reach", async () => {
    const [ours, theirs] = await times(2, supportedGroup);
    const { id } = await ours.upload();
    await refused(theirs.owner.download(id), "forbidden");
    await assert.rejects(theirs.owner.files.readBytes(`/${id}`));
    await refused(theirs.upload(tone, { id }), "id_taken");
    await theirs.owner.ask("deleteSound", { id });
    assert.deepEqual(await ours.member.download(id), tone);
  });

  test("its uploader or an editor deletes a sound, and its file goes too", async () => {
    const { owner, member, upload, restrict } = await supportedGroup();
    await restrict();
    await member.support();
    await refused(
      member.ask("deleteSound", { id: (await upload()).id }),
      "forbidden",
    );
    for (const deleter of [member, owner]) {
      const { id } = await upload(tone, {}, member);
      await owner.changes();
      await times(2, () => deleter.ask("deleteSound", { id }));
      has(await owner.changes(), { removed: [{ collection: "sounds", id }] });
      await refused(owner.download(id), "not_found");
    }
  });

  test("a group's sounds are limited, and go with it", async () => {
    const { owner, upload } = await supportedGroup();
    const [{ id }] = await times(limits.soundsPerGroup, () => upload());
    await refused(upload(), "too_many_sounds");
    await owner.ask("deleteGroup");
    await refused(owner.download(id), "not_found");
  });
}
