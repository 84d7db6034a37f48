import {
  pendingTestRing,
  recentRings,
} from "../../../src/core/ringing/selectors";
import { alarmOn, noticesOn, stateOf } from "../sync/scene";
import {
  act,
  armedRings,
  choose,
  dismissEverything,
  editPersonal,
  hours,
  instant,
  minutes,
  named,
  nextOn,
  once,
  outcomes,
  rang,
  shade,
  titles,
  until,
  withAlarm,
} from "./scene";

describe("an alarm", () => {
  it("rings for 30 days offline with the app never opened", async () => {
    const { phone } = await withAlarm();
    expect(armedRings(phone)).toHaveLength(7);
    dismissEverything(phone);
    await phone.time.advance(hours(30 * 24));
    expect(phone.rings.map(({ from, by }) => [from, by])).toEqual(
      Array.from({ length: 30 }, (_, day) => [
        instant("07:00") + hours(24 * day),
        "app",
      ]),
    );
    expect(phone.app.crashes).toEqual([]);
  });

  it("rings once with the app open", async () => {
    const { phone } = await withAlarm();
    await act(phone, "open");
    await until(phone, "07:01");
    expect([rang(phone), phone.sounding().length]).toEqual([["07:00"], 1]);
  });

  it("that is a one-off switches off once its snooze is answered", async () => {
    const { phone, id } = await withAlarm(once);
    await until(phone, "07:00");
    await act(phone, "press", "snooze");
    dismissEverything(phone);
    await until(phone, "Wed 08:00");
    await act(phone, "open");
    expect(rang(phone)).toEqual(["07:00", "07:10"]);
    expect([alarmOn(phone, id).enabled, phone.armed()]).toEqual([false, []]);
    await choose(phone, id, { ringsForMe: true });
    expect(nextOn(phone, id)).toBe("Thu 07:00");
  });

  it("rings again on the same day when it is moved later", async () => {
    const { phone, id } = await withAlarm();
    dismissEverything(phone);
    await until(phone, "07:30");
    await editPersonal(phone, id, { hour: 8, setAt: phone.wall() });
    await until(phone, "09:00");
    expect(rang(phone)).toEqual(["07:00", "08:00"]);
  });

  it("waits for tomorrow when I move it to a time just past", async () => {
    const { phone, id } = await withAlarm();
    await editPersonal(phone, id, { hour: 5, minute: 55, setAt: phone.wall() });
    await until(phone, "Tue 05:55");
    expect(rang(phone)).toEqual(["Tue 05:55"]);
  });

  it("can be skipped from the notification that announces it", async () => {
    const { phone } = await withAlarm({ hour: 9 });
    await until(phone, "08:30");
    expect(shade(phone)).toMatchObject([
      { title: "School", body: "Rings at 09:00" },
    ]);
    await act(phone, "press", "skip");
    expect(shade(phone)).toEqual([]);
    await until(phone, "Tue 09:00");
    expect([rang(phone), shade(phone)]).toEqual([["Tue 09:00"], []]);
  });

  it("ends a pause by itself, with the app closed", async () => {
    const { phone, id } = await withAlarm();
    await choose(phone, id, { pausedUntil: "2027-01-14" });
    phone.kill();
    await until(phone, "Thu 07:00");
    expect(rang(phone)).toEqual(["Thu 07:00"]);
  });

  it("does not ring late when a skip is undone afterwards", async () => {
    const { phone, id } = await withAlarm();
    await choose(phone, id, { skipDates: ["2027-01-11"] });
    await until(phone, "07:05");
    await choose(phone, id, { skipDates: [] });
    expect([rang(phone), nextOn(phone, id)]).toEqual([[], "Tue 07:00"]);
  });
});

describe("a snooze", () => {
  async function snoozed() {
    const scene = await withAlarm();
    await until(scene.phone, "07:00");
    await act(scene.phone, "press", "snooze");
    await until(scene.phone, "07:04");
    dismissEverything(scene.phone);
    return scene;
  }

  it.each([
    ["a sync", "send", { type: "backgroundFetch" }],
    ["a restart", "reboot", undefined],
    ["an update", "updateApp", undefined],
    ["a change of zone", "setZone", "Europe/London"],
    ["a clock set forward", "moveClock", hours(1)],
    ["a clock set back", "moveClock", -minutes(30)],
  ])("outlasts %s", async (_, method, argument) => {
    const { phone } = await snoozed();
    await act(phone, method, argument);
    phone.kill();
    await until(phone, "12:00");
    expect(rang(phone)).toEqual(["07:00", "07:10"]);
  });

  it("shows when it ends, and can be dismissed from there", async () => {
    const { phone } = await snoozed();
    expect(shade(phone)).toMatchObject([
      {
        body: "Snoozed until 07:10",
        ticker: { direction: "down", at: instant("07:10") },
      },
    ]);
    await act(phone, "press", "dismiss");
    expect(shade(phone)).toEqual([]);
    await until(phone, "Tue 07:00");
    expect(rang(phone)).toEqual(["07:00", "Tue 07:00"]);
  });

  it("ends when the alarm is switched off", async () => {
    const { phone, id } = await snoozed();
    await choose(phone, id, { ringsForMe: false });
    expect([phone.armed(), shade(phone)]).toEqual([[], []]);
    await until(phone, "Wed 08:00");
    expect(rang(phone)).toEqual(["07:00"]);
  });

  it("keeps its time through a new label and snooze length", async () => {
    const { phone, id } = await snoozed();
    await editPersonal(phone, id, { label: "Gym", snoozeMin: 2 });
    await until(phone, "07:10");
    expect([rang(phone), titles(phone)]).toEqual([["07:00", "07:10"], ["Gym"]]);
  });

  it("ends when I change the time", async () => {
    const { phone, id } = await snoozed();
    await editPersonal(phone, id, { hour: 8, setAt: phone.wall() });
    await until(phone, "09:00");
    expect(rang(phone)).toEqual(["07:00", "08:00"]);
  });
});

describe("an unanswered alarm", () => {
  it("snoozes itself ten times, and is then missed", async () => {
    const { phone } = await withAlarm();
    await until(phone, "12:00");
    const starts = Array.from(
      { length: 11 },
      (_, turn) => instant("07:00") + minutes(13 * turn),
    );
    expect(phone.rings).toMatchObject(
      starts.map((from) => ({ from, until: from + minutes(3) })),
    );
    expect(phone.rings[10].alert.buttons).toEqual([
      { id: "dismiss", title: "Dismiss" },
    ]);
    expect(shade(phone)).toMatchObject([
      { title: "Missed alarm", body: "07:00 · School" },
    ]);
    await act(phone, "open");
    expect(noticesOn(phone, "missed")).toMatchObject([
      { label: "School", dueAt: instant("07:00") },
    ]);
    expect(outcomes(phone)).toEqual(["unanswered"]);
  });
});

describe("the test ring", () => {
  it("comes through the OS, with the app closed", async () => {
    const { phone } = await withAlarm();
    await act(phone, "open");
    phone.core.ringing.testRing();
    phone.core.ringing.testRing();
    expect(named(pendingTestRing(stateOf(phone)))).toBe("06:00:10");
    await phone.time.settle();
    phone.kill();
    dismissEverything(phone);
    await until(phone, "06:01");
    await act(phone, "open");
    expect(rang(phone)).toEqual(["06:00:10"]);
    expect(recentRings(stateOf(phone))).toMatchObject([
      { kind: "test", outcome: "dismissed" },
    ]);
  });
});
