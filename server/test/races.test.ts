import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { createScratchDatabase } from "../../dev/server/database.ts";
import { migrate } from "../src/database/migrate.ts";
import {
  groupOf,
  newIdentity,
  signIn,
  signUp,
  tally,
  times,
} from "./support/api.ts";
import {
  alarmIn,
  answerTo,
  countdownIn,
  editOf,
  presetIn,
} from "./support/inputs.ts";
import { syncedReplicaOf } from "./support/phone.ts";
import { lockRow, query, withServer } from "./support/server.ts";

const server = withServer();
const people = (count) => times(count, () => signUp(server.url));

test("a phone that syncs while eight people write misses nothing", async () => {
  const writers = await people(8);
  const groups = await times(2, () => groupOf(...writers));
  const phone = await syncedReplicaOf(writers[0]);
  let writing = true;
  const writes = times(8, async (index) => {
    const { groupId } = groups[index % 2];
    for (let count = 0; count < 45; count++) {
      const alarm = await writers[index].call("putAlarm", alarmIn(groupId));
      await writers[index].call("postResponse", answerTo(alarm));
    }
  }).finally(() => {
    writing = false;
  });
  while (writing) await phone.sync();
  await writes;
  await phone.sync();

  for (const { groupId } of groups) {
    const { alarms, responses, activity } = phone.groups[groupId];
    const counts = [alarms, responses, activity].map(
      (rows) => Object.keys(rows).length,
    );
    assert.deepEqual(counts, [180, 180, 360 + 7]);
  }
});

test("sixty joins at once stop at fifty members", async () => {
  const [owner, ...others] = await people(61);
  const { groupId, code } = await groupOf(owner);
  const outcomes = await times(60, (index) =>
    others[index].outcome("joinGroup", { code }),
  );
  assert.deepEqual(tally(outcomes), { ok: 49, group_full: 11 });
  assert.equal((await owner.snapshot(groupId)).rows.members.length, 50);
});

test("of twenty edits of one version, one wins", async () => {
  const editors = await people(20);
  const { groupId } = await groupOf(...editors);
  const alarm = await editors[0].call("putAlarm", alarmIn(groupId));
  const replies = await times(20, (minute) =>
    editors[minute].attempt("putAlarm", editOf(alarm, { minute })),
  );
  assert.deepEqual(tally(replies.map(({ status }) => status)), {
    200: 1,
    409: 19,
  });
  assert.deepEqual((await editors[0].snapshot(groupId)).rows.alarms, [
    replies.find(({ code }) => code === "ok").body,
  ]);
});

test("twenty requests with one idempotency key make one write and get one reply", async () => {
  const [mia] = await people(1);
  const { groupId } = await groupOf(mia);
  const input = alarmIn(groupId);
  const replies = await times(20, () => mia.call("putAlarm", input, "once"));
  const { rows } = await mia.snapshot(groupId);
  assert.equal(rows.activity.length, 1);
  for (const reply of replies) assert.deepEqual([reply], rows.alarms);
});

test("four migrators at once all succeed", async (t) => {
  const { url, drop } = await createScratchDatabase();
  t.after(drop);
  await times(4, () => migrate(url));
  assert.deepEqual(await query(url, "select count(*)::int from groups"), [
    { count: 0 },
  ]);
});

test("members who start one saved timer at once share one countdown", async () => {
  const members = await people(8);
  const { groupId } = await groupOf(...members);
  const { id: presetId } = await members[0].call(
    "putPreset",
    presetIn(groupId),
  );
  const started = await times(8, (index) =>
    members[index].call("startCountdown", countdownIn(groupId, { presetId })),
  );
  assert.equal(new Set(started.map(({ id }) => id)).size, 1);
});

test("of eight groups that take one alarm id at once, one gets it", async () => {
  const owners = await people(8);
  const groups = await times(8, (index) => groupOf(owners[index]));
  const id = randomUUID();
  const outcomes = await times(8, (index) =>
    owners[index].outcome("putAlarm", alarmIn(groups[index].groupId, { id })),
  );
  assert.deepEqual(tally(outcomes), { ok: 1, id_taken: 7 });
});

for (const [route, input, most, refusal] of [
  ["putAlarm", alarmIn, 200, "too_many_alarms"],
  ["putPreset", presetIn, 100, "too_many_presets"],
  ["startCountdown", countdownIn, 20, "too_many_countdowns"],
]) {
  test(`${route} stops at ${most} in a group, however many come at once`, async () => {
    const members = await people(5);
    const { groupId } = await groupOf(...members);
    const outcomes = [];
    await times(5, async (index) => {
      for (let count = 0; count <= most / 5; count++) {
        outcomes.push(await members[index].outcome(route, input(groupId)));
      }
    });
    assert.deepEqual(tally(outcomes), { ok: most, [refusal]: 5 });
  });
}

test("a profile stops at fifty groups, however many come at once", async () => {
  const [mia, ben] = await people(2);
  const outcomes = await times(55, () =>
    mia.outcome("createGroup", { id: randomUUID(), name: "Club" }),
  );
  assert.deepEqual(tally(outcomes), { ok: 50, too_many_groups: 5 });
  assert.equal(
    await mia.outcome("joinGroup", await groupOf(ben)),
    "too_many_groups",
  );
});

test("of fifteen devices that register at once, ten stay signed in", async () => {
  const identity = { ...newIdentity(), deviceId: undefined };
  const devices = await times(15, () => signIn(server.url, identity));
  const outcomes = await times(15, (index) => devices[index].outcome("sync"));
  assert.deepEqual(tally(outcomes), { ok: 10, unauthorized: 5 });
});

for (const [route, fields] of [
  ["removeMember", {}],
  ["setRole", { role: "member" }],
]) {
  test(`an admin's edit that waits behind their ${route} is refused`, async (t) => {
    const [owner, ben] = await people(2);
    const { groupId } = await groupOf(owner, ben);
    const target = { groupId, profileId: ben.id };
    await owner.call("updateGroup", { groupId, editPolicy: "admins" });
    await owner.call("setRole", { ...target, role: "admin" });

    const lock = await lockRow(t, server, "groups", groupId);
    const change = owner.outcome(route, { ...target, ...fields });
    await lock.waitForBlocked(1);
    const edit = ben.outcome("putAlarm", alarmIn(groupId));
    await lock.waitForBlocked(2);
    await lock.release();
    assert.deepEqual([await change, await edit], ["ok", "forbidden"]);
  });
}

test("people who share groups can rename, write and delete their profiles at once", async () => {
  const [keeper, ...leavers] = await people(7);
  const groups = await times(4, () => groupOf(keeper, ...leavers));
  const outcomes = await Promise.all(
    leavers.flatMap((person) => [
      person.outcome("updateProfile", { displayName: "Renamed" }),
      person.outcome("putAlarm", alarmIn(groups[0].groupId)),
      person.outcome("deleteProfile"),
      ...groups.map(({ groupId }) =>
        person.outcome("putAlarm", alarmIn(groupId)),
      ),
    ]),
  );
  assert.deepEqual(
    outcomes.filter((code) => code !== "ok" && code !== "unauthorized"),
    [],
  );
  const known = JSON.stringify(await keeper.call("sync"));
  for (const { id } of leavers) assert.ok(!known.includes(id));
});
