import { openGroup } from "./support/groups";
import {
  expectFullyVisible,
  readSeconds,
  setSmallestLayout,
} from "./support/layout";
import { answerRing, expectRinging } from "./support/ringing";
import { expect, type PhonePage, test } from "./support/stage";

const longLabel =
  "Sourdough: second rise, then score and bake with steam on it";

async function openTimers(stage) {
  const phone: PhonePage = await stage.openPhone();
  await phone.getByTestId("tab-Timers").click();
  return phone;
}

/** Returns two phones in the group "Kitchen", created through the server's API. */
async function createKitchenGroup(stage) {
  const owner = await openTimers(stage);
  const member: PhonePage = await stage.openPhone();
  const group = await owner.device(({ core }) =>
    core.sync.call("createGroup", { id: core.newId(), name: "Kitchen" }),
  );
  await member.device(
    ({ core }, code) => core.sync.call("joinGroup", { code }),
    group.inviteCode,
  );
  return { owner, member, groupId: group.id };
}

async function saveTimer(
  phone: PhonePage,
  { label, minutes, groupId = null, rounds = false },
) {
  await phone.getByTestId("preset-add").click();
  await phone.getByTestId("timer-work-minutes").fill(minutes);
  if (rounds) await phone.getByTestId("timer-rounds").click();
  await phone.getByTestId("timer-label").fill(label);
  if (groupId) {
    await phone.getByTestId("group-row").click();
    await phone.getByTestId(`group-row-${groupId}`).click();
  }
  await phone.getByTestId("timer-save").click();
  await phone.getByTestId("timer-edit").waitFor({ state: "detached" });
}

test("check 8: a member who opens the group 60 s after the start sees about 4:00", async ({
  stage,
}) => {
  const { owner, member, groupId } = await createKitchenGroup(stage);
  await saveTimer(owner, { label: "Pasta", minutes: "5", groupId });
  await member.device((phone) => phone.kill());

  await owner.getByRole("button", { name: "Start for group: Pasta" }).click();
  await expect(owner.getByTestId("countdown-status")).toHaveText(
    /^Ends at \d\d:\d\d$/,
  );
  const getElapsedSec = async () =>
    300 - (await readSeconds(owner.getByTestId("countdown-digits")));
  await stage.jumpBy((60 - (await getElapsedSec())) * 1000);
  const jumpedAt = Date.now();
  await member.device((phone) => phone.open());
  await openGroup(member, "Kitchen");

  // Real time continues during navigation, so it is added back to the displayed value.
  const digits = member
    .getByTestId("group-detail")
    .getByTestId("countdown-digits");
  await expect
    .poll(
      async () => (await readSeconds(digits)) + (Date.now() - jumpedAt) / 1000,
    )
    .toBeCloseTo(240, -1);
});

test("pause, extend and cancel of a group countdown reach the other member", async ({
  stage,
}) => {
  const { owner, member, groupId } = await createKitchenGroup(stage);
  await saveTimer(owner, {
    label: "Study",
    minutes: "25",
    groupId,
    rounds: true,
  });
  await member.getByTestId("tab-Timers").click();
  await member.getByTestId("preset-start").click();
  await expect(owner.getByTestId("countdown-round")).toHaveText("Round 1 of 4");
  await owner.look("timers-group-rounds");

  await owner.getByTestId("countdown-pause").click();
  await expect(member.getByTestId("countdown-status")).toHaveText("Paused");

  await owner.device((phone) => phone.setAirplane(true));
  await owner.getByTestId("countdown-resume").click();
  await expect(owner.getByTestId("countdown-status")).toContainText(
    "Not yet shared",
  );
  await owner.look("timers-offline");
  await owner.getByTestId("countdown-extend").click();
  await owner.device((phone) => phone.setAirplane(false));
  await expect(owner.getByTestId("countdown-status")).not.toContainText(
    "Not yet shared",
  );
  await expect(member.getByTestId("countdown-status")).toHaveText(
    await owner.getByTestId("countdown-status").innerText(),
  );

  await owner.getByTestId("countdown-cancelForAll").click();
  await owner.getByTestId("question-confirm").click();
  await expect(member.getByTestId("countdown")).toHaveCount(0);
});

test("a timer from the keypad rings offline and is removed by Stop", async ({
  stage,
}) => {
  const phone = await openTimers(stage);
  await phone.device((device) => device.setAirplane(true));
  await phone.look("timers-empty");

  await phone.getByTestId("key-5").click();
  await phone.getByTestId("key-00").click();
  await phone.getByTestId("quick-start").click();
  await expect(phone.getByTestId("countdown")).toContainText("5 min timer");
  await stage.jumpBy(300_000);
  await expectRinging(phone);
  await answerRing(phone, "dismiss");

  await expect(phone.getByTestId("countdown")).toHaveCount(0);
});

test("the editor shows its errors beside the fields", async ({ stage }) => {
  const phone = await openTimers(stage);
  await phone.getByTestId("preset-add").click();
  await phone.getByTestId("timer-rounds").click();
  await phone.getByTestId("timer-work-minutes").fill("25");
  await phone.look("timer-edit-rounds");

  await phone.getByTestId("timer-rounds").click();
  await phone.getByTestId("timer-work-hours").fill("24");
  await phone.getByTestId("timer-label").fill(`${longLabel}!`);
  await phone.getByTestId("timer-save").click();

  await expect(phone.getByRole("alert")).toHaveText([
    "A timer can run for at most 23 h 59 min 59 s.",
    "Use at most 60 characters. This has 61.",
  ]);
  await phone.look("timer-edit-refused");
});

test("a five-digit duration fits its field at 320 dp", async ({ stage }) => {
  const phone = await openTimers(stage);
  await phone.getByTestId("preset-add").click();
  await setSmallestLayout(phone);
  await phone.getByTestId("timer-work-seconds").fill("86399");
  await expectFullyVisible(phone.getByTestId("timer-work-seconds"));
});

test("digits and controls fit at 320 dp with 200% text and a 60-character label", async ({
  stage,
}) => {
  const phone = await openTimers(stage);
  await saveTimer(phone, { label: "Tea", minutes: "3" });
  await saveTimer(phone, { label: longLabel, minutes: "1439" });
  await phone.getByTestId("preset-start").first().click();
  await phone.getByTestId("countdown-pause").click();
  await phone.getByTestId("preset-start").last().click();
  await expect(phone.getByTestId("countdown")).toHaveCount(2);
  await phone.look("timers-full");

  await setSmallestLayout(phone);
  const card = phone.getByTestId("countdown").filter({ hasText: longLabel });
  for (const part of ["digits", "pause", "extend", "reset", "cancel"])
    await expectFullyVisible(card.getByTestId(`countdown-${part}`));
  await phone.getByTestId("timer-add").click();
  for (const testId of [
    "quick-duration",
    "key-1",
    "key-erase",
    "quick-start",
    "quick-cancel",
  ])
    await expectFullyVisible(phone.getByTestId(testId));
});
