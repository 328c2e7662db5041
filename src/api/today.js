import { getDeviceTimeZone, toLocalDate } from '@/shared/utils/time';

import { storeLatestCheckIn } from './checkIns';
import { queryKeys } from './queryKeys';
import { LIVE_POLL_INTERVAL_MS, useScreenQuery } from './screenQueries';
import { useHttp } from './session/SessionContext';
import { storeOpenAssignments } from './taskAssignments';

/** @typedef {import('./schema').components['schemas']['Today']} Today */

function isFromEarlierDate({ state }) {
  return state.data !== undefined && state.data.localDate < toLocalDate(new Date());
}

/**
 * `data` is a Today. The key holds no date, so that yesterday's response is still there offline.
 * The response also fills the caches of the open tasks and of the latest check-in.
 */
export function useTodayQuery(options) {
  const http = useHttp();
  return useScreenQuery({
    queryKey: queryKeys.today,
    async queryFn({ client, signal }) {
      // The signal keeps a read that a write has cancelled from filling those caches.
      const today = await http.get('/me/today', { params: { tz: getDeviceTimeZone() }, signal });
      storeOpenAssignments(client, today.tasks);
      if (today.checkIn) {
        storeLatestCheckIn(client, today.checkIn);
      }
      return today;
    },
    // The server's midnight can come later than the phone's, so one refetch is not enough.
    refetchInterval: (query) => isFromEarlierDate(query) && LIVE_POLL_INTERVAL_MS,
    ...options,
  });
}
