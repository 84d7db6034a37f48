import { recentRings } from "../../../src/core/ringing/selectors";
import { stateOf } from "../sync/scene";
import { act, dismissEverything, named, until, withAlarm } from "./scene";

test("recent rings list both mornings of a date that repeats across the date line", async () => {
  const { phone } = await withAlarm({}, { zone: "Asia/Tokyo" });
  dismissEverything(phone);
  await until(phone, "Tue 02:00");
  await act(phone, "setZone", "Pacific/Honolulu");
  await until(phone, "Tue 19:00");

  await act(phone, "open");

  // In Berlin time, these are Tuesday 07:00 in Honolulu and in Tokyo.
  const dueTimes = recentRings(stateOf(phone)).map(({ dueAt }) => named(dueAt));
  expect(dueTimes).toEqual(["Tue 18:00", "23:00"]);
});
