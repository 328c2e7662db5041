import { shiftDate } from '@/shared/utils/time';

/** Returns `{ dayCount, startDate, endDate, items }` for the `dayCount` dates that end on `endDate`. */
export function selectPeriod(items, endDate, dayCount) {
  const startDate = shiftDate(endDate, 1 - dayCount);
  return {
    dayCount,
    startDate,
    endDate,
    items: items.filter(({ localDate }) => localDate >= startDate && localDate <= endDate),
  };
}
