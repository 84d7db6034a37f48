import assert from "node:assert/strict";
import { test } from "node:test";

import { groupOf, signUp, times } from "./support/api.ts";
import { alarmIn } from "./support/inputs.ts";
import { listenAs } from "./support/phone.ts";
import { lockRow, withServer } from "./support/server.ts";

// In each test a row lock pauses the writes between their read and their save.
const server = withServer();

test("two writes that read the same revision are both saved and pushed, under consecutive revisions", async (t) => {
  const profiles = await times(2, () => signUp(server.url));
  const { groupId } = await groupOf(...profiles);
  const { revision } = await profiles[0].snapshot(groupId);
  const socket = await listenAs(profiles[0]);

  const lock = await lockRow(t, server, "groups", groupId);
  const writes = times(2, (index) =>
    profiles[index].call("putAlarm", alarmIn(groupId)),
  );
  await lock.waitForBlocked(2);
  await lock.release();

  const expectedRevisions = [revision + 1, revision + 2];
  const pushes = [await socket.next("changed"), await socket.next("changed")];
  assert.deepEqual(
    (await writes).map((alarm) => alarm.revision).sort(),
    expectedRevisions,
  );
  assert.deepEqual(
    pushes.map((push) => push.revision),
    expectedRevisions,
  );
});

test("a write whose token is revoked before it saves is refused", async (t) => {
  const mia = await signUp(server.url);
  const { groupId } = await groupOf(mia);

  const lock = await lockRow(t, server, "profiles", mia.id);
  const signOut = mia.outcome("signOut");
  await lock.waitForBlocked(1);
  const write = mia.outcome("putAlarm", alarmIn(groupId));
  await lock.waitForBlocked(2);
  await lock.release();

  assert.deepEqual([await signOut, await write], ["ok", "unauthorized"]);
});

test("a write whose group is deleted before it saves is refused", async (t) => {
  const [owner, member] = await times(2, () => signUp(server.url));
  const { groupId } = await groupOf(owner, member);

  const lock = await lockRow(t, server, "groups", groupId);
  const deletion = owner.outcome("deleteGroup", { groupId });
  await lock.waitForBlocked(1);
  const write = member.outcome("putAlarm", alarmIn(groupId), "key");
  await lock.waitForBlocked(2);
  await lock.release();

  assert.deepEqual([await deletion, await write], ["ok", "forbidden"]);
});

test("one idempotency key sent to two groups at once makes one write", async (t) => {
  const mia = await signUp(server.url);
  const groups = await times(2, () => groupOf(mia));

  const lock = await lockRow(t, server, "profiles", mia.id);
  const writes = times(2, (index) =>
    mia.call("putAlarm", alarmIn(groups[index].groupId), "key"),
  );
  await lock.waitForBlocked(2);
  await lock.release();

  const [firstReply, secondReply] = await writes;
  const { changes } = await mia.call("sync");
  assert.deepEqual(secondReply, firstReply);
  assert.deepEqual(
    changes.flatMap(({ rows }) => rows.alarms ?? []),
    [firstReply],
  );
});
