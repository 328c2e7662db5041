import { screen } from '@testing-library/react-native';

import { buildMembership } from '../../../../test/clubFactories';
import { fillField, getTabTitles, pressButton, pressControl } from '../../../../test/renderApp';
import { renderManagerApp } from '../../../../test/renderManagerApp';

async function openSettings(records) {
  const app = await renderManagerApp(records);
  await pressButton('Club settings');
  return app;
}

test('a renamed club shows its new name', async () => {
  await openSettings();

  await fillField('Club name', 'River United');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'River United' })).toBeOnTheScreen();
});

test('a time zone is found by its city', async () => {
  const { api } = await openSettings();

  await pressButton(/^Time zone/);
  await fillField('Search by city', 'new york');
  await pressControl('radio', /New York/);
  await pressButton('Save');

  expect(api.records.profile.membership.club.timezone).toBe('America/New_York');
});

test('handing the club over leaves the manager with the tabs of a coach', async () => {
  await openSettings({ memberships: [buildMembership({ role: 'coach' })] });

  await pressButton(/Hand over the club/);
  await pressButton(/Maya Okafor/);
  await pressButton('Make club manager');

  expect(getTabTitles()).toEqual(['Squad', 'Tasks', 'Library', 'Profile']);
});

test('closing an empty club returns to the choice of a club', async () => {
  await openSettings();

  await pressButton(/Close the club/);
  await pressButton('Close for good');

  expect(screen.getByRole('button', { name: 'Join with code' })).toBeOnTheScreen();
});

test('closing a club with active members leads to those members instead', async () => {
  await openSettings({ memberships: [buildMembership()] });

  await pressButton(/Close the club/);
  await pressButton('Open Members');

  expect(screen.getByRole('button', { name: /Maya Okafor/ })).toBeOnTheScreen();
});
