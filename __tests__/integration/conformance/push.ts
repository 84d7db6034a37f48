import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { report, until } from "./world";

const asksToSync = ({ type }) => type === "sync";

export function push(world) {
  /** The message about the group's newest revision. */
  async function latest(heard, me) {
    const { revision } = await me.snapshot();
    const find = () => heard.find((message) => message.revision === revision);
    await until(find);
    return { ...find(), revision: "latest" };
  }

  test("every member hears of a change, the writer too", async () => {
    const { id: groupId, owner, member } = await world.group();
    const feeds = [await owner.listen(), await member.listen()];
    for (const write of [
      () => owner.putAlarm(),
      () => owner.ask("putReport", report),
    ]) {
      await write();
      for (const heard of feeds)
        assert.deepEqual(await latest(heard, owner), {
          type: "changed",
          groupId,
          revision: "latest",
        });
    }
  });

  test("an answer travels in its message, and a snooze does not", async () => {
    const { id: groupId, owner, member } = await world.group();
    const alarm = await owner.putAlarm({ responseMode: "together" });
    const heard = await member.listen();
    await owner.answer(alarm, "snoozed");
    assert.equal((await latest(heard, owner)).type, "changed");
    const response = await owner.answer(alarm, "up");
    assert.deepEqual(await latest(heard, owner), {
      type: "answered",
      groupId,
      revision: "latest",
      response,
    });
  });

  test("a profile's other device is asked to sync, and hears a group joined since", async () => {
    const { code, owner, outsider } = await world.group();
    const phone = await outsider("Ann");
    const heard = await (await outsider("Ann", phone.identity)).listen();
    async function assertAsked(act) {
      heard.length = 0;
      await act();
      await until(() => heard.some(asksToSync));
    }
    await assertAsked(() =>
      phone.call("updateProfile", { displayName: "Anna" }),
    );
    await assertAsked(() => phone.support());
    await assertAsked(() =>
      phone.call("createGroup", { id: randomUUID(), name: "Mine" }),
    );
    await assertAsked(() => phone.call("joinGroup", { code }));
    await owner.putAlarm();
    assert.equal((await latest(heard, owner)).type, "changed");
    await assertAsked(() => owner.ask("deleteGroup"));
  });

  test("a removed member is asked to sync, and then hears nothing of the group", async () => {
    const { owner, member } = await world.group();
    const heard = await member.listen();
    await owner.ask("removeMember", { profileId: member.id });
    await owner.answer(await owner.putAlarm(), "up");
    // Messages keep their order, so this one marks the end.
    await member.support();
    await until(() => heard.filter(asksToSync).length === 2);
    assert.deepEqual(heard.slice(heard.findIndex(asksToSync)), [
      { type: "sync" },
      { type: "sync" },
    ]);
  });

  test("a device whose token was replaced is asked to sync, and listens on with the new one", async () => {
    const { owner, member } = await world.group();
    const heard = await member.listen();
    const { token } = await member.call("register", member.identity);
    await until(() => heard.some(asksToSync));
    member.token = token;
    heard.length = 0;
    await member.push.register();
    await until(() => heard.some(asksToSync));
    await owner.putAlarm();
    assert.equal((await latest(heard, owner)).type, "changed");
  });

  test("an unregistered channel hears nothing", async () => {
    const { owner, member } = await world.group();
    const [heard, unheard] = [await owner.listen(), await member.listen()];
    await member.push.unregister();
    unheard.length = 0;
    await owner.putAlarm();
    await latest(heard, owner);
    assert.deepEqual(unheard, []);
  });
}
