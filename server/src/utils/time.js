export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Constructing a DateTimeFormat costs about 50 µs. Keys are lower case because zone names are
// case-insensitive, which bounds the cache by the size of the IANA database.
const dateFormatsByTimeZone = new Map();

function getDateFormat(timeZone) {
  const key = timeZone.toLowerCase();
  if (!dateFormatsByTimeZone.has(key)) {
    // The Swedish locale formats dates as YYYY-MM-DD.
    dateFormatsByTimeZone.set(key, new Intl.DateTimeFormat('sv-SE', { timeZone }));
  }
  return dateFormatsByTimeZone.get(key);
}

export function isValidTimeZone(timeZone) {
  try {
    getDateFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns the calendar date (YYYY-MM-DD) of `instant` in `timeZone`. Computed here and not in SQL,
 * because PostgreSQL can reject legacy zone names that phones still report.
 */
export function getLocalDate(instant, timeZone) {
  return getDateFormat(timeZone).format(instant);
}

export function addMilliseconds(instant, milliseconds) {
  return new Date(instant.getTime() + milliseconds);
}

/** Calendar arithmetic on a YYYY-MM-DD string, unaffected by daylight saving time. */
export function addDays(localDate, dayCount) {
  return addMilliseconds(new Date(localDate), dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}
