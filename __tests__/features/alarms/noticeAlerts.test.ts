import { act, save } from "../../core/ringing/scene";
import {
  addAlarm,
  createFamily,
  deleteAlarm,
  editAlarm,
  setOffline,
} from "../../core/sync/scene";

const getNoticeNotifications = (phone) =>
  Object.values(phone.data.notifications).filter(({ id }) =>
    id.startsWith("alarm-notice/"),
  );

/** Anna's group has the daily 07:00 alarm "School". */
async function createFamilyWithAlarm() {
  const family = await createFamily();
  const alarmId = await addAlarm(family.anna, family.groupId);
  return { ...family, alarmId };
}

function syncInBackground(phone) {
  return act(phone, "send", { type: "backgroundFetch" });
}

async function deleteGroupWhileAppIsClosed({ anna, ben, groupId }) {
  ben.kill();
  await anna.core.sync.call("deleteGroup", { groupId });
  await syncInBackground(ben);
}

test("an edit that is refused while the app is closed posts a notification", async () => {
  const { anna, ben, alarmId } = await createFamilyWithAlarm();
  await setOffline(ben);
  await editAlarm(ben, alarmId, { minute: 30 });
  ben.kill();
  await editAlarm(anna, alarmId, { hour: 8 });

  await setOffline(ben, false);
  await syncInBackground(ben);

  expect(getNoticeNotifications(ben)).toMatchObject([
    {
      title: "Your change could not be saved",
      body: expect.stringMatching(/^School stays at 08:00/),
      category: "sharedAlarms",
    },
  ]);
});

describe("a group that is deleted while the app is closed", () => {
  test("posts one notification that names its alarms", async () => {
    const family = await createFamilyWithAlarm();
    await addAlarm(family.anna, family.groupId, { hour: 9, label: "Bus" });

    await deleteGroupWhileAppIsClosed(family);

    expect(getNoticeNotifications(family.ben)).toMatchObject([
      {
        title: "School at 07:00 no longer rings",
        body: expect.stringContaining("Bus at 09:00 no longer rings"),
      },
    ]);
  });

  test("posts a silent notification during quiet hours", async () => {
    const family = await createFamilyWithAlarm();
    await save(family.ben, ({ quietHours }) => {
      quietHours[family.groupId] = { start: "22:00", end: "06:30" };
    });

    await deleteGroupWhileAppIsClosed(family);

    expect(getNoticeNotifications(family.ben)).toMatchObject([
      { category: "upcoming" },
    ]);
  });

  test("posts nothing when shared alarm notifications are off", async () => {
    const family = await createFamilyWithAlarm();
    await save(family.ben, ({ settings }) => {
      settings.notifyShared = false;
    });

    await deleteGroupWhileAppIsClosed(family);

    expect(getNoticeNotifications(family.ben)).toEqual([]);
  });

  test("is not posted again by the next process", async () => {
    const family = await createFamilyWithAlarm();
    await deleteGroupWhileAppIsClosed(family);
    family.ben.data.notifications = {};

    family.ben.kill();
    await syncInBackground(family.ben);

    expect(getNoticeNotifications(family.ben)).toEqual([]);
  });
});

test("a single deleted alarm is left to the group's own notification", async () => {
  const { anna, ben, alarmId } = await createFamilyWithAlarm();
  ben.kill();

  await deleteAlarm(anna, alarmId);
  await syncInBackground(ben);

  expect(Object.values(ben.data.notifications)).toMatchObject([
    { title: "Family" },
  ]);
});
