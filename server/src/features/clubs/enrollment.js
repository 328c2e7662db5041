import { ApiError } from '../../http/errors.js';
import { runWithCallerLock } from '../auth/callerLock.js';
import { findCurrentMembership, upsertMembership } from '../memberships/queries.js';
import { deletePlacements } from '../teams/placements.js';
import { generateJoinCode, normalizeJoinCode } from './joinCodes.js';
import { findLockoutError, insertJoinFailure } from './joinLockout.js';
import { insertClub, lockClubByJoinCode } from './queries.js';

async function requireEligibleUser(client, user) {
  if (user.displayName === null) {
    throw new ApiError('NAME_REQUIRED');
  }
  if (await findCurrentMembership(client, user.id)) {
    throw new ApiError('ALREADY_MEMBER');
  }
}

/** Returns the id of the new club, which the caller manages. */
export function createClub(pool, caller, { name, country, timezone, now }) {
  return runWithCallerLock(pool, caller, async (client, user) => {
    await requireEligibleUser(client, user);
    const joinCode = await generateJoinCode(client);
    const { id: clubId } = await insertClub(client, { name, country, timezone, joinCode, now });
    await upsertMembership(client, {
      clubId,
      userId: user.id,
      role: 'manager',
      state: 'active',
      now,
    });
    return clubId;
  });
}

/** Returns `{ membership }` or `{ error }`; throwing would roll the recorded failure back. */
async function attemptJoin(client, userId, { code, role, now }) {
  const lockoutError = await findLockoutError(client, userId, now);
  if (lockoutError) {
    return { error: lockoutError };
  }
  const club = await lockClubByJoinCode(client, normalizeJoinCode(code));
  if (!club) {
    await insertJoinFailure(client, userId, now);
    const newLockoutError = await findLockoutError(client, userId, now);
    return { error: newLockoutError ?? new ApiError('JOIN_CODE_NOT_FOUND') };
  }
  const membership = await upsertMembership(client, {
    clubId: club.id,
    userId,
    role,
    state: 'pending',
    now,
  });
  await deletePlacements(client, { clubId: club.id, userId, exceptKind: role });
  return { membership };
}

/** The lock on the caller serialises parallel attempts, so they cannot exceed the lockout's limit. */
export async function joinClub(pool, caller, attempt) {
  const { membership, error } = await runWithCallerLock(pool, caller, async (client, user) => {
    await requireEligibleUser(client, user);
    return attemptJoin(client, user.id, attempt);
  });
  if (error) {
    throw error;
  }
  return membership;
}
