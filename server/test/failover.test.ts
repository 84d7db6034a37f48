import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { client, groupOf, signUp, times } from "./support/api.ts";
import { startCluster } from "./support/cluster.ts";
import { alarmIn, answerTo, editOf } from "./support/inputs.ts";
import { listenAs, syncedReplicaOf } from "./support/phone.ts";
import { startInstance } from "./support/process.ts";
import { query, waitUntil } from "./support/server.ts";

/** Retries each write with one idempotency key, alternating between `instances`, until it is acknowledged. */
function createRetryingWriter(instances) {
  const failureCounts = { unreachable: 0, unavailable: 0 };
  async function sendWrite({ token }, route, input) {
    const key = randomUUID();
    for (let attempt = 0; attempt < 2000; attempt++) {
      const { url } = instances[attempt % instances.length];
      const reply = await client(url, token)
        .attempt(route, input, key)
        .catch(() => ({ code: "unreachable" }));
      if (reply.code === "ok") return reply.body;
      assert.ok(
        reply.code in failureCounts,
        `Unexpected refusal ${reply.code}`,
      );
      failureCounts[reply.code] += 1;
      await sleep(30);
    }
    assert.fail(`${route} was not acknowledged in 2000 attempts`);
  }
  return { sendWrite, failureCounts };
}

/** Each profile edits its own alarm in a loop. `stop` resolves to the last acknowledged version of each. */
function startTraffic(t, sendWrite, profiles, groupId) {
  let editCount = 0;
  let isRunning = true;
  const lastAlarms = times(profiles.length, async (index) => {
    let alarm = await sendWrite(profiles[index], "putAlarm", alarmIn(groupId));
    while (isRunning) {
      alarm = await sendWrite(profiles[index], "putAlarm", editOf(alarm));
      editCount += 1;
    }
    return alarm;
  });
  t.after(() => {
    isRunning = false;
  });
  return {
    waitForEdits() {
      const expectedCount = editCount + 60;
      const progress = waitUntil(() => editCount >= expectedCount, 30_000);
      return Promise.race([lastAlarms, progress]);
    },
    async stop() {
      isRunning = false;
      return { alarms: await lastAlarms, editCount };
    },
  };
}

test("two instances under write traffic, with one killed and PostgreSQL restarted and crashed", async (t) => {
  const cluster = await startCluster(t);
  const instances = await times(2, () => startInstance(t, cluster.url));
  const [killed, surviving] = instances;
  const profiles = await times(6, () => signUp(surviving.url));
  const { groupId } = await groupOf(...profiles);
  const togetherAlarm = await profiles[0].call(
    "putAlarm",
    alarmIn(groupId, { responseMode: "together" }),
  );
  const replica = await syncedReplicaOf(profiles[0]);
  const socket = await listenAs(profiles[0]);
  const { sendWrite, failureCounts } = createRetryingWriter(instances);
  const traffic = startTraffic(t, sendWrite, profiles, groupId);

  await traffic.waitForEdits();
  await cluster.stop("fast");
  await cluster.start();
  await traffic.waitForEdits();
  killed.child.kill("SIGKILL");
  await traffic.waitForEdits();
  await cluster.stop("immediate");

  await t.test(
    'a "together" answer sent during the outage arrives within 10 s of its end',
    async () => {
      const answer = answerTo(togetherAlarm, { dueAt: Date.now() });
      const acknowledgement = sendWrite(profiles[1], "postResponse", answer);
      socket.heard.length = 0;
      await cluster.start();

      // The replica syncs only when its socket receives a message.
      await waitUntil(async () => {
        if (socket.heard.splice(0).length > 0) await replica.sync();
        return Object.keys(replica.groups[groupId].responses).length > 0;
      }, 10_000);
      assert.deepEqual(Object.values(replica.groups[groupId].responses), [
        await acknowledgement,
      ]);
    },
  );

  await traffic.waitForEdits();
  const { alarms, editCount } = await traffic.stop();

  await t.test("no acknowledged write is lost", async () => {
    await replica.sync();
    assert.deepEqual(
      replica.groups[groupId].alarms,
      Object.fromEntries(
        [togetherAlarm, ...alarms].map((alarm) => [alarm.id, alarm]),
      ),
    );
  });

  await t.test("no retried write is applied twice", async () => {
    const events = await query(
      cluster.url,
      "select from records where data ->> 'type' = 'alarm_edited'",
    );
    assert.equal(events.length, editCount);
  });

  await t.test(
    "the surviving instance answers 503 during the outage and keeps running",
    () => {
      assert.ok(failureCounts.unavailable > 0);
      assert.equal(surviving.child.exitCode, null);
    },
  );
});
