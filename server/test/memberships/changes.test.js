import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  getProfile,
  listTeamNames,
  patchMembership,
  postJoin,
} from '../support/accountFactories.js';
import { createClub, createMember, createSquad, createTeam } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { fetchBody } from '../support/wellnessFactories.js';

const server = await setUpTestServer();

async function createMemberInState(state) {
  const { club, manager } = await createClub(server);
  return { manager, member: await createMember(server, club, { role: 'athlete', state }) };
}

for (const [currentState, state] of [
  ['pending', 'active'],
  ['pending', 'rejected'],
  ['active', 'active'],
  ['active', 'deactivated'],
  ['rejected', 'active'],
  ['deactivated', 'active'],
]) {
  test(`a membership goes from ${currentState} to ${state}`, async () => {
    const { manager, member } = await createMemberInState(currentState);

    await patchMembership(manager, member, { state }).expect(200);

    assert.equal((await getProfile(member)).membership.state, state);
  });
}

for (const [currentState, state] of [
  ['pending', 'deactivated'],
  ['active', 'rejected'],
  ['rejected', 'deactivated'],
  ['deactivated', 'rejected'],
]) {
  test(`a membership cannot go from ${currentState} to ${state}`, async () => {
    const { manager, member } = await createMemberInState(currentState);

    const { body } = await patchMembership(manager, member, { state });

    assert.equal(body.code, 'INVALID_TRANSITION');
  });
}

test('a decision records its time', async () => {
  const { manager, member } = await createMemberInState('pending');

  const { body } = await patchMembership(manager, member, { state: 'rejected' }).expect(200);

  assert.equal(body.decidedAt, server.clock.now().toISOString());
});

test('a deactivated athlete leaves the squad overview', async () => {
  const { manager, coach, team, athlete } = await createSquad(server);

  await patchMembership(manager, athlete, { state: 'deactivated' }).expect(200);

  assert.deepEqual((await fetchBody(coach, `/teams/${team.id}/squad`)).items, []);
});

test("reactivation restores the member's teams", async () => {
  const { manager, athlete } = await createSquad(server);
  await patchMembership(manager, athlete, { state: 'deactivated' }).expect(200);

  await patchMembership(manager, athlete, { state: 'active' }).expect(200);

  assert.deepEqual(await listTeamNames(athlete), ['First Team']);
});

test('a member who has since joined another club cannot be reactivated', async () => {
  const { manager, member } = await createMemberInState('deactivated');
  const { club: otherClub } = await createClub(server);
  await postJoin(member, otherClub.joinCode).expect(201);

  const { body } = await patchMembership(manager, member, { state: 'active' });

  assert.equal(body.code, 'ALREADY_MEMBER');
});

test("teamIds replace the member's teams", async () => {
  const { club, manager, athlete } = await createSquad(server);
  const reserves = await createTeam(server, club, { name: 'Reserves' });
  const veterans = await createTeam(server, club, { name: 'Veterans' });

  await patchMembership(manager, athlete, { teamIds: [reserves.id, veterans.id] }).expect(200);

  assert.deepEqual(await listTeamNames(athlete), ['Reserves', 'Veterans']);
});

test("another club's team is refused, and the member keeps their teams", async () => {
  const { manager, athlete } = await createSquad(server);
  const { team: otherClubTeam } = await createSquad(server);

  await patchMembership(manager, athlete, { teamIds: [otherClubTeam.id] }).expect(404);

  assert.deepEqual(await listTeamNames(athlete), ['First Team']);
});

test("a role change clears the member's teams", async () => {
  const { manager, athlete } = await createSquad(server);

  const { body } = await patchMembership(manager, athlete, { role: 'coach' }).expect(200);

  assert.deepEqual([body.role, body.teams], ['coach', []]);
});

test('a role change with teamIds places the member in the new role', async () => {
  const { manager, coach, team } = await createSquad(server);

  await patchMembership(manager, coach, { role: 'athlete', teamIds: [team.id] }).expect(200);

  assert.deepEqual((await getProfile(coach)).teams, [{ ...team, kind: 'athlete' }]);
});

test("a manager who places themselves in a team is among its athletes' coaches", async () => {
  const { manager, team, athlete } = await createSquad(server);

  await patchMembership(manager, manager, { teamIds: [team.id] }).expect(200);

  assert.deepEqual((await getProfile(athlete)).coachNames, ['Dana Whitlock', 'Morgan Hale']);
});

for (const [field, value] of [
  ['state', 'deactivated'],
  ['role', 'coach'],
]) {
  test(`a manager cannot change their own ${field}`, async () => {
    const { manager } = await createClub(server);

    const { body } = await patchMembership(manager, manager, { [field]: value });

    assert.equal(body.code, 'MANAGER_REQUIRED');
  });
}
