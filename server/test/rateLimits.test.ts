import assert from "node:assert/strict";
import { test } from "node:test";

import { defaultRateLimits, rateWindowMs } from "../src/http/rateLimits.ts";
import {
  client,
  groupOf,
  newIdentity,
  signUp,
  tally,
  times,
} from "./support/api.ts";
import { alarmIn } from "./support/inputs.ts";
import { asSupporter, furnishedGroup, request } from "./support/scene.ts";
import { withServer } from "./support/server.ts";

const server = withServer({ rateLimits: defaultRateLimits });
const wrong = { code: "AAAA-AAAA" };

test("a hundred people behind one address can sign up, mistype a code and join at once", async () => {
  const people = await times(100, () => signUp(server.url));
  const groups = await times(2, (index) => groupOf(people[index]));
  const outcomes = await times(100, async (index) => {
    assert.equal(
      await people[index].outcome("previewGroup", wrong),
      "unknown_code",
    );
    await people[index].call("previewGroup", groups[index % 2]);
    return people[index].outcome("joinGroup", groups[index % 2]);
  });
  assert.deepEqual(tally(outcomes), { ok: 100 });
});

test("wrong codes are counted across instances, and past the limit a right one is refused too", async (t) => {
  const group = await groupOf(await signUp(server.url));
  const here = await signUp(server.url);
  const there = client((await server.sibling(t)).url, here.token);
  const outcomes = await times(30, (index) =>
    (index % 2 ? here : there).outcome("joinGroup", wrong),
  );
  assert.deepEqual(tally(outcomes), { unknown_code: 20, rate_limited: 10 });

  const { status, headers } = await there.attempt("previewGroup", group);
  assert.deepEqual([status, headers.get("retry-after")], [429, "600"]);
  assert.equal(
    await (await signUp(server.url)).outcome("joinGroup", group),
    "ok",
  );
  server.time += rateWindowMs;
  assert.equal(await there.outcome("joinGroup", group), "ok");
});

test("new profiles do not give one address more guesses", async (t) => {
  const { url } = await server.sibling(t, {
    rateLimits: { wrongCodesPerAddress: 3 },
  });
  server.time += 2 * rateWindowMs;
  const outcomes = await times(5, async () =>
    (await signUp(url)).outcome("joinGroup", wrong),
  );
  assert.deepEqual(tally(outcomes), { unknown_code: 3, rate_limited: 2 });
});

test("registrations are limited by address, which only a trusted proxy may forward", async (t) => {
  const addresses = ["192.0.2.1", "192.0.2.2", "2001:db8::1", "2001:db8::2"];
  for (const [trustProxy, statuses] of [
    [undefined, [200, 429, 429, 429]],
    [["loopback"], [200, 200, 200, 429]],
  ]) {
    const instance = await server.sibling(t, {
      trustProxy,
      rateLimits: { registrationsPerAddress: 1 },
    });
    const seen = [];
    for (const address of addresses) {
      seen.push(
        (
          await request(instance, "register", newIdentity(), {
            "x-forwarded-for": address,
          })
        ).status,
      );
    }
    assert.deepEqual(seen, statuses);
  }
});

test("a device past its writes can still sync, and others can still write", async (t) => {
  const { url } = await server.sibling(t, {
    rateLimits: { writesPerDevice: 3 },
  });
  const [mia, ben] = await times(2, () => signUp(url));
  const { groupId } = await groupOf(mia, ben);
  const outcomes = await times(4, () =>
    mia.outcome("putAlarm", alarmIn(groupId)),
  );
  assert.deepEqual(tally(outcomes), { ok: 2, rate_limited: 2 });
  assert.equal(await mia.outcome("sync"), "ok");
  assert.equal(await ben.outcome("putAlarm", alarmIn(groupId)), "ok");
});

test("uploads have a limit of their own", async (t) => {
  const { url } = await server.sibling(t, {
    rateLimits: { uploadsPerDevice: 1 },
  });
  const [mia, ben] = await times(2, () => signUp(url));
  const { inputs } = await furnishedGroup(await asSupporter(mia), ben);
  assert.equal(
    (await request(mia, "uploadSound", inputs.uploadSound)).status,
    429,
  );
  assert.equal(await mia.outcome("putAlarm", inputs.putAlarm), "ok");
});
