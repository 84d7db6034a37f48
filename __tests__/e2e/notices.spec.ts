import { fillAlarmForm, openAlarm } from "./support/alarms";
import {
  addMember,
  buildAlarm,
  callAsPhone,
  longDisplayName,
  longLabel,
  openOwnerPhone,
} from "./support/groupFixtures";
import { expect, test } from "./support/stage";

function setNotices(phone, notices) {
  return phone.device(
    ({ core }, input) =>
      core.store.save((state) => {
        state.notices = input.map((notice) => ({
          id: core.newId(),
          at: core.time.wall(),
          ...notice,
        }));
      }),
    notices,
  );
}

test("notices about rings and stored data show above the alarms", async ({
  stage,
}) => {
  const { mia, group } = await openOwnerPhone(stage);
  const member = await addMember(stage, group, longDisplayName);

  await setNotices(mia, [
    {
      type: "missed",
      subject: "alarm",
      label: longLabel,
      dueAt: Date.parse("2027-01-10T07:00+01:00"),
    },
    {
      type: "answeredByOther",
      label: "School",
      groupId: group.id,
      profileId: member.id,
      action: "up",
    },
  ]);
  await expect(mia.getByTestId("notice-missed")).toContainText(
    /Missed alarm.*Yesterday 07:00/,
  );
  await expect(mia.getByTestId("notice-answeredByOther")).toContainText(
    `${longDisplayName} is up`,
  );
  await mia.look("alarms-ring-notices");

  await setNotices(mia, [{ type: "dataSetAside" }, { type: "profileDeleted" }]);
  await expect(mia.getByText("This phone has a new profile")).toBeVisible();
  await expect(mia.getByText("Some saved data couldn't be read")).toBeVisible();
  await mia.look("alarms-data-notices");
});

test("an open editor reports another member's edit, then their deletion", async ({
  stage,
}) => {
  const { mia, group } = await openOwnerPhone(stage);
  const noah = await addMember(stage, group, "Noah");
  const alarm = await callAsPhone(mia, "putAlarm", buildAlarm(group));
  await openAlarm(mia, "School");
  await fillAlarmForm(mia, { label: longLabel });

  await mia.getByTestId("back").click();
  await mia.look("alarm-edit-discard");
  await mia.getByRole("button", { name: "Keep editing" }).click();

  const editedAlarm = await noah.call("putAlarm", {
    ...alarm,
    hour: 8,
    expectedVersion: alarm.version,
  });
  await expect(mia.getByTestId("alarm-conflict")).toBeVisible();
  await mia.look("alarm-edit-conflict");

  await noah.call("deleteAlarm", {
    id: alarm.id,
    groupId: group.id,
    expectedVersion: editedAlarm.version,
  });
  await expect(mia.getByText("This alarm is gone")).toBeVisible();
  await mia.look("alarm-gone");
});
