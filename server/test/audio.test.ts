import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { describe, test } from "node:test";

import { limits, soundFormats } from "@social-clock/contract";

import { inspectAudio } from "../src/sounds/inspectAudio.ts";

const fixture = (name) =>
  readFileSync(new URL(`fixtures/audio/${name}`, import.meta.url));
const joined = (...names) => Buffer.concat(names.map(fixture));
const noise = (outputLength) =>
  createHash("shake256", { outputLength }).digest();

/** An ID3v2.3 tag whose cover, like any JPEG, is full of bytes that look like the start of a frame. */
function withCover(audio, coverBytes) {
  const frame = Buffer.concat([
    Buffer.from("APIC\0\0\0\0\0\0\0image/jpeg\0\x03\0"),
    noise(coverBytes),
  ]);
  frame.writeUInt32BE(frame.length - 10, 4);
  const size = [3, 2, 1, 0].map(
    (n) => Math.floor(frame.length / 128 ** n) % 128,
  );
  return Buffer.concat([
    Buffer.from("ID3\x03\0\0"),
    Buffer.from(size),
    frame,
    audio,
  ]);
}

async function assertAccepted(bytes, format, seconds) {
  const facts = await inspectAudio(bytes);
  assert.equal(facts.format, format);
  assert.ok(
    Math.abs(facts.durationSec - seconds) <= limits.soundPaddingSeconds,
    `measured ${facts.durationSec} s`,
  );
}

const assertUnreadable = (bytes) =>
  assert.rejects(inspectAudio(bytes), {
    code: "sound_format",
    message: /mp3, m4a, aac, wav, flac, ogg/,
  });

describe("accepted audio", () => {
  for (const format of soundFormats) {
    test(`${format} with tags`, () =>
      assertAccepted(fixture(`tone.${format}`), format, 2));
  }

  for (const name of [
    "opus.ogg",
    "stream-clip.ogg",
    "lossless.m4a",
    "fragmented.m4a",
    "recorder.m4a",
    "24-bit.wav",
    "streamed.wav",
    "streamed.flac",
  ]) {
    test(name, () => assertAccepted(fixture(name), name.split(".")[1], 2));
  }

  for (const format of ["mp3", "aac", "flac"]) {
    test(`${format} behind a 700 kB cover`, () =>
      assertAccepted(withCover(fixture(`tone.${format}`), 700_000), format, 2));
  }

  for (const format of ["mp3", "m4a", "aac"]) {
    test(`30 s of ${format}, which its encoder padded`, () =>
      assertAccepted(fixture(`30s.${format}`), format, 30));
  }

  test("30 s of variable-rate mp3 with no header, starting in silence", () =>
    assertAccepted(fixture("30s-no-header.mp3"), "mp3", 30));

  test("an mp3 that was cut in the middle of a frame at both ends", () =>
    assertAccepted(fixture("30s-no-header.mp3").subarray(100, -50), "mp3", 30));

  test("a file of exactly the size limit, and not one byte more", async () => {
    const audio = fixture("30s.mp3");
    const room = limits.soundBytes - withCover(audio, 0).length;
    await assertAccepted(withCover(audio, room), "mp3", 30);
    await assert.rejects(inspectAudio(withCover(audio, room + 1)), {
      code: "sound_too_large",
      message: /1 MB/,
    });
  });
});

describe("audio that is too long", () => {
  const tooLong = { code: "sound_too_long", message: /30 seconds/ };

  for (const format of ["m4a", "aac", "wav", "flac", "ogg"]) {
    test(`31 s of ${format}`, () =>
      assert.rejects(inspectAudio(fixture(`31s.${format}`)), tooLong));
  }

  test("two 30 s mp3s joined, whose header says 30 s", () =>
    assert.rejects(inspectAudio(joined("30s.mp3", "30s.mp3")), tooLong));
});

describe("other files get the list of formats", () => {
  for (const name of [
    "video.mp4",
    "streamed.webm",
    "silence.aiff",
    "silence.caf",
    "silence.amr",
    "silence.3gp",
  ]) {
    test(name, () => assertUnreadable(fixture(name)));
  }

  test("text", () => assertUnreadable(Buffer.from("Wake up!\n".repeat(500))));
  test("a playlist", () =>
    assertUnreadable(Buffer.from("#EXTM3U\n#EXTINF:2,\ntone.mp3\n")));
  test("an empty file", () => assertUnreadable(Buffer.alloc(0)));
  test("noise", () => assertUnreadable(noise(limits.soundBytes)));
  test("a tag with no audio", () =>
    assertUnreadable(withCover(Buffer.alloc(0), 5000)));
  test("an m4a that lost its index", () =>
    assertUnreadable(fixture("tone.m4a").subarray(0, 5000)));
  test("a wav with no samples", () => {
    const wav = fixture("tone.wav");
    return assertUnreadable(wav.subarray(0, wav.indexOf("data") + 8));
  });
});
