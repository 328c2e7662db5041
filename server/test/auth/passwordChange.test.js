import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE_MS } from '../../src/utils/time.js';
import {
  generateEmail,
  getProfile,
  PASSWORD,
  postLogin,
  signInByMagicLink,
  signUp,
} from '../support/accountFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const NEW_PASSWORD = 'battery staple';

function putPassword({ api }, currentPassword) {
  return api.put('/me/password').send({ password: NEW_PASSWORD, currentPassword });
}

/** Returns the address of an account that has proven it and has `PASSWORD`. */
async function createVerifiedAccount() {
  const email = generateEmail();
  const { api } = await signInByMagicLink(server, email);
  await api.put('/me/password').send({ password: PASSWORD }).expect(204);
  return email;
}

test('a new password replaces the old one', async () => {
  const user = await signUp(server);

  await putPassword(user, PASSWORD).expect(204);

  assert.equal((await postLogin(server, user.email, NEW_PASSWORD)).status, 200);
  assert.equal((await postLogin(server, user.email, PASSWORD)).status, 401);
});

test('a new password revokes every other session', async () => {
  const user = await signUp(server);
  const { body: otherSession } = await postLogin(server, user.email).expect(200);

  await putPassword(user, PASSWORD).expect(204);

  assert.equal((await user.api.get('/me')).status, 200);
  assert.equal((await server.createClient(otherSession.token).get('/me')).status, 401);
});

test('a wrong current password is a field error', async () => {
  const user = await signUp(server);

  const { body } = await putPassword(user, 'wrong password').expect(400);

  assert.deepEqual(body.fieldErrors, { currentPassword: 'WRONG_PASSWORD' });
});

test('a missing current password is a field error', async () => {
  const user = await signUp(server);

  const { body } = await putPassword(user).expect(400);

  assert.deepEqual(body.fieldErrors, { currentPassword: 'REQUIRED' });
});

test('after a magic link, a forgotten password can be replaced without it', async () => {
  const email = await createVerifiedAccount();
  const session = await signInByMagicLink(server, email);

  await putPassword(session).expect(204);

  assert.equal((await postLogin(server, email, NEW_PASSWORD)).status, 200);
});

test('the current password is required again 30 minutes after a magic link', async () => {
  const session = await signInByMagicLink(server, await createVerifiedAccount());

  server.clock.advanceTime(30 * MINUTE_MS);

  assert.equal((await putPassword(session)).status, 400);
});

test('the current password is required again once a new one is set', async () => {
  const session = await signInByMagicLink(server, await createVerifiedAccount());

  await putPassword(session).expect(204);

  assert.equal((await getProfile(session)).isCurrentPasswordRequired, true);
});

test("a magic link does not waive the current password in the user's other sessions", async () => {
  const email = await createVerifiedAccount();
  const { body: otherSession } = await postLogin(server, email).expect(200);
  await signInByMagicLink(server, email);

  const response = await putPassword({ api: server.createClient(otherSession.token) });

  assert.equal(response.status, 400);
});
