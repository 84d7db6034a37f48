import { addAlarm, createFamily, failEvery, stateOf } from "../sync/scene";
import {
  act,
  armedRings,
  dismissEverything,
  hours,
  minutes,
  named,
  outcomes,
  rang,
  shade,
  startTimer,
  until,
  withAlarm,
} from "./scene";

describe.each(["ios", "olderIos"])("on %s", (model) => {
  it("an alarm rings and snoozes with the app closed", async () => {
    const { phone } = await withAlarm({}, { model });
    await until(phone, "07:00");
    await act(phone, "press", "snooze");
    await until(phone, "07:10");
    await act(phone, "press", "dismiss");
    await until(phone, "07:15");
    await act(phone, "open");
    await until(phone, "Tue 07:00");
    expect(rang(phone)).toEqual(["07:00", "07:10", "Tue 07:00"]);
    expect(phone.app.crashes).toEqual([]);
  });

  it("the open app has one sound, which its Dismiss ends", async () => {
    const { phone } = await withAlarm({}, { model });
    await act(phone, "open");
    await until(phone, "07:01:10");
    expect(phone.sounding()).toHaveLength(1);
    phone.core.ringing.answer(phone.alerts()[0].target, "dismiss");
    await until(phone, "09:00");
    expect(phone.speaker.heard.map(({ until: end }) => named(end))).toEqual([
      "07:01:10",
    ]);
  });

  it("an alarm snoozes itself while the app is open", async () => {
    const { phone } = await withAlarm({}, { model });
    await act(phone, "open");
    await until(phone, "07:13");
    expect([rang(phone), named(phone.rings[0].until)]).toEqual([
      ["07:00", "07:13"],
      "07:03",
    ]);
  });

  it("a late ring that is found in the background is given to the OS", async () => {
    const { phone } = await withAlarm({}, { model });
    await until(phone, "06:20");
    await act(phone, "setZone", "Europe/Athens");
    await act(phone, "send", { type: "backgroundFetch" });
    await until(phone, "06:20:10");
    await act(phone, "press", "dismiss");
    await until(phone, "09:00");
    expect(rang(phone)).toEqual(["06:20:03"]);
  });

  it("a ring that repeats 12 hours later in another zone can be dismissed", async () => {
    const { phone } = await withAlarm({}, { model, zone: "Asia/Bangkok" });
    await until(phone, "Tue 01:00:10");
    await act(phone, "press", "dismiss");
    await act(phone, "setZone", "America/New_York");
    await act(phone, "open");
    await act(phone, "leave");
    await until(phone, "Tue 13:00:05");
    await act(phone, "press", "dismiss");
    await until(phone, "Tue 14:00");
    expect(rang(phone)).toEqual(["Tue 01:00", "Tue 13:00"]);
  });

  it("a timer rings with the app closed", async () => {
    const { phone } = await withAlarm({}, { model });
    await startTimer(phone, 60);
    phone.kill();
    await until(phone, "06:01");
    await act(phone, "press", "dismiss");
    await act(phone, "open");
    expect([rang(phone), stateOf(phone).countdowns]).toEqual([["06:01"], {}]);
  });

  it("a reminder comes before the scheduled rings run out", async () => {
    const { phone } = await withAlarm({}, { model });
    await until(phone, "Sat 20:00");
    expect(shade(phone).map(({ title }) => title)).toContain(
      "Open Social Clock to keep your alarms ringing",
    );
    expect(named(armedRings(phone)[0].at)).toBe("Sun 07:00");
  });

  it("answering tops the schedule up", async () => {
    const { phone } = await withAlarm({}, { model });
    dismissEverything(phone);
    await phone.time.advance(hours(10 * 24));
    expect([
      phone.rings.length,
      shade(phone).filter(({ category }) => category === "missed"),
    ]).toEqual([10, []]);
  });
});

describe("AlarmKit", () => {
  it("goes on ringing when the app wakes in the background, and can then be answered in the app", async () => {
    const { phone } = await withAlarm({}, { model: "ios" });
    await until(phone, "07:01");
    await act(phone, "send", { type: "backgroundFetch" });
    await until(phone, "07:08");
    await act(phone, "open");
    expect([rang(phone), phone.sounding().length]).toEqual([["07:00"], 1]);
    phone.core.ringing.answer(phone.alerts()[0].target, "snooze");
    await until(phone, "07:18");
    expect([rang(phone), phone.sounding().length]).toEqual([
      ["07:00", "07:18"],
      1,
    ]);
  });

  it("keeps ringing when the app opens and detects a zone change", async () => {
    const { phone } = await withAlarm({}, { model: "ios" });
    await act(phone, "setZone", "Europe/London");
    await until(phone, "07:01");
    await act(phone, "open");
    expect(phone.sounding()).toHaveLength(1);
  });

  it("keeps a timer when the clock is set past its end with the app open", async () => {
    const { phone } = await withAlarm({ enabled: false }, { model: "ios" });
    await startTimer(phone, 600);
    await act(phone, "moveClock", hours(1));
    await until(phone, "06:11");
    expect(rang(phone)).toEqual(["06:10"]);
  });

  it("does not repeat a stopped alarm that was scheduled while the clock was 13 hours ahead", async () => {
    const { phone } = await withAlarm({}, { model: "ios" });
    await act(phone, "open");
    await act(phone, "moveClock", hours(13));
    phone.kill();
    await act(phone, "moveClock", -hours(13));
    await until(phone, "Wed 07:00:05");
    await act(phone, "press", "dismiss");
    await until(phone, "Wed 07:30");
    expect(rang(phone)).toEqual(["Tue 07:00", "Wed 07:00"]);
  });

  it("has a Stop that answers for me only", async () => {
    const { anna, ben, groupId } = await createFamily({ model: "ios" });
    await addAlarm(anna, groupId, { responseMode: "together" });
    ben.kill();
    await until(ben, "07:01");
    await act(ben, "press", "dismiss");
    expect(
      Object.values(stateOf(anna).groups[groupId].responses),
    ).toMatchObject([{ action: "dismissed", onlyMe: true }]);
    expect([anna.sounding().length, ben.sounding().length]).toEqual([1, 0]);
  });

  it("leaves the sound to the open app when it will not take an alarm", async () => {
    const { phone } = await withAlarm({}, { model: "ios" });
    failEvery(phone, "scheduler.add");
    await startTimer(phone, 60);
    await until(phone, "06:01:30");
    expect([rang(phone), phone.sounding().length]).toEqual([["06:01"], 1]);
  });
});

describe("an older iPhone", () => {
  it("rings a chain of notifications 30 s apart, and later says that it went unanswered", async () => {
    const { phone } = await withAlarm({}, { model: "olderIos" });
    await until(phone, "09:00");
    await act(phone, "open");
    expect(rang(phone)).toEqual([
      "07:00",
      "07:00:30",
      "07:01",
      "07:01:30",
      "07:02",
      "07:02:30",
    ]);
    expect(outcomes(phone)).toEqual(["unanswered"]);
  });

  it("stays silent when the clock is set 35 minutes past an alarm with the app open", async () => {
    const { phone } = await withAlarm({}, { model: "olderIos" });
    await act(phone, "open");
    await act(phone, "moveClock", minutes(95));
    await until(phone, "06:30");
    expect(rang(phone)).toEqual([]);
  });

  it("sends an answer that is pressed just after another member's has arrived", async () => {
    const { anna, ben, groupId } = await createFamily({ model: "olderIos" });
    await addAlarm(anna, groupId, { responseMode: "together" });
    ben.kill();
    await until(ben, "07:00:05");
    await act(anna, "press", "dismiss");
    await act(ben, "send", { type: "backgroundFetch" });
    await act(ben, "press", "up");
    expect(
      Object.values(stateOf(anna).groups[groupId].responses),
    ).toMatchObject([{ action: "dismissed" }, { action: "up" }]);
  });

  it("snoozes from the tap, when Snooze is pressed after the chain", async () => {
    const { phone } = await withAlarm({}, { model: "olderIos" });
    await until(phone, "07:06");
    await act(phone, "press", "snooze");
    expect(named(armedRings(phone)[0].at)).toBe("07:16");
  });
});
