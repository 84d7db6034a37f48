import { randomBytes, randomUUID } from "node:crypto";

import { tea } from "../../core/ringing/scene";
import { createFamily, rename } from "../../core/sync/scene";

export async function createNamedFamily(benSetup?) {
  const family = await createFamily(benSetup);
  await rename(family.anna, "Anna");
  await rename(family.ben, "Ben");
  return family;
}

/** Adds a member without a phone. Returns a function that calls the backend as that member. */
export async function addRemoteMember({ scene, inviteCode }, displayName) {
  const { backend } = scene.backend.connect({});
  const { token } = await backend.call("register", {
    id: randomUUID(),
    recoverySecret: randomBytes(32).toString("hex"),
    displayName,
    deviceZone: "Europe/Berlin",
  });
  const callBackend = (route, input) => backend.call(route, input, { token });
  await callBackend("joinGroup", { code: inviteCode });
  return callBackend;
}

/** The `postResponse` input for the Monday 07:00 occurrence in Berlin. */
export function buildResponse({ groupId, time }, alarmId, action = "up") {
  return {
    groupId,
    alarmId,
    action,
    date: "2027-01-11",
    wallTime: "07:00",
    dueAt: Date.parse("2027-01-11T07:00+01:00"),
    at: time.now(),
  };
}

export async function startCountdown(phone, groupId) {
  const countdown = await phone.core.sync.call("startCountdown", {
    ...tea,
    groupId,
    id: randomUUID(),
    durationSec: 300,
    startAtUtc: phone.time.now(),
  });
  await phone.time.settle();
  return countdown;
}

export async function cancelCountdown(phone, { groupId, id, version }) {
  await phone.core.sync.call("changeCountdown", {
    groupId,
    id,
    expectedVersion: version,
    action: "cancel",
    at: phone.time.now(),
  });
  await phone.time.settle();
}
