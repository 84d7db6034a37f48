import { minuteMs } from "../../../src/core/time/dates";
import { addCrew } from "../support/crew";
import { openOwnerPhone } from "../support/groupFixtures";
import { joinGroup, openGroup } from "../support/groups";
import { answerRing, expectRinging } from "../support/ringing";
import { expect, test } from "../support/stage";

test.use({ beginning: "2027-01-11T14:00+01:00" });

test("week: study", async ({ stage }) => {
  const { mia, group } = await openOwnerPhone(stage, "Anatomy");
  await addCrew(stage, group, 4);
  const noah = await stage.openPhone();
  await openGroup(mia, "Anatomy");
  await mia.getByTestId("group-add-timer").click();
  await mia.getByTestId("timer-work-minutes").fill("25");
  await mia.getByTestId("timer-rounds").click();
  await mia.getByTestId("timer-label").fill("Revision");
  await mia.getByTestId("timer-save").click();
  await mia.getByTestId("preset-start").click();
  await expect(mia.getByTestId("countdown-status")).toHaveText(
    /^Last round ends at 15:5\d$/,
  );
  const { startAtUtc } = await mia.device(
    ({ core }, groupId) =>
      Object.values(core.store.get().groups[groupId].countdowns)[0],
    group.id,
  );

  async function expectPhaseEnd(phones, elapsedMinutes, expectedStatus) {
    await stage.jumpTo(startAtUtc + elapsedMinutes * minuteMs);
    for (const phone of phones) {
      await expectRinging(phone, "Revision");
      await expect(phone.getByTestId("ring-status")).toHaveText(expectedStatus);
      await answerRing(phone, "dismiss");
    }
  }

  await test.step("the phases ring without a network", async () => {
    await mia.device((phone) => phone.setAirplane(true));
    await expectPhaseEnd([mia], 25, "Round 1 of 4 done. Take a break");
    await expectPhaseEnd([mia], 30, "Break over. Round 2 of 4 begins");
  });

  await test.step("a student who joins late is in the current round", async () => {
    await joinGroup(noah, group.inviteCode, { myName: "Noah" });
    await noah.getByTestId("tab-Timers").click();
    await expect(noah.getByTestId("countdown-round")).toHaveText(
      "Round 2 of 4",
    );
    await noah.look("week-study-late");
  });

  await test.step("both phones ring at each remaining phase end", async () => {
    const phones = [mia, noah];
    await expectPhaseEnd(phones, 55, "Round 2 of 4 done. Take a break");
    await expectPhaseEnd(phones, 60, "Break over. Round 3 of 4 begins");
    await expectPhaseEnd(phones, 85, "Round 3 of 4 done. Take a break");
    await expectPhaseEnd(phones, 90, "Break over. Round 4 of 4 begins");
    await expectPhaseEnd(phones, 115, "Time's up");
  });
});
