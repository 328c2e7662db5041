import { clamp } from 'date-fns/clamp';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import { METRIC_TYPE_KEYS } from './metricTypes';

const FIRST_SYNC_DAY_COUNT = 30;
// Watches upload late and rewrite records, so each sync reads the last hours again.
const OVERLAP_HOURS = 48;
// Health Connect aggregates at most 5,000 groups, which is 208 days of hourly heart rates.
const MAX_CATCH_UP_DAY_COUNT = 200;

/**
 * `cursor` is the time of the last acknowledged sync, if any. The result is a local midnight, so
 * that a partial day never replaces a whole one.
 */
export function getSyncStartTime(cursor, now) {
  if (!cursor) {
    return startOfDay(subDays(now, FIRST_SYNC_DAY_COUNT - 1));
  }
  const lastSyncTime = clamp(cursor, { start: subDays(now, MAX_CATCH_UP_DAY_COUNT), end: now });
  return startOfDay(subHours(lastSyncTime, OVERLAP_HOURS));
}

/**
 * Uploads each of `types` from its entry in `cursors`, and saves the advanced cursors after each
 * acknowledgement. Returns `{ type, error }` for the types that failed. It ends when `signal` aborts.
 */
export async function syncMetricTypes({
  types,
  cursors,
  healthSource,
  uploadReadings,
  saveCursors,
  signal,
}) {
  const failures = [];
  let currentCursors = cursors;
  for (const type of types) {
    try {
      const now = new Date();
      const readings = await healthSource.readMetrics(type, getSyncStartTime(cursors[type], now));
      await uploadReadings(readings, signal);
      if (signal.aborted) {
        break;
      }
      currentCursors = { ...currentCursors, [type]: now.toISOString() };
      await saveCursors(currentCursors);
    } catch (error) {
      if (signal.aborted) {
        break;
      }
      failures.push({ type, error });
    }
  }
  return failures;
}

/** `access` is the result of HealthSource.getAccess, or null while it is unknown. */
export function getConnectionStatus({ access, isLinked, isSyncEnabled }) {
  if (!access) {
    return null;
  }
  if (!access.isInstalled) {
    return 'notInstalled';
  }
  if (!isLinked) {
    return 'notConnected';
  }
  if (!isSyncEnabled) {
    return 'syncOff';
  }
  if (access.grantedTypes.length === 0) {
    return 'denied';
  }
  return access.grantedTypes.length < METRIC_TYPE_KEYS.length ? 'partial' : 'connected';
}
