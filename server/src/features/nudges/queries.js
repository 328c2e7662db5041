import { queryRows } from '../../db/query.js';
import { ASSIGNMENT_STATES } from '../taskAssignments/stateSql.js';

/**
 * Serialises nudges to the batch's athletes until the transaction ends. The lock is per athlete,
 * because the daily limit spans batches; the fixed order prevents deadlocks.
 */
export async function lockRecipients(client, batchId) {
  await client.query(
    `SELECT FROM users
     WHERE id IN (SELECT athlete_id FROM task_assignments WHERE batch_id = $1)
     ORDER BY id
     FOR NO KEY UPDATE`,
    [batchId],
  );
}

/**
 * Returns the batch's athletes by name, or only `athleteId`. `lastNudgedAt` is for this assignment
 * and `recentNudgeTimes` for all of the athlete's, and both include pending nudges.
 */
export function listRecipients(db, { batchId, athleteId, now }) {
  return queryRows(
    db,
    `SELECT assignments.id AS assignment_id, athlete_id, users.display_name, users.locale,
       state IN ('open', 'overdue_open') AS is_open,
       (SELECT max(sent_at) FROM nudges WHERE assignment_id = assignments.id) AS last_nudged_at,
       ARRAY(
         SELECT sent_at FROM nudges
         WHERE athlete_id = users.id AND sent_at > $1::timestamptz - interval '48 hours'
       ) AS recent_nudge_times
     FROM ${ASSIGNMENT_STATES} assignments
     JOIN users ON users.id = assignments.athlete_id
     WHERE batch_id = $2 AND is_in_team AND ($3::uuid IS NULL OR athlete_id = $3)
     ORDER BY fold_text(users.display_name), users.id`,
    [now, batchId, athleteId],
  );
}

/** Returns `{ id }` of each new nudge. */
export function insertPendingNudges(db, { assignmentIds, coachId, now }) {
  return queryRows(
    db,
    `INSERT INTO nudges (assignment_id, athlete_id, coach_id, sent_at, is_pending)
     SELECT id, athlete_id, $2, $3, true FROM task_assignments WHERE id = ANY ($1)
     RETURNING id`,
    [assignmentIds, coachId, now],
  );
}

/** Deletes the nudges to `failedAthleteIds` among `nudgeIds` and confirms the others. */
export async function settlePendingNudges(db, { nudgeIds, failedAthleteIds }) {
  await db.query(
    `WITH failed AS (DELETE FROM nudges WHERE id = ANY ($1) AND athlete_id = ANY ($2))
     UPDATE nudges SET is_pending = false WHERE id = ANY ($1) AND athlete_id <> ALL ($2)`,
    [nudgeIds, failedAthleteIds],
  );
}

export function listEmailAddresses(db, userIds) {
  return queryRows(db, 'SELECT id, email FROM users WHERE id = ANY ($1)', [userIds]);
}

/** A token identifies a device, so it moves to the user who signed in there last. */
export async function upsertPushToken(db, { userId, token, platform, now }) {
  await db.query(
    `INSERT INTO push_tokens (token, user_id, platform, updated_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (token) DO UPDATE SET (user_id, platform, updated_at) = ($2, $3, $4)`,
    [token, userId, platform, now],
  );
}
