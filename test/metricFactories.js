import { randomUUID } from 'node:crypto';

import { toLocalDate } from '@/shared/utils/time';

import { METRIC_TYPES } from '../server/src/features/metrics/metricTypes';

const THIS_MORNING = '2027-03-08T06:00:00.000Z';

/** What a HealthSource returns: by default a resting heart rate of this morning. */
export function buildReading({ measuredAt = THIS_MORNING, ...overrides } = {}) {
  return {
    externalId: randomUUID(),
    type: 'resting_hr',
    value: 55,
    measuredAt,
    localDate: toLocalDate(measuredAt),
    ...overrides,
  };
}

/** A reading as the API returns it. */
export function buildMetric(overrides) {
  const reading = buildReading(overrides);
  const { unit } = METRIC_TYPES[reading.type];
  return { id: randomUUID(), unit, source: 'health_connect', ...reading };
}
