import { randomBytes, randomUUID } from "node:crypto";

import { createHttpBackend } from "../../../clients/httpBackend";
import type { PhonePage } from "./stage";

/** Each has the maximum length of its field. */
export const longGroupName = "Wolfsburg Maintenance Night Shift Crew B";
export const longDisplayName = "Maximiliane Wolkenstein-Rodene";
export const longLabel =
  "Handover with the early shift at the north gate, bring badge";

/** Calls the server through the phone's core, and waits until the result is in its state. */
export function callAsPhone(phone: PhonePage, route: string, input: object) {
  return phone.device(
    ({ core }, call) => core.sync.call(call.route, call.input),
    { route, input },
  );
}

export function setDisplayName(phone: PhonePage, name: string) {
  return phone.device(async ({ core }, displayName) => {
    await core.sync.refresh();
    await core.store.save(({ profile }) =>
      Object.assign(profile, { displayName, nameChosen: true }),
    );
  }, name);
}

/** Registers a profile that has no phone. `call` sends a request with its token. */
export async function registerProfile(
  { url }: { url: string },
  displayName: string,
  deviceZone = "Europe/Berlin",
) {
  const backend = createHttpBackend(`${url}/api`, undefined);
  const id = randomUUID();
  const recoverySecret = randomBytes(32).toString("hex");
  const { token } = await backend.call("register", {
    id,
    recoverySecret,
    displayName,
    deviceZone,
  });
  return { id, call: (route, input) => backend.call(route, input, { token }) };
}

export async function addMember(
  stage,
  group,
  displayName: string,
  zone?: string,
) {
  const member = await registerProfile(stage, displayName, zone);
  await member.call("joinGroup", { code: group.inviteCode });
  return member;
}

export function seedGroup(phone: PhonePage, name: string) {
  return callAsPhone(phone, "createGroup", { id: randomUUID(), name });
}

/** Opens the phone of Mia, who owns a new group. */
export async function openOwnerPhone(stage, groupName = "Family") {
  const mia: PhonePage = await stage.openPhone();
  await setDisplayName(mia, "Mia");
  return { mia, group: await seedGroup(mia, groupName) };
}

/** Opens the phone of Noah, who is a member of `group`. */
export async function openMemberPhone(stage, group) {
  const noah: PhonePage = await stage.openPhone();
  await setDisplayName(noah, "Noah");
  await callAsPhone(noah, "joinGroup", { code: group.inviteCode });
  return noah;
}

/** The `putAlarm` input for a new alarm at 07:00 on weekdays. */
export function buildAlarm(group, fields = {}) {
  return {
    id: randomUUID(),
    groupId: group.id,
    expectedVersion: 0,
    hour: 7,
    minute: 0,
    repeatDays: [1, 2, 3, 4, 5],
    setAt: group.createdAt,
    label: "School",
    soundId: "sunrise",
    vibrate: true,
    snoozeMin: 10,
    enabled: true,
    ...fields,
  };
}

/** Taps the control `testId` and answers the file picker that it opens. */
export async function pickFile(phone: PhonePage, testId: string, file) {
  const [chooser] = await Promise.all([
    phone.waitForEvent("filechooser"),
    phone.getByTestId(testId).click(),
  ]);
  await chooser.setFiles(file);
}
