import { queryRows } from '../../db/query.js';
import { CHECK_IN_COLUMNS, IS_VISIBLE, toCheckIn } from '../checkIns/queries.js';

/**
 * Returns the team's active athletes, each with the `latestCheckIn` up to `localDate`, or null.
 * Per athlete it reads one check-in and its baseline scores, however long the history is.
 */
export async function listTeamAthletes(db, { visibleClubId, teamId, localDate }) {
  const rows = await queryRows(
    db,
    `SELECT users.id AS athlete_id, users.display_name, latest.*
     FROM active_team_members members
     JOIN users ON users.id = members.user_id
     LEFT JOIN LATERAL (
       SELECT ${CHECK_IN_COLUMNS} FROM check_ins
       WHERE athlete_id = members.user_id AND ${IS_VISIBLE} AND local_date <= $3
       ORDER BY local_date DESC
       LIMIT 1
     ) latest ON true
     WHERE members.team_id = $2 AND members.kind = 'athlete'`,
    [visibleClubId, teamId, localDate],
  );
  return rows.map(({ athleteId, displayName, ...checkInRow }) => ({
    athleteId,
    displayName,
    latestCheckIn: checkInRow.localDate ? toCheckIn(checkInRow) : null,
  }));
}
