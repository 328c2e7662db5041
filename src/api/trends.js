import { useQueryClient } from '@tanstack/react-query';

import { invalidateQueries, queryKeys } from './queryKeys';
import { usePagedScreenQuery, useScreenQuery } from './screenQueries';

/** @typedef {import('./schema').components['schemas']['Trends']} Trends */
/** @typedef {import('./schema').components['schemas']['TaskAssignment']} TaskAssignment */

const TASK_HISTORY_PAGE_SIZE = 5;

/** `data` is `Trends`: 90 days that end today in `timeZone`, by default the club's. */
export function useTrendsQuery(athleteId, timeZone) {
  return useScreenQuery({
    queryKey: [...queryKeys.trends, athleteId],
    path: `/athletes/${athleteId}/trends`,
    params: { tz: timeZone },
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
