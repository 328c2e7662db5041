import { readEnvironment, readRequiredSetting, runEntryPoint } from './config.js';
import { checkConnection } from './db/connectionCheck.js';
import { runMigrations } from './db/migrations.js';

await runEntryPoint(async () => {
  const databaseUrl = readRequiredSetting(readEnvironment(), 'DATABASE_URL');
  await checkConnection(databaseUrl);
  const names = await runMigrations(databaseUrl);
  console.log(`Applied migrations: ${names.join(', ') || 'none'}`);
});
