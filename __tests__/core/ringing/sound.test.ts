import { createScene } from "../sync/scene";
import {
  act,
  addPersonal,
  save,
  startTimer,
  titles,
  until,
  withAlarm,
} from "./scene";

async function withOwnSound() {
  const phone = await createScene().openPhone();
  const id = phone.core.newId();
  const fileKey = `${id}.wav`;
  const path = phone.core.services.files.soundPath(fileKey);
  await save(
    phone,
    ({ sounds }) => (sounds[id] = { id, name: "Rooster", fileKey }),
  );
  await addPersonal(phone, { soundId: id });
  phone.kill();
  phone.data.files[path] = Buffer.from("RIFF");
  return { phone, path };
}

describe("the sound", () => {
  it("plays at the slider's volume in silent mode, with vibration", async () => {
    const { phone } = await withAlarm({ soundId: "chimes" }, { silent: true });
    await save(phone, ({ settings }) => (settings.volume = 70));
    phone.kill();
    await until(phone, "07:00");
    expect(phone.sounding()).toMatchObject([
      { sound: "chimes", volume: 70, gain: 1, loop: true },
    ]);
    expect(phone.speaker.vibrating).toBe(true);
    phone.core.ringing.answer(phone.alerts()[0].target, "dismiss");
    expect([phone.sounding(), phone.speaker.vibrating]).toEqual([[], false]);
  });

  it("rises over ten seconds when vibration is off", async () => {
    const { phone } = await withAlarm({ vibrate: false });
    const gains = [];
    for (const time of ["07:00", "07:00:05", "07:00:10"]) {
      await until(phone, time);
      gains.push(phone.sounding()[0].gain);
    }
    expect([gains, phone.speaker.vibrating]).toEqual([[0.1, 0.55, 1], false]);
  });

  it("is my own file if I chose one", async () => {
    const { phone, path } = await withOwnSound();
    await until(phone, "07:00");
    expect(phone.sounding()).toMatchObject([{ sound: path }]);
  });

  it.each([
    ["missing", null],
    ["empty", ""],
    ["corrupt", "<html>"],
  ])("is the default when the file is %s", async (_, content) => {
    const { phone, path } = await withOwnSound();
    if (content === null) delete phone.data.files[path];
    else phone.data.files[path] = Buffer.from(content);
    await until(phone, "07:00");
    expect(phone.sounding()).toMatchObject([{ sound: "sunrise" }]);
  });

  it.each([
    ["never starts", () => new Promise(() => undefined)],
    [
      "breaks off",
      (play, options, time) => {
        time.after(1000, options.onEnd);
        return play();
      },
    ],
  ])(
    "is the default within two seconds when the chosen one %s",
    async (_, misbehave) => {
      const { phone } = await withAlarm({ soundId: "harp" });
      await act(phone, "open");
      const { sound } = phone.core.services;
      const { play } = sound;
      sound.play = (source, options) =>
        source.builtin === "harp"
          ? misbehave(() => play(source, options), options, phone.time)
          : play(source, options);
      await until(phone, "07:00:02");
      expect(phone.sounding()).toMatchObject([{ sound: "sunrise" }]);
    },
  );

  it("is one for an alarm and a timer, which are answered one by one", async () => {
    const { phone } = await withAlarm();
    await until(phone, "06:50");
    await startTimer(phone, 600);
    phone.kill();
    await until(phone, "07:01");
    expect([titles(phone), phone.sounding().length]).toEqual([
      ["School", "Tea"],
      1,
    ]);
    await act(phone, "press", "dismiss");
    expect(titles(phone)).toEqual(["Tea"]);
    expect(phone.sounding()).toMatchObject([{ sound: "harp" }]);
  });
});
