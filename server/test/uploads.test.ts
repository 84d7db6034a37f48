import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { request } from "node:http";
import { test } from "node:test";

import { limits } from "@social-clock/contract";

import { localReceipt } from "../../dev/backend/localReceipts.ts";
import { bearer, groupOf, signUp, tally, times } from "./support/api.ts";
import { withServer } from "./support/server.ts";

const server = withServer();
const tone = readFileSync(new URL("fixtures/audio/tone.mp3", import.meta.url));
const song = (name = "song.mp3", bytes = tone) => [
  "file",
  new File([bytes], name, { type: "text/html" }),
];

function formOf(...entries) {
  const form = new FormData();
  for (const [name, value] of entries) form.append(name, value);
  return form;
}

async function supporter() {
  const mia = await signUp(server.url);
  await mia.call("recordPurchase", localReceipt(mia.id));
  return mia;
}

async function uploader(...members) {
  const mia = await supporter();
  const { groupId } = await groupOf(mia, ...members);
  const url = `${server.url}/groups/${groupId}/sounds`;
  async function post(body, headers = {}) {
    const init = {
      method: "POST",
      body,
      duplex: "half",
      headers: { ...bearer(mia.token), ...headers },
    };
    return (await fetch(url, init)).json();
  }
  const storedFiles = async () =>
    (
      await server.query("select from sound_files where group_id = $1", [
        groupId,
      ])
    ).length;
  return { url, headers: bearer(mia.token), post, storedFiles };
}

test("a sound with no name takes its file's, cut to fit, and a name may follow the file", async () => {
  const { post } = await uploader();
  const named = async (...entries) => (await post(formOf(...entries))).name;
  assert.equal(await named(song("Grüße v1.2.MP3")), "Grüße v1.2");
  assert.equal(
    await named(song(`${"🐓".repeat(50)}.mp3`)),
    "🐓".repeat(limits.soundNameLength),
  );
  assert.equal(await named(song(), ["name", "Chosen"]), "Chosen");
});

test("a download has its true type, whatever the upload claimed", async () => {
  const { post, headers } = await uploader();
  const { id } = await post(formOf(song("page.html")));
  const reply = await fetch(`${server.url}/sounds/${id}/file`, { headers });
  assert.equal(reply.headers.get("content-type"), "audio/mpeg");
  assert.equal(reply.headers.get("x-content-type-options"), "nosniff");
  assert.deepEqual(Buffer.from(await reply.arrayBuffer()), tone);
});

test("anything but a form with one file is invalid, and stores nothing", async () => {
  const { post, storedFiles } = await uploader();
  const cutShort =
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.mp3"\r\n\r\nID3';
  for (const [body, type] of [
    [undefined],
    [formOf(["name", "Song"])],
    [formOf(song(), song())],
    [formOf(["id", "7"], song())],
    ["{}", "application/json"],
    [tone, "audio/mpeg"],
    [tone, "multipart/form-data"],
    [cutShort, "multipart/form-data; boundary=b"],
  ]) {
    const { code, message } = await post(
      body,
      type && { "content-type": type },
    );
    assert.equal(code, "invalid", message);
  }
  assert.equal(await storedFiles(), 0);
});

test("a huge file is refused before it is sent", async () => {
  const { url, headers } = await uploader();
  const upload = request(url, {
    method: "POST",
    headers: {
      ...headers,
      "content-type": "multipart/form-data; boundary=b",
      "content-length": 500 * limits.soundBytes,
    },
  });
  upload.flushHeaders();
  const [reply] = await once(upload, "response");
  upload.destroy();
  assert.equal(reply.statusCode, 413);
});

test("a large file of undeclared length is refused too", async () => {
  const { post } = await uploader();
  const { body, headers } = new Response(
    formOf(song("a.mp3", Buffer.alloc(2 * limits.soundBytes))),
  );
  assert.equal(
    (await post(body, Object.fromEntries(headers))).code,
    "sound_too_large",
  );
});

test("uploads at once never pass a group's limit", async () => {
  const members = await times(limits.soundsPerGroup + 5, supporter);
  const { post, storedFiles } = await uploader(...members);
  const replies = await Promise.all(
    members.map(({ token }) => post(formOf(song()), bearer(token))),
  );
  assert.deepEqual(tally(replies.map(({ code = "ok" }) => code)), {
    ok: limits.soundsPerGroup,
    too_many_sounds: 5,
  });
  assert.equal(await storedFiles(), limits.soundsPerGroup);
});

test("of groups that take one id at once, one gets it", async () => {
  const id = randomUUID();
  const groups = await times(5, () => uploader());
  const replies = await Promise.all(
    groups.map(({ post }) => post(formOf(["id", id], song()))),
  );
  assert.deepEqual(tally(replies.map(({ code = "ok" }) => code)), {
    ok: 1,
    id_taken: 4,
  });
});
