import { remainingMs } from "@social-clock/contract";

import {
  changeTimer,
  deleteTimer,
  resetTimer,
  startTimer,
} from "../../../src/features/timers/services/countdowns";
import {
  act,
  dismissEverything,
  instant,
  minutes,
  rang,
  save,
  tea,
  until,
} from "../../core/ringing/scene";
import {
  createFamily,
  createScene,
  setOffline,
  stateOf,
} from "../../core/sync/scene";
import { listNotifications } from "../../support/listNotifications";

const twoRounds = {
  durationSec: 3300,
  rounds: { workSec: 1500, breakSec: 300, count: 2 },
};

const getNotifications = (phone) => listNotifications(phone, "timer");

/** Starts a personal timer at 06:00, by default for 10 minutes. */
async function startPersonalTimer(fields?) {
  const phone = await createScene().openPhone({ airplane: true });
  const { id } = await startTimer(phone.core, {
    ...tea,
    durationSec: 600,
    ...fields,
  });
  await phone.time.settle();
  return { phone, id };
}

/** Anna starts a 10-minute group countdown at 06:00. */
async function startGroupCountdown() {
  const family = await createFamily();
  const origin = {
    groupId: family.groupId,
    presetId: family.anna.core.newId(),
  };
  const { id } = await startTimer(
    family.anna.core,
    { ...tea, durationSec: 600 },
    origin,
  );
  await family.time.settle();
  return { ...family, id, origin };
}

describe("a personal timer", () => {
  it("resets to its initial duration after an extension", async () => {
    const { phone, id } = await startPersonalTimer();
    await changeTimer(phone.core, id, "extend");
    await until(phone, "06:04");
    await resetTimer(phone.core, id);
    await until(phone, "07:00");
    await changeTimer(phone.core, id, "resume");
    await until(phone, "07:11");
    expect(rang(phone)).toEqual(["07:10"]);
  });

  it("gains no time from pauses between whole seconds", async () => {
    const { phone, id } = await startPersonalTimer();
    for (let pauseCount = 0; pauseCount < 10; pauseCount++) {
      await phone.time.advance(900);
      await changeTimer(phone.core, id, "pause");
      await changeTimer(phone.core, id, "resume");
    }
    await until(phone, "06:11");
    expect(phone.rings).toMatchObject([{ from: instant("06:10") }]);
  });

  it("rings every phase again after a reset", async () => {
    const { phone, id } = await startPersonalTimer(twoRounds);
    dismissEverything(phone);
    await until(phone, "06:35");
    await resetTimer(phone.core, id);
    await changeTimer(phone.core, id, "resume");
    await until(phone, "08:00");
    expect(rang(phone)).toEqual(["06:25", "06:30", "07:00", "07:05", "07:30"]);
  });

  it.each([
    ["reset", resetTimer],
    ["deletion", deleteTimer],
  ])("rings each phase once when its %s is undone", async (_, action) => {
    const { phone, id } = await startPersonalTimer(twoRounds);
    dismissEverything(phone);
    await until(phone, "06:27");
    const undo = await action(phone.core, id);
    await phone.time.advance(3000);
    await undo();
    await until(phone, "08:00");
    expect(rang(phone)).toEqual(["06:25", "06:30", "06:55"]);
  });

  it("has the correct remaining time and notification after a power cut", async () => {
    const { phone, id } = await startPersonalTimer({ durationSec: 3600 });
    await until(phone, "06:20");
    phone.powerOff();
    await until(phone, "06:25");
    await act(phone, "powerOn");
    expect(getNotifications(phone)).toMatchObject([
      { ticker: { at: instant("07:00") } },
    ]);
    await act(phone, "open");
    expect(
      remainingMs(stateOf(phone).countdowns[id], phone.core.time.steady()),
    ).toBe(minutes(35));
  });
});

describe("the timer notification", () => {
  it("counts down to the end time", async () => {
    const { phone } = await startPersonalTimer();
    expect(getNotifications(phone)).toMatchObject([
      {
        title: "Tea",
        body: "Ends at 06:10",
        ongoing: true,
        ticker: { direction: "down", at: instant("06:10") },
      },
    ]);
  });

  it("pauses, extends and resumes the timer with the app closed", async () => {
    const { phone } = await startPersonalTimer();
    for (const [time, action] of [
      ["06:04", "pause"],
      ["06:20", "extend"],
      ["06:30", "resume"],
    ]) {
      phone.kill();
      await until(phone, time);
      await act(phone, "press", action);
    }
    await until(phone, "06:38");
    expect(rang(phone)).toEqual(["06:37"]);
  });

  it("deletes the timer with the app closed", async () => {
    const { phone } = await startPersonalTimer();
    phone.kill();
    await act(phone, "press", "cancel");
    await until(phone, "06:11");
    expect([rang(phone), getNotifications(phone)]).toEqual([[], []]);
  });

  it("is removed when the timer rings with the app closed", async () => {
    const { phone } = await startPersonalTimer();
    phone.kill();
    await until(phone, "06:10:01");
    expect(getNotifications(phone)).toEqual([]);
  });

  it("advances to the next phase with the app closed", async () => {
    const { phone } = await startPersonalTimer(twoRounds);
    phone.kill();
    await until(phone, "06:25:01");
    expect(getNotifications(phone)).toMatchObject([
      {
        body: "Break after round 1 of 2 · Last round ends at 06:55",
        ticker: { at: instant("06:30") },
      },
    ]);
  });

  it("follows a change of the wall clock", async () => {
    const { phone } = await startPersonalTimer();
    phone.kill();
    await act(phone, "moveClock", minutes(60));
    expect(getNotifications(phone)).toMatchObject([
      { body: "Ends at 07:10", ticker: { at: instant("07:10") } },
    ]);
  });

  it("is not reposted by a new process after a paused one was dismissed", async () => {
    const { phone } = await startPersonalTimer();
    await act(phone, "press", "pause");
    phone.kill();
    phone.data.notifications = {};
    await act(phone, "send", { type: "backgroundFetch" });
    expect(getNotifications(phone)).toEqual([]);
  });
});

describe("a group countdown", () => {
  it("is joined when another member starts the same preset", async () => {
    const { ben, id, origin } = await startGroupCountdown();
    expect(
      await startTimer(ben.core, { ...tea, durationSec: 600 }, origin),
    ).toEqual({ id, joined: true });
  });

  it("is left for one member only from the notification", async () => {
    const { anna, ben } = await startGroupCountdown();
    ben.kill();
    await act(ben, "press", "leave");
    expect(getNotifications(ben)).toEqual([]);
    await until(ben, "06:11");
    expect([rang(anna), rang(ben)]).toEqual([["06:10"], []]);
  });

  it("rings without a running notification when countdown notifications are off", async () => {
    const { ben } = await startGroupCountdown();
    await save(ben, ({ settings }) => (settings.notifyCountdown = false));
    expect(getNotifications(ben)).toEqual([]);
    await until(ben, "06:11");
    expect(rang(ben)).toEqual(["06:10"]);
  });

  it("leaves no running notification when a late pause moves an end that has rung", async () => {
    const { anna, ben, id } = await startGroupCountdown();
    dismissEverything(anna);
    await setOffline(ben);
    await changeTimer(ben.core, id, "pause");
    await until(anna, "06:15");
    await changeTimer(ben.core, id, "resume");
    await setOffline(ben, false);
    await until(anna, "06:16");
    anna.kill();
    await until(anna, "06:26");
    expect([rang(anna), getNotifications(anna)]).toEqual([["06:10"], []]);
  });

  it("leaves no running notification after a silent end with the app closed", async () => {
    const { ben, groupId } = await startGroupCountdown();
    await save(
      ben,
      ({ quietHours }) =>
        (quietHours[groupId] = { start: "22:00", end: "07:00" }),
    );
    ben.kill();
    await until(ben, "06:11");
    expect([rang(ben), getNotifications(ben)]).toEqual([[], []]);
  });
});

describe("the system's set-timer request", () => {
  async function sendRequest(request) {
    const phone = await createScene().openPhone({ airplane: true });
    phone.kill();
    await act(phone, "send", {
      type: "request",
      request: { kind: "setTimer", ...request },
    });
    return phone;
  }

  it("starts a timer with the app closed", async () => {
    const phone = await sendRequest({ durationSec: 180, label: "Eggs" });
    await until(phone, "06:03");
    expect(phone.alerts()).toMatchObject([{ title: "Eggs" }]);
  });

  it("truncates a label to 60 code points", async () => {
    const phone = await sendRequest({
      durationSec: 180,
      label: "🥚".repeat(61),
    });
    expect(getNotifications(phone)).toMatchObject([{ title: "🥚".repeat(60) }]);
  });

  it("reports a duration over the limit in a notification", async () => {
    const phone = await sendRequest({ durationSec: 86_400, label: "" });
    expect(phone.armed()).toEqual([]);
    expect(getNotifications(phone)).toMatchObject([
      {
        title: "The timer wasn't started",
        body: "A timer can run for at most 23 h 59 min 59 s.",
      },
    ]);
  });
});
