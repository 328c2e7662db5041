import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { openObservableStore } from '@/storage/observableStore';
import { createPersistOptions } from '@/storage/queryPersister';
import { storageKeys } from '@/storage/storageKeys';

import { createHttpClient } from '../httpClient';
import { createOperationQueue } from '../offlineQueue/operationQueue';
import { sendOperation } from '../offlineQueue/sendOperation';
import { createQueryClient } from '../queryClient';
import { queryKeys } from '../queryKeys';

export function openSignedOutServices({ apiUrl }) {
  return { userId: null, http: createHttpClient({ apiUrl }), queryClient: createQueryClient() };
}

/**
 * Builds everything that belongs to one user: HTTP client, query cache, offline queue and
 * preferences. Nothing of it is shared with the next user of the phone.
 */
export async function openSessionServices({
  apiUrl,
  session: { token, userId },
  onUnauthenticated,
}) {
  const queryClient = createQueryClient();
  const persistOptions = { ...createPersistOptions(userId), queryClient };
  const [operationStore, preferenceStore] = await Promise.all([
    openObservableStore(storageKeys.getOperationQueueKey(userId), []),
    openObservableStore(storageKeys.getPreferencesKey(userId), {}),
    // The library removes an unreadable cache before it rejects; the server refills it.
    persistQueryClientRestore(persistOptions).catch(console.warn),
  ]);

  function handleError({ code }) {
    if (code === 'UNAUTHENTICATED') {
      onUnauthenticated();
    } else if (code === 'MEMBERSHIP_INACTIVE' || code === 'FORBIDDEN') {
      // The profile decides which screens the user gets. A changed profile resets the club queries,
      // so if their 403s cancelled a running profile request, the two would repeat without end.
      queryClient.invalidateQueries({ queryKey: queryKeys.profile }, { cancelRefetch: false });
    }
  }

  const http = createHttpClient({ apiUrl, token, onError: handleError });
  const operationQueue = createOperationQueue({
    store: operationStore,
    sendOperation: (operation) => sendOperation({ http, queryClient }, operation),
    // A new persister writes at once, whereas the subscribed one is throttled to one write a second.
    saveCache: () => persistQueryClientSave({ ...createPersistOptions(userId), queryClient }),
  });

  return {
    userId,
    http,
    queryClient,
    operationQueue,
    preferenceStore,
    /** Starts persisting the cache and sending the queue. Returns a function that stops both. */
    startServices() {
      const stopPersisting = persistQueryClientSubscribe(persistOptions);
      const stopSending = operationQueue.startSending();
      return () => {
        stopPersisting();
        stopSending();
      };
    },
    removeStoredCache: () => persistOptions.persister.removeClient(),
    /** Removes the unsent operations and the preferences, which outlast a sign-out. */
    async eraseUserData() {
      await Promise.all([operationStore.remove(), preferenceStore.remove()]);
    },
  };
}
