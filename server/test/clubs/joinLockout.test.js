import assert from 'node:assert/strict';
import { test } from 'node:test';

import { deleteExpiredRecords } from '../../src/cleanup.js';
import { MINUTE_MS } from '../../src/utils/time.js';
import { collectStatuses, postJoin } from '../support/accountFactories.js';
import { overlapWrites } from '../support/concurrency.js';
import { createClub, createUser } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const { club } = await createClub(server);
const WRONG_CODE = '22222222';

function sendWrongCodes(user, count) {
  return collectStatuses(Array.from({ length: count }, () => postJoin(user, WRONG_CODE)));
}

async function createUserWithFailures(failureCount) {
  const user = await createUser(server);
  await sendWrongCodes(user, failureCount);
  return user;
}

test('the fifth wrong code itself answers JOIN_LOCKED with Retry-After', async () => {
  const user = await createUserWithFailures(4);

  const { body, headers } = await postJoin(user, WRONG_CODE).expect(429);

  assert.deepEqual([body.code, headers['retry-after']], ['JOIN_LOCKED', '600']);
});

test('a valid code is refused during the lockout, with the time left', async () => {
  const user = await createUserWithFailures(5);
  server.clock.advanceTime(4 * MINUTE_MS);

  const { body } = await postJoin(user, club.joinCode).expect(429);

  assert.equal(body.retryAfterSec, 360);
});

test('the lockout ends after 10 minutes, whatever was tried meanwhile', async () => {
  const user = await createUserWithFailures(5);
  server.clock.advanceTime(9 * MINUTE_MS);
  await sendWrongCodes(user, 5);

  server.clock.advanceTime(MINUTE_MS);

  assert.equal((await postJoin(user, club.joinCode)).status, 201);
});

test('a user has five new attempts after a lockout', async () => {
  const user = await createUserWithFailures(5);

  server.clock.advanceTime(10 * MINUTE_MS);

  assert.deepEqual(await sendWrongCodes(user, 5), [404, 404, 404, 404, 429]);
});

test('failures older than 10 minutes do not count', async () => {
  const user = await createUserWithFailures(4);

  server.clock.advanceTime(10 * MINUTE_MS);

  assert.equal((await postJoin(user, WRONG_CODE)).status, 404);
});

test('cleanup does not shorten a lockout', async () => {
  const user = await createUserWithFailures(4);
  server.clock.advanceTime(9 * MINUTE_MS);
  await sendWrongCodes(user, 1);
  server.clock.advanceTime(9 * MINUTE_MS);

  await deleteExpiredRecords(server);

  assert.equal((await postJoin(user, club.joinCode)).status, 429);
});

test("one user's lockout does not affect another", async () => {
  await createUserWithFailures(5);

  assert.equal((await postJoin(await createUser(server), club.joinCode)).status, 201);
});

test('twenty parallel wrong codes get five lookups', async () => {
  const user = await createUser(server);

  await overlapWrites(server, { table: 'join_failures', overlapCount: 6 }, () =>
    sendWrongCodes(user, 20),
  );

  // Each lookup of a wrong code records one failure.
  const { rowCount } = await server.pool.query('SELECT FROM join_failures WHERE user_id = $1', [
    user.id,
  ]);
  assert.equal(rowCount, 5);
});

test('the lockout survives a server restart', async (context) => {
  const { token } = await createUserWithFailures(5);
  const restartedServer = await startTestServer({ pool: server.pool });
  context.after(() => restartedServer.stop());

  const { body } = await postJoin({ api: restartedServer.createClient(token) }, club.joinCode);

  assert.equal(body.code, 'JOIN_LOCKED');
});
