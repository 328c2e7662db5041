import { queryRow } from '../../db/query.js';

/** `caller` supplies the session and the membership that authentication selected. */
export function findProfile(db, caller, now) {
  return queryRow(
    db,
    `SELECT users.id, users.email, users.display_name, users.sport, users.locale,
       left(users.reminder_time::text, 5) AS reminder_time, users.health_sync_enabled,
       users.password_hash IS NOT NULL AS has_password,
       users.password_hash IS NOT NULL AND NOT EXISTS (
         SELECT FROM sessions WHERE token_hash = $2 AND password_reset_expires_at > $4
       ) AS is_current_password_required,
       (
         SELECT json_build_object(
           'id', memberships.id, 'role', memberships.role, 'state', memberships.state,
           'club', json_build_object('id', clubs.id, 'name', clubs.name, 'timezone', clubs.timezone)
         )
         FROM memberships
         JOIN clubs ON clubs.id = memberships.club_id
         WHERE memberships.id = $3
       ) AS membership,
       ARRAY(
         SELECT json_build_object('id', teams.id, 'name', teams.name, 'kind', members.kind)
         FROM active_team_members members
         JOIN teams ON teams.id = members.team_id
         WHERE members.user_id = users.id
         ORDER BY fold_text(teams.name)
       ) AS teams,
       ARRAY(
         SELECT coaches.display_name FROM users coaches
         WHERE coaches.id IN (
           SELECT coach.user_id
           FROM active_team_members athlete
           JOIN active_team_members coach USING (team_id)
           WHERE athlete.user_id = users.id AND athlete.kind = 'athlete' AND coach.kind = 'coach'
         )
         ORDER BY fold_text(coaches.display_name)
       ) AS coach_names
     FROM users
     WHERE users.id = $1`,
    [caller.id, caller.tokenHash, caller.membershipId, now],
  );
}

/** An undefined field keeps its value. Null clears `sport` and `reminderTime`, as does blank text. */
export async function updateProfile(db, userId, changes) {
  const { displayName, locale, healthSyncEnabled, sport, reminderTime } = changes;
  await db.query(
    `UPDATE users SET
       display_name = coalesce($2, display_name),
       locale = coalesce($3, locale),
       health_sync_enabled = coalesce($4, health_sync_enabled),
       sport = CASE WHEN $5 THEN nullif($6, '') ELSE sport END,
       reminder_time = CASE WHEN $7 THEN $8 ELSE reminder_time END
     WHERE id = $1`,
    [
      userId,
      displayName,
      locale,
      healthSyncEnabled,
      sport !== undefined,
      sport,
      reminderTime !== undefined,
      reminderTime,
    ],
  );
}

/** The foreign keys delete the user's records, and clear `coach_id` on sent tasks and nudges. */
export async function deleteUser(db, { id, email }) {
  await db.query('DELETE FROM magic_links WHERE email = $1', [email]);
  await db.query('DELETE FROM users WHERE id = $1', [id]);
}

export async function insertCompletedDeletionRequest(db, userId, now) {
  await db.query(
    'INSERT INTO deletion_requests (user_id, created_at, completed_at) VALUES ($1, $2, $2)',
    [userId, now],
  );
}
