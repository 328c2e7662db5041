import assert from 'node:assert/strict';
import { test } from 'node:test';

import { collectStatuses, listTeamNames, patchMembership } from '../support/accountFactories.js';
import { overlapWrites } from '../support/concurrency.js';
import { createMember, createSquad, createTeam } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

function patchMembers({ manager, team }, changes) {
  return manager.api.patch(`/teams/${team.id}/members`).send(changes);
}

test('one request adds and removes members', async () => {
  const squad = await createSquad(server);
  const newcomer = await createMember(server, squad.club, { role: 'athlete' });

  const { body } = await patchMembers(squad, {
    addUserIds: [newcomer.id],
    removeUserIds: [squad.athlete.id],
  }).expect(200);

  assert.deepEqual(
    body.members.map(({ userId }) => userId),
    [squad.coach.id, newcomer.id],
  );
});

test('an athlete can belong to several teams', async () => {
  const { club, manager, athlete } = await createSquad(server);
  const team = await createTeam(server, club, { name: 'Reserves' });

  await patchMembers({ manager, team }, { addUserIds: [athlete.id] }).expect(200);

  assert.deepEqual(await listTeamNames(athlete), ['First Team', 'Reserves']);
});

test('the manager joins a team as a coach', async () => {
  const squad = await createSquad(server);

  const { body } = await patchMembers(squad, { addUserIds: [squad.manager.id] }).expect(200);

  assert.equal(body.members.find(({ userId }) => userId === squad.manager.id).kind, 'coach');
});

test('adding a member again changes nothing', async () => {
  const squad = await createSquad(server);

  const { body } = await patchMembers(squad, { addUserIds: [squad.athlete.id] }).expect(200);

  assert.equal(body.members.length, 2);
});

test('a pending member cannot be added', async () => {
  const squad = await createSquad(server);
  const applicant = await createMember(server, squad.club, { role: 'athlete', state: 'pending' });

  assert.equal((await patchMembers(squad, { addUserIds: [applicant.id] })).status, 404);
});

test("another club's member cannot be added", async () => {
  const squad = await createSquad(server);
  const { athlete } = await createSquad(server);

  assert.equal((await patchMembers(squad, { addUserIds: [athlete.id] })).status, 404);
});

test('of two parallel additions to a team of 499 athletes, one succeeds', async () => {
  const squad = await createSquad(server, { athleteCount: 499 });
  const first = await createMember(server, squad.club, { role: 'athlete' });
  const second = await createMember(server, squad.club, { role: 'athlete' });

  const statuses = await overlapWrites(server, { table: 'team_members', overlapCount: 2 }, () =>
    collectStatuses([first, second].map(({ id }) => patchMembers(squad, { addUserIds: [id] }))),
  );

  assert.deepEqual(statuses, [200, 409]);
});

test('an athlete cannot be reactivated into a full team', async () => {
  const { club, manager, team } = await createSquad(server, { athleteCount: 500 });
  const athlete = await createMember(server, club, {
    role: 'athlete',
    state: 'deactivated',
    teams: [team],
  });

  const { body } = await patchMembership(manager, athlete, { state: 'active' });

  assert.equal(body.code, 'TEAM_FULL');
});
