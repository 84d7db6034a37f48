import assert from "node:assert/strict";
import { test } from "node:test";

import { limits, remainingMs } from "@social-clock/contract";

import { has, minute, refused, timer, times } from "./world";

export function countdowns(world) {
  test("a countdown pauses, resumes, grows and is cancelled", async () => {
    const { owner, member } = await world.group();
    const started = await owner.start();
    has(started, { state: "running", startedBy: owner.id, version: 1 });
    world.now += minute;
    const paused = await member.change(started, "pause");
    has(paused, { state: "paused", pausedRemainingSec: 240 });
    await refused(owner.change(started, "extend"), "stale_version");
    await refused(owner.change(paused, "pause"), "stale_version");
    world.now += 10 * minute;
    const extended = await owner.change(
      await owner.change(paused, "resume"),
      "extend",
    );
    assert.equal(remainingMs(extended, world.now), 5 * minute);
    const [cancelled, again] = await times(2, () =>
      owner.change(started, "cancel"),
    );
    has(cancelled, { state: "cancelled", version: 5 });
    assert.deepEqual(again, cancelled);
    const [last, first] = await owner.events();
    has(first, {
      type: "countdown_started",
      detail: { label: "Tea", durationSec: 300 },
    });
    has(last, { type: "countdown_cancelled", detail: { label: "Tea" } });
  });

  test("a time ahead of the backend's clock is taken as now, and an earlier one is kept", async () => {
    const { owner } = await world.group();
    const ahead = await owner.start({ startAtUtc: world.now + minute });
    has(ahead, { startAtUtc: world.now });
    has(await owner.change(ahead, "pause", world.now + minute), {
      pausedRemainingSec: 300,
    });
    const offline = { startAtUtc: world.now - minute };
    has(await owner.start(offline), offline);
  });

  test("starting a saved timer that runs joins it, until its time is up", async () => {
    const { owner, member } = await world.group();
    const presetId = (await owner.putPreset()).id;
    const running = await owner.start({ presetId });
    assert.deepEqual(await member.start({ presetId }), running);
    world.now += 5 * minute;
    assert.deepEqual(await owner.start({ id: running.id }), running);
    has(await member.start({ presetId }), { startedBy: member.id });
  });

  test("a member who may not edit starts saved timers, and manages only their own", async () => {
    const { owner, member, restrict } = await world.group();
    await restrict();
    await refused(member.start(), "forbidden");
    const presetId = (await owner.putPreset()).id;
    const mine = await member.start({
      presetId,
      label: "Other",
      durationSec: 1,
    });
    has(mine, timer);
    has(await member.change(mine, "pause"), { state: "paused" });
    await refused(member.change(await owner.start(), "cancel"), "forbidden");
  });

  test("another group's countdown is out of reach", async () => {
    const [ours, theirs] = await times(2, world.group);
    const countdown = await ours.owner.start();
    await refused(theirs.owner.change(countdown, "cancel"), "not_found");
    await refused(theirs.owner.start({ id: countdown.id }), "id_taken");
  });

  test("only live countdowns count towards the limit", async () => {
    const { owner } = await world.group();
    const [first] = await times(limits.countdownsPerGroup, () => owner.start());
    await owner.change(first, "pause");
    await refused(owner.start(), "too_many_countdowns");
    world.now += 5 * minute;
    has(await owner.start(), { state: "running" });
  });

  test("extending an ended countdown counts towards the limit", async () => {
    const { owner } = await world.group();
    const [first, second] = await times(2, () => owner.start());
    world.now += 5 * minute;
    await times(limits.countdownsPerGroup - 1, () => owner.start());
    has(await owner.change(first, "extend"), { state: "running" });
    await refused(owner.change(second, "extend"), "too_many_countdowns");
  });
}
