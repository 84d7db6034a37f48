import assert from "node:assert/strict";
import { test } from "node:test";

import { client, groupOf, signUp, times } from "./support/api.ts";
import {
  alarmIn,
  answerTo,
  countdownIn,
  day,
  deletionOf,
  editOf,
  hour,
  minute,
  monday,
  optOutOf,
  reportIn,
} from "./support/inputs.ts";
import { listenAs, syncedReplicaOf } from "./support/phone.ts";
import { lockRow, withServer } from "./support/server.ts";

const server = withServer();

async function household() {
  const mia = await signUp(server.url);
  const { groupId } = await groupOf(mia);
  const alarm = await mia.call("putAlarm", alarmIn(groupId));
  return { mia, groupId, alarm, phone: await syncedReplicaOf(mia) };
}

test("a sync carries only what changed since the cursor", async () => {
  const { mia, groupId, alarm, phone } = await household();
  assert.deepEqual((await phone.sync()).changes, []);

  const added = await mia.call("putAlarm", alarmIn(groupId));
  await mia.call("deleteAlarm", deletionOf(alarm));
  const [changes] = (await phone.sync()).changes;
  assert.equal(changes.full, false);
  assert.deepEqual(Object.keys(changes.rows).sort(), ["activity", "alarms"]);
  assert.deepEqual(changes.rows.alarms, [added]);
  assert.deepEqual(changes.removed, [{ collection: "alarms", id: alarm.id }]);
  assert.deepEqual(phone.groups, (await syncedReplicaOf(mia)).groups);
});

test("syncs that arrive together each get their own profile, and an invalid token among them is refused", async () => {
  const names = Array.from({ length: 40 }, (_, index) =>
    index % 5 === 0 ? undefined : `Profile ${index}`,
  );
  const callers = await Promise.all(
    names.map((name) =>
      name ? signUp(server.url, name) : client(server.url, "invalid"),
    ),
  );
  const replies = await Promise.all(
    callers.map((caller) => caller.attempt("sync")),
  );
  assert.deepEqual(
    replies.map(({ body }) => body.profile?.displayName ?? body.code),
    names.map((name) => name ?? "unauthorized"),
  );
});

test("a cursor that is ahead, or far behind, gets a snapshot", async () => {
  const { groupId, phone } = await household();
  phone.groups[groupId].revision += 1;
  assert.equal((await phone.sync()).changes[0].full, true);

  await server.query(
    "update groups set revision = revision + 2001 where id = $1",
    [groupId],
  );
  assert.equal((await phone.sync()).changes[0].full, true);
});

test("rewritten tables change the epoch, and open sockets are told to sync", async () => {
  const { mia, phone } = await household();
  const { epoch } = await phone.sync();
  const line = await listenAs(mia);

  await server.query("vacuum full groups");
  await line.next("sync");
  const reply = await phone.sync();
  assert.notEqual(reply.epoch, epoch);
  assert.equal(reply.changes[0].full, true);
});

test("a snapshot leaves out answers and countdowns that ended over three days ago", async () => {
  const { mia, groupId, alarm } = await household();
  await mia.call("postResponse", answerTo(alarm));
  const [, paused] = await times(2, () =>
    mia.call("startCountdown", countdownIn(groupId)),
  );
  await mia.call(
    "changeCountdown",
    editOf(paused, { action: "pause", at: monday }),
  );

  server.time = monday + 3 * day;
  const recent = (await mia.snapshot(groupId)).rows;
  assert.deepEqual([recent.responses.length, recent.countdowns.length], [1, 2]);

  server.time += hour;
  const later = (await mia.snapshot(groupId)).rows;
  assert.equal(later.responses, undefined);
  assert.deepEqual(
    later.countdowns.map(({ id }) => id),
    [paused.id],
  );
});

test("a snapshot has the newest page of activity, and paging gives the rest once", async () => {
  const { mia, groupId } = await household();
  await times(59, () => mia.call("putAlarm", alarmIn(groupId)));

  const first = await mia.call("listActivity", { groupId });
  const second = await mia.call("listActivity", {
    groupId,
    before: first.events.at(-1).revision,
  });
  assert.deepEqual([first.more, second.more], [true, false]);
  assert.deepEqual(
    [...first.events, ...second.events].map(({ revision }) => revision),
    Array.from({ length: 60 }, (_, index) => 61 - index),
  );
  const { activity } = (await mia.snapshot(groupId)).rows;
  assert.deepEqual(
    activity.sort((a, b) => b.revision - a.revision),
    first.events,
  );
});

test("sync renews a report once it is an hour old, and tells nobody", async () => {
  const { mia, groupId, phone } = await household();
  server.time += 30 * minute;
  const report = await mia.call("putReport", reportIn(groupId));
  const line = await listenAs(mia);
  const seenAt = async () => {
    await phone.sync();
    return phone.groups[groupId].reports[report.id].seenAt;
  };

  server.time += hour - 1;
  assert.deepEqual(await mia.call("putReport", reportIn(groupId)), report);
  assert.equal(await seenAt(), report.seenAt);
  line.heard.length = 0;
  server.time += 1;
  assert.equal(await seenAt(), server.time);

  const { revision } = await mia.call("putAlarm", alarmIn(groupId));
  assert.equal((await line.next("changed")).revision, revision);
});

test("a report renewal that waits behind another write takes the next revision", async (t) => {
  const [mia, ben] = await times(2, () => signUp(server.url));
  const { groupId } = await groupOf(mia, ben);
  await ben.call("putReport", reportIn(groupId));
  server.time += hour;

  const lock = await lockRow(t, server, "groups", groupId);
  const write = mia.call("putAlarm", alarmIn(groupId));
  await lock.waitForBlocked(1);
  const snapshot = ben.snapshot(groupId);
  await lock.waitForBlocked(2);
  await lock.release();

  const { revision, rows } = await snapshot;
  assert.deepEqual(
    [revision, rows.reports[0].seenAt],
    [(await write).revision + 1, server.time],
  );
});

test("a report renewal that waits behind the member's removal does not bring the report back", async (t) => {
  const [mia, ben] = await times(2, () => signUp(server.url));
  const { groupId } = await groupOf(mia, ben);
  await ben.call("putReport", reportIn(groupId));
  server.time += hour;

  const lock = await lockRow(t, server, "groups", groupId);
  const removal = mia.call("removeMember", { groupId, profileId: ben.id });
  await lock.waitForBlocked(1);
  const sync = ben.call("sync");
  await lock.waitForBlocked(2);
  await lock.release();

  await Promise.all([removal, sync]);
  assert.equal((await mia.snapshot(groupId)).rows.reports, undefined);
});

test("history is pruned after 90 days, and a phone that was away for longer still syncs right", async () => {
  const { mia, groupId, alarm, phone } = await household();
  const kept = await mia.call("putAlarm", alarmIn(groupId), "a-key");
  await mia.call("putChoice", optOutOf(kept));
  await mia.call("putChoice", optOutOf(alarm));
  await mia.call("postResponse", answerTo(alarm));
  await mia.call("startCountdown", countdownIn(groupId));
  await mia.call("deleteAlarm", deletionOf(alarm));
  await mia.attempt("joinGroup", { code: "AAAAAAAA" });
  const present = await syncedReplicaOf(mia);
  const stored = async () => {
    const rows = await server.query(
      "select collection from records where group_id = $1 order by 1",
      [groupId],
    );
    return rows.map(({ collection }) => collection);
  };

  const everything = await stored();
  server.time = monday + 89 * day;
  await server.prune();
  assert.deepEqual(await stored(), everything);

  server.time = monday + 91 * day;
  await server.prune();
  assert.deepEqual(await stored(), ["alarms", "choices", "members"]);
  assert.deepEqual(
    await server.query(
      "select from idempotency_keys union all select from code_guesses",
    ),
    [],
  );
  assert.equal((await phone.sync()).changes[0].full, true);
  assert.deepEqual(phone.groups[groupId].alarms, { [kept.id]: kept });
  assert.deepEqual((await present.sync()).changes, []);
});
