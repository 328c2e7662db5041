import { queryRow } from '../../db/query.js';

export function insertClub(db, { name, country, timezone, joinCode, now }) {
  return queryRow(
    db,
    `INSERT INTO clubs (name, country, timezone, join_code, created_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [name, country, timezone, joinCode, now],
  );
}

export function findClubDashboard(db, clubId) {
  return queryRow(
    db,
    `SELECT id, name, country, timezone, join_code,
       json_build_object(
         'pending', member_counts.pending,
         'coaches', member_counts.coaches,
         'athletes', member_counts.athletes,
         'athletesWithoutTeam', member_counts.athletes_without_team,
         'teams', team_counts.teams,
         'teamsWithoutCoach', team_counts.teams_without_coach
       ) AS counts
     FROM clubs,
       (
         SELECT count(*) FILTER (WHERE state = 'pending') AS pending,
           count(*) FILTER (WHERE state = 'active' AND role = 'coach') AS coaches,
           count(*) FILTER (WHERE state = 'active' AND role = 'athlete') AS athletes,
           count(*) FILTER (
             WHERE state = 'active' AND role = 'athlete'
               AND user_id NOT IN (SELECT user_id FROM active_team_members WHERE club_id = $1)
           ) AS athletes_without_team
         FROM memberships WHERE club_id = $1
       ) member_counts,
       (
         SELECT count(*) AS teams,
           count(*) FILTER (
             WHERE id NOT IN (
               SELECT team_id FROM active_team_members WHERE club_id = $1 AND kind = 'coach'
             )
           ) AS teams_without_coach
         FROM teams WHERE club_id = $1 AND deleted_at IS NULL
       ) team_counts
     WHERE id = $1`,
    [clubId],
  );
}

/** An undefined field keeps its value. */
export async function updateClub(db, clubId, { name, timezone, joinCode }) {
  await db.query(
    `UPDATE clubs SET name = coalesce($2, name), timezone = coalesce($3, timezone),
       join_code = coalesce($4, join_code)
     WHERE id = $1`,
    [clubId, name, timezone, joinCode],
  );
}

export async function deleteClub(db, clubId) {
  await db.query('DELETE FROM clubs WHERE id = $1', [clubId]);
}

export async function isJoinCodeTaken(db, joinCode) {
  const { rowCount } = await db.query('SELECT FROM clubs WHERE join_code = $1', [joinCode]);
  return rowCount > 0;
}

// FOR NO KEY UPDATE lets check-ins and other rows that refer to the club be written meanwhile.
export async function lockClub(db, clubId) {
  await db.query('SELECT FROM clubs WHERE id = $1 FOR NO KEY UPDATE', [clubId]);
}

export function lockClubByJoinCode(db, joinCode) {
  return queryRow(db, 'SELECT id FROM clubs WHERE join_code = $1 FOR NO KEY UPDATE', [joinCode]);
}

/** Locks in the order of the ids, so that two callers cannot deadlock. */
export async function lockUserClubs(db, userId) {
  await db.query(
    `SELECT FROM clubs WHERE id IN (SELECT club_id FROM memberships WHERE user_id = $1)
     ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
}
