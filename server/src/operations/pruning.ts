import type { FastifyInstance } from "fastify";

import type { Context } from "../context.ts";
import { prune } from "../database/prune.ts";

const everyMs = 10 * 60_000;

/** Prunes until the app closes. Returns the way to prune at once. */
export function keepPruning(
  app: FastifyInstance,
  { db, now }: Context,
): () => Promise<void> {
  const stop = new AbortController();
  let running = Promise.resolve();
  function run() {
    running = running
      .then(() => prune(db, now(), stop.signal))
      .catch((error: unknown) =>
        app.log.error({ err: error }, "Pruning failed"),
      );
    return running;
  }
  const timer = setInterval(run, everyMs);
  app.addHook("preClose", async () => {
    clearInterval(timer);
    stop.abort();
    await running;
  });
  return run;
}
