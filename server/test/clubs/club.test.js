import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  collectStatuses,
  generateEmail,
  getProfile,
  patchMembership,
  postJoin,
  signInByMagicLink,
} from '../support/accountFactories.js';
import {
  createClub,
  createMember,
  createSquad,
  createTeam,
  createUser,
} from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { fetchBody, postCheckIn } from '../support/wellnessFactories.js';

const server = await setUpTestServer();

function postClub({ api }, overrides) {
  return api
    .post('/clubs')
    .send({ name: 'River FC', country: 'GB', timezone: 'Europe/London', ...overrides });
}

test('the creator of a club is its active manager', async () => {
  const user = await createUser(server);

  const { body: club } = await postClub(user).expect(201);

  const { membership } = await getProfile(user);
  assert.deepEqual(
    [membership.club.id, membership.role, membership.state],
    [club.id, 'manager', 'active'],
  );
});

test('a new club has a code of 8 unambiguous characters', async () => {
  const { body } = await postClub(await createUser(server)).expect(201);

  assert.match(body.joinCode, /^[2-9A-HJKMNP-Z]{8}$/);
});

test('the join URL leads to the join page of the code', async () => {
  const { body } = await postClub(await createUser(server)).expect(201);

  assert.equal(body.joinUrl, `${server.url}/join/${body.joinCode}`);
});

test('a new club counts no members', async () => {
  const { body } = await postClub(await createUser(server)).expect(201);

  assert.deepEqual(Object.values(body.counts), [0, 0, 0, 0, 0, 0]);
});

test('a user without a name cannot create a club', async () => {
  const user = await signInByMagicLink(server, generateEmail());

  assert.equal((await postClub(user)).body.code, 'NAME_REQUIRED');
});

test('two parallel requests create one club', async () => {
  const user = await createUser(server);

  assert.deepEqual(await collectStatuses([postClub(user), postClub(user)]), [201, 409]);
});

test('an unknown time zone is refused with the field name', async () => {
  const { body } = await postClub(await createUser(server), { timezone: 'Mars/Base' }).expect(400);

  assert.deepEqual(body.fieldErrors, { timezone: 'INVALID' });
});

test('the dashboard counts active members, requests and incomplete teams', async () => {
  const { club, manager } = await createSquad(server, { athleteCount: 2 });
  const teams = [await createTeam(server, club, { name: 'Reserves' })];
  await createMember(server, club, { role: 'coach', state: 'deactivated', teams });
  await createMember(server, club, { role: 'athlete' });
  await createMember(server, club, { role: 'athlete', state: 'pending' });
  await createMember(server, club, { role: 'athlete', state: 'rejected' });

  const { counts } = await fetchBody(manager, `/clubs/${club.id}`);

  assert.deepEqual(counts, {
    pending: 1,
    coaches: 1,
    athletes: 3,
    athletesWithoutTeam: 1,
    teams: 2,
    teamsWithoutCoach: 1,
  });
});

test('an update changes the given field and keeps the others', async () => {
  const { club, manager } = await createClub(server);
  const path = `/clubs/${club.id}`;
  const original = await fetchBody(manager, path);

  await manager.api
    .patch(path)
    .send({ timezone: 'Asia/Kolkata', joinCode: '22222222' })
    .expect(200);

  assert.deepEqual(await fetchBody(manager, path), { ...original, timezone: 'Asia/Kolkata' });
});

test('closing a club ends its memberships and requests', async () => {
  const { club, manager } = await createClub(server);
  const applicant = await createMember(server, club, { role: 'athlete', state: 'pending' });

  await manager.api.delete(`/clubs/${club.id}`).expect(204);

  assert.equal((await getProfile(manager)).membership, null);
  assert.equal((await getProfile(applicant)).membership, null);
});

test('the code of a closed club is not found', async () => {
  const { club, manager } = await createClub(server);
  await manager.api.delete(`/clubs/${club.id}`).expect(204);

  const { body } = await postJoin(await createUser(server), club.joinCode);

  assert.equal(body.code, 'JOIN_CODE_NOT_FOUND');
});

test("closing a club keeps its former athletes' check-ins", async () => {
  const { club, manager, coach, athlete } = await createSquad(server);
  await postCheckIn(server, athlete).expect(200);
  await patchMembership(manager, coach, { state: 'deactivated' }).expect(200);
  await patchMembership(manager, athlete, { state: 'deactivated' }).expect(200);

  await manager.api.delete(`/clubs/${club.id}`).expect(204);

  assert.equal((await fetchBody(athlete, '/me/export')).checkIns.length, 1);
});
