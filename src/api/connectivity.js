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
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
      // iOS reports no network change that happens while the app is in the background.
      if (state === 'active') {
        NetInfo.refresh();
      }
    });
    return () => subscription.remove();
  });
}

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
