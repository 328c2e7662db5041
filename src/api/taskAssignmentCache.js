import { queryKeys } from './queryKeys';

export const assignmentKeys = {
  open: [...queryKeys.taskAssignments, 'open'],
  closed: [...queryKeys.taskAssignments, 'closed'],
  getDetailKey: (assignmentId) => [...queryKeys.taskAssignments, 'detail', assignmentId],
};

const EMPTY_PAGES = { pages: [{ items: [] }], pageParams: [null] };

/** False for a task that is done or excused. */
export function isAssignmentOpen({ state }) {
  return state === 'open' || state === 'overdue_open';
}

/** The other items are as old as before, so the list keeps its time of last update. */
function updateList(queryClient, queryKey, transform) {
  const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt || undefined;
  queryClient.setQueryData(queryKey, transform, { updatedAt });
}

export function removeFromLists(queryClient, assignmentId) {
  const removeFromPage = (page) => ({
    ...page,
    items: page.items.filter(({ id }) => id !== assignmentId),
  });
  updateList(queryClient, assignmentKeys.open, (list) => list && removeFromPage(list));
  updateList(
    queryClient,
    assignmentKeys.closed,
    (list) => list && { ...list, pages: list.pages.map(removeFromPage) },
  );
}

/** Stores the server's answer to a completion or an undo, and moves the task to its list. */
export function storeAssignment(queryClient, assignment) {
  const addToPage = (page) => ({ ...page, items: [assignment, ...page.items] });
  removeFromLists(queryClient, assignment.id);
  if (isAssignmentOpen(assignment)) {
    updateList(queryClient, assignmentKeys.open, (list) => list && addToPage(list));
  } else {
    // The list is created if necessary, because it is the only way to Undo while offline.
    updateList(queryClient, assignmentKeys.closed, ({ pages, pageParams } = EMPTY_PAGES) => ({
      pages: [addToPage(pages[0]), ...pages.slice(1)],
      pageParams,
    }));
  }
  queryClient.setQueryData(assignmentKeys.getDetailKey(assignment.id), { assignment });
}
