import {
  addAlarm,
  alarmOn,
  createFamily,
  createScene,
  editAlarm,
  exportOf,
  failEvery,
  holdNextReply,
  loseReply,
  noticesOn,
  rename,
  setOffline,
  stateOf,
} from "./scene";

const namesOnServer = (scene) =>
  Object.values(scene.backend.save().profiles).map(
    ({ displayName }) => displayName,
  );

describe("first launch", () => {
  it("makes and registers a profile, with its secrets in the keystore alone", async () => {
    const scene = createScene();
    const phone = await scene.openPhone();
    const { profile } = stateOf(phone);
    const { profileId, recoverySecret, token, deviceId } = phone.data.keystore;

    expect(profile).toMatchObject({ id: profileId, nameChosen: false });
    expect(profile.registered).toMatchObject({
      deviceZone: "Europe/Berlin",
      pushToken: deviceId,
    });
    expect(namesOnServer(scene)).toEqual([profile.displayName]);
    expect(phone.sent("register")).toHaveLength(1);
    expect(JSON.stringify(phone.data.storage)).not.toMatch(
      new RegExp(`${recoverySecret}|${token}`),
    );
    expect(phone.app.crashes).toEqual([]);
  });

  it.each([
    ["en-GB", /^[A-Z][a-z]+ [A-Z][a-z]+$/],
    ["de-DE", /^\S+er \S+$/],
    ["ja-JP", /[ァ-ー]+$/],
    ["fi-FI", /^[A-Z][a-z]+ [A-Z][a-z]+$/],
  ])("makes up a name for %s", async (locale, pattern) => {
    const phone = await createScene().openPhone({ locale });
    expect(stateOf(phone).profile.displayName).toMatch(pattern);
  });

  it("works offline, and registers when the network comes", async () => {
    const scene = createScene();
    const phone = await scene.openPhone({ airplane: true });
    await rename(phone, "Mia");
    expect(namesOnServer(scene)).toEqual([]);
    await setOffline(phone, false);
    expect(namesOnServer(scene)).toEqual(["Mia"]);
  });

  it("keeps a name given while registration's replies were being lost", async () => {
    const scene = createScene();
    const phone = scene.addPhone();
    phone.wire.tamper.register = loseReply;
    await scene.restart(phone);
    await rename(phone, "Mia");
    phone.wire.tamper = {};
    await scene.time.advance(60_000);
    expect(namesOnServer(scene)).toEqual(["Mia"]);
    expect(stateOf(phone).profile.displayName).toBe("Mia");
  });

  it("registers from a zone that the server does not know", async () => {
    const phone = await createScene().openPhone({ zone: "Atlantis/Harbour" });
    expect(await phone.core.sync.refresh()).toBe(true);
  });

  it("has no profile until its secret is safely stored", async () => {
    const scene = createScene();
    const phone = scene.addPhone();
    failEvery(phone, "keystore.write");
    await scene.restart(phone);
    expect(stateOf(phone).profile).toBeNull();
    expect(namesOnServer(scene)).toEqual([]);
    phone.app.fault = undefined;
    await scene.time.advance(10_000);
    expect(namesOnServer(scene)).toHaveLength(1);
  });
});

describe("the keystore", () => {
  it("restores its profile, name and groups when it outlives the store, even after failed reads", async () => {
    const { scene, ben, anna, groupId } = await createFamily();
    await rename(ben, "Ben");
    const id = await addAlarm(anna, groupId);
    const { keystore } = ben.data;

    const reinstalled = scene.addPhone({ keystore });
    failEvery(reinstalled, "keystore.read");
    await scene.restart(reinstalled);
    expect(reinstalled.data.keystore).toEqual(keystore);
    reinstalled.app.fault = undefined;
    await scene.time.advance(10_000);

    expect(stateOf(reinstalled).profile).toMatchObject({
      id: keystore.profileId,
      displayName: "Ben",
      nameChosen: true,
    });
    expect(alarmOn(reinstalled, id)).toBeDefined();
  });

  it("takes no alarm away when it cannot be read", async () => {
    const { scene, ben, groupId } = await createFamily();
    const id = await addAlarm(ben, groupId);
    failEvery(ben, "keystore.read");
    await scene.restart(ben);
    expect(alarmOn(ben, id)).toBeDefined();
    expect(stateOf(ben).notices).toEqual([]);
  });

  it("starts a new profile, and says so, when a backup brought the store without it", async () => {
    const { scene, ben, groupId } = await createFamily();
    await addAlarm(ben, groupId);
    const restored = await scene.openPhone({
      storage: { ...ben.data.storage },
    });
    expect(stateOf(restored).profile.id).not.toBe(stateOf(ben).profile.id);
    expect(stateOf(restored).notices.map(({ type }) => type)).toEqual([
      "profileDeleted",
      "alarmLost",
    ]);
  });
});

describe("a refused token", () => {
  it("is renewed once, and the edit goes through", async () => {
    const { scene, ben, groupId, onServer } = await createFamily();
    const id = await addAlarm(ben, groupId);
    await setOffline(ben);
    await editAlarm(ben, id, { hour: 8 });
    scene.restore({ ...scene.backend.save(), sessions: {} });
    await setOffline(ben, false);

    expect(onServer().alarms[id].hour).toBe(8);
    expect(ben.sent("register")).toHaveLength(2);
    expect(stateOf(ben).notices).toEqual([]);
  });

  it("removes no alarm and no edit when the secret is refused too", async () => {
    const { scene, ben, groupId } = await createFamily();
    const id = await addAlarm(ben, groupId);
    const damaged = scene.backend.save();
    damaged.profiles[stateOf(ben).profile.id].recoverySecret = "0".repeat(64);
    scene.restore({ ...damaged, sessions: {} });
    await editAlarm(ben, id, { hour: 8 });
    expect(alarmOn(ben, id).hour).toBe(8);
    expect(noticesOn(ben, "refused")).toEqual([]);
  });
});

describe("name and zone", () => {
  it("reach the group", async () => {
    const { anna, ben, groupId } = await createFamily();
    ben.setZone("Asia/Tokyo");
    await rename(ben, "Ben 🌅");
    expect(
      stateOf(anna).groups[groupId].members[stateOf(ben).profile.id],
    ).toMatchObject({
      displayName: "Ben 🌅",
      zone: "Asia/Tokyo",
    });
  });

  it("follow a change of name on my other device", async () => {
    const { scene, ben } = await createFamily();
    const tablet = await scene.openPhone();
    await tablet.core.sync.adoptProfile(exportOf(ben), () => undefined);
    await rename(tablet, "Benedict");
    expect(stateOf(ben).profile).toMatchObject({
      displayName: "Benedict",
      nameChosen: true,
    });
  });

  it("are not put back by a sync that was already on its way", async () => {
    const { ben, time } = await createFamily();
    const release = holdNextReply(ben, "sync");
    ben.send({ type: "backgroundFetch" });
    await time.settle();
    await rename(ben, "Ben");
    const names = new Set(["Ben"]);
    ben.core.store.subscribe(({ profile }) => names.add(profile.displayName));
    await release();
    expect([...names]).toEqual(["Ben"]);
  });

  it("go back to the old name after a change whose reply was lost", async () => {
    const { ben, time, scene } = await createFamily();
    await rename(ben, "Ben");
    ben.wire.tamper.updateProfile = loseReply;
    await rename(ben, "Bne");
    ben.wire.tamper = {};
    await rename(ben, "Ben");
    await time.advance(60_000);
    expect(namesOnServer(scene)).toContain("Ben");
    expect(stateOf(ben).profile.displayName).toBe("Ben");
  });
});
