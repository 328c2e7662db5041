import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { openObservableStore } from '@/storage/observableStore';

import { createOperationQueue } from './operationQueue';

const STORAGE_KEY = 'operations';
const NETWORK_ERROR = { code: 'NETWORK_ERROR' };
const REFUSAL = { status: 409, code: 'TASK_WITHDRAWN' };

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stopSending) => stopSending()));

async function startQueue(sendOperation, saveCache = jest.fn()) {
  const store = await openObservableStore(STORAGE_KEY, []);
  const queue = createOperationQueue({ store, sendOperation, saveCache });
  const stopSending = queue.startSending();
  stopFunctions.push(stopSending);
  return { ...queue, stopSending };
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function enqueueTitles(queue, ...titles) {
  for (const title of titles) {
    await queue.enqueueOperation('completeTask', { title });
  }
  await flushPromises();
}

function getSentTitles(sendOperation) {
  return sendOperation.mock.calls.map(([{ payload }]) => payload.title);
}

function failNextStorageWrite() {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
}

describe('sending', () => {
  test('operations are sent in the order in which they occurred', async () => {
    const sendOperation = jest.fn();

    await enqueueTitles(await startQueue(sendOperation), 'first', 'second', 'third');

    expect(getSentTitles(sendOperation)).toEqual(['first', 'second', 'third']);
  });

  test('an operation waits until the previous one is answered', async () => {
    const sendOperation = jest.fn(() => new Promise(() => {}));
    const queue = await startQueue(sendOperation);

    await enqueueTitles(queue, 'first', 'second');
    queue.sendPending();

    expect(getSentTitles(sendOperation)).toEqual(['first']);
  });

  test('an acknowledged operation leaves storage', async () => {
    await enqueueTitles(await startQueue(jest.fn()), 'first');

    expect(await AsyncStorage.getItem(STORAGE_KEY)).toBe('[]');
  });

  test('a stopped queue sends nothing more', async () => {
    const sendOperation = jest.fn().mockRejectedValue(NETWORK_ERROR);
    const queue = await startQueue(sendOperation);
    await enqueueTitles(queue, 'first');

    queue.stopSending();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(sendOperation).toHaveBeenCalledTimes(1);
  });
});

describe('storage', () => {
  test('an operation is in storage by the time it is confirmed', async () => {
    const queue = await startQueue(() => new Promise(() => {}));

    await queue.enqueueOperation('completeTask', { title: 'first' });

    expect(JSON.parse(await AsyncStorage.getItem(STORAGE_KEY))).toMatchObject([
      { type: 'completeTask', payload: { title: 'first' } },
    ]);
  });

  test('an operation that cannot be stored is rejected and never sent', async () => {
    const sendOperation = jest.fn();
    const queue = await startQueue(sendOperation);
    failNextStorageWrite();

    await expect(enqueueTitles(queue, 'first')).rejects.toMatchObject({ code: 'STORAGE_FAILED' });
    expect(sendOperation).not.toHaveBeenCalled();
  });

  test('an acknowledged operation stays until the cache is saved', async () => {
    const queue = await startQueue(jest.fn(), () => new Promise(() => {}));

    await enqueueTitles(queue, 'first');

    expect(queue.getOperations()).toHaveLength(1);
  });

  test('a response that arrives after the queue has stopped does not save the cache', async () => {
    const saveCache = jest.fn();
    const sendOperation = () => new Promise((resolve) => setTimeout(resolve, 1000));
    const queue = await startQueue(sendOperation, saveCache);
    await enqueueTitles(queue, 'first');

    queue.stopSending();
    await jest.advanceTimersByTimeAsync(1000);

    expect(saveCache).not.toHaveBeenCalled();
  });

  test('an acknowledged operation that cannot be removed is replayed with the same id', async () => {
    const sendOperation = jest.fn().mockImplementationOnce(failNextStorageWrite);
    const queue = await startQueue(sendOperation);
    await enqueueTitles(queue, 'first');

    await jest.advanceTimersByTimeAsync(2000);

    const [[firstAttempt], [secondAttempt]] = sendOperation.mock.calls;
    expect(secondAttempt).toEqual(firstAttempt);
    expect(queue.getOperations()).toEqual([]);
  });
});

describe('replay', () => {
  test.each([
    ['a reconnect', () => [false, true].forEach((isOnline) => onlineManager.setOnline(isOnline))],
    ['a return to the foreground', () => focusManager.setFocused(true)],
    ['a manual retry', (queue) => queue.sendPending()],
  ])('%s sends a waiting operation at once', async (_name, triggerReplay) => {
    const queue = await startQueue(jest.fn().mockRejectedValueOnce(NETWORK_ERROR));
    await enqueueTitles(queue, 'first');

    triggerReplay(queue);
    await flushPromises();

    expect(queue.getOperations()).toEqual([]);
  });

  test('the retry delay doubles up to one minute', async () => {
    const startTime = Date.now();
    const attemptSeconds = [];
    const queue = await startQueue(() => {
      attemptSeconds.push((Date.now() - startTime) / 1000);
      return Promise.reject(NETWORK_ERROR);
    });
    await enqueueTitles(queue, 'first');

    await jest.advanceTimersByTimeAsync(200_000);

    expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
  });

  test.each([
    [401, 'UNAUTHENTICATED'],
    [408, 'INTERNAL_ERROR'],
    [429, 'RATE_LIMITED'],
    [500, 'INTERNAL_ERROR'],
    [503, 'INTERNAL_ERROR'],
  ])('status %i keeps the operation pending, ahead of later ones', async (status, code) => {
    const sendOperation = jest.fn().mockRejectedValue({ status, code });
    const queue = await startQueue(sendOperation);

    await enqueueTitles(queue, 'first', 'second');
    await jest.advanceTimersByTimeAsync(10_000);

    expect(queue.getOperations()).toMatchObject([{ errorCode: null }, { errorCode: null }]);
    expect(getSentTitles(sendOperation)).not.toContain('second');
  });
});

describe('refusal', () => {
  test('a refused operation keeps its reason while the queue continues', async () => {
    const queue = await startQueue(jest.fn().mockRejectedValueOnce(REFUSAL));

    await enqueueTitles(queue, 'first', 'second');

    expect(queue.getOperations()).toMatchObject([
      { payload: { title: 'first' }, errorCode: 'TASK_WITHDRAWN' },
    ]);
  });

  test('a refused operation is not retried automatically', async () => {
    const sendOperation = jest.fn().mockRejectedValue(REFUSAL);
    await enqueueTitles(await startQueue(sendOperation), 'first');

    await jest.advanceTimersByTimeAsync(120_000);

    expect(sendOperation).toHaveBeenCalledTimes(1);
  });

  test('an exception in the app does not block the queue', async () => {
    const queue = await startQueue(jest.fn().mockRejectedValueOnce(new TypeError('Unknown type')));

    await enqueueTitles(queue, 'first', 'second');

    expect(queue.getOperations()).toMatchObject([
      { payload: { title: 'first' }, errorCode: 'INTERNAL_ERROR' },
    ]);
  });
});
