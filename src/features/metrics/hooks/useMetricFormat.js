import { useTranslation } from '@/shared/i18n';
import { parseLocalDate } from '@/shared/utils/time';

import { METRIC_TYPES, MINUTES_PER_HOUR, SLEEP_TYPE } from '../utils/metricTypes';

/** Returns the formatters for health metrics in the user's language. */
export function useMetricFormat() {
  const { t, formatNumber, formatDay } = useTranslation();

  function formatSleep(totalMinutes) {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    return minutes === 0
      ? t('metrics.hours', { hours })
      : t('metrics.hoursAndMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
  }

  /** "52", "48.5" or "7 h 42". */
  function formatAmount(type, value) {
    if (type === SLEEP_TYPE) {
      return formatSleep(Math.round(value));
    }
    return formatNumber(METRIC_TYPES[type].hasDecimals ? value : Math.round(value));
  }

  /** Null for sleep, whose amount holds its unit. */
  function getUnit(type) {
    return type === SLEEP_TYPE ? null : t(`metrics.types.${type}.unit`);
  }

  function formatValue(type, value) {
    return [formatAmount(type, value), getUnit(type)].filter(Boolean).join(' ');
  }

  return {
    formatAmount,
    formatValue,
    getUnit,
    formatDate: (localDate, now) => formatDay(parseLocalDate(localDate), now),
    /** The `min` and `max` placeholders of a text that names the range of `type`. */
    getRangeTexts: (type) => ({
      min: formatAmount(type, METRIC_TYPES[type].min),
      max: formatValue(type, METRIC_TYPES[type].max),
    }),
  };
}
