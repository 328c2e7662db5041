import { createSquad } from '../../server/test/support/factories.js';
import { fetchMetricHistory } from '../../server/test/support/wellnessFactories.js';
import { expect, getVisibleText, openTab, pressButton, test } from '../support/fixtures.js';

async function connectHealthSource(page) {
  await openTab(page, 'Metrics');
  await pressButton(page, 'Connect Health Connect');
  await pressButton(page, 'Agree and connect');
}

async function submitRestingHeartRate(page, text) {
  await pressButton(page, 'Add manually');
  await page.getByRole('radio', { name: 'Resting HR' }).click();
  await page.getByRole('textbox', { name: 'Value' }).fill(text);
  await pressButton(page, 'Save');
}

test('acceptance check 9: manual metric validation', async ({ server, openApp }) => {
  const { athlete } = await createSquad(server);
  const page = await openApp(athlete, { health: 'denied' });
  await connectHealthSource(page);
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();

  await submitRestingHeartRate(page, '52');
  const tile = page.getByRole('button', { name: 'Resting HR' }).last();
  await expect(tile).toHaveText(/52 bpm.*Manual · today$/);

  await submitRestingHeartRate(page, '300');
  await expect(getVisibleText(page, 'Enter a value from 25 to 120 bpm.')).toBeVisible();
  expect(await fetchMetricHistory(athlete, 'resting_hr')).toMatchObject([
    { value: 52, source: 'manual' },
  ]);
});

test('a second sync stores nothing new on the server', async ({ server, openApp }) => {
  const { athlete } = await createSquad(server);
  const page = await openApp(athlete);
  await connectHealthSource(page);
  await expect(getVisibleText(page, /^Synced \d/)).toBeVisible();
  const syncResults = [];
  page.on('response', async (response) => {
    if (response.url().endsWith('/metrics/sync') && response.request().method() === 'POST') {
      syncResults.push(await response.json());
    }
  });

  await page.reload();

  await expect.poll(() => syncResults).toEqual(Array(5).fill({ storedCount: 0, skippedCount: 0 }));
});
