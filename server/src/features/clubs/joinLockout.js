import { queryRows } from '../../db/query.js';
import { ApiError } from '../../http/errors.js';
import { addMilliseconds, MINUTE_MS } from '../../utils/time.js';

const MAX_FAILURE_COUNT = 5;
const FAILURE_WINDOW_MS = 10 * MINUTE_MS;
const LOCKOUT_MS = 10 * MINUTE_MS;

/**
 * Returns a JOIN_LOCKED error while the user is locked out, else null. No failure is recorded
 * during a lockout, so the latest failure is the one that started it.
 */
export async function findLockoutError(db, userId, now) {
  const failures = await queryRows(
    db,
    'SELECT failed_at FROM join_failures WHERE user_id = $1 ORDER BY failed_at DESC LIMIT $2',
    [userId, MAX_FAILURE_COUNT],
  );
  if (failures.length < MAX_FAILURE_COUNT) {
    return null;
  }
  const lastFailedAt = failures[0].failedAt;
  const isWithinWindow = lastFailedAt - failures.at(-1).failedAt < FAILURE_WINDOW_MS;
  const remainingMs = addMilliseconds(lastFailedAt, LOCKOUT_MS) - now;
  return isWithinWindow && remainingMs > 0
    ? new ApiError('JOIN_LOCKED', { retryAfterSec: Math.ceil(remainingMs / 1000) })
    : null;
}

export async function insertJoinFailure(db, userId, now) {
  await db.query('INSERT INTO join_failures (user_id, failed_at) VALUES ($1, $2)', [userId, now]);
}

/** A failure counts until the end of a lockout that starts at the end of its window. */
export async function deleteExpiredJoinFailures(db, now) {
  await db.query('DELETE FROM join_failures WHERE failed_at <= $1', [
    addMilliseconds(now, -(FAILURE_WINDOW_MS + LOCKOUT_MS)),
  ]);
}
