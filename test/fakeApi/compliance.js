import { countAssignments } from '../complianceFactories';
import { Refusal } from './refusal';

const PAGE_SIZE = 30;
const EMPTY_SUMMARY = { completionRate: null, inProgressCount: 0, overdueCount: 0 };

function findBatch({ records, pathParams }) {
  const batch = records.taskBatches.find(({ id }) => id === pathParams.id);
  if (!batch) {
    throw new Refusal(404, 'NOT_FOUND');
  }
  return batch;
}

function setAssignmentState({ records, pathParams }, state) {
  const isTarget = ({ id }) => id === pathParams.id;
  const batch = records.taskBatches.find(({ assignments }) => assignments.some(isTarget));
  batch.assignments.find(isTarget).state = state;
  return Object.assign(batch, { counts: countAssignments(batch.assignments) });
}

/** Reads `taskBatches` (newest first) and the optional records `teamSummary` and `athleteRates`. */
export const complianceHandlers = {
  listTeamTaskBatches({ records, pathParams, query }) {
    const batches = records.taskBatches.filter(({ teamId }) => teamId === pathParams.id);
    const startIndex = batches.findIndex(({ id }) => id === query.cursor) + 1;
    const items = batches.slice(startIndex, startIndex + PAGE_SIZE);
    const hasNextPage = startIndex + PAGE_SIZE < batches.length;
    return {
      summary: records.teamSummary ?? EMPTY_SUMMARY,
      items,
      nextCursor: hasNextPage ? items.at(-1).id : undefined,
    };
  },
  getCompliance: ({ records }) => ({
    summary: records.teamSummary ?? EMPTY_SUMMARY,
    items: records.athleteRates ?? [],
  }),
  exportCompliance: () => '\uFEFFTask,Athlete\n',
  getTaskBatch: findBatch,
  updateTaskBatch(request) {
    const { exercise, ...otherChanges } = request.body;
    return Object.assign(findBatch(request), exercise, otherChanges);
  },
  withdrawTaskBatch: (request) =>
    Object.assign(findBatch(request), { withdrawnAt: new Date().toISOString() }),
  nudgeAthletes(request) {
    const recipients = findBatch(request)
      .assignments.filter(({ state }) => state === 'open' || state === 'overdue_open')
      .filter(({ athleteId }) => !request.body.athleteId || athleteId === request.body.athleteId);
    for (const assignment of recipients) {
      assignment.nudgedAt = new Date().toISOString();
    }
    return { sentCount: recipients.length, skipped: [] };
  },
  excuseAssignment: (request) => setAssignmentState(request, 'excused'),
  reverseExcuse: (request) => setAssignmentState(request, 'open'),
};
