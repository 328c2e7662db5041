import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signUp } from '../support/accountFactories.js';
import { setUpTestServer } from '../support/testServer.js';
import { fetchBody } from '../support/wellnessFactories.js';
import { countRowsContaining, createFullHistory, listPersonalValues } from './fullHistory.js';

const server = await setUpTestServer();

function toTableName(section) {
  return section.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function countExportedRows({ exportedAt, profile, ...sections }) {
  const entries = Object.entries({ users: [profile], ...sections })
    .filter(([, rows]) => rows.length > 0)
    .map(([section, rows]) => [toTableName(section), rows.length]);
  return Object.fromEntries(entries);
}

for (const role of ['athlete', 'coach']) {
  test(`the ${role}'s export holds every row about them in every table`, async () => {
    const user = (await createFullHistory(server))[role];

    const accountExport = await fetchBody(user, '/me/export');

    assert.deepEqual(
      countExportedRows(accountExport),
      await countRowsContaining(server, listPersonalValues(user)),
    );
  });

  test(`the ${role}'s export holds nothing about others, and no join code`, async () => {
    const history = await createFullHistory(server);
    const others = [history.athlete, history.teammate, history.coach, history.secondCoach].filter(
      (user) => user !== history[role],
    );
    const foreignValues = [...others.flatMap(listPersonalValues), history.club.joinCode];

    const { text } = await history[role].api.get('/me/export').expect(200);

    assert.deepEqual(
      foreignValues.filter((value) => text.includes(value)),
      [],
    );
  });
}

test('the export holds no password hash or token hash', async () => {
  const user = await signUp(server);

  const { text } = await user.api.get('/me/export').expect(200);

  assert.doesNotMatch(text, /hash|argon2/i);
});
