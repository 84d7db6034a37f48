import { setTimeout as sleep } from "node:timers/promises";

import type { FastifyBaseLogger } from "fastify";
import type { ClientBase } from "pg";

import { createPool } from "../database/pool.ts";
import { epochSql } from "../sync/epoch.ts";
import { channel, type Notice } from "./notices.ts";

// A connection that dies silently is replaced well within the 10 s that a "together" stop may take.
const probeMs = 2000;
const timeoutMs = 3000;
const retryMs = 250;

interface Audience {
  deliverNotice(notice: Notice): void;
  /** Notices may have been lost. It gets this connection, since the pool's may be dead as well. */
  catchUp(client: ClientBase): Promise<void>;
}

export interface Listener {
  readonly connected: boolean;
  close(): Promise<void>;
}

/** Hears every instance's notices, and reconnects until it is closed. It resolves after the first try. */
export async function listen(
  databaseUrl: string,
  audience: Audience,
  log: FastifyBaseLogger,
): Promise<Listener> {
  const pool = createPool(databaseUrl, {
    max: 1,
    application_name: "social-clock-feed",
    connectionTimeoutMillis: timeoutMs,
    query_timeout: timeoutMs,
  });
  let closed = false;
  let connected = false;
  let interruption = new AbortController();

  async function stayConnected(onListening: () => void) {
    interruption = new AbortController();
    const { signal } = interruption;
    const client = await pool.connect();
    const interrupt = (error: Error) => interruption.abort(error);
    client.on("error", interrupt);
    client.on("notification", ({ payload = "" }) => {
      try {
        audience.deliverNotice(JSON.parse(payload) as Notice);
      } catch {
        log.warn("Ignored an unreadable notice");
      }
    });
    try {
      await client.query(`listen ${channel}`);
      let known: string | undefined;
      while (!closed) {
        const { rows } = await client.query<{ epoch: string }>(
          `select ${epochSql} as epoch`,
        );
        // The connection is new, or a dump was restored under it.
        if (rows[0]?.epoch !== known) await audience.catchUp(client);
        known = rows[0]?.epoch;
        connected = true;
        onListening();
        await sleep(probeMs, undefined, { signal });
      }
    } finally {
      client.off("error", interrupt);
      client.release(true);
    }
  }

  async function run(onTried: () => void) {
    while (!closed) {
      await stayConnected(onTried).catch((error: Error) => {
        if (connected && !closed) {
          log.warn({ err: error.cause ?? error }, "The feed lost the database");
        }
      });
      connected = false;
      onTried();
      if (!closed) await sleep(retryMs * (1 + Math.random()));
    }
  }

  let running: Promise<void>;
  await new Promise<void>((resolve) => {
    running = run(resolve);
  });
  return {
    get connected() {
      return connected;
    },
    async close() {
      closed = true;
      interruption.abort();
      await running;
      await pool.end();
    },
  };
}
