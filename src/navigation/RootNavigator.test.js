import { act, screen } from '@testing-library/react-native';

import { buildProfile } from '../../test/factories';
import { advanceTime, getTabTitles, renderApp, setOnline } from '../../test/renderApp';

test.each([
  ['athlete', ['Today', 'Tasks', 'Progress', 'Metrics', 'Profile']],
  ['coach', ['Squad', 'Tasks', 'Library', 'Profile']],
  ['manager', ['Club', 'Members', 'Teams', 'Profile']],
])('the %s gets the tabs of that role', async (role, expectedTitles) => {
  await renderApp({ profile: buildProfile({ role }) });

  expect(getTabTitles()).toEqual(expectedTitles);
});

test('a manager who is placed in a team also gets the coach tabs', async () => {
  const { teams } = buildProfile({ role: 'coach' });

  await renderApp({ profile: buildProfile({ role: 'manager', teams }) });

  expect(getTabTitles()).toEqual(['Squad', 'Tasks', 'Library', 'Club', 'Profile']);
});

test('a coach without a team is told whom to ask', async () => {
  await renderApp({ profile: buildProfile({ role: 'coach', teams: [] }) });

  expect(screen.getByText(/Ask your club manager/)).toBeOnTheScreen();
});

test('a change of role reaches an open app', async () => {
  const { api } = await renderApp({ profile: buildProfile({ role: 'coach', teams: [] }) });

  api.records.profile.membership.role = 'manager';
  await advanceTime(61_000);

  expect(getTabTitles()).toEqual(['Club', 'Members', 'Teams', 'Profile']);
});

test("the app speaks the profile's language", async () => {
  await renderApp({ profile: buildProfile({ role: 'manager', locale: 'de' }) });

  expect(getTabTitles()).toEqual(['Verein', 'Mitglieder', 'Teams', 'Profil']);
});

test('a screen that renders between a profile response and its notification does not crash', async () => {
  const { api } = await renderApp({ profile: buildProfile({ state: 'pending' }) });
  api.records.profile.membership = null;
  // The poll's response reaches the cache, which notifies its observers only in a later timer.
  await act(async () => jest.advanceTimersByTime(5000));

  await setOnline(api, false);

  expect(screen.getByRole('button', { name: 'Join with code' })).toBeOnTheScreen();
});
