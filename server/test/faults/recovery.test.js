import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import supertest from 'supertest';

import { runInTransaction } from '../../src/db/transaction.js';
import { generateEmail } from '../support/accountFactories.js';
import { waitForBlockedQueries } from '../support/concurrency.js';
import { createSquad } from '../support/factories.js';
import { buildEnvironment, startServerProcess } from '../support/serverProcess.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { setUpTestServer } from '../support/testServer.js';
import { postCheckIn } from '../support/wellnessFactories.js';

const server = await setUpTestServer();
const smtp = await startSmtpServer();
const environment = buildEnvironment({ DATABASE_URL: server.databaseUrl, SMTP_URL: smtp.url });

beforeEach(() => server.clock.setTime(new Date()));
after(() => smtp.stop());

async function waitUntilRefused(url) {
  const signal = AbortSignal.timeout(10_000);
  const isAnswering = () =>
    supertest(url)
      .get('/health')
      .then(
        () => true,
        () => false,
      );
  while (await isAnswering()) {
    await setTimeout(10, undefined, { signal });
  }
}

test('SIGTERM lets a running request finish before the process exits', async () => {
  const { athlete } = await createSquad(server);
  const { url, stop } = await startServerProcess(environment);
  const api = supertest.agent(url).auth(athlete.token, { type: 'bearer' });

  const { response, exit } = await runInTransaction(server.pool, async (client) => {
    await client.query('LOCK TABLE check_ins IN SHARE MODE');
    const blockedResponse = Promise.resolve(postCheckIn(server, { api }));
    await waitForBlockedQueries(client, 1);
    const pendingExit = stop('SIGTERM');
    await waitUntilRefused(url);
    return { response: blockedResponse, exit: pendingExit };
  });

  assert.deepEqual(
    { status: (await response).status, exitCode: await exit },
    { status: 200, exitCode: 0 },
  );
});

test('the server sends e-mail again once SMTP stops refusing', async (context) => {
  const { url, stop } = await startServerProcess(environment);
  context.after(() => stop());
  const email = generateEmail();
  smtp.isRefusing = true;
  await supertest(url).post('/auth/magic').send({ email }).expect(502);
  smtp.isRefusing = false;

  await supertest(url).post('/auth/magic').send({ email }).expect(204);

  assert.deepEqual(smtp.messages.at(-1).recipients, [email]);
});
