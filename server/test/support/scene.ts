import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { audioRoutes, routes } from "@social-clock/contract";

import { localReceipt } from "../../../dev/backend/localReceipts.ts";
import { bearer, groupOf, newIdentity, send } from "./api.ts";
import {
  alarmIn,
  answerTo,
  countdownIn,
  deletionOf,
  editOf,
  monday,
  optOutOf,
  presetIn,
  reportIn,
} from "./inputs.ts";

const tone = readFileSync(
  new URL("../fixtures/audio/tone.mp3", import.meta.url),
);

/** Calls any route, the audio ones too, and gives the bare reply. */
export function request({ url, token }, name, input, headers = {}) {
  const allHeaders = { ...bearer(token), ...headers };
  if (name !== "uploadSound")
    return send(url, routes[name] ?? audioRoutes[name], input, allHeaders);
  const { groupId, file, ...fields } = input;
  const body = new FormData();
  for (const [field, value] of Object.entries(fields))
    body.append(field, String(value));
  if (file !== undefined) body.append("file", new Blob([file]), "tone.mp3");
  return fetch(`${url}/groups/${encodeURIComponent(groupId)}/sounds`, {
    method: "POST",
    headers: allHeaders,
    body,
  });
}

/** A group in which the owner, a supporter, has made one of everything, and a valid input for each route. */
export async function furnishedGroup(owner, bystander, ...members) {
  const { groupId, code } = await groupOf(owner, bystander, ...members);
  const alarm = await owner.call("putAlarm", alarmIn(groupId));
  const preset = await owner.call("putPreset", presetIn(groupId));
  const countdown = await owner.call("startCountdown", countdownIn(groupId));
  const upload = { groupId, id: randomUUID(), name: "Tone", file: tone };
  const uploaded = await request(owner, "uploadSound", upload);
  assert.equal(uploaded.status, 200, await uploaded.text());
  const aboutBystander = { groupId, profileId: bystander.id };

  const inputs = {
    time: {},
    register: newIdentity(),
    updateProfile: {
      displayName: "Mimi",
      deviceZone: "Asia/Tokyo",
      pushToken: randomUUID(),
    },
    deleteProfile: {},
    signOut: {},
    recordPurchase: localReceipt(randomUUID()),
    sync: { cursor: { epoch: "", revisions: { [groupId]: 1 } } },
    createGroup: { id: randomUUID(), name: "Club" },
    previewGroup: { code },
    joinGroup: { code, optOut: [alarm.id] },
    updateGroup: { groupId, name: "Flat", editPolicy: "admins" },
    deleteGroup: { groupId },
    regenerateCode: { groupId },
    handOver: aboutBystander,
    leaveGroup: { groupId },
    setRole: { ...aboutBystander, role: "admin" },
    removeMember: aboutBystander,
    listActivity: { groupId, before: 100 },
    putAlarm: editOf(alarm),
    deleteAlarm: deletionOf(alarm),
    putChoice: { ...optOutOf(alarm), skipDates: [], pausedUntil: null },
    postResponse: answerTo(alarm),
    putReport: reportIn(groupId),
    putPreset: editOf(preset),
    deletePreset: deletionOf(preset),
    startCountdown: countdownIn(groupId, { presetId: preset.id }),
    changeCountdown: { ...deletionOf(countdown), action: "pause", at: monday },
    deleteSound: { groupId, id: upload.id },
    uploadSound: { ...upload, id: randomUUID() },
    downloadSound: { id: upload.id },
  };
  return { groupId, inputs };
}

export async function asSupporter(person) {
  await person.call("recordPurchase", localReceipt(randomUUID()));
  return person;
}
