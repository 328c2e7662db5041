import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  collectStatuses,
  getProfile,
  listTeamNames,
  patchMembership,
  postTransfer,
} from '../support/accountFactories.js';
import { overlapWrites } from '../support/concurrency.js';
import { createMember, createSquad } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

async function countManagers(club) {
  const { rowCount } = await server.pool.query(
    `SELECT FROM memberships WHERE club_id = $1 AND role = 'manager' AND state = 'active'`,
    [club.id],
  );
  return rowCount;
}

test('a transfer swaps the roles of the manager and the coach', async () => {
  const squad = await createSquad(server);

  await postTransfer(squad, squad.coach).expect(204);

  assert.equal((await getProfile(squad.coach)).membership.role, 'manager');
  assert.equal((await getProfile(squad.manager)).membership.role, 'coach');
});

test('both users keep their teams in a transfer', async () => {
  const squad = await createSquad(server);
  await patchMembership(squad.manager, squad.manager, { teamIds: [squad.team.id] }).expect(200);

  await postTransfer(squad, squad.coach).expect(204);

  assert.deepEqual(await listTeamNames(squad.coach), ['First Team']);
  assert.deepEqual(await listTeamNames(squad.manager), ['First Team']);
});

for (const [role, state] of [
  ['athlete', 'active'],
  ['coach', 'pending'],
  ['coach', 'deactivated'],
]) {
  test(`the role cannot go to a member who is ${role} and ${state}`, async () => {
    const squad = await createSquad(server);
    const member = await createMember(server, squad.club, { role, state });

    assert.equal((await postTransfer(squad, member)).body.code, 'INVALID_TRANSITION');
  });
}

test("the role cannot go to another club's coach", async () => {
  const squad = await createSquad(server);
  const { coach } = await createSquad(server);

  assert.equal((await postTransfer(squad, coach)).body.code, 'NOT_FOUND');
});

const COMPETING_REQUESTS = {
  'a second transfer': (squad) => postTransfer(squad, squad.secondCoach),
  "the coach's deactivation": ({ manager, coach }) =>
    patchMembership(manager, coach, { state: 'deactivated' }),
  'the coach leaving': ({ coach }) => coach.api.delete('/me/membership'),
  "the coach's account deletion": ({ coach }) => coach.api.delete('/me'),
};

for (const [description, sendCompetingRequest] of Object.entries(COMPETING_REQUESTS)) {
  test(`a transfer concurrent with ${description} leaves exactly one manager`, async () => {
    const squad = await createSquad(server);
    const secondCoach = await createMember(server, squad.club, { role: 'coach' });

    const statuses = await overlapWrites(server, { table: 'memberships', overlapCount: 2 }, () =>
      collectStatuses([
        postTransfer(squad, squad.coach),
        sendCompetingRequest({ ...squad, secondCoach }),
      ]),
    );

    assert.match(statuses.join(' '), /^20\d 40\d$/);
    assert.equal(await countManagers(squad.club), 1);
  });
}
