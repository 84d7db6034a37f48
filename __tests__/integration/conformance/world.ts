import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { localReceipt } from "../../../dev/backend/localReceipts";
import { createFileSystem } from "../../../dev/phone/fileSystem";

export const minute = 60_000;
export const day = 24 * 60 * minute;

export const audioFixture = (name) =>
  readFileSync(join(__dirname, "../../../server/test/fixtures/audio", name));

export const refused = (call, code, field?) =>
  assert.rejects(call, { name: "Refusal", code, ...(field && { field }) });

/** Asserts the fields that `expected` names. */
export const has = (actual, expected) =>
  assert.deepEqual(actual, { ...actual, ...expected });

export const idsOf = (rows = []) => rows.map(({ id }) => id).sort();

export async function times(count, make) {
  const results = [];
  for (let index = 0; index < count; index++) results.push(await make(index));
  return results;
}

export async function until(holds) {
  for (let tries = 0; tries < 2000 && !holds(); tries++) await sleep(5);
  assert.ok(holds(), `never came true: ${holds}`);
}

export const sound = { soundId: "sunrise", vibrate: true };
export const timer = { label: "Tea", durationSec: 300, ...sound };
export const report = {
  zone: "Europe/Berlin",
  armedThrough: 0,
  held: [],
  unarmed: [],
  blocker: null,
};

/** People who use one backend, on a clock that moves only when told to. */
export function createWorld() {
  const world = {
    now: Date.UTC(2027, 0, 11, 6),
    connect: undefined,
    channels: [],
    /** Each route that has succeeded, and each refusal that was given. */
    seen: new Set(),
    person,
    group,
  };

  async function watch(route, reply) {
    await reply.then(
      () => world.seen.add(route),
      ({ code }) => world.seen.add(code),
    );
    return reply;
  }

  /** With another person's `identity`, it is a further device of theirs. */
  async function person(displayName = "Mia", overrides = {}) {
    const identity = {
      id: randomUUID(),
      recoverySecret: randomBytes(32).toString("hex"),
      deviceZone: "Europe/Berlin",
      ...overrides,
      deviceId: randomUUID(),
      displayName,
    };
    const keystore = { read: async () => ({ ...identity, token: me.token }) };
    const files = createFileSystem({ data: { files: {} } });
    const { backend, push } = world.connect({ keystore, files });
    const me = {
      id: identity.id,
      token: undefined,
      identity,
      files,
      push,
      call: (route, input = {}, options = {}) =>
        watch(
          route,
          backend.call(route, input, { token: me.token, ...options }),
        ),
      support: () => me.call("recordPurchase", localReceipt(me.id)),
      async upload(bytes, input) {
        const file = {
          path: "/picked",
          name: "song.mp3",
          sizeBytes: bytes.length,
        };
        await files.writeBytes(file.path, bytes);
        const fields = { id: randomUUID(), name: "Song", file, ...input };
        return watch("uploadSound", backend.uploadSound(fields, me));
      },
      async download(id) {
        const toPath = `/${id}`;
        await watch("downloadSound", backend.downloadSound({ id, toPath }, me));
        return Buffer.from(await files.readBytes(toPath));
      },
      /** Gives the messages that follow the connection's first. */
      async listen() {
        const heard = [];
        world.channels.push(push);
        push.onMessage((message) => heard.push(message));
        assert.equal(await push.register(), identity.deviceId);
        await until(() => heard.length > 0);
        assert.deepEqual(heard.shift(), { type: "sync" });
        return heard;
      },
    };
    me.token = (await me.call("register", identity)).token;
    return me;
  }

  function inGroup(me, groupId) {
    const ask = (route, input?, options?) =>
      me.call(route, { groupId, ...input }, options);
    const fresh = () => ({ id: randomUUID(), expectedVersion: 0 });
    const pick = ({ changes }) =>
      changes.find((change) => change.group.id === groupId);
    let cursor = null;
    return Object.assign(me, {
      ask,
      snapshot: async () => pick(await me.call("sync")),
      events: async () => (await ask("listActivity")).events,
      /** What changed since the last call of this, if anything. */
      async changes() {
        const reply = await me.call("sync", { cursor });
        const changes = pick(reply);
        if (changes)
          cursor = {
            epoch: reply.epoch,
            revisions: { [groupId]: changes.revision },
          };
        return changes;
      },
      putAlarm: (fields?, options?) =>
        ask(
          "putAlarm",
          {
            ...fresh(),
            ...sound,
            hour: 7,
            minute: 0,
            repeatDays: [1, 2, 3],
            setAt: world.now,
            label: "School",
            snoozeMin: 10,
            enabled: true,
            ...fields,
          },
          options,
        ),
      putPreset: (fields?) =>
        ask("putPreset", { ...fresh(), ...timer, ...fields }),
      start: (fields?) =>
        ask("startCountdown", {
          id: randomUUID(),
          startAtUtc: world.now,
          ...timer,
          ...fields,
        }),
      change: ({ id, version }, action, at = world.now) =>
        ask("changeCountdown", { id, expectedVersion: version, action, at }),
      answer: (alarm, action, fields?) =>
        ask("postResponse", {
          alarmId: alarm.id,
          date: "2027-01-11",
          wallTime: "07:00",
          dueAt: world.now,
          at: world.now,
          action,
          ...fields,
        }),
    });
  }

  /** Mia's group, which Tom has joined from New York. */
  async function group() {
    const id = randomUUID();
    const owner = inGroup(await person("Mia"), id);
    const { inviteCode: code } = await owner.call("createGroup", {
      id,
      name: "Family",
    });
    const outsider = async (name?, overrides?) =>
      inGroup(await person(name, overrides), id);
    async function admit(name?, overrides?) {
      const newcomer = await outsider(name, overrides);
      world.now += 1000;
      await newcomer.call("joinGroup", { code });
      return newcomer;
    }
    const member = await admit("Tom", { deviceZone: "America/New_York" });
    const restrict = () => owner.ask("updateGroup", { editPolicy: "admins" });
    return { id, code, owner, member, outsider, admit, restrict };
  }

  return world;
}
