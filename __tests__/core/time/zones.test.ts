import fc from "fast-check";
import { DateTime } from "luxon";

import { addDays, daysBetween, weekdayOf } from "../../../src/core/time/dates";
import { instantOf, localTime, offsetAt } from "../../../src/core/time/zones";

const zones = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) });

describe("zones", () => {
  it("read an instant as Luxon does, and find it again", () => {
    const agrees = fc.property(zones, instants, (zone, ms) => {
      const time = DateTime.fromMillis(ms, { zone });
      const { hour, minute, second, offset } = time;
      const date = time.toISODate();
      expect(localTime(ms, zone)).toEqual({
        date,
        weekday: time.weekday % 7,
        hour,
        minute,
        second,
        offset,
      });
      const readings = time.startOf("minute").getPossibleOffsets();
      expect(instantOf(date, time, zone)).toBe(
        Math.min(...readings.map(Number)),
      );
    });
    fc.assert(agrees, { seed: 1, numRuns: 1000 });
  });

  it("know a renamed zone by both ids, and read an unknown one as UTC", () => {
    const ids = ["Asia/Calcutta", "Asia/Kolkata", "Mars/Olympus"];
    expect(ids.map((zone) => offsetAt(Date.UTC(2027, 0), zone))).toEqual([
      330, 330, 0,
    ]);
  });

  it("end a skipped day where the next one begins", () => {
    expect(
      instantOf("2011-12-30", { hour: 7, minute: 0 }, "Pacific/Apia"),
    ).toBe(Date.parse("2011-12-30T10:00Z"));
  });
});

describe("dates", () => {
  it("count across a leap day", () => {
    expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
    expect(daysBetween("2028-03-01", "2028-02-28")).toBe(-2);
    expect(weekdayOf("2027-01-10")).toBe(0);
  });
});
