import { Refusal } from "@social-clock/contract";
import type { FastifyInstance } from "fastify";
import { sql } from "kysely";

import type { Database } from "../database/tables.ts";
import type { FeedStatus } from "../feed/serveFeed.ts";

export function serveHealth(
  app: FastifyInstance,
  db: Database,
  feed: FeedStatus,
): void {
  app.get("/health", async () => ({ status: "ok" }));
  app.get("/ready", async () => {
    await sql`select`.execute(db);
    if (!feed.connected())
      throw new Refusal("unavailable", "The feed is reconnecting.");
    return { status: "ok" };
  });
}
