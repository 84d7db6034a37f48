import { setImmediate as nextTurn } from "node:timers/promises";

import { createTurns, createWork } from "../../src/core/work";

describe("work", () => {
  it("is settled only when the work that work began is done too", async () => {
    const work = createWork({ record: jest.fn() });
    const last = jest.fn();
    const outer = nextTurn().then(() => {
      work.track(nextTurn().then(last), "inner");
    });
    work.track(outer, "outer");
    await work.settled();
    expect(last).toHaveBeenCalled();
  });

  it("serves all the calls made during a run with one more", async () => {
    const steps = [];
    const run = createWork({ record: jest.fn() }).serial("job", async () => {
      steps.push("start");
      await nextTurn();
      steps.push("end");
    });
    run();
    await Promise.resolve();
    await Promise.all([run(), run(), run()]);
    expect(steps).toEqual(["start", "end", "start", "end"]);
  });

  it("reports a failed run under its name, and runs again", async () => {
    const record = jest.fn();
    const error = new Error("Full");
    const job = jest.fn().mockRejectedValueOnce(error);
    const run = createWork({ record }).serial("job", job);
    await run();
    await run();
    expect(record.mock.calls).toEqual([[error, "job"]]);
    expect(job).toHaveBeenCalledTimes(2);
  });

  it("gives turns in order, each with its own result", async () => {
    const inTurn = createTurns();
    let count = 0;
    const results = await Promise.allSettled([
      inTurn(() => nextTurn().then(() => ++count)),
      inTurn(() => Promise.reject(++count)),
      inTurn(async () => ++count),
    ]);
    expect(results).toMatchObject([{ value: 1 }, { reason: 2 }, { value: 3 }]);
  });
});
