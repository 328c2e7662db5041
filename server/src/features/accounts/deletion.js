import { runAsNonManager } from '../clubs/clubLocks.js';
import { deleteUser, insertCompletedDeletionRequest } from './queries.js';

export function deleteAccount(pool, caller, now) {
  return runAsNonManager(pool, caller, async (client, user) => {
    await deleteUser(client, user);
    await insertCompletedDeletionRequest(client, user.id, now);
  });
}
