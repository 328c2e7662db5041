import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAGIC_LINK_EMAIL_TEXTS, MAGIC_LINK_PAGE_TEXTS } from '../../src/features/auth/texts.js';
import { JOIN_PAGE_TEXTS } from '../../src/features/clubs/texts.js';
import { renderLandingPage } from '../../src/http/landingPage.js';
import { createClub } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const api = server.createClient();

test('the magic link page opens the app with the token', async () => {
  const { text } = await api.get('/auth/magic/open?token=a-b_c').expect('Content-Type', /html/);

  assert.ok(text.includes('href="fettle://magic-link?token=a-b_c"'));
});

test('the join page opens the app with the code in upper case', async () => {
  const { text } = await api.get('/join/k7qm4xpd').expect('Content-Type', /html/);

  assert.ok(text.includes('href="fettle://join/K7QM4XPD"'));
});

test('the join page shows the code', async () => {
  const { text } = await api.get('/join/K7QM4XPD').expect(200);

  assert.ok(text.includes('>K7QM4XPD<'));
});

test('the join page does not reveal whether a code exists', async () => {
  const { club } = await createClub(server);

  const existing = await api.get(`/join/${club.joinCode}`).expect(200);
  const unknown = await api.get('/join/22222222').expect(200);

  assert.equal(existing.text.replaceAll(club.joinCode, '22222222'), unknown.text);
});

for (const path of ['/join/K7QM4XPD', '/auth/magic/open?token=abc']) {
  test(`${path} opens with a tracking parameter appended`, async () => {
    const response = await api.get(path).query({ utm_source: 'chat' });

    assert.equal(response.status, 200);
  });
}

for (const [acceptLanguage, locale] of [
  ['de-AT,en;q=0.5', 'de'],
  ['fr,es-MX;q=0.8', 'es'],
  ['fr', 'en'],
]) {
  test(`Accept-Language "${acceptLanguage}" gets the page in "${locale}"`, async () => {
    const { text } = await api.get('/join/K7QM4XPD').set('Accept-Language', acceptLanguage);

    assert.ok(text.includes(JOIN_PAGE_TEXTS[locale].title));
  });
}

test('a page escapes its values', () => {
  const request = { acceptsLanguages: () => 'en' };
  const markup = '"><em>';

  const html = renderLandingPage(request, {
    textsByLocale: JOIN_PAGE_TEXTS,
    appPath: markup,
    code: markup,
  });

  assert.ok(!html.includes('<em>'));
});

for (const [name, { en, de, es }] of Object.entries({
  MAGIC_LINK_EMAIL_TEXTS,
  MAGIC_LINK_PAGE_TEXTS,
  JOIN_PAGE_TEXTS,
})) {
  test(`every language has every key of ${name}`, () => {
    assert.deepEqual([Object.keys(de), Object.keys(es)], [Object.keys(en), Object.keys(en)]);
  });
}
