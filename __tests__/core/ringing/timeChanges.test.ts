import { recentRings } from "../../../src/core/ringing/selectors";
import {
  addAlarm,
  alarmOn,
  createFamily,
  editAlarm,
  noticesOn,
  setOffline,
  stateOf,
} from "../sync/scene";
import {
  act,
  addPersonal,
  dismissEverything,
  hours,
  minutes,
  once,
  outcomes,
  rang,
  until,
  withAlarm,
} from "./scene";

const inUtc = (phone) =>
  phone.rings.map(({ from }) => new Date(from).toISOString().slice(5, 16));

describe("a change of the clocks", () => {
  it("rings a skipped time at the end of the gap", async () => {
    const pausedUntil = "2027-03-14";
    const { phone } = await withAlarm(
      { pausedUntil },
      { zone: "America/New_York" },
    );
    await act(phone, "open");
    await addPersonal(phone, { hour: 2, minute: 30, pausedUntil });
    phone.kill();
    dismissEverything(phone);
    await phone.time.advanceTo("2027-03-14T20:00Z");
    expect(inUtc(phone)).toEqual(["03-14T07:00", "03-14T11:00"]);
  });

  it("rings a repeated time once", async () => {
    const { phone } = await withAlarm({
      hour: 2,
      minute: 30,
      pausedUntil: "2027-10-31",
    });
    dismissEverything(phone);
    await phone.time.advanceTo("2027-10-31T01:10Z");
    await act(phone, "open");
    await phone.time.advance(hours(2));
    expect(inUtc(phone)).toEqual(["10-31T00:30"]);
  });
});

describe("a change of zone", () => {
  it("takes an alarm along, with the app closed", async () => {
    const { phone } = await withAlarm();
    dismissEverything(phone);
    await until(phone, "20:00");
    await act(phone, "setZone", "Europe/London");
    await until(phone, "Tue 20:00");
    await act(phone, "setZone", "Europe/Berlin");
    await until(phone, "Wed 20:00");
    expect(rang(phone)).toEqual(["07:00", "Tue 08:00", "Wed 07:00"]);
  });

  it("leaves a pinned alarm where it is", async () => {
    const { phone } = await withAlarm({
      zoneMode: "group",
      groupZone: "Europe/Berlin",
    });
    await act(phone, "setZone", "Asia/Tokyo");
    await until(phone, "07:00");
    expect([rang(phone), phone.alerts()[0].body]).toEqual([["07:00"], "15:00"]);
  });

  it.each([
    ["America/Halifax", ["Tue 01:00"]],
    ["America/New_York", ["Tue 01:00", "Tue 13:00"]],
  ])(
    "to %s repeats a ring only after 12 real hours",
    async (zone, expected) => {
      const { phone } = await withAlarm({}, { zone: "Asia/Bangkok" });
      dismissEverything(phone);
      await until(phone, "Tue 02:00");
      await act(phone, "setZone", zone);
      await until(phone, "Tue 23:00");
      expect(rang(phone)).toEqual(expected);
    },
  );

  it("rings at once for a time that it has just jumped past", async () => {
    const { phone } = await withAlarm();
    await until(phone, "06:20");
    await act(phone, "setZone", "Europe/Athens");
    expect(rang(phone)).toEqual(["06:20"]);
  });

  it("never rolls a one-off on to the next day", async () => {
    const { phone, id } = await withAlarm(once);
    await act(phone, "setZone", "Asia/Tokyo");
    await until(phone, "Wed 12:00");
    await act(phone, "open");
    expect([rang(phone), outcomes(phone)]).toEqual([[], ["passedOver"]]);
    expect(alarmOn(phone, id).enabled).toBe(false);
  });
});

describe("a clock that is set", () => {
  it("back does not repeat a ring", async () => {
    const { phone } = await withAlarm();
    dismissEverything(phone);
    await until(phone, "07:30");
    await act(phone, "moveClock", -hours(1));
    await until(phone, "Tue 09:00");
    expect(rang(phone)).toEqual(["07:00", "Tue 08:00"]);
  });

  it.each([
    ["a daily alarm", {}],
    ["a one-off", once],
  ])("forward and back again leaves %s armed", async (_, fields) => {
    const { phone } = await withAlarm(fields);
    await act(phone, "moveClock", hours(50));
    await act(phone, "moveClock", -hours(50));
    await until(phone, "07:00");
    expect([rang(phone), noticesOn(phone, "missed")]).toEqual([["07:00"], []]);
  });
});

describe("a phone that was off", () => {
  async function offUntil(time) {
    const { phone } = await withAlarm();
    phone.powerOff();
    await until(phone, time);
    await act(phone, "powerOn");
    await act(phone, "open");
    return phone;
  }

  it("rings when it is under 30 minutes late", async () => {
    const phone = await offUntil("07:29");
    await act(phone, "press", "dismiss");
    await until(phone, "08:00");
    expect(rang(phone)).toEqual(["07:29"]);
    expect(recentRings(stateOf(phone))).toMatchObject([
      { lateMs: minutes(29) },
    ]);
  });

  it("says what it missed, and rings today's", async () => {
    const phone = await offUntil("Wed 07:10");
    expect([rang(phone), outcomes(phone)]).toEqual([
      ["Wed 07:10"],
      ["phoneOff", "phoneOff"],
    ]);
    expect(noticesOn(phone, "missed")).toHaveLength(1);
  });

  it("stays silent from 30 minutes on", async () => {
    const phone = await offUntil("07:30");
    await until(phone, "08:00");
    expect([rang(phone), outcomes(phone)]).toEqual([[], ["phoneOff"]]);
  });
});

describe("a shared alarm that is pinned far east while a phone is offline", () => {
  it("causes no missed notice for a date that was never armed", async () => {
    const { anna, ben, groupId } = await createFamily();
    const id = await addAlarm(anna, groupId, { hour: 23 });
    await setOffline(ben);
    await editAlarm(anna, id, {
      hour: 22,
      zoneMode: "group",
      groupZone: "Pacific/Kiritimati",
    });
    await act(ben, "setZone", "Pacific/Honolulu");
    dismissEverything(ben);
    await until(ben, "Tue 09:45");
    await setOffline(ben, false);
    expect(noticesOn(ben, "missed")).toEqual([]);
  });
});

describe("a ring that keeps its old time, which is on the phone's next date", () => {
  it("is missed once, without a loop", async () => {
    const { anna, ben, groupId } = await createFamily({
      zone: "Pacific/Auckland",
    });
    const id = await addAlarm(anna, groupId, {
      hour: 15,
      zoneMode: "group",
      groupZone: "Europe/Berlin",
    });
    await setOffline(ben);
    await editAlarm(anna, id, { hour: 19, zoneMode: "local", groupZone: null });
    await until(ben, "08:00");
    await setOffline(ben, false);
    ben.powerOff();
    await until(ben, "16:00");
    const maxStepCount = 100;
    let stepCount = 0;
    ben.app.fault = (call, moment) => {
      if (call === "scheduler.records" && moment === "before") stepCount += 1;
      if (stepCount === maxStepCount) ben.kill();
    };

    await act(ben, "powerOn");
    await act(ben, "open");

    expect(stepCount).toBeLessThan(maxStepCount);
    expect(outcomes(ben)).toEqual(["phoneOff"]);
  });
});
