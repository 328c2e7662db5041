import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  collectStatuses,
  generateEmail,
  getProfile,
  listTeamNames,
  patchMembership,
  postJoin,
  signInByMagicLink,
} from '../support/accountFactories.js';
import { createClub, createMember, createSquad, createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const { club: knownClub } = await createClub(server);
await server.pool.query(`UPDATE clubs SET join_code = 'K7QM4XPD' WHERE id = $1`, [knownClub.id]);

/** Deactivates the squad's athlete, who then joins again as `role` and is activated. */
async function rejoinAfterDeactivation({ club, manager, athlete }, role) {
  await patchMembership(manager, athlete, { state: 'deactivated' }).expect(200);
  await postJoin(athlete, club.joinCode, role).expect(201);
  await patchMembership(manager, athlete, { state: 'active' }).expect(200);
}

test('joining creates a pending membership with the chosen role', async () => {
  const user = await createUser(server);

  await postJoin(user, 'K7QM4XPD', 'coach').expect(201);

  const { state, role } = (await getProfile(user)).membership;
  assert.deepEqual({ state, role }, { state: 'pending', role: 'coach' });
});

for (const input of [
  'k7qm-4xpd',
  ' K7QM 4XPD ',
  'K7QM–4XPD',
  'https://fettle.test/join/K7QM4XPD?utm_source=chat',
  'fettle://join/K7QM4XPD',
]) {
  test(`"${input}" joins as K7QM4XPD`, async () => {
    const user = await createUser(server);

    await postJoin(user, input).expect(201);

    assert.equal((await getProfile(user)).membership.club.id, knownClub.id);
  });
}

test('a code with an extra character is not found', async () => {
  const { body } = await postJoin(await createUser(server), 'K7QM4XPD2');

  assert.equal(body.code, 'JOIN_CODE_NOT_FOUND');
});

test("a regenerated code's predecessor is not found", async () => {
  const { club, manager } = await createClub(server);
  await manager.api.post(`/clubs/${club.id}/join-code`).expect(200);

  const { body } = await postJoin(await createUser(server), club.joinCode);

  assert.equal(body.code, 'JOIN_CODE_NOT_FOUND');
});

test('a regenerated code joins the club', async () => {
  const { club, manager } = await createClub(server);
  const { body } = await manager.api.post(`/clubs/${club.id}/join-code`).expect(200);

  assert.equal((await postJoin(await createUser(server), body.joinCode)).status, 201);
});

test('a user without a name cannot join', async () => {
  const user = await signInByMagicLink(server, generateEmail());

  assert.equal((await postJoin(user, 'K7QM4XPD')).body.code, 'NAME_REQUIRED');
});

test('of parallel requests to two clubs, one succeeds', async () => {
  const { club } = await createClub(server);
  const user = await createUser(server);

  const statuses = await collectStatuses([
    postJoin(user, club.joinCode),
    postJoin(user, 'K7QM4XPD'),
  ]);

  assert.deepEqual(statuses, [201, 409]);
});

for (const state of ['rejected', 'deactivated']) {
  test(`joining again makes a ${state} membership pending`, async () => {
    const member = await createMember(server, knownClub, { role: 'athlete', state });

    const { body } = await postJoin(member, 'K7QM4XPD').expect(201);

    assert.deepEqual(body, { id: member.membershipId, state: 'pending' });
  });
}

test('joining again in the same role keeps the teams', async () => {
  const squad = await createSquad(server);

  await rejoinAfterDeactivation(squad, 'athlete');

  assert.deepEqual(await listTeamNames(squad.athlete), ['First Team']);
});

test('joining again in another role clears the teams', async () => {
  const squad = await createSquad(server);

  await rejoinAfterDeactivation(squad, 'coach');

  assert.deepEqual(await listTeamNames(squad.athlete), []);
});
