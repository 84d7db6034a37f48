import { text } from "node:stream/consumers";

import type { Plugin, PreviewServer, ViteDevServer } from "vite";

import { startDevServer } from "./server/startDevServer";
import { apiPath, type DevStatus, statusPath, timePath } from "./web/devApi";

/** The real server on a clock that the page can move, and the Vite plugin that leads the page to it. */
export async function startStage(
  database: { url: string } | { problem: string },
) {
  let lead = 0;
  const server =
    "url" in database
      ? await startDevServer({
          databaseUrl: database.url,
          now: () => Date.now() + lead,
        })
      : null;
  const status: DevStatus = {
    problem: "problem" in database ? database.problem : null,
  };
  const proxy = server
    ? {
        [apiPath]: {
          target: server.url,
          ws: true,
          rewrite: (path: string) => path.slice(apiPath.length),
        },
      }
    : undefined;

  function serve({ middlewares }: ViteDevServer | PreviewServer) {
    middlewares.use(statusPath, (_request, reply) =>
      reply.end(JSON.stringify(status)),
    );
    middlewares.use(timePath, async (request, reply) => {
      lead = Math.round(Number(await text(request))) || 0;
      reply.end();
    });
  }

  const plugin: Plugin = {
    name: "stage",
    config: () => ({ server: { proxy }, preview: { proxy } }),
    configureServer: serve,
    configurePreviewServer: serve,
  };
  return { server, plugin };
}
