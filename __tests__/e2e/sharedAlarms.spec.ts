import {
  addAlarm,
  fillAlarmForm,
  getAlarmRow,
  openAlarm,
  saveAlarmForm,
} from "./support/alarms";
import {
  addMember,
  buildAlarm,
  callAsPhone,
  longDisplayName,
  longGroupName,
  longLabel,
  openMemberPhone,
  openOwnerPhone,
} from "./support/groupFixtures";
import { createGroup, joinGroup, setEditPolicy } from "./support/groups";
import { answerRing, expectNotRinging, expectRinging } from "./support/ringing";
import { expect, test } from "./support/stage";

/** In January, Berlin is UTC+1 and New York is UTC−5. */
async function createGroupInTwoZones(stage) {
  const berlin = await stage.openPhone({ zone: "Europe/Berlin" });
  const newYork = await stage.openPhone({ zone: "America/New_York" });
  const code = await createGroup(berlin, { name: "Family", myName: "Mia" });
  await joinGroup(newYork, code, { myName: "Noah" });
  await newYork.getByTestId("tab-Alarms").click();
  return { berlin, newYork };
}

/** The UTC minute in which each of the phone's rings started. */
function getRingTimes(phone) {
  return phone.device(({ rings }) =>
    rings.map(({ from }) => new Date(from).toISOString().slice(0, 16)),
  );
}

test("check 4: a shared 08:00 local alarm rings at 08:00 in each member's zone", async ({
  stage,
}) => {
  const { berlin, newYork } = await createGroupInTwoZones(stage);
  await addAlarm(berlin, {
    time: "08:00",
    label: "Breakfast",
    group: "Family",
  });
  await expect(getAlarmRow(berlin).getByTestId("alarm-time")).toHaveText(
    "08:00",
  );
  await expect(getAlarmRow(newYork).getByTestId("alarm-time")).toHaveText(
    "08:00",
  );

  await stage.jumpTo("2027-01-11T08:00+01:00");
  await expectRinging(berlin, "Breakfast");
  await expectNotRinging(newYork);
  await answerRing(berlin, "dismiss");

  await stage.jumpTo("2027-01-11T08:00-05:00");
  await expectRinging(newYork, "Breakfast");
  expect(await getRingTimes(berlin)).toEqual(["2027-01-11T07:00"]);
  expect(await getRingTimes(newYork)).toEqual(["2027-01-11T13:00"]);
});

test("check 5: an 08:00 alarm in the group zone UTC+1 shows and rings at 02:00 in UTC−5", async ({
  stage,
}) => {
  const { berlin, newYork } = await createGroupInTwoZones(stage);
  await addAlarm(berlin, {
    time: "08:00",
    label: "Call",
    group: "Family",
    zoneMode: "group",
  });

  await expect(getAlarmRow(newYork).getByTestId("alarm-time")).toHaveText(
    "02:00",
  );
  await expect(getAlarmRow(newYork)).toContainText("Mon 08:00 Berlin");

  await stage.jumpTo("2027-01-11T02:00-05:00");
  for (const phone of [newYork, berlin]) {
    await expectRinging(phone, "Call");
    expect(await getRingTimes(phone)).toEqual(["2027-01-11T07:00"]);
  }
});

test("check 7: under the admins-only policy a member's fields are disabled and a forced API edit is refused", async ({
  stage,
  request,
}) => {
  const { mia, group } = await openOwnerPhone(stage);
  const noah = await openMemberPhone(stage, group);
  const alarm = await callAsPhone(
    mia,
    "putAlarm",
    buildAlarm(group, { zoneMode: "group", groupZone: "Europe/Berlin" }),
  );
  await setEditPolicy(mia, "Family", "admins");

  await openAlarm(noah, "School");
  await expect(noah.getByText("Only editors can change this")).toBeVisible();
  await noah.look("alarm-edit-read-only");
  await noah.getByTestId("alarm-more").click();
  const fieldTestIds = [
    "alarm-edit-time",
    "weekday-1",
    "alarm-label",
    "sound-row",
    "alarm-vibrate",
    "alarm-snooze",
    "alarm-snooze-more",
    "group-row",
    "zone-mode",
    "zone-row",
    "response-mode",
    "alarm-schedule",
    "alarm-members",
    "alarm-enabled",
  ];
  for (const testId of fieldTestIds)
    await expect(noah.getByTestId(testId)).toBeDisabled();
  await expect(noah.getByTestId("alarm-save")).toBeHidden();
  await expect(noah.getByTestId("alarm-delete")).toBeHidden();

  const token = await noah.device(({ data }) => data.keystore.token);
  const response = await request.put(
    `${stage.url}/api/groups/${group.id}/alarms/${alarm.id}`,
    {
      headers: { authorization: `Bearer ${token}` },
      data: { ...alarm, hour: 9, expectedVersion: alarm.version },
    },
  );
  expect(response.status()).toBe(403);
  await mia.device(({ core }) => core.sync.refresh());
  await mia.getByTestId("tab-Alarms").click();
  await expect(getAlarmRow(mia).getByTestId("alarm-time")).toHaveText("07:00");
});

test("an offline edit is marked as not yet shared, and its refusal names the current time", async ({
  stage,
}) => {
  const { mia, group } = await openOwnerPhone(stage, longGroupName);
  const noah = await addMember(stage, group, "Noah");
  const alarm = await callAsPhone(mia, "putAlarm", buildAlarm(group));
  await callAsPhone(
    mia,
    "putAlarm",
    buildAlarm(group, {
      label: longLabel,
      zoneMode: "group",
      groupZone: "Asia/Tokyo",
    }),
  );
  await callAsPhone(
    mia,
    "putAlarm",
    buildAlarm(group, { label: "Hike", repeatDays: [0, 6], enabled: false }),
  );

  await mia.device((phone) => phone.setAirplane(true));
  await openAlarm(mia, "School");
  await fillAlarmForm(mia, { time: "07:30" });
  await saveAlarmForm(mia);
  await stage.jumpBy(10_000);
  await expect(
    mia.getByText("Offline – shared changes will sync later"),
  ).toBeVisible();
  await expect(getAlarmRow(mia, "School")).toContainText(
    /07:30.*Not yet shared/,
  );
  await mia.look("alarms-offline");

  await noah.call("putAlarm", {
    ...alarm,
    hour: 8,
    expectedVersion: alarm.version,
  });
  await mia.device((phone) => phone.setAirplane(false));

  await expect(mia.getByTestId("notice-refused")).toContainText(
    /Your change could not be saved.*School stays at 08:00/,
  );
  await expect(getAlarmRow(mia, "School").getByTestId("alarm-time")).toHaveText(
    "08:00",
  );
  await mia.look("alarms-refused");
});

test("a held alarm, a deleted alarm and volume 0 each show a card above the list", async ({
  stage,
}) => {
  const { mia, group } = await openOwnerPhone(stage);
  const noah = await addMember(stage, group, "Noah");
  const alarm = await callAsPhone(mia, "putAlarm", buildAlarm(group));
  await mia.device(
    ({ core }, groupId) =>
      core.store.save(({ quietHours, settings }) => {
        quietHours[groupId] = { start: "22:00", end: "06:00" };
        settings.volume = 0;
      }),
    group.id,
  );

  await noah.call("putAlarm", buildAlarm(group, { hour: 4, label: "Fishing" }));
  await noah.call("deleteAlarm", {
    id: alarm.id,
    groupId: group.id,
    expectedVersion: alarm.version,
  });

  await expect(mia.getByTestId("volume-warning")).toContainText(
    "The alarm volume is 0",
  );
  await expect(mia.getByTestId("held-alarm")).toContainText(
    "Fishing, Tomorrow 04:00",
  );
  await expect(mia.getByTestId("notice-alarmLost")).toContainText(
    /School at 07:00.*Keep as a personal alarm/,
  );
  await mia.look("alarms-notices");
});

test.describe("in the week before New York's clock change", () => {
  test.use({ beginning: "2027-03-08T06:00+01:00" });

  test("the editor shows when the alarm rings for each of 50 members", async ({
    stage,
  }) => {
    const { mia, group } = await openOwnerPhone(stage);
    await addMember(stage, group, longDisplayName, "America/New_York");
    for (let index = 1; index <= 48; index++)
      await addMember(stage, group, `Crew ${index}`, "America/Phoenix");
    await callAsPhone(
      mia,
      "putAlarm",
      buildAlarm(group, {
        hour: 8,
        zoneMode: "group",
        groupZone: "Europe/Berlin",
      }),
    );

    await openAlarm(mia, "School");

    await expect(mia.getByTestId("member-time")).toContainText([
      /^Mon 08:00 · Berlin.Mia$/,
      /Mon 02:00 · New York.*At night.*A clock change moves it to 03:00 on Mon, Mar 15.*Maximiliane/,
      /Mon 00:00 · Phoenix.*At night.*Crew 48/,
    ]);
    await mia
      .getByTestId("group-row")
      .evaluate((element) => element.scrollIntoView());
    await mia.look("alarm-edit-shared");
    await mia.getByTestId("zone-row").click();
    await expect(mia.getByTestId("city-query")).toBeFocused();
    await mia.look("alarm-edit-zone");
    await mia.getByTestId("zone-dialog-close").click();
    await mia.getByTestId("response-mode").click();
    await mia.look("alarm-edit-response-mode");
    await mia.getByTestId("response-mode-dialog-close").click();
    await mia.getByTestId("alarm-more").click();
    await mia.getByTestId("alarm-members").click();
    await expect(mia.getByTestId("alarm-member")).toHaveCount(50);
    await mia.look("alarm-edit-members");
  });
});
