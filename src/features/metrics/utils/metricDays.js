import { subDays } from 'date-fns/subDays';

import { toLocalDate } from '@/shared/utils/time';

/** Returns `{ startDate, endDate, points }` for the `days` of the last `dayCount` dates. */
export function selectPeriod(days, dayCount, now) {
  const startDate = toLocalDate(subDays(now, dayCount - 1));
  const endDate = toLocalDate(now);
  const points = days.filter(({ localDate }) => localDate >= startDate && localDate <= endDate);
  return { startDate, endDate, points };
}

/** `points` must not be empty. */
export function calculateStatistics(points) {
  const values = points.map(({ value }) => value);
  return {
    lowest: Math.min(...values),
    average: values.reduce((sum, value) => sum + value, 0) / values.length,
    highest: Math.max(...values),
  };
}
