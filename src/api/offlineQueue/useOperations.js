import { useMemo, useSyncExternalStore } from 'react';

import { useSession } from '../session/SessionContext';

export function useOperationQueue() {
  return useSession().operationQueue;
}

/**
 * Returns `{ pendingOperations, refusedOperations }`, oldest first. Screens apply the pending ones
 * on top of server data, so that a read never overwrites what is still unsent.
 */
export function useOperations() {
  const queue = useOperationQueue();
  const operations = useSyncExternalStore(queue.subscribe, queue.getOperations);
  return useMemo(
    () => ({
      pendingOperations: operations.filter((operation) => !operation.errorCode),
      refusedOperations: operations.filter((operation) => operation.errorCode),
    }),
    [operations],
  );
}
