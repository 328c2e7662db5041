import { useMemo } from 'react';

import { applyTaskOperations } from './offlineQueue/applyTaskOperations';
import { useOperationQueue, useOperations } from './offlineQueue/useOperations';
import { queryKeys } from './queryKeys';
import { LIVE_POLL_INTERVAL_MS, usePagedScreenQuery, useScreenQuery } from './screenQueries';
import { useHttp } from './session/SessionContext';
import {
  assignmentKeys,
  isAssignmentOpen,
  removeFromLists,
  storeAssignment,
} from './taskAssignmentCache';

/**
 * A task as its athlete sees it. `isPending` is set while a completion or an undo is unsent.
 *
 * @typedef {import('./schema').components['schemas']['TaskAssignment'] & { isPending?: true }} Assignment
 */

const OPEN_PAGE_SIZE = 200;
const UNAVAILABLE_CODES = ['TASK_WITHDRAWN', 'NOT_FOUND'];
const CACHE_ONLY_OPTIONS = { enabled: false, subscribed: true };

const sharedOperationFields = {
  storeResponse: storeAssignment,
  affectedKeys: [queryKeys.taskAssignments, queryKeys.today],
};

export const taskOperationTypes = {
  completeTask: {
    ...sharedOperationFields,
    createRequest: ({ assignmentId, effort, comment }) => ({
      path: `/task-assignments/${assignmentId}/complete`,
      body: { effort, comment },
    }),
  },
  undoTask: {
    ...sharedOperationFields,
    createRequest: ({ assignmentId }) => ({ path: `/task-assignments/${assignmentId}/undo` }),
  },
};

/** Fills the open list from Today's response, which saves a request. */
export function storeOpenAssignments(queryClient, tasks) {
  queryClient.setQueryData(assignmentKeys.open, { items: tasks });
}

/** Follows every page: all open tasks have to open offline. */
async function fetchOpenAssignments(http, cursor) {
  const params = { completed: false, limit: OPEN_PAGE_SIZE, cursor };
  const { items, nextCursor } = await http.get('/task-assignments', { params });
  return nextCursor ? [...items, ...(await fetchOpenAssignments(http, nextCursor))] : items;
}

function useListQueries(options) {
  const http = useHttp();
  const openQuery = useScreenQuery({
    queryKey: assignmentKeys.open,
    queryFn: async () => ({ items: await fetchOpenAssignments(http) }),
    refetchInterval: LIVE_POLL_INTERVAL_MS,
    ...options,
  });
  const closedQuery = usePagedScreenQuery({
    queryKey: assignmentKeys.closed,
    path: '/task-assignments',
    params: { completed: true },
    ...options,
  });
  return { openQuery, closedQuery };
}

function compareByDeadline(first, second) {
  const getDeadlineTime = ({ deadline }) => (deadline ? Date.parse(deadline) : Number.MAX_VALUE);
  return (
    getDeadlineTime(first) - getDeadlineTime(second) ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

/** Pending operations move tasks between the two lists, so both are derived from their union. */
function useAssignmentsByState({ openQuery, closedQuery }) {
  const { pendingOperations } = useOperations();
  const [olderList, newerList] =
    openQuery.dataUpdatedAt < closedQuery.dataUpdatedAt
      ? [openQuery.data, closedQuery.data]
      : [closedQuery.data, openQuery.data];

  return useMemo(() => {
    const items = [...(olderList?.items ?? []), ...(newerList?.items ?? [])];
    const uniqueItems = [...new Map(items.map((item) => [item.id, item])).values()];
    const assignments = uniqueItems.map((item) => applyTaskOperations(item, pendingOperations));
    const closedAssignments = assignments.filter((item) => !isAssignmentOpen(item));
    return {
      openAssignments: assignments.filter(isAssignmentOpen).sort(compareByDeadline),
      closedAssignments: [
        ...closedAssignments.filter((item) => item.isPending),
        ...closedAssignments.filter((item) => !item.isPending),
      ],
    };
  }, [olderList, newerList, pendingOperations]);
}

/**
 * Returns `{ openQuery, closedQuery, openAssignments, closedAssignments }`. The arrays have pending
 * operations applied: open tasks by deadline, done and excused ones newest first.
 */
export function useAssignmentLists() {
  const queries = useListQueries();
  return { ...queries, ...useAssignmentsByState(queries) };
}

/**
 * The open tasks with pending operations applied. It sends no request.
 *
 * @returns {Assignment[] | undefined} Undefined until Today or the task list has loaded them.
 */
export function useCachedOpenAssignments() {
  const queries = useListQueries(CACHE_ONLY_OPTIONS);
  const { openAssignments } = useAssignmentsByState(queries);
  return queries.openQuery.data && openAssignments;
}

async function fetchAssignmentDetail({ http, queryClient, assignmentId }) {
  try {
    return { assignment: await http.get(`/task-assignments/${assignmentId}`) };
  } catch (error) {
    if (!UNAVAILABLE_CODES.includes(error.code)) {
      throw error;
    }
    removeFromLists(queryClient, assignmentId);
    return { unavailableCode: error.code };
  }
}

/**
 * Returns `{ query, assignment, unavailableCode }` from the newest of the task's own query and the
 * cached lists, so that a task opens at once, offline too. `unavailableCode` replaces `assignment`
 * when the server no longer offers the task.
 */
export function useAssignmentDetail(assignmentId) {
  const http = useHttp();
  const { pendingOperations } = useOperations();
  const listQueries = useListQueries(CACHE_ONLY_OPTIONS);
  const { data, dataUpdatedAt, error, isError, refetch } = useScreenQuery({
    queryKey: assignmentKeys.getDetailKey(assignmentId),
    queryFn: ({ client }) => fetchAssignmentDetail({ http, queryClient: client, assignmentId }),
    refetchInterval: LIVE_POLL_INTERVAL_MS,
  });

  let newestCopy = { data, dataUpdatedAt };
  for (const listQuery of Object.values(listQueries)) {
    const assignment = listQuery.data?.items.find(({ id }) => id === assignmentId);
    if (assignment && listQuery.dataUpdatedAt > newestCopy.dataUpdatedAt) {
      newestCopy = { data: { assignment }, dataUpdatedAt: listQuery.dataUpdatedAt };
    }
  }

  const { assignment, unavailableCode } = newestCopy.data ?? {};
  return {
    query: { ...newestCopy, error, isError, refetch },
    assignment: assignment && applyTaskOperations(assignment, pendingOperations),
    unavailableCode,
  };
}

/** Returns `{ completeTask, undoTask }`. Each resolves once its operation is stored on the phone. */
export function useTaskOperations() {
  const queue = useOperationQueue();
  return {
    completeTask: ({ id, title }, { effort, comment }) =>
      queue.enqueueOperation('completeTask', { assignmentId: id, title, effort, comment }),
    undoTask: ({ id, title }) => queue.enqueueOperation('undoTask', { assignmentId: id, title }),
  };
}
