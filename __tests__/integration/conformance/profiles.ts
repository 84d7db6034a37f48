import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { limits } from "@social-clock/contract";

import { localReceipt } from "../../../dev/backend/localReceipts";
import { audioFixture, day, has, refused, report, times } from "./world";

export function profiles(world) {
  const profileOf = async (me) => (await me.call("sync")).profile;

  test("the time needs no token, and a sync needs a valid one", async () => {
    const mia = await world.person();
    const anonymous = { token: undefined };
    assert.deepEqual(await mia.call("time", {}, anonymous), { now: world.now });
    for (const token of [undefined, "made-up", "constructor"])
      await refused(mia.call("sync", {}, { token }), "unauthorized");
  });

  test("registering again replaces the device's token and keeps the name", async () => {
    const mia = await world.person("Mia");
    const { token } = await mia.call("register", {
      ...mia.identity,
      displayName: "Other",
    });
    await refused(mia.call("sync"), "unauthorized");
    mia.token = token;
    assert.deepEqual(await profileOf(mia), {
      displayName: "Mia",
      supporter: false,
    });
  });

  test("another secret cannot take a profile", async () => {
    const { id } = await world.person();
    await refused(world.person("Eve", { id }), "wrong_secret");
  });

  test("a bad field is refused by name", async () => {
    const mia = await world.person();
    for (const [field, value] of [
      ["id", "7"],
      ["recoverySecret", "short"],
      ["displayName", "a\0b"],
      ["displayName", "🌅".repeat(limits.displayNameLength + 1)],
      ["deviceZone", "Mars/Olympus"],
    ]) {
      await refused(
        mia.call("register", { ...mia.identity, [field]: value }),
        "invalid",
        field,
      );
    }
  });

  test("one device too many signs out the one longest unseen", async () => {
    const first = await world.person();
    const [second, third] = await times(limits.devicesPerProfile - 1, () => {
      world.now += day;
      return world.person("Mia", first.identity);
    });
    await first.call("sync");
    await world.person("Mia", first.identity);
    await refused(second.call("sync"), "unauthorized");
    for (const kept of [first, third])
      has(await profileOf(kept), { displayName: "Mia" });
  });

  test("a new name and zone reach the group, as typed", async () => {
    const { owner, member } = await world.group();
    await owner.changes();
    const displayName = `<b>"توم"</b> 👨‍👩‍👧 '\\`;
    const zone = "Asia/Calcutta";
    await member.call("updateProfile", {
      displayName,
      deviceZone: zone,
      pushToken: randomUUID(),
    });
    has((await owner.changes()).rows.members[0], {
      id: member.id,
      displayName,
      zone,
    });
  });

  test("signing out ends that device's token and report alone", async () => {
    const { owner, member, outsider } = await world.group();
    const tablet = await outsider("Tom", member.identity);
    const kept = await member.ask("putReport", report);
    await tablet.ask("putReport", report);
    await tablet.call("signOut");
    await refused(tablet.call("sync"), "unauthorized");
    for (const me of [owner, member])
      assert.deepEqual((await me.snapshot()).rows.reports, [kept]);
  });

  test("a deleted owner's group passes to the oldest admin, with no trace of them", async () => {
    const { id, owner, member, admit } = await world.group();
    const [ann, bob] = [await admit("Ann"), await admit("Bob")];
    for (const admin of [bob, ann])
      await owner.ask("setRole", { profileId: admin.id, role: "admin" });
    const alarm = await owner.putAlarm({ memberIds: [owner.id, ann.id] });
    await owner.answer(alarm, "up");
    await owner.ask("putChoice", { alarmId: alarm.id, ringsForMe: false });
    await owner.ask("putReport", report);
    await owner.putPreset();
    await owner.start();
    await owner.support();
    await owner.upload(audioFixture("tone.mp3"), { groupId: id });
    await member.changes();

    await owner.call("deleteProfile");
    const changes = await member.changes();
    assert.equal(changes.full, true);
    assert.equal(changes.group.ownerId, ann.id);
    assert.doesNotMatch(
      JSON.stringify(changes),
      new RegExp(`${owner.id}|"Mia"|answered`),
    );
    has(
      changes.rows.members.find((row) => row.id === ann.id),
      { role: "owner" },
    );
    has(changes.rows.alarms[0], { ownerProfileId: null, version: 1 });
    for (const kept of ["presets", "countdowns", "sounds"])
      assert.equal(changes.rows[kept].length, 1);
    await refused(owner.call("sync"), "unauthorized");
    await refused(owner.call("register", owner.identity), "profile_deleted");
  });

  test("with no admin, the group is deleted with its owner", async () => {
    const { owner, member } = await world.group();
    await owner.call("deleteProfile");
    has(await member.call("sync"), { groupIds: [] });
  });

  test("a deleted profile also goes from a group that it had left", async () => {
    const { owner, member } = await world.group();
    await member.putAlarm();
    await member.ask("leaveGroup");
    await member.call("deleteProfile");
    assert.doesNotMatch(
      JSON.stringify(await owner.snapshot()),
      new RegExp(`${member.id}|"Tom"`),
    );
  });

  test("a purchase serves the profile that recorded it last", async () => {
    const [mia, tom] = await times(2, () => world.person());
    const receipt = localReceipt(randomUUID());
    await refused(
      mia.call("recordPurchase", { ...receipt, proof: "made-up" }),
      "receipt_refused",
    );
    for (const [buyer, other] of [
      [mia, tom],
      [tom, mia],
    ]) {
      assert.deepEqual(await buyer.call("recordPurchase", receipt), {
        supporter: true,
      });
      has(await profileOf(buyer), { supporter: true });
      has(await profileOf(other), { supporter: false });
    }
  });
}
