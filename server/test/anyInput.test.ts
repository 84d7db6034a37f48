import assert from "node:assert/strict";
import { test } from "node:test";

import { audioRoutes, RefusalBody, routes } from "@social-clock/contract";
import fc from "fast-check";
import * as v from "valibot";

import { signUp, times } from "./support/api.ts";
import { asSupporter, furnishedGroup, request } from "./support/scene.ts";
import { withServer } from "./support/server.ts";

const server = withServer();

const edges = fc.constantFrom(
  ...[
    undefined,
    null,
    true,
    0,
    1,
    -1,
    0.5,
    59,
    86_399,
    2 ** 31 - 1,
    2 ** 31,
    Date.UTC(2200, 0),
    1e308,
  ],
  ...[
    "",
    " ",
    "\0",
    "\ud800",
    "\\u0000",
    "\uffff",
    "'; --",
    '{"a"}',
    "%",
    "x".repeat(2000),
  ],
  ...[
    "0000-01-01",
    "2027-02-30",
    "9999-12-31",
    "24:00",
    "UTC",
    "Mars/Base",
    "constructor",
  ],
  ...[
    "extend",
    "cancel",
    "resume",
    "missed",
    "snoozed",
    "group",
    "together",
    "owner",
  ],
);
const scalar = fc.oneof(
  edges,
  fc.nat(30),
  fc.uuid(),
  fc.string({ unit: "binary" }),
);
const anything = fc.oneof(
  { arbitrary: scalar, weight: 4 },
  fc.array(scalar, { maxLength: 3 }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** What a path, a query or a form can carry of a value. */
function asText(value) {
  return (
    typeof value === "string" ? value : String(JSON.stringify(value))
  ).toWellFormed();
}

for (const [name, route] of Object.entries({ ...routes, ...audioRoutes })) {
  test(`${name} answers any input within the contract, and never with a 500`, async () => {
    let owner, bystander, valid;
    async function furnish() {
      [owner, bystander] = await times(2, () => signUp(server.url));
      valid = (await furnishedGroup(await asSupporter(owner), bystander))
        .inputs[name];
    }
    await furnish();
    const inJson = (field) =>
      name in routes &&
      !/GET|DELETE/.test(route.method) &&
      !route.path.includes(`:${field}`);
    const fields = fc.constantFrom("unknown", ...Object.keys(valid));
    const changes = fc.array(fc.tuple(fields, anything), {
      minLength: 1,
      maxLength: 2,
    });

    await fc.assert(
      fc.asyncProperty(changes, async (entries) => {
        const input = { ...valid };
        for (const [field, value] of entries)
          input[field] = inJson(field) ? value : asText(value);
        const reply = await request(owner, name, input, {
          "idempotency-key": crypto.randomUUID(),
        });
        const text = await reply.text();
        assert.ok(reply.status < 500, text);
        if (!reply.ok) return v.is(RefusalBody, JSON.parse(text));
        if (name !== "downloadSound") v.parse(route.output, JSON.parse(text));
        // Whatever was accepted must still be readable by the other members.
        await bystander.call("sync");
        const usedUp =
          route.method === "DELETE" ||
          "expectedVersion" in valid ||
          /handOver|leave|upload/.test(name);
        if (usedUp) await furnish();
        return true;
      }),
      { seed: 20270111, numRuns: 5 + 12 * Object.keys(valid).length },
    );
  });
}
