import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { build, mergeConfig, preview } from "vite";

import { createScratchDatabase } from "./server/database";
import { startStage } from "./stage";
import { viteConfig } from "./web/viteConfig";

/** Builds the browser's pages into a temporary folder. */
export async function buildPreview(mode: "development" | "production") {
  const folder = await mkdtemp(path.join(tmpdir(), "social-clock-"));
  // Vite reads this, not the mode, to choose React's JSX runtime.
  Object.assign(process.env, { NODE_ENV: mode });
  await build(
    mergeConfig(viteConfig(mode), {
      logLevel: "error",
      build: { outDir: folder },
    }),
  );
  return { folder, remove: () => rm(folder, { recursive: true }) };
}

/** Serves built pages, with a real server on a scratch database behind them. */
export async function servePreview(folder: string) {
  const database = await createScratchDatabase();
  const { server, plugin } = await startStage(database);
  const pages = await preview({
    configFile: false,
    logLevel: "silent",
    plugins: [plugin],
    build: { outDir: folder },
    preview: { host: "127.0.0.1", port: 0 },
  });
  return {
    url: new URL(pages.resolvedUrls?.local[0] ?? "").origin,
    async close() {
      await server?.close();
      await pages.close();
      await database.drop();
    },
  };
}
