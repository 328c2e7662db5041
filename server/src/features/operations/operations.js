import { queryRow } from '../../db/query.js';
import { runInTransaction } from '../../db/transaction.js';
import { ApiError } from '../../http/errors.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../utils/time.js';

const CLOCK_SKEW_TOLERANCE_MS = 2 * MINUTE_MS;
const MAX_OPERATION_AGE_MS = 30 * DAY_MS;
const ID_RETENTION_MS = 60 * DAY_MS;

/** Corrects `occurredAt` for a wrong device clock, which `sentAt` reveals, and clamps it to `now`. */
function resolveOccurredAt({ occurredAt, sentAt }, now) {
  const skewMs = now - new Date(sentAt);
  const correctionMs = Math.abs(skewMs) > CLOCK_SKEW_TOLERANCE_MS ? skewMs : 0;
  return new Date(Math.min(Date.parse(occurredAt) + correctionMs, now));
}

/**
 * Applies an offline operation at most once. Its id is recorded in the transaction of
 * `apply(client, occurredAt)`, so a refusal records nothing and a concurrent repeat waits.
 *
 * Returns the `occurredAt` at which the operation was judged, for a repeat too. The route then
 * reads and returns the current state.
 */
export function applyOperationOnce({ pool, now, userId, operation }, apply) {
  const occurredAt = resolveOccurredAt(operation, now);
  return runInTransaction(pool, async (client) => {
    const { rowCount } = await client.query(
      `INSERT INTO operations (user_id, id, occurred_at, received_at)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT DO NOTHING`,
      [userId, operation.operationId, occurredAt, now],
    );
    if (rowCount === 0) {
      const firstAttempt = await queryRow(
        client,
        'SELECT occurred_at FROM operations WHERE user_id = $1 AND id = $2',
        [userId, operation.operationId],
      );
      return firstAttempt.occurredAt;
    }
    if (now - occurredAt > MAX_OPERATION_AGE_MS) {
      throw new ApiError('OPERATION_EXPIRED');
    }
    await apply(client, occurredAt);
    return occurredAt;
  });
}

export async function deleteExpiredOperations(db, now) {
  await db.query('DELETE FROM operations WHERE received_at < $1', [
    addMilliseconds(now, -ID_RETENTION_MS),
  ]);
}
