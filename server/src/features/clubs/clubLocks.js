/**
 * Every change to a club's memberships and teams holds the lock on the club's row. The caller's
 * role is read again under that lock, because a transfer can commit after authentication.
 */
import { runInTransaction } from '../../db/transaction.js';
import { requireManagedClub } from '../../http/access.js';
import { ApiError } from '../../http/errors.js';
import { runWithCallerLock } from '../auth/callerLock.js';
import { findCurrentMembership } from '../memberships/queries.js';
import { lockClub, lockUserClubs } from './queries.js';

/**
 * Calls `callback(client)` with the caller's club locked, if the caller manages it. The callback
 * must keep to records of `caller.clubId`.
 */
export function runAsManager(pool, caller, callback) {
  requireManagedClub(caller, caller.clubId);
  return runInTransaction(pool, async (client) => {
    await lockClub(client, caller.clubId);
    const membership = await findCurrentMembership(client, caller.id);
    if (membership?.id !== caller.membershipId || membership.role !== 'manager') {
      throw new ApiError('NOT_FOUND');
    }
    return callback(client);
  });
}

/** Calls `callback(client, user)` with the caller and their clubs locked, unless they manage one. */
export function runAsNonManager(pool, caller, callback) {
  return runWithCallerLock(pool, caller, async (client, user) => {
    await lockUserClubs(client, user.id);
    const membership = await findCurrentMembership(client, user.id);
    if (membership?.role === 'manager') {
      throw new ApiError('MANAGER_REQUIRED');
    }
    return callback(client, user);
  });
}
