import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createSquad } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createCheckIns,
  fetchTrends,
  getRelativeDate,
  listPrecedingDays,
  moveAthlete,
  postCheckIn,
} from '../support/wellnessFactories.js';

const server = await setUpTestServer();

/** The athlete checked in on eight days in a former club, and today in the coach's club. */
async function createTransferredAthlete() {
  const { athlete } = await createSquad(server);
  await createCheckIns(server, athlete, listPrecedingDays(8));
  const newSquad = await createSquad(server, { athleteCount: 0 });
  await moveAthlete(server, athlete, newSquad);
  await createCheckIns(server, athlete, [0]);
  return { athlete, coach: newSquad.coach };
}

test('trends hold the check-ins of the last 90 dates, oldest first', async () => {
  const { athlete, coach } = await createSquad(server);
  await createCheckIns(server, athlete, [0, -90, -89]);

  const { checkIns } = await fetchTrends(coach, athlete);

  assert.deepEqual(
    checkIns.map(({ localDate }) => localDate),
    [getRelativeDate(server, -89), getRelativeDate(server, 0)],
  );
});

test('trends name the athlete and the teams that the caller coaches', async () => {
  const { athlete, coach, team } = await createSquad(server);

  const { displayName, teamIds } = await fetchTrends(coach, athlete);

  assert.deepEqual([displayName, teamIds], [athlete.displayName, [team.id]]);
});

test("trends end on today's date in the club's time zone by default", async () => {
  const { athlete, coach } = await createSquad(server, { timezone: 'Pacific/Honolulu' });

  const { localDate } = await fetchTrends(coach, athlete);

  assert.equal(localDate, '2027-03-07');
});

test("trends end on today's date in the requested time zone", async () => {
  const { athlete } = await createSquad(server);

  const { localDate } = await fetchTrends(athlete, athlete, { tz: 'Pacific/Honolulu' });

  assert.equal(localDate, '2027-03-07');
});

test('trends hold the baseline of their last date although that date has no check-in', async () => {
  const { athlete } = await createSquad(server);
  await createCheckIns(server, athlete, listPrecedingDays(8));

  const { baseline } = await fetchTrends(athlete, athlete);

  assert.deepEqual(baseline, { mean: 75, standardDeviation: 0 });
});

test("a coach's trends derive nothing from check-ins recorded in another club", async () => {
  const { athlete, coach } = await createTransferredAthlete();

  const { checkIns, streak, baseline } = await fetchTrends(coach, athlete);

  assert.deepEqual(
    { checkInBaselines: checkIns.map((checkIn) => checkIn.baseline), streak, baseline },
    { checkInBaselines: [null], streak: { current: 1, best: 1 }, baseline: null },
  );
});

test("a check-in sent again in a new club shows that club's coach only the new content", async () => {
  const { athlete } = await createSquad(server);
  await postCheckIn(server, athlete, { note: 'For the former coach' }).expect(200);
  const newSquad = await createSquad(server, { athleteCount: 0 });
  await moveAthlete(server, athlete, newSquad);

  await postCheckIn(server, athlete).expect(200);

  const { checkIns } = await fetchTrends(newSquad.coach, athlete);
  assert.deepEqual(
    checkIns.map(({ note }) => note),
    [null],
  );
});

test("an athlete's own trends include check-ins recorded in a former club", async () => {
  const { athlete } = await createTransferredAthlete();

  const { checkIns, streak, baseline } = await fetchTrends(athlete, athlete);

  assert.deepEqual([checkIns.length, streak.current, baseline.mean], [9, 9, 75]);
});
