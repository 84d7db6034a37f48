import { describeImport } from "../../../src/features/profile/services/consequences";
import {
  act,
  addPersonal,
  dismissEverything,
  editPersonal,
  rang,
  until,
} from "../../core/ringing/scene";
import {
  addAlarm,
  createFamily,
  createScene,
  setOffline,
  stateOf,
} from "../../core/sync/scene";
import { exportText, importFile } from "./support";

/** `backup` is the phone's own export, with one alarm at 07:00. */
async function createFixture(alarmFields) {
  const scene = createScene();
  const phone = await scene.openPhone();
  const alarmId = await addPersonal(phone, alarmFields);
  return { scene, phone, alarmId, backup: await exportText(phone) };
}

const daily = {};
const oneOff = { repeatDays: [] };

describe("importing a backup of an alarm that was later moved to 20:00", () => {
  it.each([
    ["a daily alarm", "07:10", daily, ["Tue 07:00"]],
    ["a daily alarm", "12:00", daily, ["Tue 07:00"]],
    ["a one-off", "06:45", oneOff, ["07:00"]],
    ["a one-off", "12:00", oneOff, []],
  ])(
    "rings %s, imported at %s, only at the backup's time",
    async (_, importTime, alarmFields, expectedRings) => {
      const { phone, alarmId, backup } = await createFixture(alarmFields);
      await until(phone, "06:30");
      await editPersonal(phone, alarmId, { hour: 20, setAt: phone.wall() });
      dismissEverything(phone);
      await until(phone, importTime);
      await importFile(phone, backup);
      await until(phone, "Tue 08:00");
      expect(rang(phone)).toEqual(expectedRings);
    },
  );
});

describe("an import", () => {
  it("does not ring a one-off that passed minutes earlier on another phone", async () => {
    const { scene, phone, backup } = await createFixture(oneOff);
    phone.powerOff();
    await until(phone, "07:10");
    const target = await scene.openPhone();
    await importFile(target, backup);
    expect(rang(target)).toEqual([]);
  });

  it.each([
    ["daily alarm", daily],
    ["one-off", oneOff],
  ])("keeps the snooze of an unchanged %s", async (_, alarmFields) => {
    const { phone, backup } = await createFixture(alarmFields);
    await until(phone, "07:01");
    await act(phone, "press", "snooze");
    await importFile(phone, backup);
    await until(phone, "07:12");
    expect(rang(phone)).toEqual(["07:00", "07:11"]);
  });

  it("stops a ringing alarm that the file does not contain", async () => {
    const { scene, phone } = await createFixture(daily);
    const text = await exportText(await scene.openPhone());
    await until(phone, "07:01");
    expect(phone.sounding()).toHaveLength(1);
    await importFile(phone, text);
    expect(phone.sounding()).toEqual([]);
  });
});

describe("the import confirmation, with a queued edit", () => {
  async function describeImportOf(exporterName) {
    const family = await createFamily();
    const { ben, groupId } = family;
    const file = JSON.parse(await exportText(family[exporterName]));
    await setOffline(ben);
    await addAlarm(ben, groupId);
    return describeImport(ben.core.i18n.t, stateOf(ben), file);
  }

  it("warns that another profile's file discards it", async () => {
    expect(await describeImportOf("anna")).toContain(
      "1 change hasn't reached your groups yet and will be lost",
    );
  });

  it("does not warn for the present profile's file, which keeps it", async () => {
    expect(await describeImportOf("ben")).not.toContain("will be lost");
  });
});
