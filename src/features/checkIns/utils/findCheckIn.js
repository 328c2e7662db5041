/** Returns the check-in that counts for `localDate`: the last one of `useCachedCheckIns`, if any. */
export function findCheckIn(checkIns, localDate) {
  return checkIns.filter((checkIn) => checkIn.localDate === localDate).at(-1);
}
