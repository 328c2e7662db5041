import { getUndoExpiry } from './undoRules.js';

/** Maps an assignment row of queries.js to the API's TaskAssignment. */
export function toTaskAssignment(row) {
  const { excusedAt, withdrawnAt, isInTeam, lastOperationAt, nudgedAt, nudgeCoachName, ...fields } =
    row;
  return {
    ...fields,
    undoExpiresAt: getUndoExpiry(row),
    nudge: nudgedAt && { coachName: nudgeCoachName, sentAt: nudgedAt },
  };
}
