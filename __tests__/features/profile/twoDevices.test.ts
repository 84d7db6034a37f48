import { act, addPersonal, rang, until } from "../../core/ringing/scene";
import { addAlarm, createFamily, stateOf } from "../../core/sync/scene";
import { exportText, importFile } from "./support";

/** `tablet` has imported Anna's profile. The group has a daily 07:00 alarm. */
async function createFixture(tabletSetup = {}) {
  const family = await createFamily();
  await addAlarm(family.anna, family.groupId);
  const tablet = await family.scene.openPhone(tabletSetup);
  await importFile(tablet, await exportText(family.anna));
  return { ...family, tablet };
}

describe("one profile on two devices", () => {
  it("is one member", async () => {
    const { ben, tablet, groupId } = await createFixture();
    const { members } = stateOf(ben).groups[groupId];
    expect(Object.keys(members)).toHaveLength(2);
    expect(members[stateOf(tablet).profile.id].role).toBe("owner");
  });

  it("rings on each device in that device's zone", async () => {
    const { anna, tablet } = await createFixture({ zone: "Europe/London" });
    await until(anna, "08:01");
    expect(rang(anna)[0]).toBe("07:00");
    expect(rang(tablet)).toEqual(["08:00"]);
  });

  it("stops both devices, and no other member, on one answer", async () => {
    const { anna, ben, tablet } = await createFixture();
    const getAlertCounts = () =>
      [anna, tablet, ben].map((phone) => phone.alerts().length);
    await until(anna, "07:00:10");
    expect(getAlertCounts()).toEqual([1, 1, 1]);
    await act(tablet, "press", "dismiss");
    expect(getAlertCounts()).toEqual([0, 0, 1]);
  });

  it("keeps a new personal alarm on the device that created it", async () => {
    const { anna, tablet } = await createFixture();
    await addPersonal(anna);
    await tablet.core.sync.refresh();
    expect(stateOf(tablet).alarms).toEqual({});
  });

  it("has one copy of an alarm that moved into a group after the export", async () => {
    const { scene, anna, groupId } = await createFamily();
    const id = await addPersonal(anna);
    const text = await exportText(anna);
    await addAlarm(anna, groupId, { id });
    const tablet = await scene.openPhone();
    await importFile(tablet, text);
    expect(stateOf(tablet).alarms).toEqual({});
    expect(Object.keys(stateOf(tablet).groups[groupId].alarms)).toEqual([id]);
  });
});
