import { once } from 'node:events';

import supertest from 'supertest';

import { startDevServer } from '../../dev/devServer.js';
import { createFakePushGateway } from '../../dev/fakePushGateway.js';
import { createPool } from '../../src/db/pool.js';
import { createLogger } from '../../src/logger.js';
import { createTestClock, TEST_START_TIME } from './testClock.js';
import { createTestDatabase } from './testDatabase.js';

function createRecordingMailer() {
  const messages = [];
  return { messages, sendMail: async (message) => messages.push(message) };
}

/**
 * Starts the API on a new database, with responses validated against openapi.yaml. `overrides`
 * replace dependencies of `createApp`.
 */
export async function startTestServer(overrides) {
  const database = await createTestDatabase();
  const logger = createLogger({ level: 'error' });
  const pool = createPool({ databaseUrl: database.databaseUrl, logger });
  const clock = createTestClock();
  const mailer = createRecordingMailer();
  const pushGateway = createFakePushGateway();
  const { server, url } = await startDevServer({
    host: '127.0.0.1',
    port: 0,
    config: { validateResponses: true },
    pool,
    clock,
    mailer,
    pushGateway,
    logger,
    ...overrides,
  });

  return {
    url,
    databaseUrl: database.databaseUrl,
    pool,
    clock,
    mailer,
    pushGateway,
    /** A supertest agent that sends `token`, or no credentials without one. */
    createClient(token) {
      const agent = supertest.agent(url);
      return token ? agent.auth(token, { type: 'bearer' }) : agent;
    },
    resetFakes() {
      clock.setTime(TEST_START_TIME);
      mailer.messages.length = 0;
      pushGateway.nudges.length = 0;
      pushGateway.mode = 'working';
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
      await pool.end();
      await database.drop();
    },
  };
}
