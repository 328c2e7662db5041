import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';
import { set } from 'date-fns/set';

import { HOUR_MS } from '@/shared/utils/time';

const DAY_OFFSETS = [0, 1, 3, 7];
const CHOICE_COUNT = 3;
const DEFAULT_HOUR = 18;

/**
 * Returns three Dates, at least an hour after both `deadline` and `now`. They keep the time of day
 * of `deadline`, which may be null.
 */
export function listDeadlineChoices(deadline, now) {
  const currentDeadline = deadline && new Date(deadline);
  const earliestTime = max([now, currentDeadline ?? now]);
  const baseTime = set(earliestTime, {
    hours: currentDeadline?.getHours() ?? DEFAULT_HOUR,
    minutes: currentDeadline?.getMinutes() ?? 0,
    seconds: 0,
    milliseconds: 0,
  });
  return DAY_OFFSETS.map((dayOffset) => addDays(baseTime, dayOffset))
    .filter((choice) => choice - earliestTime >= HOUR_MS)
    .slice(0, CHOICE_COUNT);
}
