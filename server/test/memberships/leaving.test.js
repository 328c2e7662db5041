import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  getProfile,
  listTeamNames,
  patchMembership,
  postJoin,
} from '../support/accountFactories.js';
import { createClub, createMember, createSquad } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { fetchBody, postCheckIn } from '../support/wellnessFactories.js';

const server = await setUpTestServer();

for (const state of ['pending', 'active', 'rejected', 'deactivated']) {
  test(`leaving ends a membership that is ${state}`, async () => {
    const { club } = await createClub(server);
    const member = await createMember(server, club, { role: 'athlete', state });

    await member.api.delete('/me/membership').expect(204);

    assert.equal((await getProfile(member)).membership, null);
  });
}

test('a member who left and joined again starts without teams', async () => {
  const { club, manager, athlete } = await createSquad(server);
  await athlete.api.delete('/me/membership').expect(204);
  const { body } = await postJoin(athlete, club.joinCode).expect(201);

  await patchMembership(manager, { membershipId: body.id }, { state: 'active' }).expect(200);

  assert.deepEqual(await listTeamNames(athlete), []);
});

test('an athlete who left keeps their check-ins', async () => {
  const { athlete } = await createSquad(server);
  await postCheckIn(server, athlete).expect(200);

  await athlete.api.delete('/me/membership').expect(204);

  assert.equal((await fetchBody(athlete, '/me/export')).checkIns.length, 1);
});
