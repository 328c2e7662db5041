import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { buildProfile } from '../test/factories';
import { createFakeLinks } from '../test/fakeAdapters';
import { getTabTitles, pressButton, renderApp } from '../test/renderApp';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

function renderAppWithStorageFailure(options) {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Disk I/O error'));
  return renderApp({ profile: buildProfile(), ...options });
}

beforeEach(() => {
  SplashScreen.hide.mockClear();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('an error during start-up shows the crash screen', async () => {
  await renderAppWithStorageFailure();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('an error during start-up hides the splash screen', async () => {
  await renderAppWithStorageFailure();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('Retry on the crash screen restores the session', async () => {
  await renderAppWithStorageFailure();

  await pressButton('Retry');

  expect(getTabTitles()).toContain('Today');
});

test('Retry on the crash screen does not read the launch link again', async () => {
  const links = createFakeLinks();
  jest.spyOn(links, 'subscribeToUrls');
  await renderAppWithStorageFailure({ adapters: { links } });

  await pressButton('Retry');

  expect(links.subscribeToUrls).toHaveBeenCalledTimes(1);
});
