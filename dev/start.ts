import { createServer, mergeConfig } from "vite";

import { ensureDatabase } from "./server/database";
import { startStage } from "./stage";
import { createDevLogger } from "./web/devLogger";
import { viteConfig } from "./web/viteConfig";

async function main() {
  const database = await ensureDatabase("social_clock_dev").then(
    (url) => ({ url }),
    (error: Error) => ({ problem: error.message }),
  );
  const { server, plugin } = await startStage(database);
  const vite = await createServer(
    mergeConfig(viteConfig("development"), {
      plugins: [plugin],
      customLogger: createDevLogger(),
    }),
  );
  await vite.listen();

  if ("problem" in database)
    console.warn(`${database.problem}\nThe phones run on the fake backend.`);
  if (server) console.log(`Server: ${server.url}`);
  console.log(`Phones: ${vite.resolvedUrls?.local[0]}`);
}

main();
