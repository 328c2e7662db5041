import { queryRow, queryRows } from '../../db/query.js';
import { EXERCISE_COLUMNS } from '../exercises/exercise.js';
import { toTaskAssignment } from './serialization.js';
import { ASSIGNMENT_STATES } from './stateSql.js';

const SELECT_ATHLETE_ASSIGNMENTS = `
  SELECT assignments.id, batch_id, ${EXERCISE_COLUMNS}, assignments.created_at, deadline,
    state, is_late, completed_at, effort, comment,
    excused_at, withdrawn_at, is_in_team, last_operation_at,
    (SELECT name FROM teams WHERE id = assignments.team_id) AS team_name,
    (SELECT display_name FROM users WHERE id = assignments.coach_id) AS coach_name,
    nudge.sent_at AS nudged_at,
    (SELECT display_name FROM users WHERE id = nudge.coach_id) AS nudge_coach_name
  FROM ${ASSIGNMENT_STATES} assignments
  LEFT JOIN LATERAL (
    SELECT sent_at, coach_id FROM nudges
    WHERE assignment_id = assignments.id AND NOT is_pending AND state IN ('open', 'overdue_open')
    ORDER BY sent_at DESC
    LIMIT 1
  ) nudge ON true
  WHERE athlete_id = $2`;

// Completed assignments stay in the history after a withdrawal or a change of team.
const IS_LISTED = `(completed_at IS NOT NULL OR (withdrawn_at IS NULL AND is_in_team))`;

/** Returns the athlete's assignment row, also one that no list shows any more, or null. */
export function findAssignmentRow(db, { id, athleteId, now }) {
  return queryRow(db, `${SELECT_ATHLETE_ASSIGNMENTS} AND assignments.id = $3`, [
    now,
    athleteId,
    id,
  ]);
}

/**
 * Returns the open and overdue TaskAssignments by deadline, those without one last. `after` is the
 * `[deadline, createdAt, id]` of the previous page's last item.
 */
export async function listOpenAssignments(
  db,
  { athleteId, now, limit, after = [null, null, null] },
) {
  const rows = await queryRows(
    db,
    `${SELECT_ATHLETE_ASSIGNMENTS} AND ${IS_LISTED} AND completed_at IS NULL AND excused_at IS NULL
       AND ($6::uuid IS NULL OR (COALESCE(deadline, 'infinity'), created_at, assignments.id)
         > (COALESCE($4::timestamptz, 'infinity'), $5, $6))
     ORDER BY deadline NULLS LAST, created_at, assignments.id
     LIMIT $3`,
    [now, athleteId, limit, ...after],
  );
  return rows.map(toTaskAssignment);
}

/** Returns the done and excused rows, newest first. `after` is `[completedAt ?? excusedAt, id]`. */
export function listClosedAssignmentRows(db, { athleteId, now, limit, after }) {
  return queryRows(
    db,
    `${SELECT_ATHLETE_ASSIGNMENTS} AND ${IS_LISTED} AND state IN ('done', 'excused')
       AND ($5::uuid IS NULL OR (COALESCE(completed_at, excused_at), assignments.id) < ($4, $5))
     ORDER BY COALESCE(completed_at, excused_at) DESC, assignments.id DESC
     LIMIT $3`,
    [now, athleteId, limit, ...after],
  );
}

/** Returns the TaskAssignments sent in `teamIds`, newest first. `after` is `[createdAt, id]`. */
export async function listAssignmentHistory(db, { athleteId, teamIds, now, limit, after }) {
  const rows = await queryRows(
    db,
    `${SELECT_ATHLETE_ASSIGNMENTS} AND ${IS_LISTED} AND team_id = ANY ($4)
       AND ($6::uuid IS NULL OR (created_at, assignments.id) < ($5, $6))
     ORDER BY created_at DESC, assignments.id DESC
     LIMIT $3`,
    [now, athleteId, limit, teamIds, ...after],
  );
  return rows.map(toTaskAssignment);
}

export async function lockAssignment(client, { id, athleteId }) {
  await client.query(
    'SELECT FROM task_assignments WHERE id = $1 AND athlete_id = $2 FOR NO KEY UPDATE',
    [id, athleteId],
  );
}

export async function updateCompletion(db, { id, completedAt, effort, comment, occurredAt }) {
  await db.query(
    `UPDATE task_assignments
     SET completed_at = $2, effort = $3, comment = $4, last_operation_at = $5
     WHERE id = $1`,
    [id, completedAt, effort, comment, occurredAt],
  );
}
