import assert from "node:assert/strict";
import { test } from "node:test";

import { createWorld } from "../../dev/phone/world";
import { startProxy } from "../../server/test/support/proxy.ts";
import { withServer } from "../../server/test/support/server.ts";
import { addAlarm } from "../core/sync/scene";
import { createConnector } from "./support/phones";

const server = withServer();

const getAddress = ({ url }) => ({
  host: "127.0.0.1",
  port: new URL(url).port,
});

test('a "together" answer stops a phone within 10 s after both phones lose their instance', async (t) => {
  const { time, openPhone } = createWorld();
  const failing = await server.sibling(t, { now: time.now });
  const surviving = await server.sibling(t, { now: time.now });
  const loadBalancer = await startProxy(t, getAddress(failing));
  const connect = createConnector(
    `http://127.0.0.1:${loadBalancer.port}`,
    time,
  );
  const anna = Object.assign(await openPhone({ connect }), { time });
  const ben = await openPhone({ connect });
  t.after(() => [anna, ben].forEach((phone) => phone.kill()));
  const group = await anna.core.sync.call("createGroup", {
    id: anna.core.newId(),
    name: "Family",
  });
  await addAlarm(anna, group.id, { responseMode: "together" });
  await ben.core.sync.call("joinGroup", { code: group.inviteCode });
  await time.advanceTo("2027-01-11T07:00:01+01:00");

  loadBalancer.disable();
  anna.press("up");
  await time.advance(2000);
  assert.equal(ben.sounding().length, 1);
  loadBalancer.enable(getAddress(surviving));
  await time.advance(8000);

  assert.deepEqual(ben.sounding(), []);
});
