/**
 * Changes with any restore, and needs no step from whoever restores. Restoring a dump gives the table
 * a new file; restoring files, or failing over, means a newly started PostgreSQL. A plain restart
 * changes it too, which costs each phone one snapshot.
 */
export const epochSql = `left(md5(
  pg_relation_filepath('groups') || extract(epoch from pg_postmaster_start_time())), 16)`;
