import { defineConfig } from "@playwright/test";

import { chromiumOptions } from "./dev/chromium";

export default defineConfig({
  testDir: "__tests__/e2e",
  outputDir: "dist/e2e",
  globalSetup: "./__tests__/e2e/support/buildOnce.ts",
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: 300_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 412, height: 860 },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    contextOptions: { reducedMotion: "reduce" },
  },
  // "checks" runs axe on each screen that a test passes to `look`. "screenshots" captures it at every size.
  projects: [
    { name: "checks", testIgnore: "languages.spec.ts" },
    { name: "screenshots", timeout: 900_000 },
  ],
});
