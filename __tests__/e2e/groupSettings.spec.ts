import {
  addMember,
  buildAlarm,
  callAsPhone,
  longGroupName,
  openMemberPhone,
  openOwnerPhone,
} from "./support/groupFixtures";
import { openGroup, setEditPolicy } from "./support/groups";
import { expect, test } from "./support/stage";

async function openGroupSettings(phone) {
  await openGroup(phone, "Family");
  await phone.getByTestId("open-group-settings").click();
}

const getMemberRow = (phone, name) =>
  phone
    .getByTestId("group-settings")
    .getByTestId("member")
    .filter({ hasText: name });

async function tapAndConfirm(phone, testId) {
  await phone.getByTestId(testId).click();
  await phone.getByTestId("question-confirm").click();
}

test("a member's rights follow the policy, promotion, demotion and removal", async ({
  stage,
}) => {
  const { mia, group } = await openOwnerPhone(stage);
  const noah = await openMemberPhone(stage, group);
  await openGroup(noah, "Family");
  const addAlarmRow = noah.getByTestId("group-add-alarm");
  await expect(addAlarmRow).toBeVisible();

  await setEditPolicy(mia, "Family", "admins");
  await expect(addAlarmRow).toBeHidden();

  await openGroupSettings(mia);
  await getMemberRow(mia, "Noah").click();
  await mia.look("group-member-dialog");
  await mia.getByTestId("member-role").click();
  await expect(getMemberRow(mia, "Noah")).toContainText("Admin");
  await expect(addAlarmRow).toBeVisible();

  await getMemberRow(mia, "Noah").click();
  await mia.getByTestId("member-role").click();
  await expect(addAlarmRow).toBeHidden();

  await getMemberRow(mia, "Noah").click();
  await tapAndConfirm(mia, "member-remove");
  await expect(mia.getByTestId("member-dialog")).toBeHidden();
  await expect(noah.getByTestId("group-gone")).toBeVisible();
  await noah.look("group-gone");
});

test("the owner renames the group, within 40 characters", async ({ stage }) => {
  const { mia } = await openOwnerPhone(stage);
  await openGroupSettings(mia);
  await mia.getByTestId("group-rename").click();
  await mia.getByTestId("rename-field").fill(`${longGroupName}!`);
  await mia.getByTestId("rename-save").click();
  await expect(mia.getByTestId("rename")).toContainText(
    "Use at most 40 characters. This has 41.",
  );
  await mia.look("group-rename-refused");

  await mia.getByTestId("rename-field").fill(longGroupName);
  await mia.getByTestId("rename-save").click();
  await expect(mia.getByTestId("group-rename")).toContainText(longGroupName);
});

test("a regenerated invite code replaces the old one", async ({ stage }) => {
  const { mia, group } = await openOwnerPhone(stage);
  await openGroupSettings(mia);
  const code = mia.getByTestId("regenerate-code").getByText(/^\w{4}-\w{4}$/);
  const oldCode = await code.innerText();
  await tapAndConfirm(mia, "regenerate-code");
  await expect(code).not.toHaveText(oldCode);

  await expect(addMember(stage, group, "Ava")).rejects.toMatchObject({
    code: "unknown_code",
  });
  await addMember(stage, { inviteCode: await code.innerText() }, "Noah");
  await expect(getMemberRow(mia, "Noah")).toBeVisible();
  await mia.look("group-settings-owner");
});

test("the owner hands the group over and then leaves", async ({ stage }) => {
  const { mia, group } = await openOwnerPhone(stage);
  const noah = await addMember(stage, group, "Noah");
  await openGroupSettings(mia);
  await getMemberRow(mia, "Noah").click();
  await expect(mia.getByTestId("leave-group")).toBeHidden();
  await tapAndConfirm(mia, "member-hand-over");
  await expect(mia.getByTestId("delete-group")).toBeHidden();
  await mia.look("group-settings-member");

  await tapAndConfirm(mia, "leave-group");
  await expect(mia.getByText("Wake up together")).toBeVisible();
  const { changes } = await noah.call("sync", {});
  expect(changes[0].rows.members).toMatchObject([
    { id: noah.id, role: "owner" },
  ]);
});

test("deleting a group needs a connection, and then disarms its alarms", async ({
  stage,
}) => {
  const { mia, group } = await openOwnerPhone(stage);
  const noah = await addMember(stage, group, "Noah");
  await callAsPhone(mia, "putAlarm", buildAlarm(group));
  const countArmedRings = () =>
    mia.device(
      (phone) => phone.armed().filter(({ kind }) => kind === "ring").length,
    );
  await openGroupSettings(mia);

  await mia.device((phone) => phone.setAirplane(true));
  await tapAndConfirm(mia, "delete-group");
  await expect(mia.getByTestId("toast")).toContainText(
    "The server can't be reached",
  );
  await mia.look("group-settings-offline");
  expect(await countArmedRings()).toBeGreaterThan(0);

  await mia.device((phone) => phone.setAirplane(false));
  await tapAndConfirm(mia, "delete-group");
  await expect(mia.getByText("Wake up together")).toBeVisible();
  await expect.poll(countArmedRings).toBe(0);
  expect((await noah.call("sync", {})).groupIds).toEqual([]);
});
