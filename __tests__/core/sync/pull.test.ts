import { limits } from "@social-clock/contract";

import { dayMs } from "../../../src/core/time/dates";
import {
  addAlarm,
  alarmOn,
  createFamily,
  deleteAlarm,
  editAlarm,
  failEvery,
  holdNextReply,
  noticesOn,
  queue,
  setOffline,
  silence,
  stateOf,
} from "./scene";

describe("a sync", () => {
  it.each(["backgroundFetch", "boot", "foreground"])(
    "follows the %s event with the app closed",
    async (type) => {
      const { anna, ben, groupId, time } = await createFamily();
      ben.kill();
      const id = await addAlarm(anna, groupId);
      ben.send({ type });
      await time.settle();
      expect(ben.data.storage[`groups/${groupId}`]).toContain(id);
    },
  );

  it("writes nothing when there is nothing new, however uneven the round trips", async () => {
    const { anna, ben, groupId, time } = await createFamily();
    await addAlarm(anna, groupId);
    const calls = [];
    ben.app.fault = (call) => calls.push(call);
    const wait = (ms) => new Promise((resolve) => time.after(ms, resolve));
    for (const [there, back] of [
      [10, 900],
      [2000, 5],
      [40, 40],
    ]) {
      ben.wire.tamper.sync = (deliver) =>
        wait(there)
          .then(deliver)
          .finally(() => wait(back));
      ben.core.sync.refresh();
      await time.advance(3000);
    }
    expect(new Set(calls)).toEqual(new Set(["backend.call"]));
  });

  it("is not rolled back by a late reply", async () => {
    const { anna, ben, groupId } = await createFamily();
    const id = await addAlarm(anna, groupId);
    const release = holdNextReply(ben, "sync");
    await editAlarm(anna, id, { hour: 8 });
    await editAlarm(anna, id, { hour: 9 });
    await ben.core.sync.call("createGroup", {
      id: ben.core.newId(),
      name: "Club",
    });
    ben.wire.tamper.sync = silence;
    await release();
    expect(alarmOn(ben, id).hour).toBe(9);
    expect(Object.keys(stateOf(ben).groups)).toHaveLength(2);
  });

  it("takes effect while storage fails, and is fetched again after a restart", async () => {
    const { scene, anna, ben, groupId } = await createFamily();
    failEvery(ben, "storage.write");
    const id = await addAlarm(anna, groupId);
    expect(alarmOn(ben, id)).toBeDefined();
    ben.app.fault = undefined;
    await scene.restart(ben);
    expect(alarmOn(ben, id)).toBeDefined();
  });

  it("goes back with a restored database, and names the alarms that it lacks", async () => {
    const { scene, anna, ben, groupId } = await createFamily();
    const id = await addAlarm(anna, groupId);
    const backup = scene.backend.save();
    await editAlarm(anna, id, { hour: 8 });
    await addAlarm(anna, groupId, { label: "Gym" });
    scene.restore(backup);
    await ben.core.sync.refresh();
    expect(alarmOn(ben, id)).toMatchObject({ hour: 7, version: 1 });
    expect(stateOf(ben).notices).toMatchObject([
      { type: "alarmLost", alarm: { label: "Gym" } },
    ]);
  });

  it("tells whether the server is reachable", async () => {
    const { scene, ben, time } = await createFamily();
    scene.backend.switches.unreachable = true;
    expect(await ben.core.sync.refresh()).toBe(false);
    expect(stateOf(ben).live).toMatchObject({ online: true, reachable: false });
    scene.backend.switches.unreachable = false;
    await time.advance(60_000);
    expect(stateOf(ben).live.reachable).toBe(true);
  });

  it("drops old answers, ended countdowns and all but a page of activity", async () => {
    const { scene, anna, ben, groupId, time } = await createFamily();
    const alarmId = await addAlarm(anna, groupId, { enabled: false });
    const now = time.now();
    await queue(anna, "postResponse", {
      groupId,
      alarmId,
      date: "2027-01-11",
      wallTime: "06:00",
      dueAt: now,
      at: now,
      action: "up",
    });
    const [ended, paused] = [anna.core.newId(), anna.core.newId()];
    for (const id of [ended, paused])
      await queue(anna, "startCountdown", {
        groupId,
        id,
        startAtUtc: now,
        durationSec: 60,
        label: "",
        soundId: "harp",
        vibrate: true,
      });
    await queue(anna, "changeCountdown", {
      groupId,
      id: paused,
      action: "pause",
      at: now,
      expectedVersion: 1,
    });
    expect(stateOf(ben).groups[groupId].responses).not.toEqual({});

    [anna, ben].forEach((phone) => phone.forceStop());
    await time.advance(4 * dayMs);
    await scene.restart(ben);
    for (let minute = 1; minute < 60; minute++)
      await editAlarm(ben, alarmId, { minute });

    const { responses, countdowns, activity } = stateOf(ben).groups[groupId];
    expect(responses).toEqual({});
    expect(Object.keys(countdowns)).toEqual([paused]);
    expect(Object.keys(activity)).toHaveLength(limits.activityPage);
  });
});

describe("losing a shared alarm", () => {
  it.each([
    ["it is deleted", ({ anna }, id) => deleteAlarm(anna, id)],
    [
      "its group is deleted",
      ({ anna, groupId }) => anna.core.sync.call("deleteGroup", { groupId }),
    ],
    [
      "I am removed",
      ({ anna, ben, groupId }) =>
        anna.core.sync.call("removeMember", {
          groupId,
          profileId: stateOf(ben).profile.id,
        }),
    ],
  ])("leaves one notice when %s", async (_, cause) => {
    const family = await createFamily();
    const { scene, anna, ben, groupId, time } = family;
    const id = await addAlarm(anna, groupId);
    await cause(family, id);
    await time.settle();
    await scene.restart(ben);
    expect(alarmOn(ben, id)).toBeUndefined();
    expect(stateOf(ben).notices).toMatchObject([
      {
        type: "alarmLost",
        groupName: "Family",
        alarm: { id, label: "School" },
      },
    ]);
  });

  it("leaves none when I leave the group", async () => {
    const { anna, ben, groupId } = await createFamily();
    await addAlarm(anna, groupId);
    await ben.core.store.save(
      ({ quietHours }) =>
        (quietHours[groupId] = { start: "22:00", end: "06:00" }),
    );
    await ben.core.sync.call("leaveGroup", { groupId });
    const { groups, notices, quietHours } = stateOf(ben);
    expect([groups, notices, quietHours]).toEqual([{}, [], {}]);
  });

  it("offers back one that I made offline in a group that has gone", async () => {
    const { anna, ben, groupId } = await createFamily();
    await setOffline(ben);
    const id = await addAlarm(ben, groupId);
    await anna.core.sync.call("deleteGroup", { groupId });
    await setOffline(ben, false);
    expect(noticesOn(ben, "alarmLost")).toMatchObject([{ alarm: { id } }]);
    expect(noticesOn(ben, "refused")).toMatchObject([
      { label: "School", standing: null },
    ]);
  });
});
