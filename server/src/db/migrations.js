import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';

/** Applies the pending migrations and returns their names. Concurrent callers wait on a lock. */
export async function runMigrations(databaseUrl) {
  const migrations = await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'schema_migrations',
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return migrations.map((migration) => migration.name);
}
