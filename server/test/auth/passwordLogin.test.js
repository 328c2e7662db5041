import assert from 'node:assert/strict';
import { test } from 'node:test';

import { queryRow } from '../../src/db/query.js';
import { DAY_MS } from '../../src/utils/time.js';
import { generateEmail, PASSWORD, postLogin, signUp } from '../support/accountFactories.js';
import { createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

function postSignUp(overrides) {
  const account = { email: generateEmail(), password: PASSWORD, displayName: 'Ana Silva' };
  return server
    .createClient()
    .post('/auth/signup')
    .send({ ...account, ...overrides });
}

test('" Ana@Example.COM " signs in as ana@example.com', async () => {
  const user = await signUp(server, { email: 'ana@example.com' });

  const { body } = await postLogin(server, ' Ana@Example.COM ').expect(200);

  assert.equal(body.user.id, user.id);
});

test('an address cannot sign up again in another case', async () => {
  const { email } = await signUp(server);

  const { body } = await postSignUp({ email: email.toUpperCase() }).expect(409);

  assert.equal(body.code, 'EMAIL_TAKEN');
});

for (const [length, reason] of [
  [7, 'TOO_SHORT'],
  [129, 'TOO_LONG'],
]) {
  test(`a password of ${length} characters is refused`, async () => {
    const { body } = await postSignUp({ password: 'a'.repeat(length) }).expect(400);

    assert.deepEqual(body.fieldErrors, { password: reason });
  });
}

test('a password is stored as an argon2id hash', async () => {
  const { id } = await signUp(server);

  const user = await queryRow(server.pool, 'SELECT password_hash FROM users WHERE id = $1', [id]);

  assert.match(user.passwordHash, /^\$argon2id\$/);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { email } = await signUp(server);

  const wrongPassword = await postLogin(server, email, 'wrong password').expect(401);
  const unknownAddress = await postLogin(server, generateEmail()).expect(401);

  assert.deepEqual(wrongPassword.body, unknownAddress.body);
});

test('an account without a password cannot log in with one', async () => {
  const { email } = await createUser(server);

  const { body } = await postLogin(server, email).expect(401);

  assert.equal(body.code, 'INVALID_CREDENTIALS');
});

test('logging out revokes that session only', async () => {
  const user = await signUp(server);
  const { body: otherSession } = await postLogin(server, user.email).expect(200);

  await user.api.post('/auth/logout').expect(204);

  assert.equal((await user.api.get('/me')).status, 401);
  assert.equal((await server.createClient(otherSession.token).get('/me')).status, 200);
});

test('a session expires after 90 days without use', async () => {
  const user = await createUser(server);

  server.clock.advanceTime(90 * DAY_MS);

  assert.equal((await user.api.get('/me')).status, 401);
});

test('using a session restarts its 90 days', async () => {
  const user = await createUser(server);
  server.clock.advanceTime(89 * DAY_MS);
  await user.api.get('/me').expect(200);

  server.clock.advanceTime(89 * DAY_MS);

  assert.equal((await user.api.get('/me')).status, 200);
});
