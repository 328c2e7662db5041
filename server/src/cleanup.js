import { deleteExpiredMagicLinks, deleteExpiredRateLimits } from './features/auth/queries.js';
import { deleteExpiredSessions } from './features/auth/sessions.js';
import { deleteExpiredJoinFailures } from './features/clubs/joinLockout.js';
import { deleteExpiredOperations } from './features/operations/operations.js';
import { HOUR_MS } from './utils/time.js';

/** Idempotent, so every process of a deployment may run it. */
export async function deleteExpiredRecords({ pool, clock }) {
  const now = clock.now();
  await deleteExpiredSessions(pool, now);
  await deleteExpiredMagicLinks(pool, now);
  await deleteExpiredRateLimits(pool, now);
  await deleteExpiredJoinFailures(pool, now);
  await deleteExpiredOperations(pool, now);
}

/** Runs `deleteExpiredRecords` now and every hour. Returns a function that stops it. */
export function scheduleCleanup({ pool, clock, logger }) {
  const runCleanup = () =>
    deleteExpiredRecords({ pool, clock }).catch((error) =>
      logger.error({ error }, 'cleanup failed'),
    );
  runCleanup();
  const timer = setInterval(runCleanup, HOUR_MS);
  return () => clearInterval(timer);
}
