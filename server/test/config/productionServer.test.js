import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import supertest from 'supertest';

import { generateEmail, parseMagicLink } from '../support/accountFactories.js';
import {
  buildEnvironment,
  PRODUCTION_ENTRY_POINT,
  startServerProcess,
} from '../support/serverProcess.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { createTestDatabase } from '../support/testDatabase.js';

const database = await createTestDatabase();
const smtp = await startSmtpServer();
const certificateDirectory = mkdtempSync(path.join(tmpdir(), 'fettle-tls-'));
after(async () => {
  rmSync(certificateDirectory, { recursive: true });
  await smtp.stop();
  await database.drop();
});

const ENVIRONMENT_WITHOUT_TLS = buildEnvironment({
  DATABASE_URL: database.databaseUrl,
  SMTP_URL: smtp.url,
  TRUST_PROXY_HOPS: '0',
});

function createCertificate() {
  const certFile = path.join(certificateDirectory, 'cert.pem');
  const keyFile = path.join(certificateDirectory, 'key.pem');
  const options = 'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost'.split(' ');
  execFileSync('openssl', [...options, '-out', certFile, '-keyout', keyFile], { stdio: 'pipe' });
  return { TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile };
}

/** Runs src/main.js until the test ends. */
async function startProductionServer(context, settings) {
  const serverProcess = await startServerProcess({ ...ENVIRONMENT_WITHOUT_TLS, ...settings });
  context.after(() => serverProcess.stop());
  return serverProcess;
}

test('the server refuses to start without TLS or a declared proxy', () => {
  const { status, stderr } = spawnSync(process.execPath, [PRODUCTION_ENTRY_POINT], {
    env: ENVIRONMENT_WITHOUT_TLS,
    encoding: 'utf8',
  });

  assert.equal(status, 1);
  assert.match(stderr, /^TLS is required.*\n$/);
});

test('with a certificate, the server serves HTTPS with HSTS', async (context) => {
  const settings = createCertificate();
  const { port } = await startProductionServer(context, settings);

  const { headers } = await supertest(`https://localhost:${port}`)
    .get('/health')
    .ca(readFileSync(settings.TLS_CERT_FILE))
    .expect(200);

  assert.match(headers['strict-transport-security'], /max-age=\d+/);
});

test('with a certificate, the server does not answer plain HTTP', async (context) => {
  const { port } = await startProductionServer(context, createCertificate());

  await assert.rejects(async () => supertest(`http://localhost:${port}`).get('/health'), {
    code: 'ECONNRESET',
  });
});

test('behind a proxy, the server e-mails magic links on PUBLIC_URL', async (context) => {
  const { port } = await startProductionServer(context, { TRUST_PROXY_HOPS: '1' });

  await supertest(`http://localhost:${port}`)
    .post('/auth/magic')
    .send({ email: generateEmail() })
    .expect(204);

  assert.equal(parseMagicLink(smtp.messages.at(-1)).origin, 'https://fettle.test');
});
