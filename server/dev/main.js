import { systemClock } from '../src/clock.js';
import { readEnvironment, runEntryPoint } from '../src/config.js';
import { runMigrations } from '../src/db/migrations.js';
import { createPool } from '../src/db/pool.js';
import { createLogger } from '../src/logger.js';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './database.js';
import { startDevServer } from './devServer.js';
import { createFakePushGateway } from './fakePushGateway.js';
import { DEMO_LOGINS, DEMO_PASSWORD, seedDemoClubOnce } from './seed/index.js';

const DEFAULT_PORT = 4000;

const consoleMailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\nE-mail to ${to}: ${subject}\n${text}\n`);
  },
};

function printInstructions(apiUrl) {
  console.log(`\nAPI:     ${apiUrl}\nPreview: http://localhost:8081\n`);
  console.log(`Test logins, all with the password "${DEMO_PASSWORD}":`);
  for (const [role, email] of Object.entries(DEMO_LOGINS)) {
    console.log(`  ${role.padEnd(8)} ${email}`);
  }
}

await runEntryPoint(async () => {
  const environment = readEnvironment();
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(new URL(databaseUrl).pathname.slice(1));
  await runMigrations(databaseUrl);

  const logger = createLogger({ level: 'warn' });
  const pool = createPool({ databaseUrl, logger });
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  await seedDemoClubOnce(pool, { now: systemClock.now(), timeZone });

  const { url } = await startDevServer({
    host: environment.DEV_HOST ?? 'localhost',
    port: Number(environment.PORT ?? DEFAULT_PORT),
    pool,
    logger,
    clock: systemClock,
    mailer: consoleMailer,
    pushGateway: createFakePushGateway({ mode: environment.PUSH_GATEWAY_MODE }),
  });
  printInstructions(url);
});
