import { shiftDate } from '@/shared/utils/time';

/** The last `dayCount` dates of `trends`, as `{ dayCount, startDate, endDate, checkIns }`. */
export function selectPeriod(trends, dayCount) {
  const startDate = shiftDate(trends.localDate, 1 - dayCount);
  return {
    dayCount,
    startDate,
    endDate: trends.localDate,
    checkIns: trends.checkIns.filter(({ localDate }) => localDate >= startDate),
  };
}
