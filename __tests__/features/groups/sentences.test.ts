import { recentActivity } from "../../../src/features/groups/services/overview";
import { describeEvent } from "../../../src/features/groups/services/sentences";
import { act, until } from "../../core/ringing/scene";
import {
  addAlarm,
  deleteAlarm,
  editAlarm,
  rename,
  stateOf,
} from "../../core/sync/scene";
import { uploadAsSupporter } from "../sounds/support";
import {
  addRemoteMember,
  buildResponse,
  cancelCountdown,
  createNamedFamily,
  startCountdown,
} from "./support";

/** Returns the latest `count` sentences, oldest first. */
async function readFeed(phone, groupId, count) {
  await phone.core.sync.refresh();
  const state = stateOf(phone);
  return recentActivity(state, groupId)
    .slice(0, count)
    .map((event) => describeEvent(phone.core.i18n.t, state, event))
    .map((sentence) => sentence.replace(/\s/g, " "))
    .reverse();
}

describe("feed sentences", () => {
  it("name an alarm after it is deleted", async () => {
    const { anna, ben, groupId } = await createNamedFamily();
    const id = await addAlarm(anna, groupId, { hour: 6, minute: 30 });
    await editAlarm(anna, id, { minute: 15 });
    await editAlarm(ben, id, { enabled: false });
    await editAlarm(ben, id, { enabled: true });
    await editAlarm(ben, id, { label: "Bus" });
    await deleteAlarm(anna, id);
    expect(await readFeed(ben, groupId, 6)).toEqual([
      "Anna set School for 06:30",
      "Anna moved School from 06:30 to 06:15",
      "Ben switched off School, set for 06:15",
      "Ben switched on School, set for 06:15",
      "Ben edited Bus, set for 06:15",
      "Anna deleted Bus, set for 06:15",
    ]);
  });

  it("describe a skip or a pause for everyone", async () => {
    const { anna, ben, groupId } = await createNamedFamily();
    const id = await addAlarm(anna, groupId);
    await editAlarm(anna, id, { skipDates: ["2027-01-12"] });
    await editAlarm(anna, id, { pausedUntil: "2027-01-25" });
    await editAlarm(anna, id, { pausedUntil: null });
    expect(await readFeed(ben, groupId, 3)).toEqual([
      "Anna skipped School on Tue, Jan 12 for everyone",
      "Anna paused School until Mon, Jan 25 for everyone",
      "Anna ended the pause of School, set for 07:00",
    ]);
  });

  it("tell getting up from dismissing", async () => {
    const family = await createNamedFamily();
    const { anna, ben, groupId } = family;
    const id = await addAlarm(anna, groupId);
    await until(anna, "07:00:10");
    await anna.core.sync.call("postResponse", buildResponse(family, id));
    await act(ben, "press", "dismiss");
    expect(await readFeed(ben, groupId, 2)).toEqual([
      "Anna got up for School, set for 07:00",
      "Ben stopped School, set for 07:00",
    ]);
  });

  it("name a countdown after it is cancelled", async () => {
    const { anna, ben, groupId } = await createNamedFamily();
    await cancelCountdown(ben, await startCountdown(anna, groupId));
    expect(await readFeed(ben, groupId, 2)).toEqual([
      "Anna started Tea for 5 min",
      "Ben cancelled Tea",
    ]);
  });

  it("name a sound after it is deleted", async () => {
    const { anna, ben, groupId } = await createNamedFamily();
    const id = await uploadAsSupporter(anna, groupId);
    await anna.core.sync.call("deleteSound", { groupId, id });
    expect(await readFeed(ben, groupId, 1)).toEqual([
      "Anna uploaded the sound tone",
    ]);
  });

  it("name a member who has left", async () => {
    const family = await createNamedFamily();
    const { anna, groupId } = family;
    const callAsMia = await addRemoteMember(family, "Mia");
    await callAsMia("leaveGroup", { groupId });
    expect(await readFeed(anna, groupId, 2)).toEqual([
      "Mia joined the group",
      "Mia left the group",
    ]);
  });

  it("name a member who was removed", async () => {
    const { anna, ben, groupId } = await createNamedFamily();
    const profileId = stateOf(ben).profile.id;
    await anna.core.sync.call("removeMember", { groupId, profileId });
    expect(await readFeed(anna, groupId, 1)).toEqual([
      "Ben was removed from the group",
    ]);
  });

  it("do not name a deleted profile", async () => {
    const { anna, ben, groupId } = await createNamedFamily();
    await addAlarm(ben, groupId, { label: "" });
    await ben.core.sync.deleteProfile();
    expect(await readFeed(anna, groupId, 3)).toEqual([
      "A former member joined the group",
      "A former member set an alarm for 07:00",
      "A former member left the group",
    ]);
  });

  it("name the alarm's zone for a reader in another, also after it is deleted", async () => {
    const { anna, ben, groupId } = await createNamedFamily({
      zone: "America/New_York",
      uses24h: false,
    });
    const id = await addAlarm(anna, groupId, {
      zoneMode: "group",
      groupZone: "Europe/Berlin",
    });
    await deleteAlarm(anna, id);
    expect(await readFeed(ben, groupId, 2)).toEqual([
      "Anna set School for 7:00 AM (Berlin time)",
      "Anna deleted School, set for 7:00 AM (Berlin time)",
    ]);
  });
});

describe("a member's text in a feed sentence", () => {
  /** Returns the sentence for an alarm whose label and author's name are both `text`. */
  async function describeAlarmBy(text) {
    const { anna, ben, groupId } = await createNamedFamily();
    await rename(anna, text);
    await addAlarm(anna, groupId, { label: text });
    const [event] = recentActivity(stateOf(ben), groupId);
    return describeEvent(ben.core.i18n.t, stateOf(ben), event);
  }

  it.each(["{{time}}", "$t(groups.group)", "<b>$&</b>"])(
    "is not interpreted when it is %s",
    async (text) => {
      expect(await describeAlarmBy(text)).toBe(`${text} set ${text} for 07:00`);
    },
  );

  it("stays on one line", async () => {
    expect(await describeAlarmBy("A\r\nB")).toBe("A B set A B for 07:00");
  });

  it.each([
    ["Arabic", "مريم"],
    ["a right-to-left override", "\u202eAnna"],
  ])("cannot reorder the sentence with %s", async (_, text) => {
    const isolated = `\u2068${text}\u2069`;
    expect(await describeAlarmBy(text)).toBe(
      `${isolated} set ${isolated} for 07:00`,
    );
  });
});
