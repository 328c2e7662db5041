import { queryRow, queryRows } from '../../db/query.js';
import { IS_VISIBLE } from '../checkIns/queries.js';
import { METRIC_TYPES } from './metricTypes.js';

const METRIC_COLUMNS = 'id, type, value, unit, measured_at, local_date, source';

// Orders the readings of a date: the last manual value first, then the latest synced one. Heart
// rate varies through the day, so a manual value does not outrank a later synced one.
const READING_PRECEDENCE = `CASE WHEN type <> 'heart_rate' THEN entered_at END DESC NULLS LAST,
  measured_at DESC, entered_at DESC NULLS LAST, id DESC`;

/** Returns false when another record has `id`. */
export async function insertManualMetric(db, { id, athleteId, clubId, reading }) {
  const { type, value, unit, measuredAt, localDate, enteredAt } = reading;
  const { rowCount } = await db.query(
    `INSERT INTO health_metrics
       (id, athlete_id, club_id, type, value, unit, measured_at, local_date, entered_at, source)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, 'manual')
     ON CONFLICT (id) DO NOTHING`,
    [id, athleteId, clubId, type, value, unit, measuredAt, localDate, enteredAt],
  );
  return rowCount === 1;
}

export function findOwnMetric(db, { id, athleteId }) {
  return queryRow(
    db,
    `SELECT ${METRIC_COLUMNS} FROM health_metrics WHERE id = $1 AND athlete_id = $2`,
    [id, athleteId],
  );
}

/** Returns null when the athlete has no manual value with this `id`. */
export function deleteManualMetric(db, { id, athleteId }) {
  return queryRow(
    db,
    `DELETE FROM health_metrics WHERE id = $1 AND athlete_id = $2 AND source = 'manual'
     RETURNING id`,
    [id, athleteId],
  );
}

/**
 * Returns `{ healthSyncEnabled, storedCount }`. Stores nothing when the athlete's sync is off. A
 * corrected reading keeps its `club_id`, so that a later club's coaches cannot read it.
 */
export function upsertSyncedMetrics(db, { athleteId, clubId, readings }) {
  return queryRow(
    db,
    `WITH athlete AS (
       SELECT id, health_sync_enabled FROM users WHERE id = $1
     ), stored AS (
       INSERT INTO health_metrics AS existing
         (athlete_id, club_id, external_id, type, value, unit, measured_at, local_date, source)
       SELECT athlete.id, $2, readings.*, 'health_connect'
       FROM athlete, json_to_recordset($3) AS readings (
         "externalId" text, type text, value numeric, unit text,
         "measuredAt" timestamptz, "localDate" date
       )
       WHERE athlete.health_sync_enabled
       -- A fixed lock order prevents a deadlock between concurrent syncs.
       ORDER BY "externalId"
       ON CONFLICT (athlete_id, external_id) DO UPDATE SET
         type = excluded.type, value = excluded.value, unit = excluded.unit,
         measured_at = excluded.measured_at, local_date = excluded.local_date
       WHERE (existing.type, existing.value, existing.measured_at, existing.local_date)
         <> (excluded.type, excluded.value, excluded.measured_at, excluded.local_date)
       RETURNING id
     )
     SELECT health_sync_enabled, (SELECT count(*) FROM stored) AS stored_count FROM athlete`,
    [athleteId, clubId, JSON.stringify(readings)],
  );
}

/** Returns the latest reading of each type that has one, in display order. */
export function listLatestMetrics(db, { visibleClubId, athleteId }) {
  return queryRows(
    db,
    `SELECT latest.*
     FROM unnest($3::text[]) WITH ORDINALITY AS types (name, position)
     CROSS JOIN LATERAL (
       SELECT ${METRIC_COLUMNS} FROM health_metrics
       WHERE athlete_id = $2 AND type = types.name AND ${IS_VISIBLE}
       ORDER BY local_date DESC, ${READING_PRECEDENCE}
       LIMIT 1
     ) latest
     ORDER BY types.position`,
    [visibleClubId, athleteId, Object.keys(METRIC_TYPES)],
  );
}

/** Returns one `{ type, localDate, value }` per type and date from `startDate`, oldest first. */
export function listDailyValues(db, { visibleClubId, athleteId, startDate }) {
  return queryRows(
    db,
    `SELECT type, local_date,
       CASE WHEN type = 'heart_rate' THEN round(avg(value), 1)
         ELSE (array_agg(value ORDER BY ${READING_PRECEDENCE}))[1]
       END AS value
     FROM health_metrics
     WHERE athlete_id = $2 AND type = ANY ($3) AND local_date >= $4 AND ${IS_VISIBLE}
     GROUP BY type, local_date
     ORDER BY local_date`,
    [visibleClubId, athleteId, Object.keys(METRIC_TYPES), startDate],
  );
}

/** Returns up to `limit + 1` readings after `sortKey` (`[measuredAt, id]`), newest first. */
export function listMetricHistory(db, { visibleClubId, athleteId, type, sortKey, limit }) {
  return queryRows(
    db,
    `SELECT ${METRIC_COLUMNS} FROM health_metrics
     WHERE athlete_id = $2 AND type = $3 AND ${IS_VISIBLE}
       AND ($4::timestamptz IS NULL OR (measured_at, id) < ($4, $5::uuid))
     ORDER BY measured_at DESC, id DESC
     LIMIT $6`,
    [visibleClubId, athleteId, type, ...sortKey, limit + 1],
  );
}
