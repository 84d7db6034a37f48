import { getAlarmRow, openAlarm, saveAlarmForm } from "../support/alarms";
import { addCrew, postResponse, putReport } from "../support/crew";
import {
  buildAlarm,
  callAsPhone,
  openOwnerPhone,
} from "../support/groupFixtures";
import { expect, test } from "../support/stage";
import { expectNextRing } from "./support";

test("week: shift", async ({ stage }) => {
  const { mia: lead, group } = await openOwnerPhone(stage, "Plant 2");
  const members = await addCrew(stage, group, 29);
  const crewA = members.slice(0, 15);
  const crewB = members.slice(15);
  const addCrewAlarm = (label, crew, startDate) =>
    callAsPhone(
      lead,
      "putAlarm",
      buildAlarm(group, {
        label,
        repeatDays: [],
        rotation: { startDate, daysOn: 4, daysOff: 4 },
        memberIds: crew.map(({ id }) => id),
      }),
    );
  const alarmA = await addCrewAlarm("Crew A", crewA, "2027-01-11");
  const alarmB = await addCrewAlarm("Crew B", crewB, "2027-01-15");
  await Promise.all(members.map((member) => putReport(member, alarmB)));

  await test.step("each card shows when its crew works next", async () => {
    await expect(getAlarmRow(lead, "Crew A")).toContainText(
      /Next ring: Today.*15 of 15 armed/,
    );
    await expect(getAlarmRow(lead, "Crew B")).toContainText(
      /Next ring: Fri, Jan 15.*14 of 14 armed/,
    );
  });

  await test.step("the card names the members who are not up", async () => {
    await stage.jumpTo("2027-01-11T07:05+01:00");
    // The first two members send no response.
    const [, , snoozed, ...onTimeMembers] = crewA;
    await postResponse(snoozed, alarmA, "snoozed");
    await Promise.all(
      onTimeMembers.map((member) => postResponse(member, alarmA, "up")),
    );
    await expect(getAlarmRow(lead, "Crew A")).toContainText(
      /12 of 15 up.*Not heard from: Amira Adler, Ben Adler.*Snoozed: Chloé Adler/,
    );
    await lead.look("week-shift-cards");
  });

  await test.step("the lead joins crew B, and wakes on its first day on", async () => {
    await openAlarm(lead, "Crew B");
    await lead.getByTestId("alarm-members").click();
    await lead.getByRole("checkbox", { name: "Mia" }).click();
    await lead.getByTestId("alarm-members-done").click();
    await saveAlarmForm(lead);
    await expectNextRing(stage, lead, "2027-01-15T07:00+01:00", "Crew B");
  });
});
