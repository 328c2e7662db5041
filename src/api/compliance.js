import { useMutation, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import { LIVE_POLL_INTERVAL_MS, usePagedScreenQuery, useScreenQuery } from './screenQueries';
import { useHttp } from './session/SessionContext';

/** @typedef {import('./schema').components['schemas']['TeamSummary']} TeamSummary */
/** @typedef {import('./schema').components['schemas']['TaskBatchSummary']} TaskBatchSummary */
/** @typedef {import('./schema').components['schemas']['AthleteCompliance']} AthleteCompliance */

const BYTE_ORDER_MARK = '\uFEFF';

/**
 * React Query refetches every loaded page. Reusing the later ones keeps a poll at one request, until
 * a new task moves their cursors or the query is invalidated.
 */
function findReusablePage({ client, queryKey, pageParam }) {
  const { data, isInvalidated } = client.getQueryState(queryKey);
  if (pageParam === null || isInvalidated) {
    return undefined;
  }
  return data?.pages[data.pageParams.indexOf(pageParam)];
}

/** `data` is `{ summary: TeamSummary, items: TaskBatchSummary[] }`, newest first. */
export function useTeamTasksQuery(teamId, { enabled }) {
  const http = useHttp();
  return usePagedScreenQuery({
    queryKey: [...queryKeys.compliance, teamId, 'tasks'],
    queryFn: (context) =>
      findReusablePage(context) ??
      http.get(`/teams/${teamId}/task-batches`, { params: { cursor: context.pageParam } }),
    refetchInterval: LIVE_POLL_INTERVAL_MS,
    enabled,
  });
}

/** `data` is `{ summary: TeamSummary, items: AthleteCompliance[] }`, lowest rate first. */
export function useAthleteRatesQuery(teamId, { enabled }) {
  return useScreenQuery({
    queryKey: [...queryKeys.compliance, teamId, 'athletes'],
    path: `/teams/${teamId}/compliance`,
    refetchInterval: LIVE_POLL_INTERVAL_MS,
    enabled,
  });
}

/** Returns a function that refetches the team's view on screen, with every loaded page. */
export function useRefreshCompliance(teamId) {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [...queryKeys.compliance, teamId] });
}

/** Downloads the team's CSV and passes its text to `onDownload`, whose failure fails the export. */
export function useExportCompliance(teamId, onDownload) {
  const http = useHttp();
  return useMutation({
    async mutationFn() {
      const csv = await http.get(`/teams/${teamId}/compliance.csv`);
      // Text decoding can strip the BOM, without which Excel misreads non-ASCII names.
      await onDownload(csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv);
    },
  });
}
