import { createFieldError } from '../../http/errors.js';
import { addMilliseconds, getLocalDate, MINUTE_MS } from '../../utils/time.js';
import { getLocalNoon } from './localNoon.js';
import { isInRange, METRIC_TYPES } from './metricTypes.js';

// A device whose clock is slightly ahead must not lose its newest readings.
const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;
// UTC+14: no device has a later calendar date.
const EASTERNMOST_TIME_ZONE = 'Pacific/Kiritimati';

/** Returns the reading to store for a manual value, or throws a field error. */
export function buildManualReading({ type, value, localDate, tz }, occurredAt) {
  if (!isInRange({ type, value })) {
    throw createFieldError('value', 'OUT_OF_RANGE');
  }
  const entryDate = getLocalDate(occurredAt, tz);
  if (localDate > entryDate) {
    throw createFieldError('localDate', 'IN_FUTURE');
  }
  return {
    type,
    value,
    unit: METRIC_TYPES[type].unit,
    localDate,
    measuredAt: localDate === entryDate ? occurredAt : getLocalNoon(localDate, tz),
    enteredAt: occurredAt,
  };
}

/**
 * Returns `{ readings, skippedCount }` for the `items` of a sync. An item is skipped when it is out
 * of range, in the future, or 0, which is how Health Connect reports a period without data. Of
 * items that share an `externalId`, the last one is kept.
 */
export function selectSyncedReadings(items, now) {
  const maxMeasuredAt = addMilliseconds(now, FUTURE_TOLERANCE_MS);
  const maxLocalDate = getLocalDate(maxMeasuredAt, EASTERNMOST_TIME_ZONE);
  const validReadings = items
    .map(({ externalId, type, value, measuredAt, localDate }) => ({
      externalId,
      type,
      value,
      unit: METRIC_TYPES[type].unit,
      localDate,
      measuredAt: new Date(measuredAt),
    }))
    .filter((reading) => isInRange(reading) && reading.value !== 0)
    .filter((reading) => reading.measuredAt <= maxMeasuredAt && reading.localDate <= maxLocalDate);
  const readingsById = new Map(validReadings.map((reading) => [reading.externalId, reading]));
  return {
    readings: [...readingsById.values()],
    skippedCount: items.length - validReadings.length,
  };
}
