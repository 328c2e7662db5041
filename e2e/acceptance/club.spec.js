import { createClub, createSquad, createUser } from '../../server/test/support/factories.js';
import { expect, getVisibleText, openTab, pressButton, test } from '../support/fixtures.js';

async function signUp(page) {
  await pressButton(page, 'Create account');
  await page.getByLabel('Name', { exact: true }).fill('Maya Okafor');
  await page.getByLabel('E-mail', { exact: true }).fill('maya@example.com');
  await page.getByLabel('Password', { exact: true }).fill('correct horse battery');
  await pressButton(page, 'Create account');
}

async function submitCode(page, code) {
  await page.getByLabel('Club code').fill(code);
  await pressButton(page, 'Ask to join');
}

test('acceptance check 1: club creation', async ({ openApp }) => {
  const page = await openApp();

  await signUp(page);
  await pressButton(page, 'Create a club');
  await page.getByLabel('Club name').fill('River FC');
  await pressButton(page, 'Create club');

  await expect(page.getByRole('heading', { name: 'River FC' })).toBeVisible();
  await expect(getVisibleText(page, /^[A-Z2-9]{8}$/)).toBeVisible();
  await expect(getVisibleText(page, /^0\s*Members$/)).toBeVisible();
});

test('acceptance check 2: join approval', async ({ server, openApp }) => {
  const { club, manager } = await createClub(server);
  const athletePage = await openApp(await createUser(server, { displayName: 'Maya Okafor' }));
  await pressButton(athletePage, 'Join with code');
  await submitCode(athletePage, club.joinCode);
  await expect(getVisibleText(athletePage, 'Waiting for your club')).toBeVisible();

  const managerPage = await openApp(manager);
  await pressButton(managerPage, /1 request waiting/);
  await pressButton(managerPage, 'Activate Maya Okafor');

  await expect(getVisibleText(managerPage, 'No requests waiting')).toBeVisible();
  await managerPage.getByRole('tab', { name: 'Athletes' }).click();
  await expect(managerPage.getByRole('button', { name: /Maya Okafor/ })).toBeVisible();
  await expect(athletePage.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
});

test('acceptance check 11: deactivation', async ({ server, openApp }) => {
  const { manager, coach, athlete } = await createSquad(server, { athleteCount: 2 });
  const coachPage = await openApp(coach);
  const athletePage = await openApp(athlete);
  const managerPage = await openApp(manager);
  await expect(getVisibleText(coachPage, 'Athlete 1')).toBeVisible();
  await expect(athletePage.getByRole('tab', { name: 'Today' })).toBeVisible();

  await openTab(managerPage, 'Members');
  await managerPage.getByRole('tab', { name: 'Athletes' }).click();
  await pressButton(managerPage, /Athlete 1/);
  await pressButton(managerPage, 'Deactivate');
  await pressButton(managerPage, 'Deactivate');
  await expect(managerPage.getByRole('heading', { name: 'Deactivated' })).toBeVisible();
  await server.clock.jumpTo(server.clock.now().getTime() + 61_000);

  await expect(getVisibleText(coachPage, 'Athlete 1')).toBeHidden();
  await expect(getVisibleText(coachPage, 'Athlete 2')).toBeVisible();
  await expect(getVisibleText(athletePage, 'Your membership is inactive')).toBeVisible();
});

test('acceptance check 12: invalid code', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server));
  await pressButton(page, 'Join with code');
  for (const code of ['AAAA2222', 'AAAA3333', 'AAAA4444', 'AAAA5555']) {
    await submitCode(page, code);
    await expect(getVisibleText(page, 'Code not found')).toBeVisible();
  }

  await submitCode(page, 'AAAA6666');

  await expect(getVisibleText(page, 'Too many wrong codes')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Try again in (10:00|9:\d\d)$/ })).toBeDisabled();
});

test('a join link fills in the code after signing up', async ({ server, openApp }) => {
  const { club } = await createClub(server);
  const page = await openApp(null, { link: `fettle://join/${club.joinCode}` });

  await signUp(page);

  await expect(page.getByLabel('Club code')).toHaveValue(club.joinCode);
});
