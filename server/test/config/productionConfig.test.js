import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseProductionConfig } from '../../src/config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/fettle',
  PUBLIC_URL: 'https://fettle.test',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'hello@fettle.test',
  TRUST_PROXY_HOPS: '1',
};

function parseConfig(overrides) {
  return parseProductionConfig({ ...ENVIRONMENT, ...overrides });
}

for (const name of Object.keys(ENVIRONMENT)) {
  test(`a missing ${name} is refused by name`, () => {
    assert.throws(() => parseConfig({ [name]: undefined }), new RegExp(name));
  });
}

for (const hops of ['0', '-1', 'true']) {
  test(`TRUST_PROXY_HOPS=${hops} does not declare a proxy`, () => {
    assert.throws(() => parseConfig({ TRUST_PROXY_HOPS: hops }), /TRUST_PROXY_HOPS/);
  });
}

test('a certificate without a key is refused', () => {
  assert.throws(() => parseConfig({ TLS_CERT_FILE: 'cert.pem' }), /TLS_KEY_FILE/);
});

test('a PUBLIC_URL without HTTPS is refused', () => {
  assert.throws(() => parseConfig({ PUBLIC_URL: 'http://fettle.test' }), /PUBLIC_URL/);
});

test('PUBLIC_URL loses its trailing slash', () => {
  assert.equal(
    parseConfig({ PUBLIC_URL: 'https://fettle.test/' }).publicUrl,
    'https://fettle.test',
  );
});
