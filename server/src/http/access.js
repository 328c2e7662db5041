/**
 * The access checks of every club route. A caller without an active membership gets
 * MEMBERSHIP_INACTIVE; a record that the caller may not see, NOT_FOUND; and a route that names no
 * record and is not meant for the caller's role, FORBIDDEN.
 */
import { queryRow } from '../db/query.js';
import { ApiError, requireRecord } from './errors.js';

export function requireActiveMember(caller) {
  if (caller.membershipState !== 'active') {
    throw new ApiError('MEMBERSHIP_INACTIVE');
  }
}

function requireAccess(caller, isAllowed, errorCode) {
  requireActiveMember(caller);
  if (!isAllowed) {
    throw new ApiError(errorCode);
  }
}

export function requireAthlete(caller) {
  requireAccess(caller, caller.role === 'athlete', 'FORBIDDEN');
}

/** A manager who is placed in a team counts as a coach. */
export function requireCoach(caller) {
  requireAccess(caller, caller.role === 'coach' || caller.coachedTeamIds.length > 0, 'FORBIDDEN');
}

export function requireManager(caller) {
  requireAccess(caller, caller.role === 'manager', 'FORBIDDEN');
}

/** `clubId` is that of the requested record, and undefined when the record does not exist. */
export function requireManagedClub(caller, clubId) {
  requireAccess(caller, caller.role === 'manager' && caller.clubId === clubId, 'NOT_FOUND');
}

/** `teamId` is that of the requested record, and undefined when the record does not exist. */
export function requireCoachedTeam(caller, teamId) {
  requireAccess(caller, caller.coachedTeamIds.includes(teamId), 'NOT_FOUND');
}

/**
 * Admits the athlete and the coaches of the athlete's teams.
 *
 * Returns `{ id, displayName, sport, teamIds, visibleClubId }`. `teamIds` are the athlete's teams
 * that the caller coaches. Queries must keep to records of `visibleClubId`, unless it is null:
 * athletes see their own records from every club.
 */
export async function requireVisibleAthlete(db, caller, athleteId) {
  requireActiveMember(caller);
  if (caller.role === 'athlete' && caller.id === athleteId) {
    const { id, displayName, sport } = caller;
    return { id, displayName, sport, teamIds: [], visibleClubId: null };
  }
  const athlete = await queryRow(
    db,
    `SELECT users.id, users.display_name, users.sport, array_agg(members.team_id) AS team_ids
     FROM active_team_members members
     JOIN users ON users.id = members.user_id
     WHERE members.user_id = $1 AND members.kind = 'athlete' AND members.team_id = ANY ($2)
     GROUP BY users.id`,
    [athleteId, caller.coachedTeamIds],
  );
  return { ...requireRecord(athlete), visibleClubId: caller.clubId };
}
