import assert from "node:assert/strict";
import { test } from "node:test";

import { client, groupOf, signUp, times } from "./support/api.ts";
import { alarmIn, answerTo, editOf } from "./support/inputs.ts";
import { connect, listenAs } from "./support/phone.ts";
import { waitUntil, withServer } from "./support/server.ts";

const server = withServer();

async function couple() {
  const [mia, ben] = await times(2, () => signUp(server.url));
  const { groupId } = await groupOf(mia, ben);
  const alarm = await mia.call(
    "putAlarm",
    alarmIn(groupId, { responseMode: "together" }),
  );
  return { mia, ben, groupId, alarm };
}

test("an answer reaches a member on another instance, and a refused write reaches nobody", async (t) => {
  const { mia, ben, groupId, alarm } = await couple();
  const line = await listenAs(client((await server.sibling(t)).url, ben.token));

  assert.equal(
    await mia.outcome("putAlarm", editOf(alarm, { expectedVersion: 9 })),
    "stale_version",
  );
  await mia.call("postResponse", answerTo(alarm, { action: "snoozed" }));
  const response = await mia.call("postResponse", answerTo(alarm));
  await waitUntil(() => line.heard.length >= 2);
  assert.deepEqual(line.heard, [
    { type: "changed", groupId, revision: alarm.revision + 1 },
    { type: "answered", groupId, revision: alarm.revision + 2, response },
  ]);
});

test("a socket that was open before a join hears the new group", async () => {
  const [mia, ben] = await times(2, () => signUp(server.url));
  const line = await listenAs(ben);
  const { groupId } = await groupOf(mia, ben);
  await mia.call(
    "postResponse",
    answerTo(await mia.call("putAlarm", alarmIn(groupId))),
  );
  assert.equal((await line.next("answered")).groupId, groupId);
});

test("a removed member's open socket is told to sync, and hears nothing more of the group", async () => {
  const { mia, ben, groupId, alarm } = await couple();
  const line = await listenAs(ben);
  await mia.call("removeMember", { groupId, profileId: ben.id });
  await line.next("sync");

  await mia.call("putAlarm", editOf(alarm));
  await mia.call("postResponse", answerTo(alarm));
  // Messages keep their order, so anything of the old group would come before this.
  await ben.call("updateProfile", { displayName: "Benny" });
  await waitUntil(() => line.heard.length);
  assert.deepEqual(line.heard, [{ type: "sync" }]);
});

test("a wrong token or an outsize frame closes the socket", async () => {
  for (const [frame, code] of [
    ["nonsense", 4401],
    ["", 4401],
    ["x".repeat(2000), 1009],
  ]) {
    const line = await connect(server.url);
    line.socket.send(frame);
    assert.equal(await line.closed(), code);
    assert.deepEqual(line.heard, []);
  }
});

test("silent sockets are dropped, and one that pings stays", async (t) => {
  t.mock.timers.enable({ apis: ["setInterval"] });
  const { url } = await server.sibling(t);
  const mia = await signUp(url);
  const [nameless, silent, lively] = [
    await connect(url),
    await listenAs(mia),
    await listenAs(mia),
  ];
  const heartbeat = () => {
    t.mock.timers.tick(25_000);
    lively.socket.send("ping");
    return lively.next("pong");
  };

  await heartbeat();
  await nameless.closed();
  await heartbeat();
  await heartbeat();
  assert.equal(silent.closeCode, 0);
  await heartbeat();
  await silent.closed();
  assert.equal(lively.closeCode, 0);
  t.mock.timers.reset();
});

test("a socket that stops reading is dropped", async (t) => {
  const { url, metricsUrl } = await server.sibling(t, {
    metrics: { host: "127.0.0.1", port: 0 },
  });
  const mia = await signUp(url);
  const { socket } = await listenAs(mia);
  t.after(() => socket.terminate());
  const openSockets = async () =>
    /^feed_sockets (\d+)/m.exec(
      await (await fetch(`${metricsUrl}/metrics`)).text(),
    )[1];
  assert.equal(await openSockets(), "1");

  socket.pause();
  // Padded, because the system's own buffers take megabytes before the server's fills.
  const notice = JSON.stringify({
    to: [mia.id],
    message: { type: "sync", padding: "x".repeat(7000) },
  });
  await waitUntil(async () => {
    await server.query(
      "select pg_notify('feed', $1 || repeat(' ', n)) from generate_series(1, 300) n",
      [notice],
    );
    return (await openSockets()) === "0";
  }, 30_000);
});
