import { expect, type PhonePage, test } from "./support/stage";

test.use({ beginning: "2027-01-11T13:00+01:00" });

async function addCity(phone: PhonePage, name: string) {
  await phone.getByTestId("city-add").click();
  await phone.getByTestId("city-query").fill(name);
  await phone
    .getByTestId("city-result")
    .filter({ hasText: name })
    .first()
    .click();
  await phone.getByTestId("city-search").waitFor({ state: "detached" });
}

test("cities can be searched, added and reordered offline", async ({
  stage,
}) => {
  const phone = await stage.openPhone({ airplane: true, uses24h: false });
  await phone.getByTestId("tab-WorldClock").click();
  await phone.look("world-clock-empty");

  await phone.getByRole("button", { name: "Add a city" }).click();
  await phone.getByTestId("city-query").fill("Atlantis");
  await expect(phone.getByText("No city found")).toBeVisible();
  await phone.look("city-search-empty");
  await phone.getByTestId("city-query").fill("sao");
  await expect(phone.getByTestId("city-result").first()).toContainText(
    "São Paulo",
  );
  await phone.look("city-search-results");
  await phone.getByTestId("city-result").first().click();
  for (const name of ["Kathmandu", "Chatham", "Petropavlovsk-Kamchatsky"])
    await addCity(phone, name);
  await phone.look("world-clock-full");

  await phone.getByTestId("cities-edit").click();
  await phone.getByRole("button", { name: "Move Kathmandu up" }).click();
  await expect(phone.getByTestId("city-name")).toHaveText([
    "Kathmandu",
    "São Paulo",
    "Chatham",
    "Petropavlovsk-Kamchatsky",
  ]);
  await phone.look("world-clock-editing");
});

test("a new query scrolls the results back to the first city", async ({
  stage,
}) => {
  const phone = await stage.openPhone();
  await phone.getByTestId("tab-WorldClock").click();
  await phone.getByTestId("city-add").click();
  const firstResult = phone.getByTestId("city-result").first();
  await expect(firstResult).toBeInViewport();
  await phone.getByTestId("city-results").evaluate((list) => {
    list.scrollTop = list.scrollHeight;
  });
  await expect(firstResult).not.toBeInViewport();

  await phone.getByTestId("city-query").fill("india");

  await expect(firstResult).toContainText("India");
  await expect(firstResult).toBeInViewport();
});

test("a swipe deletes a city and Undo restores it at the same index", async ({
  stage,
}) => {
  const phone = await stage.openPhone();
  await phone.getByTestId("tab-WorldClock").click();
  for (const name of ["Tokyo", "Lima"]) await addCity(phone, name);

  const { x, y, width, height } = await phone
    .getByTestId("city")
    .first()
    .boundingBox();
  await phone.mouse.move(x + width - 20, y + height / 2);
  await phone.mouse.down();
  await phone.mouse.move(x + 40, y + height / 2, { steps: 10 });
  await phone.mouse.up();
  await expect(phone.getByTestId("city-name")).toHaveText(["Lima"]);

  await phone.getByTestId("undo").click();
  await expect(phone.getByTestId("city-name")).toHaveText(["Tokyo", "Lima"]);
});
