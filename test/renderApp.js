import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { storageKeys } from '@/storage/storageKeys';

import { createFakeAdapters } from './fakeAdapters';
import { createFakeApi } from './fakeApi';

const SETTLE_TIME_MS = 50;

/** Runs the timers of the next `durationMs`, with the requests and renders that they cause. */
export async function advanceTime(durationMs = SETTLE_TIME_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A render can mount a screen whose request causes the next render. */
async function waitForIdle() {
  for (let roundIndex = 0; roundIndex < 3; roundIndex += 1) {
    await advanceTime();
  }
}

/**
 * Renders the whole app against the fake API, signed in as `profile` unless `isSignedIn` is false.
 * Other options are the API's records. Pass `api` to arrange handlers first, or to restart the app.
 */
export async function renderApp({
  api,
  adapters: adapterOverrides,
  isSignedIn = true,
  ...records
}) {
  const fakeApi = api ?? createFakeApi(records);
  const adapters = createFakeAdapters(adapterOverrides);
  if (isSignedIn) {
    const userId = fakeApi.records.profile.id;
    await AsyncStorage.setItem(
      storageKeys.session,
      JSON.stringify({ token: `token-${userId}`, userId }),
    );
  }
  render(<App apiUrl="https://api.example.com" adapters={adapters} />);
  await waitForIdle();
  return { api: fakeApi, adapters };
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitForIdle();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function getTabTitles() {
  return screen.queryAllByTestId('tab-bar-button').map((tab) => tab.props.accessibilityLabel);
}

export async function openTab(title) {
  fireEvent.press(screen.getAllByTestId('tab-bar-button')[getTabTitles().indexOf(title)]);
  await waitForIdle();
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitForIdle();
}

export async function setOnline(api, isOnline) {
  api.isReachable = isOnline;
  act(() => onlineManager.setOnline(isOnline));
  await waitForIdle();
}
