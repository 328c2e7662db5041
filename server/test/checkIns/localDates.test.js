import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createSquad } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { createCheckIns, fetchTrends, postCheckIn } from '../support/wellnessFactories.js';

const server = await setUpTestServer();

/** Node applies an assignment to `process.env.TZ` to the running process. */
function setProcessTimeZone(testContext, timeZone) {
  const originalTimeZone = process.env.TZ;
  process.env.TZ = timeZone;
  testContext.after(() => {
    if (originalTimeZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = originalTimeZone;
    }
  });
}

test('a check-in at 20:00 in New York belongs to that date and not to the next UTC date', async () => {
  const { athlete } = await createSquad(server);
  server.clock.setTime('2027-03-08T20:00:00-05:00');

  const { body } = await postCheckIn(server, athlete, { tz: 'America/New_York' });

  assert.equal(body.localDate, '2027-03-08');
});

test('a check-in made at 23:50 and sent the next morning keeps its date', async () => {
  const { athlete } = await createSquad(server);
  server.clock.setTime('2027-03-09T07:00:00+01:00');

  const { body } = await postCheckIn(server, athlete, {
    tz: 'Europe/Berlin',
    occurredAt: '2027-03-08T23:50:00+01:00',
  });

  assert.equal(body.localDate, '2027-03-08');
});

const WRONG_CLOCK_CASES = [
  { skew: 'ahead', serverTime: '2027-03-08T23:30:00.000Z', deviceTime: '2027-03-09T00:30:00Z' },
  { skew: 'behind', serverTime: '2027-03-09T00:30:00.000Z', deviceTime: '2027-03-08T23:30:00Z' },
];

for (const { skew, serverTime, deviceTime } of WRONG_CLOCK_CASES) {
  test(`a check-in from a device clock that is an hour ${skew} gets the true date and time`, async () => {
    const { athlete } = await createSquad(server);
    server.clock.setTime(serverTime);

    const { body } = await postCheckIn(server, athlete, {
      occurredAt: deviceTime,
      sentAt: deviceTime,
    });

    assert.deepEqual([body.localDate, body.submittedAt], [serverTime.slice(0, 10), serverTime]);
  });
}

test('a legacy time zone name is accepted', async () => {
  const { athlete } = await createSquad(server);
  server.clock.setTime('2027-03-09T00:10:00+05:30');

  const { body } = await postCheckIn(server, athlete, { tz: 'Asia/Calcutta' });

  assert.equal(body.localDate, '2027-03-09');
});

const PROCESS_TIME_ZONE_CASES = [
  { direction: 'east', timeZone: 'Pacific/Auckland', utcOffsetHours: 13 },
  { direction: 'west', timeZone: 'Pacific/Honolulu', utcOffsetHours: -10 },
];

for (const { direction, timeZone, utcOffsetHours } of PROCESS_TIME_ZONE_CASES) {
  test(`a server process ${direction} of UTC reports the same dates and streak`, async (context) => {
    setProcessTimeZone(context, timeZone);
    const { athlete, coach } = await createSquad(server);
    await createCheckIns(server, athlete, [-1, 0]);

    const trends = await fetchTrends(coach, athlete);

    assert.equal(server.clock.now().getTimezoneOffset(), -60 * utcOffsetHours);
    assert.deepEqual(
      trends.checkIns.map(({ localDate, submittedAt }) => [localDate, submittedAt]),
      [
        ['2027-03-07', '2027-03-07T09:00:00.000Z'],
        ['2027-03-08', '2027-03-08T09:00:00.000Z'],
      ],
    );
    assert.equal(trends.streak.current, 2);
  });
}
