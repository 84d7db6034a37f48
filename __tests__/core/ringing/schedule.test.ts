import { AlarmFields } from "@social-clock/contract";
import * as v from "valibot";

import { withSkip } from "../../../src/core/ringing/choices";
import { lastRingIn, ringsIn } from "../../../src/core/ringing/schedule";
import { alarmFields } from "../sync/scene";
import { instant, named } from "./scene";

const now = instant("06:00");
const alarm = (fields?) =>
  v.parse(AlarmFields, { ...alarmFields({ wall: () => now }), ...fields });

describe("a member's schedule", () => {
  it("keeps the group zone's weekday and date", () => {
    const tuesdays = alarm({
      hour: 5,
      repeatDays: [2],
      zoneMode: "group",
      groupZone: "Europe/Berlin",
    });
    expect(ringsIn(tuesdays, "America/New_York", now, 1)).toEqual([
      {
        date: "2027-01-12",
        wallTime: "05:00",
        pinnedTo: "Europe/Berlin",
        dueAt: instant("Tue 05:00"),
      },
    ]);
  });

  it("joins their own exceptions to the group's", () => {
    const shared = alarm({
      pausedUntil: "2027-01-12",
      skipDates: ["2027-01-14"],
    });
    const choice = {
      ringsForMe: true,
      pausedUntil: "2027-01-13",
      skipDates: ["2027-01-15"],
    };
    const rings = ringsIn(shared, "Europe/Berlin", now, 2, choice);
    expect(rings.map(({ dueAt }) => named(dueAt))).toEqual([
      "Wed 07:00",
      "Sat 07:00",
    ]);
  });

  it("has a latest ring only since the alarm was set", () => {
    const weekly = alarm({ repeatDays: [1] });
    expect(lastRingIn(weekly, "Europe/Berlin", instant("06:59"))).toBeNull();
    expect(
      lastRingIn(weekly, "Europe/Berlin", instant("Sun 12:00")).dueAt,
    ).toBe(instant("07:00"));
  });

  it("forgets a skipped date once it is over in every zone", () => {
    expect(withSkip(["2027-01-09", "2027-01-10"], "2027-01-12", now)).toEqual([
      "2027-01-10",
      "2027-01-12",
    ]);
  });
});
