import { after, before, beforeEach } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import pg from "pg";

import { createScratchDatabase } from "../../../dev/server/database.ts";
import { startDevServer } from "../../../dev/server/startDevServer.ts";
import { monday } from "./inputs.ts";

export async function query(databaseUrl, text, values?) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** A server on a scratch database, for one test file. Its clock stands at `time`. */
export function withServer(options = {}) {
  let database;
  let running;
  const start = (more) =>
    startDevServer({
      databaseUrl: database.url,
      now: () => server.time,
      ...options,
      ...more,
    });
  const server = {
    url: "",
    databaseUrl: "",
    time: monday,
    query: (text, values?) => query(database.url, text, values),
    prune: () => running.prune(),
    /** Another instance on the same database, until the test ends. */
    async sibling(t, more = {}) {
      const sibling = await start(more);
      t.after(sibling.close);
      return sibling;
    },
  };
  before(async () => {
    database = await createScratchDatabase();
    running = await start({});
    Object.assign(server, { url: running.url, databaseUrl: database.url });
  });
  beforeEach(() => {
    server.time = monday;
  });
  after(async () => {
    await running?.close();
    await database?.drop();
  });
  return server;
}

export async function waitUntil(check, timeoutMs = 10_000) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const result = await check();
    if (result) return result;
    await sleep(10);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${check}`);
}

/** Locks one row of `table`, so that writes queue behind it in a known order. */
export async function lockRow(t, server, table, id) {
  const connection = new pg.Client(server.databaseUrl);
  await connection.connect();
  t.after(() => connection.end());
  await connection.query("begin");
  await connection.query(`select from ${table} where id = $1 for update`, [id]);
  const blockedSql =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  return {
    waitForBlocked: (expectedCount) =>
      waitUntil(
        async () => (await server.query(blockedSql)).length === expectedCount,
      ),
    release: () => connection.query("commit"),
  };
}
