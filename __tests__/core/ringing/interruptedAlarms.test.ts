import { defaultSound } from "../../../src/models/Sound";
import { createSharedAlarm } from "../../features/ringing/support";
import { uploadAsSupporter } from "../../features/sounds/support";
import { deleteAlarm, editAlarm, setOffline } from "../sync/scene";
import {
  act,
  armedRings,
  choose,
  rang,
  titles,
  until,
  withAlarm,
} from "./scene";

test("a snooze survives a sync that reschedules its alarm, followed by process death", async () => {
  const { anna, ben, alarmId } = await createSharedAlarm();
  ben.kill();
  await until(ben, "07:00");
  await act(ben, "press", "snooze");
  await until(ben, "07:03");
  await editAlarm(anna, alarmId, { label: "Bus" });

  await act(ben, "send", { type: "backgroundFetch" });
  await setOffline(ben);
  await until(ben, "07:05");
  ben.kill();
  await until(ben, "07:11");

  expect(rang(ben)).toEqual(["07:00", "07:10"]);
  expect(titles(ben)).toEqual(["Bus"]);
});

test("an alarm switched off after three snoozes leaves nothing scheduled", async () => {
  const { phone, id } = await withAlarm({ hour: 10 });
  const ringTimes = ["10:00", "10:10", "10:20"];
  for (const time of ringTimes) {
    await until(phone, time);
    await act(phone, "press", "snooze");
  }

  await choose(phone, id, { ringsForMe: false });
  await until(phone, "Wed 10:30");

  expect(rang(phone)).toEqual(ringTimes);
  expect(phone.armed()).toEqual([]);
});

test("an offline phone can dismiss a ringing alarm that an editor has deleted", async () => {
  const { anna, ben, alarmId } = await createSharedAlarm();
  await setOffline(ben);
  await until(ben, "07:01");
  await deleteAlarm(anna, alarmId);
  expect(ben.sounding()).toHaveLength(1);

  await act(ben, "press", "dismiss");

  expect(ben.sounding()).toEqual([]);
});

describe("an alarm with a downloaded group sound", () => {
  async function createPhoneWithDownloadedSound() {
    const { anna, ben, groupId, alarmId } = await createSharedAlarm();
    await editAlarm(anna, alarmId, {
      soundId: await uploadAsSupporter(anna, groupId),
    });
    await setOffline(ben);
    ben.kill();
    const { path } = armedRings(ben)[0].alert.sound;
    expect(ben.data.files[path]).toBeDefined();
    return { phone: ben, path };
  }

  test("rings and snoozes with the default sound after a reboot with no unlock", async () => {
    const { phone } = await createPhoneWithDownloadedSound();
    await act(phone, "reboot", { locked: true });

    await until(phone, "07:00");
    await act(phone, "press", "snooze");
    await until(phone, "07:10");

    expect(rang(phone)).toEqual(["07:00", "07:10"]);
    expect(phone.sounding()).toMatchObject([{ sound: defaultSound }]);
  });

  test("plays the default sound within 2 seconds when the cached file is corrupt", async () => {
    const { phone, path } = await createPhoneWithDownloadedSound();
    phone.data.files[path] = Buffer.from("<html>");

    await until(phone, "07:00:02");

    expect(phone.sounding()).toMatchObject([{ sound: defaultSound }]);
  });
});
