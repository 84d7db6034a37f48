import { Kysely, Migrator, PostgresDialect, sql } from "kysely";

import { createSchema } from "./migrations/001-schema.ts";
import { createPool } from "./pool.ts";

const migrations = { "001-schema": createSchema };

/** Any other encoding would fail on the first name that it cannot represent. */
async function checkEncoding(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{
    server_encoding: string;
  }>`show server_encoding`.execute(db);
  const encoding = rows[0]?.server_encoding;
  if (encoding !== "UTF8") {
    throw new Error(
      `DATABASE_URL must name a database with the encoding UTF8, not ${encoding}`,
    );
  }
}

/** Instances may start together: Kysely lets one migrate at a time. */
export async function migrate(databaseUrl: string): Promise<void> {
  // A pool of its own, without the timeouts that suit a request.
  const pool = createPool(databaseUrl, { max: 1 });
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  try {
    await checkEncoding(db);
    const { error } = await new Migrator({
      db,
      provider: { getMigrations: async () => migrations },
    }).migrateToLatest();
    if (error) throw error;
  } finally {
    await db.destroy();
  }
}
