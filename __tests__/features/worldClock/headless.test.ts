import { createWorld } from "../../../dev/phone/world";
import { addWorldClock } from "../../../src/features/worldClock/services/worldClocks";

jest.mock(
  "../../../src/features/worldClock/services/cities.generated.json",
  () => {
    throw new Error("cities.generated.json was loaded");
  },
);

test("a headless launch updates the widgets without loading the city list", async () => {
  const world = createWorld();
  const phone = await world.openPhone();
  await addWorldClock(phone.core, { zone: "Asia/Tokyo", cityLabel: "Tokyo" });
  phone.kill();
  phone.data.widgets = null;

  phone.send({ type: "backgroundFetch" });
  await world.time.settle();

  expect(JSON.stringify(phone.data.widgets)).toContain("Tokyo");
  expect(phone.app.crashes).toEqual([]);
});
