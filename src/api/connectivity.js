import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Tells React Query when the device is online and the app is in the foreground. */
export function observeDeviceState() {
  // On iOS, NetInfo would probe a Google host. `configure` drops listeners, so it comes first.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
