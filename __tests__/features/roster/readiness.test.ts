import {
  act,
  choose,
  dismissEverything,
  instant,
  save,
  until,
} from "../../core/ringing/scene";
import {
  editAlarm,
  exportOf,
  failEvery,
  setOffline,
  stateOf,
} from "../../core/sync/scene";
import { createSharedAlarm } from "../ringing/support";
import { getEntryForBen, getMemberNames } from "./support";

const moveAlarm = ({ anna, alarmId }, hour) =>
  editAlarm(anna, alarmId, { hour, setAt: anna.wall() });

let family;
const getEntry = () => getEntryForBen(family, "next");

beforeEach(async () => {
  family = await createSharedAlarm();
});

describe("armed", () => {
  test("carries the time of the device's report", () => {
    expect(getEntry()).toMatchObject({ status: "armed", at: instant("06:00") });
  });

  test("needs only one of a member's devices", async () => {
    const tablet = await family.scene.openPhone();
    await tablet.core.sync.adoptProfile(exportOf(family.ben), () => undefined);
    await until(tablet, "06:05");

    await save(tablet, ({ settings }) => (settings.volume = 0));

    expect(getEntry().status).toBe("armed");
  });

  test("is listed after the other statuses", async () => {
    await save(family.ben, ({ settings }) => (settings.volume = 0));

    expect(getMemberNames(family, "next")).toEqual(["Ben", "Anna"]);
  });
});

describe("old version", () => {
  test("lasts until an offline device receives the edit", async () => {
    await setOffline(family.ben);
    await moveAlarm(family, 8);
    expect(getEntry()).toMatchObject({
      status: "oldVersion",
      reason: "notReceived",
    });

    await setOffline(family.ben, false);

    expect(getEntry().status).toBe("armed");
  });

  test("applies to other members while the editor's change is queued", async () => {
    await setOffline(family.anna);

    await moveAlarm(family, 8);

    expect(getEntry()).toMatchObject({
      status: "oldVersion",
      reason: "notReceived",
    });
  });
});

describe("not accepted yet", () => {
  test("applies while quiet hours hold the new time", async () => {
    await save(
      family.ben,
      ({ quietHours }) =>
        (quietHours[family.groupId] = { start: "22:00", end: "06:00" }),
    );

    await moveAlarm(family, 3);

    expect(getEntry()).toMatchObject({ status: "held", reason: "held" });
  });
});

test.each([
  ["switchedOff", { ringsForMe: false }],
  ["skipped", { skipDates: ["2027-01-11"] }],
  ["paused", { pausedUntil: "2027-01-18" }],
])("opted out has the reason %s", async (reason, choice) => {
  await choose(family.ben, family.alarmId, choice);

  expect(getEntry()).toMatchObject({ status: "optedOut", reason });
});

describe("unable to ring", () => {
  test("applies at volume 0", async () => {
    await save(family.ben, ({ settings }) => (settings.volume = 0));

    expect(getEntry()).toMatchObject({ status: "unable", reason: "muted" });
  });

  test("applies without a permission", async () => {
    await act(family.ben, "setPermission", "exactAlarms", false);
    await act(family.ben, "open");

    expect(getEntry()).toMatchObject({
      status: "unable",
      reason: "permission",
    });
  });

  test("applies when the OS rejects the entry", async () => {
    failEvery(family.ben, "scheduler.add");

    await moveAlarm(family, 8);

    expect(getEntry()).toMatchObject({ status: "unable", reason: "unarmed" });
  });
});

describe("not heard from", () => {
  beforeEach(() => {
    dismissEverything(family.anna);
    dismissEverything(family.ben);
  });

  test("replaces armed 24 hours after the device's last sync", async () => {
    await setOffline(family.ben);
    await until(family.ben, "Tue 05:59");
    expect(getEntry().status).toBe("armed");

    await until(family.ben, "Tue 06:00");

    expect(getEntry()).toMatchObject({
      status: "notHeard",
      at: instant("06:00"),
    });
  });

  test("does not apply to a device that keeps syncing", async () => {
    await until(family.ben, "Tue 06:30");

    expect(getEntry().status).toBe("armed");
  });
});

test("an alarm for chosen members lists only them", async () => {
  await editAlarm(family.anna, family.alarmId, {
    memberIds: [stateOf(family.ben).profile.id],
  });

  expect(getMemberNames(family, "next")).toEqual(["Ben"]);
});

test("a member who answered a one-off is not armed again after a zone change", async () => {
  // Set at 08:00 in Berlin, it rings on Monday in New York and on Tuesday in Berlin.
  family = await createSharedAlarm(
    { repeatDays: [], setAt: instant("08:00") },
    { zone: "America/New_York" },
  );
  dismissEverything(family.ben);
  await until(family.ben, "14:00");

  await act(family.ben, "setZone", "Europe/Berlin");

  expect(getMemberNames(family, "next")).toEqual(["Anna"]);
});
