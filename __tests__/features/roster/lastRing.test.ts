import { setQuietHours } from "../../../src/features/groups/services/membership";
import {
  act,
  choose,
  dismissEverything,
  instant,
  until,
} from "../../core/ringing/scene";
import { editAlarm, setOffline } from "../../core/sync/scene";
import { createSharedAlarm } from "../ringing/support";
import { getEntryForBen, getMemberNames, getRoster } from "./support";

const getEntry = (family) => getEntryForBen(family, "last");

test.each([
  ["up", "up"],
  ["dismiss", "stopped"],
  ["snooze", "snoozed"],
])(
  "the action %s gives the status %s, with the time of the tap",
  async (action, status) => {
    const family = await createSharedAlarm();
    await until(family.ben, "07:01");

    await act(family.ben, "press", action);

    expect(getEntry(family)).toMatchObject({ status, at: instant("07:01") });
  },
);

test("a member whose device reports a miss is missed", async () => {
  const family = await createSharedAlarm();
  dismissEverything(family.anna);
  family.ben.powerOff();
  await until(family.ben, "07:45");

  await act(family.ben, "powerOn");

  expect(getEntry(family).status).toBe("missed");
});

test("an offline member is not heard from until their answer arrives", async () => {
  const family = await createSharedAlarm();
  dismissEverything(family.anna);
  await setOffline(family.ben);
  await until(family.ben, "07:01");
  await act(family.ben, "press", "up");
  await until(family.ben, "12:00");
  expect(getEntry(family).status).toBe("notHeard");

  await setOffline(family.ben, false);

  expect(getEntry(family)).toMatchObject({
    status: "up",
    at: instant("07:01"),
  });
});

test("yesterday's answer does not count for today's ring", async () => {
  const family = await createSharedAlarm();
  dismissEverything(family.anna);
  await until(family.ben, "07:00");
  await act(family.ben, "press", "up");

  await until(family.ben, "Tue 07:01");

  expect(getEntry(family).status).toBe("notHeard");
});

test("an answer does not count for a later time on the same date", async () => {
  const family = await createSharedAlarm();
  await until(family.ben, "07:01");
  await act(family.ben, "press", "up");
  await editAlarm(family.anna, family.alarmId, {
    hour: 8,
    setAt: family.anna.wall(),
  });

  await until(family.ben, "08:01");

  expect(getEntry(family).status).toBe("notHeard");
});

test('another member\'s "together" answer does not show a member as up', async () => {
  const family = await createSharedAlarm({ responseMode: "together" });
  await until(family.ben, "07:01");

  await act(family.anna, "press", "up");

  expect(getEntry(family)).toMatchObject({
    status: "notHeard",
    reason: "answeredByOther",
  });
});

test('a snooze that a "together" answer ended carries that reason', async () => {
  const family = await createSharedAlarm({ responseMode: "together" });
  await until(family.ben, "07:01");
  await act(family.ben, "press", "snooze");

  await act(family.anna, "press", "up");

  expect(getEntry(family)).toMatchObject({
    status: "snoozed",
    reason: "answeredByOther",
  });
});

test("a member who switches the alarm off during a snooze is opted out", async () => {
  const family = await createSharedAlarm();
  await until(family.ben, "07:01");
  await act(family.ben, "press", "snooze");

  await choose(family.ben, family.alarmId, { ringsForMe: false });

  expect(getEntry(family).status).toBe("optedOut");
});

test("a member whose quiet hours held the ring has the status held", async () => {
  const family = await createSharedAlarm({ hour: 9 });
  const quietHours = { start: "22:00", end: "08:00" };
  await setQuietHours(family.ben.core, family.groupId, quietHours);
  await editAlarm(family.anna, family.alarmId, { hour: 7 });

  await until(family.anna, "07:01");

  expect(getEntry(family).status).toBe("held");
});

test("a paused ring is not listed after the pause is undone", async () => {
  const family = await createSharedAlarm({ pausedUntil: "2027-01-18" });
  await until(family.anna, "07:10");

  await editAlarm(family.anna, family.alarmId, { pausedUntil: null });

  expect(getRoster(family).last).toEqual([]);
});

test("an answer to a one-off counts when other members ring on a later date", async () => {
  // Set at 08:00 in Berlin, it rings on Monday in New York and on Tuesday in Berlin.
  const family = await createSharedAlarm(
    { repeatDays: [], setAt: instant("08:00") },
    { zone: "America/New_York" },
  );
  dismissEverything(family.anna);
  dismissEverything(family.ben);

  await until(family.anna, "Tue 14:00");

  expect(getEntry(family).status).toBe("stopped");
});

test("a member in a later zone is not due yet", async () => {
  const family = await createSharedAlarm({}, { zone: "America/New_York" });

  await until(family.anna, "07:01");

  expect(getEntry(family)).toMatchObject({
    status: "notDue",
    at: instant("13:00"),
  });
});

test("a member who skipped the ring is opted out", async () => {
  const family = await createSharedAlarm();
  await choose(family.ben, family.alarmId, { skipDates: ["2027-01-11"] });

  await until(family.anna, "07:01");

  expect(getEntry(family)).toMatchObject({
    status: "optedOut",
    reason: "skipped",
  });
});

test("a member who joined after the ring is not listed", async () => {
  const family = await createSharedAlarm();
  await until(family.anna, "07:02");
  const newMember = await family.scene.openPhone();

  await newMember.core.sync.call("joinGroup", { code: family.inviteCode });
  await family.time.settle();

  expect(getRoster(family).next).toHaveLength(3);
  expect(getMemberNames(family, "last")).toEqual(["Anna", "Ben"]);
});

test("members who are not up are listed first", async () => {
  const family = await createSharedAlarm();
  await until(family.anna, "07:01");

  await act(family.anna, "press", "up");

  expect(getMemberNames(family, "last")).toEqual(["Ben", "Anna"]);
});

test.each([
  ["06:59", "next"],
  ["07:00", "last"],
  ["08:59", "last"],
  ["09:00", "next"],
])("at %s the default view is %s", async (time, expectedView) => {
  const family = await createSharedAlarm();
  dismissEverything(family.anna);
  dismissEverything(family.ben);

  await until(family.anna, time);

  expect(getRoster(family).defaultView).toBe(expectedView);
});
