import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createSquad } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  buildReading,
  fetchMetricHistory,
  postManualMetric,
  postReadings,
} from '../support/wellnessFactories.js';

const server = await setUpTestServer();

test('a manual value is stored under its operationId with its unit and source', async () => {
  const { athlete } = await createSquad(server);
  const operationId = randomUUID();

  const { body } = await postManualMetric(server, athlete, { operationId });

  assert.deepEqual(body.metric, {
    id: operationId,
    type: 'resting_hr',
    value: 52,
    unit: 'bpm',
    measuredAt: '2027-03-08T09:00:00.000Z',
    localDate: '2027-03-08',
    source: 'manual',
  });
});

test('a VO₂ max of 48.5 keeps its decimal', async () => {
  const { athlete } = await createSquad(server);

  const { body } = await postManualMetric(server, athlete, { type: 'vo2max', value: 48.5 });

  assert.equal(body.metric.value, 48.5);
});

const RANGES_BY_TYPE = {
  heart_rate: [25, 230],
  resting_hr: [25, 120],
  sleep_minutes: [0, 960],
  vo2max: [10, 90],
  active_energy_kcal: [0, 10000],
};

for (const [type, [min, max]] of Object.entries(RANGES_BY_TYPE)) {
  for (const value of [min, max]) {
    test(`${type} accepts ${value}`, async () => {
      const { athlete } = await createSquad(server);

      const { body } = await postManualMetric(server, athlete, { type, value });

      assert.equal(body.metric.value, value);
    });
  }

  for (const value of [min - 1, max + 1]) {
    test(`${type} refuses ${value}`, async () => {
      const { athlete } = await createSquad(server);

      const { body } = await postManualMetric(server, athlete, { type, value });

      assert.deepEqual(body.fieldErrors, { value: 'OUT_OF_RANGE' });
    });
  }
}

test('a date after the local date of occurredAt is refused', async () => {
  const { athlete } = await createSquad(server);
  const overrides = { localDate: '2027-03-08', tz: 'Pacific/Honolulu' };

  const { body } = await postManualMetric(server, athlete, overrides);

  assert.deepEqual(body.fieldErrors, { localDate: 'IN_FUTURE' });
});

test('a value for an earlier date is measured at noon of that date', async () => {
  const { athlete } = await createSquad(server);
  const overrides = { localDate: '2027-03-01', tz: 'Pacific/Auckland' };

  const { body } = await postManualMetric(server, athlete, overrides);

  assert.deepEqual(new Date(body.metric.measuredAt), new Date('2027-03-01T12:00:00+13:00'));
});

test('a repeated operation stores one value', async () => {
  const { athlete } = await createSquad(server);
  const operationId = randomUUID();
  await postManualMetric(server, athlete, { operationId });

  await postManualMetric(server, athlete, { operationId }).expect(200);

  assert.equal((await fetchMetricHistory(athlete, 'resting_hr')).length, 1);
});

test('a repeated operation does not restore a deleted value', async () => {
  const { athlete } = await createSquad(server);
  const operationId = randomUUID();
  await postManualMetric(server, athlete, { operationId });
  await athlete.api.delete(`/metrics/${operationId}`);

  const { body } = await postManualMetric(server, athlete, { operationId });

  assert.deepEqual(body, { metric: null });
});

test("an operationId that is the id of another athlete's value is refused", async () => {
  const { athletes } = await createSquad(server, { athleteCount: 2 });
  const operationId = randomUUID();
  await postManualMetric(server, athletes[0], { operationId });

  const { body } = await postManualMetric(server, athletes[1], { operationId });

  assert.deepEqual(body.fieldErrors, { operationId: 'INVALID' });
});

test('deleting a manual value keeps the other values', async () => {
  const { athlete } = await createSquad(server);
  const { body } = await postManualMetric(server, athlete, { value: 52 });
  await postManualMetric(server, athlete, { value: 60 });

  await athlete.api.delete(`/metrics/${body.metric.id}`).expect(204);

  const metrics = await fetchMetricHistory(athlete, 'resting_hr');
  assert.deepEqual(
    metrics.map(({ value }) => value),
    [60],
  );
});

test('a synced value cannot be deleted', async () => {
  const { athlete } = await createSquad(server);
  await postReadings(athlete, [buildReading(server)]);
  const [metric] = await fetchMetricHistory(athlete, 'resting_hr');

  const { body } = await athlete.api.delete(`/metrics/${metric.id}`);

  assert.equal(body.code, 'NOT_FOUND');
});
