import {
  expectFullyVisible,
  readSeconds,
  setSmallestLayout,
} from "./support/layout";
import { expect, type PhonePage, test } from "./support/stage";

/** Opens a stopped stopwatch with 1,000 laps of 36 to 38 seconds. */
async function openWithThousandLaps(stage) {
  const phone: PhonePage = await stage.openPhone();
  await phone.device(({ core }) =>
    core.store.save(({ stopwatch }) => {
      stopwatch.laps = Array.from(
        { length: 1000 },
        (_, index) => (index + 1) * 37_130,
      );
      stopwatch.laps[997] -= 1000;
      stopwatch.accumulatedMs = 37_142_340;
    }),
  );
  await phone.getByTestId("tab-Stopwatch").click();
  return phone;
}

test("check 12: a minute in the background is counted and the laps remain", async ({
  stage,
}) => {
  const phone = await stage.openPhone();
  const digits = phone.getByTestId("stopwatch-digits");
  await phone.getByTestId("tab-Stopwatch").click();
  await expect(digits).toHaveText("00:00.00");
  await phone.look("stopwatch-empty");

  await phone.getByTestId("stopwatch-start").click();
  await stage.jumpBy(8000);
  await phone.getByTestId("stopwatch-lap").click();
  await stage.jumpBy(13_000);
  await phone.getByTestId("stopwatch-lap").click();
  await expect(phone.getByTestId("lap")).toHaveCount(2);
  const lapTexts = await phone.getByTestId("lap").allTextContents();
  const secondsBefore = await readSeconds(digits);
  const backgroundedAt = Date.now();

  await phone.device((device) => device.leave());
  await stage.jumpBy(60_000);
  await phone.getByRole("button", { name: "Stopwatch Lap 3" }).click();

  // Real time continues during the steps above, so it is subtracted from the displayed value.
  await expect
    .poll(
      async () =>
        (await readSeconds(digits)) -
        secondsBefore -
        (Date.now() - backgroundedAt) / 1000,
    )
    .toBeCloseTo(60, -1);
  await expect(phone.getByTestId("lap")).toHaveText(lapTexts);
  await phone.getByTestId("stopwatch-stop").click();
  await phone.look("stopwatch-laps");
});

test("a list of 1,000 laps mounts only the rows near the viewport", async ({
  stage,
}) => {
  const phone = await openWithThousandLaps(stage);
  const firstLap = phone.getByRole("group", { name: /^Lap 1:/ });

  await phone
    .getByTestId("laps")
    .evaluate((list) => (list.scrollTop = list.scrollHeight));
  await expect(firstLap).toBeInViewport();

  await expect.poll(() => phone.getByTestId("lap").count()).toBeLessThan(100);
});

test("digits and controls fit at 320 dp with 200% text after ten hours", async ({
  stage,
}) => {
  const phone = await openWithThousandLaps(stage);
  await expect(phone.getByTestId("stopwatch-digits")).toHaveText("10:19:02.34");
  await phone.look("stopwatch-full");

  await setSmallestLayout(phone);
  for (const part of ["digits", "resume", "reset", "share"])
    await expectFullyVisible(phone.getByTestId(`stopwatch-${part}`));
  await expectFullyVisible(
    phone.getByTestId("lap").first().getByTestId("lap-total"),
  );
});
