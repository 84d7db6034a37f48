import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { client, groupOf, signIn, signUp, times } from "./support/api.ts";
import {
  alarmIn,
  answerTo,
  countdownIn,
  editOf,
  hour,
  optOutOf,
  presetIn,
  reportIn,
} from "./support/inputs.ts";
import { listenAs, syncedReplicaOf } from "./support/phone.ts";
import { withServer } from "./support/server.ts";

const server = withServer();
const anotherDevice = ({ identity }) =>
  signIn(server.url, { ...identity, deviceId: randomUUID() });

async function wholeDatabase() {
  const tables = await server.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const everyRow = tables.map(
    ({ tablename }) => `select t::text from ${tablename} t`,
  );
  return JSON.stringify(await server.query(everyRow.join(" union all ")));
}

test("registering again replaces the device's token, and keeps the name", async () => {
  const mia = await signUp(server.url, "Mia");
  const line = await listenAs(mia);
  const again = await signIn(server.url, {
    ...mia.identity,
    displayName: "Other",
  });
  assert.equal((await again.call("sync")).profile.displayName, "Mia");
  assert.equal(await mia.outcome("sync"), "unauthorized");
  assert.equal(await line.closed(), 4401);
});

test("another secret is refused, and signs nobody out", async () => {
  const mia = await signUp(server.url);
  const guess = { ...mia.identity, recoverySecret: "0".repeat(64) };
  assert.equal(
    await client(server.url).outcome("register", guess),
    "wrong_secret",
  );
  assert.equal(await mia.outcome("sync"), "ok");
});

test("neither a token nor a secret is stored", async () => {
  const { id, token, identity } = await signUp(server.url);
  const stored = await wholeDatabase();
  assert.ok(stored.includes(id));
  for (const secret of [token, identity.recoverySecret]) {
    assert.ok(!stored.includes(secret));
    assert.ok(!stored.includes(Buffer.from(secret).toString("hex")));
  }
});

test("an eleventh device signs out the one longest unseen, whose reports go", async () => {
  const first = await signUp(server.url);
  const { groupId } = await groupOf(first);
  const second = await anotherDevice(first);
  await second.call("putReport", reportIn(groupId));
  await times(8, () => anotherDevice(first));
  server.time += 2 * hour;
  await first.call("sync");

  await anotherDevice(first);
  assert.equal(await second.outcome("sync"), "unauthorized");
  assert.equal((await first.snapshot(groupId)).rows.reports, undefined);
});

test("signing out takes only that device's token, socket and reports", async () => {
  const phone = await signUp(server.url);
  const tablet = await anotherDevice(phone);
  const { groupId } = await groupOf(phone);
  const kept = await phone.call("putReport", reportIn(groupId));
  await tablet.call("putReport", reportIn(groupId));
  const [phoneLine, tabletLine] = [
    await listenAs(phone),
    await listenAs(tablet),
  ];

  await tablet.call("signOut");
  assert.equal(await tablet.outcome("sync"), "unauthorized");
  assert.equal(await tabletLine.closed(), 4401);
  assert.equal((await phoneLine.next("changed")).groupId, groupId);
  assert.deepEqual((await phone.snapshot(groupId)).rows.reports, [kept]);
});

test("a new name and zone show in every group", async () => {
  const mia = await signUp(server.url);
  const groups = await times(2, () => groupOf(mia));
  const phone = await syncedReplicaOf(mia);
  await mia.call("updateProfile", {
    displayName: "Mimi",
    deviceZone: "Asia/Calcutta",
    pushToken: randomUUID(),
  });
  assert.equal((await phone.sync()).profile.displayName, "Mimi");
  for (const { groupId } of groups) {
    const { displayName, zone } = phone.groups[groupId].members[mia.id];
    assert.deepEqual([displayName, zone], ["Mimi", "Asia/Calcutta"]);
  }
});

test("a deleted owner's group passes to its oldest admin, or is deleted", async () => {
  const [owner, early, late] = await times(3, () => signUp(server.url));
  const { groupId, code } = await groupOf(owner, early);
  await groupOf(owner, early);
  server.time += hour;
  await late.call("joinGroup", { code });
  for (const { id } of [late, early])
    await owner.call("setRole", { groupId, profileId: id, role: "admin" });

  await owner.call("deleteProfile", {}, "a-key");
  assert.deepEqual((await early.call("sync")).groupIds, [groupId]);
  assert.equal(
    (await early.call("regenerateCode", { groupId })).ownerId,
    early.id,
  );
  assert.equal(await owner.outcome("sync"), "unauthorized");
  assert.equal((await owner.attempt("register", owner.identity)).status, 410);
});

test("a deleted profile leaves no id, name, zone or answer, even in groups that it had left", async () => {
  const zone = "Pacific/Chatham";
  const zelda = await signUp(server.url, "Zelda", zone);
  const ben = await signUp(server.url, "Ben");
  const groups = await times(3, async () => {
    const { groupId, code } = await groupOf(zelda);
    await ben.call("joinGroup", { code }, `join-${groupId}`);
    await zelda.call("setRole", { groupId, profileId: ben.id, role: "admin" });
    const alarm = await zelda.call(
      "putAlarm",
      alarmIn(groupId, { memberIds: [zelda.id, ben.id] }),
      groupId,
    );
    await ben.call("putAlarm", editOf(alarm, { hour: 8 }), groupId);
    await zelda.call("putChoice", optOutOf(alarm));
    await zelda.call("postResponse", answerTo(alarm));
    await zelda.call("putReport", reportIn(groupId, { zone }));
    await zelda.call("putPreset", presetIn(groupId));
    await zelda.call("startCountdown", countdownIn(groupId));
    return { groupId, code };
  });
  const [stayed, left, deleted] = groups;
  await zelda.call("handOver", { ...left, profileId: ben.id });
  await zelda.call("leaveGroup", left);
  await zelda.call("deleteGroup", deleted);
  const phone = await syncedReplicaOf(ben);

  await zelda.call("deleteProfile");
  assert.deepEqual(
    (await phone.sync()).changes.map(({ full }) => full),
    [true, true],
  );
  const everywhere = (await wholeDatabase()) + JSON.stringify(phone.groups);
  for (const trace of [
    zelda.id,
    zelda.identity.deviceId,
    "Zelda",
    zone,
    "answered",
  ]) {
    assert.ok(!everywhere.includes(trace), trace);
  }
  for (const { groupId, code } of [stayed, left]) {
    const { alarms, presets, countdowns } = (await ben.snapshot(groupId)).rows;
    const { ownerProfileId, updatedBy, memberIds, version } = alarms[0];
    assert.deepEqual(
      [ownerProfileId, updatedBy, memberIds, version],
      [null, ben.id, [ben.id], 2],
    );
    assert.deepEqual(
      [presets[0].updatedBy, countdowns[0].startedBy],
      [null, null],
    );
    assert.deepEqual(
      await ben.call("putAlarm", alarmIn(groupId), groupId),
      alarms[0],
    );
    assert.equal(
      (await ben.call("joinGroup", { code }, `join-${groupId}`)).ownerId,
      ben.id,
    );
  }
});
