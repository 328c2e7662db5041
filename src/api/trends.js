import { useQueryClient } from '@tanstack/react-query';

import { useNow } from '@/shared/hooks/useNow';
import { getDateInZone } from '@/shared/utils/clubDate';

import { useProfile } from './profile';
import { invalidateQueries, queryKeys } from './queryKeys';
import { LIVE_POLL_INTERVAL_MS, usePagedScreenQuery, useScreenQuery } from './screenQueries';

/** @typedef {import('./schema').components['schemas']['Trends']} Trends */
/** @typedef {import('./schema').components['schemas']['TaskAssignment']} TaskAssignment */

const TASK_HISTORY_PAGE_SIZE = 5;

/**
 * `data` is `Trends`: 90 days that end today in `timeZone`, by default the club's. After midnight it
 * polls until the server reports the new date.
 */
export function useTrendsQuery(athleteId, timeZone) {
  const { club } = useProfile().membership;
  const currentDate = getDateInZone(useNow(), timeZone ?? club.timezone);
  return useScreenQuery({
    queryKey: [...queryKeys.trends, athleteId],
    path: `/athletes/${athleteId}/trends`,
    params: { tz: timeZone },
    refetchInterval: ({ state }) => state.data?.localDate < currentDate && LIVE_POLL_INTERVAL_MS,
  });
}

/** `data` is `{ rate, items: TaskAssignment[] }`, newest first. */
export function useTaskHistoryQuery(athleteId) {
  return usePagedScreenQuery({
    queryKey: [...queryKeys.compliance, 'taskHistory', athleteId],
    path: `/athletes/${athleteId}/task-history`,
    params: { limit: TASK_HISTORY_PAGE_SIZE },
  });
}

/** Returns a function that refetches the trends, health metrics and task history on screen. */
export function useRefreshAthleteData() {
  const queryClient = useQueryClient();
  return () =>
    invalidateQueries(queryClient, [queryKeys.trends, queryKeys.metrics, queryKeys.compliance]);
}
