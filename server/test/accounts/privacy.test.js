import assert from 'node:assert/strict';
import { test } from 'node:test';

import { patchMembership, postTransfer } from '../support/accountFactories.js';
import { getAssignmentPath } from '../support/taskFactories.js';
import { setUpTestServer } from '../support/testServer.js';
import { countRowsContaining, createFullHistory } from './fullHistory.js';

const server = await setUpTestServer();

function listAthletePaths({ athlete }) {
  return [
    `/athletes/${athlete.id}/trends`,
    `/athletes/${athlete.id}/metrics`,
    `/athletes/${athlete.id}/metrics/resting_hr`,
  ];
}

function listCoachPaths(history) {
  const { team, batch, athlete } = history;
  return [
    ...listAthletePaths(history),
    `/athletes/${athlete.id}/task-history`,
    `/task-batches/${batch.id}`,
    `/teams/${team.id}/squad`,
    `/teams/${team.id}/task-batches`,
    `/teams/${team.id}/compliance`,
    `/teams/${team.id}/compliance.csv`,
  ];
}

/** Returns the wellness, health and task paths of `history` that answer `user` with data. */
async function listReadablePaths({ api }, history) {
  const paths = [
    ...listCoachPaths(history),
    '/me/today?tz=UTC',
    '/task-assignments?completed=true',
    getAssignmentPath(history.batch, history.athlete),
  ];
  const responses = await Promise.all(paths.map((path) => api.get(path)));
  return paths.filter((_path, index) => responses[index].ok);
}

test('a deactivated athlete can read no wellness, health or task data', async () => {
  const history = await createFullHistory(server);

  await patchMembership(history.manager, history.athlete, { state: 'deactivated' }).expect(200);

  assert.deepEqual(await listReadablePaths(history.athlete, history), []);
});

for (const [description, changes] of [
  ['deactivated', { state: 'deactivated' }],
  ['removed from the team', { teamIds: [] }],
]) {
  test(`a coach who was ${description} can read no wellness, health or task data`, async () => {
    const history = await createFullHistory(server);

    await patchMembership(history.manager, history.coach, changes).expect(200);

    assert.deepEqual(await listReadablePaths(history.coach, history), []);
  });
}

test('a manager who does not coach can read no wellness, health or task data', async () => {
  const history = await createFullHistory(server);

  assert.deepEqual(await listReadablePaths(history.manager, history), []);
});

test('a manager who is placed in the team reads what its coach reads', async () => {
  const history = await createFullHistory(server);
  const { manager, team } = history;

  await patchMembership(manager, manager, { teamIds: [team.id] }).expect(200);

  assert.deepEqual(await listReadablePaths(manager, history), listCoachPaths(history));
});

test('a coach who becomes the manager keeps reading their team', async () => {
  const history = await createFullHistory(server);

  await postTransfer(history, history.coach).expect(204);

  assert.deepEqual(await listReadablePaths(history.coach, history), listCoachPaths(history));
});

test('no table holds a session token or a magic token', async () => {
  const { athlete } = await createFullHistory(server);
  const tokens = [athlete.token, athlete.magicToken];
  const hexTokens = tokens.map((token) => Buffer.from(token).toString('hex'));

  assert.deepEqual(await countRowsContaining(server, [...tokens, ...hexTokens]), {});
});
