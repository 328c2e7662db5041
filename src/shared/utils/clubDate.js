import { toLocalDate } from './time';

/** Hermes rejects zones that the phone's zone data lacks; the device's date stands in for those. */
export function getDateInZone(instant, timeZone) {
  try {
    const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
    const [month, day, year] = new Intl.DateTimeFormat('en-US', options).format(instant).split('/');
    return `${year}-${month}-${day}`;
  } catch (error) {
    if (error instanceof RangeError) {
      return toLocalDate(instant);
    }
    throw error;
  }
}

/**
 * Today's date in the club's `timeZone`. The device clock can be wrong, so the server's
 * `responseDate` holds until a midnight has passed between `receivedAt` and `now`.
 */
export function getClubDate({ responseDate, receivedAt, now, timeZone }) {
  const clockDate = getDateInZone(now, timeZone);
  const hasMidnightPassed = getDateInZone(receivedAt, timeZone) < clockDate;
  return hasMidnightPassed && responseDate < clockDate ? clockDate : responseDate;
}
