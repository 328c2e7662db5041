import { DAY_MS } from '@/shared/utils/time';

import { Refusal } from './refusal';

const DEFAULT_PAGE_SIZE = 30;

function findAssignment({ records, pathParams }) {
  const assignment = records.assignments.find(({ id }) => id === pathParams.id);
  if (!assignment) {
    throw new Refusal(404, 'NOT_FOUND');
  }
  return assignment;
}

export const taskAssignmentHandlers = {
  listOwnAssignments({ records, query }) {
    const items = records.assignments.filter(
      ({ state }) => ['done', 'excused'].includes(state) === query.completed,
    );
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + (query.limit ?? DEFAULT_PAGE_SIZE);
    return {
      items: items.slice(startIndex, endIndex),
      nextCursor: endIndex < items.length ? String(endIndex) : undefined,
    };
  },
  getOwnAssignment: findAssignment,
  completeAssignment(request) {
    const { occurredAt, effort, comment } = request.body;
    return Object.assign(findAssignment(request), {
      state: 'done',
      completedAt: occurredAt,
      effort,
      comment,
      undoExpiresAt: new Date(Date.parse(occurredAt) + DAY_MS).toISOString(),
      nudge: null,
    });
  },
  undoCompletion: (request) =>
    Object.assign(findAssignment(request), {
      state: 'open',
      isLate: false,
      completedAt: null,
      effort: null,
      comment: null,
      undoExpiresAt: null,
    }),
};
