import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import {
  alarmZone,
  currentZoneId,
  isFor,
  mayEdit,
  mayManage,
  resolveZone,
  successor,
  supersedes,
} from "../src/index.ts";

test("only a plain member under the admins policy may not edit", () => {
  const editors = (policy) =>
    ["owner", "admin", "member"].filter((role) => mayEdit(role, policy));
  assert.deepEqual(editors("everyone"), ["owner", "admin", "member"]);
  assert.deepEqual(editors("admins"), ["owner", "admin"]);
});

test("a member who may not edit still manages what they added", () => {
  const mia = { id: "mia", role: "member" };
  assert.deepEqual(
    ["mia", "ben", null].map((author) => mayManage(mia, "admins", author)),
    [true, false, false],
  );
});

test("the admin who joined first inherits, and a plain member never does", () => {
  const members = [
    { id: "a", role: "member", joinedAt: 1 },
    { id: "b", role: "admin", joinedAt: 3 },
    { id: "d", role: "admin", joinedAt: 2 },
    { id: "c", role: "admin", joinedAt: 2 },
  ];
  assert.equal(successor(members).id, "c");
  assert.equal(successor(members.slice(0, 1)), undefined);
});

test("a late snooze never replaces an answer", () => {
  const answer = { action: "dismissed", at: 1, onlyMe: false };
  assert.equal(
    supersedes({ ...answer, action: "snoozed", at: 2 }, answer),
    false,
  );
  assert.equal(supersedes({ ...answer, action: "up", at: 0 }, answer), true);
  assert.equal(supersedes(answer, answer), false);
});

test("the response that stands does not depend on the order of arrival", () => {
  const response = fc.record(
    {
      action: fc.constantFrom("snoozed", "missed", "dismissed", "up"),
      at: fc.nat(3),
      onlyMe: fc.boolean(),
    },
    { noNullPrototype: true },
  );
  const standing = (all) =>
    all.reduce(
      (held, next) => (supersedes(next, held) ? next : held),
      undefined,
    );
  fc.assert(
    fc.property(fc.array(response), (all) =>
      assert.deepEqual(standing(all), standing([...all].reverse())),
    ),
    { seed: 20270111 },
  );
});

test("an alarm follows the phone's zone unless it is kept to the group's", () => {
  const groupZone = "Europe/Berlin";
  assert.equal(
    alarmZone({ zoneMode: "local", groupZone }, "Asia/Tokyo"),
    "Asia/Tokyo",
  );
  assert.equal(
    alarmZone({ zoneMode: "group", groupZone }, "Asia/Tokyo"),
    groupZone,
  );
});

test("an alarm with no list of members is for all, and one with an empty list for nobody", () => {
  assert.deepEqual(
    [null, ["mia"], ["ben"], []].map((memberIds) =>
      isFor({ memberIds }, "mia"),
    ),
    [true, true, false, false],
  );
});

test("a renamed zone is known under both ids", () => {
  assert.equal(currentZoneId(resolveZone("Asia/Calcutta")), "Asia/Kolkata");
  assert.equal(currentZoneId(resolveZone("Europe/Kyiv")), "Europe/Kyiv");
  assert.equal(resolveZone("Mars/Base"), undefined);
});
