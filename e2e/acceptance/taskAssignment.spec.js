import { createSquad } from '../../server/test/support/factories.js';
import {
  createTemplate,
  listAllPages,
  listOwnAssignments,
} from '../../server/test/support/taskFactories.js';
import { expect, getVisibleText, openTab, pressButton, test } from '../support/fixtures.js';

const TOMORROW_18_00 = '2027-03-09T18:00:00.000Z';

test('acceptance check 6: team assignment', async ({ server, openApp }) => {
  // Six phones start one after another.
  test.slow();
  const { coach, athletes } = await createSquad(server, { athleteCount: 5 });
  const coachPage = await openApp(coach);

  await pressButton(coachPage, 'Assign task');
  await coachPage.getByRole('textbox', { name: 'Title' }).fill('Ice bath');
  await coachPage.getByRole('radio', { name: 'Tomorrow 18:00' }).click();
  await pressButton(coachPage, 'Send to 5 athletes');

  await expect(getVisibleText(coachPage, '0/5')).toBeVisible();
  for (const athlete of athletes) {
    const athletePage = await openApp(athlete);
    await openTab(athletePage, 'Tasks');
    await expect(athletePage.getByRole('tab', { name: /^Open/, selected: true })).toBeVisible();
    await expect(athletePage.getByRole('button', { name: /Ice bath/ })).toContainText(
      /tomorrow 18:00/i,
    );
    await athletePage.close();
  }
});

test('a library task goes to the team with a deadline in four taps', async ({
  server,
  openApp,
}) => {
  const { coach, athlete } = await createSquad(server, { athleteCount: 2 });
  await createTemplate(coach, { title: 'Easy spin', durationSec: 1200 });
  const page = await openApp(coach);

  await pressButton(page, 'Assign task');
  await page.getByRole('radio', { name: 'Easy spin' }).click();
  await page.getByRole('radio', { name: 'Tomorrow 18:00' }).click();
  await pressButton(page, 'Send to 2 athletes');

  await expect(page.getByRole('status')).toHaveText('Sent to 2 athletes');
  expect(await listOwnAssignments(athlete, { completed: false })).toMatchObject([
    { title: 'Easy spin', durationSec: 1200, deadline: TOMORROW_18_00 },
  ]);
});

test('an edit after a lost response reaches the one stored task', async ({ server, openApp }) => {
  const { coach, team } = await createSquad(server);
  const page = await openApp(coach);
  await pressButton(page, 'Assign task');
  await page.getByRole('textbox', { name: 'Title' }).fill('Ice bath');
  await page.route(
    `${server.url}/task-batches`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await pressButton(page, 'Send to 1 athlete');
  await expect(page.getByRole('alert')).toContainText('can’t reach the server');

  await page.getByRole('textbox', { name: 'Title' }).fill('Cold shower');
  await pressButton(page, 'Send to 1 athlete');

  await expect(page.getByRole('status')).toHaveText('Sent to 1 athlete');
  expect(await listAllPages(coach, `/teams/${team.id}/task-batches`)).toMatchObject([
    { title: 'Cold shower' },
  ]);
});
