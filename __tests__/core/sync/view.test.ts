import {
  alarmsOf,
  mayEditIn,
  mayManageIn,
  membershipOf,
} from "../../../src/core/sync/view";
import {
  addAlarm,
  alarmOn,
  createFamily,
  editAlarm,
  rename,
  silence,
  stateOf,
} from "./scene";

describe("the view", () => {
  it("keeps the identity of rows that did not change, queued or confirmed", async () => {
    const { scene, anna, ben, groupId } = await createFamily();
    const [confirmed, edited] = [
      await addAlarm(anna, groupId),
      await addAlarm(anna, groupId),
    ];
    ben.wire.tamper.putAlarm = silence;
    const queued = await addAlarm(ben, groupId);
    const before = alarmsOf(stateOf(ben));

    await editAlarm(anna, edited, { hour: 8 });
    await addAlarm(ben, groupId);
    scene.restore(scene.backend.save());
    await ben.core.sync.refresh();

    expect(alarmOn(ben, edited).hour).toBe(8);
    expect(alarmOn(ben, confirmed)).toBe(before[confirmed]);
    expect(alarmOn(ben, queued)).toBe(before[queued]);
  });

  it("gives the same alarms when something else in the group changes", async () => {
    const { anna, ben, groupId } = await createFamily();
    await addAlarm(anna, groupId);
    const before = alarmsOf(stateOf(ben));
    await rename(anna, "Anna");
    expect(alarmsOf(stateOf(ben))).toBe(before);
  });

  it("says what I may do under the edit policy", async () => {
    const { anna, ben, groupId, time } = await createFamily();
    expect(mayEditIn(stateOf(ben), groupId)).toBe(true);
    await anna.core.sync.call("updateGroup", { groupId, editPolicy: "admins" });
    await time.settle();

    const state = stateOf(ben);
    expect(membershipOf(state, groupId).role).toBe("member");
    expect(
      [groupId, null, "unknown"].map((id) => mayEditIn(state, id)),
    ).toEqual([false, true, false]);
    expect(
      [state.profile.id, null].map((author) =>
        mayManageIn(state, groupId, author),
      ),
    ).toEqual([true, false]);
    expect(mayEditIn(stateOf(anna), groupId)).toBe(true);
  });
});
