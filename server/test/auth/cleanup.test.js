import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { deleteExpiredRecords } from '../../src/cleanup.js';
import { DAY_MS, MINUTE_MS } from '../../src/utils/time.js';
import { generateEmail, postJoin, requestMagicToken } from '../support/accountFactories.js';
import { createSquad, createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { postCheckIn } from '../support/wellnessFactories.js';

const server = await setUpTestServer();

// The rate limiter stamps its rows with the system time.
beforeEach(() => server.clock.setTime(Date.now()));

async function countRowsAfterCleanup(table, elapsedMs) {
  server.clock.advanceTime(elapsedMs);
  await deleteExpiredRecords(server);
  return (await server.pool.query(`SELECT FROM ${table}`)).rowCount;
}

const CASES = [
  { table: 'sessions', lifetimeMs: 90 * DAY_MS, createRow: () => createUser(server) },
  {
    table: 'magic_links',
    lifetimeMs: 15 * MINUTE_MS,
    createRow: () => requestMagicToken(server, generateEmail()),
  },
  {
    table: 'rate_limits',
    lifetimeMs: 10 * MINUTE_MS,
    createRow: () => requestMagicToken(server, generateEmail()),
  },
  {
    table: 'join_failures',
    lifetimeMs: 20 * MINUTE_MS,
    createRow: async () => postJoin(await createUser(server), '22222222'),
  },
  {
    table: 'operations',
    lifetimeMs: 60 * DAY_MS,
    createRow: async () => postCheckIn(server, (await createSquad(server)).athlete),
  },
];

for (const { table, lifetimeMs, createRow } of CASES) {
  test(`cleanup keeps unexpired ${table}`, async () => {
    await createRow();

    assert.notEqual(await countRowsAfterCleanup(table, lifetimeMs - MINUTE_MS), 0);
  });

  test(`cleanup deletes expired ${table}`, async () => {
    await createRow();

    assert.equal(await countRowsAfterCleanup(table, lifetimeMs + MINUTE_MS), 0);
  });
}
