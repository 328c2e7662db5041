import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR_MS, MINUTE_MS } from '../../src/utils/time.js';
import { createSquad } from '../support/factories.js';
import {
  completeTask,
  createBatch,
  createSquadWithBatch,
  getTimeFromNow,
} from '../support/taskFactories.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  ANSWERS_BY_SCORE,
  createCheckIns,
  fetchBody,
  postCheckIn,
  postManualMetric,
} from '../support/wellnessFactories.js';

const server = await setUpTestServer();

function fetchToday(athlete, tz = 'UTC') {
  return fetchBody(athlete, '/me/today', { tz });
}

test('a new athlete has no check-in, streak, task or metric', async () => {
  const { athlete } = await createSquad(server);

  const { recentDays, ...today } = await fetchToday(athlete);

  assert.deepEqual(today, {
    localDate: '2027-03-08',
    checkIn: null,
    streak: { current: 0, best: 0 },
    tasks: [],
    latestMetrics: [],
  });
});

test("today's check-in is returned as it was submitted", async () => {
  const { athlete } = await createSquad(server);
  const { body: submittedCheckIn } = await postCheckIn(server, athlete, ANSWERS_BY_SCORE[0]);

  const { checkIn } = await fetchToday(athlete);

  assert.deepEqual(checkIn, submittedCheckIn);
});

test('after local midnight the check-in is due again and the streak stands', async () => {
  const { athlete } = await createSquad(server);
  const tz = 'Europe/Berlin';
  await postCheckIn(server, athlete, { tz });
  server.clock.setTime('2027-03-09T00:00:00+01:00');

  const { localDate, checkIn, streak } = await fetchToday(athlete, tz);

  assert.deepEqual([localDate, checkIn, streak.current], ['2027-03-09', null, 1]);
});

test("today is the date in the athlete's time zone and not the club's", async () => {
  const { athlete } = await createSquad(server, { timezone: 'Europe/London' });
  const tz = 'Pacific/Honolulu';
  await postCheckIn(server, athlete, { tz });

  const { checkIn } = await fetchToday(athlete, tz);

  assert.equal(checkIn.localDate, '2027-03-07');
});

test('recent days are the seven dates that end today, with null for a missed one', async () => {
  const { athlete } = await createSquad(server);
  await createCheckIns(server, athlete, [-7, -6], ANSWERS_BY_SCORE[0]);
  await createCheckIns(server, athlete, [-1], ANSWERS_BY_SCORE[75]);

  const { recentDays } = await fetchToday(athlete);

  assert.deepEqual(recentDays, [
    { localDate: '2027-03-02', status: 'red' },
    { localDate: '2027-03-03', status: null },
    { localDate: '2027-03-04', status: null },
    { localDate: '2027-03-05', status: null },
    { localDate: '2027-03-06', status: null },
    { localDate: '2027-03-07', status: 'green' },
    { localDate: '2027-03-08', status: null },
  ]);
});

test('tasks are the open and overdue ones, by deadline', async () => {
  const squad = await createSquadWithBatch(server, { title: 'Completed' });
  await completeTask(server, squad);
  await createBatch(squad, { title: 'No deadline' });
  await createBatch(squad, { title: 'Overdue', deadline: getTimeFromNow(server, MINUTE_MS) });
  server.clock.advanceTime(HOUR_MS);

  const { tasks } = await fetchToday(squad.athlete);

  assert.deepEqual(
    tasks.map(({ title, state }) => [title, state]),
    [
      ['Overdue', 'overdue_open'],
      ['No deadline', 'open'],
    ],
  );
});

test('a nudged task names the coach and the time of the nudge', async () => {
  const { coach, athlete, batch } = await createSquadWithBatch(server);
  await coach.api.post(`/task-batches/${batch.id}/nudges`).send({}).expect(200);

  const { tasks } = await fetchToday(athlete);

  assert.deepEqual(tasks[0].nudge, {
    coachName: 'Dana Whitlock',
    sentAt: '2027-03-08T09:00:00.000Z',
  });
});

test('latest metrics hold the newest value of each type', async () => {
  const { athlete } = await createSquad(server);
  await postManualMetric(server, athlete, { type: 'resting_hr', value: 52 });
  await postManualMetric(server, athlete, {
    type: 'resting_hr',
    value: 60,
    localDate: '2027-03-07',
  });
  await postManualMetric(server, athlete, { type: 'sleep_minutes', value: 462 });

  const { latestMetrics } = await fetchToday(athlete);

  assert.deepEqual(
    latestMetrics.map(({ type, value }) => [type, value]),
    [
      ['sleep_minutes', 462],
      ['resting_hr', 52],
    ],
  );
});
