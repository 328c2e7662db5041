import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { storageKeys } from '@/storage/storageKeys';

import { buildMagicLinkUrl } from '../../../../test/accountFactories';
import { buildProfile } from '../../../../test/factories';
import { createFakeLinks } from '../../../../test/fakeAdapters';
import { createFakeApi } from '../../../../test/fakeApi';
import { MAGIC_TOKEN } from '../../../../test/fakeApi/accounts';
import {
  advanceTime,
  fillField,
  getTabTitles,
  pressButton,
  renderApp,
  setOnline,
} from '../../../../test/renderApp';

function buildCoach(overrides) {
  return buildProfile({ role: 'coach', teams: [], hasPassword: false, ...overrides });
}

function launchByLink({ token = MAGIC_TOKEN, ...options }) {
  const links = createFakeLinks({ initialUrl: buildMagicLinkUrl(token) });
  return renderApp({ isSignedIn: false, adapters: { links }, ...options });
}

async function openLink({ links }, token = MAGIC_TOKEN) {
  act(() => links.emitUrl(buildMagicLinkUrl(token)));
  await advanceTime();
  await advanceTime();
  await advanceTime();
}

describe('while signed out', () => {
  test('a link that launches the app signs in with one verification', async () => {
    const { api } = await launchByLink({ profile: buildCoach() });

    expect(getTabTitles()).toContain('Squad');
    expect(api.getRequests('verifyMagicLink')).toHaveLength(1);
  });

  test('a link that reaches the running app signs in', async () => {
    const { adapters } = await renderApp({ profile: buildCoach(), isSignedIn: false });

    await openLink(adapters);

    expect(getTabTitles()).toContain('Squad');
  });

  test('a slow verification shows progress', async () => {
    const api = createFakeApi({ profile: buildCoach() });
    api.handlers.verifyMagicLink = () => new Promise(() => {});

    await launchByLink({ api });

    expect(screen.getByText('Signing you in')).toBeOnTheScreen();
  });

  test('an expired link leads to the request for a new one', async () => {
    await launchByLink({ profile: buildCoach(), token: 'expired' });

    await pressButton('Get a new link');

    expect(screen.getByRole('button', { name: 'Send link' })).toBeOnTheScreen();
  });

  test('a link opened offline can be retried', async () => {
    const api = createFakeApi({ profile: buildCoach() });
    api.isReachable = false;
    await launchByLink({ api });

    await setOnline(api, true);
    await pressButton('Retry');

    expect(getTabTitles()).toContain('Squad');
  });
});

describe('while signed in', () => {
  test('declining the link keeps the session and leaves the link unused', async () => {
    const { api } = await launchByLink({ profile: buildCoach(), isSignedIn: true });

    await pressButton('Stay signed in');

    expect(getTabTitles()).toContain('Squad');
    expect(api.getRequests('verifyMagicLink')).toEqual([]);
  });

  test('an expired link keeps the session', async () => {
    const { api } = await launchByLink({
      profile: buildCoach(),
      isSignedIn: true,
      token: 'expired',
    });

    await pressButton('Use the link');
    await pressButton('Close');

    expect(getTabTitles()).toContain('Squad');
    expect(api.getRequests('logOut')).toEqual([]);
  });

  async function switchToManager() {
    const coach = buildCoach();
    const { api, adapters } = await renderApp({ profile: coach });
    await advanceTime(2000);
    await openLink(adapters);
    api.records.profile = buildProfile({ role: 'manager', hasPassword: false });
    await pressButton('Use the link');
    return { api, coach };
  }

  test("accepting the link opens the link's account", async () => {
    await switchToManager();

    expect(getTabTitles()).toContain('Members');
  });

  test("accepting the link revokes the previous user's token and removes their cache", async () => {
    const { api, coach } = await switchToManager();

    expect(api.getRequests('logOut')).toMatchObject([{ token: `token-${coach.id}` }]);
    expect(await AsyncStorage.getItem(storageKeys.getQueryCacheKey(coach.id))).toBeNull();
  });
});

describe('after the sign-in', () => {
  test('a new address is asked for a name', async () => {
    const { api } = await launchByLink({
      profile: buildCoach({ displayName: null, membership: null }),
    });

    await fillField('Name', ' Ana Silva ');
    await pressButton('Continue');

    expect(api.records.profile.displayName).toBe('Ana Silva');
    expect(screen.queryByText('What’s your name?')).toBeNull();
  });

  test('a new address can sign out instead of giving a name', async () => {
    await launchByLink({ profile: buildCoach({ displayName: null, membership: null }) });

    await pressButton('Use another account');
    await pressButton('Yes, sign out');

    expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });

  test('a revoked password is explained', async () => {
    await launchByLink({ profile: buildCoach(), wasPasswordRevoked: true });

    expect(screen.getByText('Your old password was removed')).toBeOnTheScreen();
  });

  test('a new password can be set without the old one', async () => {
    const { api } = await launchByLink({ profile: buildCoach({ hasPassword: true }) });

    await pressButton('Set a new password');
    await fillField('New password', 'a new password');
    await pressButton('Save password');

    expect(api.getRequests('setPassword')[0].body.password).toBe('a new password');
    expect(getTabTitles()).toContain('Squad');
  });

  test('the new password can be declined', async () => {
    await launchByLink({ profile: buildCoach({ hasPassword: true }) });

    await pressButton('Not now');

    expect(getTabTitles()).toContain('Squad');
  });
});
