import { getStreak, listCheckIns } from '../checkIns/queries.js';
import { listLatestMetrics } from '../metrics/queries.js';
import { listOpenAssignments } from '../taskAssignments/queries.js';

export const RECENT_DAY_COUNT = 7;

const MAX_TASK_COUNT = 200;

export async function readTodayRecords(pool, { athleteId, localDate, now }) {
  const filter = { visibleClubId: null, athleteId, localDate };
  const [checkIns, streak, tasks, latestMetrics] = await Promise.all([
    listCheckIns(pool, { ...filter, dayCount: RECENT_DAY_COUNT }),
    getStreak(pool, filter),
    listOpenAssignments(pool, { athleteId, now, limit: MAX_TASK_COUNT }),
    listLatestMetrics(pool, filter),
  ]);
  return { checkIns, streak, tasks, latestMetrics };
}
