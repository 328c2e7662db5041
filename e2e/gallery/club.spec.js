import { createClub } from '../../server/test/support/factories.js';
import {
  captureLoadingAndError,
  expect,
  getVisibleText,
  goOffline,
  openTab,
  pressButton,
  test,
} from '../support/gallery.js';

const MANAGER_EMAIL = 'manager@fettle.test';

function openGroup(page, label) {
  return page.getByRole('tab', { name: label, exact: true }).click();
}

test('the club and its settings', async ({ openApp, signIn, t, capture }) => {
  const page = await openApp(await signIn(MANAGER_EMAIL));
  await expect(getVisibleText(page, 'K7QM4XPD')).toBeVisible();
  await capture(page, 'club-filled');

  await pressButton(page, t('club.code.regenerate'));
  await capture(page, 'club-new-code');
  await pressButton(page, t('common.cancel'));

  await pressButton(page, t('club.settings.title'));
  await capture(page, 'club-settings');
  await pressButton(page, new RegExp(t('club.settings.transfer.title')));
  await expect(getVisibleText(page, 'Theo Marsh')).toBeVisible();
  await capture(page, 'club-settings-transfer');
  await pressButton(page, /Theo Marsh/);
  await capture(page, 'club-settings-transfer-confirm');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.close'));
  await pressButton(page, new RegExp(t('club.settings.close.title')));
  await capture(page, 'club-settings-close-blocked');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('common.back'));
  await goOffline(page, t);
  await capture(page, 'club-offline');
});

test('members', async ({ openApp, signIn, t, capture }) => {
  const page = await openApp(await signIn(MANAGER_EMAIL));
  const openScreen = () => openTab(page, t('common.tabs.Members'));
  const url = /\/memberships\?/;
  await captureLoadingAndError({ page, t, capture, name: 'members', url, openScreen });
  await expect(getVisibleText(page, 'Chloe Bennett')).toBeVisible();
  await capture(page, 'members-pending');

  await pressButton(page, t('club.requests.rejectLabel', { name: 'Chloe Bennett' }));
  await capture(page, 'members-reject');
  await pressButton(page, t('common.cancel'));

  await pressButton(page, t('club.requests.select'));
  await pressButton(page, t('club.requests.selectAll'));
  await capture(page, 'members-selecting');
  await pressButton(page, t('club.requests.activateCount', { count: 3 }));
  await page.getByRole('checkbox', { name: /First Team/ }).click();
  await capture(page, 'members-activate');
  await pressButton(page, t('common.close'));

  await openGroup(page, t('club.members.groups.coaches'));
  await pressButton(page, /Dana Whitlock/);
  await capture(page, 'members-menu');
  await pressButton(page, t('club.actions.deactivate.label'));
  await capture(page, 'members-deactivate');
  await pressButton(page, t('club.actions.deactivate.label'));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await capture(page, 'members-coaches');

  await openGroup(page, t('club.members.groups.athletes'));
  await page.getByLabel(t('club.members.search')).fill('mo');
  await expect(getVisibleText(page, 'Jade Morrison')).toBeVisible();
  await expect(getVisibleText(page, 'Ali Demir')).toBeHidden();
  await capture(page, 'members-search');

  await page.getByLabel(t('club.members.search')).fill('xyz');
  await expect(getVisibleText(page, t('club.noMatch.title'))).toBeVisible();
  await capture(page, 'members-no-match');
});

test('teams', async ({ openApp, signIn, t, capture }) => {
  const page = await openApp(await signIn(MANAGER_EMAIL));
  const openScreen = () => openTab(page, t('common.tabs.Teams'));
  await captureLoadingAndError({ page, t, capture, name: 'teams', url: /\/teams$/, openScreen });
  await expect(getVisibleText(page, 'Under 19s')).toBeVisible();
  await capture(page, 'teams-filled');

  await pressButton(page, /Under 19s/);
  await expect(getVisibleText(page, 'Amara Diallo')).toBeVisible();
  await capture(page, 'team-filled');
  await pressButton(page, t('club.team.delete'));
  await capture(page, 'team-delete');
  await pressButton(page, t('common.cancel'));

  await pressButton(page, t('club.team.athlete.choose'));
  await page.getByRole('checkbox', { name: /Ali Demir/ }).click();
  await capture(page, 'team-members');
});

test('a new club whose manager coaches', async ({ server, openApp, language, t, capture }) => {
  const { manager } = await createClub(server);
  await manager.api.patch('/me').send({ locale: language });
  const page = await openApp(manager);
  await getVisibleText(page, t('club.setup.firstTask.title')).scrollIntoViewIfNeeded();
  await capture(page, 'club-guide');

  await openTab(page, t('common.tabs.Members'));
  await expect(getVisibleText(page, t('club.members.empty.pending'))).toBeVisible();
  await capture(page, 'members-empty');

  await openTab(page, t('common.tabs.Teams'));
  await expect(getVisibleText(page, t('club.teams.emptyTitle'))).toBeVisible();
  await capture(page, 'teams-empty');
  await pressButton(page, t('club.teams.new'));
  await page.getByLabel(t('club.teams.name')).fill('Under 17s');
  await capture(page, 'teams-new');
  await pressButton(page, t('club.teams.create'));
  await expect(getVisibleText(page, t('club.team.coachMyself'))).toBeVisible();
  await capture(page, 'team-empty');

  await pressButton(page, new RegExp(t('club.team.coachMyself')));
  await expect(getVisibleText(page, t('club.team.you'), { exact: true })).toBeVisible();
  await pressButton(page, t('common.back'));
  await expect(page.getByRole('button', { name: /Under 17s/ })).toContainText('Morgan Hale');
  await capture(page, 'teams-pushed');

  // The change of the manager's teams cleared the cached club.
  const openScreen = () => pressButton(page, t('common.back'));
  await captureLoadingAndError({ page, t, capture, name: 'club', url: /\/clubs\//, openScreen });
  await expect(getVisibleText(page, t('club.code.title'), { exact: true })).toBeVisible();
  await capture(page, 'club-coaching');

  await pressButton(page, t('club.settings.title'));
  await pressButton(page, new RegExp(t('club.settings.transfer.title')));
  await expect(getVisibleText(page, t('club.settings.transfer.emptyTitle'))).toBeVisible();
  await capture(page, 'club-settings-transfer-empty');
  await pressButton(page, t('common.close'));
  await pressButton(page, new RegExp(t('club.settings.close.title')));
  await capture(page, 'club-settings-close');
});
