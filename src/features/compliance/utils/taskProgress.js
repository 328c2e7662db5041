/**
 * The server derives "overdue" when it answers. These rules carry that on from the phone's clock, so
 * that cached data follows a deadline between polls and offline.
 */

/** A withdrawn task is never overdue. */
function isPastDeadline({ deadline, withdrawnAt }, now) {
  return withdrawnAt === null && deadline !== null && now > new Date(deadline);
}

/** Returns the TaskCounts of `batch` at `now`. */
export function getCurrentCounts(batch, now) {
  const { open, overdue } = batch.counts;
  if (batch.withdrawnAt) {
    return { ...batch.counts, open: open + overdue, overdue: 0 };
  }
  return isPastDeadline(batch, now)
    ? { ...batch.counts, open: 0, overdue: open + overdue }
    : batch.counts;
}

/** The number of athletes who still have to do the task. */
export function countOutstanding({ counts, withdrawnAt }) {
  return withdrawnAt ? 0 : counts.open + counts.overdue;
}

/**
 * Returns the TeamSummary at `now`, for a response of the time `fetchedAt`. The rate stays, because
 * the response lacks its terms.
 */
export function getCurrentSummary({ summary, items: batches }, { fetchedAt, now }) {
  const expiredBatches = batches.filter(
    (batch) =>
      batch.counts.open > 0 && isPastDeadline(batch, now) && !isPastDeadline(batch, fetchedAt),
  );
  return {
    ...summary,
    inProgressCount: Math.max(summary.inProgressCount - expiredBatches.length, 0),
    overdueCount: expiredBatches.reduce(
      (sum, { counts }) => sum + counts.open,
      summary.overdueCount,
    ),
  };
}

const GROUP_ORDER = ['overdue', 'open', 'notDone', 'done', 'excused'];

/** Returns the key, from GROUP_ORDER, of the list in which `assignment` belongs at `now`. */
export function getAssignmentGroup({ state }, batch, now) {
  if (state === 'done' || state === 'excused') {
    return state;
  }
  if (batch.withdrawnAt) {
    return 'notDone';
  }
  return state === 'overdue_open' || isPastDeadline(batch, now) ? 'overdue' : 'open';
}

export function isOutstandingGroup(group) {
  return group === 'overdue' || group === 'open';
}

const STATUS_PRIORITIES = { red: 2, amber: 1 };

function getPriority({ state, comment, isLate, wellnessStatus }) {
  if (state === 'done') {
    return (comment ? 2 : 0) + (isLate ? 1 : 0);
  }
  return STATUS_PRIORITIES[wellnessStatus] ?? 0;
}

/**
 * Returns the non-empty sections `{ key, data }` of a SectionList. Completions with a comment come
 * first, then late ones; the other lists start with red, then amber. Otherwise the order by name stays.
 */
export function groupAssignments(batch, now) {
  const assignments = [...batch.assignments].sort(
    (first, second) => getPriority(second) - getPriority(first),
  );
  return GROUP_ORDER.map((key) => ({
    key,
    data: assignments.filter((item) => getAssignmentGroup(item, batch, now) === key),
  })).filter(({ data }) => data.length > 0);
}
