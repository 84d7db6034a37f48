import fc from "fast-check";

import { enqueue } from "../../../src/core/sync/outbox";
import {
  addAlarm,
  alarmOn,
  createFamily,
  loseReply,
  noticesOn,
  silence,
  stateOf,
} from "./scene";

/** What the network does to each call. A request that timed out may still arrive. */
function weathers(time) {
  const wait = (ms) => new Promise((resolve) => time.after(ms, resolve));
  return {
    fine: (deliver) => deliver(),
    lost: silence,
    replyLost: loseReply,
    late: (deliver) => wait(4000).then(deliver),
    replyLate: (deliver) => deliver().finally(() => wait(7000)),
    tooLate(deliver) {
      wait(20_000)
        .then(deliver)
        .catch(() => undefined);
      return silence();
    },
  };
}

const step = fc.record({
  who: fc.constantFrom("anna", "ben"),
  act: fc.constantFrom(
    "edit",
    "edit",
    "edit",
    "refresh",
    "airplane",
    "die",
    "fullDisk",
  ),
  amount: fc.integer({ min: 1, max: 20 }),
  pause: fc.constantFrom(0, 0, 1000, 8000),
});
const forecast = fc.array(fc.constantFrom(...Object.keys(weathers(null))), {
  maxLength: 12,
});

/** Each edit adds its own letter to the label that it saw, so a label is the history of its alarm. */
async function play(steps, network) {
  const family = await createFamily();
  const { scene, anna, ben, groupId, time, onServer } = family;
  const id = await addAlarm(anna, groupId, { hour: 20, label: "" });
  const history = [""];
  const saved = [];
  let calls = 0;
  for (const phone of [anna, ben]) {
    phone.wire.tamper.all = (deliver) =>
      weathers(time)[network[calls++ % (network.length + 3)] ?? "fine"](() =>
        deliver().finally(() => history.push(onServer().alarms[id].label)),
      );
  }

  for (const [index, { who, act, amount, pause }] of steps.entries()) {
    const phone = family[who];
    if (!phone.app.core()) await scene.restart(phone);
    if (!phone.app.core()) continue;
    let left = amount;
    if (act === "refresh") phone.core.sync.refresh();
    if (act === "airplane") phone.setAirplane(!phone.data.airplane);
    if (act === "die") phone.app.fault = () => --left === 0 && phone.kill();
    if (act === "fullDisk") {
      phone.app.fault = (call) => {
        if (call === "storage.write" && left-- > 0 && left % 3)
          throw new Error("Full");
      };
    }
    if (act === "edit") {
      const alarm = alarmOn(phone, id);
      const letter = String.fromCharCode(65 + index);
      const input = {
        ...alarm,
        label: alarm.label + letter,
        expectedVersion: alarm.version,
      };
      phone.core.store
        .save(enqueue(phone.core, { route: "putAlarm", input }))
        .then(
          () => saved.push({ phone, letter, at: phone.wall() }),
          () => undefined,
        );
    }
    await time.advance(pause);
  }

  for (const phone of [anna, ben]) {
    Object.assign(phone.wire, { tamper: {} });
    phone.app.fault = undefined;
    phone.setAirplane(false);
    if (!phone.app.core()) phone.open();
  }
  await time.advance(600_000);
  return { ...family, id, saved, history };
}

it("overwrites no edit, reports each refused one and ends in agreement, whatever fails", async () => {
  const holds = fc.asyncProperty(
    fc.array(step, { minLength: 15, maxLength: 26 }),
    forecast,
    async (steps, network) => {
      const { anna, ben, groupId, onServer, id, saved, history } = await play(
        steps,
        network,
      );
      const { alarms, reports, revision } = onServer();
      const { label } = alarms[id];

      expect(history.filter((earlier) => !label.startsWith(earlier))).toEqual(
        [],
      );
      const unreported = saved.filter(
        ({ phone, letter, at }) =>
          !label.includes(letter) &&
          !noticesOn(phone, "refused").some((notice) => notice.at >= at),
      );
      expect(unreported.map(({ letter }) => letter)).toEqual([]);
      for (const phone of [anna, ben])
        expect(stateOf(phone)).toMatchObject({
          outbox: [],
          groups: { [groupId]: { alarms, reports, revision } },
        });
    },
  );
  await fc.assert(holds, { seed: 1, numRuns: 60 });
});
