/** Returns `durationSec` as "9:05". */
export function formatCountdown(durationSec) {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}
