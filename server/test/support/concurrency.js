import { setTimeout } from 'node:timers/promises';

import { runInTransaction } from '../../src/db/transaction.js';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 10_000;

export async function waitForBlockedQueries(client, expectedCount) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  let blockedCount = 0;
  while (blockedCount < expectedCount) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
    // A transaction otherwise keeps its first view of pg_stat_activity.
    await client.query('SELECT pg_stat_clear_snapshot()');
    const { rowCount } = await client.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    blockedCount = rowCount;
  }
}

/**
 * Forces the requests of `sendRequests()` to overlap: writes to `table` are blocked until
 * `overlapCount` transactions wait on a lock. Returns the result of `sendRequests`.
 */
export async function overlapWrites({ pool }, { table, overlapCount }, sendRequests) {
  let result;
  await runInTransaction(pool, async (client) => {
    await client.query(`LOCK TABLE ${table} IN SHARE MODE`);
    result = sendRequests();
    await waitForBlockedQueries(client, overlapCount);
  });
  return result;
}
