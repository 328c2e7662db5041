import { randomUUID } from 'node:crypto';

import { createSquad } from '../../server/test/support/factories.js';
import { createBatch, withdrawBatch } from '../../server/test/support/taskFactories.js';
import {
  captureLoadingAndError,
  expect,
  getVisibleText,
  goOffline,
  openTab,
  pressButton,
  test,
} from '../support/gallery.js';

const ATHLETE_EMAIL = 'athlete@fettle.test';

function openTask(page, title) {
  return page
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .first()
    .click();
}

async function waitForText(page, text) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
}

function selectListTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

async function createSquadInLanguage(server, language) {
  const squad = await createSquad(server);
  await squad.athlete.api.patch('/me').send({ locale: language }).expect(200);
  return squad;
}

test('task list', async ({ openApp, signIn, t, capture }) => {
  const page = await openApp(await signIn(ATHLETE_EMAIL));
  await captureLoadingAndError({
    page,
    t,
    capture,
    name: 'task-list',
    url: /task-assignments\?completed=true/,
    async openScreen() {
      await openTab(page, t('common.tabs.Tasks'));
      await selectListTab(page, t('tasks.list.done'));
    },
  });
  await waitForText(page, t('tasks.list.sections.history'));
  await capture(page, 'task-list-done');

  await page
    .getByRole('button', { name: t('tasks.states.excused') })
    .first()
    .click();
  await waitForText(page, t('tasks.detail.excusedTitle'));
  await capture(page, 'task-detail-excused');

  await pressButton(page, t('common.back'));
  await selectListTab(page, t('tasks.list.open'));
  await waitForText(page, 'Box breathing');
  await capture(page, 'task-list-open');
});

test('task detail', async ({ openApp, signIn, t, capture }) => {
  const page = await openApp(await signIn(ATHLETE_EMAIL));
  await openTab(page, t('common.tabs.Tasks'));
  await openTask(page, 'Hip mobility flow');
  await waitForText(page, t('tasks.video.play'));
  await capture(page, 'task-detail-open');

  await pressButton(page, t('tasks.video.play'));
  await capture(page, 'task-detail-video-playing');

  await page.getByRole('radio', { name: t('tasks.effort.levels.3') }).click();
  const commentField = page.getByLabel(t('tasks.completion.comment'));
  await commentField.fill('Tight. '.repeat(45));
  await pressButton(page, t('tasks.completion.action'));
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await capture(page, 'task-detail-comment-too-long');

  await commentField.fill('Left hip is still tight');
  await capture(page, 'task-detail-feedback');

  await pressButton(page, t('tasks.completion.action'));
  await expect(page.getByRole('status')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await capture(page, 'task-detail-done');

  await pressButton(page, t('tasks.undo.action'));
  await waitForText(page, t('tasks.undo.title'));
  await capture(page, 'task-detail-undo-sheet');
});

test('tasks offline', async ({ openApp, signIn, t, capture }) => {
  const page = await openApp(await signIn(ATHLETE_EMAIL), { video: 'error' });
  await openTab(page, t('common.tabs.Tasks'));
  await waitForText(page, 'Box breathing');
  await goOffline(page, t);

  await openTask(page, 'Post-match foam roll');
  await waitForText(page, t('tasks.detail.overdueMessage'));
  await capture(page, 'task-detail-overdue-offline');

  await pressButton(page, t('tasks.completion.action'));
  await expect(page.getByRole('status')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await capture(page, 'task-detail-late-pending');

  await pressButton(page, t('common.back'));
  await capture(page, 'task-list-offline');
  await selectListTab(page, t('tasks.list.done'));
  await capture(page, 'task-list-done-pending');

  await selectListTab(page, t('tasks.list.open'));
  await openTask(page, 'Hip mobility flow');
  await pressButton(page, t('tasks.video.play'));
  await waitForText(page, t('tasks.video.unavailable'));
  await capture(page, 'task-detail-video-unavailable');
});

test('a withdrawn task and Not sent', async ({ server, openApp, language, t, capture }) => {
  const squad = await createSquadInLanguage(server, language);
  const batch = await createBatch(squad, {
    title: 'Ankle stability and balance circuit for the week after the cup semi-final',
    videoUrl: 'https://example.com/reel/ankle-circuit',
    deadline: '2027-03-09T18:00:00.000Z',
    sets: 3,
    reps: 12,
    durationSec: 750,
  });
  const page = await openApp(squad.athlete);
  await openTab(page, t('common.tabs.Tasks'));
  await waitForText(page, t('tasks.list.sections.upcoming'));
  await capture(page, 'task-list-long-title');
  await openTask(page, batch.title);
  await waitForText(page, t('tasks.video.open'));
  await capture(page, 'task-detail-external-video');

  await goOffline(page, t);
  await pressButton(page, t('tasks.completion.action'));
  await expect(page.getByRole('status')).toBeVisible();
  await withdrawBatch({ ...squad, batch });
  await page.context().setOffline(false);
  await waitForText(page, t('tasks.unavailable.TASK_WITHDRAWN'));
  await expect(page.getByRole('status')).toBeHidden();
  await capture(page, 'task-detail-withdrawn');

  await pressButton(page, new RegExp(t('sync.notSent.count', { count: 1 })));
  await waitForText(page, t('errors.codes.TASK_WITHDRAWN'));
  await capture(page, 'not-sent-filled');
  await pressButton(page, t('sync.notSent.discard'));
  await waitForText(page, t('sync.notSent.discardTitle'));
  await capture(page, 'not-sent-discard-sheet');
  await pressButton(page, t('sync.notSent.discard'));
  await waitForText(page, t('sync.notSent.emptyTitle'));
  await capture(page, 'not-sent-empty');

  await pressButton(page, t('common.done'));
  await pressButton(page, t('tasks.allTasks'));
  await waitForText(page, t('tasks.list.emptyOpen.action'));
  await capture(page, 'task-list-empty');
  await pressButton(page, t('tasks.list.emptyOpen.action'));
  await waitForText(page, t('tasks.list.emptyDone.title'));
  await capture(page, 'task-list-done-empty');
});

test('a task that is in no list', async ({ server, openApp, language, t, capture }) => {
  const { athlete } = await createSquadInLanguage(server, language);
  const page = await openApp(athlete);
  const assignmentId = randomUUID();
  await waitForText(page, t('tasks.list.emptyOpen.title'));

  await captureLoadingAndError({
    page,
    t,
    capture,
    name: 'task-detail',
    url: `**/task-assignments/${assignmentId}`,
    openScreen: () =>
      page.evaluate(
        (detail) => window.dispatchEvent(new CustomEvent('fettle:reminder', { detail })),
        { type: 'task', assignmentId },
      ),
  });
  await waitForText(page, t('tasks.unavailable.NOT_FOUND'));
  await capture(page, 'task-detail-not-found');
});
