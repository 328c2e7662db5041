import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addMilliseconds, DAY_MS } from '../../src/utils/time.js';
import { createSquad } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { createCheckIns, fetchTrends, postCheckIn } from '../support/wellnessFactories.js';

const server = await setUpTestServer();

const STREAK_CASES = [
  { name: 'is 0 without a check-in', dayOffsets: [], current: 0, best: 0 },
  { name: 'ends yesterday until today is done', dayOffsets: [-3, -2, -1], current: 3, best: 3 },
  { name: "includes today's check-in", dayOffsets: [-3, -2, -1, 0], current: 4, best: 4 },
  { name: 'is 0 after a missed day', dayOffsets: [-3, -2], current: 0, best: 2 },
  { name: 'restarts after a missed day', dayOffsets: [-4, -3, -2, 0], current: 1, best: 3 },
];

for (const { name, dayOffsets, ...expectedStreak } of STREAK_CASES) {
  test(`the streak ${name}`, async () => {
    const { athlete } = await createSquad(server);
    await createCheckIns(server, athlete, dayOffsets);

    const { streak } = await fetchTrends(athlete, athlete);

    assert.deepEqual(streak, expectedStreak);
  });
}

test('a late check-in repairs the streak and the best streak', async () => {
  const { athlete } = await createSquad(server);
  await createCheckIns(server, athlete, [-4, -3, -1, 0]);
  const occurredAt = addMilliseconds(server.clock.now(), -2 * DAY_MS);

  await postCheckIn(server, athlete, { occurredAt });

  const { streak } = await fetchTrends(athlete, athlete);
  assert.deepEqual(streak, { current: 5, best: 5 });
});

test('the best streak includes dates before the range of the trends', async () => {
  const { athlete } = await createSquad(server);
  await createCheckIns(server, athlete, [-201, -200]);

  const { streak } = await fetchTrends(athlete, athlete);

  assert.equal(streak.best, 2);
});

const CHECK_IN_TIMES_BY_CHANGE = {
  start: ['2027-03-27T23:45:00+01:00', '2027-03-28T00:15:00+01:00', '2027-03-29T00:10:00+02:00'],
  end: ['2027-10-30T00:15:00+02:00', '2027-10-31T23:45:00+01:00', '2027-11-01T00:10:00+01:00'],
};

for (const [change, times] of Object.entries(CHECK_IN_TIMES_BY_CHANGE)) {
  test(`a streak continues across the ${change} of daylight saving time in Berlin`, async () => {
    const tz = 'Europe/Berlin';
    server.clock.setTime(times[0]);
    const { athlete } = await createSquad(server);
    for (const time of times) {
      server.clock.setTime(time);
      await postCheckIn(server, athlete, { tz });
    }

    const { streak } = await fetchTrends(athlete, athlete, { tz });

    assert.equal(streak.current, 3);
  });
}
