import { setQuietHours } from "../../../src/features/groups/services/membership";
import { clearGroupNews } from "../../../src/features/groups/services/notifications";
import { act, save, until } from "../../core/ringing/scene";
import { addAlarm, setOffline } from "../../core/sync/scene";
import { listNotifications } from "../../support/listNotifications";
import {
  addRemoteMember,
  buildResponse,
  cancelCountdown,
  createNamedFamily,
  startCountdown,
} from "./support";

const getNotifications = (phone) => listNotifications(phone, "group/");
const getCategories = (phone) =>
  getNotifications(phone).map(({ category }) => category);

describe("group notifications", () => {
  it.each([
    [{}, ["sharedAlarms", "countdowns", "activity"]],
    [{ notifyShared: false }, ["countdowns", "activity"]],
    [{ notifyCountdown: false }, ["sharedAlarms", "activity"]],
    [{ notifyActivity: false }, ["sharedAlarms", "countdowns"]],
  ])("with the settings %j show %j", async (switches, expectedCategories) => {
    const family = await createNamedFamily();
    const { anna, ben, groupId, time } = family;
    await save(ben, ({ settings }) => Object.assign(settings, switches));
    await addAlarm(anna, groupId);
    await startCountdown(anna, groupId);
    await addRemoteMember(family, "Mia");
    await time.settle();
    expect(getCategories(ben)).toEqual(expectedCategories);
  });

  it("silence no ring when all three switches are off", async () => {
    const { anna, ben, groupId } = await createNamedFamily();
    await save(ben, ({ settings }) =>
      Object.assign(settings, {
        notifyShared: false,
        notifyCountdown: false,
        notifyActivity: false,
      }),
    );
    await addAlarm(anna, groupId, { hour: 6, minute: 5 });
    await startCountdown(anna, groupId);
    await until(ben, "06:05:02");
    expect(ben.alerts()).toHaveLength(2);
    expect(ben.sounding()).toHaveLength(1);
  });

  it("collect 30 answers in one notification that updates", async () => {
    const family = await createNamedFamily();
    const { anna, groupId, time } = family;
    const alarmId = await addAlarm(anna, groupId);
    const callers = [];
    for (let index = 1; index <= 30; index++)
      callers.push(await addRemoteMember(family, `Member ${index}`));
    await until(anna, "07:00:10");
    await clearGroupNews(anna.core, groupId);
    const cancelSpy = jest.fn();
    anna.app.fault = (call) => {
      if (call === "notifications.cancel") cancelSpy();
    };

    for (const callBackend of callers) {
      await callBackend("postResponse", buildResponse(family, alarmId));
      await time.advance(2000);
    }

    expect(cancelSpy).not.toHaveBeenCalled();
    expect(getNotifications(anna)).toMatchObject([
      {
        title: "Family",
        link: `socialclock://group/${groupId}`,
        body: [
          "Member 30 got up for School, set for 07:00",
          "Member 29 got up for School, set for 07:00",
          "Member 28 got up for School, set for 07:00",
          "and 27 more",
        ].join("\n"),
      },
    ]);
  });

  it("are extended by a background sync in a later process", async () => {
    const { anna, ben, groupId } = await createNamedFamily();
    await addAlarm(anna, groupId);
    ben.kill();
    await addAlarm(anna, groupId, { label: "Bus", hour: 8 });
    await act(ben, "send", { type: "backgroundFetch" });
    expect(getNotifications(ben)).toMatchObject([
      { body: "Anna set Bus for 08:00\nAnna set School for 07:00" },
    ]);
  });

  it("report a cancelled countdown", async () => {
    const { anna, ben, groupId } = await createNamedFamily();
    await cancelCountdown(anna, await startCountdown(anna, groupId));
    expect(getNotifications(ben)).toMatchObject([
      { body: expect.stringMatching(/^Anna cancelled Tea/) },
    ]);
  });

  it("omit my own changes", async () => {
    const { ben, groupId } = await createNamedFamily();
    await addAlarm(ben, groupId);
    expect(getNotifications(ben)).toEqual([]);
  });

  it("omit what happened before I joined", async () => {
    const { scene, anna, groupId, inviteCode } = await createNamedFamily();
    await addAlarm(anna, groupId);
    const mia = await scene.openPhone();
    await mia.core.sync.call("joinGroup", { code: inviteCode });
    await scene.time.settle();
    expect(getNotifications(mia)).toEqual([]);
  });

  it("omit a countdown that ended before the phone synced", async () => {
    const { anna, ben, groupId } = await createNamedFamily();
    await setOffline(ben);
    await startCountdown(anna, groupId);
    await until(ben, "06:10");
    await setOffline(ben, false);
    expect(getNotifications(ben)).toEqual([]);
  });

  it("use a silent category during quiet hours", async () => {
    const { anna, ben, groupId } = await createNamedFamily();
    await setQuietHours(ben.core, groupId, { start: "22:00", end: "06:30" });
    await addAlarm(anna, groupId);
    expect(getCategories(ben)).toEqual(["upcoming"]);
  });

  it("are cancelled when the group is deleted", async () => {
    const { anna, ben, groupId, time } = await createNamedFamily();
    await addAlarm(anna, groupId);
    await anna.core.sync.call("deleteGroup", { groupId });
    await time.settle();
    expect(getNotifications(ben)).toEqual([]);
  });
});
