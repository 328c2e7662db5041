import * as Linking from 'expo-linking';

import { links } from './links';

const mockUrlHandlers = new Set();

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  openURL: jest.fn(),
  addEventListener(_type, handler) {
    mockUrlHandlers.add(handler);
    return { remove: () => mockUrlHandlers.delete(handler) };
  },
}));

const JOIN_URL = 'fettle://join/ABCD2345';

async function subscribeToUrls({ initialUrl = null } = {}) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const listener = jest.fn();
  const unsubscribe = links.subscribeToUrls(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { listener, unsubscribe };
}

function emitUrl(url) {
  mockUrlHandlers.forEach((handler) => handler({ url }));
}

beforeEach(() => {
  mockUrlHandlers.clear();
});

test('the URL that launched the app is reported', async () => {
  const { listener } = await subscribeToUrls({ initialUrl: JOIN_URL });

  expect(listener.mock.calls).toEqual([[JOIN_URL]]);
});

test('a launch without a URL reports nothing', async () => {
  const { listener } = await subscribeToUrls();

  expect(listener).not.toHaveBeenCalled();
});

test('a URL that arrives while the app runs is reported', async () => {
  const { listener } = await subscribeToUrls();

  emitUrl(JOIN_URL);

  expect(listener.mock.calls).toEqual([[JOIN_URL]]);
});

test('no URL is reported after unsubscribing', async () => {
  const { listener, unsubscribe } = await subscribeToUrls();

  unsubscribe();
  emitUrl(JOIN_URL);

  expect(listener).not.toHaveBeenCalled();
});

test('a URL that no app can open rejects', async () => {
  const error = new Error('Unable to open URL');
  Linking.openURL.mockRejectedValue(error);

  await expect(links.openUrl('https://video.example.com/1')).rejects.toBe(error);
});
