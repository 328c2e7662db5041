import assert from 'node:assert/strict';
import { test } from 'node:test';

import { computeBaseline, isBelowBaseline } from '../../src/features/checkIns/baseline.js';
import { addMilliseconds, DAY_MS } from '../../src/utils/time.js';
import { createSquad } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  ANSWERS_BY_SCORE,
  createCheckIns,
  fetchTrends,
  listPrecedingDays,
  postCheckIn,
} from '../support/wellnessFactories.js';

const server = await setUpTestServer();

// Mean 70, sample standard deviation 10.
const VARIED_SCORES = [60, 60, 60, 60, 70, 80, 80, 80, 80];
const CONSTANT_SCORES = Array(8).fill(70);

test('the baseline is the mean and the sample standard deviation', () => {
  assert.deepEqual(computeBaseline(VARIED_SCORES), { mean: 70, standardDeviation: 10 });
});

test('a score exactly 1.5 standard deviations under the mean is below the baseline', () => {
  assert.equal(isBelowBaseline(55, VARIED_SCORES), true);
});

test('a score less than 1.5 standard deviations under the mean is not below the baseline', () => {
  assert.equal(isBelowBaseline(56, VARIED_SCORES), false);
});

test('a score exactly 10 points under the mean is below the baseline', () => {
  assert.equal(isBelowBaseline(60, CONSTANT_SCORES), true);
});

test('a score less than 10 points under the mean is not below the baseline', () => {
  assert.equal(isBelowBaseline(61, CONSTANT_SCORES), false);
});

test('a score far above the mean is not below the baseline', () => {
  assert.equal(isBelowBaseline(100, VARIED_SCORES), false);
});

test('seven earlier check-ins give no baseline', async () => {
  const { athlete } = await createSquad(server);
  await createCheckIns(server, athlete, listPrecedingDays(7));

  const { body } = await postCheckIn(server, athlete, ANSWERS_BY_SCORE[0]);

  assert.deepEqual([body.baseline, body.isBelowBaseline], [null, false]);
});

test('the baseline covers the 28 preceding dates and not the date itself', async () => {
  const { athlete } = await createSquad(server);
  await createCheckIns(server, athlete, [-29], ANSWERS_BY_SCORE[0]);
  await createCheckIns(server, athlete, [-28, ...listPrecedingDays(7)], ANSWERS_BY_SCORE[75]);

  const { body } = await postCheckIn(server, athlete, ANSWERS_BY_SCORE[100]);

  assert.deepEqual(body.baseline, { mean: 75, standardDeviation: 0 });
});

test('a green check-in stays green when it is below the baseline', async () => {
  const { athlete } = await createSquad(server);
  await createCheckIns(server, athlete, listPrecedingDays(8), ANSWERS_BY_SCORE[100]);

  const { body } = await postCheckIn(server, athlete, ANSWERS_BY_SCORE[75]);

  assert.deepEqual([body.status, body.isBelowBaseline], ['green', true]);
});

test('a late check-in completes the baseline of a later one', async () => {
  const { athlete } = await createSquad(server);
  await createCheckIns(server, athlete, listPrecedingDays(7));
  await postCheckIn(server, athlete, ANSWERS_BY_SCORE[42]);
  const occurredAt = addMilliseconds(server.clock.now(), -8 * DAY_MS);

  await postCheckIn(server, athlete, { occurredAt });

  const { checkIns } = await fetchTrends(athlete, athlete);
  assert.equal(checkIns.at(-1).isBelowBaseline, true);
});

test('a late edit changes the baseline of a later check-in', async () => {
  const { athlete } = await createSquad(server);
  await createCheckIns(server, athlete, [...listPrecedingDays(10), 0], ANSWERS_BY_SCORE[100]);
  const occurredAt = addMilliseconds(server.clock.now(), -DAY_MS + 1);

  await postCheckIn(server, athlete, { ...ANSWERS_BY_SCORE[0], occurredAt });

  const { checkIns } = await fetchTrends(athlete, athlete);
  assert.equal(checkIns.at(-1).baseline.mean, 90);
});
