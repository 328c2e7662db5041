import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

import { DAY_MS } from '@/shared/utils/time';

import { storageKeys } from './storageKeys';

const MAX_CACHE_AGE_MS = 30 * DAY_MS;
// Android reads at most 2 MB per value and stores 6 MB in all. A UTF-16 unit takes up to 3 bytes,
// so this length keeps the cache readable and leaves the rest to the offline queue.
const MAX_CACHE_LENGTH = 650_000;

function keepFirstPage(data) {
  return data?.pages
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/** A query whose last refresh failed is stored as a success, with the data that it still holds. */
function toStoredQuery({ queryKey, queryHash, state }) {
  const storedState = { ...state, status: 'success', error: null, fetchFailureReason: null };
  return { queryKey, queryHash, state: { ...storedState, data: keepFirstPage(state.data) } };
}

/** Keeps the most recently updated queries that fit into MAX_CACHE_LENGTH. */
function serializeCache({ clientState, ...metadata }) {
  const recentQueries = clientState.queries
    .filter(({ state }) => Date.now() - state.dataUpdatedAt < MAX_CACHE_AGE_MS)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map(toStoredQuery);

  const queries = [];
  let totalLength = 0;
  for (const query of recentQueries) {
    const queryLength = JSON.stringify(query).length;
    if (totalLength + queryLength <= MAX_CACHE_LENGTH) {
      queries.push(query);
      totalLength += queryLength;
    }
  }
  return JSON.stringify({ ...metadata, clientState: { mutations: [], queries } });
}

/** Returns the options with which @tanstack/react-query-persist-client stores one user's cache. */
export function createPersistOptions(userId) {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: storageKeys.getQueryCacheKey(userId),
      serialize: serializeCache,
    }),
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  };
}
