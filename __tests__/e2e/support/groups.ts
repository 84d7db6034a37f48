import type { PhonePage } from "./stage";

/** The app asks only at a profile's first create or join. */
async function giveName(phone: PhonePage, myName?: string) {
  const field = phone.getByTestId("my-name");
  if (myName && (await field.isVisible())) await field.fill(myName);
}

export async function goBack(phone: PhonePage, fromScreen: string) {
  await phone.getByTestId(fromScreen).getByTestId("back").click();
  await phone.getByTestId(fromScreen).waitFor({ state: "detached" });
}

export async function openGroup(phone: PhonePage, name: string) {
  await phone.getByTestId("tab-Groups").click();
  await phone.getByTestId("group-card").filter({ hasText: name }).click();
  await phone.getByTestId("group-detail").waitFor();
}

/** Gives the invite code, and ends on the Groups tab. */
export async function createGroup(
  phone: PhonePage,
  { name, myName }: { name: string; myName?: string },
) {
  await phone.getByTestId("tab-Groups").click();
  await phone.getByTestId("create-group").click();
  await phone.getByTestId("group-name").fill(name);
  await giveName(phone, myName);
  await phone.getByTestId("group-create-confirm").click();
  await phone.getByTestId("group-invite").click();
  const code = await phone.getByTestId("invite-code").innerText();
  await phone.getByTestId("invite-close").click();
  await goBack(phone, "group-detail");
  return code;
}

export async function enterCode(phone: PhonePage, code: string) {
  await phone.getByTestId("tab-Groups").click();
  await phone.getByTestId("join-by-code").click();
  await phone.getByTestId("join-code").fill(code);
  await phone.getByTestId("join-continue").click();
}

/** Ends on the Groups tab. */
export async function joinGroup(
  phone: PhonePage,
  code: string,
  { myName }: { myName?: string } = {},
) {
  await enterCode(phone, code);
  await phone.getByTestId("join-preview").waitFor();
  await giveName(phone, myName);
  await phone.getByTestId("join-confirm").click();
  await goBack(phone, "group-detail");
}

/** Ends on the Groups tab. */
export async function setEditPolicy(
  phone: PhonePage,
  groupName: string,
  policy: "admins" | "everyone",
) {
  await openGroup(phone, groupName);
  await phone.getByTestId("open-group-settings").click();
  await phone.getByTestId("edit-policy").click();
  await phone.getByTestId(`edit-policy-${policy}`).click();
  // The row is disabled until the server has answered.
  await phone.getByTestId("edit-policy").click({ trial: true });
  await goBack(phone, "group-settings");
  await goBack(phone, "group-detail");
}
