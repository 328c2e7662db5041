import { createContext, useContext } from 'react';

export const HealthSyncContext = createContext(null);

/**
 * Returns:
 * - `syncNow()`, which starts a sync in the background;
 * - `status`, the result of `getConnectionStatus`; null on iOS;
 * - `grantedTypes`, `isSyncing` and `lastSyncedAt`;
 * - `failures`, the `{ type?, error }` items of the last sync.
 */
export function useHealthSync() {
  return useContext(HealthSyncContext);
}
