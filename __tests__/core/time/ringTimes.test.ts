import { ringTimes } from "../../../src/core/time/ringTimes";
import cases from "../../fixtures/ring-times.json";

const daily = { hour: 7, minute: 0, repeatDays: [0, 1, 2, 3, 4, 5, 6] };
const monday = Date.parse("2027-01-11T00:00Z");
const daysOf = (pattern, count = 4) =>
  ringTimes({ ...daily, ...pattern }, "Europe/Berlin", monday, count).map(
    (at) => new Date(at).getUTCDate(),
  );

describe("ringTimes", () => {
  it.each(cases)(
    "agrees with the tz database in $zone at $hour:$minute after $now",
    (example) => {
      expect(
        ringTimes(example, example.zone, Date.parse(example.now), 7),
      ).toEqual(example.rings.map(Date.parse));
    },
  );

  it("rings once on a date, whatever the weekdays say", () => {
    expect(daysOf({ date: "2027-01-20" })).toEqual([20]);
    expect(daysOf({ date: "2027-01-10" })).toEqual([]);
  });

  it("follows a rotation from its start, and not before", () => {
    const rotation = { startDate: "2027-01-08", daysOn: 4, daysOff: 4 };
    expect(daysOf({ rotation }, 6)).toEqual([11, 16, 17, 18, 19, 24]);
    expect(
      daysOf({ rotation: { ...rotation, startDate: "2027-01-25" } }),
    ).toEqual([25, 26, 27, 28]);
  });

  it("leaves out skipped dates, and rings again on the day that a pause names", () => {
    expect(daysOf({ skipDates: ["2027-01-12"] })).toEqual([11, 13, 14, 15]);
    expect(daysOf({ pausedUntil: "2027-01-18" })).toEqual([18, 19, 20, 21]);
  });

  it("does not roll a skipped one-off on", () => {
    expect(daysOf({ repeatDays: [], skipDates: ["2027-01-11"] })).toEqual([]);
  });

  it("refuses a weekday that does not exist", () => {
    expect(() => daysOf({ repeatDays: [7] })).toThrow("from 0 to 6");
  });
});
