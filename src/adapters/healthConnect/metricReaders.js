import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

import { parseLocalDate, toLocalDate } from '@/shared/utils/time';

import { loadHealthConnect } from './loadHealthConnect';
import { sumSleepByWakeDate } from './sleepTotals';

const NOON_HOUR = 12;

/** The library parses only UTC instants, also where it aggregates by local date. */
function createTimeRange(startTime, endTime) {
  return {
    operator: 'between',
    startTime: startTime.toISOString(),
    endTime: endTime.toISOString(),
  };
}

function describeInstant(instant) {
  return { measuredAt: new Date(instant).toISOString(), localDate: toLocalDate(instant) };
}

async function readAllRecords(recordType, startTime, endTime) {
  const timeRangeFilter = createTimeRange(startTime, endTime);
  const records = [];
  let pageToken;
  do {
    const page = await loadHealthConnect().readRecords(recordType, { timeRangeFilter, pageToken });
    records.push(...page.records);
    // Android 13 and older end with an empty token instead of none.
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

function createRecordReader(valueField) {
  return async (recordType, startTime, endTime) => {
    const records = await readAllRecords(recordType, startTime, endTime);
    return records.map((record) => ({
      key: record.metadata.id,
      value: Math.round(record[valueField] * 10) / 10,
      ...describeInstant(record.time),
    }));
  };
}

async function readHourlyHeartRates(recordType, startTime, endTime) {
  const groups = await loadHealthConnect().aggregateGroupByDuration({
    recordType,
    timeRangeFilter: createTimeRange(startTime, endTime),
    timeRangeSlicer: { duration: 'HOURS', length: 1 },
  });
  return groups.map((group) => {
    const hour = describeInstant(group.startTime);
    return { key: hour.measuredAt, value: group.result.BPM_AVG, ...hour };
  });
}

/** Only Health Connect's own aggregation counts an hour once that both phone and watch wrote. */
async function readDailyEnergy(recordType, startTime, endTime) {
  const groups = await loadHealthConnect().aggregateGroupByPeriod({
    recordType,
    timeRangeFilter: createTimeRange(startTime, startOfDay(addDays(endTime, 1))),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  return groups.map((group) => {
    // These times are local and have no offset.
    const [localDate] = group.startTime.split('T');
    return {
      key: localDate,
      value: Math.round(group.result.ACTIVE_CALORIES_TOTAL.inKilocalories),
      ...describeInstant(parseLocalDate(localDate)),
    };
  });
}

async function readDailySleep(recordType, startTime, endTime) {
  const previousNoon = setHours(addDays(startTime, -1), NOON_HOUR);
  const sessions = await readAllRecords(recordType, previousNoon, endTime);
  // The dates outside the range are incomplete, and must not replace a whole total.
  return sumSleepByWakeDate(sessions)
    .filter(
      ({ wakeDate }) => wakeDate >= toLocalDate(startTime) && wakeDate <= toLocalDate(endTime),
    )
    .map(({ wakeDate, wakeTime, minutes }) => ({
      key: wakeDate,
      value: minutes,
      measuredAt: wakeTime.toISOString(),
      localDate: wakeDate,
    }));
}

/**
 * By metric type. `readValues(recordType, startTime, endTime)` resolves with
 * `{ key, value, measuredAt, localDate }` items, whose `key` is unique within the type.
 */
export const METRIC_READERS = {
  sleep_minutes: { recordType: 'SleepSession', readValues: readDailySleep },
  resting_hr: { recordType: 'RestingHeartRate', readValues: createRecordReader('beatsPerMinute') },
  heart_rate: { recordType: 'HeartRate', readValues: readHourlyHeartRates },
  active_energy_kcal: { recordType: 'ActiveCaloriesBurned', readValues: readDailyEnergy },
  vo2max: {
    recordType: 'Vo2Max',
    readValues: createRecordReader('vo2MillilitersPerMinuteKilogram'),
  },
};
