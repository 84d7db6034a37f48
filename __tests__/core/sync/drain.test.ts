import { Refusal } from "@social-clock/contract";

import { enqueue, withdraw } from "../../../src/core/sync/outbox";
import { unsharedIdsOf } from "../../../src/core/sync/view";
import {
  addAlarm,
  alarmFields,
  alarmOn,
  createFamily,
  deleteAlarm,
  editAlarm,
  loseReply,
  setOffline,
  silence,
  stateOf,
} from "./scene";

const refuseWith = (code) => () => Promise.reject(new Refusal(code, code));

describe("the outbox", () => {
  it("shows offline edits at once, keeps them over a restart and sends them without conflict", async () => {
    const { scene, anna, ben, groupId } = await createFamily();
    await setOffline(ben);
    const id = await addAlarm(ben, groupId);
    const opened = alarmOn(ben, id);
    await editAlarm(ben, id, { hour: 8 }, opened);
    await editAlarm(ben, id, { hour: 9 }, opened);
    await scene.restart(ben);
    expect(alarmOn(ben, id).hour).toBe(9);
    expect([...unsharedIdsOf(stateOf(ben))]).toEqual([id]);

    await setOffline(ben, false);
    expect(alarmOn(anna, id)).toMatchObject({ hour: 9, version: 3 });
    expect(stateOf(ben)).toMatchObject({ outbox: [], notices: [] });
  });

  it("refuses at once what it could not read back", async () => {
    const { ben, groupId } = await createFamily();
    const input = {
      ...alarmFields(ben),
      groupId,
      id: ben.core.newId(),
      expectedVersion: 0,
    };
    const attempt = (changes, options?) => () =>
      enqueue(
        ben.core,
        { route: "putAlarm", input: { ...input, ...changes } },
        options,
      );
    expect(attempt({ label: "x".repeat(61) })).toThrow("label");
    expect(attempt({ zoneMode: "group" })).toThrow("groupZone");
    expect(attempt({}, { heldUntil: Infinity })).toThrow("heldUntil");
  });

  it("never shows the old time between the server's yes and the next sync", async () => {
    const { scene, ben, groupId, time } = await createFamily();
    const id = await addAlarm(ben, groupId);
    ben.wire.tamper.sync = silence;
    await editAlarm(ben, id, { hour: 8 });
    await scene.restart(ben);
    expect(unsharedIdsOf(stateOf(ben)).size).toBe(0);

    const hours = new Set([alarmOn(ben, id).hour]);
    ben.core.store.subscribe(() => hours.add(alarmOn(ben, id).hour));
    ben.wire.tamper = {};
    await time.advance(60_000);
    expect([...hours]).toEqual([8]);
    expect(stateOf(ben).outbox).toEqual([]);
  });

  it.each([
    ["no answer", silence],
    ["a lost reply", loseReply],
    ["a 429", refuseWith("rate_limited")],
    ["a 500", refuseWith("internal")],
    ["a 503", refuseWith("unavailable")],
  ])(
    "keeps an edit through %s, backs off, and writes it once",
    async (_, fault) => {
      const { ben, groupId, time, onServer } = await createFamily();
      ben.wire.tamper.all = fault;
      const id = await addAlarm(ben, groupId);
      await time.advance(30_000);
      const tries = ben.sent("putAlarm");
      expect([5, 6]).toContain(tries.length);
      expect(new Set(tries.map((call) => call.idempotencyKey)).size).toBe(1);

      ben.wire.tamper = {};
      await time.advance(60_000);
      expect(onServer().alarms[id].version).toBe(1);
      expect(stateOf(ben)).toMatchObject({ outbox: [], notices: [] });
    },
  );

  it("does not take its own edit for a conflict once the server has forgotten the key", async () => {
    const { scene, ben, groupId, time } = await createFamily();
    const id = await addAlarm(ben, groupId);
    ben.wire.tamper.all = loseReply;
    await editAlarm(ben, id, { hour: 8 });
    await editAlarm(ben, id, { hour: 9 });
    scene.restore({ ...scene.backend.save(), replies: {} });
    ben.wire.tamper = {};
    await time.advance(60_000);
    expect(alarmOn(ben, id)).toMatchObject({ hour: 9, version: 3 });
    expect(stateOf(ben)).toMatchObject({ outbox: [], notices: [] });
  });

  it("sends another group's edits past one that the server fails on", async () => {
    const { anna, ben, groupId } = await createFamily();
    const club = await ben.core.sync.call("createGroup", {
      id: ben.core.newId(),
      name: "Club",
    });
    ben.wire.tamper.putAlarm = (deliver, input) =>
      input.groupId === club.id ? refuseWith("internal")() : deliver();
    const stuck = await addAlarm(ben, club.id);
    const id = await addAlarm(ben, groupId);
    expect(alarmOn(anna, id)).toBeDefined();
    expect([...unsharedIdsOf(stateOf(ben))]).toEqual([stuck]);
  });
});

describe("a deletion with Undo", () => {
  async function deleteHeld() {
    const family = await createFamily();
    const { ben, groupId } = family;
    const id = await addAlarm(ben, groupId);
    await deleteAlarm(ben, id, { heldUntil: ben.core.time.steady() + 6000 });
    return { ...family, id };
  }

  it("never reaches the group when it is undone", async () => {
    const { ben, id, time } = await deleteHeld();
    expect(alarmOn(ben, id)).toBeUndefined();
    await time.advance(5000);
    expect(await withdraw(ben.core, id)).toBe(true);
    await time.advance(60_000);
    expect(alarmOn(ben, id)).toBeDefined();
    expect(ben.sent("deleteAlarm")).toEqual([]);
  });

  it("goes out when its time is up, and holds back nothing else", async () => {
    const { anna, ben, groupId, id, time } = await deleteHeld();
    expect(alarmOn(anna, await addAlarm(ben, groupId))).toBeDefined();
    expect(alarmOn(anna, id)).toBeDefined();
    await time.advance(6000);
    expect(alarmOn(anna, id)).toBeUndefined();
    expect(await withdraw(ben.core, id)).toBe(false);
    expect(stateOf(ben).notices).toEqual([]);
  });

  it("goes out when the app is left", async () => {
    const { anna, ben, id, time } = await deleteHeld();
    ben.leave();
    await time.settle();
    expect(alarmOn(anna, id)).toBeUndefined();
  });
});
