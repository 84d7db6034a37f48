import { dismissEverything, rang, until } from "../../core/ringing/scene";
import { createScene, failEvery } from "../../core/sync/scene";

/** Sends a "setAlarm" request to a closed app. */
async function sendRequest(phone, fields = {}) {
  const request = {
    kind: "setAlarm",
    hour: 6,
    minute: 30,
    repeatDays: [],
    label: "",
    vibrate: null,
    ...fields,
  };
  phone.kill();
  phone.send({ type: "request", request });
  await phone.time.settle();
}

async function readAlarms(phone) {
  phone.open();
  await phone.time.settle();
  return Object.values(phone.core.store.get().alarms);
}

test("an assistant's request creates an alarm that rings with the app closed", async () => {
  const phone = await createScene().openPhone();
  dismissEverything(phone);

  await sendRequest(phone, { repeatDays: [1, 3] });

  await until(phone, "Thu 12:00");
  expect(rang(phone)).toEqual(["06:30", "Wed 06:30"]);
});

test("the request's label and vibration are stored, without control characters", async () => {
  const phone = await createScene().openPhone();

  await sendRequest(phone, { label: "Gym\u0000", vibrate: false });

  expect(await readAlarms(phone)).toMatchObject([
    { label: "Gym", vibrate: false },
  ]);
});

test("a repeated request switches the same alarm on again", async () => {
  const phone = await createScene().openPhone();
  dismissEverything(phone);
  await sendRequest(phone);
  await until(phone, "22:00");

  await sendRequest(phone);

  await until(phone, "Tue 12:00");
  expect(rang(phone)).toEqual(["06:30", "Tue 06:30"]);
  expect(await readAlarms(phone)).toHaveLength(1);
});

test("a request that cannot be stored shows a notification", async () => {
  const phone = await createScene().openPhone();
  failEvery(phone, "storage.write");

  await sendRequest(phone);

  expect(Object.values(phone.data.notifications)).toMatchObject([
    { title: "The alarm was not set" },
  ]);
});
