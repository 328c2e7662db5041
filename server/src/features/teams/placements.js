/** A placement is a row of team_members. Every function expects `client` to hold the club's lock. */
import { ApiError } from '../../http/errors.js';

const MAX_ATHLETES_PER_TEAM = 500;

async function requireClubTeams(client, clubId, teamIds) {
  const { rowCount } = await client.query(
    'SELECT FROM teams WHERE club_id = $1 AND id = ANY ($2) AND deleted_at IS NULL',
    [clubId, teamIds],
  );
  if (rowCount < teamIds.length) {
    throw new ApiError('NOT_FOUND');
  }
}

async function requireActiveMembers(client, clubId, userIds) {
  const { rowCount } = await client.query(
    `SELECT FROM memberships WHERE club_id = $1 AND user_id = ANY ($2) AND state = 'active'`,
    [clubId, userIds],
  );
  if (rowCount < userIds.length) {
    throw new ApiError('NOT_FOUND');
  }
}

/** Call after a change, reactivation included, so that TEAM_FULL rolls the change back. */
export async function requireTeamCapacity(client, clubId) {
  const { rowCount } = await client.query(
    `SELECT FROM active_team_members WHERE club_id = $1 AND kind = 'athlete'
     GROUP BY team_id HAVING count(*) > $2`,
    [clubId, MAX_ATHLETES_PER_TEAM],
  );
  if (rowCount > 0) {
    throw new ApiError('TEAM_FULL');
  }
}

/** Adds each user to each team. The manager is added as a coach. */
export async function addPlacements(client, { clubId, userIds, teamIds }) {
  await requireClubTeams(client, clubId, teamIds);
  await client.query(
    `INSERT INTO team_members (team_id, user_id, kind)
     SELECT team_id, user_id, CASE role WHEN 'athlete' THEN 'athlete' ELSE 'coach' END
     FROM memberships, unnest($3::uuid[]) AS team_id
     WHERE club_id = $1 AND user_id = ANY ($2)
     ON CONFLICT DO NOTHING`,
    [clubId, userIds, teamIds],
  );
}

/** Removes the user from the club's teams, except where they are placed as `exceptKind`. */
export async function deletePlacements(client, { clubId, userId, exceptKind = null }) {
  await client.query(
    `DELETE FROM team_members USING teams
     WHERE teams.id = team_id AND club_id = $1 AND user_id = $2 AND kind IS DISTINCT FROM $3`,
    [clubId, userId, exceptKind],
  );
}

export async function changeTeamMembers(client, { clubId, teamId, addUserIds, removeUserIds }) {
  await requireActiveMembers(client, clubId, addUserIds);
  await client.query('DELETE FROM team_members WHERE team_id = $1 AND user_id = ANY ($2)', [
    teamId,
    removeUserIds,
  ]);
  await addPlacements(client, { clubId, userIds: addUserIds, teamIds: [teamId] });
  await requireTeamCapacity(client, clubId);
}
