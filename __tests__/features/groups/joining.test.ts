import {
  joinGroup,
  readInvitation,
  shareInvitation,
} from "../../../src/features/groups/services/membership";
import { dismissEverything, rang, until } from "../../core/ringing/scene";
import {
  addAlarm,
  createFamily,
  loseReply,
  stateOf,
} from "../../core/sync/scene";

const quietHours = { start: "22:00", end: "07:30" };

async function createFixture() {
  const family = await createFamily();
  return { ...family, mia: await family.scene.openPhone() };
}

describe("joining a group", () => {
  it.each(["en-GB", "de-DE", "ja-JP"])(
    "accepts the whole invitation in %s",
    async (locale) => {
      const { anna, mia, groupId, time } = await createFixture();
      anna.setLocale(locale);
      await time.settle();
      await shareInvitation(anna.core, stateOf(anna).groups[groupId].group);
      const invitation = await readInvitation(
        mia.core,
        anna.holder.sharedTexts[0],
      );
      expect(invitation).toMatchObject({ name: "Family", memberCount: 2 });
    },
  );

  it("explains the format of a code without calling the server", async () => {
    const { mia } = await createFixture();
    await expect(readInvitation(mia.core, "ABC")).rejects.toThrow(
      "A code has 8 letters and digits",
    );
    expect(mia.sent("previewGroup")).toEqual([]);
  });

  it("does not offer an alarm that is for other members only", async () => {
    const { anna, mia, groupId, inviteCode } = await createFixture();
    await addAlarm(anna, groupId, { memberIds: [stateOf(anna).profile.id] });
    expect((await readInvitation(mia.core, inviteCode)).alarms).toEqual([]);
  });

  it("rings only the alarms that were left on", async () => {
    const { anna, mia, groupId, inviteCode } = await createFixture();
    const optOut = [await addAlarm(anna, groupId)];
    await addAlarm(anna, groupId, { minute: 15 });
    const invitation = await readInvitation(mia.core, inviteCode);
    await joinGroup(mia.core, invitation, { optOut, quietHours: null });
    dismissEverything(mia);
    await until(mia, "07:20");
    expect(rang(mia)).toEqual(["07:15"]);
  });

  it("applies quiet hours to later alarms, and not to those in the preview", async () => {
    const { anna, mia, groupId, inviteCode, time } = await createFixture();
    await addAlarm(anna, groupId);
    await time.advance(60_000);
    const invitation = await readInvitation(mia.core, inviteCode);
    await joinGroup(mia.core, invitation, { optOut: [], quietHours });
    await time.advance(60_000);
    await addAlarm(anna, groupId, { minute: 15 });
    dismissEverything(mia);
    await until(mia, "07:20");
    expect(rang(mia)).toEqual(["07:00"]);
  });

  it("keeps quiet hours when the reply to the join is lost", async () => {
    const { mia, groupId, inviteCode, time } = await createFixture();
    const invitation = await readInvitation(mia.core, inviteCode);
    mia.wire.tamper.joinGroup = loseReply;
    await expect(
      joinGroup(mia.core, invitation, { optOut: [], quietHours }),
    ).rejects.toThrow();
    await time.settle();
    expect(stateOf(mia).groups).toHaveProperty([groupId]);
    expect(stateOf(mia).quietHours).toEqual({ [groupId]: quietHours });
  });

  it("stores no quiet hours when the join is refused", async () => {
    const { anna, mia, groupId, inviteCode } = await createFixture();
    const invitation = await readInvitation(mia.core, inviteCode);
    await anna.core.sync.call("regenerateCode", { groupId });
    await expect(
      joinGroup(mia.core, invitation, { optOut: [], quietHours }),
    ).rejects.toMatchObject({ code: "unknown_code" });
    expect(stateOf(mia).quietHours).toEqual({});
  });
});
