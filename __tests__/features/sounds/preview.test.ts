import { createPreview } from "../../../src/features/sounds/services/preview";
import { act, addPersonal, until } from "../../core/ringing/scene";
import { createScene } from "../../core/sync/scene";

async function createFixture() {
  const phone = await createScene().openPhone();
  return { phone, preview: createPreview(phone.core, () => undefined) };
}

describe("a sound preview", () => {
  it("plays only the latest of two quick requests", async () => {
    const { phone, preview } = await createFixture();
    await Promise.all([preview.play("harp"), preview.play("chimes")]);
    expect(phone.sounding()).toMatchObject([{ sound: "chimes", volume: 80 }]);
  });

  it("stops when the app goes to the background", async () => {
    const { phone, preview } = await createFixture();
    await preview.play("harp");
    await act(phone, "leave");
    expect(phone.sounding()).toEqual([]);
  });

  it("stops when an alarm rings", async () => {
    const { phone, preview } = await createFixture();
    await addPersonal(phone);
    await until(phone, "06:59:55");
    await preview.play("harp");
    await until(phone, "07:00:01");
    expect(phone.sounding()).toMatchObject([{ sound: "sunrise", loop: true }]);
  });
});
