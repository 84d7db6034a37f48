import {
  computeLaps,
  formatElapsedTime,
} from "../../../src/features/stopwatch/services/laps";
import {
  getElapsedMs,
  recordLap,
  startStopwatch,
} from "../../../src/features/stopwatch/services/stopwatch";
import { act, instant, minutes, until } from "../../core/ringing/scene";
import { createScene, stateOf } from "../../core/sync/scene";

async function openAndReadElapsedMs(phone) {
  await act(phone, "open");
  return getElapsedMs(stateOf(phone).stopwatch, phone.core.time.steady());
}

/** Returns a phone whose stopwatch was started at 06:00. */
async function createRunningStopwatch() {
  const phone = await createScene().openPhone({ airplane: true });
  startStopwatch(phone.core);
  await phone.time.settle();
  return phone;
}

describe("a running stopwatch", () => {
  it("keeps its time and laps through process death", async () => {
    const phone = await createRunningStopwatch();
    for (const time of ["06:01", "06:02"]) {
      await until(phone, time);
      recordLap(phone.core);
    }
    await phone.time.settle();
    phone.kill();
    await until(phone, "06:07");
    expect(await openAndReadElapsedMs(phone)).toBe(minutes(7));
    expect(stateOf(phone).stopwatch.laps).toEqual([minutes(1), minutes(2)]);
  });

  it("counts the time during which the phone was off", async () => {
    const phone = await createRunningStopwatch();
    phone.powerOff();
    await until(phone, "06:30");
    await act(phone, "powerOn");
    expect(await openAndReadElapsedMs(phone)).toBe(minutes(30));
  });

  it.each([-5, 60])(
    "ignores a wall clock change of %d minutes",
    async (offsetMinutes) => {
      const phone = await createRunningStopwatch();
      await until(phone, "06:10");
      phone.kill();
      await act(phone, "moveClock", minutes(offsetMinutes));
      expect(phone.wall() - phone.data.notifications.stopwatch.ticker.at).toBe(
        minutes(10),
      );
      expect(await openAndReadElapsedMs(phone)).toBe(minutes(10));
    },
  );
});

describe("the stopwatch notification", () => {
  async function pressWithAppClosed(phone, time, action) {
    phone.kill();
    await until(phone, time);
    await act(phone, "press", action);
    return phone.data.notifications.stopwatch;
  }

  it("records a lap", async () => {
    const phone = await createRunningStopwatch();
    expect(await pressWithAppClosed(phone, "06:01", "lap")).toMatchObject({
      body: "Lap 2",
    });
    await act(phone, "open");
    expect(stateOf(phone).stopwatch.laps).toEqual([minutes(1)]);
  });

  it("shows a fixed time after Stop", async () => {
    const notification = await pressWithAppClosed(
      await createRunningStopwatch(),
      "06:02",
      "stop",
    );
    expect(notification.body).toBe("Stopped at 02:00.00");
    expect(notification.ticker).toBeUndefined();
  });

  it("excludes the stopped interval after Resume", async () => {
    const phone = await createRunningStopwatch();
    await pressWithAppClosed(phone, "06:02", "stop");
    const { ticker } = await pressWithAppClosed(phone, "06:10", "resume");
    expect(ticker).toEqual({ direction: "up", at: instant("06:08") });
  });

  it("is removed by Reset", async () => {
    const phone = await createRunningStopwatch();
    await pressWithAppClosed(phone, "06:02", "stop");
    expect(await pressWithAppClosed(phone, "06:03", "reset")).toBeUndefined();
  });
});

describe("computeLaps", () => {
  it("ranks the fastest and the slowest lap", () => {
    expect(computeLaps([2000, 3000, 6000]).map(({ rank }) => rank)).toEqual([
      null,
      "fastest",
      "slowest",
    ]);
  });

  it("ranks no lap if all displayed splits are equal", () => {
    expect(computeLaps([1001, 2009]).map(({ rank }) => rank)).toEqual([
      null,
      null,
    ]);
  });

  it("returns splits that add up to the displayed total", () => {
    expect(computeLaps([1009, 2011]).map(({ splitMs }) => splitMs)).toEqual([
      1000, 1010,
    ]);
  });
});

test.each([
  [0, "00:00.00"],
  [59_999, "00:59.99"],
  [3_600_000, "1:00:00.00"],
  [360_061_050, "100:01:01.05"],
])("formatElapsedTime(%d) is %s", (durationMs, expected) => {
  expect(formatElapsedTime(durationMs)).toBe(expected);
});
