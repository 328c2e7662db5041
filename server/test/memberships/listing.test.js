import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createClub, createMember, createSquad } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { fetchBody } from '../support/wellnessFactories.js';

const server = await setUpTestServer();

/** Returns the manager of a club with `members`, by default active athletes. */
async function createManagerWithMembers(members) {
  const { club, manager } = await createClub(server);
  await Promise.all(
    members.map((member) => createMember(server, club, { role: 'athlete', ...member })),
  );
  return manager;
}

function createManagerWithAthletes(displayNames) {
  return createManagerWithMembers(displayNames.map((displayName) => ({ displayName })));
}

async function listNames(manager, query) {
  const { items } = await fetchBody(manager, '/memberships', { group: 'athletes', ...query });
  return items.map(({ displayName }) => displayName);
}

test('the pending group lists requests, then rejections', async () => {
  const manager = await createManagerWithMembers([
    { displayName: 'Ana', state: 'rejected' },
    { displayName: 'Ben', state: 'pending', role: 'coach' },
    { displayName: 'Cem', state: 'active' },
  ]);

  assert.deepEqual(await listNames(manager, { group: 'pending' }), ['Ben', 'Ana']);
});

test('the coaches group lists active coaches and the manager, then deactivated coaches', async () => {
  const manager = await createManagerWithMembers([
    { displayName: 'Ana', role: 'coach', state: 'deactivated' },
    { displayName: 'Ben', role: 'coach' },
    { displayName: 'Cem', role: 'athlete' },
  ]);

  assert.deepEqual(await listNames(manager, { group: 'coaches' }), ['Ben', 'Morgan Hale', 'Ana']);
});

test('names sort without case and accents', async () => {
  const manager = await createManagerWithAthletes(['Zoe', 'ben', 'Álvaro']);

  assert.deepEqual(await listNames(manager), ['Álvaro', 'ben', 'Zoe']);
});

test('a member is listed with their teams', async () => {
  const { manager, team } = await createSquad(server);

  const { items } = await fetchBody(manager, '/memberships', { group: 'athletes' });

  assert.deepEqual(items[0].teams, [team]);
});

for (const [description, search, expectedNames] of [
  ['ignores case, accents and outer spaces', ' JOSE MU ', ['José Muñoz']],
  ['treats % as text', '%', ['100% Sam']],
  ['treats _ as text', '_', ['kim_lee']],
  ['lists everyone when it is empty', '', ['100% Sam', 'José Muñoz', 'kim_lee']],
]) {
  test(`search ${description}`, async () => {
    const manager = await createManagerWithAthletes(['José Muñoz', '100% Sam', 'kim_lee']);

    assert.deepEqual(await listNames(manager, { search }), expectedNames);
  });
}

test('search finds an e-mail address', async () => {
  const { manager, athlete } = await createSquad(server, { athleteCount: 2 });

  assert.deepEqual(await listNames(manager, { search: athlete.email }), [athlete.displayName]);
});

test('pages hold every member once, across equal names and states', async () => {
  const manager = await createManagerWithMembers([
    { displayName: 'Sam' },
    { displayName: 'Sam' },
    { displayName: 'sam' },
    { displayName: 'Zoe' },
    { displayName: 'Ana', state: 'deactivated' },
  ]);
  const { items: expectedItems } = await fetchBody(manager, '/memberships', { group: 'athletes' });

  const items = [];
  let cursor;
  do {
    const page = await fetchBody(manager, '/memberships', { group: 'athletes', limit: 2, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);

  assert.deepEqual(items, expectedItems);
});

test('a malformed cursor is refused with the field name', async () => {
  const { manager } = await createClub(server);

  const { body } = await manager.api.get('/memberships?group=athletes&cursor=abc').expect(400);

  assert.deepEqual(body.fieldErrors, { cursor: 'INVALID' });
});
