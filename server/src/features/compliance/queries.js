import { queryRow, queryRows } from '../../db/query.js';
import {
  ASSIGNMENT_STATES,
  COMPLETION_RATE_COLUMNS,
  TASK_COUNTS,
} from '../taskAssignments/stateSql.js';

// Equals `is_in_team` for the team `$2`, but reads the roster once instead of once per assignment.
const TEAM_ATHLETE_IDS = `
  SELECT user_id FROM active_team_members WHERE team_id = $2 AND kind = 'athlete'`;

/** Returns the team's `summary` and, as `items`, the rate of each athlete, lowest first. */
export async function getTeamCompliance(db, teamId, now) {
  // MATERIALIZED makes the plan start from the window's batches, not from each athlete's history.
  // ROLLUP adds the team's row, which has no athlete and sorts first.
  const [teamRow, ...athleteRows] = await queryRows(
    db,
    `WITH recent AS MATERIALIZED (
       SELECT athlete_id, batch_id, state, is_late, deadline FROM ${ASSIGNMENT_STATES} assignments
       WHERE team_id = $2 AND is_in_rate_window
     )
     SELECT users.id AS athlete_id, users.display_name, ${COMPLETION_RATE_COLUMNS},
       count(DISTINCT batch_id) FILTER (WHERE state = 'open') AS in_progress_count
     FROM users
     LEFT JOIN recent ON recent.athlete_id = users.id
     WHERE users.id IN (${TEAM_ATHLETE_IDS})
     GROUP BY ROLLUP ((users.id, users.display_name))
     ORDER BY users.id IS NOT NULL, completion_rate NULLS LAST, fold_text(users.display_name), users.id`,
    [now, teamId],
  );
  return {
    summary: {
      completionRate: teamRow.completionRate,
      inProgressCount: teamRow.inProgressCount,
      overdueCount: teamRow.overdue,
    },
    items: athleteRows.map(({ inProgressCount, ...athlete }) => athlete),
  };
}

/** Returns TaskBatchSummaries, newest first. `after` is `[createdAt, id]`. */
export function listTeamBatches(db, { teamId, now, limit, after }) {
  // IS TRUE makes the roster a hash that is built once, instead of a join for each batch.
  return queryRows(
    db,
    `SELECT id, title, is_whole_team, deadline, created_at, withdrawn_at,
       (
         SELECT ${TASK_COUNTS} FROM ${ASSIGNMENT_STATES} assignments
         WHERE batch_id = batches.id AND (athlete_id IN (${TEAM_ATHLETE_IDS})) IS TRUE
       ) AS counts
     FROM task_batches batches
     WHERE team_id = $2 AND ($5::uuid IS NULL OR (created_at, id) < ($4, $5))
     ORDER BY created_at DESC, id DESC
     LIMIT $3`,
    [now, teamId, limit, ...after],
  );
}

/** Returns the athlete's CompletionRate over the tasks of `teamIds`. */
export function getAthleteRate(db, { athleteId, teamIds, now }) {
  return queryRow(
    db,
    `SELECT ${COMPLETION_RATE_COLUMNS} FROM ${ASSIGNMENT_STATES} assignments
     WHERE athlete_id = $2 AND team_id = ANY ($3) AND is_in_rate_window`,
    [now, athleteId, teamIds],
  );
}

export function listExportRows(db, teamId, now) {
  return queryRows(
    db,
    `SELECT title, users.display_name, assignments.created_at, deadline,
       state, is_late, completed_at, effort, comment
     FROM ${ASSIGNMENT_STATES} assignments
     JOIN users ON users.id = assignments.athlete_id
     WHERE team_id = $2 AND withdrawn_at IS NULL AND athlete_id IN (${TEAM_ATHLETE_IDS})
     ORDER BY assignments.created_at DESC, batch_id, fold_text(users.display_name), users.id`,
    [now, teamId],
  );
}
