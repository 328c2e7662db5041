import {
  captureLoadingAndError,
  expect,
  getVisibleText,
  goOffline,
  openTab,
  pressButton,
  test,
} from '../support/gallery.js';

const ATHLETE_WITHOUT_METRICS = 'rosa.marchetti@fettle.test';
const PROFILE_POLL_DELAY_MS = 61_000;

function getTile(page, t, type) {
  return page.getByRole('button', { name: t(`metrics.types.${type}.short`) }).last();
}

async function connectHealthSource(page, t) {
  await pressButton(page, t('metrics.connection.start'));
  await pressButton(page, t('metrics.connection.connect'));
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

function scrollToEnd(page, t) {
  return getVisibleText(
    page,
    t('metrics.visibility.seenBy', { names: '' }),
  ).scrollIntoViewIfNeeded();
}

async function openEmptyMetrics(page, t) {
  await openTab(page, t('common.tabs.Metrics'));
  await expect(getVisibleText(page, t('metrics.empty.message'))).toBeVisible();
  await scrollToEnd(page, t);
}

test('metrics of an athlete who syncs', async ({ openApp, signIn, capture, t }) => {
  const page = await openApp(await signIn('athlete@fettle.test'));
  await captureLoadingAndError({
    page,
    t,
    capture,
    name: 'metrics',
    url: '**/athletes/*/metrics',
    openScreen: () => openTab(page, t('common.tabs.Metrics')),
  });

  await pressButton(page, t('metrics.connection.start'));
  await capture(page, 'health-connect-consent');
  await pressButton(page, t('metrics.connection.connect'));
  await expect(getVisibleText(page, t('metrics.sync.done', { time: '09' }))).toBeVisible();
  await page.getByRole('heading', { name: t('common.tabs.Metrics') }).scrollIntoViewIfNeeded();
  await capture(page, 'metrics-filled');
});

test('metrics on other screens and their history', async ({ openApp, signIn, capture, t }) => {
  const page = await openApp(await signIn('athlete@fettle.test'));
  await getTile(page, t, 'vo2max').scrollIntoViewIfNeeded();
  await capture(page, 'metric-tiles-today');
  await openTab(page, t('common.tabs.Progress'));
  await getTile(page, t, 'vo2max').scrollIntoViewIfNeeded();
  await capture(page, 'metric-charts-filled');
  await openTab(page, t('common.tabs.Metrics'));

  await captureLoadingAndError({
    page,
    t,
    capture,
    name: 'metric-history',
    url: '**/metrics/sleep_minutes*',
    openScreen: () => getTile(page, t, 'sleep_minutes').click(),
  });
  await expect(getVisibleText(page, t('metrics.history.readings'), { exact: true })).toBeVisible();
  await capture(page, 'metric-history-filled');
});

test('typing and deleting a value', async ({ openApp, signIn, capture, t }) => {
  const page = await openApp(await signIn(ATHLETE_WITHOUT_METRICS));
  await openTab(page, t('common.tabs.Metrics'));
  await expect(getVisibleText(page, t('metrics.empty.message'))).toBeVisible();
  await capture(page, 'metrics-empty');

  await pressButton(page, t('metrics.addManually'));
  await page.getByRole('textbox', { name: t('metrics.form.hours') }).fill('17');
  await pressButton(page, t('common.save'));
  await capture(page, 'add-metric-invalid');
  await page.getByRole('radio', { name: t('metrics.types.vo2max.short') }).click();
  await page.getByRole('textbox', { name: t('metrics.form.value') }).fill('48,5');
  await capture(page, 'add-metric-filled');
  await page.context().setOffline(true);
  await pressButton(page, t('common.save'));
  await goOffline(page, t);
  await capture(page, 'metrics-offline');

  await page.context().setOffline(false);
  await expect(getVisibleText(page, t('sync.pending'))).toHaveCount(0);
  await getTile(page, t, 'vo2max').click();
  const deleteButton = page.getByRole('button', { name: new RegExp(t('common.delete'), 'i') });
  await expect(deleteButton).toBeVisible();
  await capture(page, 'metric-history-one-value');
  await deleteButton.click();
  await capture(page, 'metric-history-delete');
  await pressButton(page, t('common.delete'));
  await expect(getVisibleText(page, t('metrics.history.emptyTitle'))).toBeVisible();
  await capture(page, 'metric-history-empty');
});

test('Health Connect missing or denied', async ({ openApp, signIn, capture, t }) => {
  const athlete = await signIn(ATHLETE_WITHOUT_METRICS);

  const page = await openApp(athlete, { health: 'notInstalled' });
  await openEmptyMetrics(page, t);
  await capture(page, 'health-connect-not-installed');

  const deniedPage = await openApp(athlete, { health: 'denied' });
  await openEmptyMetrics(deniedPage, t);
  await connectHealthSource(deniedPage, t);
  await capture(deniedPage, 'health-connect-denied');
});

test('Health Connect partly granted', async ({ server, openApp, signIn, capture, t }) => {
  const athlete = await signIn(ATHLETE_WITHOUT_METRICS);
  const page = await openApp(athlete, { health: 'partial' });
  await openEmptyMetrics(page, t);
  await page.route('**/metrics/sync', (route) => route.abort());
  await connectHealthSource(page, t);
  const failureNotice = page.getByRole('button', { name: t('metrics.sync.failed') });
  await failureNotice.scrollIntoViewIfNeeded();
  await capture(page, 'metrics-sync-failed');

  await page.unroute('**/metrics/sync');
  await failureNotice.click();
  await expect(getVisibleText(page, t('metrics.sync.done', { time: '09' }))).toBeVisible();
  await scrollToEnd(page, t);
  await capture(page, 'health-connect-partial');
  await pressButton(page, new RegExp(`^${t('metrics.connection.title')}`));
  await capture(page, 'health-connect-details');
  await pressButton(page, t('common.close'));

  await athlete.api.patch('/me').send({ healthSyncEnabled: false }).expect(200);
  await server.clock.jumpTo(server.clock.now().getTime() + PROFILE_POLL_DELAY_MS);
  await expect(getVisibleText(page, t('metrics.connection.status.syncOff'))).toBeVisible();
  await capture(page, 'health-connect-sync-off');
});
