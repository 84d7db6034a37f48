import assert from "node:assert/strict";
import { test } from "node:test";

import { createContext } from "../src/context.ts";
import { connect } from "../src/database/connect.ts";
import { readGroup } from "../src/groups/optimisticWrite.ts";
import { digest } from "../src/profiles/secrets.ts";
import { groupOf, signUp, times } from "./support/api.ts";
import { alarmIn, editOf } from "./support/inputs.ts";
import { listenAs } from "./support/phone.ts";
import { lockRow, withServer } from "./support/server.ts";

const server = withServer();

function openContext(t) {
  const db = connect(server.databaseUrl, 2);
  t.after(() => db.destroy());
  return createContext(db, { now: () => server.time });
}

/** Creates a group with one alarm, labelled "School". */
async function createAlarm(owner, ...members) {
  const { groupId } = await groupOf(owner, ...members);
  return owner.call("putAlarm", alarmIn(groupId));
}

/** Reads the alarm's group without locks and relabels the alarm, but does not save yet. */
async function prepareSave(context, profile, alarm, key = "key") {
  const tokenHash = digest(profile.token);
  const edit = await readGroup(
    { context, tokenHash, now: server.time },
    alarm.groupId,
    {},
  );
  const reply = edit.put("alarms", { ...alarm, label: "Saved" });
  return { edit, tokenHash, keyHash: digest(key), route: "putAlarm", reply };
}

async function prepareScenario(context) {
  const owner = await signUp(server.url);
  const alarm = await createAlarm(owner);
  return { owner, alarm, save: await prepareSave(context, owner, alarm) };
}

async function countSavedAlarms(...alarms) {
  const rows = await server.query(
    "select from records where group_id = any ($1) and data ->> 'label' = 'Saved'",
    [alarms.map(({ groupId }) => groupId)],
  );
  return rows.length;
}

test("a batch stores each edit and pushes it to its own group", async (t) => {
  const context = openContext(t);
  const scenarios = await times(3, () => prepareScenario(context));
  const sockets = await times(3, (index) => listenAs(scenarios[index].owner));

  await times(3, (index) => context.saveInBatch(scenarios[index].save));
  for (const [index, { alarm }] of scenarios.entries()) {
    assert.equal(await countSavedAlarms(alarm), 1);
    const { groupId, revision } = await sockets[index].next("changed");
    assert.deepEqual([groupId, revision], [alarm.groupId, alarm.revision + 1]);
  }
});

const conflicts = {
  "group has changed": ({ owner, alarm }) =>
    owner.call("putAlarm", editOf(alarm)),
  "group was deleted": ({ owner, alarm }) =>
    owner.call("deleteGroup", { groupId: alarm.groupId }),
  "group is locked": ({ alarm }, t) =>
    lockRow(t, server, "groups", alarm.groupId),
  "profile is locked": ({ owner }, t) =>
    lockRow(t, server, "profiles", owner.id),
  "token was revoked": ({ owner }) => owner.call("signOut"),
  "key was used": ({ owner }) => owner.call("updateProfile", {}, "key"),
};

for (const [description, causeConflict] of Object.entries(conflicts)) {
  test(`an edit whose ${description} is skipped, and the rest of its batch is saved`, async (t) => {
    const context = openContext(t);
    const [conflicting, other] = await times(2, () => prepareScenario(context));
    await causeConflict(conflicting, t);

    const results = await Promise.all(
      [conflicting.save, other.save].map(context.saveInBatch),
    );
    assert.deepEqual(results, [false, true]);
    assert.equal(await countSavedAlarms(conflicting.alarm), 0);
  });
}

test("a batch saves only the first edit of a group", async (t) => {
  const context = openContext(t);
  const profiles = await times(2, () => signUp(server.url));
  const alarm = await createAlarm(...profiles);
  const saves = await times(2, (index) =>
    prepareSave(context, profiles[index], alarm),
  );

  assert.deepEqual(await Promise.all(saves.map(context.saveInBatch)), [
    true,
    false,
  ]);
});

test("a batch saves only the first edit of a profile", async (t) => {
  const context = openContext(t);
  const owner = await signUp(server.url);
  const alarms = await times(2, () => createAlarm(owner));
  const saves = await times(2, (index) =>
    prepareSave(context, owner, alarms[index]),
  );

  assert.deepEqual(await Promise.all(saves.map(context.saveInBatch)), [
    true,
    false,
  ]);
});

test("a constraint violation stores nothing of its batch, and reports so for every edit", async (t) => {
  const context = openContext(t);
  const [first, second] = await times(2, () => prepareScenario(context));
  second.save.edit.put("alarms", first.alarm);

  assert.deepEqual(
    await Promise.all([first.save, second.save].map(context.saveInBatch)),
    [false, false],
  );
  assert.equal(await countSavedAlarms(first.alarm, second.alarm), 0);
});
