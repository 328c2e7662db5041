import { requireActiveMember, requireAthlete, requireVisibleAthlete } from '../../http/access.js';
import { ApiError, createFieldError, requireRecord } from '../../http/errors.js';
import { createPage, cursorTypes, decodeCursor } from '../../http/paging.js';
import { addDays, getLocalDate } from '../../utils/time.js';
import { applyOperationOnce } from '../operations/operations.js';
import {
  deleteManualMetric,
  findOwnMetric,
  insertManualMetric,
  listDailyValues,
  listLatestMetrics,
  listMetricHistory,
  upsertSyncedMetrics,
} from './queries.js';
import { buildManualReading, selectSyncedReadings } from './readings.js';

const SUMMARY_DAY_COUNT = 90;

function toMetricSummary(latest, dailyValues) {
  const days = dailyValues
    .filter(({ type }) => type === latest.type)
    .map(({ localDate, value }) => ({ localDate, value }));
  return { type: latest.type, latest, days };
}

export function addMetricRoutes(router, { pool, clock }) {
  router.post('/metrics', async ({ caller, body }, response) => {
    requireAthlete(caller);
    const metricKey = { id: body.operationId, athleteId: caller.id };
    await applyOperationOnce(
      { pool, now: clock.now(), userId: caller.id, operation: body },
      async (client, occurredAt) => {
        const isInserted = await insertManualMetric(client, {
          ...metricKey,
          clubId: caller.clubId,
          reading: buildManualReading(body, occurredAt),
        });
        if (!isInserted) {
          throw createFieldError('operationId', 'INVALID');
        }
      },
    );
    response.json({ metric: await findOwnMetric(pool, metricKey) });
  });

  router.post('/metrics/sync', async ({ caller, body }, response) => {
    requireAthlete(caller);
    const { readings, skippedCount } = selectSyncedReadings(body.items, clock.now());
    const { healthSyncEnabled, storedCount } = await upsertSyncedMetrics(pool, {
      athleteId: caller.id,
      clubId: caller.clubId,
      readings,
    });
    if (!healthSyncEnabled) {
      throw new ApiError('HEALTH_SYNC_DISABLED');
    }
    response.json({ storedCount, skippedCount });
  });

  router.delete('/metrics/:id', async ({ caller, params }, response) => {
    requireActiveMember(caller);
    requireRecord(await deleteManualMetric(pool, { id: params.id, athleteId: caller.id }));
    response.sendStatus(204);
  });

  router.get('/athletes/:id/metrics', async ({ caller, params }, response) => {
    const { visibleClubId } = await requireVisibleAthlete(pool, caller, params.id);
    const filter = { visibleClubId, athleteId: params.id };
    const localDate = getLocalDate(clock.now(), caller.clubTimezone);
    const [latestMetrics, dailyValues] = await Promise.all([
      listLatestMetrics(pool, filter),
      listDailyValues(pool, { ...filter, startDate: addDays(localDate, 1 - SUMMARY_DAY_COUNT) }),
    ]);
    response.json({ items: latestMetrics.map((latest) => toMetricSummary(latest, dailyValues)) });
  });

  router.get('/athletes/:id/metrics/:type', async ({ caller, params, query }, response) => {
    const { visibleClubId } = await requireVisibleAthlete(pool, caller, params.id);
    const metrics = await listMetricHistory(pool, {
      visibleClubId,
      athleteId: params.id,
      type: params.type,
      sortKey: decodeCursor(query.cursor, [cursorTypes.timestamp, cursorTypes.uuid]),
      limit: query.limit,
    });
    response.json(createPage(metrics, query.limit, ({ measuredAt, id }) => [measuredAt, id]));
  });
}
