import { toLocalDate } from '@/shared/utils/time';

const GROUP_KEYS = ['overdue', 'today', 'upcoming', 'noDeadline'];
const NEXT_TASK_COUNT = 3;

/** Returns one of GROUP_KEYS for an open task. It follows `now`, because cached states age. */
export function getDeadlineGroup({ state, deadline }, now) {
  if (!deadline) {
    return 'noDeadline';
  }
  if (state === 'overdue_open' || now > new Date(deadline)) {
    return 'overdue';
  }
  return toLocalDate(deadline) === toLocalDate(now) ? 'today' : 'upcoming';
}

/** Returns the sections (`{ key, data }`) that hold at least one task, most urgent first. */
export function groupByDeadline(openAssignments, now) {
  return GROUP_KEYS.map((key) => ({
    key,
    data: openAssignments.filter((assignment) => getDeadlineGroup(assignment, now) === key),
  })).filter(({ data }) => data.length > 0);
}

/** Returns what is overdue or due today, or else the next few. `openAssignments` is by deadline. */
export function selectTodayTasks(openAssignments, now) {
  const dueAssignments = openAssignments.filter((assignment) =>
    ['overdue', 'today'].includes(getDeadlineGroup(assignment, now)),
  );
  return dueAssignments.length > 0 ? dueAssignments : openAssignments.slice(0, NEXT_TASK_COUNT);
}

export function isUndoAllowed({ undoExpiresAt }, now) {
  return undoExpiresAt !== null && now < new Date(undoExpiresAt);
}
