import assert from "node:assert/strict";
import { test } from "node:test";

import { client, groupOf, signUp, times } from "./support/api.ts";
import { alarmIn } from "./support/inputs.ts";
import { connect, listenAs } from "./support/phone.ts";
import { startDatabaseProxy } from "./support/proxy.ts";
import { waitUntil, withServer } from "./support/server.ts";

const server = withServer({ logLevel: "silent" });
const statusOf = async (url) => (await fetch(url)).status;

async function startBehindProxy(t) {
  const proxy = await startDatabaseProxy(t, server.databaseUrl);
  const { url } = await server.sibling(t, { databaseUrl: proxy.url });
  return { proxy, url };
}

test("without its database the server answers 503 and stays alive, then recovers", async (t) => {
  const { proxy, url } = await startBehindProxy(t);
  const mia = await signUp(url);
  const { groupId } = await groupOf(mia);

  proxy.disable();
  assert.equal(await mia.outcome("sync"), "unavailable");
  assert.equal(await mia.outcome("putAlarm", alarmIn(groupId)), "unavailable");
  assert.deepEqual(
    [await statusOf(`${url}/health`), await statusOf(`${url}/ready`)],
    [200, 503],
  );
  const line = await connect(url);
  line.socket.send(mia.token);
  assert.equal(await line.closed(), 1013, "not the code of a refused token");

  proxy.enable();
  await waitUntil(async () => (await statusOf(`${url}/ready`)) === 200);
  assert.equal(await mia.outcome("putAlarm", alarmIn(groupId)), "ok");
});

test("once the feed reconnects, sockets are told to sync, or closed if they were signed out meanwhile", async (t) => {
  const { proxy, url } = await startBehindProxy(t);
  const [mia, ben] = await times(2, () => signUp(server.url));
  const miaLine = await listenAs(client(url, mia.token));
  const benLine = await listenAs(client(url, ben.token));

  proxy.disable();
  await ben.call("signOut");
  proxy.enable();
  await miaLine.next("sync");
  assert.equal(await benLine.closed(), 4401);
});

test("a feed connection that dies without a word is replaced", async (t) => {
  const { proxy, url } = await startBehindProxy(t);
  const mia = await signUp(server.url);
  const line = await listenAs(client(url, mia.token));

  proxy.discardTraffic();
  await line.next("sync");
  const { groupId } = await groupOf(mia);
  assert.equal((await line.next("changed")).groupId, groupId);
});

test("connections that PostgreSQL terminates are replaced", async () => {
  const mia = await signUp(server.url);
  const socket = await listenAs(mia);

  await server.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name like 'social-clock%'`);
  await socket.next("sync");
  const { groupId } = await groupOf(mia);
  assert.equal((await socket.next("changed")).groupId, groupId);
});
