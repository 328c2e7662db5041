import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { deleteExpiredRecords } from '../../src/cleanup.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/time.js';
import { buildOperation } from '../support/factories.js';
import {
  completeTask,
  createBatch,
  createSquadWithBatch,
  getTimeFromNow,
  sendCompletion,
  sendUndo,
  withdrawBatch,
} from '../support/taskFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

/** Returns a task that was sent `ageMs` ago, so that its creation does not clamp `occurredAt`. */
async function createAgedTask(ageMs = DAY_MS) {
  const task = await createSquadWithBatch(server);
  server.clock.advanceTime(ageMs);
  return task;
}

describe('a replay', () => {
  test('changes nothing after the response was lost', async () => {
    const task = await createSquadWithBatch(server);
    const { operationId, occurredAt } = buildOperation(server);
    const firstResult = await completeTask(server, task, { operationId, occurredAt, effort: 3 });
    server.clock.advanceTime(HOUR_MS);

    const replayResult = await completeTask(server, task, { operationId, occurredAt, effort: 3 });

    assert.deepEqual(replayResult, firstResult);
  });

  test('of a completion that was undone leaves the task open', async () => {
    const task = await createSquadWithBatch(server);
    const operation = buildOperation(server);
    await completeTask(server, task, operation);
    await sendUndo(server, task).expect(200);

    assert.equal((await completeTask(server, task, operation)).state, 'open');
  });

  test('of an applied completion succeeds after a withdrawal', async () => {
    const task = await createSquadWithBatch(server);
    const operation = buildOperation(server);
    await completeTask(server, task, operation);
    await withdrawBatch(task);

    assert.equal((await completeTask(server, task, operation)).state, 'done');
  });

  test('of a refused operation is judged again', async () => {
    const task = await createSquadWithBatch(server);
    const operation = buildOperation(server);
    await withdrawBatch(task);
    await sendCompletion(server, task, operation).expect(409);

    assert.equal((await sendCompletion(server, task, operation)).body.code, 'TASK_WITHDRAWN');
  });

  test('that races the first attempt returns the same state', async () => {
    const task = await createSquadWithBatch(server);
    const operation = buildOperation(server);

    const results = await Promise.all(
      Array.from({ length: 5 }, () => completeTask(server, task, operation)),
    );

    assert.deepEqual(
      results.map(({ state }) => state),
      Array(5).fill('done'),
    );
  });

  test("is not confused with another user's operation id", async () => {
    const task = await createSquadWithBatch(server, { athleteCount: 2 });
    const operation = buildOperation(server);
    await completeTask(server, task, operation);

    const { state } = await completeTask(server, { ...task, athlete: task.athletes[1] }, operation);

    assert.equal(state, 'done');
  });
});

test('a completion refused as withdrawn does not block later operations', async () => {
  const task = await createSquadWithBatch(server);
  const otherBatch = await createBatch(task);
  await withdrawBatch(task);
  await sendCompletion(server, task).expect(409);

  assert.equal((await completeTask(server, { ...task, batch: otherBatch })).state, 'done');
});

describe('occurredAt', () => {
  // Each operation happened 10 minutes ago; `skewMs` is the error of the device's clock.
  for (const [description, skewMs, expectedAgeMs] of [
    ['is corrected for a clock that is 3 hours slow', -3 * HOUR_MS, 10 * MINUTE_MS],
    ['is corrected for a clock that is 3 hours fast', 3 * HOUR_MS, 10 * MINUTE_MS],
    ['is kept for a clock that is 2 minutes slow', -2 * MINUTE_MS, 12 * MINUTE_MS],
  ]) {
    test(description, async () => {
      const task = await createAgedTask();

      const { completedAt } = await completeTask(server, task, {
        occurredAt: getTimeFromNow(server, skewMs - 10 * MINUTE_MS),
        sentAt: getTimeFromNow(server, skewMs),
      });

      assert.equal(completedAt, getTimeFromNow(server, -expectedAgeMs));
    });
  }

  test('is clamped to now', async () => {
    const task = await createAgedTask();

    const { completedAt } = await completeTask(server, task, {
      occurredAt: getTimeFromNow(server, HOUR_MS),
    });

    assert.equal(completedAt, getTimeFromNow(server, 0));
  });

  test('may be exactly 30 days old', async () => {
    const task = await createAgedTask(31 * DAY_MS);

    const { body } = await sendCompletion(server, task, {
      occurredAt: getTimeFromNow(server, -30 * DAY_MS),
    });

    assert.equal(body.state, 'done');
  });

  test('is refused when older than 30 days', async () => {
    const task = await createAgedTask(31 * DAY_MS);

    const { body } = await sendCompletion(server, task, {
      occurredAt: getTimeFromNow(server, -30 * DAY_MS - 1),
    });

    assert.equal(body.code, 'OPERATION_EXPIRED');
  });
});

describe('an operation id', () => {
  async function replayAfterCleanup(ageMs) {
    const task = await createSquadWithBatch(server);
    const { operationId, occurredAt } = buildOperation(server);
    await completeTask(server, task, { operationId, occurredAt });
    server.clock.advanceTime(ageMs);
    await deleteExpiredRecords(server);
    return sendCompletion(server, task, { operationId, occurredAt });
  }

  test('is recognised for 60 days', async () => {
    assert.equal((await replayAfterCleanup(60 * DAY_MS)).body.state, 'done');
  });

  test('is deleted after 60 days, when its operation has expired', async () => {
    assert.equal((await replayAfterCleanup(60 * DAY_MS + 1)).body.code, 'OPERATION_EXPIRED');
  });
});
