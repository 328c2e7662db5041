import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMember, createSquad, createTeam, createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

test('a user without a club has no membership', async () => {
  const user = await createUser(server);

  const { body } = await user.api.get('/me').expect(200);

  assert.equal(body.membership, null);
});

test("an athlete's profile holds the club without its join code", async () => {
  const { athlete, club } = await createSquad(server);

  const { body } = await athlete.api.get('/me').expect(200);

  assert.deepEqual(body.membership, {
    id: athlete.membershipId,
    role: 'athlete',
    state: 'active',
    club: { id: club.id, name: 'River FC', timezone: 'UTC' },
  });
});

test("an athlete's profile names each active coach of their teams once", async () => {
  const { club, team } = await createSquad(server);
  const teams = [team, await createTeam(server, club, { name: 'Reserves' })];
  const athlete = await createMember(server, club, { role: 'athlete', teams });
  await createMember(server, club, { role: 'coach', displayName: 'Ben Okafor', teams });
  await createMember(server, club, { role: 'coach', state: 'deactivated', teams });
  await createMember(server, club, { role: 'coach' });

  const { body } = await athlete.api.get('/me').expect(200);

  assert.deepEqual(body.coachNames, ['Ben Okafor', 'Dana Whitlock']);
});

test("a deactivated athlete's profile holds no team or coach", async () => {
  const { club, team } = await createSquad(server);
  const athlete = await createMember(server, club, {
    role: 'athlete',
    state: 'deactivated',
    teams: [team],
  });

  const { body } = await athlete.api.get('/me').expect(200);

  assert.deepEqual([body.teams, body.coachNames], [[], []]);
});

test('an update stores every given field', async () => {
  const user = await createUser(server);
  const changes = {
    displayName: 'Ana Silva',
    sport: 'Rowing',
    locale: 'es',
    reminderTime: '07:30',
    healthSyncEnabled: false,
  };

  await user.api.patch('/me').send(changes).expect(200);

  const { body } = await user.api.get('/me').expect(200);
  assert.deepEqual(body, { ...body, ...changes });
});

test('an update keeps the fields that it omits', async () => {
  const user = await createUser(server);
  const first = await user.api.patch('/me').send({ sport: 'Rowing', reminderTime: '07:30' });

  const second = await user.api.patch('/me').send({ locale: 'de' }).expect(200);

  assert.deepEqual(second.body, { ...first.body, locale: 'de' });
});

test('a blank sport and a null reminder time clear their fields', async () => {
  const user = await createUser(server);
  await user.api.patch('/me').send({ sport: 'Rowing', reminderTime: '07:30' }).expect(200);

  const { body } = await user.api.patch('/me').send({ sport: ' ', reminderTime: null }).expect(200);

  assert.deepEqual([body.sport, body.reminderTime], [null, null]);
});

test('a push token goes to the push gateway', async () => {
  const user = await createUser(server);

  await user.api.put('/me/push-token').send({ token: 'device', platform: 'ios' }).expect(204);

  assert.deepEqual(server.pushGateway.tokens, [
    { userId: user.id, token: 'device', platform: 'ios' },
  ]);
});
