import { METRIC_TYPES, MINUTES_PER_HOUR, SLEEP_TYPE } from './metricTypes';

// No metric has three decimals, so a separator before exactly three digits groups thousands.
const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}([.,\s'’]\d{3})+$/;
const DECIMAL_NUMBER_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/** Accepts a decimal point or comma, and grouped thousands. Returns NaN for anything else. */
function parseNumber(text) {
  const trimmedText = text.trim();
  if (GROUPED_NUMBER_PATTERN.test(trimmedText)) {
    return Number(trimmedText.replace(/\D/g, ''));
  }
  return DECIMAL_NUMBER_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

function isBlank(text) {
  return text.trim() === '';
}

function parseOptionalNumber(text) {
  return isBlank(text) ? 0 : parseNumber(text);
}

/** `fields` are the typed texts: `hours` and `minutes` for sleep, else `value`. */
export function parseMetricValue(type, { value, hours, minutes }) {
  return type === SLEEP_TYPE
    ? Math.round(parseOptionalNumber(hours) * MINUTES_PER_HOUR + parseOptionalNumber(minutes))
    : parseNumber(value);
}

/** Returns a key of `metrics.errors` when `fields` hold no valid value of `type`. */
export function findValueError(type, fields) {
  const { min, max, hasDecimals } = METRIC_TYPES[type];
  const texts = type === SLEEP_TYPE ? [fields.hours, fields.minutes] : [fields.value];
  const value = parseMetricValue(type, fields);
  if (texts.every(isBlank) || Number.isNaN(value)) {
    return 'notANumber';
  }
  if (value < min || value > max) {
    return 'outOfRange';
  }
  return hasDecimals || Number.isInteger(value) ? undefined : 'notWhole';
}

export function isValidMinutes(text) {
  const minutes = parseOptionalNumber(text);
  return Number.isInteger(minutes) && minutes >= 0 && minutes < MINUTES_PER_HOUR;
}
