import { useMutation, useQueryClient } from '@tanstack/react-query';

import { invalidateQueries, queryKeys } from './queryKeys';
import { LIVE_POLL_INTERVAL_MS, useScreenQuery } from './screenQueries';
import { useHttp } from './session/SessionContext';

/** @typedef {import('./schema').components['schemas']['TaskBatch']} TaskBatch */
/** @typedef {import('./schema').components['schemas']['NudgeResult']} NudgeResult */

function getBatchKey(batchId) {
  return [...queryKeys.taskBatches, batchId];
}

/** `data` is a TaskBatch. */
export function useTaskBatchQuery(batchId) {
  return useScreenQuery({
    queryKey: getBatchKey(batchId),
    path: `/task-batches/${batchId}`,
    refetchInterval: LIVE_POLL_INTERVAL_MS,
  });
}

/** A refusal can mean that the cached task is outdated: withdrawn, or done in the meantime. */
function invalidateTaskViews(queryClient) {
  invalidateQueries(queryClient, [queryKeys.taskBatches, queryKeys.compliance]);
}

/** `sendRequest(http, variables)` resolves with the changed TaskBatch, which replaces the cached one. */
function useBatchMutation(sendRequest) {
  const http = useHttp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(http, variables),
    async onSuccess(batch) {
      // A poll that started before the write would restore the previous state.
      await queryClient.cancelQueries({ queryKey: getBatchKey(batch.id) });
      queryClient.setQueryData(getBatchKey(batch.id), batch);
      invalidateQueries(queryClient, [queryKeys.compliance, queryKeys.taskAssignments]);
    },
    onError: () => invalidateTaskViews(queryClient),
  });
}

/** Takes `{ exercise?, deadline? }`. A null `deadline` removes it. */
export function useUpdateTaskBatch(batchId) {
  return useBatchMutation((http, changes) => http.patch(`/task-batches/${batchId}`, changes));
}

export function useWithdrawTaskBatch(batchId) {
  return useBatchMutation((http) => http.post(`/task-batches/${batchId}/withdraw`));
}

/** Takes `isExcused`; false reverses an excuse. */
export function useSetExcuse(assignmentId) {
  return useBatchMutation((http, isExcused) =>
    http.request({
      method: isExcused ? 'put' : 'delete',
      url: `/task-assignments/${assignmentId}/excuse`,
    }),
  );
}

/** Takes `{ athleteId? }`, absent for every open athlete, and resolves with a NudgeResult. */
export function useNudgeAthletes(batchId) {
  const http = useHttp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (target) => http.post(`/task-batches/${batchId}/nudges`, target),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: getBatchKey(batchId) });
    },
    onError: () => invalidateTaskViews(queryClient),
  });
}
