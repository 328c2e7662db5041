import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function getDeviceTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns the calendar date (YYYY-MM-DD) of `instant` in the device's time zone. */
export function toLocalDate(instant) {
  return lightFormat(new Date(instant), 'yyyy-MM-dd');
}

/** Returns local midnight of `localDate`. `new Date(localDate)` would give midnight in UTC. */
export function parseLocalDate(localDate) {
  const [year, month, day] = localDate.split('-').map(Number);
  return new Date(year, month - 1, day);
}

/** Returns the calendar date `dayCount` days after `localDate`. */
export function shiftDate(localDate, dayCount) {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}
