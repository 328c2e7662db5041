import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getProfile, listTeamNames } from '../support/accountFactories.js';
import { createClub, createMember, createSquad, createTeam } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

function createApplicant(club, role = 'athlete') {
  return createMember(server, club, { role, state: 'pending' });
}

function postActivation(manager, members, teamIds) {
  const membershipIds = members.map(({ membershipId }) => membershipId);
  return manager.api.post('/memberships/activate').send({ membershipIds, teamIds });
}

test('several requests are activated into a team, each in its role', async () => {
  const { club, manager, team } = await createSquad(server);
  const athlete = await createApplicant(club, 'athlete');
  const coach = await createApplicant(club, 'coach');

  await postActivation(manager, [athlete, coach], [team.id]).expect(204);

  assert.deepEqual((await getProfile(athlete)).teams, [{ ...team, kind: 'athlete' }]);
  assert.deepEqual((await getProfile(coach)).teams, [{ ...team, kind: 'coach' }]);
});

test('activation adds to the teams that a member already has', async () => {
  const { club, manager, athlete } = await createSquad(server);
  const reserves = await createTeam(server, club, { name: 'Reserves' });

  await postActivation(manager, [athlete], [reserves.id]).expect(204);

  assert.deepEqual(await listTeamNames(athlete), ['First Team', 'Reserves']);
});

test("nobody is activated when one of the requests is another club's", async () => {
  const { club, manager } = await createClub(server);
  const applicant = await createApplicant(club);
  const otherClubApplicant = await createApplicant((await createClub(server)).club);

  await postActivation(manager, [applicant, otherClubApplicant]).expect(404);

  assert.equal((await getProfile(applicant)).membership.state, 'pending');
});
