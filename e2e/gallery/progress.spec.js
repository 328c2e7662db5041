import { createMember, createSquad } from '../../server/test/support/factories.js';
import {
  captureLoadingAndError,
  expect,
  getVisibleText,
  goOffline,
  openTab,
  pressButton,
  test,
} from '../support/gallery.js';

function selectPeriod(page, t, dayCount) {
  return page.getByRole('tab', { name: t('common.period', { dayCount }) }).click();
}

test('progress of the demo athlete', async ({ openApp, signIn, capture, t }) => {
  const page = await openApp(await signIn('athlete@fettle.test'));
  await captureLoadingAndError({
    page,
    t,
    capture,
    name: 'progress',
    url: '**/trends*',
    openScreen: () => openTab(page, t('common.tabs.Progress')),
  });
  const lastTile = page.getByRole('button', { name: t('checkIns.items.readiness.short') });
  await expect(lastTile.locator('svg')).toBeVisible();
  await capture(page, 'progress-filled');

  await selectPeriod(page, t, 90);
  await capture(page, 'progress-90-days');

  await selectPeriod(page, t, 7);
  await page.getByRole('img', { name: t('progress.score') }).click();
  await capture(page, 'progress-selected-day');

  await pressButton(page, new RegExp(`^${t('checkIns.items.soreness.short')}`));
  await expect(getVisibleText(page, t('progress.lowerIsBetter'))).toBeVisible();
  await capture(page, 'progress-item');
  await pressButton(page, t('common.close'));

  await page.getByTestId('check-in-history-row').last().scrollIntoViewIfNeeded();
  await capture(page, 'progress-history');

  await goOffline(page, t);
  await getVisibleText(page, t('progress.overline')).scrollIntoViewIfNeeded();
  await capture(page, 'progress-offline');
});

test('progress of a new athlete', async ({ server, openApp, capture, t, language }) => {
  const { club } = await createSquad(server, { athleteCount: 0 });
  const athlete = await createMember(server, club, { role: 'athlete', locale: language });
  const page = await openApp(athlete);
  await openTab(page, t('common.tabs.Progress'));
  await expect(getVisibleText(page, t('progress.empty.title'))).toBeVisible();
  await capture(page, 'progress-empty');
});
