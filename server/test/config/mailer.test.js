import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createSmtpMailer } from '../../src/mailer.js';

for (const [smtpUrl, isTlsRequired] of [
  ['smtp://mail.example.org', true],
  ['smtp://localhost:2525', false],
]) {
  test(`${smtpUrl} ${isTlsRequired ? 'requires' : 'does not require'} STARTTLS`, () => {
    const mailer = createSmtpMailer({ smtpUrl, mailFrom: 'hello@fettle.test' });

    assert.equal(mailer.transporter.options.requireTLS, isTlsRequired);
  });
}
