import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE_MS } from '../../src/utils/time.js';
import { createSquad } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  buildReading,
  fetchBody,
  getRelativeDate,
  moveAthlete,
  postManualMetric,
  postReadings,
} from '../support/wellnessFactories.js';

const server = await setUpTestServer();

async function fetchSummaries(viewer, athlete) {
  const { items } = await fetchBody(viewer, `/athletes/${athlete.id}/metrics`);
  return items;
}

/** Returns the `latest` value and the values of `days` of the athlete's only metric type. */
async function fetchValues(athlete) {
  const [{ latest, days }] = await fetchSummaries(athlete, athlete);
  return { latest: latest.value, days: days.map(({ value }) => value) };
}

function buildTimedReading(dayOffset, time, overrides) {
  const measuredAt = `${getRelativeDate(server, dayOffset)}T${time}:00Z`;
  return buildReading(server, { measuredAt, ...overrides });
}

async function createTransferredAthlete() {
  const { athlete } = await createSquad(server);
  await postManualMetric(server, athlete, { value: 52 });
  const newSquad = await createSquad(server, { athleteCount: 0 });
  await moveAthlete(server, athlete, newSquad);
  await postReadings(athlete, [buildTimedReading(-1, '07:00', { value: 60 })]);
  return { athlete, coach: newSquad.coach };
}

test('summaries list the types that have data, in display order', async () => {
  const { athlete, coach } = await createSquad(server);
  await postManualMetric(server, athlete, { type: 'vo2max', value: 48 });
  await postManualMetric(server, athlete, { type: 'sleep_minutes', value: 420 });

  const summaries = await fetchSummaries(coach, athlete);

  assert.deepEqual(
    summaries.map(({ type, days }) => [type, days]),
    [
      ['sleep_minutes', [{ localDate: '2027-03-08', value: 420 }]],
      ['vo2max', [{ localDate: '2027-03-08', value: 48 }]],
    ],
  );
});

test("a day's heart rate is the mean of its readings", async () => {
  const { athlete } = await createSquad(server);
  await postReadings(athlete, [
    buildTimedReading(0, '06:00', { type: 'heart_rate', value: 60 }),
    buildTimedReading(0, '07:00', { type: 'heart_rate', value: 75 }),
  ]);

  assert.deepEqual(await fetchValues(athlete), { latest: 75, days: [67.5] });
});

test('a later synced heart rate follows a manual one as the latest', async () => {
  const { athlete } = await createSquad(server);
  await postManualMetric(server, athlete, { type: 'heart_rate', value: 60 });
  server.clock.advanceTime(MINUTE_MS);
  await postReadings(athlete, [buildReading(server, { type: 'heart_rate', value: 80 })]);

  assert.deepEqual(await fetchValues(athlete), { latest: 80, days: [70] });
});

test("a day's resting heart rate is its latest reading", async () => {
  const { athlete } = await createSquad(server);
  await postReadings(athlete, [
    buildTimedReading(0, '08:00', { value: 54 }),
    buildTimedReading(0, '06:00', { value: 58 }),
  ]);

  assert.deepEqual(await fetchValues(athlete), { latest: 54, days: [54] });
});

test('a manual value outranks a later synced value of the same date', async () => {
  const { athlete } = await createSquad(server);
  await postReadings(athlete, [buildTimedReading(-1, '22:00', { value: 58 })]);
  await postManualMetric(server, athlete, { value: 52, localDate: getRelativeDate(server, -1) });

  assert.deepEqual(await fetchValues(athlete), { latest: 52, days: [52] });
});

test('of two manual values of a date, the one entered last counts', async () => {
  const { athlete } = await createSquad(server);
  const localDate = getRelativeDate(server, -1);
  await postManualMetric(server, athlete, {
    value: 25,
    localDate,
    occurredAt: `${localDate}T20:00:00Z`,
  });
  await postManualMetric(server, athlete, { value: 52, localDate });

  assert.deepEqual(await fetchValues(athlete), { latest: 52, days: [52] });
});

test('a manual value for an earlier date is not the latest', async () => {
  const { athlete } = await createSquad(server);
  await postReadings(athlete, [buildTimedReading(0, '06:00', { value: 58 })]);
  await postManualMetric(server, athlete, { value: 52, localDate: getRelativeDate(server, -3) });

  assert.deepEqual(await fetchValues(athlete), { latest: 58, days: [52, 58] });
});

test('daily values cover the last 90 dates', async () => {
  const { athlete } = await createSquad(server);
  await postReadings(athlete, [
    buildTimedReading(-90, '07:00', { value: 58 }),
    buildTimedReading(-89, '07:00', { value: 54 }),
  ]);

  assert.deepEqual(await fetchValues(athlete), { latest: 54, days: [54] });
});

test('a reading older than 90 days is still the latest', async () => {
  const { athlete } = await createSquad(server);
  await postReadings(athlete, [buildTimedReading(-120, '07:00', { value: 58 })]);

  assert.deepEqual(await fetchValues(athlete), { latest: 58, days: [] });
});

test('history pages hold every reading once, newest first', async () => {
  const { athlete } = await createSquad(server);
  await postReadings(athlete, [
    buildTimedReading(-1, '07:00', { value: 51 }),
    buildTimedReading(-1, '07:00', { value: 51 }),
    buildTimedReading(0, '07:00', { value: 50 }),
  ]);
  const path = `/athletes/${athlete.id}/metrics/resting_hr`;

  const firstPage = await fetchBody(athlete, path, { limit: 2 });
  const lastPage = await fetchBody(athlete, path, { limit: 2, cursor: firstPage.nextCursor });

  const items = [...firstPage.items, ...lastPage.items];
  assert.deepEqual(
    items.map(({ value }) => value),
    [50, 51, 51],
  );
  assert.equal(new Set(items.map(({ id }) => id)).size, 3);
  assert.equal(lastPage.nextCursor, undefined);
});

test("a coach's summaries leave out values recorded in another club", async () => {
  const { athlete, coach } = await createTransferredAthlete();

  const [{ latest, days }] = await fetchSummaries(coach, athlete);

  assert.deepEqual([latest.value, days.length], [60, 1]);
});

test("a coach's history leaves out values recorded in another club", async () => {
  const { athlete, coach } = await createTransferredAthlete();

  const { items } = await fetchBody(coach, `/athletes/${athlete.id}/metrics/resting_hr`);

  assert.deepEqual(
    items.map(({ value }) => value),
    [60],
  );
});

test("an athlete's own summaries include values recorded in a former club", async () => {
  const { athlete } = await createTransferredAthlete();

  assert.deepEqual(await fetchValues(athlete), { latest: 52, days: [60, 52] });
});
