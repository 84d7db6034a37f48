import { deleteSound } from "../../../src/features/sounds/services/addSound";
import { usableSound } from "../../../src/features/sounds/services/library";
import { addPersonal, until } from "../../core/ringing/scene";
import { createFamily, createScene, stateOf } from "../../core/sync/scene";
import { addSoundFile, readAudioFixture } from "./support";

describe("a personal sound", () => {
  it("rings without a purchase, a network or the 30-second limit", async () => {
    const phone = await createScene().openPhone({ airplane: true });
    const soundId = await addSoundFile(
      phone,
      null,
      readAudioFixture("31s.ogg"),
    );
    await addPersonal(phone, { soundId });
    phone.reboot();
    await until(phone, "07:00:02");
    expect(phone.sounding()).toMatchObject([
      { sound: `/files/sounds/${soundId}.ogg` },
    ]);
  });

  it("is refused, and not stored, when the phone cannot decode it", async () => {
    const phone = await createScene().openPhone();
    const file = { name: "notes.mp3", bytes: Buffer.from("notes") };
    await expect(addSoundFile(phone, null, file)).rejects.toMatchObject({
      code: "sound_format",
    });
    expect(stateOf(phone).sounds).toEqual({});
    expect(phone.data.files).toEqual({});
  });

  it("has its file removed when it is deleted", async () => {
    const phone = await createScene().openPhone();
    await deleteSound(phone.core, { id: await addSoundFile(phone, null) });
    await phone.time.settle();
    expect(phone.data.files).toEqual({});
  });

  it("is replaced by the default on a shared alarm", async () => {
    const { anna, groupId } = await createFamily();
    const soundId = await addSoundFile(anna, null);
    expect(usableSound(stateOf(anna), soundId, groupId)).toBe("sunrise");
  });
});
