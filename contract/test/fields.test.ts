import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import * as v from "valibot";

import {
  DisplayName,
  Duration,
  IsoDate,
  parseRequest,
  routes,
} from "../src/index.ts";

const shared = {
  groupId: randomUUID(),
  id: randomUUID(),
  expectedVersion: 0,
  label: "",
  soundId: "bell",
  vibrate: true,
};
const refusalOf = (field) => ({ name: "Refusal", status: 400, field });

test("a name is trimmed, and its length counts code points", () => {
  assert.equal(v.parse(DisplayName, ` ${"😴".repeat(30)}\n`), "😴".repeat(30));
  for (const name of ["😴".repeat(31), "  ", "a\0", "\ud83d"])
    assert.equal(v.is(DisplayName, name), false);
});

test("a date must be on the calendar", () => {
  const dates = ["2028-02-29", "2027-02-29", "2027-04-31", "2027-1-1"];
  assert.deepEqual(
    dates.filter((date) => v.is(IsoDate, date)),
    ["2028-02-29"],
  );
});

test("a duration is from one second to just under a day", () => {
  assert.deepEqual(
    [0, 1, 1.5, 86_399, 86_400].filter((seconds) => v.is(Duration, seconds)),
    [1, 86_399],
  );
});

test("an alarm has one kind of repeat, and a zone if it is kept to one", () => {
  const alarm = {
    ...shared,
    hour: 7,
    minute: 0,
    repeatDays: [1],
    setAt: 0,
    snoozeMin: 10,
    enabled: true,
  };
  const parse = (fields) =>
    parseRequest(routes.putAlarm.input, { ...alarm, ...fields });
  const { zoneMode, responseMode, memberIds } = parse({});
  assert.deepEqual(
    [zoneMode, responseMode, memberIds],
    ["local", "individual", null],
  );
  assert.throws(() => parse({ date: "2027-01-11" }), refusalOf("repeatDays"));
  assert.throws(() => parse({ zoneMode: "group" }), refusalOf("groupZone"));
  assert.throws(() => parse({ repeatDays: [1, 7] }), refusalOf("repeatDays.1"));
});

test("a timer with rounds is as long as all of them", () => {
  const rounds = { workSec: 60, breakSec: 10, count: 2 };
  const parse = (durationSec) =>
    parseRequest(routes.putPreset.input, { ...shared, rounds, durationSec });
  assert.equal(parse(130).durationSec, 130);
  assert.throws(() => parse(140), refusalOf("durationSec"));
});
