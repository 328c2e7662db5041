import { QueryCache, QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 5000;
const ACCESS_LOST_CODES = ['NOT_FOUND', 'FORBIDDEN', 'MEMBERSHIP_INACTIVE'];

/** What the user may no longer see must not stay on screen as cached data. */
function dropInaccessibleData(error, query) {
  if (ACCESS_LOST_CODES.includes(error.code)) {
    query.setState({ data: undefined });
  }
}

/** After the clock was set back, data from the "future" would count as fresh until that time. */
function getRefetchMode(query) {
  return query.state.dataUpdatedAt > Date.now() ? 'always' : true;
}

export function createQueryClient() {
  return new QueryClient({
    queryCache: new QueryCache({ onError: dropInaccessibleData }),
    defaultOptions: {
      queries: {
        // Offline, a request fails at once instead of pausing, so that screens can say so.
        networkMode: 'always',
        retry: false,
        refetchOnMount: getRefetchMode,
        refetchOnReconnect: getRefetchMode,
        refetchOnWindowFocus: getRefetchMode,
        staleTime: STALE_TIME_MS,
        // A collected query would also leave the persisted cache, which has its own limits.
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
