import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { storageKeys } from '@/storage/storageKeys';

import { storeUnsentCompletion } from '../../../test/accountFactories';
import { buildAssignment, buildProfile } from '../../../test/factories';
import { createFakeApi } from '../../../test/fakeApi';
import { PASSWORD } from '../../../test/fakeApi/accounts';
import { Refusal } from '../../../test/fakeApi/refusal';
import {
  advanceTime,
  fillField,
  getTabTitles,
  openTab,
  pressButton,
  renderApp,
} from '../../../test/renderApp';

const PERSIST_DELAY_MS = 2000;
const PROFILE_POLL_DELAY_MS = 61_000;
const TASK_TITLE = 'Calf raises';

function createAthleteApi() {
  return createFakeApi({
    profile: buildProfile(),
    assignments: [buildAssignment({ title: TASK_TITLE })],
  });
}

async function renderWithCachedTask() {
  const { api } = await renderApp({ api: createAthleteApi() });
  await openTab('Tasks');
  await advanceTime(PERSIST_DELAY_MS);
  return api;
}

function restartApp(api) {
  screen.unmount();
  return renderApp({ api, isSignedIn: false });
}

function readStoredCache({ records }) {
  return AsyncStorage.getItem(storageKeys.getQueryCacheKey(records.profile.id));
}

async function signIn({ email }) {
  await pressButton('Sign in');
  await fillField('E-mail', email);
  await fillField('Password', PASSWORD);
  await pressButton('Sign in');
}

/** Ends on the first screen, after a 401 answered the completion that was waiting in the queue. */
async function renderWithUnsentCompletionAfter401() {
  const api = createAthleteApi();
  await storeUnsentCompletion(api.records.profile, api.records.assignments[0]);
  const restoreHandler = api.refuseRequests('completeAssignment', 401, 'UNAUTHENTICATED');
  await renderApp({ api });
  restoreHandler();
  return api;
}

test('a sign-in outlasts a restart', async () => {
  const { api } = await renderApp({ api: createAthleteApi(), isSignedIn: false });
  await signIn(api.records.profile);

  await restartApp(api);

  expect(getTabTitles()).toContain('Today');
});

test('visited screens open from the cache after a restart offline', async () => {
  const api = await renderWithCachedTask();

  api.isReachable = false;
  await restartApp(api);
  await openTab('Tasks');

  expect(screen.getByText(TASK_TITLE)).toBeOnTheScreen();
});

test('a 401 returns to the first screen with a notice', async () => {
  const { api } = await renderApp({ api: createAthleteApi() });

  api.refuseRequests('getProfile', 401, 'UNAUTHENTICATED');
  await advanceTime(PROFILE_POLL_DELAY_MS);

  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
  expect(await AsyncStorage.getItem(storageKeys.session)).toBeNull();
});

test('an operation that met a 401 is sent after the next sign-in', async () => {
  const api = await renderWithUnsentCompletionAfter401();

  await signIn(api.records.profile);

  expect(api.records.assignments[0].state).toBe('done');
});

test("another user's sign-in does not send the operation", async () => {
  const api = await renderWithUnsentCompletionAfter401();

  api.records.profile = buildProfile({ email: 'maya@example.com' });
  await signIn(api.records.profile);

  expect(getTabTitles()).toContain('Today');
  expect(api.records.assignments[0].state).toBe('open');
});

test('a late 401 for an earlier session does not end the current one', async () => {
  const { api } = await renderApp({ api: createAthleteApi() });
  let rejectLogOut;
  api.handlers.logOut = () =>
    new Promise((_resolve, reject) => {
      rejectLogOut = reject;
    });
  await openTab('Profile');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await signIn(api.records.profile);

  rejectLogOut(new Refusal(401, 'UNAUTHENTICATED'));
  await advanceTime();

  expect(getTabTitles()).toContain('Today');
});

test('signing out removes the stored cache', async () => {
  const api = await renderWithCachedTask();
  expect(await readStoredCache(api)).toContain(TASK_TITLE);

  await openTab('Profile');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await advanceTime(PERSIST_DELAY_MS);

  expect(await readStoredCache(api)).toBeNull();
});

test('deactivation removes the club data that an earlier run stored', async () => {
  const api = await renderWithCachedTask();
  await advanceTime(10_000);

  api.records.profile.membership.state = 'deactivated';
  api.refuseRequests('getToday', 403, 'MEMBERSHIP_INACTIVE');
  api.refuseRequests('listOwnAssignments', 403, 'MEMBERSHIP_INACTIVE');
  await restartApp(api);
  await advanceTime(PERSIST_DELAY_MS);

  expect(getTabTitles()).toEqual([]);
  expect(await readStoredCache(api)).not.toContain(TASK_TITLE);
});
