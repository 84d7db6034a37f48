import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { limits, reportRenewalMs } from "@social-clock/contract";

import { has, idsOf, minute, refused, report } from "./world";

export function alarms(world) {
  test("the feed tells an alarm's life, also once it is gone", async () => {
    const { owner } = await world.group();
    const { id, revision } = await owner.putAlarm();
    has(await owner.snapshot(), { revision });
    await owner.putAlarm({ id, expectedVersion: 1, hour: 6 });
    await owner.putAlarm({ id, expectedVersion: 2, hour: 6, enabled: false });
    await owner.ask("deleteAlarm", { id, expectedVersion: 3 });
    const moved = { label: "School", time: "06:00" };
    const events = (await owner.events()).filter(
      ({ targetId }) => targetId === id,
    );
    assert.deepEqual(
      events.map(({ type, detail }) => [type, detail]),
      [
        ["alarm_deleted", moved],
        ["alarm_edited", { ...moved, enabled: false }],
        ["alarm_edited", { ...moved, formerTime: "07:00" }],
        ["alarm_created", { ...moved, time: "07:00" }],
      ],
    );
  });

  test("an edit's event names a new pause, a removed pause and a newly skipped date", async () => {
    const { owner } = await world.group();
    const { id } = await owner.putAlarm();
    await owner.putAlarm({ id, expectedVersion: 1, pausedUntil: "2027-02-01" });
    await owner.putAlarm({ id, expectedVersion: 2, skipDates: ["2027-01-12"] });
    const [skipEvent, pauseEvent] = await owner.events();
    has(pauseEvent.detail, { pausedUntil: "2027-02-01" });
    has(skipEvent.detail, { pausedUntil: null, skippedDate: "2027-01-12" });
  });

  test("the events of a group-zone alarm carry its zone", async () => {
    const { owner } = await world.group();
    const alarm = await owner.putAlarm({
      zoneMode: "group",
      groupZone: "Asia/Tokyo",
    });
    await owner.answer(alarm, "up");
    await owner.ask("deleteAlarm", { id: alarm.id, expectedVersion: 1 });
    const zones = (await owner.events())
      .filter(({ targetId }) => targetId === alarm.id)
      .map(({ detail }) => detail.zone);
    assert.deepEqual(zones, Array(3).fill("Asia/Tokyo"));
  });

  test("an alarm is for members alone, and nobody else's answer stops it", async () => {
    const { owner, member } = await world.group();
    const alarm = await owner.putAlarm({
      memberIds: [owner.id, owner.id, randomUUID()],
    });
    assert.deepEqual(alarm.memberIds, [owner.id]);
    has(await member.answer(alarm, "up"), { onlyMe: true });
    has(await owner.answer(alarm, "up"), { onlyMe: false });
  });

  test("a member's last choice stands, with no edit rights, and outlives an undo", async () => {
    const { owner, member, restrict } = await world.group();
    await restrict();
    const { id } = await owner.putAlarm();
    await member.ask("putChoice", {
      alarmId: id,
      ringsForMe: true,
      skipDates: ["2027-01-12"],
    });
    const off = { alarmId: id, ringsForMe: false };
    const choice = await member.ask("putChoice", off);
    has(choice, {
      ...off,
      profileId: member.id,
      skipDates: [],
      pausedUntil: null,
    });
    await owner.ask("deleteAlarm", { id, expectedVersion: 1 });
    await refused(member.ask("putChoice", off), "not_found");
    await owner.putAlarm({ id });
    assert.deepEqual((await owner.snapshot()).rows.choices, [choice]);
  });

  test("a ring cannot be answered well before it is due", async () => {
    const { owner } = await world.group();
    const alarm = await owner.putAlarm();
    const dueAt = world.now + limits.answerAheadMs;
    has(await owner.answer(alarm, "up", { dueAt }), { dueAt });
    await refused(owner.answer(alarm, "up", { dueAt: dueAt + 1 }), "not_due");
    await refused(owner.answer({ id: randomUUID() }, "up"), "not_found");
  });

  test("a late snooze never undoes an answer, and each member's is kept", async () => {
    const { owner, member } = await world.group();
    const alarm = await owner.putAlarm();
    const answers = [
      await member.answer(alarm, "up"),
      await owner.answer(alarm, "dismissed"),
    ];
    assert.deepEqual(
      idsOf((await owner.changes()).rows.responses),
      idsOf(answers),
    );
    for (const action of ["snoozed", "missed", "dismissed", "up"])
      assert.deepEqual(await member.answer(alarm, action), answers[0]);
    assert.equal(await owner.changes(), undefined);
  });

  test("each new answer is in the feed once, dated at the tap but never ahead", async () => {
    const { owner } = await world.group();
    const alarm = await owner.putAlarm();
    await owner.answer(alarm, "snoozed");
    await owner.answer(alarm, "dismissed", { at: world.now - minute });
    await owner.answer(alarm, "dismissed");
    await owner.answer(alarm, "up", { at: world.now + minute });
    const events = (await owner.events()).filter(
      ({ type }) => type === "answered",
    );
    const ring = { label: "School", time: "07:00" };
    assert.deepEqual(
      events.map(({ at, detail }) => [at, detail]),
      [
        [world.now, { ...ring, action: "up" }],
        [world.now - minute, { ...ring, action: "dismissed" }],
      ],
    );
  });

  test("a report that says nothing new is no change, and syncing renews it hourly", async () => {
    const { owner, member } = await world.group();
    const first = await member.ask("putReport", report);
    has(first, {
      ...report,
      profileId: member.id,
      deviceId: member.identity.deviceId,
      seenAt: world.now,
    });
    await owner.changes();
    world.now += reportRenewalMs - 1;
    assert.deepEqual(await member.ask("putReport", report), first);
    await member.call("sync");
    assert.equal(await owner.changes(), undefined);
    world.now += 1;
    await member.call("sync");
    assert.deepEqual((await owner.changes()).rows.reports, [
      { ...first, seenAt: world.now },
    ]);
    has(await member.ask("putReport", { ...report, blocker: "muted" }), {
      id: first.id,
      blocker: "muted",
    });
  });
}
