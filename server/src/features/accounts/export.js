import { queryRow, queryRows } from '../../db/query.js';

const PROFILE_QUERY = `
  SELECT id, email, email_verified_at, display_name, sport, locale, reminder_time,
    health_sync_enabled, created_at
  FROM users WHERE id = $1`;

/**
 * One section per table that refers to a user, named after the table. `$1` is the user's id.
 * Sections leave out password and token hashes, and every column that identifies another user.
 */
const SECTION_QUERIES = {
  memberships: `
    SELECT memberships.id, clubs.name AS club_name, role, state, requested_at, decided_at
    FROM memberships JOIN clubs ON clubs.id = memberships.club_id
    WHERE user_id = $1 ORDER BY requested_at`,
  teamMembers: `
    SELECT teams.name AS team_name, kind
    FROM team_members JOIN teams ON teams.id = team_members.team_id
    WHERE user_id = $1 ORDER BY teams.name`,
  checkIns: 'SELECT * FROM check_ins WHERE athlete_id = $1 ORDER BY local_date',
  healthMetrics: 'SELECT * FROM health_metrics WHERE athlete_id = $1 ORDER BY measured_at',
  taskAssignments: `
    SELECT task_assignments.*, title, description, video_url, steps, sets, reps, duration_sec,
      deadline, created_at, withdrawn_at
    FROM task_assignments JOIN task_batches ON task_batches.id = task_assignments.batch_id
    WHERE athlete_id = $1 ORDER BY created_at`,
  taskBatches: 'SELECT * FROM task_batches WHERE coach_id = $1 ORDER BY created_at',
  exerciseTemplates: 'SELECT * FROM exercise_templates WHERE coach_id = $1 ORDER BY title',
  nudges: `
    SELECT batch_id, sent_at,
      CASE WHEN nudges.athlete_id = $1 THEN 'received' ELSE 'sent' END AS direction
    FROM nudges JOIN task_assignments ON task_assignments.id = nudges.assignment_id
    WHERE NOT is_pending AND (nudges.athlete_id = $1 OR nudges.coach_id = $1) ORDER BY sent_at`,
  sessions: 'SELECT created_at, last_used_at FROM sessions WHERE user_id = $1 ORDER BY created_at',
  magicLinks: `
    SELECT expires_at FROM magic_links JOIN users USING (email)
    WHERE users.id = $1 ORDER BY expires_at`,
  pushTokens: 'SELECT token, platform, updated_at FROM push_tokens WHERE user_id = $1',
  joinFailures: 'SELECT failed_at FROM join_failures WHERE user_id = $1 ORDER BY failed_at',
  operations: `
    SELECT id, occurred_at, received_at FROM operations WHERE user_id = $1 ORDER BY received_at`,
};

export async function exportAccount(db, userId, now) {
  const accountExport = { exportedAt: now, profile: await queryRow(db, PROFILE_QUERY, [userId]) };
  for (const [section, query] of Object.entries(SECTION_QUERIES)) {
    accountExport[section] = await queryRows(db, query, [userId]);
  }
  return accountExport;
}
