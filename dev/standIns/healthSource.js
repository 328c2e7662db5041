import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';

import { DAY_MS, HOUR_MS, toLocalDate } from '@/shared/utils/time';

import { getPreviewSetting } from '../previewSettings';

/** A value is `usualValue` ± `spread`, measured at each of `hours`. */
const SAMPLE_PATTERNS = {
  sleep_minutes: { usualValue: 455, spread: 50, hours: [6.5] },
  resting_hr: { usualValue: 53, spread: 3, hours: [6.75] },
  heart_rate: { usualValue: 74, spread: 14, hours: [7, 10, 13, 16, 19, 22] },
  active_energy_kcal: { usualValue: 620, spread: 280, hours: [23] },
  vo2max: { usualValue: 49, spread: 0.6, hours: [20], decimalCount: 1 },
};

const GRANTED_TYPES_BY_SETTING = {
  granted: Object.keys(SAMPLE_PATTERNS),
  partial: ['sleep_minutes', 'resting_hr'],
};

const setting = getPreviewSetting('health', 'granted');

/**
 * The value depends only on the time, so that a second sync changes nothing. The id has the form
 * of the demo club's readings, so that a sync replaces those instead of doubling them.
 */
function buildReading(type, day, hour) {
  const time = new Date(day.getTime() + hour * HOUR_MS);
  const { usualValue, spread, decimalCount = 0 } = SAMPLE_PATTERNS[type];
  const dayNumber = time.getTime() / DAY_MS;
  const variation = (Math.sin(dayNumber * 0.9) + Math.sin(dayNumber * 14.7)) / 2;
  return {
    externalId: `demo:${type}:${toLocalDate(day)}:${hour}`,
    type,
    value: Number((usualValue + spread * variation).toFixed(decimalCount)),
    measuredAt: time.toISOString(),
    localDate: toLocalDate(time),
  };
}

/** The `health` setting is granted, partial, denied, notInstalled or unsupported. */
export const healthSource = {
  isSupported: setting !== 'unsupported',
  installUrl: 'about:blank',
  getAccess: async () => ({
    isInstalled: setting !== 'notInstalled',
    grantedTypes: GRANTED_TYPES_BY_SETTING[setting] ?? [],
  }),
  async requestAccess() {
    console.info('Stand-in: the phone would ask for the Health Connect permissions.');
  },
  openSettings() {
    console.info('Stand-in: the phone would open the Health Connect settings.');
  },
  async readMetrics(type, startTime) {
    const now = new Date();
    const { hours } = SAMPLE_PATTERNS[type];
    return eachDayOfInterval({ start: startTime, end: now })
      .flatMap((day) => hours.map((hour) => buildReading(type, day, hour)))
      .filter(({ measuredAt }) => new Date(measuredAt) <= now);
  },
};
