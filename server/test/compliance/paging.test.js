import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS } from '../../src/utils/time.js';
import { createSquad } from '../support/factories.js';
import { createBatch, listAllPages } from '../support/taskFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

/** Sends three tasks at one instant and a newer one. Returns the squad and the batch ids. */
async function createFourBatches() {
  const squad = await createSquad(server);
  const batches = await Promise.all(Array.from({ length: 3 }, () => createBatch(squad)));
  server.clock.advanceTime(DAY_MS);
  const newestBatch = await createBatch(squad);
  return { ...squad, newestId: newestBatch.id, olderIds: batches.map(({ id }) => id).sort() };
}

test("the team's pages hold each task once, newest first", async () => {
  const { coach, team, newestId, olderIds } = await createFourBatches();

  const items = await listAllPages(coach, `/teams/${team.id}/task-batches`, { limit: 2 });

  const [firstId, ...otherIds] = items.map(({ id }) => id);
  assert.deepEqual([firstId, otherIds.sort()], [newestId, olderIds]);
});

test("the pages of an athlete's history hold each task once, newest first", async () => {
  const { coach, athlete, newestId, olderIds } = await createFourBatches();

  const items = await listAllPages(coach, `/athletes/${athlete.id}/task-history`, { limit: 2 });

  const [firstId, ...otherIds] = items.map(({ batchId }) => batchId);
  assert.deepEqual([firstId, otherIds.sort()], [newestId, olderIds]);
});
