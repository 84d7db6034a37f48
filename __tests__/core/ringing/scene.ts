import { Alarm, startCountdown } from "@social-clock/contract";
import * as v from "valibot";

import { chooseForMe } from "../../../src/core/ringing/choices";
import { nextRing, recentRings } from "../../../src/core/ringing/selectors";
import { alarmFields, alarmOn, createScene, stateOf } from "../sync/scene";

export const minutes = (count) => count * 60_000;
export const hours = (count) => minutes(count * 60);
export const once = { repeatDays: [] };
export const tea = {
  label: "Tea",
  soundId: "harp",
  vibrate: true,
  rounds: null,
  presetId: null,
};

const days = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

/** "07:00" or "Tue 07:00:30", in true Berlin time in the week of Monday 11 January 2027. */
export function instant(text) {
  const [time, day = "Mon"] = text.split(" ").reverse();
  return Date.parse(`2027-01-${11 + days.indexOf(day)}T${time}+01:00`);
}

export function named(at) {
  const date = new Date(at + hours(1));
  const time = date.toISOString().slice(11, 19).replace(/:00$/, "");
  return `${days[(date.getUTCDay() + 6) % 7]} ${time}`.replace("Mon ", "");
}

export const until = (phone, text) => phone.time.advanceTo(instant(text));
export const rang = (phone) => phone.rings.map(({ from }) => named(from));
export const titles = (phone) => phone.alerts().map(({ title }) => title);
export const outcomes = (phone) =>
  recentRings(stateOf(phone)).map(({ outcome }) => outcome);
export const armedRings = (phone) =>
  phone.armed().filter(({ kind }) => kind === "ring");
export const shade = (phone) =>
  Object.values(phone.data.notifications).filter(({ id }) =>
    id.startsWith("ring/"),
  );

export function nextOn(phone, id) {
  const slot = nextRing(stateOf(phone), alarmOn(phone, id), phone.wall());
  return slot && named(slot.dueAt);
}

/** Calls one of the phone's methods, and lets all that follows happen. */
export async function act(phone, method, ...args) {
  phone[method](...args);
  await phone.time.settle();
}

export async function save(phone, recipe) {
  await act(phone, "open");
  await phone.core.store.save(recipe);
  await phone.time.settle();
}

export function personalAlarm(phone, fields = {}) {
  return v.parse(Alarm, {
    ...alarmFields(phone),
    id: phone.core.newId(),
    groupId: null,
    ownerProfileId: null,
    updatedBy: null,
    updatedAt: phone.wall(),
    version: 1,
    revision: 0,
    ...fields,
  });
}

export async function addPersonal(phone, fields?) {
  const alarm = personalAlarm(phone, fields);
  await save(phone, ({ alarms }) => (alarms[alarm.id] = alarm));
  return alarm.id;
}

export const editPersonal = (phone, id, changes) =>
  save(phone, ({ alarms }) => Object.assign(alarms[id], changes));

export async function choose(phone, id, changes) {
  await act(phone, "open");
  await save(phone, chooseForMe(phone.core, alarmOn(phone, id), changes));
}

/** A phone with a daily 07:00 alarm and the app closed, at 06:00. */
export async function withAlarm(fields?, setup?) {
  const phone = await createScene().openPhone({ airplane: true, ...setup });
  const id = await addPersonal(phone, fields);
  phone.kill();
  return { phone, id };
}

export async function startTimer(phone, durationSec, fields?) {
  await act(phone, "open");
  const id = phone.core.newId();
  const timer = {
    ...tea,
    id,
    durationSec,
    startAtUtc: phone.core.time.steady(),
    ...fields,
  };
  await save(
    phone,
    ({ countdowns }) => (countdowns[id] = startCountdown(timer, null, null)),
  );
  return id;
}

/** From now on, every ring is dismissed five seconds after it begins. */
export function dismissEverything(phone) {
  let seen = phone.rings.length;
  phone.watch(() => {
    for (const { alert } of phone.rings.slice(seen))
      phone.time.after(5000, () => phone.press("dismiss", alert.target));
    seen = phone.rings.length;
  });
}
