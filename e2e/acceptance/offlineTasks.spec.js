import {
  createSquadWithBatch,
  findAssignment,
  getBatch,
} from '../../server/test/support/taskFactories.js';
import { expect, getVisibleText, openTab, pressButton, test } from '../support/fixtures.js';

const TITLE = 'Foam roll';

/** The cache is written at most once a second, and a reload before that would lose the task. */
function waitUntilTaskIsCached(page, { id }) {
  return expect
    .poll(() => page.evaluate((key) => localStorage.getItem(key), `fettle:cache:v1:${id}`))
    .toContain('["taskAssignments","open"]');
}

test('a task completed offline at 17:55 for 18:00 is on time when sent at 19:00', async ({
  server,
  openApp,
}) => {
  const squad = await createSquadWithBatch(server, {
    title: TITLE,
    deadline: '2027-03-08T18:00:00.000Z',
  });
  const page = await openApp(squad.athlete);
  await openTab(page, 'Tasks');
  await expect(getVisibleText(page, 'Open · 1')).toBeVisible();
  await waitUntilTaskIsCached(page, squad.athlete);

  await page.context().setOffline(true);
  await server.clock.jumpTo('2027-03-08T17:55:00.000Z');
  await pressButton(page, new RegExp(`^${TITLE}`));
  await pressButton(page, 'Mark done');
  await expect(getVisibleText(page, 'Pending sync', { exact: true })).toBeVisible();

  await page.reload();
  await openTab(page, 'Tasks');
  await page.getByRole('tab', { name: 'Done' }).click();
  await expect(getVisibleText(page, 'Pending sync', { exact: true })).toBeVisible();

  await server.clock.jumpTo('2027-03-08T19:00:00.000Z');
  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'Pending sync')).toHaveCount(0);

  expect(findAssignment(await getBatch(squad), squad.athlete)).toMatchObject({
    state: 'done',
    isLate: false,
    completedAt: expect.stringContaining('2027-03-08T17:55'),
  });
});
