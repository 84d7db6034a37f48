import assert from "node:assert/strict";
import { test } from "node:test";

import { limits } from "@social-clock/contract";
import { sql } from "kysely";

import { connect } from "../src/database/connect.ts";
import { groupOf, signUp } from "./support/api.ts";
import { alarmIn, editOf } from "./support/inputs.ts";
import { withServer } from "./support/server.ts";

const server = withServer();

/** Distinct four-byte characters, which PostgreSQL cannot compress much. */
const createText = (length) =>
  String.fromCodePoint(
    ...Array.from({ length }, (_, index) => 0x20000 + index * 701),
  );

test("a lookup that is planned on an empty table uses its index", async (t) => {
  const db = connect(server.databaseUrl, 1);
  t.after(() => db.destroy());
  await server.query("vacuum analyze code_guesses");

  const { rows } = await sql`
    explain select count from code_guesses where guesser_hash = 'hash'`.execute(
    db,
  );

  assert.match(rows[0]["QUERY PLAN"], /^Index Scan using code_guesses_pkey/);
});

test("an event with the longest name and label fits the activity index", async () => {
  const displayName = createText(limits.displayNameLength);
  const label = createText(limits.labelLength);
  const owner = await signUp(server.url, displayName);
  const { groupId } = await groupOf(owner);
  const alarm = await owner.call("putAlarm", alarmIn(groupId));

  await owner.call(
    "putAlarm",
    editOf(alarm, {
      label,
      hour: 8,
      enabled: false,
      zoneMode: "group",
      groupZone: "America/Argentina/Buenos_Aires",
      pausedUntil: "2027-02-01",
      skipDates: ["2027-02-02"],
    }),
  );

  const { events } = await owner.call("listActivity", { groupId });
  assert.equal(events[0].actorName, displayName);
  assert.equal(events[0].detail.label, label);
});
