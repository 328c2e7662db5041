import { ApiError, requireRecord } from '../../http/errors.js';
import { applyOperationOnce } from '../operations/operations.js';
import { findAssignmentRow, lockAssignment, updateCompletion } from './queries.js';
import { isUndoAllowed } from './undoRules.js';

const NO_COMPLETION = { completedAt: null, effort: null, comment: null };

/** Throws unless the assignment is completed, or still expected from its athlete. */
export function requireListedAssignment(assignment) {
  if (requireRecord(assignment).completedAt) {
    return assignment;
  }
  if (assignment.withdrawnAt) {
    throw new ApiError('TASK_WITHDRAWN');
  }
  if (!assignment.isInTeam) {
    throw new ApiError('NOT_FOUND');
  }
  return assignment;
}

/**
 * Applies a completion or an undo at most once. `getCompletion(assignment, occurredAt)` returns the
 * `{ completedAt, effort, comment }` to store.
 */
function applyAssignmentOperation(pool, { id, athleteId, operation, now }, getCompletion) {
  return applyOperationOnce(
    { pool, now, userId: athleteId, operation },
    async (client, reportedAt) => {
      await lockAssignment(client, { id, athleteId });
      const assignment = requireListedAssignment(
        await findAssignmentRow(client, { id, athleteId, now }),
      );
      // Withdrawal is judged on arrival, whenever the operation occurred.
      if (assignment.withdrawnAt) {
        throw new ApiError('TASK_WITHDRAWN');
      }
      // An undo is clamped too, or it would lose to the clamped completion that it follows.
      const occurredAt = new Date(Math.max(reportedAt, assignment.createdAt));
      if (assignment.lastOperationAt && occurredAt < assignment.lastOperationAt) {
        return;
      }
      await updateCompletion(client, { id, occurredAt, ...getCompletion(assignment, occurredAt) });
    },
  );
}

/** A completion overrides an excuse without erasing it, so an undo restores the excuse. */
export function completeAssignment(pool, request) {
  return applyAssignmentOperation(pool, request, (assignment, occurredAt) => {
    if (assignment.completedAt) {
      const { completedAt, effort, comment } = assignment;
      return { completedAt, effort, comment };
    }
    const { effort, comment } = request.operation;
    return { completedAt: occurredAt, effort: effort ?? null, comment: comment || null };
  });
}

export function undoCompletion(pool, request) {
  return applyAssignmentOperation(pool, request, (assignment, occurredAt) => {
    if (assignment.completedAt && !isUndoAllowed(assignment, occurredAt)) {
      throw new ApiError('UNDO_EXPIRED');
    }
    return NO_COMPLETION;
  });
}
