import { startCountdown } from "@social-clock/contract";

import { addAlarm, getAlarmRow } from "./support/alarms";
import { expect, type PhonePage, test } from "./support/stage";

const longLabel =
  "Slow-roasted tomatoes for the neighbourhood street party now";

const goHome = (phone: PhonePage) => phone.device((device) => device.leave());

async function addCities(phone: PhonePage, cities: string[][]) {
  await phone.device(({ core }, entries) => {
    const worldClocks = entries.map(([cityLabel, zone], order) => ({
      id: core.newId(),
      cityLabel,
      zone,
      order,
    }));
    return core.store.save((draft) => Object.assign(draft, { worldClocks }));
  }, cities);
}

async function startTimer(
  phone: PhonePage,
  label: string,
  durationSec: number,
) {
  const { id, startAtUtc } = await phone.device(({ core }) => ({
    id: core.newId(),
    startAtUtc: core.time.steady(),
  }));
  const fields = {
    id,
    startAtUtc,
    label,
    durationSec,
    soundId: "harp",
    vibrate: true,
    rounds: null,
    presetId: null,
  };
  await phone.device(
    ({ core }, countdown) =>
      core.store.save(
        ({ countdowns }) => (countdowns[countdown.id] = countdown),
      ),
    startCountdown(fields, null, null),
  );
}

test("check 2: a 07:00 weekday alarm appears on the next-alarm widget", async ({
  stage,
}) => {
  const phone = await stage.openPhone();
  await addAlarm(phone, { time: "07:00", days: [1, 2, 3, 4, 5] });
  await expect(getAlarmRow(phone)).toContainText("Mon–Fri");

  await phone.device((device) => device.kill());
  await expect(phone.getByTestId("widget-nextAlarm")).toHaveText(
    "Next alarm 07:00 Mon, Jan 11",
  );
});

test("tapping a widget opens its tab", async ({ stage }) => {
  const phone = await stage.openPhone();
  await goHome(phone);
  await phone.look("widgets-empty");

  for (const [widget, title] of [
    ["worldClock", "World Clock"],
    ["timer", "Timers"],
    ["nextAlarm", "Alarms"],
  ]) {
    await phone.getByTestId(`widget-${widget}`).click();
    await expect(
      phone.getByRole("heading", { name: title, exact: true }),
    ).toBeVisible();
    await phone.device((device) => device.kill());
  }
});

test("the clocks and the timer advance while the app is not running", async ({
  stage,
}) => {
  const phone = await stage.openPhone();
  await addAlarm(phone, { time: "09:00" });
  await addCities(phone, [
    ["Tokyo", "Asia/Tokyo"],
    ["New York", "America/New_York"],
  ]);
  await startTimer(phone, "Sourdough", 3 * 3600);
  await goHome(phone);
  await expect(phone.getByTestId("widget-timer")).toContainText("Sourdough");
  await phone.device((device) => device.forceStop());

  await stage.jumpTo("2027-01-11T08:30+01:00");
  await expect(phone.getByTestId("widget-worldClock")).toHaveText(
    "Tokyo 16:30 Mon · +8 h New York 02:30 Mon · −6 h",
  );
  await expect(phone.getByTestId("widget-timer")).toHaveText(
    /Sourdough (29|3\d):\d\d Ends at 09:0\d/,
  );
  await phone.look("widgets-full");
});

test("long labels do not displace the digits", async ({ stage }) => {
  const phone = await stage.openPhone({ locale: "ja-JP", uses24h: false });
  await addAlarm(phone, { time: "22:58", label: longLabel });
  await addCities(phone, [
    ["Petropavlovsk-Kamchatsky", "Asia/Kamchatka"],
    ["Waitangi, Chatham Islands", "Pacific/Chatham"],
  ]);
  await startTimer(phone, longLabel, 86_399);
  await goHome(phone);

  const timerWidget = phone.getByTestId("widget-timer");
  await expect(timerWidget.getByText(/23:59:\d\d/)).toBeInViewport({
    ratio: 1,
  });
  await phone.look("widgets-long-labels");
});
