import { readFile } from 'node:fs/promises';

import { completeTask, createSquadWithBatch } from '../../server/test/support/taskFactories.js';
import { expect, getVisibleText, openTab, pressButton, test } from '../support/fixtures.js';

const TOMORROW_EVENING = '2027-03-09T18:00:00.000Z';

function createTeamWithTask(server, overrides) {
  return createSquadWithBatch(server, {
    athleteCount: 5,
    deadline: TOMORROW_EVENING,
    ...overrides,
  });
}

async function openTasks(openApp, user) {
  const page = await openApp(user);
  await openTab(page, 'Tasks');
  return page;
}

function getTaskCard(page) {
  return page.getByRole('button', { name: /Foam roll/ }).last();
}

/** The list headings of a task and the names below them, from top to bottom. */
function getListLines(page) {
  return getVisibleText(page, /^(Athlete \d|(Overdue|Open|Done|Excused) · \d)$/);
}

test('acceptance check 7: compliance update', async ({ server, openApp }) => {
  const { coach, athletes } = await createTeamWithTask(server);
  const coachPage = await openTasks(openApp, coach);
  await expect(getTaskCard(coachPage)).toContainText('0/5');

  const athletePage = await openTasks(openApp, athletes[0]);
  await getTaskCard(athletePage).click();
  await athletePage.getByRole('radio', { name: 'Effort 3 of 5' }).click();
  const completion = athletePage.waitForResponse(
    (response) => response.url().endsWith('/complete') && response.request().method() === 'POST',
  );
  await pressButton(athletePage, 'Mark done');
  await completion;
  await server.clock.jumpToNextPoll();

  await expect(getTaskCard(coachPage)).toContainText('1/5');
  await getTaskCard(coachPage).click();
  await expect(getListLines(coachPage)).toContainText(['Open · 4', 'Done · 1', 'Athlete 1']);
  await expect(coachPage.getByRole('button', { name: /Athlete 1/ })).toContainText('effort 3/5');
});

test('acceptance check 8: overdue', async ({ server, openApp }) => {
  // It opens the app on five phones.
  test.slow();
  const { coach, athletes, batch } = await createTeamWithTask(server);
  const [doneAthlete, ...openAthletes] = athletes;
  await completeTask(server, { batch, athlete: doneAthlete });
  const coachPage = await openTasks(openApp, coach);
  await expect(getVisibleText(coachPage, 'Due tomorrow')).toBeVisible();

  await server.clock.jumpTo('2027-03-09T18:01:00.000Z');

  await expect(getVisibleText(coachPage, '4 overdue')).toBeVisible();
  await getTaskCard(coachPage).click();
  await expect(getListLines(coachPage)).toHaveText([
    'Overdue · 4',
    ...openAthletes.map(({ displayName }) => displayName),
    'Done · 1',
    doneAthlete.displayName,
  ]);
  for (const athlete of openAthletes) {
    await expect(getTaskCard(await openTasks(openApp, athlete))).toContainText('Overdue');
  }
});

test('the coach nudges the open athletes with one tap', async ({ server, openApp }) => {
  const { coach, athletes, batch } = await createTeamWithTask(server, { athleteCount: 2 });
  await completeTask(server, { batch, athlete: athletes[0] });
  const page = await openTasks(openApp, coach);

  await pressButton(page, 'Nudge 1');

  await expect(getVisibleText(page, 'Nudged 1 athlete')).toBeVisible();
  expect(server.pushGateway.nudges.map(({ userIds }) => userIds)).toEqual([[athletes[1].id]]);
});

test('the downloaded CSV starts with one BOM', async ({ server, openApp }) => {
  const { coach } = await createTeamWithTask(server);
  const page = await openTasks(openApp, coach);
  await page.getByRole('tab', { name: 'By athlete' }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export CSV'),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFFTask,Athlete,/);
});
