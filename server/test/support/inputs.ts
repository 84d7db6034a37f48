import { randomUUID } from "node:crypto";

export const monday = Date.UTC(2027, 0, 11, 6);
export const minute = 60_000;
export const hour = 60 * minute;
export const day = 24 * hour;

const sound = { soundId: "sunrise", vibrate: true };

export function alarmIn(groupId, fields = {}) {
  return {
    groupId,
    id: randomUUID(),
    expectedVersion: 0,
    hour: 7,
    minute: 0,
    repeatDays: [1, 2, 3, 4, 5],
    setAt: monday,
    label: "School",
    snoozeMin: 10,
    enabled: true,
    ...sound,
    ...fields,
  };
}

export function editOf(held, fields = {}) {
  return { ...held, expectedVersion: held.version, ...fields };
}

export function deletionOf({ groupId, id, version }) {
  return { groupId, id, expectedVersion: version };
}

export function presetIn(groupId, fields = {}) {
  return {
    groupId,
    id: randomUUID(),
    expectedVersion: 0,
    label: "Tea",
    durationSec: 300,
    ...sound,
    ...fields,
  };
}

export function countdownIn(groupId, fields = {}) {
  return presetIn(groupId, { startAtUtc: monday, ...fields });
}

export function answerTo({ groupId, id }, fields = {}) {
  return {
    groupId,
    alarmId: id,
    date: "2027-01-11",
    wallTime: "07:00",
    dueAt: monday,
    action: "up",
    at: monday,
    ...fields,
  };
}

export function optOutOf({ groupId, id }) {
  return { groupId, alarmId: id, ringsForMe: false };
}

export function reportIn(groupId, fields = {}) {
  return {
    groupId,
    zone: "Europe/Berlin",
    armedThrough: 1,
    held: [],
    unarmed: [],
    blocker: null,
    ...fields,
  };
}
