import { remainingMs } from "@social-clock/contract";

import { countdownsOf } from "../../../src/core/sync/view";
import {
  getElapsedMs,
  startStopwatch,
} from "../../../src/features/stopwatch/services/stopwatch";
import {
  createFamily,
  createScene,
  queue,
  setOffline,
  stateOf,
} from "../sync/scene";
import {
  act,
  dismissEverything,
  hours,
  minutes,
  rang,
  save,
  startTimer,
  tea,
  until,
  withAlarm,
} from "./scene";

const startGroupCountdown = (phone, groupId, durationSec) =>
  queue(phone, "startCountdown", {
    ...tea,
    groupId,
    durationSec,
    id: phone.core.newId(),
    startAtUtc: phone.core.time.server(),
  });

const getRemainingTimes = (phone) =>
  Object.values(countdownsOf(stateOf(phone))).map((countdown) =>
    remainingMs(countdown, phone.core.time.nowFor(countdown)),
  );

test("a timer that runs across an alarm rings on time, as does the alarm", async () => {
  const { phone } = await withAlarm();
  await until(phone, "06:50");
  await startTimer(phone, 1200);
  phone.kill();
  dismissEverything(phone);

  await until(phone, "08:00");

  expect(rang(phone)).toEqual(["07:00", "07:10"]);
  expect(phone.rings.map(({ alert }) => alert.title)).toEqual([
    "School",
    "Tea",
  ]);
});

test("a timer plays at the slider's volume in silent mode", async () => {
  const phone = await createScene().openPhone({ silent: true });
  await save(phone, ({ settings }) => (settings.volume = 70));
  await startTimer(phone, 60);
  phone.kill();

  await until(phone, "06:01");

  expect(phone.sounding()).toMatchObject([{ volume: 70, gain: 1 }]);
});

test("setting the wall clock changes no timer, group countdown or stopwatch", async () => {
  const { anna, ben, groupId } = await createFamily();
  await startGroupCountdown(anna, groupId, 1800);
  await startTimer(ben, 1800);
  startStopwatch(ben.core);
  await setOffline(ben);
  await until(ben, "06:10");

  for (const offsetMs of [-minutes(5), hours(1)]) {
    await act(ben, "moveClock", offsetMs);

    expect(getRemainingTimes(ben)).toEqual([minutes(20), minutes(20)]);
    expect(getElapsedMs(stateOf(ben).stopwatch, ben.core.time.steady())).toBe(
      minutes(10),
    );
  }
});

test("a phone whose clock is 90 s fast computes the same remaining time", async () => {
  const { anna, ben, groupId } = await createFamily({ clockLead: 90_000 });
  await startGroupCountdown(anna, groupId, 300);

  await until(ben, "06:01");

  expect(getRemainingTimes(anna)).toEqual([minutes(4)]);
  expect(getRemainingTimes(ben)).toEqual([minutes(4)]);
});
