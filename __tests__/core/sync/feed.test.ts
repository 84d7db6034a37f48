import { addAlarm, alarmOn, createFamily, failEvery, silence } from "./scene";

async function ringTogether() {
  const family = await createFamily();
  const { anna, ben, groupId, time } = family;
  await addAlarm(anna, groupId, { responseMode: "together" });
  [anna, ben].forEach((phone) => phone.kill());
  await time.advanceTo("2027-01-11T07:00:01+01:00");
  expect([anna.sounding().length, ben.sounding().length]).toEqual([1, 1]);
  return family;
}

describe("another member's answer, with the app closed", () => {
  it("stops the ring at once, with no sync and no storage", async () => {
    const { anna, ben, time } = await ringTogether();
    ben.wire.tamper.sync = silence;
    failEvery(ben, "storage.write");
    anna.press("up");
    await time.settle();
    expect(ben.sounding()).toEqual([]);
  });

  it("stops it within 10 s with no live feed, though a request hangs", async () => {
    const { anna, ben, time } = await ringTogether();
    ben.wire.deaf = true;
    ben.wire.tamper.sync = () => new Promise(() => (ben.wire.tamper = {}));
    anna.press("up");
    await time.advance(9000);
    expect(ben.sounding()).toEqual([]);
  });

  it("is sent again beside a request that hangs", async () => {
    const { anna, ben, time } = await ringTogether();
    anna.wire.tamper.postResponse = () =>
      new Promise(() => (anna.wire.tamper = {}));
    anna.press("up");
    await time.advance(9000);
    expect(ben.sounding()).toEqual([]);
  });

  it("is sent again before the answering phone goes back to sleep", async () => {
    const { anna, ben, time } = await ringTogether();
    anna.wire.tamper.all = silence;
    anna.press("up");
    await time.advance(1200);
    anna.wire.tamper = {};
    await time.advance(8000);
    expect(ben.sounding()).toEqual([]);
    expect(anna.app.core()).toBeNull();
  });
});

describe("the live feed", () => {
  it("is open only in the foreground", async () => {
    const { ben, time } = await createFamily();
    expect(ben.wire.feedOpen).toBe(true);
    ben.leave();
    await time.settle();
    expect(ben.wire.feedOpen).toBe(false);
  });

  it("is made up for by a slow poll in the foreground", async () => {
    const { anna, ben, groupId, time } = await createFamily();
    ben.wire.deaf = true;
    const id = await addAlarm(anna, groupId);
    expect(alarmOn(ben, id)).toBeUndefined();
    await time.advance(60_000);
    expect(alarmOn(ben, id)).toBeDefined();
  });

  it("sets off no sync with news that the phone already has", async () => {
    const { ben, groupId, onServer, time } = await createFamily();
    ben.wire.calls = [];
    ben.wire.hear({ type: "changed", groupId, revision: onServer().revision });
    await time.settle();
    expect(ben.wire.calls).toEqual([]);
  });

  it("stays open with Stay connected, also after a restart, until that is switched off", async () => {
    const { anna, ben, groupId, time } = await createFamily();
    await ben.core.store.save(
      ({ settings }) => (settings.stayConnected = true),
    );
    ben.reboot();
    await time.settle();
    expect(alarmOn(ben, await addAlarm(anna, groupId))).toBeDefined();

    await ben.core.store.save(
      ({ settings }) => (settings.stayConnected = false),
    );
    await time.settle();
    expect(ben.app.core()).toBeNull();
  });
});
