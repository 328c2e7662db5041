import { requireAthlete } from '../../http/access.js';
import { addDays, getLocalDate } from '../../utils/time.js';
import { readTodayRecords, RECENT_DAY_COUNT } from './queries.js';

function listRecentDays(checkInsByDate, lastDate) {
  return Array.from({ length: RECENT_DAY_COUNT }, (_item, index) => {
    const localDate = addDays(lastDate, index + 1 - RECENT_DAY_COUNT);
    return { localDate, status: checkInsByDate.get(localDate)?.status ?? null };
  });
}

export function addTodayRoutes(router, { pool, clock }) {
  router.get('/me/today', async ({ caller, query }, response) => {
    requireAthlete(caller);
    const now = clock.now();
    const localDate = getLocalDate(now, query.tz);
    const { checkIns, streak, tasks, latestMetrics } = await readTodayRecords(pool, {
      athleteId: caller.id,
      localDate,
      now,
    });
    const checkInsByDate = new Map(checkIns.map((checkIn) => [checkIn.localDate, checkIn]));
    response.json({
      localDate,
      checkIn: checkInsByDate.get(localDate) ?? null,
      streak,
      recentDays: listRecentDays(checkInsByDate, localDate),
      tasks,
      latestMetrics,
    });
  });
}
