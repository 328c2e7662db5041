import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

import { joinDetails } from '@/shared/utils/text';

const RELATIVE_DAY_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

function is24HourLocale(languageTag) {
  return !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12;
}

/**
 * Formats in the device's time zone. An `instant` is a Date or an ISO timestamp; pass a calendar
 * date through `parseLocalDate` first. Hermes lacks Intl.RelativeTimeFormat and Intl.ListFormat.
 * `uses24hourClock` is the phone's setting; without one, `languageTag` decides.
 */
export function createFormatters(t, languageTag, uses24hourClock) {
  function createDateFormatter(options) {
    const format = new Intl.DateTimeFormat(languageTag, options);
    return (instant) => format.format(new Date(instant));
  }

  // Hermes's Intl ignores the phone's setting, and its `timeStyle` differs between platforms.
  const timePattern = (uses24hourClock ?? is24HourLocale(languageTag)) ? 'HH:mm' : 'h:mm a';
  const formatTime = (instant) => lightFormat(new Date(instant), timePattern);
  const formatWeekday = createDateFormatter({ weekday: 'short' });
  const formatDayAndMonth = createDateFormatter({ day: 'numeric', month: 'short' });
  const formatFullDate = createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' });
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(languageTag, { style: 'percent' });

  /** "yesterday", "today" or "tomorrow" in lower case; a weekday in the coming week; else a date. */
  function formatDay(instant, now) {
    const dayOffset = differenceInCalendarDays(new Date(instant), now);
    if (dayOffset in RELATIVE_DAY_KEYS) {
      return t(`common.days.${RELATIVE_DAY_KEYS[dayOffset]}`);
    }
    if (dayOffset > 0 && dayOffset < 7) {
      return formatWeekday(instant);
    }
    return Math.abs(dayOffset) < 300 ? formatDayAndMonth(instant) : formatFullDate(instant);
  }

  /** "12 min", "45 s" or "1 min 30 s". */
  function formatDuration(durationSec) {
    const minutes = Math.floor(durationSec / 60);
    const seconds = durationSec % 60;
    return [
      minutes > 0 && t('common.minutes', { minutes }),
      seconds > 0 && t('common.seconds', { seconds }),
    ]
      .filter(Boolean)
      .join(' ');
  }

  function formatRepetitions({ sets, reps }) {
    if (sets && reps) {
      return `${sets} × ${reps}`;
    }
    return (
      (sets && t('common.sets', { count: sets })) || (reps && t('common.reps', { count: reps }))
    );
  }

  return {
    formatTime,
    formatDay,
    formatDayAndMonth,
    formatDuration,
    formatWeekdayInitial: createDateFormatter({ weekday: 'narrow' }),
    formatLongDate: createDateFormatter({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatDayAndTime: (instant, now) => `${formatDay(instant, now)} ${formatTime(instant)}`,
    formatNumber: (value) => numberFormat.format(value),
    /** `percent` is a whole percentage, or null for "–". */
    formatPercent: (percent) => (percent === null ? '–' : percentFormat.format(percent / 100)),
    /** "3 × 12", "12 min", both, or an empty string. */
    formatDose: (exercise) =>
      joinDetails(formatRepetitions(exercise), formatDuration(exercise.durationSec ?? 0)),
    formatList: (items) =>
      items.length < 2
        ? items.join('')
        : t('common.list', { head: items.slice(0, -1).join(', '), last: items.at(-1) }),
  };
}
