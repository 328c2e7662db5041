import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DAY_MS, HOUR_MS } from '../../src/utils/time.js';
import { createMember, createSquad } from '../support/factories.js';
import {
  completeTask,
  createBatch,
  createSquadWithBatch,
  excuseAthlete,
  getBatch,
  getOwnAssignment,
  getTimeFromNow,
  removeFromTeam,
  sendNudge,
  withdrawBatch,
} from '../support/taskFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

async function createTaskInLocales(locales) {
  const squad = await createSquad(server, { athleteCount: 0 });
  const athletes = await Promise.all(
    locales.map((locale) =>
      createMember(server, squad.club, { role: 'athlete', teams: [squad.team], locale }),
    ),
  );
  return { ...squad, athletes, batch: await createBatch(squad) };
}

function toSkipped({ id, displayName }, reason) {
  return { athleteId: id, displayName, reason };
}

const getNudgedUserIds = () => server.pushGateway.nudges.flatMap(({ userIds }) => userIds);

describe('a nudge', () => {
  test('skips athletes who are done, excused or no longer in the team', async () => {
    const task = await createSquadWithBatch(server, { athleteCount: 4 });
    await completeTask(server, { ...task, athlete: task.athletes[1] });
    await excuseAthlete({ ...task, athlete: task.athletes[2] });
    await removeFromTeam(server, { ...task, athlete: task.athletes[3] });

    const { body } = await sendNudge(task);

    assert.deepEqual(body, { sentCount: 1, skipped: [] });
    assert.deepEqual(getNudgedUserIds(), [task.athlete.id]);
  });

  test('reaches an overdue athlete', async () => {
    const task = await createSquadWithBatch(server, { deadline: getTimeFromNow(server, HOUR_MS) });
    server.clock.advanceTime(DAY_MS);

    assert.equal((await sendNudge(task)).body.sentCount, 1);
  });

  test('can go to one athlete', async () => {
    const task = await createSquadWithBatch(server, { athleteCount: 2 });

    await sendNudge(task, { athleteId: task.athletes[1].id });

    assert.deepEqual(getNudgedUserIds(), [task.athletes[1].id]);
  });

  test('is refused for an athlete who did not get the task', async () => {
    const task = await createSquadWithBatch(server);
    const { athlete: outsider } = await createSquad(server);

    assert.equal((await sendNudge(task, { athleteId: outsider.id })).body.code, 'NOT_FOUND');
  });

  test('is refused for a withdrawn task', async () => {
    const task = await createSquadWithBatch(server);
    await withdrawBatch(task);

    assert.equal((await sendNudge(task)).body.code, 'TASK_WITHDRAWN');
  });

  test("names the task, the coach and the deadline in the club's time zone", async () => {
    const task = await createSquadWithBatch(server, {
      timezone: 'Europe/Berlin',
      deadline: '2027-03-09T17:00:00Z',
    });

    await sendNudge(task);

    assert.match(
      server.pushGateway.nudges[0].text,
      /^Reminder: Foam roll\nDana Whitlock asks you .*\nDeadline: Tuesday.* 18:00 /,
    );
  });

  test('calls the gateway once per language', async () => {
    await sendNudge(await createTaskInLocales(['de', 'en', 'de', 'es']));

    const calls = server.pushGateway.nudges.map(({ text, userIds }) => [
      text.split(':')[0],
      userIds.length,
    ]);
    assert.deepEqual(calls.sort(), [
      ['Erinnerung', 2],
      ['Recordatorio', 1],
      ['Reminder', 1],
    ]);
  });

  test('holds no database connection while the gateway sends', async (context) => {
    const task = await createSquadWithBatch(server);
    const send = context.mock.method(
      server.pushGateway,
      'sendNudge',
      () => server.pool.totalCount - server.pool.idleCount,
    );

    await sendNudge(task);

    assert.equal(send.mock.calls[0].result, 0);
  });

  test('is shown to the athlete and the coach', async () => {
    const task = await createSquadWithBatch(server);
    const sentAt = getTimeFromNow(server, 0);

    await sendNudge(task);

    assert.deepEqual((await getOwnAssignment(task)).nudge, { coachName: 'Dana Whitlock', sentAt });
    assert.equal((await getBatch(task)).assignments[0].nudgedAt, sentAt);
  });

  test('is not shown before the gateway has accepted it', async (context) => {
    const task = await createSquadWithBatch(server);
    const send = context.mock.method(server.pushGateway, 'sendNudge', () => getOwnAssignment(task));

    await sendNudge(task);

    assert.equal((await send.mock.calls[0].result).nudge, null);
  });

  test('disappears for the athlete once the task is done', async () => {
    const task = await createSquadWithBatch(server);
    await sendNudge(task);

    assert.equal((await completeTask(server, task)).nudge, null);
  });
});

describe('the cooldown', () => {
  test('skips and names an athlete who was nudged within the hour', async () => {
    const task = await createSquadWithBatch(server, { athleteCount: 2 });
    await sendNudge(task, { athleteId: task.athlete.id });
    server.clock.advanceTime(HOUR_MS - 1);

    const { body } = await sendNudge(task);

    assert.deepEqual(body, { sentCount: 1, skipped: [toSkipped(task.athlete, 'cooldown')] });
  });

  test('ends after an hour', async () => {
    const task = await createSquadWithBatch(server);
    await sendNudge(task);
    server.clock.advanceTime(HOUR_MS);

    assert.equal((await sendNudge(task)).body.sentCount, 1);
  });

  test('holds under parallel requests', async () => {
    const task = await createSquadWithBatch(server);

    await Promise.all(Array.from({ length: 10 }, () => sendNudge(task).expect(200)));

    assert.deepEqual(getNudgedUserIds(), [task.athlete.id]);
  });
});

describe('the daily limit', () => {
  async function nudgeNewTasks(squad, taskCount) {
    const batches = await Promise.all(Array.from({ length: taskCount }, () => createBatch(squad)));
    await Promise.all(batches.map((batch) => sendNudge({ ...squad, batch }).expect(200)));
  }

  test('skips and names an athlete with five nudges today', async () => {
    const task = await createSquadWithBatch(server);
    await nudgeNewTasks(task, 5);

    const { body } = await sendNudge(task);

    assert.deepEqual(body, { sentCount: 0, skipped: [toSkipped(task.athlete, 'daily_limit')] });
  });

  test("resets at the club's midnight", async () => {
    const task = await createSquadWithBatch(server, { timezone: 'Asia/Tokyo' });
    await nudgeNewTasks(task, 5);
    server.clock.setTime('2027-03-09T00:00:00+09:00');

    assert.equal((await sendNudge(task)).body.sentCount, 1);
  });

  test('holds under parallel requests for different tasks', async () => {
    await nudgeNewTasks(await createSquad(server), 10);

    assert.equal(getNudgedUserIds().length, 5);
  });
});

describe('a failed send', () => {
  test('answers SEND_FAILED', async () => {
    const task = await createSquadWithBatch(server);
    server.pushGateway.mode = 'refusing';

    assert.equal((await sendNudge(task)).body.code, 'SEND_FAILED');
  });

  test('starts no cooldown', async () => {
    const task = await createSquadWithBatch(server);
    server.pushGateway.mode = 'refusing';
    await sendNudge(task);
    server.pushGateway.mode = 'working';

    assert.equal((await sendNudge(task)).body.sentCount, 1);
  });

  test('in one language names only its athletes', async (context) => {
    const task = await createTaskInLocales(['de', 'en']);
    const [germanAthlete] = task.athletes;
    context.mock.method(server.pushGateway, 'sendNudge', async (userIds) => {
      if (userIds.includes(germanAthlete.id)) {
        throw new Error('The gateway refuses this call.');
      }
    });

    const { body } = await sendNudge(task);

    assert.deepEqual(body, { sentCount: 1, skipped: [toSkipped(germanAthlete, 'send_failed')] });
  });
});
