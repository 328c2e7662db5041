import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getDeviceTimeZone } from '@/shared/utils/time';

import { addToHistory, addToLatestMetrics, addToSummaries } from './metricUpdates';
import { useOperationQueue, useOperations } from './offlineQueue/useOperations';
import { invalidateQueries, queryKeys } from './queryKeys';
import { usePagedScreenQuery, useScreenQuery } from './screenQueries';
import { useHttp, useSession } from './session/SessionContext';

const MAX_READINGS_PER_REQUEST = 500;
const AFFECTED_KEYS = [queryKeys.metrics, queryKeys.today];

const getSummariesKey = (athleteId) => [...queryKeys.metrics, athleteId, 'summaries'];
const getHistoryKey = (athleteId, type) => [...queryKeys.metrics, athleteId, 'history', type];

/** `transform(items, pageIndex)` returns the new items of each cached page. */
function updateHistoryPages(queryClient, queryKey, transform) {
  queryClient.setQueryData(
    queryKey,
    (history) =>
      history && {
        ...history,
        pages: history.pages.map((page, index) => ({
          ...page,
          items: transform(page.items, index),
        })),
      },
  );
}

function storeManualMetric(queryClient, { metric }, { athleteId }) {
  if (!metric) {
    return;
  }
  queryClient.setQueryData(
    getSummariesKey(athleteId),
    (summaries) => summaries && { items: addToSummaries(summaries.items, metric) },
  );
  queryClient.setQueriesData(
    { queryKey: queryKeys.today },
    (today) =>
      today && { ...today, latestMetrics: addToLatestMetrics(today.latestMetrics, metric) },
  );
  updateHistoryPages(queryClient, getHistoryKey(athleteId, metric.type), (items, pageIndex) =>
    pageIndex === 0 ? addToHistory(items, metric) : items,
  );
}

export const metricOperationTypes = {
  addMetric: {
    createRequest: ({ type, value, localDate, tz }) => ({
      path: '/metrics',
      body: { type, value, localDate, tz },
    }),
    storeResponse: storeManualMetric,
    affectedKeys: AFFECTED_KEYS,
  },
};

/** The unsent manual values of `athleteId`, oldest first, as HealthMetrics with `isPending`. */
function usePendingMetrics(athleteId) {
  const { pendingOperations } = useOperations();
  return useMemo(
    () =>
      pendingOperations
        .filter(({ type, payload }) => type === 'addMetric' && payload.athleteId === athleteId)
        .map(({ operationId, occurredAt, payload: { type, value, localDate } }) => ({
          id: operationId,
          type,
          value,
          localDate,
          measuredAt: occurredAt,
          source: 'manual',
          isPending: true,
        })),
    [pendingOperations, athleteId],
  );
}

/** Returns the user's `latestMetrics` from the server with the unsent values applied. */
export function useLatestMetrics(latestMetrics) {
  return usePendingMetrics(useSession().userId).reduce(addToLatestMetrics, latestMetrics);
}

/** `summaries` are the MetricSummaries known so far, with the unsent values applied. */
export function useMetricSummaries(athleteId) {
  const query = useScreenQuery({
    queryKey: getSummariesKey(athleteId),
    path: `/athletes/${athleteId}/metrics`,
  });
  const summaries = usePendingMetrics(athleteId).reduce(addToSummaries, query.data?.items ?? []);
  return { query, summaries };
}

/** `metrics` are the HealthMetrics loaded so far and the unsent ones, newest first. */
export function useMetricHistory(athleteId, type) {
  const query = usePagedScreenQuery({
    queryKey: getHistoryKey(athleteId, type),
    path: `/athletes/${athleteId}/metrics/${type}`,
  });
  const metrics = usePendingMetrics(athleteId)
    .filter((metric) => metric.type === type)
    .reduce(addToHistory, query.data?.items ?? []);
  return { query, metrics };
}

/** Returns a function that queues `{ type, value, localDate }`. */
export function useAddMetric() {
  const { userId } = useSession();
  const queue = useOperationQueue();
  return (metric) =>
    queue.enqueueOperation('addMetric', { ...metric, athleteId: userId, tz: getDeviceTimeZone() });
}

export function useDeleteMetric() {
  const { http, userId } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (metric) => http.delete(`/metrics/${metric.id}`),
    onSuccess: (_response, metric) =>
      updateHistoryPages(queryClient, getHistoryKey(userId, metric.type), (items) =>
        items.filter(({ id }) => id !== metric.id),
      ),
    onSettled() {
      invalidateQueries(queryClient, AFFECTED_KEYS);
    },
  });
}

/** Returns `uploadReadings(readings, signal)`, which resolves once the server has them all. */
export function useUploadReadings() {
  const http = useHttp();
  const queryClient = useQueryClient();
  return async function uploadReadings(readings, signal) {
    for (let index = 0; index < readings.length; index += MAX_READINGS_PER_REQUEST) {
      const items = readings.slice(index, index + MAX_READINGS_PER_REQUEST);
      const { storedCount } = await http.post('/metrics/sync', { items }, { signal });
      if (storedCount > 0) {
        invalidateQueries(queryClient, AFFECTED_KEYS);
      }
    }
  };
}
