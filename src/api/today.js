import { getDeviceTimeZone } from '@/shared/utils/time';

import { storeLatestCheckIn } from './checkIns';
import { queryKeys } from './queryKeys';
import { LIVE_POLL_INTERVAL_MS, useScreenQuery } from './screenQueries';
import { useHttp } from './session/SessionContext';
import { storeOpenAssignments } from './taskAssignments';

/** @typedef {import('./schema').components['schemas']['Today']} Today */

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
    refetchInterval: LIVE_POLL_INTERVAL_MS,
    ...options,
  });
}
