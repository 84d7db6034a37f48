import { act, addPersonal, rang, save, until } from "../ringing/scene";
import { createScene } from "../sync/scene";

/** A 07:00 alarm with a sound file, on a phone that restarted at 03:00 and has not been unlocked. */
async function createLockedPhone() {
  const phone = await createScene().openPhone();
  await until(phone, "22:00");
  const soundId = phone.core.newId();
  const fileKey = `${soundId}.wav`;
  phone.data.files[phone.core.services.files.soundPath(fileKey)] =
    Buffer.from("RIFF");
  await save(
    phone,
    ({ sounds }) =>
      (sounds[soundId] = { id: soundId, name: "Rooster", fileKey }),
  );
  phone.kill();
  await act(phone, "open");
  await addPersonal(phone, { soundId });
  phone.kill();

  await until(phone, "Tue 03:00");
  await act(phone, "reboot", { locked: true });
  await until(phone, "Tue 07:00");
  return phone;
}

describe("before the first unlock", () => {
  test("an alarm with a sound file rings on time with the default sound", async () => {
    const phone = await createLockedPhone();
    expect(phone.alerts()).toMatchObject([
      { sound: { path: expect.any(String) } },
    ]);
    expect(phone.sounding()).toMatchObject([{ sound: "sunrise" }]);
  });

  test("a snoozed alarm rings again", async () => {
    const phone = await createLockedPhone();
    await act(phone, "press", "snooze");
    await until(phone, "Tue 07:11");
    expect(rang(phone)).toEqual(["Tue 07:00", "Tue 07:10"]);
  });
});
