import { ApiError, requireRecord } from '../../http/errors.js';
import { countActiveMembers, findMembership, updateRole } from '../memberships/queries.js';
import { deleteClub } from './queries.js';

/** Both users keep their team placements, because a manager in a team is its coach. */
export async function transferManagerRole(client, manager, membershipId) {
  const successor = requireRecord(await findMembership(client, manager.clubId, membershipId));
  if (successor.role !== 'coach' || successor.state !== 'active') {
    throw new ApiError('INVALID_TRANSITION');
  }
  // The unique index on a club's manager requires this order.
  await updateRole(client, manager.membershipId, 'coach');
  await updateRole(client, successor.id, 'manager');
}

export async function closeClub(client, clubId) {
  if ((await countActiveMembers(client, clubId)) > 1) {
    throw new ApiError('CLUB_NOT_EMPTY');
  }
  await deleteClub(client, clubId);
}
