import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/utils/time.js';
import { createSquad } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { ANSWERS_BY_SCORE, fetchTrends, postCheckIn } from '../support/wellnessFactories.js';

const server = await setUpTestServer();

async function fetchScores(athlete) {
  const { checkIns } = await fetchTrends(athlete, athlete);
  return checkIns.map(({ score }) => score);
}

test('a second check-in on the same date edits the first', async () => {
  const { athlete } = await createSquad(server);
  await postCheckIn(server, athlete, ANSWERS_BY_SCORE[75]);
  server.clock.advanceTime(HOUR_MS);

  await postCheckIn(server, athlete, ANSWERS_BY_SCORE[42]);

  assert.deepEqual(await fetchScores(athlete), [42]);
});

test("an edit leaves a teammate's check-in unchanged", async () => {
  const { athletes } = await createSquad(server, { athleteCount: 2 });
  await postCheckIn(server, athletes[1], ANSWERS_BY_SCORE[75]);

  await postCheckIn(server, athletes[0], ANSWERS_BY_SCORE[42]);

  assert.deepEqual(await fetchScores(athletes[1]), [75]);
});

test('a check-in after local midnight leaves the previous date unchanged', async () => {
  const { athlete } = await createSquad(server);
  server.clock.setTime('2027-03-08T23:59:59Z');
  await postCheckIn(server, athlete, ANSWERS_BY_SCORE[75]);
  server.clock.setTime('2027-03-09T00:00:00Z');

  await postCheckIn(server, athlete, ANSWERS_BY_SCORE[42]);

  assert.deepEqual(await fetchScores(athlete), [75, 42]);
});

test('of two check-ins of a date, the later occurredAt wins although it arrives first', async () => {
  const { athlete } = await createSquad(server);
  await postCheckIn(server, athlete, ANSWERS_BY_SCORE[75]);
  const occurredAt = addMilliseconds(server.clock.now(), -HOUR_MS);

  const { body } = await postCheckIn(server, athlete, { ...ANSWERS_BY_SCORE[42], occurredAt });

  assert.equal(body.score, 75);
});

test('a repeated operation returns the check-in as it was edited since', async () => {
  const { athlete } = await createSquad(server);
  const operationId = randomUUID();
  await postCheckIn(server, athlete, { ...ANSWERS_BY_SCORE[75], operationId });
  await postCheckIn(server, athlete, ANSWERS_BY_SCORE[42]);

  const { body } = await postCheckIn(server, athlete, { ...ANSWERS_BY_SCORE[75], operationId });

  assert.equal(body.score, 42);
});

test('concurrent check-ins of a date store one entry', async () => {
  const { athlete } = await createSquad(server);

  await Promise.all(Array.from({ length: 5 }, () => postCheckIn(server, athlete).expect(200)));

  assert.deepEqual(await fetchScores(athlete), [75]);
});

test('a check-in that is older than 30 days is refused', async () => {
  const { athlete } = await createSquad(server);
  const occurredAt = addMilliseconds(server.clock.now(), -30 * DAY_MS - 1);

  const { body } = await postCheckIn(server, athlete, { occurredAt });

  assert.equal(body.code, 'OPERATION_EXPIRED');
});

test('a blank note is stored as null', async () => {
  const { athlete } = await createSquad(server);

  const { body } = await postCheckIn(server, athlete, { note: '  \n ' });

  assert.equal(body.note, null);
});

test('a note of 280 emoji is stored whole', async () => {
  const { athlete } = await createSquad(server);
  const note = '🦵'.repeat(280);

  const { body } = await postCheckIn(server, athlete, { note });

  assert.equal(body.note, note);
});

const INVALID_FIELD_CASES = [
  { field: 'soreness', value: 0, reason: 'OUT_OF_RANGE' },
  { field: 'readiness', value: 6, reason: 'OUT_OF_RANGE' },
  { field: 'fatigue', value: 2.5, reason: 'INVALID' },
  { field: 'hydration', value: undefined, reason: 'REQUIRED' },
  { field: 'note', value: 'x'.repeat(281), reason: 'TOO_LONG' },
  { field: 'tz', value: 'Mars/Olympus', reason: 'INVALID' },
];

for (const { field, value, reason } of INVALID_FIELD_CASES) {
  test(`an invalid ${field} is refused with ${reason}`, async () => {
    const { athlete } = await createSquad(server);

    const { body } = await postCheckIn(server, athlete, { [field]: value });

    assert.deepEqual(body.fieldErrors, { [field]: reason });
  });
}
