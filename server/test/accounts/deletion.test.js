import assert from 'node:assert/strict';
import { test } from 'node:test';

import { queryRow } from '../../src/db/query.js';
import { postTransfer, signUp } from '../support/accountFactories.js';
import { createClub, createSquad, createUser } from '../support/factories.js';
import { getBatch, listOwnAssignments } from '../support/taskFactories.js';
import { setUpTestServer } from '../support/testServer.js';
import { fetchBody } from '../support/wellnessFactories.js';
import {
  countRowsContaining,
  createFullHistory,
  listPersonalValues,
  listTables,
} from './fullHistory.js';

const server = await setUpTestServer();

// A new table belongs either here or in createFullHistory.
const TABLES_WITHOUT_PERSONAL_DATA = [
  'clubs',
  'deletion_requests',
  'rate_limits',
  'schema_migrations',
  'teams',
];

test('the full history has rows in every table that can hold personal data', async () => {
  const { athlete, coach } = await createFullHistory(server);

  const rowCountsByTable = await countRowsContaining(
    server,
    [athlete, coach].flatMap(listPersonalValues),
  );

  const uncoveredTables = (await listTables(server)).filter((table) => !rowCountsByTable[table]);
  assert.deepEqual(uncoveredTables, TABLES_WITHOUT_PERSONAL_DATA);
});

for (const role of ['athlete', 'coach']) {
  test(`deleting the ${role} leaves only the deletion request in any table`, async () => {
    const user = (await createFullHistory(server))[role];

    await user.api.delete('/me').expect(204);

    assert.deepEqual(await countRowsContaining(server, listPersonalValues(user)), {
      deletion_requests: 1,
    });
  });

  test(`deleting the ${role} leaves a teammate's records as they were`, async () => {
    const history = await createFullHistory(server);
    const expectedExport = await fetchBody(history.teammate, '/me/export');

    await history[role].api.delete('/me').expect(204);

    assert.deepEqual(await fetchBody(history.teammate, '/me/export'), expectedExport);
  });
}

test("a deleted athlete leaves the task's totals", async () => {
  const history = await createFullHistory(server);

  await history.athlete.api.delete('/me').expect(204);

  const { done, total } = (await getBatch(history)).counts;
  assert.deepEqual({ done, total }, { done: 1, total: 1 });
});

test("a deleted coach's task keeps its totals", async () => {
  const { coach, secondCoach, batch } = await createFullHistory(server);

  await coach.api.delete('/me').expect(204);

  const { done, total } = (await getBatch({ coach: secondCoach, batch })).counts;
  assert.deepEqual({ done, total }, { done: 2, total: 2 });
});

test("a deleted coach's task stays with the athlete, without the coach's name", async () => {
  const { coach, athlete } = await createFullHistory(server);

  await coach.api.delete('/me').expect(204);

  const [assignment] = await listOwnAssignments(athlete, { completed: true });
  assert.equal(assignment.coachName, null);
});

test('deletion records the request as completed', async () => {
  const user = await createUser(server);

  await user.api.delete('/me').expect(204);

  const request = await queryRow(
    server.pool,
    'SELECT completed_at FROM deletion_requests WHERE user_id = $1',
    [user.id],
  );
  assert.deepEqual(request.completedAt, server.clock.now());
});

test('deletion signs the user out', async () => {
  const user = await createUser(server);

  await user.api.delete('/me').expect(204);

  assert.equal((await user.api.get('/me')).status, 401);
});

test('the address of a deleted account can sign up again', async () => {
  const user = await createUser(server);
  await user.api.delete('/me').expect(204);

  const newUser = await signUp(server, { email: user.email });

  assert.notEqual(newUser.id, user.id);
});

test('a manager can delete their account after transferring the role', async () => {
  const squad = await createSquad(server);
  await postTransfer(squad, squad.coach).expect(204);

  assert.equal((await squad.manager.api.delete('/me')).status, 204);
});

test('a manager can delete their account after closing the club', async () => {
  const { club, manager } = await createClub(server);
  await manager.api.delete(`/clubs/${club.id}`).expect(204);

  assert.equal((await manager.api.delete('/me')).status, 204);
});
