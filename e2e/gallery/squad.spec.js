import { createMember, createSquad } from '../../server/test/support/factories.js';
import { ANSWERS_BY_SCORE, postCheckIn } from '../../server/test/support/wellnessFactories.js';
import {
  captureLoadingAndError,
  expect,
  getVisibleText,
  goOffline,
  pressButton,
  test,
} from '../support/gallery.js';

const LONG_NAME = 'Maximiliane Charlotte von Hohenberg-Lind';
const NEXT_MORNING = '2027-03-09T07:00:00Z';

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('squad of the demo club', async ({ server, openApp, signIn, capture, t }) => {
  const page = await openApp(await signIn('coach@fettle.test'));
  await expect(getVisibleText(page, 'Maya Okafor', { exact: true })).toBeVisible();
  await capture(page, 'squad-filled');

  await goOffline(page, t);
  await capture(page, 'squad-offline');

  await server.clock.jumpTo(NEXT_MORNING);
  await expect(getVisibleText(page, t('squad.outdated.title'))).toBeVisible();
  await capture(page, 'squad-outdated');
});

test('athlete detail in the demo club', async ({ openApp, signIn, capture, t }) => {
  const page = await openApp(await signIn('coach@fettle.test'));
  await captureLoadingAndError({
    page,
    t,
    capture,
    name: 'athlete-detail',
    url: '**/trends*',
    openScreen: () => page.getByTestId('squad-row').first().click(),
  });
  const lastTile = page.getByRole('button', { name: t('checkIns.items.readiness.short') });
  await expect(lastTile.locator('svg')).toBeVisible();
  await capture(page, 'athlete-detail-filled');

  await scrollToTop(page.getByRole('heading', { name: t('common.tabs.Tasks'), exact: true }));
  await expect(page.getByRole('button', { name: t('squad.tasks.showOlder') })).toBeVisible();
  await capture(page, 'athlete-detail-tasks');

  await scrollToTop(page.getByRole('heading', { name: t('squad.recentNotes') }));
  await capture(page, 'athlete-detail-notes');
});

test('a new team', async ({ server, openApp, capture, t, language }) => {
  const { club, team } = await createSquad(server, { athleteCount: 0 });
  const teams = [team];
  const coach = await createMember(server, club, { role: 'coach', locale: language, teams });
  const page = await openApp(coach);
  await expect(getVisibleText(page, t('squad.empty.title'))).toBeVisible();
  await capture(page, 'squad-empty');

  const athlete = await createMember(server, club, {
    role: 'athlete',
    displayName: LONG_NAME,
    teams,
  });
  await createMember(server, club, { role: 'athlete', teams });
  const note = 'Rolled my ankle on the stairs and barely slept. '.repeat(5);
  await postCheckIn(server, athlete, { ...ANSWERS_BY_SCORE[42], note }).expect(200);
  await server.clock.jumpToNextPoll();
  await expect(getVisibleText(page, LONG_NAME)).toBeVisible();
  await capture(page, 'squad-long-name');

  await pressButton(page, new RegExp(LONG_NAME));
  await expect(getVisibleText(page, t('squad.tasks.emptyTitle'))).toBeVisible();
  await capture(page, 'athlete-detail-long-name');
});

test('squad that fails to load', async ({ openApp, signIn, capture, t }) => {
  const page = await openApp(await signIn('coach@fettle.test'));
  await pressButton(page, t('common.teamPicker.label', { name: 'First Team' }));
  await captureLoadingAndError({
    page,
    t,
    capture,
    name: 'squad',
    url: '**/squad',
    openScreen: () => page.getByRole('radio', { name: 'Under 19s' }).click(),
  });
  await expect(page.getByTestId('squad-row').first()).toBeVisible();
});

test('end of the squad list', async ({ openApp, signIn, capture }) => {
  const page = await openApp(await signIn('coach@fettle.test'));
  // The virtualised list renders further rows only as it scrolls.
  await expect(async () => {
    await scrollToTop(page.getByTestId('squad-row').last());
    await expect(getVisibleText(page, 'Sam Reyes')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await capture(page, 'squad-without-check-in');
});
