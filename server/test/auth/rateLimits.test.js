import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  collectStatuses,
  generateEmail,
  PASSWORD,
  postJoin,
  postLogin,
  postMagicLinkRequest,
  signInByMagicLink,
  signUp,
} from '../support/accountFactories.js';
import { createClub } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer({ config: { validateResponses: true, trustProxyHops: 1 } });

function repeatRequest(count, sendRequest) {
  return collectStatuses(Array.from({ length: count }, sendRequest));
}

function failLogins(email, count) {
  return repeatRequest(count, () => postLogin(server, email, 'wrong password'));
}

function postProxiedRequest(ip) {
  return postMagicLinkRequest(server, generateEmail()).set('X-Forwarded-For', ip);
}

test('thirty athletes sign up and join from one IP address without being limited', async () => {
  const { club } = await createClub(server);

  const statuses = await repeatRequest(30, async () =>
    postJoin(await signUp(server), club.joinCode),
  );

  assert.deepEqual(statuses, Array(30).fill(201));
});

test('after ten wrong passwords, the right one is refused with the time left', async () => {
  const { email } = await signUp(server);
  await failLogins(email, 10);

  const { body, headers } = await postLogin(server, email).expect(429);

  assert.equal(body.code, 'RATE_LIMITED');
  assert.equal(Number(headers['retry-after']), body.retryAfterSec);
});

test('parallel wrong passwords cannot exceed the limit', async () => {
  const statuses = await failLogins(generateEmail(), 12);

  assert.deepEqual(statuses, [...Array(10).fill(401), 429, 429]);
});

test('a successful login clears the wrong passwords before it', async () => {
  const { email } = await signUp(server);
  await failLogins(email, 9);
  await postLogin(server, email).expect(200);

  assert.equal((await postLogin(server, email)).status, 200);
});

test('wrong current passwords count toward the login limit', async () => {
  const user = await signUp(server);
  const change = { password: PASSWORD, currentPassword: 'wrong password' };

  await repeatRequest(10, () => user.api.put('/me/password').send(change));

  assert.equal((await postLogin(server, user.email)).status, 429);
});

test('a user who hit the login limit gets back in by magic link and a new password', async () => {
  const { email } = await signUp(server);
  await failLogins(email, 10);

  const { api } = await signInByMagicLink(server, email);
  await api.put('/me/password').send({ password: PASSWORD }).expect(204);

  assert.equal((await postLogin(server, email)).status, 200);
});

test('sign-ups are limited per e-mail address', async () => {
  const account = { email: generateEmail(), password: PASSWORD, displayName: 'Ana Silva' };

  const statuses = await repeatRequest(11, () =>
    server.createClient().post('/auth/signup').send(account),
  );

  assert.equal(statuses.at(-1), 429);
});

test('an address receives at most five magic links in ten minutes', async () => {
  const email = generateEmail();

  await repeatRequest(6, () => postMagicLinkRequest(server, email));

  assert.equal(server.mailer.messages.length, 5);
});

test('an IP address is limited after 600 requests, and no other with it', async () => {
  for (let batchIndex = 0; batchIndex < 30; batchIndex += 1) {
    await repeatRequest(20, () => postProxiedRequest('192.0.2.1').expect(204));
  }

  assert.equal((await postProxiedRequest('192.0.2.1')).status, 429);
  assert.equal((await postProxiedRequest('192.0.2.2')).status, 204);
});

test('no key holds an e-mail or IP address', async () => {
  await postProxiedRequest('192.0.2.3').expect(204);

  const { rows } = await server.pool.query('SELECT key FROM rate_limits');

  assert.doesNotMatch(JSON.stringify(rows), /example\.com|192\.0\.2/);
});
