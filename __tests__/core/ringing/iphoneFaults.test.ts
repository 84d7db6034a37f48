import { addAlarm, createFamily, createScene, failEvery } from "../sync/scene";
import {
  act,
  addPersonal,
  once,
  rang,
  startTimer,
  until,
  withAlarm,
} from "./scene";

/** Kills the process after its next storage write, before it updates the OS schedule. */
function killAfterNextSave(phone) {
  let hasSaved = false;
  phone.app.fault = (call) => {
    hasSaved ||= call === "storage.write";
    if (!hasSaved || call !== "scheduler.records") return;
    phone.app.fault = undefined;
    phone.kill();
  };
}

describe.each(["ios", "olderIos"])("on %s", (model) => {
  it("a snooze that could not be stored keeps its time in the next process", async () => {
    const { phone } = await withAlarm({}, { model });
    failEvery(phone, "storage.write");
    await act(phone, "open");
    await until(phone, "07:01");
    phone.core.ringing.answer(phone.alerts()[0].target, "snooze");
    await until(phone, "07:05");
    phone.kill();

    await act(phone, "send", { type: "backgroundFetch" });
    await until(phone, "07:11:10");

    expect(rang(phone)).toEqual(["07:00", "07:11"]);
  });

  describe("after process death between saving and scheduling", () => {
    async function createPhoneThatDiesAtNextStep() {
      const phone = await createScene().openPhone({ airplane: true, model });
      killAfterNextSave(phone);
      return phone;
    }

    it("an overdue timer rings when the app next runs", async () => {
      const phone = await createPhoneThatDiesAtNextStep();
      await startTimer(phone, 60);
      await until(phone, "06:10");

      await act(phone, "send", { type: "backgroundFetch" });
      await until(phone, "06:10:10");

      expect(rang(phone)).toEqual(["06:10:03"]);
    });

    it("an overdue one-off alarm rings when the app next runs", async () => {
      const phone = await createPhoneThatDiesAtNextStep();
      await addPersonal(phone, once);
      await until(phone, "07:05");

      await act(phone, "send", { type: "backgroundFetch" });
      await until(phone, "07:05:10");

      expect(rang(phone)).toEqual(["07:05:03"]);
    });
  });
});

it("a late ring that was stored but never given to AlarmKit rings in the next process", async () => {
  const { phone } = await withAlarm({}, { model: "ios" });
  await until(phone, "06:20");
  await act(phone, "setZone", "Europe/Athens");
  failEvery(phone, "scheduler.add");
  await act(phone, "send", { type: "backgroundFetch" });
  phone.kill();
  phone.app.fault = undefined;
  await until(phone, "06:25");

  await act(phone, "open");
  await until(phone, "06:26");

  expect(rang(phone)).toEqual(["06:25:03"]);
});

it("AlarmKit's Stop is sent to the group when the entry predates the alarm's move into it", async () => {
  const { ben, groupId, onServer } = await createFamily({ model: "ios" });
  const id = await addPersonal(ben);
  killAfterNextSave(ben);
  await addAlarm(ben, groupId, { id });
  await until(ben, "07:01");

  await act(ben, "press", "dismiss");

  expect(Object.values(onServer().responses)).toMatchObject([
    { action: "dismissed" },
  ]);
});
