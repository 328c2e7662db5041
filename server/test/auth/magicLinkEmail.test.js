import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { MAGIC_LINK_EMAIL_TEXTS } from '../../src/features/auth/texts.js';
import { createLogger } from '../../src/logger.js';
import { createSmtpMailer } from '../../src/mailer.js';
import {
  generateEmail,
  parseMagicLink,
  postMagicLinkRequest,
  postMagicToken,
} from '../support/accountFactories.js';
import { createUser } from '../support/factories.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { setUpTestServer } from '../support/testServer.js';

const smtp = await startSmtpServer();
after(() => smtp.stop());
const server = await setUpTestServer({
  mailer: createSmtpMailer({ smtpUrl: smtp.url, mailFrom: 'Fettle <hello@fettle.test>' }),
  logger: createLogger({ level: 'silent' }),
});

async function receiveEmail(email, locale) {
  await postMagicLinkRequest(server, email, locale).expect(204);
  return smtp.messages.find(({ recipients }) => recipients.includes(email));
}

test('the e-mail arrives at an SMTP server with a link that signs in', async () => {
  const user = await createUser(server);

  const link = parseMagicLink(await receiveEmail(user.email));

  const { body } = await postMagicToken(server, link.searchParams.get('token')).expect(200);
  assert.equal(body.user.id, user.id);
});

test('the HTML part links to the same page as the text part', async () => {
  const message = await receiveEmail(generateEmail());

  assert.ok(message.html.includes(`href="${parseMagicLink(message)}"`));
});

test("the e-mail is in the account's language, whatever the request asks for", async () => {
  const { email } = await createUser(server, { locale: 'de' });

  const message = await receiveEmail(email, 'es');

  assert.equal(message.subject, MAGIC_LINK_EMAIL_TEXTS.de.subject);
});

test('the e-mail to a new address is in the language of the request', async () => {
  const message = await receiveEmail(generateEmail(), 'es');

  assert.equal(message.subject, MAGIC_LINK_EMAIL_TEXTS.es.subject);
});

test('a refusal by the SMTP server answers SEND_FAILED', async () => {
  const email = generateEmail();
  smtp.refusedAddresses.push(email);

  const { body } = await postMagicLinkRequest(server, email).expect(502);

  assert.equal(body.code, 'SEND_FAILED');
});
