import { Kysely, Migrator, PostgresDialect } from "kysely";

import { createSchema } from "./migrations/001-schema.ts";
import { createPool } from "./pool.ts";

const migrations = { "001-schema": createSchema };

/** Instances may start together: Kysely lets one migrate at a time. */
export async function migrate(databaseUrl: string): Promise<void> {
  // A pool of its own, without the timeouts that suit a request.
  const pool = createPool(databaseUrl, { max: 1 });
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  try {
    const { error } = await new Migrator({
      db,
      provider: { getMigrations: async () => migrations },
    }).migrateToLatest();
    if (error) throw error;
  } finally {
    await db.destroy();
  }
}
