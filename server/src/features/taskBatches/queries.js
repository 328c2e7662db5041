import { queryRow, queryRows } from '../../db/query.js';
import { EXERCISE_COLUMNS, toExerciseValues } from '../exercises/exercise.js';
import { ASSIGNMENT_STATES, TASK_COUNTS } from '../taskAssignments/stateSql.js';

/** Returns the fields that access checks and rules need, or null. */
export function findBatchHeader(db, id) {
  return queryRow(
    db,
    'SELECT id, team_id, title, deadline, withdrawn_at FROM task_batches WHERE id = $1',
    [id],
  );
}

/** Returns `{ id }`, or null when the id exists. A concurrent insert of that id waits here. */
export function insertBatch(db, { id, teamId, coachId, isWholeTeam, deadline, exercise, now }) {
  return queryRow(
    db,
    `INSERT INTO task_batches
       (id, team_id, coach_id, is_whole_team, deadline, created_at, ${EXERCISE_COLUMNS})
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
     ON CONFLICT (id) DO NOTHING
     RETURNING id`,
    [id, teamId, coachId, isWholeTeam, deadline, now, ...toExerciseValues(exercise)],
  );
}

/** Assigns to the team's active athletes, or to those among `athleteIds`. Returns their count. */
export async function insertAssignments(db, { batchId, teamId, athleteIds }) {
  const { rowCount } = await db.query(
    `INSERT INTO task_assignments (batch_id, athlete_id)
     SELECT $1, user_id FROM active_team_members
     WHERE team_id = $2 AND kind = 'athlete' AND ($3::uuid[] IS NULL OR user_id = ANY ($3))`,
    [batchId, teamId, athleteIds],
  );
  return rowCount;
}

export async function linkTemplate(db, id, templateId) {
  await db.query('UPDATE task_batches SET template_id = $2 WHERE id = $1', [id, templateId]);
}

export async function updateBatchExercise(db, id, exercise) {
  await db.query(
    `UPDATE task_batches SET (${EXERCISE_COLUMNS}) = ($2, $3, $4, $5, $6, $7, $8) WHERE id = $1`,
    [id, ...toExerciseValues(exercise)],
  );
}

export async function updateBatchDeadline(db, id, deadline) {
  await db.query('UPDATE task_batches SET deadline = $2 WHERE id = $1', [id, deadline]);
}

export async function withdrawBatch(db, id, now) {
  await db.query(
    'UPDATE task_batches SET withdrawn_at = $2 WHERE id = $1 AND withdrawn_at IS NULL',
    [id, now],
  );
}

/** Returns a TaskBatch without its `localDate` and `assignments`, or null. */
export function findBatch(db, id, now) {
  return queryRow(
    db,
    `SELECT id, team_id, ${EXERCISE_COLUMNS}, is_whole_team, deadline, created_at, withdrawn_at,
       (SELECT name FROM teams WHERE id = batches.team_id) AS team_name,
       (SELECT display_name FROM users WHERE id = batches.coach_id) AS coach_name,
       totals.counts, totals.average_effort
     FROM task_batches batches, (
       SELECT ${TASK_COUNTS} AS counts, round(avg(effort), 1) AS average_effort
       FROM ${ASSIGNMENT_STATES} assignments
       WHERE batch_id = $2 AND is_in_team
     ) totals
     WHERE id = $2`,
    [now, id],
  );
}

/** `wellnessStatus` is that of the check-in on `localDate` in the club `clubId`. */
export function listBatchAssignments(db, { batchId, clubId, localDate, now }) {
  return queryRows(
    db,
    `SELECT assignments.id, athlete_id, users.display_name,
       state, is_late, completed_at, effort, comment,
       (
         SELECT max(sent_at) FROM nudges WHERE assignment_id = assignments.id AND NOT is_pending
       ) AS nudged_at,
       (
         SELECT status FROM check_ins
         WHERE athlete_id = users.id AND club_id = $3 AND local_date = $4
       ) AS wellness_status
     FROM ${ASSIGNMENT_STATES} assignments
     JOIN users ON users.id = assignments.athlete_id
     WHERE batch_id = $2 AND is_in_team
     ORDER BY fold_text(users.display_name), users.id`,
    [now, batchId, clubId, localDate],
  );
}

/** Returns null also for an athlete who is no longer active in the team. */
export function findTeamAssignment(db, id, now) {
  return queryRow(
    db,
    `SELECT id, batch_id, team_id, withdrawn_at FROM ${ASSIGNMENT_STATES} assignments
     WHERE id = $2 AND is_in_team`,
    [now, id],
  );
}

/** Returns false when the assignment is completed. */
export async function excuseAssignment(db, id, now) {
  const { rowCount } = await db.query(
    `UPDATE task_assignments SET excused_at = COALESCE(excused_at, $2)
     WHERE id = $1 AND completed_at IS NULL`,
    [id, now],
  );
  return rowCount === 1;
}

export async function reverseExcuse(db, id) {
  await db.query('UPDATE task_assignments SET excused_at = NULL WHERE id = $1', [id]);
}
