import { randomUUID } from 'node:crypto';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/database.js';
import { runMigrations } from '../../src/db/migrations.js';

/** Creates a migrated database on the server of DATABASE_URL. */
export async function createTestDatabase() {
  const name = `fettle_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabaseIfMissing(name);
  const databaseUrl = getDatabaseUrl(name);
  await runMigrations(databaseUrl);
  return { databaseUrl, drop: () => dropDatabase(name) };
}
