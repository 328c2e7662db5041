import assert from 'node:assert/strict';
import { test } from 'node:test';

import pg from 'pg';

import {
  createBatch,
  createSquadWithBatch,
  getBatch,
  sendNudge,
} from '../support/taskFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const smallTeamTask = await createSquadWithBatch(server, { athleteCount: 5 });
const largeTeamTask = await createSquadWithBatch(server, { athleteCount: 500 });

function getTeamResource({ coach, team }, resource) {
  return coach.api.get(`/teams/${team.id}/${resource}`).expect(200);
}

const REQUESTS_BY_DESCRIPTION = {
  'sending a task': createBatch,
  'reading a task': getBatch,
  nudging: (task) => sendNudge(task).expect(200),
  "listing the team's tasks": (task) => getTeamResource(task, 'task-batches'),
  'reading compliance': (task) => getTeamResource(task, 'compliance'),
  'exporting CSV': (task) => getTeamResource(task, 'compliance.csv'),
};

for (const [description, sendRequest] of Object.entries(REQUESTS_BY_DESCRIPTION)) {
  test(`${description} takes as many statements for 500 athletes as for 5`, async (context) => {
    const querySpy = context.mock.method(pg.Client.prototype, 'query');
    await sendRequest(smallTeamTask);
    const smallTeamCount = querySpy.mock.callCount();
    querySpy.mock.resetCalls();

    await sendRequest(largeTeamTask);

    assert.notEqual(smallTeamCount, 0);
    assert.equal(querySpy.mock.callCount(), smallTeamCount);
  });
}
