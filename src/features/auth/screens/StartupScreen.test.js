import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { buildProfile } from '../../../../test/factories';
import { createFakeApi } from '../../../../test/fakeApi';
import { getTabTitles, pressButton, renderApp } from '../../../../test/renderApp';

function createCoachApi() {
  return createFakeApi({ profile: buildProfile({ role: 'coach', teams: [] }) });
}

async function renderOffline() {
  const api = createCoachApi();
  api.isReachable = false;
  await renderApp({ api });
  return api;
}

test('a profile that is loading shows progress', async () => {
  const api = createCoachApi();
  api.handlers.getProfile = () => new Promise(() => {});

  await renderApp({ api });

  expect(screen.getByText('Signing you in')).toBeOnTheScreen();
});

test('a timeout asks the user to try again', async () => {
  const api = createCoachApi();
  api.handlers.getProfile = () => Promise.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT));

  await renderApp({ api });

  expect(screen.getByText('The server is taking too long. Try again.')).toBeOnTheScreen();
});

test('Retry opens the app once the profile loads', async () => {
  const api = await renderOffline();

  api.isReachable = true;
  await pressButton('Retry');

  expect(getTabTitles()).toContain('Squad');
});

test('a user whose profile cannot load can sign out', async () => {
  await renderOffline();

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});
