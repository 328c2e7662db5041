import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { storeUnsentCompletion } from '../../../../test/accountFactories';
import { buildAssignment, buildProfile } from '../../../../test/factories';
import { createFakeApi } from '../../../../test/fakeApi';
import { PASSWORD } from '../../../../test/fakeApi/accounts';
import { createFakeNotifications } from '../../../../test/fakeNotifications';
import {
  fillField,
  getTabTitles,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  setOnline,
} from '../../../../test/renderApp';

async function openProfile(overrides) {
  const app = await renderApp({ profile: buildProfile(overrides) });
  await openTab('Profile');
  return app;
}

async function openProfileWithUnsentEntry() {
  const api = createFakeApi({ profile: buildProfile() });
  await storeUnsentCompletion(api.records.profile, buildAssignment());
  api.refuseRequests('completeAssignment', 503, 'INTERNAL_ERROR');
  await renderApp({ api });
  await openTab('Profile');
}

test('a user without a club opens the profile as a pushed screen', async () => {
  await renderApp({ profile: buildProfile({ membership: null, teams: [], coachNames: [] }) });

  await pressButton('Profile');

  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  expect(screen.queryByText('Leave club')).toBeNull();
});

describe('details', () => {
  test('a new name and sport are saved and shown', async () => {
    await openProfile();

    await pressButton(/^Name/);
    await fillField('Name', ' Samira Reyes ');
    await fillField('Sport', 'Rowing');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Samira Reyes' })).toBeOnTheScreen();
    expect(screen.getByText('Rowing')).toBeOnTheScreen();
  });

  test('a blank sport clears it', async () => {
    const { api } = await openProfile({ sport: 'Rowing' });

    await pressButton(/^Sport/);
    await fillField('Sport', ' ');
    await pressButton('Save');

    expect(api.records.profile.sport).toBeNull();
  });

  test('a failed save keeps what was typed', async () => {
    const { api } = await openProfile();
    await setOnline(api, false);

    await pressButton(/^Name/);
    await fillField('Name', 'Samira Reyes');
    await pressButton('Save');

    expect(screen.getByText(/can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Samira Reyes');
  });

  test('a new language applies at once', async () => {
    await openProfile();

    await pressButton(/^Language/);
    await pressControl('radio', 'Deutsch');

    expect(getTabTitles()).toContain('Profil');
  });
});

describe('password', () => {
  async function submitPasswords(currentPassword) {
    await pressButton(/^Password/);
    await fillField('Current password', currentPassword);
    await fillField('New password', 'a new password');
    await pressButton('Save password');
  }

  test('the current password allows a change', async () => {
    await openProfile();

    await submitPasswords(PASSWORD);

    expect(screen.getByText('Password saved')).toBeOnTheScreen();
  });

  test('a wrong current password is named', async () => {
    await openProfile();

    await submitPasswords('wrong password');

    expect(screen.getByText('This is not your current password.')).toBeOnTheScreen();
  });

  test('the current password is asked for once the time after a magic sign-in is over', async () => {
    const { api } = await openProfile({ isCurrentPasswordRequired: false });
    await pressButton(/^Password/);
    await fillField('New password', 'a new password');

    api.records.profile.isCurrentPasswordRequired = true;
    await pressButton('Save password');

    expect(screen.getByLabelText('Current password')).toBeOnTheScreen();
  });

  test("a forgotten current password sends a link to the user's address", async () => {
    const { api } = await openProfile();

    await pressButton(/^Password/);
    await pressButton(/^Forgot it/);

    expect(api.getRequests('requestMagicLink')[0].body.email).toBe('sam@example.com');
  });
});

describe('club', () => {
  test.each([
    [['Dana Whitlock', 'Theo Marsh'], 'Dana Whitlock and Theo Marsh'],
    [[], 'Only you, for now'],
  ])(
    'an athlete with the coaches %p is told who sees their data',
    async (coachNames, expectedText) => {
      await openProfile({ coachNames });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test("a coach gets none of the athlete's settings", async () => {
    await openProfile({ role: 'coach' });

    expect(screen.queryByText('Daily routine')).toBeNull();
    expect(screen.queryByText('Who sees my data')).toBeNull();
  });

  test('leaving the club closes its tabs', async () => {
    await openProfile();

    await pressButton(/^Leave club/);
    await pressButton('Yes, leave');

    expect(getTabTitles()).toEqual([]);
  });
});

describe('export', () => {
  test('the records go to the share sheet as a JSON file', async () => {
    const { adapters } = await openProfile();

    await pressButton(/^Export my data/);

    const [file] = adapters.sharing.shareFile.mock.lastCall;
    expect(file).toMatchObject({
      name: 'fettle-export-2027-03-08.json',
      mimeType: 'application/json',
    });
    expect(JSON.parse(file.content).profile.email).toBe('sam@example.com');
  });

  test('a failed export names the cause', async () => {
    const { api } = await openProfile();
    await setOnline(api, false);

    await pressButton(/^Export my data/);

    expect(screen.getByText(/can’t reach the server/)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('signing out revokes the token', async () => {
    const { api } = await openProfile();

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(api.getRequests('logOut')).toMatchObject([{ token: `token-${api.records.profile.id}` }]);
  });

  test('signing out works offline', async () => {
    const { api } = await openProfile();
    await setOnline(api, false);

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test("signing out cancels the athlete's reminders", async () => {
    const notifications = createFakeNotifications({ permission: 'granted' });
    await renderApp({
      profile: buildProfile({ reminderTime: '07:30' }),
      adapters: { notifications },
    });
    expect(notifications.reminders).not.toEqual([]);
    await openTab('Profile');

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(notifications.reminders).toEqual([]);
  });

  test('signing out warns about an unsent entry', async () => {
    await openProfileWithUnsentEntry();

    await pressButton('Sign out');

    expect(screen.getByText(/1 entry has not been sent yet/)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('nothing is deleted without the confirmation', async () => {
    const { api } = await openProfile();

    await pressButton('Delete account');
    await pressButton('Keep my account');

    expect(api.getRequests('deleteAccount')).toEqual([]);
  });

  test('deletion leaves nothing on the phone, not even unsent entries', async () => {
    await openProfileWithUnsentEntry();

    await pressButton('Delete account');
    await pressButton('Delete for good');

    expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('a failed deletion names the cause and keeps the session', async () => {
    const { api } = await openProfile();
    await setOnline(api, false);

    await pressButton('Delete account');
    await pressButton('Delete for good');

    expect(screen.getByText(/can’t reach the server/)).toBeOnTheScreen();
    expect(getTabTitles()).toContain('Profile');
  });

  test('a manager is led to the club settings first', async () => {
    await openProfile({ role: 'manager' });

    await pressButton('Delete account');
    await pressButton('Open club settings');

    expect(screen.getByRole('heading', { name: 'Club settings' })).toBeOnTheScreen();
  });
});
