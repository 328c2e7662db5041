import { addMilliseconds } from '../../utils/time.js';

function getUtcOffsetMs(instant, timeZone) {
  // The Swedish locale formats as YYYY-MM-DD HH:mm:ss.
  const wallTime = instant.toLocaleString('sv-SE', { timeZone });
  return new Date(`${wallTime.replace(' ', 'T')}Z`) - instant;
}

/** Returns the instant of 12:00 on `localDate` in `timeZone`. */
export function getLocalNoon(localDate, timeZone) {
  const utcNoon = new Date(`${localDate}T12:00:00Z`);
  const estimate = addMilliseconds(utcNoon, -getUtcOffsetMs(utcNoon, timeZone));
  // The offset is read again because daylight saving time can change between the two instants.
  return addMilliseconds(utcNoon, -getUtcOffsetMs(estimate, timeZone));
}
