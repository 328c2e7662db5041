import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/time.js';
import { createMember, createSquad } from '../support/factories.js';
import {
  completeTask,
  createBatch,
  createSquadWithBatch,
  excuseAthlete,
  getAssignmentPath,
  getBatch,
  getOwnAssignment,
  getTimeFromNow,
  listOwnAssignments,
  withdrawBatch,
} from '../support/taskFactories.js';
import { setUpTestServer } from '../support/testServer.js';
import { postCheckIn } from '../support/wellnessFactories.js';

const server = await setUpTestServer();

function patchBatch({ coach, batch }, changes) {
  return coach.api.patch(`/task-batches/${batch.id}`).send(changes);
}

async function createOverdueTask(options) {
  const task = await createSquadWithBatch(server, {
    deadline: getTimeFromNow(server, HOUR_MS),
    ...options,
  });
  server.clock.advanceTime(2 * HOUR_MS);
  return task;
}

describe('editing', () => {
  test('another coach of the team can replace the content', async () => {
    const task = await createSquadWithBatch(server, { sets: 3 });
    const coach = await createMember(server, task.club, { role: 'coach', teams: [task.team] });

    await patchBatch({ ...task, coach }, { exercise: { title: 'Easy spin' } });

    const { title, sets } = await getOwnAssignment(task);
    assert.deepEqual({ title, sets }, { title: 'Easy spin', sets: null });
  });

  test('editing only the content keeps the deadline', async () => {
    const task = await createOverdueTask();

    const { body } = await patchBatch(task, { exercise: { title: 'Easy spin' } });

    assert.equal(body.deadline, task.batch.deadline);
  });

  test('a passed deadline may be sent back unchanged', async () => {
    const task = await createOverdueTask();

    const { body } = await patchBatch(task, {
      exercise: { title: 'Easy spin' },
      deadline: task.batch.deadline,
    });

    assert.equal(body.title, 'Easy spin');
  });

  test('a new deadline in the past fails the whole edit', async () => {
    const task = await createSquadWithBatch(server);

    const { body } = await patchBatch(task, {
      exercise: { title: 'Easy spin' },
      deadline: getTimeFromNow(server, -MINUTE_MS),
    });

    assert.deepEqual(body.fieldErrors, { deadline: 'IN_PAST' });
    assert.deepEqual(await getBatch(task), task.batch);
  });

  test('extending the deadline derives overdue and late again', async () => {
    const task = await createOverdueTask({ athleteCount: 2 });
    await completeTask(server, task);

    const { body } = await patchBatch(task, { deadline: getTimeFromNow(server, DAY_MS) });

    assert.deepEqual(body.counts, { done: 1, open: 1, overdue: 0, total: 2, late: 0, excused: 0 });
  });

  test('removing the deadline reopens an overdue task', async () => {
    const task = await createOverdueTask();

    await patchBatch(task, { deadline: null });

    assert.equal((await getOwnAssignment(task)).state, 'open');
  });
});

describe('withdrawing', () => {
  test("removes the task from the athlete's open list", async () => {
    const task = await createSquadWithBatch(server);
    const otherBatch = await createBatch(task);

    await withdrawBatch(task);

    const items = await listOwnAssignments(task.athlete, { completed: false });
    assert.deepEqual(
      items.map(({ batchId }) => batchId),
      [otherBatch.id],
    );
  });

  test('keeps a completion in the history, without an undo', async () => {
    const task = await createSquadWithBatch(server);
    const completion = await completeTask(server, task);

    await withdrawBatch(task);

    assert.deepEqual(await listOwnAssignments(task.athlete, { completed: true }), [
      { ...completion, undoExpiresAt: null },
    ]);
  });

  test('tells an athlete who opens the task why it is gone', async () => {
    const task = await createSquadWithBatch(server);
    await withdrawBatch(task);

    const { body } = await task.athlete.api.get(getAssignmentPath(task.batch, task.athlete));

    assert.equal(body.code, 'TASK_WITHDRAWN');
  });

  test('keeps the first time when repeated', async () => {
    const task = await createSquadWithBatch(server);
    const { withdrawnAt } = await withdrawBatch(task);
    server.clock.advanceTime(HOUR_MS);

    assert.equal((await withdrawBatch(task)).withdrawnAt, withdrawnAt);
  });

  test('ends editing', async () => {
    const task = await createSquadWithBatch(server);
    await withdrawBatch(task);

    const { body } = await patchBatch(task, { deadline: null });

    assert.equal(body.code, 'TASK_WITHDRAWN');
  });
});

describe('excusing', () => {
  test('leaves the athlete out of the total', async () => {
    const task = await createOverdueTask({ athleteCount: 2 });

    const { counts } = await excuseAthlete(task);

    assert.deepEqual(counts, { done: 0, open: 0, overdue: 1, total: 1, late: 0, excused: 1 });
  });

  test("moves the task to the athlete's done list", async () => {
    const task = await createSquadWithBatch(server);

    await excuseAthlete(task);

    const [assignment] = await listOwnAssignments(task.athlete, { completed: true });
    assert.equal(assignment.state, 'excused');
    assert.deepEqual(await listOwnAssignments(task.athlete, { completed: false }), []);
  });

  test('can be reversed', async () => {
    const task = await createOverdueTask();
    await excuseAthlete(task);

    await task.coach.api.delete(`${getAssignmentPath(task.batch, task.athlete)}/excuse`);

    assert.equal((await getOwnAssignment(task)).state, 'overdue_open');
  });

  test('is refused for a completed task', async () => {
    const task = await createSquadWithBatch(server);
    await completeTask(server, task);

    const { body } = await task.coach.api.put(
      `${getAssignmentPath(task.batch, task.athlete)}/excuse`,
    );

    assert.equal(body.code, 'TASK_ALREADY_DONE');
  });
});

describe("the coach's view of a task", () => {
  test('averages the reported efforts', async () => {
    const task = await createSquadWithBatch(server, { athleteCount: 3 });
    await completeTask(server, { ...task, athlete: task.athletes[0] }, { effort: 2 });
    await completeTask(server, { ...task, athlete: task.athletes[1] }, { effort: 5 });
    await completeTask(server, { ...task, athlete: task.athletes[2] });

    assert.equal((await getBatch(task)).averageEffort, 3.5);
  });

  test("shows the wellness status of today's check-in", async () => {
    const task = await createSquadWithBatch(server, { athleteCount: 2 });
    await postCheckIn(server, task.athlete).expect(200);

    const { assignments } = await getBatch(task);

    assert.deepEqual(
      assignments.map(({ wellnessStatus }) => wellnessStatus),
      ['green', null],
    );
  });

  test("dates the wellness statuses in the club's time zone", async () => {
    const task = await createSquadWithBatch(server, { timezone: 'Asia/Tokyo' });
    server.clock.setTime('2027-03-09T00:00:00+09:00');

    assert.equal((await getBatch(task)).localDate, '2027-03-09');
  });

  test("drops the wellness status at the club's midnight", async () => {
    const task = await createSquadWithBatch(server, { timezone: 'Asia/Tokyo' });
    await postCheckIn(server, task.athlete, { tz: 'Asia/Tokyo' }).expect(200);
    server.clock.setTime('2027-03-09T00:00:00+09:00');

    assert.equal((await getBatch(task)).assignments[0].wellnessStatus, null);
  });

  test('hides a check-in that was recorded in another club', async () => {
    const task = await createSquadWithBatch(server);
    const { club: otherClub } = await createSquad(server);
    await postCheckIn(server, task.athlete).expect(200);
    await server.pool.query('UPDATE check_ins SET club_id = $2 WHERE athlete_id = $1', [
      task.athlete.id,
      otherClub.id,
    ]);

    assert.equal((await getBatch(task)).assignments[0].wellnessStatus, null);
  });
});
