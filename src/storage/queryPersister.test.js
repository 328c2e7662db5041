import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { DAY_MS } from '@/shared/utils/time';

import { createPersistOptions } from './queryPersister';

const USER_ID = 'first-user';

function createClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

/** `entries` are `{ key, data, ageMs }`. */
function saveCache(entries) {
  const queryClient = createClient();
  for (const { key, data, ageMs = 0 } of entries) {
    queryClient.setQueryData([key], data, { updatedAt: Date.now() - ageMs });
  }
  return persistQueryClientSave({ ...createPersistOptions(USER_ID), queryClient });
}

/** Returns the restored data by key. */
async function restoreCache(userId = USER_ID) {
  const queryClient = createClient();
  await persistQueryClientRestore({ ...createPersistOptions(userId), queryClient });
  return Object.fromEntries(queryClient.getQueriesData({}).map(([[key], data]) => [key, data]));
}

test("a user's cache is restored", async () => {
  await saveCache([{ key: 'squad', data: { items: ['Maya'] } }]);

  expect(await restoreCache()).toEqual({ squad: { items: ['Maya'] } });
});

test("another user's cache is not restored", async () => {
  await saveCache([{ key: 'squad', data: { items: ['Maya'] } }]);

  expect(await restoreCache('second-user')).toEqual({});
});

test('only the first page of a paged list is stored', async () => {
  await saveCache([
    { key: 'history', data: { pages: ['first', 'second'], pageParams: [null, 'a'] } },
  ]);

  expect(await restoreCache()).toEqual({ history: { pages: ['first'], pageParams: [null] } });
});

test('past the size cap, the most recently updated queries are kept', async () => {
  const data = 'x'.repeat(300_000);

  await saveCache([
    { key: 'oldest', data, ageMs: 3000 },
    { key: 'newest', data, ageMs: 1000 },
    { key: 'middle', data, ageMs: 2000 },
  ]);

  expect(Object.keys(await restoreCache())).toEqual(['newest', 'middle']);
});

test('data older than 30 days is not stored', async () => {
  await saveCache([
    { key: 'recent', data: 1, ageMs: 29 * DAY_MS },
    { key: 'expired', data: 2, ageMs: 31 * DAY_MS },
  ]);

  expect(await restoreCache()).toEqual({ recent: 1 });
});

test('a cache that was stored more than 30 days ago is not restored', async () => {
  await saveCache([{ key: 'squad', data: 1 }]);

  jest.setSystemTime(Date.now() + 31 * DAY_MS);

  expect(await restoreCache()).toEqual({});
});
