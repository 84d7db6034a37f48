import { heldAlarms } from "../../../src/core/ringing/selectors";
import {
  addAlarm,
  createFamily,
  editAlarm,
  setOffline,
  stateOf,
} from "../sync/scene";
import { armedRings, named, nextOn, rang, save, until } from "./scene";

const heldOn = (phone) =>
  heldAlarms(stateOf(phone), phone.wall()).map(({ offered }) =>
    named(offered.dueAt),
  );
const move = (phone, id, hour) =>
  editAlarm(phone, id, { hour, setAt: phone.wall() });
const beQuiet = (phone, groupId) =>
  save(
    phone,
    ({ quietHours }) =>
      (quietHours[groupId] = { start: "22:00", end: "06:00" }),
  );

async function withQuietBen(hour) {
  const family = await createFamily();
  await beQuiet(family.ben, family.groupId);
  return {
    ...family,
    id: await addAlarm(family.anna, family.groupId, { hour }),
  };
}

describe("quiet hours", () => {
  it("hold another's new alarm until I say yes, and tell the group", async () => {
    const { ben, id, groupId } = await withQuietBen(3);
    expect([heldOn(ben), ben.armed()]).toEqual([["Tue 03:00"], []]);
    expect(stateOf(ben).live.reports[groupId].held).toEqual([id]);
    await until(ben, "Tue 03:10");
    await ben.core.ringing.acceptHeld(id);
    await until(ben, "Wed 03:00");
    expect([heldOn(ben), rang(ben)]).toEqual([[], ["Wed 03:00"]]);
  });

  it("keep the old time of an alarm that is moved into them", async () => {
    const { anna, ben, id, scene } = await withQuietBen(7);
    await move(anna, id, 23);
    await scene.restart(ben);
    expect(heldOn(ben)).toEqual(["23:00"]);
    expect(
      armedRings(ben)
        .slice(0, 2)
        .map(({ at }) => named(at)),
    ).toEqual(["07:00", "Tue 07:00"]);
  });

  it("switch the alarm off for me at a no", async () => {
    const { ben, id } = await withQuietBen(3);
    await ben.core.ringing.declineHeld(id);
    await ben.time.settle();
    expect([heldOn(ben), ben.armed()]).toEqual([[], []]);
  });

  it("do not take my edit of the label for a yes", async () => {
    const { ben, id } = await withQuietBen(3);
    await editAlarm(ben, id, { label: "Too early" });
    expect(heldOn(ben)).toEqual(["Tue 03:00"]);
  });

  it.each([
    ["adds me to", { memberIds: [] }, { memberIds: null }],
    ["switches on", { enabled: false }, { enabled: true }],
  ])(
    "hold an older alarm that another member %s",
    async (_name, fields, changes) => {
      const { anna, ben, groupId } = await createFamily();
      const id = await addAlarm(anna, groupId, { hour: 3, ...fields });
      await beQuiet(ben, groupId);
      await editAlarm(anna, id, changes);
      expect([heldOn(ben), ben.armed()]).toEqual([["Tue 03:00"], []]);
    },
  );

  it("keep my yes when an alarm is switched off and on for everyone", async () => {
    const { anna, ben, id } = await withQuietBen(3);
    await ben.core.ringing.acceptHeld(id);
    await editAlarm(anna, id, { enabled: false });
    await editAlarm(anna, id, { enabled: true });
    expect(nextOn(ben, id)).toBe("Tue 03:00");
  });

  it("hold neither my own alarm nor one that was there before", async () => {
    const { anna, ben, groupId } = await createFamily();
    const old = await addAlarm(anna, groupId, { hour: 3 });
    await beQuiet(ben, groupId);
    const mine = await addAlarm(ben, groupId, { hour: 4 });
    await editAlarm(anna, mine, { label: "Bakery" });
    expect([nextOn(ben, old), nextOn(ben, mine)]).toEqual([
      "Tue 03:00",
      "Tue 04:00",
    ]);
  });

  it("arm nothing when my edit of a held new alarm is refused", async () => {
    const { anna, ben, id } = await withQuietBen(3);
    await setOffline(ben);
    await move(ben, id, 9);
    await move(anna, id, 23);
    await setOffline(ben, false);
    expect([heldOn(ben), nextOn(ben, id)]).toEqual([["23:00"], null]);
  });

  it("keep the time that I had agreed to, when my own edit loses to a move into them", async () => {
    const { anna, ben, id } = await withQuietBen(7);
    await setOffline(ben);
    await move(ben, id, 9);
    await move(anna, id, 23);
    await setOffline(ben, false);
    expect([heldOn(ben), nextOn(ben, id)]).toEqual([["23:00"], "07:00"]);
  });
});
