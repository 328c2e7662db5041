import { fileURLToPath } from 'node:url';

import AxeBuilder from '@axe-core/playwright';

import { seedDemoClubOnce } from '../../server/dev/seed/index.js';
import { queryRow } from '../../server/src/db/query.js';
import { createSession } from '../../server/src/features/auth/sessions.js';
import { expect, test as base } from './fixtures.js';
import { createLookup } from './translations.js';

const SCREENSHOT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));

async function findSeriousAccessibilityViolations(page) {
  // react-native-web takes the role from a sheet that another covers, and leaves its aria-modal.
  const axe = new AxeBuilder({ page }).setLegacyMode().exclude('[aria-modal]:not([role])');
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

/** Charts measure their width first and draw in a later frame. */
async function waitForIdleFrames(page) {
  for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

export const test = base.extend({
  language: ({ locale }, provide) => provide(locale.slice(0, 2)),

  /** `t(key, options)` returns the app's text in the language of the current project. */
  t: ({ language }, provide) => provide(createLookup(language)),

  /** Seeds the demo club. `signIn(email)` returns one of its users, for `openApp`. */
  signIn: async ({ server, language, timezoneId }, provide) => {
    const { pool, clock } = server;
    await seedDemoClubOnce(pool, { now: clock.now(), timeZone: timezoneId });
    await pool.query('UPDATE users SET locale = $1', [language]);
    await provide(async (email) => {
      const { id } = await queryRow(pool, 'SELECT id FROM users WHERE email = $1', [email]);
      const token = await createSession(pool, id, clock.now());
      return { id, token, api: server.createClient(token) };
    });
  },

  /** `capture(page, name)` saves a PNG, and fails the test on a serious accessibility finding. */
  capture: ({}, provide, { project }) =>
    provide(async (page, name) => {
      await waitForIdleFrames(page);
      await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${project.name}/${name}.png` });
      await expect.soft(page.getByText('[missing '), `${name}: translations`).toHaveCount(0);
      expect
        .soft(await findSeriousAccessibilityViolations(page), `${name}: accessibility`)
        .toEqual([]);
    }),
});

/**
 * Captures `<name>-loading` and `<name>-error` by holding back, then failing, the requests that
 * match `url`. `openScreen()` leads to the screen. It ends on the filled screen, after Retry.
 */
export async function captureLoadingAndError({ page, t, capture, name, url, openScreen }) {
  let failRequests;
  const failure = new Promise((resolve) => {
    failRequests = resolve;
  });
  await page.route(url, (route) => failure.then(() => route.abort()));
  await openScreen();
  await expect(page.getByRole('progressbar', { name: t('common.loading') }).first()).toBeVisible();
  await capture(page, `${name}-loading`);

  failRequests();
  const retryButton = page.getByRole('button', { name: t('common.retry'), exact: true }).first();
  await expect(retryButton).toBeVisible();
  await capture(page, `${name}-error`);

  await page.unroute(url);
  await retryButton.click();
}

/** Takes the phone offline and waits for the notice. */
export async function goOffline(page, t) {
  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: t('sync.offline') })).toBeVisible();
}

export { expect, getVisibleText, openTab, pressButton } from './fixtures.js';
