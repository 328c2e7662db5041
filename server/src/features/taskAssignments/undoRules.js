import { addMilliseconds, DAY_MS } from '../../utils/time.js';

const UNDO_WINDOW_MS = DAY_MS;

/** The deadline limits the undo of an on-time completion only. */
function hasDeadlinePassedSinceCompletion({ deadline, isLate }, instant) {
  return deadline !== null && !isLate && instant > deadline;
}

/**
 * Returns the end of the undo window, or null when there is nothing to undo. A completion is final
 * once the task is withdrawn or the athlete has left the team.
 */
export function getUndoExpiry(assignment) {
  if (!assignment.completedAt || assignment.withdrawnAt || !assignment.isInTeam) {
    return null;
  }
  const windowEnd = addMilliseconds(assignment.completedAt, UNDO_WINDOW_MS);
  return hasDeadlinePassedSinceCompletion(assignment, windowEnd) ? assignment.deadline : windowEnd;
}

export function isUndoAllowed(assignment, occurredAt) {
  return (
    getUndoExpiry(assignment) !== null &&
    occurredAt - assignment.completedAt < UNDO_WINDOW_MS &&
    !hasDeadlinePassedSinceCompletion(assignment, occurredAt)
  );
}
