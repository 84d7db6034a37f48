import { type Page, test as testWithoutServer } from "@playwright/test";
import { preview } from "vite";

import { startStage } from "../../dev/stage";
import { expect, test } from "./support/stage";

const viewport = { width: 1440, height: 960 };
test.use({ viewport });

const getScreen = (page: Page, name: string) =>
  page.frameLocator(`iframe[title="Phone ${name}"]`);
const getControls = (page: Page, name: string) =>
  page.getByRole("region", { name: `Phone ${name}` });

async function openWithSampleData(page: Page, url: string) {
  await page.goto(url);
  for (const name of ["A", "B"])
    await getScreen(page, name)
      .getByTestId("tab-Alarms")
      .waitFor({ timeout: 60_000 });
  await page.getByRole("button", { name: "Add sample data" }).click();
  for (const name of ["A", "B"])
    await expect(getScreen(page, name).getByTestId("alarm-list")).toContainText(
      "Morning call",
    );
}

test("the sample alarm rings on two phones side by side, and one answer stops both", async ({
  page,
  stage,
}) => {
  await openWithSampleData(page, stage.url);
  await expect(page.getByLabel("Backend")).toHaveValue("server");
  const boxA = await getControls(page, "A").boundingBox();
  const boxB = await getControls(page, "B").boundingBox();
  expect(boxB.x).toBeGreaterThan(boxA.x + boxA.width);
  await expect(
    getControls(page, "A").getByTestId("widget-nextAlarm"),
  ).toContainText("13:00");
  await expect(
    getControls(page, "B").getByTestId("widget-nextAlarm"),
  ).toContainText("7:00 AM");

  await page.getByRole("button", { name: "Jump to the next ring" }).click();
  const getUpButton = (name: string) =>
    getScreen(page, name).getByRole("button", { name: "I'm up" });
  await expect(getUpButton("B")).toBeVisible();
  await getUpButton("A").click();
  await expect(getUpButton("B")).toBeHidden();
});

testWithoutServer(
  "without a database, the page shows the cause and uses the fake backend",
  async ({ page }) => {
    const problem = "PostgreSQL cannot be used. Set DATABASE_URL.";
    const { plugin } = await startStage({ problem });
    const previewServer = await preview({
      configFile: false,
      logLevel: "silent",
      plugins: [plugin],
      build: { outDir: process.env.PREVIEW_FOLDER },
      preview: { host: "127.0.0.1", port: 0 },
    });
    try {
      await openWithSampleData(page, previewServer.resolvedUrls.local[0]);
      await expect(page.getByRole("alert")).toHaveText(
        `${problem} The phones run on the fake backend.`,
      );
      await expect(page.getByLabel("Backend")).toHaveValue("fake");
    } finally {
      await previewServer.close();
    }
  },
);
