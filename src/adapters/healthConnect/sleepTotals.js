import { addDays } from 'date-fns/addDays';

import { MINUTE_MS, toLocalDate } from '@/shared/utils/time';

// Awake, out of bed, and awake in bed. The library's SleepStageType lacks the last one.
const AWAKE_STAGES = [1, 3, 7];
const NIGHT_START_HOUR = 20;

/** Returns the union of `records` as disjoint `{ startMs, endMs }` intervals, oldest first. */
function mergeIntervals(records) {
  const intervals = records
    .map(({ startTime, endTime }) => ({
      startMs: Date.parse(startTime),
      endMs: Date.parse(endTime),
    }))
    .sort((first, second) => first.startMs - second.startMs);
  const mergedIntervals = [];
  for (const interval of intervals) {
    const previous = mergedIntervals.at(-1);
    if (previous && interval.startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, interval.endMs);
    } else {
      mergedIntervals.push(interval);
    }
  }
  return mergedIntervals;
}

function getOverlapMs(first, second) {
  return Math.max(Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs), 0);
}

/** Sleep that ends late in the evening is a fragment of the night that ends on the next date. */
function getWakeDate({ endMs }) {
  const endTime = new Date(endMs);
  return toLocalDate(endTime.getHours() >= NIGHT_START_HOUR ? addDays(endTime, 1) : endTime);
}

/**
 * Returns `{ wakeDate, wakeTime, minutes }` per date for SleepSession records. Overlapping sessions
 * count once, and time in an awake stage of any of them does not count.
 */
export function sumSleepByWakeDate(sessions) {
  const stages = sessions.flatMap((session) => session.stages ?? []);
  const awakeIntervals = mergeIntervals(stages.filter(({ stage }) => AWAKE_STAGES.includes(stage)));

  const totalsByDate = new Map();
  for (const interval of mergeIntervals(sessions)) {
    const wakeDate = getWakeDate(interval);
    const awakeMs = awakeIntervals.reduce((sum, awake) => sum + getOverlapMs(awake, interval), 0);
    const earlierAsleepMs = totalsByDate.get(wakeDate)?.asleepMs ?? 0;
    const asleepMs = earlierAsleepMs + interval.endMs - interval.startMs - awakeMs;
    totalsByDate.set(wakeDate, { asleepMs, endMs: interval.endMs });
  }
  return Array.from(totalsByDate, ([wakeDate, { asleepMs, endMs }]) => ({
    wakeDate,
    wakeTime: new Date(endMs),
    minutes: Math.round(asleepMs / MINUTE_MS),
  }));
}
