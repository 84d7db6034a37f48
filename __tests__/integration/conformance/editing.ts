import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { limits } from "@social-clock/contract";

import { has, refused, times } from "./world";

export function editing(world) {
  for (const [collection, put, remove] of [
    ["alarms", "putAlarm", "deleteAlarm"],
    ["presets", "putPreset", "deletePreset"],
  ]) {
    test(`${collection}: an edit needs the version that stands`, async () => {
      const { id: groupId, owner, member } = await world.group();
      const { id } = await owner[put]();
      const edited = await member[put]({
        id,
        expectedVersion: 1,
        label: "New",
      });
      has(edited, {
        groupId,
        label: "New",
        version: 2,
        ownerProfileId: owner.id,
        updatedBy: member.id,
        updatedAt: world.now,
      });
      for (const expectedVersion of [0, 1, 3]) {
        await refused(owner[put]({ id, expectedVersion }), "stale_version");
        await refused(
          owner.ask(remove, { id, expectedVersion }),
          "stale_version",
        );
      }
      assert.deepEqual((await owner.snapshot()).rows[collection], [edited]);
    });

    test(`${collection}: a write based on a different row with the same version is refused`, async () => {
      const { owner, member } = await world.group();
      const { id, updatedAt } = await owner[put]();
      for (const mismatch of [
        { expectedUpdatedAt: updatedAt - 1 },
        { expectedUpdatedBy: member.id },
      ]) {
        const input = { id, expectedVersion: 1, ...mismatch };
        await refused(member[put](input), "stale_version");
        await refused(member.ask(remove, input), "stale_version");
      }
    });

    test(`${collection}: a write whose full precondition matches is accepted`, async () => {
      const { owner, member } = await world.group();
      const getPrecondition = (row) => ({
        id: row.id,
        expectedVersion: row.version,
        expectedUpdatedAt: row.updatedAt,
        expectedUpdatedBy: row.updatedBy,
      });
      const edited = await member[put](getPrecondition(await owner[put]()));
      await owner.ask(remove, getPrecondition(edited));
      assert.equal((await owner.snapshot()).rows[collection]?.length ?? 0, 0);
    });

    test(`${collection}: a deletion can be repeated, and undone from version 0`, async () => {
      const { owner, member } = await world.group();
      const { id } = await owner[put]();
      for (const me of [owner, member]) await me.changes();
      await times(2, () => owner.ask(remove, { id, expectedVersion: 1 }));
      has(await owner.changes(), { removed: [{ collection, id }] });
      await refused(owner[put]({ id, expectedVersion: 1 }), "not_found");
      const again = await owner[put]({ id });
      const { rows, removed } = await member.changes();
      assert.deepEqual([rows[collection], removed], [[again], []]);
    });

    test(`${collection}: under "admins" a member edits only once promoted`, async () => {
      const { owner, member, outsider, restrict } = await world.group();
      await refused((await outsider())[put](), "forbidden");
      await restrict();
      const edit = { id: (await owner[put]()).id, expectedVersion: 1 };
      await refused(member[put](edit), "forbidden");
      await refused(member.ask(remove, edit), "forbidden");
      await owner.ask("setRole", { profileId: member.id, role: "admin" });
      has(await member[put](edit), { version: 2 });
    });

    test(`${collection}: another group's id cannot be taken or deleted`, async () => {
      const [ours, theirs] = await times(2, world.group);
      const row = await ours.owner[put]();
      await refused(theirs.owner[put]({ id: row.id }), "id_taken");
      await theirs.owner.ask(remove, { id: row.id, expectedVersion: 1 });
      assert.deepEqual((await ours.owner.snapshot()).rows[collection], [row]);
    });

    test(`${collection}: a group at its limit still takes edits`, async () => {
      const { owner } = await world.group();
      const [{ id }] = await times(limits[`${collection}PerGroup`], () =>
        owner[put](),
      );
      await refused(owner[put](), `too_many_${collection}`);
      has(await owner[put]({ id, expectedVersion: 1 }), { version: 2 });
    });
  }

  test("a bad field is refused by name", async () => {
    const { owner } = await world.group();
    await refused(owner.putAlarm({ hour: 24 }), "invalid", "hour");
    await refused(owner.putAlarm({ id: "a/b?c" }), "invalid", "id");
    await refused(
      owner.putAlarm({ zoneMode: "group" }),
      "invalid",
      "groupZone",
    );
    await refused(
      owner.putPreset({ durationSec: 0 }),
      "invalid",
      "durationSec",
    );
  });

  test("a repeated key gets the first reply and writes nothing", async () => {
    const { owner, member } = await world.group();
    const key = { idempotencyKey: randomUUID() };
    const first = await owner.putAlarm({}, key);
    await owner.changes();
    assert.deepEqual(await owner.putAlarm({ label: "Other" }, key), first);
    assert.equal(await owner.changes(), undefined);
    await refused(owner.ask("regenerateCode", {}, key), "invalid");
    has(await member.putAlarm({}, key), { ownerProfileId: member.id });
  });

  test("a refusal does not use up its key", async () => {
    const { owner } = await world.group();
    const key = { idempotencyKey: randomUUID() };
    await refused(owner.putAlarm({ expectedVersion: 1 }, key), "not_found");
    has(await owner.putAlarm({}, key), { version: 1 });
  });
}
