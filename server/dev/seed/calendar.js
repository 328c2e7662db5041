import { getLocalNoon } from '../../src/features/metrics/localNoon.js';
import { addDays, addMilliseconds, getLocalDate, HOUR_MS } from '../../src/utils/time.js';

const HISTORY_DAY_COUNT = 90;
const LAST_MORNING_HOUR = 10;
const LAST_MINUTE_HOUR = 23 + 59 / 60;

/** The day offsets of the seeded history, oldest first. Today is 0. */
export const HISTORY_DAY_OFFSETS = Array.from(
  { length: HISTORY_DAY_COUNT },
  (_item, index) => index + 1 - HISTORY_DAY_COUNT,
);

/** Returns 0 on a match day. Matches are weekly, and the last one was two days ago. */
export function getDaysSinceMatch(dayOffset) {
  return (((dayOffset + 2) % 7) + 7) % 7;
}

/** Converts a day offset from today and a fractional hour to dates and instants in `timeZone`. */
export function createCalendar(now, timeZone) {
  const today = getLocalDate(now, timeZone);
  const noonsByDayOffset = new Map();

  function getDate(dayOffset) {
    return addDays(today, dayOffset);
  }

  function getInstant(dayOffset, hour) {
    if (!noonsByDayOffset.has(dayOffset)) {
      noonsByDayOffset.set(dayOffset, getLocalNoon(getDate(dayOffset), timeZone));
    }
    return addMilliseconds(noonsByDayOffset.get(dayOffset), (hour - 12) * HOUR_MS);
  }

  /**
   * Like `getInstant`, but never after `now`. When the morning is not over, today's morning hours
   * are scaled into the time since midnight, so that they stay distinct.
   */
  function getPastInstant(dayOffset, hour) {
    const elapsedHours = (now - getInstant(0, 0)) / HOUR_MS;
    const scale = dayOffset === 0 ? Math.min(1, elapsedHours / LAST_MORNING_HOUR) : 1;
    return new Date(Math.min(getInstant(dayOffset, hour * scale), now));
  }

  /** Like `getInstant`, but an hour of today that has passed becomes the last minute of today. */
  function getDeadline(dayOffset, hour) {
    const instant = getInstant(dayOffset, hour);
    return dayOffset === 0 && instant <= now ? getInstant(0, LAST_MINUTE_HOUR) : instant;
  }

  return { now, timeZone, getDate, getInstant, getPastInstant, getDeadline };
}
