import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from './sharing';

const mockContentByUri = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: class {
    constructor(directory, name) {
      this.uri = directory.uri + name;
    }

    create({ overwrite } = {}) {
      if (mockContentByUri.has(this.uri) && !overwrite) {
        throw new Error(`File already exists: ${this.uri}`);
      }
      mockContentByUri.set(this.uri, '');
    }

    write(content) {
      mockContentByUri.set(this.uri, content);
    }
  },
}));

const CSV_FILE = { name: 'tasks.csv', mimeType: 'text/csv', content: 'athlete,task' };

beforeEach(() => {
  mockContentByUri.clear();
  shareAsync.mockReset();
});

test('text goes to the share sheet as its message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await sharing.shareText('Join Riverside');

  expect(share).toHaveBeenCalledWith({ message: 'Join Riverside' });
});

test.each([
  ['tasks.csv', 'text/csv', 'public.comma-separated-values-text'],
  ['data.json', 'application/json', 'public.json'],
])('%s is shared with its type for Android and for iOS', async (name, mimeType, UTI) => {
  await sharing.shareFile({ name, mimeType, content: '' });

  expect(shareAsync).toHaveBeenCalledWith(`file:///cache/${name}`, { mimeType, UTI });
});

test('a second export with the same name replaces the first', async () => {
  await sharing.shareFile(CSV_FILE);

  await sharing.shareFile({ ...CSV_FILE, content: 'newer' });

  expect([...mockContentByUri]).toEqual([['file:///cache/tasks.csv', 'newer']]);
});

test('a failure of the share sheet reaches the caller', async () => {
  const error = new Error('Another share request is being processed now.');
  shareAsync.mockRejectedValue(error);

  await expect(sharing.shareFile(CSV_FILE)).rejects.toBe(error);
});
