import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import path from "node:path";

import { chromiumOptions } from "../dev/chromium";
import { checkDatabase } from "../dev/server/database";

const testsIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".test.ts"))
    .map((file) => path.join(folder, file));

const suites = {
  "unit and screen": [require.resolve("jest/bin/jest")],
  server: [
    "--import=tsx",
    "--test",
    "--test-reporter=spec",
    "--test-concurrency=2",
    ...["contract/test", "server/test", "__tests__/integration"].flatMap(
      testsIn,
    ),
  ],
  Chromium: [
    require.resolve("@playwright/test/cli"),
    "test",
    "--project=checks",
  ],
};

async function main() {
  chromiumOptions();
  await checkDatabase();
  const failed = Object.entries(suites).filter(
    ([, command]) =>
      spawnSync(process.execPath, command, { stdio: "inherit" }).status !== 0,
  );
  if (failed.length > 0)
    throw new Error(
      `Failed: the ${failed.map(([name]) => name).join(", ")} tests.`,
    );
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
