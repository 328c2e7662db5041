import { createClub, createMember, createSquad } from '../../server/test/support/factories.js';
import { createBatch } from '../../server/test/support/taskFactories.js';
import {
  captureLoadingAndError,
  expect,
  getVisibleText,
  goOffline,
  openTab,
  pressButton,
  test,
} from '../support/gallery.js';

function pressRow(page, text) {
  return page.getByRole('button', { name: text }).first().click();
}

function closeSheet(page, t) {
  return pressButton(page, t('common.close'));
}

async function waitForText(page, text) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
}

async function scrollToText(page, text) {
  const locator = getVisibleText(page, text).first();
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('team compliance', async ({ server, openApp, signIn, t, capture }) => {
  const page = await openApp(await signIn('coach@fettle.test'));
  await captureLoadingAndError({
    page,
    t,
    capture,
    name: 'compliance',
    url: '**/teams/*/task-batches*',
    openScreen: () => openTab(page, t('common.tabs.Tasks')),
  });
  await waitForText(page, 'Post-match foam roll');
  await scrollToText(page, t('compliance.overline'));
  await capture(page, 'compliance-by-task');

  await scrollToText(page, t('compliance.badges.withdrawn'));
  await capture(page, 'compliance-earlier-tasks');
  await pressRow(page, t('compliance.badges.withdrawn'));
  await waitForText(page, t('compliance.withdraw.noticeHint'));
  await capture(page, 'sent-task-withdrawn');
  await pressButton(page, t('common.back'));

  await page.getByRole('tab', { name: t('compliance.views.athletes') }).click();
  await waitForText(page, t('compliance.rates.export'));
  await scrollToText(page, t('compliance.overline'));
  await capture(page, 'compliance-by-athlete');

  await page.getByRole('tab', { name: t('compliance.views.tasks') }).click();
  server.pushGateway.mode = 'refusing';
  await pressRow(page, t('compliance.nudge.short', { count: 4 }));
  await waitForText(page, t('errors.codes.SEND_FAILED'));
  await capture(page, 'compliance-nudge-failed');

  await goOffline(page, t);
  await server.clock.jumpToNextPoll();
  await scrollToText(page, t('compliance.overline'));
  await capture(page, 'compliance-offline');
});

test('one sent task', async ({ server, openApp, signIn, t, capture }) => {
  const page = await openApp(await signIn('coach@fettle.test'));
  await openTab(page, t('common.tabs.Tasks'));
  await captureLoadingAndError({
    page,
    t,
    capture,
    name: 'sent-task',
    url: '**/task-batches/*',
    openScreen: () => pressRow(page, 'Post-match foam roll'),
  });
  await waitForText(page, t('compliance.averageEffort'));
  await capture(page, 'sent-task-overdue');

  await pressRow(page, t('compliance.exercise.view'));
  await capture(page, 'sent-task-exercise');
  await closeSheet(page, t);

  await pressButton(page, t('compliance.menu.label'));
  await capture(page, 'sent-task-menu');
  await pressButton(page, t('compliance.withdraw.action'));
  await capture(page, 'sent-task-withdraw');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('compliance.deadline.change'));
  await capture(page, 'sent-task-change-deadline');
  await closeSheet(page, t);
  await closeSheet(page, t);

  await pressRow(page, 'Maya Okafor');
  await capture(page, 'sent-task-athlete');
  await pressRow(page, t('compliance.nudge.one'));
  await waitForText(page, t('compliance.nudge.sent', { count: 1 }));
  await server.clock.jumpToNextPoll();
  await pressButton(page, t('compliance.nudge.all', { count: 4 }));
  await waitForText(page, t('compliance.nudge.reasons.cooldown'));
  await capture(page, 'sent-task-nudge-skipped');
  await pressButton(page, t('common.done'));

  await scrollToText(page, t('compliance.assignment.late'));
  await capture(page, 'sent-task-done-list');
});

test('a new team', async ({ server, openApp, language, t, capture }) => {
  const squad = await createSquad(server, { athleteCount: 2 });
  await squad.coach.api.patch('/me').send({ locale: language }).expect(200);
  await squad.athlete.api
    .patch('/me')
    .send({ displayName: 'Maximiliana Montgomery-Featherstonehaugh' })
    .expect(200);
  const page = await openApp(squad.coach);
  await openTab(page, t('common.tabs.Tasks'));
  await waitForText(page, t('compliance.empty.tasks.title'));
  await capture(page, 'compliance-empty');

  const title = 'Contrast shower, then ten minutes of hip and thoracic mobility before bed';
  await createBatch(squad, { title, sets: 3, reps: 12 });
  await server.clock.jumpToNextPoll();
  await pressRow(page, title);
  await waitForText(page, t('compliance.averageEffort'));
  await capture(page, 'sent-task-long-names');

  await pressRow(page, 'Athlete 2');
  await pressRow(page, t('compliance.excuse.grant'));
  await waitForText(page, t('compliance.assignment.excused'));
  await scrollToText(page, t('compliance.assignment.excused'));
  await capture(page, 'sent-task-excused');
});

test('a team without athletes', async ({ server, openApp, language, t, capture }) => {
  const { coach } = await createSquad(server, { athleteCount: 0 });
  await coach.api.patch('/me').send({ locale: language }).expect(200);
  const page = await openApp(coach);
  await openTab(page, t('common.tabs.Tasks'));
  await page.getByRole('tab', { name: t('compliance.views.athletes') }).click();
  await waitForText(page, t('compliance.empty.athletes.message'));
  await capture(page, 'compliance-no-athletes');

  await page.getByRole('tab', { name: t('compliance.views.tasks') }).click();
  await pressButton(page, t('compliance.assignTask'));
  await scrollToText(page, t('taskAssignment.recipients.emptyTeam.title'));
  await capture(page, 'assign-task-no-athletes');
});

test('a coach without a team', async ({ server, openApp, language, t, capture }) => {
  const { club } = await createClub(server);
  const coach = await createMember(server, club, { role: 'coach' });
  await coach.api.patch('/me').send({ locale: language }).expect(200);
  const page = await openApp(coach);
  await waitForText(page, t('common.noTeam.title'));
  await capture(page, 'coach-no-team');
});
