import assert from "node:assert/strict";
import { test } from "node:test";

import { createWorld } from "../../dev/phone/world";
import { createScratchDatabase } from "../../dev/server/database";
import { startDevServer } from "../../dev/server/startDevServer";
import { waitUntil } from "../../server/test/support/server.ts";
import {
  addAlarm,
  alarmOn,
  editAlarm,
  exportOf,
  noticesOn,
  setOffline,
  stateOf,
} from "../core/sync/scene";
import { createConnector } from "./support/phones";

test("phones stay in step through the real clients and server", async (t) => {
  const { time, openPhone } = createWorld();
  const database = await createScratchDatabase();
  const server = await startDevServer({
    databaseUrl: database.url,
    now: time.now,
  });
  const phones = [];
  t.after(async () => {
    phones.forEach((phone) => phone.kill());
    await server.close();
    await database.drop();
  });

  const connect = createConnector(server.url, time);

  /** Virtual time is paused, so only a socket message can make `condition` true. */
  async function waitForPush(condition) {
    await waitUntil(condition, 20_000);
    await time.settle();
  }

  while (phones.length < 3)
    phones.push(Object.assign(await openPhone({ connect }), { time }));
  const [anna, ben, tablet] = phones;
  const group = await anna.core.sync.call("createGroup", {
    id: anna.core.newId(),
    name: "Family",
  });
  await ben.core.sync.call("joinGroup", { code: group.inviteCode });
  await tablet.core.sync.adoptProfile(exportOf(ben), () => undefined);
  const id = await addAlarm(anna, group.id, { responseMode: "together" });
  await waitForPush(() => phones.every((phone) => alarmOn(phone, id)));

  await t.test(
    "a stale edit is refused with the time that stands",
    async () => {
      await setOffline(ben);
      await editAlarm(ben, id, { hour: 8 });
      await editAlarm(anna, id, { hour: 6, minute: 5 });
      await setOffline(ben, false);
      assert.equal(noticesOn(ben, "refused")[0].standing.minute, 5);
    },
  );

  await t.test("each device reports the alarm as armed", async () => {
    const armed = () =>
      Object.values(stateOf(anna).groups[group.id].reports).filter(
        ({ armedThrough }) => armedThrough === alarmOn(anna, id).revision,
      );
    await waitForPush(() => armed().length === 3);
  });

  await t.test("one answer stops every ring", async () => {
    await time.advanceTo("2027-01-11T06:05:01+01:00");
    assert.deepEqual(
      phones.map((phone) => phone.sounding().length),
      [1, 1, 1],
    );
    anna.press("up");
    await waitForPush(() =>
      phones.every((phone) => phone.sounding().length === 0),
    );
  });

  await t.test(
    "my other device learns that the profile was deleted",
    async () => {
      await ben.core.sync.deleteProfile();
      await waitForPush(() => noticesOn(tablet, "profileDeleted").length === 1);
      assert.deepEqual(noticesOn(ben, "profileDeleted"), []);
    },
  );

  assert.deepEqual(
    phones.flatMap((phone) => phone.app.crashes),
    [],
  );
});
