import { tapRatings } from '../support/checkInForm.js';
import {
  captureLoadingAndError,
  expect,
  getVisibleText,
  goOffline,
  openTab,
  pressButton,
  test,
} from '../support/gallery.js';

async function saveCheckIn(page, t) {
  await pressButton(page, t('checkIns.form.submit'));
  await expect(page.getByRole('button', { name: t('today.edit') })).toBeVisible();
  await expect(page.getByText(t('checkIns.form.saved'))).toBeHidden();
}

test('a morning check-in', async ({ signIn, openApp, t, capture }) => {
  const page = await openApp(await signIn('athlete@fettle.test'));
  await expect(page.getByRole('button', { name: t('today.due.action') })).toBeVisible();
  await capture(page, 'today-due');

  await pressButton(page, t('today.due.action'));
  await expect(page.getByRole('slider')).toHaveCount(6);
  await capture(page, 'check-in-empty');
  await tapRatings(page, [4, 2, 1, 4, 3]);
  await capture(page, 'check-in-partly-answered');

  await tapRatings(page, [2, 2, 1, 4, 4, 4]);
  const noteField = page.getByLabel(t('checkIns.form.note'));
  await noteField.fill('My calf is still tight. '.repeat(12));
  await pressButton(page, t('checkIns.form.submit'));
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await capture(page, 'check-in-note-too-long');

  await noteField.fill('');
  await saveCheckIn(page, t);
  await capture(page, 'today-done-with-reminder-offer');
  await pressButton(page, t('reminders.offer.decline'));
  await expect(page.getByText(t('reminders.offer.title'))).toBeHidden();
  await page.getByRole('heading').first().scrollIntoViewIfNeeded();
  await capture(page, 'today-done');
});

test('a check-in made offline', async ({ signIn, openApp, server, t, capture }) => {
  const page = await openApp(await signIn('athlete@fettle.test'));
  await expect(page.getByRole('button', { name: t('today.due.action') })).toBeVisible();
  await goOffline(page, t);
  await pressButton(page, t('today.due.action'));
  await tapRatings(page, [5, 4, 3, 2, 4, 1]);
  await page.getByLabel(t('checkIns.form.note')).fill('Hamstring tightened up late in the match.');
  await saveCheckIn(page, t);
  await capture(page, 'today-pending');

  await page.context().setOffline(false);
  await expect(getVisibleText(page, t('today.done.headline.red'))).toBeVisible();
  await capture(page, 'today-red');

  await pressButton(page, t('today.edit'));
  await server.clock.jumpTo('2027-03-09T00:01:00Z');
  await expect(
    getVisibleText(page, t('checkIns.form.newDay', { date: '' }).slice(0, 20)),
  ).toBeVisible();
  await capture(page, 'check-in-past-midnight');
});

test('a check-in during a server outage', async ({ signIn, openApp, server, t, capture }) => {
  const page = await openApp(await signIn('athlete@fettle.test'));
  await page.route('**/check-ins', (route) => route.abort());
  await pressButton(page, t('today.due.action'));
  await tapRatings(page, [3, 3, 3, 3, 3, 3]);
  await saveCheckIn(page, t);
  await expect(getVisibleText(page, t('sync.delayed.hint'))).toBeVisible();
  await capture(page, 'today-server-outage');

  await page.unroute('**/check-ins');
  await server.clock.jumpToNextPoll();
  await expect(getVisibleText(page, t('today.done.headline.amber'))).toBeVisible();
  await capture(page, 'today-amber');
});

test('Today without data or a team', async ({ signIn, openApp, server, t, capture }) => {
  const athlete = await signIn('athlete@fettle.test');
  await server.pool.query('DELETE FROM team_members WHERE user_id = $1', [athlete.id]);
  await athlete.api.patch('/me').send({ displayName: 'Maximiliane-Alexandra Schwarzenberger' });
  const page = await openApp(athlete);
  await expect(page.getByRole('button', { name: t('today.due.action') })).toBeVisible();
  await capture(page, 'today-no-team');

  await captureLoadingAndError({
    page,
    t,
    capture,
    name: 'today',
    url: '**/me/today*',
    async openScreen() {
      await page.addInitScript(
        (key) => localStorage.removeItem(key),
        `fettle:cache:v1:${athlete.id}`,
      );
      await page.reload();
    },
  });
});

test('reminder settings', async ({ signIn, openApp, t, capture }) => {
  const athlete = await signIn('athlete@fettle.test');
  for (const [notifications, name, textKey] of [
    ['ask', 'reminders-on', 'reminders.time'],
    ['denied', 'reminders-denied', 'reminders.denied.action'],
  ]) {
    const page = await openApp(athlete, { notifications });
    await openTab(page, t('common.tabs.Profile'));
    await page.getByRole('switch', { name: t('reminders.title') }).click();
    await getVisibleText(page, t(textKey), { exact: true }).scrollIntoViewIfNeeded();
    await expect(page.getByRole('status')).toBeHidden();
    await capture(page, name);
  }
});
