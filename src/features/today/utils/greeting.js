/** Returns a key of `today.greeting`. */
export function getDayPeriod(now) {
  const hour = now.getHours();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

export function getFirstName(displayName) {
  return displayName.split(/\s+/)[0];
}
