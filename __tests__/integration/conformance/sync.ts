import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { collections, limits } from "@social-clock/contract";

import { day, has, idsOf, minute, report } from "./world";

function applyTo(rows, changes) {
  for (const { collection, id } of changes.removed)
    delete rows[`${collection}/${id}`];
  for (const collection of collections)
    for (const row of changes.rows[collection] ?? [])
      rows[`${collection}/${row.id}`] = row;
  return rows;
}

export function sync(world) {
  test("a snapshot comes first, then only what changed, each row once", async () => {
    const { owner, member } = await world.group();
    await owner.putAlarm();
    has(await member.changes(), { full: true, removed: [] });
    assert.equal(await member.changes(), undefined);
    const { id } = await owner.putAlarm();
    const edited = await owner.putAlarm({ id, expectedVersion: 1, hour: 8 });
    const { full, revision, rows } = await member.changes();
    assert.deepEqual(
      [full, revision, rows.alarms],
      [false, edited.revision, [edited]],
    );
    assert.deepEqual(idsOf(rows.members), []);
  });

  test("the changes add up to the snapshot", async () => {
    const { owner, member, admit } = await world.group();
    const known = applyTo({}, await owner.changes());
    const alarm = await member.putAlarm({ memberIds: [member.id] });
    for (const step of [
      () => member.answer(alarm, "up"),
      () => member.ask("putChoice", { alarmId: alarm.id, ringsForMe: false }),
      () => member.ask("putReport", report),
      () => member.putPreset(),
      async () => member.change(await member.start(), "cancel"),
      () => member.call("updateProfile", { displayName: "Thomas" }),
      () => admit("Ann"),
      () => member.ask("leaveGroup"),
      () => admit("Tom", member.identity),
      () => owner.ask("deleteAlarm", { id: alarm.id, expectedVersion: 1 }),
    ]) {
      await step();
      const changes = await owner.changes();
      assert.equal(changes.full, false);
      assert.deepEqual(
        applyTo(known, changes),
        applyTo({}, await owner.snapshot()),
      );
    }
  });

  test("a cursor that cannot be served gets a snapshot", async () => {
    const { id, owner } = await world.group();
    const { epoch, changes } = await owner.call("sync");
    const { revision } = changes[0];
    for (const cursor of [
      { epoch: "restored", revisions: { [id]: revision } },
      { epoch, revisions: { [id]: revision + 1 } },
      { epoch, revisions: { [randomUUID()]: revision } },
    ]) {
      const reply = await owner.call("sync", { cursor });
      has(reply, { epoch, now: world.now, groupIds: [id] });
      has(reply.changes[0], { full: true, revision });
    }
  });

  test("naming a group in the cursor shows a stranger nothing", async () => {
    const { id, outsider } = await world.group();
    const stranger = await outsider();
    const { epoch } = await stranger.call("sync");
    const cursor = { epoch, revisions: { [id]: 1 } };
    has(await stranger.call("sync", { cursor }), { groupIds: [], changes: [] });
  });

  test("a snapshot leaves out old answers and ended countdowns, but no paused one", async () => {
    const { owner } = await world.group();
    const answer = await owner.answer(await owner.putAlarm(), "up");
    const ended = await owner.start();
    const cancelled = await owner.change(await owner.start(), "cancel");
    const paused = await owner.change(await owner.start(), "pause");
    const held = async () => {
      const { responses = [], countdowns } = (await owner.snapshot()).rows;
      return idsOf([...responses, ...countdowns]);
    };
    world.now += limits.snapshotDays * day - minute;
    assert.deepEqual(await held(), idsOf([answer, ended, cancelled, paused]));
    world.now += 10 * minute;
    assert.deepEqual(await held(), [paused.id]);
  });
}
