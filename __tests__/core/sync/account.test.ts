import { localReceipt } from "../../../dev/backend/localReceipts";
import {
  addAlarm,
  alarmOn,
  createFamily,
  exportOf,
  failEvery,
  holdNextReply,
  rename,
  setOffline,
  stateOf,
} from "./scene";

const importVolume = ({ settings }) => (settings.volume = 33);
const devicesOf = (scene, id) =>
  Object.values(scene.backend.save().sessions).filter(
    ({ profileId }) => profileId === id,
  );

describe("adopting a profile", () => {
  it("works offline, then brings its groups and present name and signs the old profile out", async () => {
    const { scene, ben, groupId } = await createFamily();
    const id = await addAlarm(ben, groupId);
    const file = exportOf(ben);
    await rename(ben, "Ben");
    const tablet = await scene.openPhone();
    const formerId = stateOf(tablet).profile.id;
    await setOffline(tablet);

    await tablet.core.sync.adoptProfile(file, importVolume);
    expect(stateOf(tablet)).toMatchObject({
      profile: { id: file.profileId },
      settings: { volume: 33 },
    });
    await scene.restart(tablet);
    await setOffline(tablet, false);

    expect(stateOf(tablet).profile.displayName).toBe("Ben");
    expect(alarmOn(tablet, id)).toBeDefined();
    expect(devicesOf(scene, formerId)).toEqual([]);
    expect(devicesOf(scene, file.profileId)).toHaveLength(2);
    expect(stateOf(tablet).notices).toEqual([]);
  });

  it("is all or nothing wherever the process dies", async () => {
    const outcomes = new Set();
    for (let step = 1; step <= 16; step++) {
      const { scene, ben, groupId } = await createFamily();
      const tablet = await scene.openPhone();
      const [own, file] = [exportOf(tablet), exportOf(ben)];
      let calls = 0;
      tablet.app.fault = () => ++calls === step && tablet.kill();
      tablet.core.sync.adoptProfile(file, importVolume);
      await scene.time.settle();
      tablet.app.fault = undefined;
      await scene.restart(tablet);

      const adopted = stateOf(tablet).settings.volume === 33;
      outcomes.add(adopted);
      expect(exportOf(tablet)).toEqual(adopted ? file : own);
      expect(stateOf(tablet).profile.id).toBe(tablet.data.keystore.profileId);
      expect(Object.keys(stateOf(tablet).groups)).toEqual(
        adopted ? [groupId] : [],
      );
    }
    expect(outcomes.size).toBe(2);
  });

  it.each(["storage.write", "keystore.write"])(
    "changes nothing when %s fails",
    async (call) => {
      const { scene, anna, ben } = await createFamily();
      const own = exportOf(ben);
      failEvery(ben, call);
      await expect(
        ben.core.sync.adoptProfile(exportOf(anna), importVolume),
      ).rejects.toThrow("write failed");
      ben.app.fault = undefined;
      await scene.restart(ben);
      expect(exportOf(ben)).toEqual(own);
    },
  );

  it("refuses a damaged secret before it replaces anything", async () => {
    const { anna, ben } = await createFamily();
    const own = exportOf(ben);
    const file = { ...exportOf(anna), recoverySecret: "0".repeat(64) };
    await expect(
      ben.core.sync.adoptProfile(file, importVolume),
    ).rejects.toMatchObject({ code: "wrong_secret" });
    expect(exportOf(ben)).toEqual(own);
  });

  it("keeps queued edits when the file is my own", async () => {
    const { ben, groupId, onServer } = await createFamily();
    await setOffline(ben);
    const id = await addAlarm(ben, groupId);
    await ben.core.sync.adoptProfile(exportOf(ben), importVolume);
    await setOffline(ben, false);
    expect(onServer().alarms[id]).toBeDefined();
  });

  it("drops a reply that was on its way to the old profile", async () => {
    const { scene, anna, ben, groupId } = await createFamily();
    const stranger = await scene.openPhone();
    const release = holdNextReply(ben, "sync");
    await addAlarm(anna, groupId);
    await ben.core.sync.adoptProfile(exportOf(stranger), importVolume);
    const seen = [];
    ben.core.store.subscribe(({ groups }) => seen.push(...Object.keys(groups)));
    await release();
    expect(seen).toEqual([]);
    expect(exportOf(ben)).toEqual(exportOf(stranger));
  });
});

describe("deleting my profile", () => {
  it("starts a new one here in silence, and on my other device with a notice", async () => {
    const { scene, ben, groupId } = await createFamily();
    await addAlarm(ben, groupId);
    const file = exportOf(ben);
    const tablet = await scene.openPhone();
    await tablet.core.sync.adoptProfile(file, importVolume);
    await scene.time.settle();

    await ben.core.sync.deleteProfile();
    await scene.time.settle();

    expect(stateOf(ben).notices).toEqual([]);
    expect(stateOf(tablet).notices.map(({ type }) => type)).toEqual([
      "profileDeleted",
      "alarmLost",
    ]);
    expect(stateOf(tablet).settings.volume).toBe(33);
    for (const phone of [ben, tablet]) {
      expect(stateOf(phone).profile.id).not.toBe(file.profileId);
      expect(stateOf(phone).groups).toEqual({});
      expect(devicesOf(scene, stateOf(phone).profile.id)).toHaveLength(1);
    }
  });

  it("fails offline and changes nothing", async () => {
    const { ben, groupId } = await createFamily();
    await setOffline(ben);
    await expect(ben.core.sync.deleteProfile()).rejects.toMatchObject({
      name: "NoAnswer",
    });
    expect(Object.keys(stateOf(ben).groups)).toEqual([groupId]);
  });
});

describe("a call that needs a connection", () => {
  it("resolves with its result in the state, with no live feed", async () => {
    const { anna, groupId } = await createFamily();
    anna.wire.deaf = true;
    await anna.core.sync.call("updateGroup", { groupId, name: "Home" });
    expect(stateOf(anna).groups[groupId].group.name).toBe("Home");
    await anna.core.sync.call("recordPurchase", localReceipt("anna"));
    expect(stateOf(anna).profile.supporter).toBe(true);
  });

  it("rejects with the server's refusal", async () => {
    const { ben, groupId } = await createFamily();
    await expect(
      ben.core.sync.call("deleteGroup", { groupId }),
    ).rejects.toMatchObject({ code: "forbidden" });
  });

  it("joins under the name that was given a moment before", async () => {
    const { scene, inviteCode, onServer } = await createFamily();
    const mia = await scene.openPhone();
    mia.core.store.apply(({ profile }) =>
      Object.assign(profile, { displayName: "Mia", nameChosen: true }),
    );
    await mia.core.sync.call("joinGroup", { code: inviteCode });
    expect(Object.values(onServer().activity).pop()).toMatchObject({
      type: "member_joined",
      actorName: "Mia",
    });
  });
});
