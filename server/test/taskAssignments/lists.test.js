import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/time.js';
import { createSquad } from '../support/factories.js';
import {
  completeTask,
  createBatch,
  createSquadWithBatch,
  excuseAthlete,
  getOwnAssignment,
  getTimeFromNow,
  listAllPages,
  listOwnAssignments,
  removeFromTeam,
  sendCompletion,
} from '../support/taskFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const getTitles = (items) => items.map(({ title }) => title);

describe("the athlete's lists", () => {
  test('page through open tasks by deadline, those without one last', async () => {
    const squad = await createSquad(server);
    const deadlinesByTitle = {
      'No deadline 1': null,
      Tomorrow: getTimeFromNow(server, DAY_MS),
      'No deadline 2': null,
      Today: getTimeFromNow(server, HOUR_MS),
    };
    for (const [title, deadline] of Object.entries(deadlinesByTitle)) {
      await createBatch(squad, { title, deadline });
      server.clock.advanceTime(MINUTE_MS);
    }

    const items = await listAllPages(squad.athlete, '/task-assignments', {
      completed: false,
      limit: 1,
    });

    assert.deepEqual(getTitles(items), ['Today', 'Tomorrow', 'No deadline 1', 'No deadline 2']);
  });

  test('page through done and excused tasks, newest first', async () => {
    const task = await createSquadWithBatch(server, { title: 'Done last' });
    await completeTask(server, {
      ...task,
      batch: await createBatch(task, { title: 'Done first' }),
    });
    server.clock.advanceTime(MINUTE_MS);
    await excuseAthlete({ ...task, batch: await createBatch(task, { title: 'Excused' }) });
    server.clock.advanceTime(MINUTE_MS);
    await completeTask(server, task);

    const items = await listAllPages(task.athlete, '/task-assignments', {
      completed: true,
      limit: 1,
    });

    assert.deepEqual(getTitles(items), ['Done last', 'Excused', 'Done first']);
  });

  test('refuse a malformed cursor', async () => {
    const { athlete } = await createSquad(server);

    const { body } = await athlete.api.get('/task-assignments?completed=false&cursor=abc');

    assert.deepEqual(body.fieldErrors, { cursor: 'INVALID' });
  });

  test('keep the tasks of a coach who deleted their account, without the name', async () => {
    const task = await createSquadWithBatch(server);

    await task.coach.api.delete('/me').expect(204);

    assert.equal((await getOwnAssignment(task)).coachName, null);
  });
});

describe('an athlete who left the team', () => {
  test('no longer sees its open tasks', async () => {
    const task = await createSquadWithBatch(server);

    await removeFromTeam(server, task);

    assert.deepEqual(await listOwnAssignments(task.athlete, { completed: false }), []);
  });

  test('cannot complete its open tasks', async () => {
    const task = await createSquadWithBatch(server);
    await removeFromTeam(server, task);

    assert.equal((await sendCompletion(server, task)).body.code, 'NOT_FOUND');
  });

  test('keeps the completed tasks', async () => {
    const task = await createSquadWithBatch(server, { title: 'Easy spin' });
    await completeTask(server, task);

    await removeFromTeam(server, task);

    assert.deepEqual(getTitles(await listOwnAssignments(task.athlete, { completed: true })), [
      'Easy spin',
    ]);
  });
});

describe('after the team was deleted', () => {
  test('a queued completion is refused as withdrawn', async () => {
    const task = await createSquadWithBatch(server);
    await task.manager.api.delete(`/teams/${task.team.id}`).expect(204);

    assert.equal((await sendCompletion(server, task)).body.code, 'TASK_WITHDRAWN');
  });

  test("the athlete keeps completed tasks under the team's name", async () => {
    const task = await createSquadWithBatch(server);
    await completeTask(server, task);

    await task.manager.api.delete(`/teams/${task.team.id}`).expect(204);

    const [{ teamName }] = await listOwnAssignments(task.athlete, { completed: true });
    assert.equal(teamName, task.team.name);
  });
});
