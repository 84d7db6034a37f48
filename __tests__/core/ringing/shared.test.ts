import { chooseForMe } from "../../../src/core/ringing/choices";
import {
  addAlarm,
  alarmOn,
  createFamily,
  deleteAlarm,
  editAlarm,
  exportOf,
  failEvery,
  noticesOn,
  queue,
  setOffline,
  stateOf,
} from "../sync/scene";
import {
  act,
  addPersonal,
  choose,
  dismissEverything,
  instant,
  nextOn,
  once,
  outcomes,
  rang,
  save,
  titles,
  until,
} from "./scene";

const together = { responseMode: "together" };
const newYork = { zone: "America/New_York" };

async function sharing(fields?, bensSetup?) {
  const family = await createFamily(bensSetup);
  const id = await addAlarm(family.anna, family.groupId, fields);
  const move = (hour, minute = 0) =>
    editAlarm(family.anna, id, { hour, minute, setAt: family.anna.wall() });
  const responses = () =>
    Object.values(stateOf(family.anna).groups[family.groupId].responses);
  return { ...family, id, move, responses };
}

describe("a shared alarm", () => {
  it.each([
    ["each member's own time", {}, "14:00"],
    [
      "the group's time",
      { zoneMode: "group", groupZone: "Europe/Berlin" },
      "08:00",
    ],
  ])("rings once at %s", async (_, mode, inNewYork) => {
    const { anna, ben } = await sharing({ hour: 8, ...once, ...mode }, newYork);
    for (const phone of [anna, ben]) {
      dismissEverything(phone);
      phone.kill();
    }
    await until(anna, "Wed 20:00");
    expect([rang(anna), rang(ben)]).toEqual([["08:00"], [inNewYork]]);
  });

  it("stops on every phone when it is deleted", async () => {
    const { anna, ben, id } = await sharing();
    ben.kill();
    await until(anna, "07:01");
    await deleteAlarm(anna, id);
    expect([rang(ben), anna.sounding(), ben.sounding(), ben.armed()]).toEqual([
      ["07:00"],
      [],
      [],
      [],
    ]);
  });

  it("stays off for me through another's edit", async () => {
    const { ben, id, move } = await sharing();
    await choose(ben, id, { ringsForMe: false });
    await move(8);
    expect([ben.armed(), nextOn(ben, id)]).toEqual([[], null]);
  });

  it("keeps my snooze when someone else changes the time", async () => {
    const { anna, ben, move } = await sharing();
    await until(ben, "07:00");
    for (const phone of [anna, ben]) {
      await act(phone, "press", "snooze");
      dismissEverything(phone);
    }
    await move(8);
    await until(ben, "09:00");
    expect([rang(anna), rang(ben)]).toEqual([
      ["07:00", "08:00"],
      ["07:00", "07:10", "08:00"],
    ]);
  });

  it("sends an offline answer later, with the time of the tap", async () => {
    const { anna, ben, responses } = await sharing();
    await setOffline(ben);
    await until(ben, "07:01");
    await act(ben, "press", "up");
    await until(ben, "07:02");
    await setOffline(ben, false);
    expect(responses()).toMatchObject([
      {
        action: "up",
        date: "2027-01-11",
        wallTime: "07:00",
        dueAt: instant("07:00"),
        at: instant("07:01"),
      },
    ]);
    expect(anna.sounding()).toHaveLength(1);
  });

  it("stops when I answer on my other device", async () => {
    const { scene, anna, ben } = await sharing();
    const tablet = await scene.openPhone();
    await tablet.core.sync.adoptProfile(exportOf(ben), () => undefined);
    await until(ben, "07:01");
    await act(ben, "press", "dismiss");
    expect([
      outcomes(tablet),
      tablet.sounding(),
      anna.sounding().length,
    ]).toEqual([["answeredElsewhere"], [], 1]);
  });

  it.each([false, true])(
    "that was personal rings once, with the move refused: %s",
    async (refusing) => {
      const { scene, anna, ben, groupId } = await createFamily();
      const id = await addPersonal(anna);
      scene.backend.switches.refusing = refusing;
      await queue(anna, "putAlarm", {
        ...alarmOn(anna, id),
        groupId,
        expectedVersion: 0,
      });
      anna.kill();
      await until(anna, "07:01");
      expect([rang(anna), rang(ben)]).toEqual([
        ["07:00"],
        refusing ? [] : ["07:00"],
      ]);
    },
  );

  it("is reported as armed, with whatever keeps the phone silent", async () => {
    const { ben, id, groupId } = await sharing();
    const report = () => stateOf(ben).live.reports[groupId];
    const armedThrough = alarmOn(ben, id).revision;
    expect(report()).toEqual({
      zone: "Europe/Berlin",
      armedThrough,
      held: [],
      unarmed: [],
      blocker: null,
    });
    await save(ben, ({ settings }) => (settings.volume = 0));
    expect(report().blocker).toBe("muted");
    await act(ben, "setPermission", "exactAlarms", false);
    failEvery(ben, "scheduler.add");
    await act(ben, "open");
    expect(report()).toMatchObject({ blocker: "permission", unarmed: [id] });
  });

  it("is reported as unarmed while it is switched off on the device", async () => {
    const { ben, id, groupId } = await sharing();
    await save(
      ben,
      chooseForMe(ben.core, alarmOn(ben, id), { ringsForMe: false }),
    );
    expect(stateOf(ben).live.reports[groupId].unarmed).toEqual([id]);
  });
});

describe('a "together" alarm', () => {
  it("stops on a closed app at another's answer, and says whose", async () => {
    const { anna, ben } = await sharing(together);
    ben.kill();
    await until(anna, "07:01");
    await act(anna, "press", "up");
    expect(ben.sounding()).toEqual([]);
    await until(ben, "09:00");
    await act(ben, "open");
    expect(rang(ben)).toEqual(["07:00"]);
    expect(noticesOn(ben, "answeredByOther")).toMatchObject([
      { profileId: stateOf(anna).profile.id, action: "up" },
    ]);
  });

  it("is snoozed for me alone, and an answer ends that snooze", async () => {
    const { anna, ben } = await sharing(together);
    ben.kill();
    await until(anna, "07:01");
    await act(ben, "press", "snooze");
    expect(anna.sounding()).toHaveLength(1);
    await act(anna, "press", "dismiss");
    await until(ben, "Tue 07:00");
    expect(rang(ben)).toEqual(["07:00", "Tue 07:00"]);
  });

  it("never cancels a later zone's morning", async () => {
    const { anna, ben } = await sharing(together, newYork);
    dismissEverything(anna);
    await until(ben, "13:01");
    expect([rang(ben), ben.sounding().length]).toEqual([["13:00"], 1]);
  });

  it("goes on when a personal alarm beside it is dismissed", async () => {
    const { anna, responses } = await sharing(together);
    const id = await addPersonal(anna, { label: "Mine" });
    await until(anna, "07:01");
    expect([titles(anna).sort(), anna.sounding().length]).toEqual([
      ["Mine", "School"],
      1,
    ]);
    await act(
      anna,
      "press",
      "dismiss",
      anna.alerts().find(({ target }) => target.startsWith(id)).target,
    );
    expect([titles(anna), anna.sounding().length, responses()]).toEqual([
      ["School"],
      1,
      [],
    ]);
  });
});

describe("a move that a phone learns of late", () => {
  async function learnsAt(time, fields?) {
    const family = await sharing({ hour: 8, ...fields });
    await setOffline(family.ben);
    await family.move(7);
    [family.anna, family.ben].forEach(dismissEverything);
    await until(family.ben, time);
    await setOffline(family.ben, false);
    return family;
  }

  it.each([
    [
      "rings at once when it is under 30 minutes past",
      "07:20",
      {},
      ["07:20", "Tue 07:00"],
    ],
    [
      "otherwise leaves that day its old time",
      "07:40",
      {},
      ["08:00", "Tue 07:00"],
    ],
    ["leaves a one-off its old time", "07:40", once, ["08:00"]],
    [
      'is settled by a "together" answer when just past',
      "07:20",
      together,
      ["Tue 07:00"],
    ],
    [
      'is settled by a "together" answer when long past',
      "07:40",
      together,
      ["Tue 07:00"],
    ],
  ])("%s", async (_, time, fields, expected) => {
    const { ben } = await learnsAt(time, fields);
    await until(ben, "07:45");
    await act(ben, "reboot");
    await until(ben, "Tue 07:00");
    expect(rang(ben)).toEqual(expected);
  });

  it("leaves the days after a kept ring alone", async () => {
    const { ben, id } = await learnsAt("07:40");
    await choose(ben, id, { skipDates: ["2027-01-12"] });
    await until(ben, "Tue 07:10");
    await choose(ben, id, { skipDates: [] });
    expect(rang(ben)).toEqual(["08:00"]);
  });

  it("is found by the sync shortly before the ring, with the app closed", async () => {
    const { ben, move } = await sharing();
    ben.kill();
    await move(8);
    await until(ben, "08:00");
    expect(rang(ben)).toEqual(["08:00"]);
  });

  it("does not ring if its time was already past for the editor", async () => {
    const { ben, id, move } = await sharing({ hour: 17 });
    await move(5);
    expect([rang(ben), nextOn(ben, id)]).toEqual([[], "Tue 05:00"]);
  });

  it("leaves me my morning when the editor is further west", async () => {
    const { anna, ben, id } = await sharing({}, newYork);
    await editAlarm(ben, id, { hour: 5, setAt: ben.wall() });
    expect(nextOn(anna, id)).toBe("07:00");
  });
});
