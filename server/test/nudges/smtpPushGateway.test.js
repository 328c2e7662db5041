import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { createSmtpPushGateway } from '../../src/features/nudges/smtpPushGateway.js';
import { createSmtpMailer } from '../../src/mailer.js';
import { createUser } from '../support/factories.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { createSquadWithBatch, sendNudge } from '../support/taskFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const smtp = await startSmtpServer();
// The real gateway needs the server's pool, so its methods are assigned once the server exists.
const pushGateway = {};
const server = await setUpTestServer({ pushGateway });
const mailer = createSmtpMailer({ smtpUrl: smtp.url, mailFrom: 'Fettle <fettle@example.com>' });
Object.assign(
  pushGateway,
  createSmtpPushGateway({ pool: server.pool, clock: server.clock, mailer }),
);

afterEach(() => Object.assign(smtp, { messages: [], isRefusing: false, refusedAddresses: [] }));
after(() => smtp.stop());

const getEmails = (users) => users.map(({ email }) => email).sort();
const getDeliveredEmails = () => smtp.messages.flatMap(({ recipients }) => recipients).sort();

test('a full team of 500 is reached in ten messages', async () => {
  const task = await createSquadWithBatch(server, { athleteCount: 500 });

  await sendNudge(task).expect(200);

  assert.deepEqual(getDeliveredEmails(), getEmails(task.athletes));
  assert.equal(smtp.messages.length, 10);
});

test("no header holds a recipient's address", async () => {
  const task = await createSquadWithBatch(server, { athleteCount: 2 });

  await sendNudge(task);

  const headerText = smtp.messages[0].headerLines.map(({ line }) => line).join('\n');
  assert.deepEqual(
    getEmails(task.athletes).filter((email) => headerText.includes(email)),
    [],
  );
});

for (const title of ['=1+1', '<b>x</b>']) {
  test(`a title of ${title} stays text`, async () => {
    await sendNudge(await createSquadWithBatch(server, { title }));

    const [{ subject, text, html }] = smtp.messages;
    assert.deepEqual(
      { subject, firstLine: text.split('\n')[0], html },
      { subject: `Reminder: ${title}`, firstLine: `Reminder: ${title}`, html: false },
    );
  });
}

test('a line break in the title stays inside the subject', async () => {
  await sendNudge(await createSquadWithBatch(server, { title: 'Roll\r\nBcc: other@example.com' }));

  assert.equal(smtp.messages[0].subject, 'Reminder: Roll Bcc: other@example.com');
});

test('a refusing SMTP server gives SEND_FAILED', async () => {
  const task = await createSquadWithBatch(server);
  smtp.isRefusing = true;

  assert.equal((await sendNudge(task)).body.code, 'SEND_FAILED');
});

test('one refused address fails only its athlete', async () => {
  const task = await createSquadWithBatch(server, { athleteCount: 2 });
  smtp.refusedAddresses.push(task.athlete.email);

  const { body } = await sendNudge(task);

  assert.deepEqual(body, {
    sentCount: 1,
    skipped: [{ athleteId: task.athlete.id, displayName: 'Athlete 1', reason: 'send_failed' }],
  });
});

test('a push token belongs to the user who registered it last', async () => {
  const [firstUser, secondUser] = await Promise.all([createUser(server), createUser(server)]);

  await pushGateway.registerToken(firstUser.id, 'device-token', 'android');
  await pushGateway.registerToken(secondUser.id, 'device-token', 'android');

  const { rows } = await server.pool.query('SELECT token, user_id FROM push_tokens');
  assert.deepEqual(rows, [{ token: 'device-token', user_id: secondUser.id }]);
});
