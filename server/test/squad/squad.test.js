import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMember, createSquad, createTeam } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  ANSWERS_BY_SCORE,
  buildAnswers,
  createCheckIns,
  fetchBody,
  listPrecedingDays,
  moveAthlete,
  postCheckIn,
} from '../support/wellnessFactories.js';

const server = await setUpTestServer();

async function fetchEntries({ coach, team }) {
  const { items } = await fetchBody(coach, `/teams/${team.id}/squad`);
  return items;
}

async function fetchNames(squad) {
  return (await fetchEntries(squad)).map(({ displayName }) => displayName);
}

/** Adds an athlete to the team, with today's check-in if `answers` are given. */
async function addAthlete({ club, team }, displayName, answers) {
  const athlete = await createMember(server, club, { role: 'athlete', displayName, teams: [team] });
  if (answers) {
    await postCheckIn(server, athlete, answers).expect(200);
  }
  return athlete;
}

async function countSquadStatements(testContext, athleteCount) {
  const squad = await createSquad(server, { athleteCount });
  await postCheckIn(server, squad.athlete);
  const querySpy = testContext.mock.method(server.pool, 'query');
  assert.equal((await fetchEntries(squad)).length, athleteCount);
  const statementCount = querySpy.mock.callCount();
  querySpy.mock.restore();
  return statementCount;
}

test('an entry holds the status, flagged answer, baseline, note and time', async () => {
  const squad = await createSquad(server);
  await createCheckIns(server, squad.athlete, listPrecedingDays(8));
  const answers = buildAnswers([5, 4, 3, 3, 3, 2]);
  await postCheckIn(server, squad.athlete, { ...answers, note: 'Tight hamstring' });

  const [entry] = await fetchEntries(squad);

  assert.deepEqual(entry, {
    athleteId: squad.athlete.id,
    displayName: 'Athlete 1',
    status: 'red',
    score: 33,
    flaggedItem: 'soreness',
    flaggedValue: 5,
    isBelowBaseline: true,
    baseline: { mean: 75, standardDeviation: 0 },
    note: 'Tight hamstring',
    submittedAt: '2027-03-08T09:00:00.000Z',
    lastCheckInDate: '2027-03-08',
  });
});

test('an athlete without a check-in today shows only the date of the last one', async () => {
  const squad = await createSquad(server);
  await createCheckIns(server, squad.athlete, [-60, -40], { note: 'Old note' });

  const [{ status, score, note, lastCheckInDate }] = await fetchEntries(squad);

  assert.deepEqual([status, score, note, lastCheckInDate], [null, null, null, '2027-01-27']);
});

test('entries are ordered red, amber, green and then without a check-in', async () => {
  const squad = await createSquad(server, { athleteCount: 0 });
  await addAthlete(squad, 'Absent');
  await addAthlete(squad, 'Green 75', ANSWERS_BY_SCORE[75]);
  await addAthlete(squad, 'Amber 83', buildAnswers([5, 1, 1, 5, 5, 5]));
  await addAthlete(squad, 'Red 0', ANSWERS_BY_SCORE[0]);

  assert.deepEqual(await fetchNames(squad), ['Red 0', 'Amber 83', 'Green 75', 'Absent']);
});

test('within a status, a score below the baseline precedes a lower score', async () => {
  const squad = await createSquad(server, { athleteCount: 0 });
  await addAthlete(squad, 'Ada', ANSWERS_BY_SCORE[50]);
  const zoe = await addAthlete(squad, 'Zoe', ANSWERS_BY_SCORE[63]);
  await createCheckIns(server, zoe, listPrecedingDays(8), ANSWERS_BY_SCORE[100]);

  assert.deepEqual(await fetchNames(squad), ['Zoe', 'Ada']);
});

test('within a status, the lowest score comes first', async () => {
  const squad = await createSquad(server, { athleteCount: 0 });
  await addAthlete(squad, 'Ada', ANSWERS_BY_SCORE[63]);
  await addAthlete(squad, 'Zoe', ANSWERS_BY_SCORE[50]);

  assert.deepEqual(await fetchNames(squad), ['Zoe', 'Ada']);
});

test('names sort in natural order without regard to case', async () => {
  const squad = await createSquad(server, { athleteCount: 0 });
  for (const name of ['Zoe', 'Player 10', 'player 2', 'Émile', 'ada']) {
    await addAthlete(squad, name);
  }

  assert.deepEqual(await fetchNames(squad), ['ada', 'Émile', 'player 2', 'Player 10', 'Zoe']);
});

test('a deactivated athlete is not listed', async () => {
  const squad = await createSquad(server);
  const teams = [squad.team];
  await createMember(server, squad.club, { role: 'athlete', state: 'deactivated', teams });

  assert.deepEqual(await fetchNames(squad), ['Athlete 1']);
});

test('an athlete of another team in the club is not listed', async () => {
  const squad = await createSquad(server);
  const team = await createTeam(server, squad.club, { name: 'Reserves' });
  await addAthlete({ club: squad.club, team }, 'Reserve');

  assert.deepEqual(await fetchNames(squad), ['Athlete 1']);
});

test("today is the date in the club's time zone", async () => {
  const squad = await createSquad(server, { timezone: 'America/New_York' });
  await postCheckIn(server, squad.athlete, { tz: 'America/New_York' });
  server.clock.setTime('2027-03-08T23:59:00-05:00');

  const [entry] = await fetchEntries(squad);

  assert.equal(entry.status, 'green');
});

test("an athlete in a zone ahead of the club shows the check-in of the club's date", async () => {
  const squad = await createSquad(server, { timezone: 'Europe/London' });
  const tz = 'Pacific/Auckland';
  await postCheckIn(server, squad.athlete, { tz, ...ANSWERS_BY_SCORE[75] });
  server.clock.setTime('2027-03-09T07:00:00+13:00');
  await postCheckIn(server, squad.athlete, { tz, ...ANSWERS_BY_SCORE[0] });

  const [entry] = await fetchEntries(squad);

  assert.deepEqual([entry.score, entry.lastCheckInDate], [75, '2027-03-08']);
});

test("an athlete in a zone behind the club has no status until the club's date begins there", async () => {
  const squad = await createSquad(server, { timezone: 'Europe/London' });
  await postCheckIn(server, squad.athlete, { tz: 'Pacific/Honolulu' });

  const [entry] = await fetchEntries(squad);

  assert.deepEqual([entry.status, entry.lastCheckInDate], [null, '2027-03-07']);
});

test('a check-in recorded in another club gives neither a status nor a last date', async () => {
  const { athlete } = await createSquad(server);
  await postCheckIn(server, athlete);
  const newSquad = await createSquad(server, { athleteCount: 0 });
  await moveAthlete(server, athlete, newSquad);

  const [entry] = await fetchEntries(newSquad);

  assert.deepEqual([entry.status, entry.lastCheckInDate], [null, null]);
});

test('check-ins recorded in another club give no baseline', async () => {
  const { athlete } = await createSquad(server);
  await createCheckIns(server, athlete, listPrecedingDays(8));
  const newSquad = await createSquad(server, { athleteCount: 0 });
  await moveAthlete(server, athlete, newSquad);
  await postCheckIn(server, athlete, ANSWERS_BY_SCORE[0]);

  const [entry] = await fetchEntries(newSquad);

  assert.deepEqual([entry.baseline, entry.isBelowBaseline], [null, false]);
});

test('a team of 500 athletes takes as many statements as a team of 5', async (context) => {
  const smallTeamCount = await countSquadStatements(context, 5);
  const largeTeamCount = await countSquadStatements(context, 500);

  assert.deepEqual([smallTeamCount, largeTeamCount], [2, 2]);
});
