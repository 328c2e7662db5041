const { execFileSync } = require('node:child_process');

const { defineConfig } = require('@playwright/test');

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'bench', testDir: 'e2e/bench', workers: 1 },
    { name: 'gallery', testDir: 'e2e/gallery', use: { deviceScaleFactor: 2 } },
    {
      name: 'gallery-small-german',
      testDir: 'e2e/gallery',
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 568 }, locale: 'de-DE' },
    },
  ],
});
