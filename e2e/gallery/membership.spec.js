import { createClub, createMember, createUser } from '../../server/test/support/factories.js';
import { expect, getVisibleText, pressButton, test } from '../support/gallery.js';

test('joining a club', async ({ server, openApp, language, t, capture }) => {
  const { club } = await createClub(server);
  const user = await createUser(server, { locale: language });
  const page = await openApp(user);
  await expect(getVisibleText(page, t('membership.welcome.title'))).toBeVisible();
  await capture(page, 'welcome');

  await pressButton(page, t('membership.welcome.join'));
  const codeField = page.getByLabel(t('membership.join.code'));
  await expect(codeField).toBeVisible();
  await capture(page, 'join-empty');

  await codeField.fill('K7QM-4XPD');
  await pressButton(page, t('membership.join.submit'));
  await expect(getVisibleText(page, t('errors.codes.JOIN_CODE_NOT_FOUND'))).toBeVisible();
  await capture(page, 'join-not-found');

  await codeField.fill(club.joinCode);
  await pressButton(page, t('membership.join.submit'));
  await expect(getVisibleText(page, t('membership.status.pending.title'))).toBeVisible();
  await capture(page, 'membership-pending');

  await pressButton(page, t('membership.cancel.action'));
  await capture(page, 'membership-cancel');
  await pressButton(page, t('membership.cancel.confirm'));

  const wrongAttempt = { code: 'AAAAAAAA', role: 'athlete' };
  await pressButton(page, t('membership.welcome.join'));
  await Promise.all(
    Array.from({ length: 4 }, () => user.api.post('/clubs/join').send(wrongAttempt)),
  );
  await codeField.fill(wrongAttempt.code);
  await pressButton(page, t('membership.join.submit'));
  await expect(getVisibleText(page, t('membership.join.locked'))).toBeVisible();
  await capture(page, 'join-locked');
});

test('creating a club', async ({ server, openApp, language, t, capture }) => {
  const page = await openApp(await createUser(server, { locale: language }));
  await pressButton(page, t('membership.welcome.create'));
  await pressButton(page, t('membership.create.submit'));
  await expect(getVisibleText(page, t('errors.fields.REQUIRED'))).toBeVisible();
  await capture(page, 'create-club-invalid');

  await page.getByLabel(t('club.fields.name')).fill('Harbourside Athletic and Rowing Club 1921');
  await pressButton(page, new RegExp(`^${t('membership.create.country')}:`));
  await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 1 });
  await capture(page, 'create-club-countries');

  await page.getByRole('radio', { checked: true }).click();
  await pressButton(page, t('membership.create.submit'));
  await expect(getVisibleText(page, t('club.setup.title'))).toBeVisible();
  await capture(page, 'club-new');
});

for (const state of ['rejected', 'deactivated']) {
  test(`a ${state} member`, async ({ server, openApp, language, t, capture }) => {
    const { club } = await createClub(server);
    const member = await createMember(server, club, { role: 'athlete', state, locale: language });
    const page = await openApp(member);
    await expect(getVisibleText(page, t(`membership.status.${state}.title`))).toBeVisible();
    await capture(page, `membership-${state}`);
  });
}
