import { DAY_MS } from '@/shared/utils/time';

const UNDO_WINDOW_MS = DAY_MS;

/** Predicts the server's answer. The deadline limits the undo of an on-time completion only. */
function buildCompletion({ deadline }, { payload, occurredAt }) {
  const deadlineTime = deadline ? Date.parse(deadline) : Infinity;
  const isLate = Date.parse(occurredAt) > deadlineTime;
  const windowEndTime = Date.parse(occurredAt) + UNDO_WINDOW_MS;
  const undoExpiryTime = isLate ? windowEndTime : Math.min(windowEndTime, deadlineTime);
  return {
    state: 'done',
    isLate,
    completedAt: occurredAt,
    effort: payload.effort,
    comment: payload.comment,
    undoExpiresAt: new Date(undoExpiryTime).toISOString(),
    nudge: null,
  };
}

/** A completion overrides an excuse without erasing it, so an undo restores the excuse. */
function buildUndo({ state }) {
  return {
    state: state === 'excused' ? 'excused' : 'open',
    isLate: false,
    completedAt: null,
    effort: null,
    comment: null,
    undoExpiresAt: null,
  };
}

/**
 * Returns `assignment` as it will be once `pendingOperations` are sent, with `isPending` set. An
 * assignment without a pending operation keeps its identity, so that its row does not render again.
 */
export function applyTaskOperations(assignment, pendingOperations) {
  const operations = pendingOperations.filter(
    ({ payload }) => payload.assignmentId === assignment.id,
  );
  if (operations.length === 0) {
    return assignment;
  }

  const result = { ...assignment, isPending: true };
  for (const operation of operations) {
    if (operation.type === 'undoTask') {
      Object.assign(result, buildUndo(assignment));
    } else if (result.state !== 'done') {
      Object.assign(result, buildCompletion(assignment, operation));
    }
  }
  return result;
}
