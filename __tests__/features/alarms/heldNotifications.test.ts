import { choiceOf } from "../../../src/core/ringing/choices";
import { setQuietHours } from "../../../src/features/groups/services/membership";
import { act, armedRings, rang, until } from "../../core/ringing/scene";
import {
  addAlarm,
  alarmOn,
  createFamily,
  editAlarm,
  stateOf,
} from "../../core/sync/scene";
import { listNotifications } from "../../support/listNotifications";

const getNotifications = (phone) => listNotifications(phone, "held/");

/** Anna creates a 03:00 alarm in Ben's quiet hours, and his closed app receives it in a background fetch. */
async function createHeldAlarm(bensSettings = {}) {
  const { anna, ben, groupId } = await createFamily();
  await setQuietHours(ben.core, groupId, { start: "22:00", end: "06:00" });
  await ben.core.store.save(({ settings }) =>
    Object.assign(settings, bensSettings),
  );
  await act(ben, "kill");
  const alarmId = await addAlarm(anna, groupId, { hour: 3 });
  await act(ben, "send", { type: "backgroundFetch" });
  return { anna, ben, alarmId };
}

describe("a held alarm's notification", () => {
  it("is posted with the app closed", async () => {
    const { ben } = await createHeldAlarm();

    expect(getNotifications(ben)).toMatchObject([
      {
        title: "School at 03:00: ring for you?",
        body: "Family · In your quiet hours: waiting for your yes",
      },
    ]);
  });

  it("is not posted when notifyShared is off", async () => {
    const { ben } = await createHeldAlarm({ notifyShared: false });

    expect(getNotifications(ben)).toEqual([]);
  });

  it("arms the alarm on accept", async () => {
    const { ben } = await createHeldAlarm();

    await act(ben, "press", "accept");
    await until(ben, "Tue 03:00");

    expect(rang(ben)).toEqual(["Tue 03:00"]);
  });

  it("switches the alarm off for the user on decline", async () => {
    const { ben, alarmId } = await createHeldAlarm();

    await act(ben, "press", "decline");
    await act(ben, "open");

    expect(choiceOf(stateOf(ben), alarmOn(ben, alarmId)).ringsForMe).toBe(
      false,
    );
  });

  it("is removed after an answer in the app", async () => {
    const { ben, alarmId } = await createHeldAlarm();
    await act(ben, "open");

    await ben.core.ringing.acceptHeld(alarmId);
    await ben.time.settle();

    expect(getNotifications(ben)).toEqual([]);
  });

  it("cannot accept a newer time than it shows", async () => {
    const { anna, ben, alarmId } = await createHeldAlarm();
    const [{ target }] = getNotifications(ben);
    await until(anna, "07:00");
    await editAlarm(anna, alarmId, { hour: 2, setAt: anna.wall() });
    await act(ben, "open");

    await act(ben, "send", { type: "action", action: "accept", target });

    expect(armedRings(ben)).toEqual([]);
  });
});
