/** Every function here expects `client` to hold the lock on the club. */
import { ApiError, requireRecord } from '../../http/errors.js';
import { addPlacements, deletePlacements, requireTeamCapacity } from '../teams/placements.js';
import {
  deleteMembership,
  findMembership,
  listMemberUserIds,
  updateRole,
  updateStates,
} from './queries.js';

const NEXT_STATES = {
  pending: ['active', 'rejected'],
  active: ['deactivated'],
  rejected: ['active'],
  deactivated: ['active'],
};

function requireAllowedTransition(membership, { state, role }) {
  const isStateChange = state !== membership.state;
  if (membership.role === 'manager' && (isStateChange || role !== 'manager')) {
    throw new ApiError('MANAGER_REQUIRED');
  }
  if (isStateChange && !NEXT_STATES[membership.state].includes(state)) {
    throw new ApiError('INVALID_TRANSITION');
  }
}

/** `changes.teamIds` replaces the member's teams. A role change without it clears them. */
export async function changeMembership(client, { clubId, membershipId, changes, now }) {
  const membership = requireRecord(await findMembership(client, clubId, membershipId));
  const { state = membership.state, role = membership.role, teamIds } = changes;
  requireAllowedTransition(membership, { state, role });

  await updateStates(client, [membershipId], state, now);
  await updateRole(client, membershipId, role);
  if (teamIds || role !== membership.role) {
    await deletePlacements(client, { clubId, userId: membership.userId });
  }
  await addPlacements(client, { clubId, userIds: [membership.userId], teamIds: teamIds ?? [] });
  await requireTeamCapacity(client, clubId);
  return findMembership(client, clubId, membershipId);
}

/** Activates all members or none, and adds `teamIds` to the teams that they already have. */
export async function activateMemberships(client, { clubId, membershipIds, teamIds, now }) {
  const userIds = await listMemberUserIds(client, clubId, membershipIds);
  if (userIds.length < membershipIds.length) {
    throw new ApiError('NOT_FOUND');
  }
  await updateStates(client, membershipIds, 'active', now);
  await addPlacements(client, { clubId, userIds, teamIds });
  await requireTeamCapacity(client, clubId);
}

/** The user keeps their check-ins, metrics and completed tasks. */
export async function leaveClub(client, { id, clubId, membershipId }) {
  await deletePlacements(client, { clubId, userId: id });
  await deleteMembership(client, membershipId);
}
