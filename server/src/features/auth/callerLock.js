import { runInTransaction } from '../../db/transaction.js';
import { ApiError } from '../../http/errors.js';
import { lockUser } from './queries.js';

/** Calls `callback(client, user)` in a transaction that holds the lock on the caller's user row. */
export function runWithCallerLock(pool, caller, callback) {
  return runInTransaction(pool, async (client) => {
    const user = await lockUser(client, caller.id);
    if (!user) {
      throw new ApiError('UNAUTHENTICATED');
    }
    return callback(client, user);
  });
}
