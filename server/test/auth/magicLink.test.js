import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE_MS } from '../../src/utils/time.js';
import {
  collectStatuses,
  generateEmail,
  getProfile,
  PASSWORD,
  parseMagicLink,
  postLogin,
  postMagicLinkRequest,
  postMagicToken,
  requestMagicToken,
  signInByMagicLink,
  signUp,
} from '../support/accountFactories.js';
import { createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

test('a request gets the same answer for a known and an unknown address', async () => {
  const { email } = await createUser(server);

  const known = await postMagicLinkRequest(server, email);
  const unknown = await postMagicLinkRequest(server, generateEmail());

  assert.deepEqual([known.status, known.text], [unknown.status, unknown.text]);
});

test('a link signs in to the account with its address, whatever the case', async () => {
  const { id, email } = await createUser(server);

  const session = await signInByMagicLink(server, email.toUpperCase());

  assert.equal((await getProfile(session)).id, id);
});

test('a GET of the link does not use it up', async () => {
  await postMagicLinkRequest(server, generateEmail()).expect(204);
  const link = parseMagicLink(server.mailer.messages[0]);

  await server
    .createClient()
    .get(link.pathname + link.search)
    .expect(200);

  assert.equal((await postMagicToken(server, link.searchParams.get('token'))).status, 200);
});

test('of two parallel verifications, one succeeds', async () => {
  const token = await requestMagicToken(server, generateEmail());

  const statuses = await collectStatuses([
    postMagicToken(server, token),
    postMagicToken(server, token),
  ]);

  assert.deepEqual(statuses, [200, 400]);
});

test('two links for a new address, used in parallel, create one account', async () => {
  const email = generateEmail();
  const tokens = [await requestMagicToken(server, email), await requestMagicToken(server, email)];

  const [first, second] = await Promise.all(
    tokens.map((token) => postMagicToken(server, token).expect(200)),
  );

  assert.equal(first.body.user.id, second.body.user.id);
});

test('a link works until its 15 minutes end', async () => {
  const token = await requestMagicToken(server, generateEmail());

  server.clock.advanceTime(15 * MINUTE_MS - 1);

  assert.equal((await postMagicToken(server, token)).status, 200);
});

test('a link expires after 15 minutes', async () => {
  const token = await requestMagicToken(server, generateEmail());

  server.clock.advanceTime(15 * MINUTE_MS);

  assert.equal((await postMagicToken(server, token)).body.code, 'MAGIC_LINK_INVALID');
});

test('an unused link creates no account', async () => {
  const email = generateEmail();

  await requestMagicToken(server, email);

  const { rowCount } = await server.pool.query('SELECT FROM users WHERE email = $1', [email]);
  assert.equal(rowCount, 0);
});

test('a link for a new address creates an account without a name, in the requested language', async () => {
  const session = await signInByMagicLink(server, generateEmail(), 'es');

  const { displayName, locale } = await getProfile(session);

  assert.deepEqual({ displayName, locale }, { displayName: null, locale: 'es' });
});

test('the first link revokes the password from before, and says so', async () => {
  const { email } = await signUp(server);

  const session = await signInByMagicLink(server, email);

  assert.equal(session.wasPasswordRevoked, true);
  assert.equal((await postLogin(server, email)).status, 401);
});

test('the first link revokes the sessions from before', async () => {
  const user = await signUp(server);

  await signInByMagicLink(server, user.email);

  assert.equal((await user.api.get('/me')).status, 401);
});

test('a later link keeps the password and the sessions', async () => {
  const email = generateEmail();
  const firstSession = await signInByMagicLink(server, email);
  await firstSession.api.put('/me/password').send({ password: PASSWORD }).expect(204);

  const secondSession = await signInByMagicLink(server, email);

  assert.equal(secondSession.wasPasswordRevoked, false);
  assert.equal((await getProfile(firstSession)).hasPassword, true);
});
