import { changeCountdown, startCountdown } from "@social-clock/contract";

import { phaseOf } from "../../../src/core/ringing/phases";
import { countdownsOf } from "../../../src/core/sync/view";
import {
  createFamily,
  createScene,
  queue,
  setOffline,
  stateOf,
} from "../sync/scene";
import {
  act,
  dismissEverything,
  hours,
  minutes,
  named,
  outcomes,
  rang,
  save,
  shade,
  startTimer,
  tea,
  until,
} from "./scene";

const study = {
  durationSec: 5100,
  rounds: { workSec: 1500, breakSec: 300, count: 3 },
};
const phaseEnds = ["06:25", "06:30", "06:55", "07:00", "07:25"];

async function withTimer(durationSec, fields?) {
  const phone = await createScene().openPhone();
  const id = await startTimer(phone, durationSec, fields);
  phone.kill();
  return { phone, id };
}

describe("a timer", () => {
  it("rings with Stop and +1 minute, and goes once stopped", async () => {
    const { phone } = await withTimer(60);
    await until(phone, "06:01:30");
    expect(phone.alerts()[0].buttons.map(({ title }) => title)).toEqual([
      "Stop",
      "+1 minute",
    ]);
    await act(phone, "press", "extend");
    dismissEverything(phone);
    await until(phone, "07:00");
    await act(phone, "open");
    expect([rang(phone), stateOf(phone).countdowns]).toEqual([
      ["06:01", "06:02:30"],
      {},
    ]);
  });

  it("stops after three minutes, and says so", async () => {
    const { phone } = await withTimer(60);
    await until(phone, "07:00");
    expect(phone.rings.map((ring) => named(ring.until))).toEqual(["06:04"]);
    expect(shade(phone)).toMatchObject([
      { title: "Missed timer", body: "06:01 · Tea" },
    ]);
  });

  it("runs on through a power cut", async () => {
    const { phone } = await withTimer(3600);
    await until(phone, "06:20");
    phone.powerOff();
    await until(phone, "06:25");
    await act(phone, "powerOn");
    await until(phone, "07:01");
    expect(rang(phone)).toEqual(["07:00"]);
  });

  it("with rounds rings at the end of every phase", async () => {
    const { phone } = await withTimer(0, study);
    dismissEverything(phone);
    await until(phone, "09:00");
    expect(rang(phone)).toEqual(phaseEnds);
    expect(phone.rings.slice(2).map(({ alert }) => alert.body)).toEqual([
      "Round 2 of 3 done. Take a break",
      "Break over. Round 3 of 3 begins",
      "Time's up",
    ]);
  });

  it("with rounds repeats no phase after a pause", async () => {
    const { phone, id } = await withTimer(0, study);
    dismissEverything(phone);
    for (const [time, action] of [
      ["06:26", "pause"],
      ["06:36", "resume"],
    ]) {
      await until(phone, time);
      await save(
        phone,
        ({ countdowns }) =>
          (countdowns[id] = changeCountdown(
            countdowns[id],
            action,
            phone.wall(),
          )),
      );
    }
    await until(phone, "06:45");
    expect(rang(phone)).toEqual(["06:25", "06:40"]);
  });

  it("knows its phase, and gives added time to the last", () => {
    const countdown = startCountdown(
      { ...tea, ...study, id: "", startAtUtc: 0 },
      null,
      null,
    );
    expect(phaseOf(countdown, minutes(26))).toEqual({
      kind: "break",
      round: 1,
      count: 3,
      durationMs: minutes(5),
      remainingMs: minutes(4),
    });
    expect(
      phaseOf(changeCountdown(countdown, "extend", 0), minutes(60)),
    ).toMatchObject({
      kind: "work",
      round: 3,
      remainingMs: minutes(26),
    });
  });
});

describe("a group countdown", () => {
  async function counting(bensSetup?) {
    const family = await createFamily(bensSetup);
    const { anna, ben, groupId } = family;
    const id = anna.core.newId();
    const now = () => anna.core.time.server();
    const start = (fields?) =>
      queue(anna, "startCountdown", {
        ...tea,
        groupId,
        id,
        durationSec: 300,
        startAtUtc: now(),
        ...fields,
      });
    const change = (action) =>
      queue(anna, "changeCountdown", {
        groupId,
        id,
        action,
        at: now(),
        expectedVersion: countdownsOf(stateOf(anna))[id].version,
      });
    dismissEverything(ben);
    return { ...family, id, start, change };
  }

  it("rings at one instant on a phone whose clock is fast, and Stop is local", async () => {
    const { anna, ben, start } = await counting({ clockLead: 90_000 });
    await start();
    ben.kill();
    await until(ben, "06:06");
    expect([rang(anna), rang(ben), anna.sounding().length]).toEqual([
      ["06:05"],
      ["06:05"],
      1,
    ]);
  });

  it("ignores the wall clock, as a timer does", async () => {
    const { ben, start } = await counting();
    await start({ durationSec: 1800 });
    await startTimer(ben, 1800);
    await setOffline(ben);
    ben.kill();
    await until(ben, "06:10");
    await act(ben, "moveClock", -minutes(5));
    await act(ben, "moveClock", hours(1));
    await until(ben, "08:00");
    expect(rang(ben)).toEqual(["06:30", "06:30"]);
  });

  it("rings again for all when a minute is added", async () => {
    const { anna, ben, start } = await counting();
    await start();
    await until(ben, "06:06");
    await act(anna, "press", "extend");
    await until(ben, "06:08");
    expect([rang(anna), rang(ben)]).toEqual([
      ["06:05", "06:07"],
      ["06:05", "06:07"],
    ]);
  });

  it("rings once on a phone that hears of a pause too late", async () => {
    const { ben, start, change } = await counting();
    await start();
    await setOffline(ben);
    await change("pause");
    await until(ben, "06:10");
    await change("resume");
    await setOffline(ben, false);
    await until(ben, "07:00");
    expect(rang(ben)).toEqual(["06:05"]);
  });

  it("does not ring on a closed app once it is cancelled", async () => {
    const { ben, start, change } = await counting();
    await start();
    ben.kill();
    await change("cancel");
    await until(ben, "07:00");
    expect(rang(ben)).toEqual([]);
  });

  it("does not ring when first heard of after its end", async () => {
    const { ben, start } = await counting();
    await setOffline(ben);
    await start();
    await until(ben, "06:06");
    await setOffline(ben, false);
    expect([rang(ben), outcomes(ben)]).toEqual([[], []]);
  });

  it("with rounds rings the phases to come for a latecomer, also offline", async () => {
    const { ben, start } = await counting();
    await setOffline(ben);
    await start(study);
    await until(ben, "06:27");
    await setOffline(ben, false);
    await setOffline(ben);
    ben.kill();
    await until(ben, "09:00");
    expect(rang(ben)).toEqual(phaseEnds.slice(1));
  });

  it("can be left and joined again", async () => {
    const { ben, start, id } = await counting();
    await start(study);
    await ben.core.ringing.leaveCountdown(id);
    await until(ben, "06:56");
    await ben.core.ringing.rejoinCountdown(id);
    await until(ben, "09:00");
    expect(rang(ben)).toEqual(phaseEnds.slice(3));
  });

  it("of another's ends silently in my quiet hours", async () => {
    const { anna, ben, start, groupId } = await counting();
    for (const phone of [anna, ben])
      await save(
        phone,
        ({ quietHours }) =>
          (quietHours[groupId] = { start: "22:00", end: "07:00" }),
      );
    await start();
    await until(ben, "06:06");
    expect([rang(anna), rang(ben), outcomes(ben)]).toEqual([
      ["06:05"],
      [],
      ["quiet"],
    ]);
  });
});
