import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { createLogger } from '../../src/logger.js';
import {
  PASSWORD,
  postLogin,
  postMagicLinkRequest,
  postMagicToken,
  requestMagicToken,
  signUp,
} from '../support/accountFactories.js';
import { createSquad } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { postCheckIn, postManualMetric } from '../support/wellnessFactories.js';

const logLines = [];
const server = await setUpTestServer({
  logger: createLogger({ destination: { write: (line) => logLines.push(line) } }),
});
beforeEach(() => logLines.splice(0));

function assertNotLogged(values) {
  assert.notEqual(logLines.length, 0);
  assert.deepEqual(
    logLines.filter((line) => values.some((value) => line.includes(value))),
    [],
  );
}

test('signing in logs no address, password or token', async () => {
  const user = await signUp(server);
  await postLogin(server, user.email).expect(200);
  const magicToken = await requestMagicToken(server, user.email);
  await user.api.get('/auth/magic/open').query({ token: magicToken }).expect(200);
  const { body } = await postMagicToken(server, magicToken).expect(200);

  assertNotLogged([user.email, PASSWORD, user.token, magicToken, body.token]);
});

test('a malformed login body is not logged', async () => {
  await server
    .createClient()
    .post('/auth/login')
    .type('json')
    .send(`{"password":"${PASSWORD}`)
    .expect(400);

  assertNotLogged([PASSWORD]);
});

test('the join page logs no code', async () => {
  await server.createClient().get('/join/K7QM4XPD').expect(200);

  assertNotLogged(['K7QM4XPD']);
});

test('a check-in and a metric log no note or health value', async () => {
  const { athlete } = await createSquad(server);

  await postCheckIn(server, athlete, { note: 'Sore knee' }).expect(200);
  await postManualMetric(server, athlete, { type: 'vo2max', value: 48.5 }).expect(200);

  assertNotLogged(['Sore knee', '48.5']);
});

test('a database error logs no value of the refused row', async (context) => {
  const { athlete } = await createSquad(server);
  await server.pool.query(
    'ALTER TABLE check_ins ADD CONSTRAINT refuse_all CHECK (false) NOT VALID',
  );
  context.after(() => server.pool.query('ALTER TABLE check_ins DROP CONSTRAINT refuse_all'));

  await postCheckIn(server, athlete, { note: 'Sore knee' }).expect(500);

  assertNotLogged(['Sore knee']);
});

test('an SMTP error logs no address', async (context) => {
  context.mock.method(server.mailer, 'sendMail', async ({ to }) => {
    throw new Error(`550 <${to}>: recipient refused`);
  });

  await postMagicLinkRequest(server, 'ana@example.com').expect(502);

  assertNotLogged(['ana@example.com']);
});
