import { queryRow, queryRows } from '../../db/query.js';
import { EXERCISE_COLUMNS, toExerciseValues } from '../exercises/exercise.js';

export function listTemplates(db, coachId) {
  return queryRows(
    db,
    `SELECT id, ${EXERCISE_COLUMNS} FROM exercise_templates
     WHERE coach_id = $1
     ORDER BY last_used_at DESC, title, id`,
    [coachId],
  );
}

export async function countTemplates(db, coachId) {
  const { count } = await queryRow(
    db,
    'SELECT count(*) FROM exercise_templates WHERE coach_id = $1',
    [coachId],
  );
  return count;
}

/** Serialises the writes to one coach's library until the transaction ends. */
export async function lockLibrary(client, coachId) {
  await client.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [coachId]);
}

/** Returns null when `id` belongs to another coach. */
export function upsertTemplate(db, { id, coach, exercise, now }) {
  return queryRow(
    db,
    `INSERT INTO exercise_templates (id, coach_id, club_id, last_used_at, ${EXERCISE_COLUMNS})
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (id) DO UPDATE
       SET (club_id, last_used_at, ${EXERCISE_COLUMNS}) = ($3, $4, $5, $6, $7, $8, $9, $10, $11)
       WHERE exercise_templates.coach_id = $2
     RETURNING id, ${EXERCISE_COLUMNS}`,
    [id, coach.id, coach.clubId, now, ...toExerciseValues(exercise)],
  );
}

/** Returns `{ id }`, or null when the coach has no template `id`. */
export function markTemplateUsed(db, { id, coachId, now }) {
  return queryRow(
    db,
    'UPDATE exercise_templates SET last_used_at = $3 WHERE id = $1 AND coach_id = $2 RETURNING id',
    [id, coachId, now],
  );
}

/** Returns `{ id }`, or null when the coach has no template `id`. */
export function deleteTemplate(db, { id, coachId }) {
  return queryRow(
    db,
    'DELETE FROM exercise_templates WHERE id = $1 AND coach_id = $2 RETURNING id',
    [id, coachId],
  );
}
