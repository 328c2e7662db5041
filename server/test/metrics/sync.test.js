import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../src/utils/time.js';
import { createSquad } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  buildReading,
  fetchBody,
  fetchMetricHistory,
  moveAthlete,
  postReadings,
} from '../support/wellnessFactories.js';

const server = await setUpTestServer();

async function fetchValues(athlete, type = 'resting_hr') {
  return (await fetchMetricHistory(athlete, type)).map(({ value }) => value);
}

function buildReadings(readingCount) {
  return Array.from({ length: readingCount }, () => buildReading(server));
}

test('a synced reading is stored with its unit and source', async () => {
  const { athlete } = await createSquad(server);

  await postReadings(athlete, [buildReading(server, { type: 'sleep_minutes', value: 425 })]);

  const [{ value, unit, source }] = await fetchMetricHistory(athlete, 'sleep_minutes');
  assert.deepEqual([value, unit, source], [425, 'min', 'health_connect']);
});

test('syncing twice stores nothing new', async () => {
  const { athlete } = await createSquad(server);
  const readings = buildReadings(2);
  await postReadings(athlete, readings);

  const { body } = await postReadings(athlete, readings);

  assert.deepEqual([body.storedCount, await fetchValues(athlete)], [0, [55, 55]]);
});

test("a watch's correction of last night's sleep replaces the value", async () => {
  const { athlete } = await createSquad(server);
  const reading = buildReading(server, { type: 'sleep_minutes', value: 400 });
  await postReadings(athlete, [reading]);

  await postReadings(athlete, [{ ...reading, value: 425 }]);

  assert.deepEqual(await fetchValues(athlete, 'sleep_minutes'), [425]);
});

test("a reading corrected after a change of club stays hidden from the new club's coach", async () => {
  const { athlete } = await createSquad(server);
  const reading = buildReading(server, { value: 55 });
  await postReadings(athlete, [reading]);
  const newSquad = await createSquad(server, { athleteCount: 0 });
  await moveAthlete(server, athlete, newSquad);

  await postReadings(athlete, [{ ...reading, value: 58 }]);

  const { items } = await fetchBody(newSquad.coach, `/athletes/${athlete.id}/metrics/resting_hr`);
  assert.deepEqual([items, await fetchValues(athlete)], [[], [58]]);
});

test('a reading that arrives a day late takes its position in the history', async () => {
  const { athlete } = await createSquad(server);
  await postReadings(athlete, [buildReading(server, { value: 55 })]);

  await postReadings(athlete, [
    buildReading(server, { value: 60, measuredAt: '2027-03-07T07:00:00Z' }),
  ]);

  assert.deepEqual(await fetchValues(athlete), [55, 60]);
});

test('of readings that share an externalId in one request, the last is stored', async () => {
  const { athlete } = await createSquad(server);
  const reading = buildReading(server, { value: 55 });

  await postReadings(athlete, [reading, { ...reading, value: 58 }]);

  assert.deepEqual(await fetchValues(athlete), [58]);
});

test('two athletes can use the same externalId', async () => {
  const { athletes } = await createSquad(server, { athleteCount: 2 });
  const reading = buildReading(server, { value: 55 });
  await postReadings(athletes[0], [reading]);

  await postReadings(athletes[1], [{ ...reading, value: 70 }]);

  assert.deepEqual(await Promise.all(athletes.map((athlete) => fetchValues(athlete))), [
    [55],
    [70],
  ]);
});

const SKIPPED_READING_CASES = {
  'an out-of-range reading': { value: 300 },
  'a total of 0 for a day without data': { type: 'active_energy_kcal', value: 0 },
  'a reading measured in the future': { measuredAt: '2027-03-08T10:00:00Z' },
  'a reading with a future date': { localDate: '2027-03-10' },
};

for (const [description, overrides] of Object.entries(SKIPPED_READING_CASES)) {
  test(`${description} is skipped without failing the request`, async () => {
    const { athlete } = await createSquad(server);
    const readings = [buildReading(server, overrides), buildReading(server)];

    const { body } = await postReadings(athlete, readings);

    assert.deepEqual(body, { storedCount: 1, skippedCount: 1 });
  });
}

test('a reading from a device clock that is a minute ahead is stored', async () => {
  const { athlete } = await createSquad(server);
  const measuredAt = addMilliseconds(server.clock.now(), MINUTE_MS);

  const { body } = await postReadings(athlete, [buildReading(server, { measuredAt })]);

  assert.equal(body.storedCount, 1);
});

test('a reading from a time zone that is already on the next date is stored', async () => {
  const { athlete } = await createSquad(server);
  server.clock.advanceTime(3 * HOUR_MS);

  const { body } = await postReadings(athlete, [buildReading(server, { localDate: '2027-03-09' })]);

  assert.equal(body.storedCount, 1);
});

test('a sync is refused and stores nothing while health sync is off', async () => {
  const { athlete } = await createSquad(server);
  await athlete.api.patch('/me').send({ healthSyncEnabled: false }).expect(200);

  const { body } = await postReadings(athlete, buildReadings(1));

  assert.deepEqual([body.code, await fetchValues(athlete)], ['HEALTH_SYNC_DISABLED', []]);
});

test('a sync without readings succeeds', async () => {
  const { athlete } = await createSquad(server);

  const { body } = await postReadings(athlete, []);

  assert.deepEqual(body, { storedCount: 0, skippedCount: 0 });
});

test('more than 500 readings are refused', async () => {
  const { athlete } = await createSquad(server);

  const { body } = await postReadings(athlete, buildReadings(501));

  assert.deepEqual(body.fieldErrors, { items: 'TOO_MANY' });
});

test('500 readings take one statement after the session lookup', async (context) => {
  const { athlete } = await createSquad(server);
  const querySpy = context.mock.method(server.pool, 'query');

  const { body } = await postReadings(athlete, buildReadings(500));

  assert.deepEqual([body.storedCount, querySpy.mock.callCount()], [500, 2]);
});
