import { queryRow, queryRows } from '../../db/query.js';
import { mapUniqueViolation } from '../../db/uniqueViolation.js';

const rethrowAsNameTaken = mapUniqueViolation('teams_unique_name_per_club', 'TEAM_NAME_TAKEN');

export function listTeams(db, clubId) {
  return queryRows(
    db,
    `SELECT id, name,
       (
         SELECT count(*) FROM active_team_members WHERE team_id = teams.id AND kind = 'athlete'
       ) AS athlete_count,
       ARRAY(
         SELECT display_name FROM active_team_members JOIN users ON users.id = user_id
         WHERE team_id = teams.id AND kind = 'coach'
         ORDER BY fold_text(display_name)
       ) AS coach_names
     FROM teams
     WHERE club_id = $1 AND deleted_at IS NULL
     ORDER BY fold_text(name), id`,
    [clubId],
  );
}

/** Returns the team with its active members, coaches first; null for a deleted team. */
export function findTeam(db, clubId, teamId) {
  return queryRow(
    db,
    `SELECT id, name,
       ARRAY(
         SELECT json_build_object('userId', user_id, 'displayName', display_name, 'kind', kind)
         FROM active_team_members JOIN users ON users.id = user_id
         WHERE team_id = teams.id
         ORDER BY kind = 'athlete', fold_text(display_name), user_id
       ) AS members
     FROM teams
     WHERE club_id = $1 AND id = $2 AND deleted_at IS NULL`,
    [clubId, teamId],
  );
}

export function insertTeam(db, { clubId, name, now }) {
  return queryRow(
    db,
    'INSERT INTO teams (club_id, name, created_at) VALUES ($1, $2, $3) RETURNING id, name',
    [clubId, name, now],
  ).catch(rethrowAsNameTaken);
}

export async function renameTeam(db, teamId, name) {
  await db
    .query('UPDATE teams SET name = $2 WHERE id = $1', [teamId, name])
    .catch(rethrowAsNameTaken);
}

/** Withdraws the team's tasks, which keeps the completed ones in the athletes' history. */
export async function deleteTeam(db, teamId, now) {
  await db.query('UPDATE teams SET deleted_at = $2 WHERE id = $1', [teamId, now]);
  await db.query('DELETE FROM team_members WHERE team_id = $1', [teamId]);
  await db.query(
    'UPDATE task_batches SET withdrawn_at = $2 WHERE team_id = $1 AND withdrawn_at IS NULL',
    [teamId, now],
  );
}
