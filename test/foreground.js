import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime } from './renderApp';

/** React Native's Jest preset records AppState's subscriptions, but emits no event. */
function emitAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  calls
    .filter((_call, index) => results[index].value.remove.mock.calls.length === 0)
    .filter(([eventName]) => eventName === 'change')
    .forEach(([, listener]) => listener(state));
}

export async function returnToForeground() {
  act(() => emitAppState('background'));
  act(() => emitAppState('active'));
  await advanceTime();
}
