import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { bearer, client, groupOf, newIdentity, signUp } from "./support/api.ts";
import { alarmIn, editOf, presetIn } from "./support/inputs.ts";
import { withServer } from "./support/server.ts";

const server = withServer();

test("emoji, right-to-left text, quotes and markup come back unchanged", async () => {
  for (const text of [
    "👩‍👩‍👧 🇯🇵",
    "😴".repeat(30),
    "\u202bصباح الخير\u202c",
    '"it\'s" \\ $1 \\u0000',
    "<b>&amp;</b>",
    "a\u2028b",
  ]) {
    const mia = await signUp(server.url, text);
    const { id } = await mia.call("createGroup", {
      id: randomUUID(),
      name: text,
    });
    await mia.call("putAlarm", alarmIn(id, { label: text }), "key");
    const replayed = await mia.call("putAlarm", alarmIn(id), "key");
    const { group, rows } = await mia.snapshot(id);
    const [event] = rows.activity;
    assert.deepEqual(
      [
        group.name,
        rows.members[0].displayName,
        rows.alarms[0].label,
        event.actorName,
        event.detail.label,
        replayed.label,
      ],
      Array(6).fill(text),
    );
  }
});

test("NUL, an unknown zone or a bad id gets a 400 that names the field", async () => {
  const mia = await signUp(server.url);
  const { groupId } = await groupOf(mia);
  for (const [route, valid, field, value] of [
    ["register", newIdentity(), "displayName", "Mi\0a"],
    ["register", newIdentity(), "displayName", "😴".repeat(31)],
    ["register", newIdentity(), "deviceZone", "Mars/Base"],
    ["register", newIdentity(), "id", "42"],
    ["register", newIdentity(), "recoverySecret", undefined],
    ["putAlarm", alarmIn(groupId), "label", "\ud83d"],
    ["putAlarm", alarmIn(groupId), "groupZone", "Europe/Atlantis"],
    ["putAlarm", alarmIn(groupId), "groupId", "home"],
    ["putAlarm", alarmIn(groupId), "id", "x".repeat(300)],
    ["listActivity", { groupId }, "before", "yesterday"],
  ]) {
    const { status, body } = await mia.attempt(route, {
      ...valid,
      [field]: value,
    });
    assert.deepEqual([status, body.code, body.field], [400, "invalid", field]);
    assert.ok(body.message.startsWith(`${field}: `));
  }
});

test("old and new zone ids both work", async () => {
  for (const zone of [
    "Asia/Calcutta",
    "Asia/Kolkata",
    "Europe/Kiev",
    "Europe/Kyiv",
  ]) {
    assert.equal(
      await client(server.url).outcome("register", newIdentity("Mia", zone)),
      "ok",
    );
  }
});

test("a body that cannot be read gets a refusal that says why", async () => {
  const { token } = await signUp(server.url);
  for (const [path, type, body, status, message] of [
    ["/sync", "application/json", "{", 400, /not valid JSON/],
    ["/sync", "application/json", "[]", 400, /JSON object/],
    ["/sync", "text/plain", "{}", 400, /Content-Type/],
    [
      "/sync",
      "application/json",
      JSON.stringify({ a: "x".repeat(65_536) }),
      413,
      /64 kB/,
    ],
    ["/groups/%E0%A4/leave", "application/json", "{}", 400, /not a valid url/],
    ["/nowhere", "application/json", "{}", 404, /No such route/],
  ]) {
    const headers = { ...bearer(token), "content-type": type };
    const reply = await fetch(server.url + path, {
      method: "POST",
      headers,
      body,
    });
    assert.match((await reply.json()).message, message);
    assert.equal(reply.status, status);
  }
});

test("an empty body, or one with a byte-order mark, is read like a clean one", async () => {
  const { token } = await signUp(server.url);
  for (const body of [undefined, "", "\ufeff{}"]) {
    const headers = {
      ...bearer(token),
      "content-type": "application/json; charset=utf-8",
    };
    assert.equal(
      (await fetch(`${server.url}/sync`, { method: "POST", headers, body }))
        .status,
      200,
    );
  }
});

test("an idempotency key belongs to one profile and one route, and a refusal does not use it up", async () => {
  const [mia, ben] = [await signUp(server.url), await signUp(server.url)];
  const { groupId } = await groupOf(mia, ben);
  const alarm = await mia.call("putAlarm", alarmIn(groupId), "key");

  assert.equal(
    await ben.outcome("putAlarm", editOf(alarm, { expectedVersion: 7 }), "key"),
    "stale_version",
  );
  assert.equal((await ben.call("putAlarm", editOf(alarm), "key")).version, 2);
  for (const key of ["key", "k".repeat(201)]) {
    assert.equal(
      (await mia.attempt("putPreset", presetIn(groupId), key)).body.field,
      "Idempotency-Key",
    );
  }
});
