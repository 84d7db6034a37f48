import { createScene, failEvery } from "../sync/scene";
import {
  act,
  addPersonal,
  once,
  rang,
  startTimer,
  until,
  withAlarm,
} from "./scene";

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
      let hasSaved = false;
      phone.app.fault = (call) => {
        hasSaved ||= call === "storage.write";
        if (!hasSaved || call !== "scheduler.records") return;
        phone.app.fault = undefined;
        phone.kill();
      };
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
