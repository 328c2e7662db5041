/** A mock of react-native-health-connect 4.1.3, with the paging and aggregation of Android 13. */
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';

import { HOUR_MS, toLocalDate } from '@/shared/utils/time';

const PAGE_SIZE = 1000;

export const SdkAvailabilityStatus = { SDK_AVAILABLE: 3 };

/** The state of the phone, which a test arranges. `records` are by record type. */
export const device = {};

export function resetDevice() {
  Object.assign(device, { sdkStatus: 3, isInitialized: false, permissions: [], records: {} });
}

function requireClient() {
  if (!device.isInitialized) {
    throw new Error('CLIENT_NOT_INITIALIZED');
  }
}

function parseTimeRange({ startTime, endTime }) {
  if (!startTime.endsWith('Z') || !endTime.endsWith('Z')) {
    throw new Error(`startTime ${startTime} and endTime ${endTime} must be UTC instants`);
  }
  return { startMs: Date.parse(startTime), endMs: Date.parse(endTime) };
}

function selectRecords(recordType, timeRangeFilter) {
  requireClient();
  const { startMs, endMs } = parseTimeRange(timeRangeFilter);
  return (device.records[recordType] ?? []).filter((record) => {
    const timeMs = Date.parse(record.time ?? record.startTime);
    return timeMs >= startMs && timeMs < endMs;
  });
}

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export const getSdkStatus = async () => device.sdkStatus;

export const initialize = jest.fn(async () => {
  device.isInitialized = true;
  return true;
});

export async function getGrantedPermissions() {
  requireClient();
  return device.permissions;
}

export async function requestPermission(permissions) {
  requireClient();
  device.permissions = permissions;
  return permissions;
}

export const readRecords = jest.fn(async (recordType, { timeRangeFilter, pageToken }) => {
  const records = selectRecords(recordType, timeRangeFilter);
  const startIndex = Number(pageToken ?? 0);
  const endIndex = startIndex + PAGE_SIZE;
  return {
    records: records.slice(startIndex, endIndex),
    pageToken: endIndex < records.length ? String(endIndex) : '',
  };
});

/** Hourly heart rates. An hour without samples is 0. */
export async function aggregateGroupByDuration({ recordType, timeRangeFilter }) {
  const { startMs, endMs } = parseTimeRange(timeRangeFilter);
  const ratesByHour = Array.from({ length: Math.ceil((endMs - startMs) / HOUR_MS) }, () => []);
  for (const sample of selectRecords(recordType, timeRangeFilter).flatMap(
    ({ samples }) => samples,
  )) {
    const hourIndex = Math.floor((Date.parse(sample.time) - startMs) / HOUR_MS);
    ratesByHour[hourIndex]?.push(sample.beatsPerMinute);
  }
  return ratesByHour.map((rates, hourIndex) => ({
    startTime: new Date(startMs + hourIndex * HOUR_MS).toISOString().replace('.000', ''),
    result: { BPM_AVG: Math.round(sumValues(rates) / rates.length) || 0 },
  }));
}

/** Daily active energy. Of records with the same start one counts, and a day without any is 0. */
export async function aggregateGroupByPeriod({ recordType, timeRangeFilter }) {
  const { startMs, endMs } = parseTimeRange(timeRangeFilter);
  const records = selectRecords(recordType, timeRangeFilter);
  const distinctRecords = [
    ...new Map(records.map((record) => [record.startTime, record])).values(),
  ];
  return eachDayOfInterval({ start: startMs, end: endMs - 1 }).map((day) => {
    const inKilocalories = sumValues(
      distinctRecords
        .filter(({ startTime }) => toLocalDate(startTime) === toLocalDate(day))
        .map(({ energy }) => energy.inKilocalories),
    );
    return {
      startTime: `${toLocalDate(day)}T00:00`,
      result: { ACTIVE_CALORIES_TOTAL: { inKilocalories, inCalories: inKilocalories * 1000 } },
    };
  });
}
