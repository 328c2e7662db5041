import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listTeamNames, patchMembership } from '../support/accountFactories.js';
import { createClub, createMember, createSquad, createTeam } from '../support/factories.js';
import {
  completeTask,
  createSquadWithBatch,
  listOwnAssignments,
} from '../support/taskFactories.js';
import { setUpTestServer } from '../support/testServer.js';
import { fetchBody } from '../support/wellnessFactories.js';

const server = await setUpTestServer();

function postTeam(manager, name) {
  return manager.api.post('/teams').send({ name });
}

function patchName({ manager, team }, name) {
  return manager.api.patch(`/teams/${team.id}`).send({ name });
}

function deleteTeam({ manager, team }) {
  return manager.api.delete(`/teams/${team.id}`).expect(204);
}

test('a created team is listed', async () => {
  const { manager } = await createClub(server);

  const { body: team } = await postTeam(manager, 'Under 18').expect(201);

  assert.deepEqual((await fetchBody(manager, '/teams')).items, [team]);
});

test('the list counts active athletes and names active coaches', async () => {
  const { club, manager, team } = await createSquad(server, { athleteCount: 2 });
  await createMember(server, club, { role: 'athlete', state: 'deactivated', teams: [team] });
  await createMember(server, club, { role: 'coach', state: 'deactivated', teams: [team] });

  const { items } = await fetchBody(manager, '/teams');

  assert.deepEqual(items, [{ ...team, athleteCount: 2, coachNames: ['Dana Whitlock'] }]);
});

test('a name that differs only in case is taken', async () => {
  const { manager } = await createSquad(server);

  assert.equal((await postTeam(manager, ' first TEAM ')).body.code, 'TEAM_NAME_TAKEN');
});

test('a team can be renamed, to its own name in another case too', async () => {
  const squad = await createSquad(server);

  await patchName(squad, 'FIRST TEAM').expect(200);

  assert.deepEqual(await listTeamNames(squad.athlete), ['FIRST TEAM']);
});

test("a team cannot be renamed to another team's name", async () => {
  const squad = await createSquad(server);
  await createTeam(server, squad.club, { name: 'Reserves' });

  assert.equal((await patchName(squad, 'reserves')).body.code, 'TEAM_NAME_TAKEN');
});

test('a deleted team is not listed', async () => {
  const squad = await createSquad(server);

  await deleteTeam(squad);

  assert.deepEqual((await fetchBody(squad.manager, '/teams')).items, []);
});

test('a deleted team has no members', async () => {
  const squad = await createSquad(server);

  await deleteTeam(squad);

  assert.deepEqual(await listTeamNames(squad.coach), []);
});

test('nobody can be placed in a deleted team', async () => {
  const squad = await createSquad(server);
  await deleteTeam(squad);

  const response = await patchMembership(squad.manager, squad.coach, { teamIds: [squad.team.id] });

  assert.equal(response.status, 404);
});

test('the name of a deleted team is free', async () => {
  const squad = await createSquad(server);

  await deleteTeam(squad);

  assert.equal((await postTeam(squad.manager, 'First Team')).status, 201);
});

test('deleting a team withdraws its tasks', async () => {
  const squad = await createSquadWithBatch(server);

  await deleteTeam(squad);

  const [assignment] = (await fetchBody(squad.athlete, '/me/export')).taskAssignments;
  assert.equal(assignment.withdrawnAt, server.clock.now().toISOString());
});

test("deleting a team keeps completed tasks in the athlete's history", async () => {
  const squad = await createSquadWithBatch(server);
  await completeTask(server, squad);

  await deleteTeam(squad);

  assert.equal((await listOwnAssignments(squad.athlete, { completed: true })).length, 1);
});
