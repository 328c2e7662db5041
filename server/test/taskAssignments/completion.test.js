import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DAY_MS } from '../../src/utils/time.js';
import {
  completeTask,
  createSquadWithBatch,
  excuseAthlete,
  getBatch,
  getOwnAssignment,
  sendCompletion,
  sendUndo,
  withdrawBatch,
} from '../support/taskFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const getTodayAt = (time) => `2027-03-08T${time}:00.000Z`;
const DEADLINE = getTodayAt('18:00');

function createTask(options) {
  return createSquadWithBatch(server, { deadline: DEADLINE, ...options });
}

async function createCompletedTask(time, options) {
  const task = await createTask(options);
  server.clock.setTime(getTodayAt(time));
  await completeTask(server, task, { effort: 3, comment: 'Tight calf' });
  return task;
}

describe('an open task', () => {
  test('is not overdue at the deadline', async () => {
    const task = await createTask();
    server.clock.setTime(DEADLINE);

    assert.equal((await getOwnAssignment(task)).state, 'open');
  });

  test('is overdue just after the deadline', async () => {
    const task = await createTask();
    server.clock.setTime(Date.parse(DEADLINE) + 1);

    assert.equal((await getOwnAssignment(task)).state, 'overdue_open');
  });

  test('is never overdue without a deadline', async () => {
    const task = await createTask({ deadline: null });
    server.clock.advanceTime(80 * DAY_MS);

    assert.equal((await getOwnAssignment(task)).state, 'open');
  });
});

describe('a completion', () => {
  test('shows the coach its time, effort and comment', async () => {
    const task = await createCompletedTask('17:00');

    const [{ state, completedAt, effort, comment }] = (await getBatch(task)).assignments;

    assert.deepEqual(
      { state, completedAt, effort, comment },
      { state: 'done', completedAt: getTodayAt('17:00'), effort: 3, comment: 'Tight calf' },
    );
  });

  test('stores a blank comment as none', async () => {
    const { comment } = await completeTask(server, await createTask(), { comment: '  ' });

    assert.equal(comment, null);
  });

  test('is on time exactly at the deadline', async () => {
    const task = await createCompletedTask('18:00');

    assert.equal((await getOwnAssignment(task)).isLate, false);
  });

  test('is late after the deadline', async () => {
    const task = await createCompletedTask('18:01');

    assert.equal((await getOwnAssignment(task)).isLate, true);
  });

  test('made offline at 17:55 for an 18:00 deadline and sent at 19:00 is on time', async () => {
    const task = await createTask();
    server.clock.setTime(getTodayAt('19:00'));

    const { completedAt, isLate } = await completeTask(server, task, {
      occurredAt: getTodayAt('17:55'),
    });

    assert.deepEqual({ completedAt, isLate }, { completedAt: getTodayAt('17:55'), isLate: false });
  });

  test("is dated no earlier than the task's creation", async () => {
    const task = await createTask();

    const { completedAt } = await completeTask(server, task, { occurredAt: getTodayAt('08:00') });

    assert.equal(completedAt, task.batch.createdAt);
  });

  test('of a task that is already done keeps the first completion', async () => {
    const task = await createCompletedTask('17:00');
    const firstCompletion = await getOwnAssignment(task);
    server.clock.setTime(getTodayAt('19:00'));

    assert.deepEqual(await completeTask(server, task, { effort: 5 }), firstCompletion);
  });

  test('overrides an excuse', async () => {
    const task = await createTask();
    await excuseAthlete(task);

    assert.equal((await completeTask(server, task)).state, 'done');
  });

  test('is refused when the task was withdrawn while it was queued', async () => {
    const task = await createTask();
    server.clock.setTime(getTodayAt('12:00'));
    await withdrawBatch(task);

    const { body } = await sendCompletion(server, task, { occurredAt: getTodayAt('11:00') });

    assert.equal(body.code, 'TASK_WITHDRAWN');
  });
});

describe('an undo', () => {
  test('works at 17:30 for a task done at 17:00 and due at 18:00', async () => {
    const task = await createCompletedTask('17:00');
    server.clock.setTime(getTodayAt('17:30'));

    assert.equal((await sendUndo(server, task)).body.state, 'open');
  });

  test('is refused at 18:01 for a task done at 17:00 and due at 18:00', async () => {
    const task = await createCompletedTask('17:00');
    server.clock.setTime(getTodayAt('18:01'));

    assert.equal((await sendUndo(server, task)).body.code, 'UNDO_EXPIRED');
  });

  test('made offline before the deadline works when it is sent after it', async () => {
    const task = await createCompletedTask('17:00');
    server.clock.setTime(getTodayAt('19:00'));

    const { body } = await sendUndo(server, task, { occurredAt: getTodayAt('17:30') });

    assert.equal(body.state, 'overdue_open');
  });

  test('of a late completion works for 24 hours, back to overdue', async () => {
    const task = await createCompletedTask('19:00');
    server.clock.advanceTime(DAY_MS - 1);

    assert.equal((await sendUndo(server, task)).body.state, 'overdue_open');
  });

  test('is refused after 24 hours', async () => {
    const task = await createCompletedTask('19:00');
    server.clock.advanceTime(DAY_MS);

    assert.equal((await sendUndo(server, task)).body.code, 'UNDO_EXPIRED');
  });

  test('clears the effort and the comment', async () => {
    const task = await createCompletedTask('17:00');

    const { effort, comment } = (await sendUndo(server, task)).body;

    assert.deepEqual({ effort, comment }, { effort: null, comment: null });
  });

  test('restores the excuse that the completion overrode', async () => {
    const task = await createTask();
    await excuseAthlete(task);
    await completeTask(server, task);

    assert.equal((await sendUndo(server, task)).body.state, 'excused');
  });

  test('is refused once the task is withdrawn', async () => {
    const task = await createCompletedTask('17:00');
    await withdrawBatch(task);

    assert.equal((await sendUndo(server, task)).body.code, 'TASK_WITHDRAWN');
  });
});

describe('undoExpiresAt', () => {
  test('is the deadline when that comes within 24 hours', async () => {
    const task = await createCompletedTask('17:00');

    assert.equal((await getOwnAssignment(task)).undoExpiresAt, DEADLINE);
  });

  for (const [description, deadline] of [
    ['no deadline', null],
    ['a distant deadline', '2027-03-20T18:00:00.000Z'],
    ['a late completion', getTodayAt('12:00')],
  ]) {
    test(`is 24 hours after the completion for ${description}`, async () => {
      const task = await createCompletedTask('17:00', { deadline });

      assert.equal((await getOwnAssignment(task)).undoExpiresAt, '2027-03-09T17:00:00.000Z');
    });
  }
});

describe('in a conflict', () => {
  test('a completion loses to a later undo that arrived first', async () => {
    const task = await createTask();
    server.clock.setTime(getTodayAt('12:00'));
    await sendUndo(server, task).expect(200);

    const { state } = await completeTask(server, task, { occurredAt: getTodayAt('11:00') });

    assert.equal(state, 'open');
  });

  test('an undo loses to a later completion that arrived first', async () => {
    const task = await createCompletedTask('10:00');
    server.clock.setTime(getTodayAt('12:00'));
    await completeTask(server, task);

    const { body } = await sendUndo(server, task, { occurredAt: getTodayAt('11:00') });

    assert.equal(body.state, 'done');
  });

  test("an undo wins over its completion when a slow clock dates both before the task's creation", async () => {
    const task = await createTask();
    await completeTask(server, task, { occurredAt: getTodayAt('08:58') });

    const { body } = await sendUndo(server, task, { occurredAt: getTodayAt('08:59') });

    assert.equal(body.state, 'open');
  });
});
