import { focusManager, onlineManager } from '@tanstack/react-query';

import { generateId } from '@/shared/utils/ids';

import { isTransientError } from '../httpClient';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * A write that waits in storage until the server acknowledges it.
 *
 * @typedef {object} Operation
 * @property {string} operationId
 * @property {string} type A key of OPERATION_TYPES in sendOperation.js.
 * @property {object} payload
 * @property {string} occurredAt
 * @property {string | null} errorCode Set when the server refused it; it then waits for the user.
 * @property {boolean} [isDelayed] Set once an attempt has failed although the device was online.
 */

/** An error without `code` is a fault of the app, which no automatic retry can fix. */
function shouldRetry(error) {
  return error.code !== undefined && (isTransientError(error) || error.status === 401);
}

/**
 * Sends the operations of `store` in order, one at a time, through `sendOperation`. `saveCache`
 * writes the query cache to storage.
 */
export function createOperationQueue({ store, sendOperation, saveCache }) {
  let isStarted = false;
  let isSending = false;
  let failureCount = 0;
  let retryTimer;

  async function updateOperations(transform) {
    try {
      await store.update(transform);
    } catch (cause) {
      const error = new Error('The operation queue could not be written to storage.', { cause });
      throw Object.assign(error, { code: 'STORAGE_FAILED' });
    }
  }

  function patchOperation(operationId, changes) {
    return updateOperations((operations) =>
      operations.map((operation) =>
        operation.operationId === operationId ? { ...operation, ...changes } : operation,
      ),
    );
  }

  function removeOperation(operationId) {
    return updateOperations((operations) =>
      operations.filter((operation) => operation.operationId !== operationId),
    );
  }

  /** Rejects when `operation` has to be sent again. After a 401 that waits for the next sign-in. */
  async function settleOperation(operation) {
    try {
      await sendOperation(operation);
    } catch (error) {
      if (!shouldRetry(error)) {
        await patchOperation(operation.operationId, { errorCode: error.code ?? 'INTERNAL_ERROR' });
        return;
      }
      if (onlineManager.isOnline() && !operation.isDelayed) {
        await patchOperation(operation.operationId, { isDelayed: true });
      }
      throw error;
    }
    // The response is stored before the operation is removed, so that a restart finds one of them.
    // After a sign-out, the removed cache must not be written again.
    if (isStarted) {
      await saveCache();
    }
    await removeOperation(operation.operationId);
  }

  function findNextOperation() {
    return isStarted && store.getSnapshot().find((operation) => !operation.errorCode);
  }

  function scheduleRetry() {
    if (isStarted) {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      failureCount += 1;
      retryTimer = setTimeout(sendPending, delayMs);
    }
  }

  async function sendPending() {
    if (isSending) {
      return;
    }
    isSending = true;
    clearTimeout(retryTimer);
    try {
      for (let operation = findNextOperation(); operation; operation = findNextOperation()) {
        await settleOperation(operation);
        failureCount = 0;
      }
    } catch {
      // NetInfo does not notice a server outage, so a timer retries too.
      scheduleRetry();
    } finally {
      isSending = false;
    }
  }

  function restartSending() {
    failureCount = 0;
    sendPending();
  }

  return {
    subscribe: store.subscribe,
    getOperations: store.getSnapshot,
    sendPending,
    discardOperation: removeOperation,

    /**
     * Resolves once the operation is stored, without waiting for the server. The same write removes
     * the operations whose ids are in `replacedIds`.
     */
    async enqueueOperation(type, payload, replacedIds = []) {
      const occurredAt = new Date().toISOString();
      const operation = { operationId: generateId(), type, payload, occurredAt, errorCode: null };
      await updateOperations((operations) => [
        ...operations.filter(({ operationId }) => !replacedIds.includes(operationId)),
        operation,
      ]);
      sendPending();
    },

    async retryOperation(operationId) {
      await patchOperation(operationId, { errorCode: null });
      sendPending();
    },

    /** Sends now, on reconnect and on foreground. Returns a function that stops the queue. */
    startSending() {
      isStarted = true;
      const unsubscribeFunctions = [onlineManager, focusManager].map((manager) =>
        manager.subscribe((isAvailable) => isAvailable && restartSending()),
      );
      sendPending();
      return () => {
        isStarted = false;
        clearTimeout(retryTimer);
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}
