import { readFile } from 'node:fs/promises';

import {
  PASSWORD,
  postLogin,
  postMagicLinkRequest,
  signUp,
} from '../../server/test/support/accountFactories.js';
import { createSquad } from '../../server/test/support/factories.js';
import { openDeepLink, readDeepLinkFromEmail } from '../support/deepLinks.js';
import { expect, openTab, pressButton, test } from '../support/fixtures.js';

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

function getTab(page, name) {
  return page.getByRole('tab', { name, exact: true });
}

/** Creates an account with PASSWORD that manages a club. */
async function signUpManager(server, email) {
  const { api } = await signUp(server, { email });
  await api
    .post('/clubs')
    .send({ name: 'River FC', country: 'GB', timezone: 'Europe/London' })
    .expect(201);
}

test('" Ana@Example.COM " signs in with the password of ana@example.com', async ({
  server,
  openApp,
}) => {
  await signUpManager(server, 'ana@example.com');
  const page = await openApp();

  await pressButton(page, 'Sign in');
  await fillField(page, 'E-mail', ' Ana@Example.COM ');
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');

  await expect(getTab(page, 'Club')).toBeVisible();
});

test('the link in the e-mail signs in on a cold start', async ({ server, openApp }) => {
  const { athlete } = await createSquad(server);
  await postMagicLinkRequest(server, athlete.email).expect(204);

  const page = await openApp(null, { link: await readDeepLinkFromEmail(server) });

  await expect(getTab(page, 'Today')).toBeVisible();
});

test('a forgotten password is replaced through the e-mailed link', async ({ server, openApp }) => {
  await signUpManager(server, 'ana@example.com');
  const page = await openApp();

  await pressButton(page, 'Sign in');
  await fillField(page, 'E-mail', 'ana@example.com');
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send link');
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();
  await openDeepLink(page, await readDeepLinkFromEmail(server));
  await pressButton(page, 'Set a new password');
  await fillField(page, 'New password', 'a new password');
  await pressButton(page, 'Save password');

  await expect(getTab(page, 'Club')).toBeVisible();
  expect((await postLogin(server, 'ana@example.com', 'a new password')).status).toBe(200);
});

test('a server that does not answer within 15 seconds gives a retry message', async ({
  openApp,
}) => {
  const page = await openApp();
  await page.route('**/auth/login', () => {});

  await pressButton(page, 'Sign in');
  await fillField(page, 'E-mail', 'ana@example.com');
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');

  await expect(page.getByText('The server is taking too long. Try again.')).toBeVisible({
    timeout: 30_000,
  });
});

test("the export is a JSON file with the user's records", async ({ server, openApp }) => {
  const { athlete } = await createSquad(server);
  const page = await openApp(athlete);
  await openTab(page, 'Profile');

  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, /^Export my data/);
  const download = await downloadPromise;

  const { body: expectedExport } = await athlete.api.get('/me/export').expect(200);
  const content = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(download.suggestedFilename()).toBe('fettle-export-2027-03-08.json');
  expect(content).toEqual({ ...expectedExport, exportedAt: expect.any(String) });
});

test('deleting the account erases it from the server and the phone', async ({
  server,
  openApp,
}) => {
  const { athlete } = await createSquad(server);
  const page = await openApp(athlete);
  await openTab(page, 'Profile');

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete for good');

  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  const { rows } = await server.pool.query('SELECT id FROM users WHERE id = $1', [athlete.id]);
  expect(rows).toEqual([]);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
