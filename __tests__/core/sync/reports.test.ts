import { addAlarm, createFamily, loseReply, silence, stateOf } from "./scene";

const reportOf = (phone, group) =>
  Object.values(group.reports).find(
    ({ deviceId }) => deviceId === phone.data.keystore.deviceId,
  );

async function setVolume(phone, volume) {
  await phone.core.store.save(({ settings }) => (settings.volume = volume));
  await phone.time.settle();
}

describe("a phone's report", () => {
  it("goes out once for a change, and sets off no other", async () => {
    const { scene, anna, ben, groupId, onServer, time } = await createFamily();
    ben.wire.calls = [];
    const id = await addAlarm(anna, groupId, { hour: 20 });
    await scene.restart(ben);
    await time.advance(2 * 3_600_000);
    expect(reportOf(ben, onServer()).armedThrough).toBe(
      onServer().alarms[id].revision,
    );
    expect(ben.sent("putReport")).toHaveLength(1);
  });

  it("is put right when it changed back while a reply was lost", async () => {
    const { ben, groupId, onServer, time } = await createFamily();
    ben.wire.tamper.all = loseReply;
    await setVolume(ben, 0);
    expect(reportOf(ben, onServer()).blocker).toBe("muted");
    await setVolume(ben, 80);
    expect(reportOf(ben, onServer()).blocker).toBeNull();
    ben.wire.tamper = {};
    await time.advance(60_000);
    expect(stateOf(ben).groups[groupId].reports).toEqual(onServer().reports);
  });

  it("is recomputed before a suspended app retries it", async () => {
    const { anna, ben, groupId, time } = await createFamily({
      model: "olderIos",
    });
    ben.wire.tamper.putReport = silence;
    await addAlarm(anna, groupId, { hour: 20 });
    ben.leave();
    await time.advance(60_000);
    ben.setPermission("notifications", false);
    ben.wire.calls = [];
    ben.open();
    await time.settle();
    expect(ben.sent("putReport")[0].input.blocker).toBe("permission");
  });

  it("is sent again to a restored database", async () => {
    const { scene, ben, onServer, time } = await createFamily();
    const backup = scene.backend.save();
    await setVolume(ben, 0);
    scene.restore(backup);
    await time.advance(60_000);
    expect(reportOf(ben, onServer()).blocker).toBe("muted");
  });
});
