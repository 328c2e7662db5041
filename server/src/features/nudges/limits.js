import { getLocalDate, HOUR_MS } from '../../utils/time.js';

const COOLDOWN_MS = HOUR_MS;
const MAX_NUDGES_PER_DAY = 5;

/** Returns why `recipient` may not be nudged at `now`, or null. A day is a date in `timeZone`. */
export function getSkipReason({ lastNudgedAt, recentNudgeTimes }, now, timeZone) {
  if (lastNudgedAt && now - lastNudgedAt < COOLDOWN_MS) {
    return 'cooldown';
  }
  const today = getLocalDate(now, timeZone);
  const todayTimes = recentNudgeTimes.filter((time) => getLocalDate(time, timeZone) === today);
  return todayTimes.length >= MAX_NUDGES_PER_DAY ? 'daily_limit' : null;
}
