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
 */

/** An error without `code` is a fault of the app, which no automatic retry can fix. */
function shouldRetry(error) {
  return error.code !== undefined && (isTransientError(error) || error.status === 401);
}

/** Sends the operations of `store` in order, one at a time, through `sendOperation`. */
export function createOperationQueue({ store, sendOperation }) {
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

  function setErrorCode(operationId, errorCode) {
    return updateOperations((operations) =>
      operations.map((operation) =>
        operation.operationId === operationId ? { ...operation, errorCode } : operation,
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
      if (shouldRetry(error)) {
        throw error;
      }
      await setErrorCode(operation.operationId, error.code ?? 'INTERNAL_ERROR');
      return;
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

    /** Resolves once the operation is stored, without waiting for the server. */
    async enqueueOperation(type, payload) {
      const occurredAt = new Date().toISOString();
      const operation = { operationId: generateId(), type, payload, occurredAt, errorCode: null };
      await updateOperations((operations) => [...operations, operation]);
      sendPending();
    },

    async retryOperation(operationId) {
      await setErrorCode(operationId, null);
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
