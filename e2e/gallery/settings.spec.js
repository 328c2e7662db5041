import { createUser } from '../../server/test/support/factories.js';
import {
  expect,
  getVisibleText,
  goOffline,
  openTab,
  pressButton,
  test,
} from '../support/gallery.js';

const LONG_NAME = 'Maximiliane Oberhauser-Schmidt von Bergen';

/** Opens the sheet of the row or button that starts with `title`, captures it and closes it. */
async function captureSheet({ page, t, capture }, title, name) {
  await pressButton(page, new RegExp(`^${title}`));
  const sheet = page.getByRole('dialog');
  await expect(sheet).toBeVisible();
  await capture(page, name);
  await sheet.getByRole('button', { name: t('common.close'), exact: true }).click();
}

test('the profile of an athlete', async ({ openApp, signIn, capture, t }) => {
  const page = await openApp(await signIn('athlete@fettle.test'));
  const gallery = { page, t, capture };
  await openTab(page, t('common.tabs.Profile'));
  await expect(getVisibleText(page, 'athlete@fettle.test')).toBeVisible();
  await capture(page, 'profile-athlete');

  await captureSheet(gallery, t('settings.details.sport'), 'profile-details');
  await captureSheet(gallery, t('settings.language'), 'profile-language');
  await captureSheet(gallery, t('auth.fields.password'), 'profile-password');
  await page.getByRole('switch').last().scrollIntoViewIfNeeded();
  await capture(page, 'profile-athlete-routine');
  await captureSheet(gallery, t('settings.visibility.title'), 'profile-visibility');
  await captureSheet(gallery, t('settings.leave.action'), 'profile-leave-club');
  await captureSheet(gallery, t('settings.deletion.action'), 'profile-delete-account');
  await captureSheet(gallery, t('auth.signOut.action'), 'profile-sign-out');
  await capture(page, 'profile-athlete-end');
});

test('the profile of a manager', async ({ openApp, signIn, capture, t }) => {
  const page = await openApp(await signIn('manager@fettle.test'));
  await openTab(page, t('common.tabs.Profile'));
  await expect(getVisibleText(page, 'manager@fettle.test')).toBeVisible();
  await goOffline(page, t);
  await capture(page, 'profile-manager-offline');

  await captureSheet({ page, t, capture }, t('settings.deletion.action'), 'profile-hand-over-club');
});

test('the profile of a user without a club', async ({ server, openApp, capture, t, language }) => {
  const user = await createUser(server, { displayName: LONG_NAME, locale: language });
  const page = await openApp(user);
  await pressButton(page, t('common.tabs.Profile'));
  await expect(getVisibleText(page, t('settings.notSet')).first()).toBeVisible();
  await capture(page, 'profile-without-club');
});
