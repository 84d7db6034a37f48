import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { client, groupOf, signUp, times } from "./support/api.ts";
import { alarmIn, answerTo, editOf } from "./support/inputs.ts";
import { connect, listenAs, syncedReplicaOf } from "./support/phone.ts";
import { startInstance } from "./support/process.ts";
import { relayTo } from "./support/relay.ts";
import { eventually, withServer } from "./support/server.ts";

const server = withServer({ logLevel: "silent" });
const statusOf = async (url) => (await fetch(url)).status;

function endConnections() {
  return server.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name like 'social-clock%'`);
}

async function behindRelay(t) {
  const relay = await relayTo(t, server.databaseUrl);
  const { url } = await server.sibling(t, { databaseUrl: relay.url });
  return { relay, url };
}

test("without its database the server answers 503 and stays alive, then recovers", async (t) => {
  const { relay, url } = await behindRelay(t);
  const mia = await signUp(url);
  const { groupId } = await groupOf(mia);

  relay.cut();
  assert.equal(await mia.outcome("sync"), "unavailable");
  assert.equal(await mia.outcome("putAlarm", alarmIn(groupId)), "unavailable");
  assert.deepEqual(
    [await statusOf(`${url}/health`), await statusOf(`${url}/ready`)],
    [200, 503],
  );
  const line = await connect(url);
  line.socket.send(mia.token);
  assert.equal(await line.closed(), 1013, "not the code of a refused token");

  relay.mend();
  await eventually(async () => (await statusOf(`${url}/ready`)) === 200);
  assert.equal(await mia.outcome("putAlarm", alarmIn(groupId)), "ok");
});

test("once the feed reconnects, sockets are told to sync, or closed if they were signed out meanwhile", async (t) => {
  const { relay, url } = await behindRelay(t);
  const [mia, ben] = await times(2, () => signUp(server.url));
  const miaLine = await listenAs(client(url, mia.token));
  const benLine = await listenAs(client(url, ben.token));

  relay.cut();
  await ben.call("signOut");
  relay.mend();
  await miaLine.next("sync");
  assert.equal(await benLine.closed(), 4401);
});

test("a feed connection that dies without a word is replaced", async (t) => {
  const { relay, url } = await behindRelay(t);
  const mia = await signUp(server.url);
  const line = await listenAs(client(url, mia.token));

  relay.silence();
  await line.next("sync");
  const { groupId } = await groupOf(mia);
  assert.equal((await line.next("changed")).groupId, groupId);
});

test("with one of two instances killed and the database cut off, no acknowledged write is lost or doubled", async (t) => {
  const relay = await relayTo(t, server.databaseUrl);
  const [doomed, survivor] = await times(2, () => startInstance(t, relay.url));
  const people = await times(6, () => signUp(survivor.url));
  const { groupId } = await groupOf(...people);
  const ringing = await people[0].call(
    "putAlarm",
    alarmIn(groupId, { responseMode: "together" }),
  );
  const phone = await syncedReplicaOf(people[0]);
  const line = await listenAs(people[0]);
  const failures = { unreachable: 0, unavailable: 0 };

  /** As a phone does: the same key, at either instance, until one acknowledges it. */
  async function deliver({ token }, route, input) {
    const key = randomUUID();
    for (let attempt = 0; attempt < 2000; attempt++) {
      const reply = await client([doomed, survivor][attempt % 2].url, token)
        .attempt(route, input, key)
        .catch(() => ({ code: "unreachable" }));
      if (reply.code === "ok") return reply.body;
      assert.ok(reply.code in failures, reply.code);
      failures[reply.code] += 1;
      await sleep(10);
    }
    assert.fail("never acknowledged");
  }

  let writes = 0;
  let writing = true;
  t.after(() => {
    writing = false;
  });
  const traffic = times(people.length, async (index) => {
    let alarm = await deliver(people[index], "putAlarm", alarmIn(groupId));
    for (; writing; writes++)
      alarm = await deliver(people[index], "putAlarm", editOf(alarm));
    return alarm;
  });
  const moreWrites = (goal = writes + 60) =>
    Promise.race([traffic, eventually(() => writes >= goal, 30_000)]);

  await moreWrites();
  await endConnections();
  await moreWrites();
  doomed.child.kill("SIGKILL");
  await moreWrites();
  await endConnections();
  relay.cut();
  const answering = deliver(
    people[1],
    "postResponse",
    answerTo(ringing, { dueAt: Date.now() }),
  );
  const refusals = failures.unavailable + 12;
  await eventually(() => failures.unavailable >= refusals);
  line.heard.length = 0;
  relay.mend();

  // The ringing phone syncs only when its socket says so, and has 10 s to learn of the answer.
  await eventually(async () => {
    if (line.heard.splice(0).length > 0) await phone.sync();
    return Object.values(phone.groups[groupId].responses).length === 1;
  }, 10_000);
  await answering;
  await moreWrites();
  writing = false;

  const acknowledged = [ringing, ...(await traffic)];
  await phone.sync();
  assert.deepEqual(
    phone.groups[groupId].alarms,
    Object.fromEntries(acknowledged.map((last) => [last.id, last])),
  );
  const edits = await server.query(
    "select from records where group_id = $1 and data ->> 'type' = 'alarm_edited'",
    [groupId],
  );
  assert.equal(edits.length, writes);
  assert.ok(failures.unreachable > 0);
  assert.equal(survivor.child.exitCode, null);
});
