import { useCallback, useSyncExternalStore } from 'react';

import { useSession } from './SessionContext';

/** `[value, saveValue]` of a setting that belongs to this user on this phone; undefined if unset. */
export function usePreference(name) {
  const { preferenceStore } = useSession();
  const value = useSyncExternalStore(
    preferenceStore.subscribe,
    () => preferenceStore.getSnapshot()[name],
  );
  const saveValue = useCallback(
    (nextValue) => preferenceStore.update((preferences) => ({ ...preferences, [name]: nextValue })),
    [preferenceStore, name],
  );
  return [value, saveValue];
}
