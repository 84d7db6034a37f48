import { createWorld } from "../../../dev/phone/world";
import { failEvery } from "../sync/scene";

async function openFastPhone() {
  const { time, openPhone } = createWorld();
  const phone = await openPhone({ clockLead: 90_000, model: "ios" });
  phone.setAirplane(true);
  await time.settle();
  return { time, phone };
}

describe("the steady and server clocks", () => {
  it.each([
    ["the clock is set back", (phone) => phone.moveClock(-300_000)],
    ["the phone restarts", (phone) => phone.reboot()],
    [
      "the clock is set while the app is dead",
      (phone) => {
        phone.kill();
        phone.moveClock(3_600_000);
      },
    ],
  ])("keep true time when %s, and over the next restart", async (_, upset) => {
    const { time, phone } = await openFastPhone();
    const start = phone.core.time.steady();
    for (const step of [upset, () => phone.reboot()]) {
      step(phone);
      await time.advance(60_000);
      phone.open();
      await time.settle();
    }
    expect(phone.core.time.steady() - start).toBe(120_000);
    expect(phone.core.time.server()).toBe(time.now());
  });

  it("notice a clock that was set, when storage is read only at a later try", async () => {
    const { time, phone } = await openFastPhone();
    phone.kill();
    phone.moveClock(3_600_000);
    failEvery(phone, "storage.readAll");
    phone.open();
    await time.settle();
    phone.app.fault = undefined;
    await time.advance(60_000);
    const timeline = phone.core.time;
    expect(timeline.server()).toBe(time.now());
    expect(timeline.steadyToWall(timeline.steady())).toBe(phone.wall());
  });

  it("map to the wall clock as it is set, but ignore a slight drift", async () => {
    const { time, phone } = await openFastPhone();
    const timeline = phone.core.time;
    const ends = [null, "group"].map((groupId) => [
      { groupId },
      timeline.nowFor({ groupId }) + 5000,
    ]);
    const onTheWall = () =>
      ends.map(([countdown, end]) => timeline.wallFor(countdown, end));
    const expected = phone.wall() + 5000;

    phone.moveClock(100);
    await time.settle();
    expect(onTheWall()).toEqual([expected, expected]);
    phone.moveClock(900);
    await time.settle();
    expect(onTheWall()).toEqual([expected + 1000, expected + 1000]);
  });
});
