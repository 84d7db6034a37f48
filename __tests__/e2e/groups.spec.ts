import { randomUUID } from "node:crypto";

import {
  addMember,
  buildAlarm,
  callAsPhone,
  longDisplayName,
  longGroupName,
  longLabel,
  openOwnerPhone,
  seedGroup,
} from "./support/groupFixtures";
import { createGroup, enterCode, joinGroup, openGroup } from "./support/groups";
import { remeasureList } from "./support/look";
import { expect, test } from "./support/stage";

/** A virtualized list mounts more rows at each scroll, so one scroll does not reach `target`. */
async function scrollDownTo(list, target) {
  await expect(async () => {
    await list.evaluate(
      (element) => (element.scrollTop += element.clientHeight),
    );
    expect(await target.count()).toBe(1);
  }).toPass({ intervals: [50], timeout: 60_000 });
  await target.scrollIntoViewIfNeeded();
}

test("an invitation link opens Join, with the group's alarms in my time", async ({
  stage,
}) => {
  const mia = await stage.openPhone();
  await mia.getByTestId("tab-Groups").click();
  await mia.look("groups-empty");
  await mia.getByTestId("create-group").click();
  await mia.getByTestId("group-name").fill(longGroupName);
  await mia.getByTestId("my-name").fill("Mia");
  await mia.look("group-create");
  await mia.getByTestId("group-create-confirm").click();
  await mia.getByTestId("group-detail").waitFor();
  await mia.look("group-detail-empty");
  await mia.getByTestId("group-invite").click();
  await mia.look("group-invite");
  await mia.getByTestId("invite-share").click();
  const invitation = await mia.getByTestId("system-content").innerText();
  const [link] = /socialclock:\S+/.exec(invitation);
  await mia.getByRole("button", { name: "Done" }).click();

  const group = await mia.device(
    ({ core }) => Object.values(core.store.get().groups)[0].group,
  );
  const pinned = {
    hour: 8,
    label: longLabel,
    zoneMode: "group",
    groupZone: "Europe/Berlin",
  };
  await callAsPhone(mia, "putAlarm", buildAlarm(group));
  await callAsPhone(mia, "putAlarm", buildAlarm(group, pinned));

  const noah = await stage.openPhone({ zone: "America/New_York" });
  await noah.device((phone) => phone.kill());
  await noah.device((phone, url) => phone.open(url), link);
  await expect(noah.getByTestId("offered-alarm")).toContainText([
    /02:00.*08:00 Berlin/,
    /07:00.*School/,
  ]);
  await expect(noah.getByText("What the group will see")).toBeVisible();
  await expect(noah.getByTestId("quiet-hours")).not.toBeChecked();
  await noah.getByTestId("my-name").fill("Noah");
  await noah.getByTestId("offered-switch").first().click();
  await noah.look("join-preview");
  await noah.getByTestId("quiet-hours").click();
  await noah.getByTestId("quiet-start").click();
  await noah.pick("23:30");
  await noah.getByTestId("join-confirm").click();

  await expect(mia.getByTestId("group-detail")).toContainText(
    "Noah joined the group",
  );
  await expect
    .poll(() =>
      noah.device(
        (phone) => phone.armed().find(({ kind }) => kind === "ring")?.at,
      ),
    )
    .toBe(Date.parse("2027-01-11T07:00-05:00"));
  await noah.getByTestId("open-group-settings").click();
  await expect(noah.getByTestId("quiet-start")).toContainText("23:30");
  await noah.look("group-settings-quiet-hours");
});

test("a code joins in any case and spacing", async ({ stage }) => {
  const mia = await stage.openPhone();
  const code = await createGroup(mia, { name: "Family", myName: "Mia" });
  const noah = await stage.openPhone();
  await joinGroup(noah, ` ${code.toLowerCase().replace("-", " ")} `, {
    myName: "Noah",
  });
  await expect(noah.getByTestId("group-card")).toContainText("2 members");
});

test("an unknown code shows an error", async ({ stage }) => {
  const noah = await stage.openPhone();
  await enterCode(noah, "ABCD-2345");
  await expect(noah.getByTestId("join")).toContainText(
    "No group has this code",
  );
  await noah.look("join-refused");
});

test("a group lists 50 members and refuses the next", async ({ stage }) => {
  const { mia, group } = await openOwnerPhone(stage, longGroupName);
  await seedGroup(mia, "Family");
  await mia.device((phone) => phone.setAirplane(true));
  const editor = await addMember(
    stage,
    group,
    longDisplayName,
    "America/Argentina/Buenos_Aires",
  );
  const names = ["Ava", "Kenji", "Lena", "Omar", "Priya", "Tom"];
  for (let index = 3; index <= 50; index++)
    await addMember(
      stage,
      group,
      `${names[index % names.length]} ${index}`,
      "Asia/Tokyo",
    );
  const timer = {
    groupId: group.id,
    label: longLabel,
    durationSec: 3000,
    soundId: "harp",
    vibrate: true,
  };
  await editor.call("putAlarm", buildAlarm(group, { label: longLabel }));
  await editor.call("putPreset", {
    ...timer,
    id: randomUUID(),
    expectedVersion: 0,
  });
  await editor.call("startCountdown", {
    ...timer,
    id: randomUUID(),
    startAtUtc: group.createdAt,
  });
  await mia.device((phone) => phone.setAirplane(false));

  await mia.getByTestId("tab-Groups").click();
  await expect(mia.getByTestId("group-card").last()).toContainText(
    /50 members.*Today 07:00/,
  );
  await mia.look("groups-full");
  await openGroup(mia, longGroupName);
  await mia.look("group-detail-full");
  await mia.device((phone) => phone.setAirplane(true));
  const contents = mia.getByTestId("group-contents");
  await scrollDownTo(
    contents,
    mia.getByTestId("member").filter({ hasText: "Lena 50" }),
  );
  await mia.look("group-detail-members-offline", () => remeasureList(contents));

  const noah = await stage.openPhone();
  await enterCode(noah, group.inviteCode);
  await expect(
    noah.getByText("This group is full: it holds at most 50 members"),
  ).toBeVisible();
  await noah.look("join-full");
});

test("the feed loads older pages, and retries one that failed", async ({
  stage,
}) => {
  const { mia, group } = await openOwnerPhone(stage);
  await openGroup(mia, "Family");
  await mia.getByTestId("group-activity").click();
  await mia.look("activity-empty");

  // More than two pages arrive in one sync, while the screen is open.
  const noah = await addMember(stage, group, "Noah");
  const feed = mia.getByTestId("feed");
  await expect(feed).toContainText("Noah joined the group");
  await mia.device((phone) => phone.setAirplane(true));
  const alarm = buildAlarm(group);
  for (let version = 0; version < 110; version++)
    await noah.call("putAlarm", {
      ...alarm,
      label: `Shift ${version}`,
      expectedVersion: version,
    });
  await mia.device((phone) => phone.setAirplane(false));
  await expect(feed.getByTestId("event").first()).toContainText(
    "Noah edited Shift 109",
  );
  await mia.look("activity-full");

  await mia.device((phone) => phone.setAirplane(true));
  await scrollDownTo(feed, feed.getByRole("button", { name: "Try again" }));
  await expect(feed.getByTestId("event").last()).toContainText("Shift 60,");
  await mia.look("activity-offline", () => remeasureList(feed));

  await mia.device((phone) => phone.setAirplane(false));
  await mia.getByTestId("activity-older").click();
  await expect(feed.getByTestId("event")).toContainText([
    "Shift 60,",
    "Shift 59,",
  ]);
  await scrollDownTo(feed, feed.getByText("Noah joined the group"));
  await expect(feed).toContainText("Activity is kept for 90 days.");
});
