import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';

import { createApp } from './app.js';
import { scheduleCleanup } from './cleanup.js';
import { systemClock } from './clock.js';
import { parseProductionConfig, readEnvironment, runEntryPoint } from './config.js';
import { checkConnection } from './db/connectionCheck.js';
import { createPool } from './db/pool.js';
import { createSmtpPushGateway } from './features/nudges/smtpPushGateway.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mailer.js';

await runEntryPoint(async () => {
  const config = parseProductionConfig(readEnvironment());
  await checkConnection(config.databaseUrl);

  const clock = systemClock;
  const logger = createLogger();
  const pool = createPool({ databaseUrl: config.databaseUrl, logger });
  const mailer = createSmtpMailer(config);
  const pushGateway = createSmtpPushGateway({ pool, clock, mailer });
  const app = createApp({ pool, clock, mailer, pushGateway, logger, config });

  const server = config.tls ? https.createServer(config.tls, app) : http.createServer(app);
  await once(server.listen(config.port), 'listening');
  const cancelCleanup = scheduleCleanup({ pool, clock, logger });
  logger.info({ port: server.address().port }, 'listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('draining requests');
  cancelCleanup();
  // close() ends idle connections only. The limit ends a busy keep-alive one after its next response.
  server.maxRequestsPerSocket = 1;
  await once(server.close(), 'close');
  await pool.end();
});
