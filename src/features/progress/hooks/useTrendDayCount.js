import { useState } from 'react';

import { DEFAULT_DAY_COUNT, selectPeriod } from '@/shared/charts';

const WEEK_DAY_COUNT = 7;

/** A first week of check-ins would fill only a corner of the default chart. */
function isFirstWeek({ checkIns, localDate }) {
  const weekCount = selectPeriod(checkIns, localDate, WEEK_DAY_COUNT).items.length;
  return weekCount > 0 && weekCount === checkIns.length;
}

/** `[dayCount, setDayCount]` of the period on screen. `trends` is undefined while it loads. */
export function useTrendDayCount(trends) {
  const [chosenDayCount, setDayCount] = useState(null);
  const defaultDayCount = trends && isFirstWeek(trends) ? WEEK_DAY_COUNT : DEFAULT_DAY_COUNT;
  return [chosenDayCount ?? defaultDayCount, setDayCount];
}
