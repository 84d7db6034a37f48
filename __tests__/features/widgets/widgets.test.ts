import { changeTimer } from "../../../src/features/timers/services/countdowns";
import {
  act,
  addPersonal,
  hours,
  instant,
  save,
  startTimer,
  until,
} from "../../core/ringing/scene";
import { createScene, failEvery } from "../../core/sync/scene";
import { readWidget } from "./readWidget";

const cities = [
  ["Tokyo", "Asia/Tokyo"],
  ["New York", "America/New_York"],
  ["Kathmandu", "Asia/Kathmandu"],
];

async function openPhoneWithCities(setup?, cityList = cities) {
  const phone = await createScene().openPhone(setup);
  const worldClocks = cityList.map(([cityLabel, zone], order) => ({
    id: phone.core.newId(),
    cityLabel,
    zone,
    order,
  }));
  await save(phone, (draft) => Object.assign(draft, { worldClocks }));
  return phone;
}

test("all three widgets are current two hours after the app was killed", async () => {
  const phone = await openPhoneWithCities();
  await addPersonal(phone, { hour: 7 });
  await addPersonal(phone, { hour: 9 });
  await startTimer(phone, 3 * 3600);
  phone.kill();

  await until(phone, "07:00");
  await act(phone, "press", "dismiss");
  phone.kill();
  await until(phone, "08:00");

  expect(readWidget(phone, "nextAlarm")).toEqual([
    "Next alarm | 09:00 | Mon, Jan 11",
  ]);
  expect(readWidget(phone, "timer")).toEqual(["Tea | 1:00:00 | Ends at 09:00"]);
  expect(readWidget(phone, "worldClock")).toEqual([
    "Tokyo | 16:00 | Mon · +8 h",
    "New York | 02:00 | Mon · −6 h",
  ]);
});

describe("publishing", () => {
  test("an unchanged snapshot is not published again", async () => {
    const phone = await openPhoneWithCities();
    await addPersonal(phone);
    await startTimer(phone, 3600);
    const publishedSnapshot = phone.data.widgets;

    await until(phone, "06:20");
    await save(phone, ({ settings }) => (settings.volume = 30));
    await act(phone, "leave");
    expect(phone.data.widgets).toBe(publishedSnapshot);
  });

  test("unreadable storage does not empty the widgets", async () => {
    const phone = await openPhoneWithCities();
    phone.kill();
    failEvery(phone, "storage.readAll");
    await act(phone, "open");
    expect(readWidget(phone, "worldClock")).toHaveLength(2);
  });

  test("a language change translates every widget", async () => {
    const phone = await openPhoneWithCities({ uses24h: false });
    await act(phone, "setLocale", "ja-JP");
    expect(phone.data.widgets.clockFormat).toEqual({
      use24h: false,
      am: "午前",
      pm: "午後",
      periodFirst: true,
    });
    expect(readWidget(phone, "nextAlarm")[0]).toContain("次のアラーム");
    expect(readWidget(phone, "timer")[0]).toContain("タイマー");
    expect(readWidget(phone, "worldClock")[0]).toContain("月 ·");
  });
});

describe("the world-clock widget", () => {
  test("changes the weekday at the city's midnight", async () => {
    const phone = await openPhoneWithCities({}, [cities[2]]);
    expect(readWidget(phone, "worldClock", instant("19:14:59"))).toEqual([
      "Kathmandu | 23:59 | Mon · +4:45 h",
    ]);
    expect(readWidget(phone, "worldClock", instant("19:15"))).toEqual([
      "Kathmandu | 00:00 | Tue · +4:45 h",
    ]);
  });

  test("changes the offset when daylight saving time begins", async () => {
    const phone = await openPhoneWithCities({}, [cities[1]]);
    const changeAt = Date.parse("2027-03-14T07:00Z");
    await act(phone, "moveClock", changeAt - hours(72) - phone.wall());
    expect(readWidget(phone, "worldClock", changeAt - 1)).toEqual([
      "New York | 01:59 | Sun · −6 h",
    ]);
    expect(readWidget(phone, "worldClock", changeAt)).toEqual([
      "New York | 03:00 | Sun · −5 h",
    ]);
  });

  test("shows only the time once the captions have expired", async () => {
    const phone = await openPhoneWithCities();
    expect(
      readWidget(phone, "worldClock", Date.parse("2027-07-01T12:00Z")),
    ).toEqual(["Tokyo | 21:00", "New York | 08:00"]);
  });
});

describe("the timer widget", () => {
  test("shows each timer in the order in which they end", async () => {
    const phone = await createScene().openPhone();
    await startTimer(phone, 1200, { label: "Rice" });
    await startTimer(phone, 300);
    expect(readWidget(phone, "timer", instant("06:01"))).toEqual([
      "Tea | 04:00 | Ends at 06:05",
    ]);
    expect(readWidget(phone, "timer", instant("06:05"))).toEqual([
      "Rice | 15:00 | Ends at 06:20",
    ]);
    expect(readWidget(phone, "timer", instant("06:20"))).toEqual([
      "Timer | No timer running",
    ]);
  });

  test("counts down each round and break", async () => {
    const phone = await createScene().openPhone();
    await startTimer(phone, 1500, {
      rounds: { workSec: 600, breakSec: 300, count: 2 },
    });
    expect(readWidget(phone, "timer", instant("06:01"))).toEqual([
      "Tea | 09:00 | Round 1 of 2",
    ]);
    expect(readWidget(phone, "timer", instant("06:11"))).toEqual([
      "Tea | 04:00 | Break after round 1 of 2",
    ]);
    expect(readWidget(phone, "timer", instant("06:16"))).toEqual([
      "Tea | 09:00 | Round 2 of 2",
    ]);
  });

  test("freezes a paused timer", async () => {
    const phone = await createScene().openPhone();
    const timerId = await startTimer(phone, 300);
    await until(phone, "06:01");
    await changeTimer(phone.core, timerId, "pause");
    await until(phone, "07:00");
    expect(readWidget(phone, "timer")).toEqual(["Tea | 4:00 | Paused"]);
  });

  test("keeps the remaining time when the wall clock is set", async () => {
    const phone = await createScene().openPhone();
    await startTimer(phone, 300);
    phone.kill();
    await act(phone, "moveClock", hours(1));
    expect(readWidget(phone, "timer")).toEqual(["Tea | 05:00 | Ends at 07:05"]);
  });
});
