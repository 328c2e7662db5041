import { test as base, expect } from '@playwright/test';

import { startTestServer } from '../../server/test/support/startTestServer.js';
import { TEST_START_TIME } from '../../server/test/support/testClock.js';
import { buildStorageState, getPreviewUrl, servePreview } from './preview.js';

/** A running clock that the server and every browser page share. */
function createSharedClock() {
  let offsetMs = Date.parse(TEST_START_TIME) - Date.now();
  const contexts = [];
  const clock = {
    now: () => new Date(Date.now() + offsetMs),
    async attachContext(context) {
      contexts.push(context);
      await context.clock.install({ time: clock.now() });
    },
    /** Jumps ahead. The pages' due timers fire once, as after a phone's sleep. */
    async jumpTo(time) {
      const durationMs = new Date(time) - clock.now();
      offsetMs += durationMs;
      await Promise.all(contexts.map((context) => context.clock.fastForward(durationMs)));
    },
    /** Jumps past the next poll of a live screen. */
    jumpToNextPoll: () => clock.jumpTo(clock.now().getTime() + 21_000),
  };
  return clock;
}

export const test = base.extend({
  /** The real API on a new database, starting on Monday 8 March 2027 at 09:00 in London. */
  server: async ({}, provide) => {
    const clock = createSharedClock();
    const server = await startTestServer({ clock });
    await provide({ ...server, clock });
    await server.stop();
  },

  /**
   * `openApp(user, settings)` returns the page of a separate phone, signed in as `user` when given.
   * `settings` are those of dev/README.md. An uncaught error in any page fails the test.
   */
  openApp: async ({ browser, server }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async (user, settings) => {
      const context = await browser.newContext({
        storageState: user ? buildStorageState(user) : undefined,
      });
      contexts.push(context);
      await servePreview(context);
      await server.clock.attachContext(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await page.goto(getPreviewUrl({ apiUrl: server.url, ...settings }));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

/** Screens below the top one stay in the page, so text is looked up among visible elements. */
export function getVisibleText(page, text, options) {
  return page.getByText(text, options).filter({ visible: true });
}

export function openTab(page, name) {
  return page.getByRole('tablist').last().getByRole('tab', { name, exact: true }).click();
}

export function pressButton(page, name) {
  return page
    .getByRole('button', { name, exact: typeof name === 'string' })
    .last()
    .click();
}

export { expect };
