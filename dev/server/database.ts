import { randomBytes } from "node:crypto";

import pg from "pg";

const defaultUrl = "postgres://postgres:postgres@127.0.0.1:5432/postgres";

/** A PostgreSQL server, and a user who may create databases on it. */
function getAdminDatabaseUrl(): string {
  return process.env.DATABASE_URL?.trim() || defaultUrl;
}

function urlOf(database: string): string {
  return getAdminDatabaseUrl().replace(
    /^(\w+:\/\/[^/?]*)[^?]*/,
    `$1/${database}`,
  );
}

async function administer(
  run: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  let client: pg.Client | undefined;
  try {
    const connectionString = getAdminDatabaseUrl();
    if (!/^postgres(ql)?:\/\//.test(connectionString)) {
      throw new Error("the address does not start with postgres://");
    }
    client = new pg.Client({
      connectionString,
      connectionTimeoutMillis: 10_000,
    });
    await client.connect();
    await run(client);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `PostgreSQL cannot be used (${message || code}). Start it, and set DATABASE_URL to a user who may create databases, such as ${defaultUrl}`,
    );
  } finally {
    await client?.end();
  }
}

export function checkDatabase(): Promise<void> {
  return administer((client) => client.query("select"));
}

/** Creates the database if it is missing, and gives its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await administer(async (client) => {
    const found = await client.query(
      "select from pg_database where datname = $1",
      [name],
    );
    if (found.rowCount) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`,
    );
  });
  return urlOf(name);
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `social_clock_scratch_${randomBytes(6).toString("hex")}`;
  return {
    url: await ensureDatabase(name),
    drop: () =>
      administer((client) =>
        client.query(`drop database if exists ${name} with (force)`),
      ),
  };
}
