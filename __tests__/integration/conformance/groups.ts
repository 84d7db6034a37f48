import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import {
  invitationLink,
  limits,
  printInviteCode,
} from "@social-clock/contract";

import { has, idsOf, refused, report, times } from "./world";

export function groups(world) {
  test("creating a group again gives its owner the same one, and refuses others", async () => {
    const { id, code, owner, member } = await world.group();
    const again = { id, name: "Other" };
    has(await owner.call("createGroup", again), {
      name: "Family",
      ownerId: owner.id,
      editPolicy: "everyone",
      inviteCode: code,
    });
    await refused(member.call("createGroup", again), "id_taken");
  });

  test("a deleted group is gone for everyone, and so are its code and id", async () => {
    const { id, code, owner, member } = await world.group();
    await owner.ask("deleteGroup");
    has(await member.call("sync"), { groupIds: [], changes: [] });
    await refused(member.putAlarm(), "forbidden");
    await refused(member.call("joinGroup", { code }), "unknown_code");
    await refused(owner.call("createGroup", { id, name: "Again" }), "id_taken");
  });

  test("a code previews its group however it was typed or pasted", async () => {
    const { id, code, owner, outsider } = await world.group();
    const alarms = [await owner.putAlarm()];
    const ann = await outsider();
    for (const typed of [
      ` ${printInviteCode(code).toLowerCase()} `,
      `Join us: ${invitationLink(code)}`,
    ]) {
      assert.deepEqual(await ann.call("previewGroup", { code: typed }), {
        id,
        name: "Family",
        memberCount: 2,
        alarms,
      });
    }
    for (const typed of ["", "22222222"])
      await refused(ann.call("previewGroup", { code: typed }), "unknown_code");
  });

  test("joining switches off the chosen alarms, and joining again changes nothing", async () => {
    const { code, owner, outsider } = await world.group();
    const [early, late] = await times(2, () => owner.putAlarm());
    const ann = await outsider("Ann", { deviceZone: "Asia/Tokyo" });
    await owner.changes();
    await ann.call("joinGroup", {
      code,
      optOut: [early.id, early.id, randomUUID()],
    });
    const { rows } = await owner.changes();
    assert.deepEqual(rows.members, [
      {
        id: ann.id,
        role: "member",
        displayName: "Ann",
        zone: "Asia/Tokyo",
        joinedAt: world.now,
      },
    ]);
    assert.equal(rows.choices.length, 1);
    has(rows.choices[0], { alarmId: early.id, ringsForMe: false });
    has(rows.activity[0], {
      type: "member_joined",
      actorName: "Ann",
      targetId: null,
    });
    await ann.call("joinGroup", { code, optOut: [late.id] });
    assert.equal(await owner.changes(), undefined);
  });

  test("a full group takes nobody more", async () => {
    const { admit } = await world.group();
    await times(limits.membersPerGroup - 2, () => admit());
    await refused(admit(), "group_full");
  });

  test("a profile in too many groups can neither create nor join one", async () => {
    const { code, outsider } = await world.group();
    const ann = await outsider();
    const create = () =>
      ann.call("createGroup", { id: randomUUID(), name: "Mine" });
    await times(limits.groupsPerProfile, create);
    await refused(create(), "too_many_groups");
    await refused(ann.call("joinGroup", { code }), "too_many_groups");
  });

  test("not even an admin may manage the group", async () => {
    const { owner, member } = await world.group();
    const input = { profileId: member.id, role: "admin", name: "Mine" };
    await owner.ask("setRole", input);
    for (const route of [
      "updateGroup",
      "deleteGroup",
      "regenerateCode",
      "handOver",
      "setRole",
      "removeMember",
    ])
      await refused(member.ask(route, input), "forbidden");
  });

  test("a new name and a new code reach the members, and the old code stops", async () => {
    const { code, owner, member, admit } = await world.group();
    await member.changes();
    has(await owner.ask("updateGroup", { name: " Crew 🌅 " }), {
      name: "Crew 🌅",
      editPolicy: "everyone",
    });
    const group = await owner.ask("regenerateCode");
    assert.notEqual(group.inviteCode, code);
    has(await member.changes(), { group, full: false });
    await refused(admit(), "unknown_code");
  });

  test("an owner leaves only after handing over", async () => {
    const { owner, member } = await world.group();
    for (const route of ["leaveGroup", "removeMember", "setRole"])
      await refused(
        owner.ask(route, { profileId: owner.id, role: "admin" }),
        "owner_must_hand_over",
      );
    for (const route of ["handOver", "setRole"])
      await refused(
        owner.ask(route, { profileId: randomUUID(), role: "admin" }),
        "not_found",
      );
    for (const { id } of [owner, member])
      has(await owner.ask("handOver", { profileId: id }), { ownerId: id });
    const { members } = (await owner.snapshot()).rows;
    assert.deepEqual(
      members.map((row) => `${row.displayName} ${row.role}`).sort(),
      ["Mia admin", "Tom owner"],
    );
    await owner.ask("leaveGroup");
    has((await member.events())[0], {
      type: "member_left",
      actorName: "Mia",
      detail: {},
    });
    await refused(owner.ask("leaveGroup"), "forbidden");
  });

  test("removing a member takes their rows and replaces the code", async () => {
    const { code, owner, member } = await world.group();
    const alarm = await owner.putAlarm({ memberIds: [owner.id, member.id] });
    const theirs = [
      member,
      await member.ask("putChoice", { alarmId: alarm.id, ringsForMe: false }),
      await member.ask("putReport", report),
      await member.answer(alarm, "snoozed"),
    ];
    await owner.changes();
    await owner.ask("removeMember", { profileId: member.id });
    const { rows, removed } = await owner.changes();
    assert.deepEqual(idsOf(removed), idsOf(theirs));
    assert.deepEqual(rows.alarms, [{ ...alarm, memberIds: [owner.id] }]);
    has(rows.activity[0], {
      type: "member_left",
      actorId: member.id,
      actorName: "Tom",
      detail: { removed: true },
    });
    await refused(member.call("joinGroup", { code }), "unknown_code");
    await refused(member.events(), "forbidden");
    await owner.ask("removeMember", { profileId: member.id });
    assert.equal(await owner.changes(), undefined);
  });

  test("the feed comes in pages, newest first, and a snapshot has the first", async () => {
    const { owner } = await world.group();
    await times(limits.activityPage + 1, (index) =>
      owner.putAlarm({ label: `${index}` }),
    );
    const first = await owner.ask("listActivity");
    assert.equal(first.more, true);
    assert.equal(first.events[0].detail.label, `${limits.activityPage}`);
    const rest = await owner.ask("listActivity", {
      before: first.events.at(-1).revision,
    });
    assert.equal(rest.more, false);
    assert.deepEqual(
      rest.events.map(({ type }) => type),
      ["alarm_created", "member_joined"],
    );
    assert.deepEqual(
      idsOf((await owner.snapshot()).rows.activity),
      idsOf(first.events),
    );
  });
}
