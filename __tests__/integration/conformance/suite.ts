import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";

import { audioRoutes, RefusalBody, routes } from "@social-clock/contract";

import { alarms } from "./alarms";
import { countdowns } from "./countdowns";
import { editing } from "./editing";
import { groups } from "./groups";
import { profiles } from "./profiles";
import { push } from "./push";
import { sounds } from "./sounds";
import { sync } from "./sync";
import { createWorld } from "./world";

/** These come from HTTP, the database or a real store, which the fake does not have. */
const serverOnly = [
  "request_too_large",
  "rate_limited",
  "internal",
  "unavailable",
  "purchase_pending",
];

/** `start(now)` gives `close`, and a `connect` like the fake backend's. */
export function describeBackend(name, start) {
  describe(name, () => {
    const world = createWorld();
    let running;
    before(async () => {
      running = await start(() => world.now);
      world.connect = running.connect;
    });
    after(async () => {
      for (const channel of world.channels) await channel.unregister();
      await running?.close();
    });

    for (const area of [
      profiles,
      groups,
      editing,
      alarms,
      countdowns,
      sounds,
      sync,
      push,
    ])
      describe(area.name, () => area(world));

    test("the cases above met every route and every refusal", () => {
      const unmet = [
        ...Object.keys({ ...routes, ...audioRoutes }),
        ...RefusalBody.entries.code.options,
      ].filter((each) => !world.seen.has(each) && !serverOnly.includes(each));
      assert.deepEqual(unmet, []);
    });
  });
}
