import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const api = server.createClient();

function signUp(overrides) {
  return api.post('/auth/signup').send({
    email: `${randomUUID()}@example.com`,
    password: 'correct horse',
    displayName: 'Ana Silva',
    ...overrides,
  });
}

for (const [description, displayName, reason] of [
  ['missing text', undefined, 'REQUIRED'],
  ['blank text', '   ', 'TOO_SHORT'],
  ['text past its limit', 'a'.repeat(81), 'TOO_LONG'],
  ['text with NUL', 'a\0b', 'INVALID'],
  ['text with a lone surrogate', 'a\ud800', 'INVALID'],
  ['a number in place of text', 7, 'INVALID'],
]) {
  test(`${description} is refused with the field name`, async () => {
    const response = await signUp({ displayName }).expect(400);

    assert.deepEqual(response.body.fieldErrors, { displayName: reason });
  });
}

test('a length limit counts an emoji as one character', async () => {
  const response = await signUp({ displayName: '💪'.repeat(80) });

  assert.equal(response.status, 201);
});

test('malformed JSON is refused', async () => {
  const response = await api.post('/auth/signup').type('json').send('{"email":').expect(400);

  assert.deepEqual(response.body.fieldErrors, { body: 'INVALID' });
});

test('a body over 256 kB is refused', async () => {
  const response = await signUp({ displayName: 'a'.repeat(270_000) }).expect(413);

  assert.equal(response.body.code, 'PAYLOAD_TOO_LARGE');
});

test('an unknown route answers NOT_FOUND', async () => {
  const response = await api.get('/unknown').expect(404);

  assert.equal(response.body.code, 'NOT_FOUND');
});

test('responses carry HSTS', async () => {
  const response = await api.get('/health').expect(200);

  assert.match(response.headers['strict-transport-security'], /max-age=\d+/);
});
