import pg from "pg";

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(url: string, config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    application_name: "social-clock",
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    types,
    ...config,
  });
  // An unheard error event ends the process. The query that it fails reports it, if there is one.
  const ignore = () => {};
  pool.on("error", ignore);
  pool.on("connect", (client) => client.on("error", ignore));
  return pool;
}
