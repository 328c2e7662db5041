import { findCheckIn } from '@/features/checkIns';
import { shiftDate } from '@/shared/utils/time';

const RECENT_DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

function listRecentDays(today, checkIns, lastDate) {
  return RECENT_DAY_OFFSETS.map((dayOffset) => {
    const localDate = shiftDate(lastDate, dayOffset);
    const day = findCheckIn([...today.recentDays, ...checkIns], localDate);
    return { localDate, status: day?.status ?? null, isPending: Boolean(day?.isPending) };
  });
}

/** The server's streak holds on its own date, and on the next if it includes that date. */
function getStreakCount(today, localDate) {
  const isCurrent =
    today.localDate === localDate || today.checkIn?.localDate === shiftDate(localDate, -1);
  return isCurrent ? today.streak.current : null;
}

/**
 * Returns `{ localDate, checkIn, recentDays, streakCount }` for the current date. The response
 * `today` can be days old or undefined; `checkIns` are those of `useCachedCheckIns`. What only the
 * server can tell is null.
 */
export function getDayOverview({ today, checkIns, deviceDate }) {
  // A phone whose clock is slow reaches midnight after the server.
  const localDate = today && today.localDate > deviceDate ? today.localDate : deviceDate;
  return {
    localDate,
    checkIn: findCheckIn(checkIns, localDate),
    recentDays: today ? listRecentDays(today, checkIns, localDate) : null,
    streakCount: today ? getStreakCount(today, localDate) : null,
  };
}
