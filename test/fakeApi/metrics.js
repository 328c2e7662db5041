import { METRIC_TYPES } from '../../server/src/features/metrics/metricTypes';
import { buildMetric } from '../metricFactories';

const PAGE_SIZE = 5;

function listNewestFirst(records, type) {
  return records.metrics
    .filter((metric) => metric.type === type)
    .sort(
      (first, second) =>
        second.localDate.localeCompare(first.localDate) ||
        second.measuredAt.localeCompare(first.measuredAt),
    );
}

function toSummary(metrics) {
  const [latest] = metrics;
  const valuesByDate = new Map(
    metrics.toReversed().map(({ localDate, value }) => [localDate, value]),
  );
  const days = Array.from(valuesByDate, ([localDate, value]) => ({ localDate, value }));
  return { type: latest.type, latest, days };
}

export const metricHandlers = {
  getMetricSummaries: ({ records }) => ({
    items: Object.keys(METRIC_TYPES)
      .map((type) => listNewestFirst(records, type))
      .filter((metrics) => metrics.length > 0)
      .map(toSummary),
  }),

  listMetricHistory({ records, pathParams, query }) {
    const metrics = listNewestFirst(records, pathParams.type);
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + PAGE_SIZE;
    const nextCursor = endIndex < metrics.length ? String(endIndex) : undefined;
    return { items: metrics.slice(startIndex, endIndex), nextCursor };
  },

  addManualMetric({ records, body: { operationId, occurredAt, type, value, localDate } }) {
    const metric = buildMetric({
      id: operationId,
      type,
      value,
      localDate,
      measuredAt: occurredAt,
      source: 'manual',
    });
    records.metrics.push(metric);
    return { metric };
  },

  deleteManualMetric({ records, pathParams }) {
    records.metrics = records.metrics.filter(({ id }) => id !== pathParams.id);
  },

  syncMetrics({ records, body: { items } }) {
    const externalIds = new Set(items.map(({ externalId }) => externalId));
    const otherMetrics = records.metrics.filter(({ externalId }) => !externalIds.has(externalId));
    records.metrics = [...otherMetrics, ...items.map((item) => buildMetric(item))];
    return { storedCount: items.length, skippedCount: 0 };
  },
};
