/** Returns the last of `checkIns` that has `localDate`, since a later one edits an earlier one. */
export function findCheckIn(checkIns, localDate) {
  return checkIns.filter((checkIn) => checkIn.localDate === localDate).at(-1);
}
