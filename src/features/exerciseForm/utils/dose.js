const UNIT_PATTERNS = [
  { seconds: 3600, pattern: /^(h|hrs?|hours?|std|stunden?|horas?)$/ },
  { seconds: 60, pattern: /^(m|mins?|minutes?|minuten|minutos?|['’′])$/ },
  { seconds: 1, pattern: /^(s|secs?|seconds?|sek|sekunden?|seg|segundos?|["”″])$/ },
];
const CLOCK_PATTERN = /^(?:(\d+):(?=\d\d:))?(\d+):([0-5]\d)$/;
// At most two decimals, so that "1,200" is refused instead of being read as 1.2.
const TERM_PATTERN = /(\d+(?:[.,]\d{1,2})?)(?!\d)\s*(?:([a-z]+|['’′"”″])\.?)?\s*/g;

/** Returns the whole number in "12" or "12x"; null for blank `text`; NaN for anything else. */
export function parseCount(text) {
  if (text.trim() === '') {
    return null;
  }
  return Number(text.match(/^\s*(\d+)\s*[x×]?\s*$/i)?.[1]);
}

function findUnitSeconds(unit) {
  return UNIT_PATTERNS.find(({ pattern }) => pattern.test(unit))?.seconds ?? NaN;
}

/** A number without a unit takes the unit below the previous one ("1 min 30"), or else minutes. */
function sumTerms(text) {
  let totalSeconds = 0;
  let previousUnitSeconds = Infinity;
  for (const [, amount, unit] of text.matchAll(TERM_PATTERN)) {
    const unitSeconds = unit ? findUnitSeconds(unit) : Math.min(previousUnitSeconds / 60, 60);
    if (!(unitSeconds >= 1 && unitSeconds < previousUnitSeconds)) {
      return NaN;
    }
    totalSeconds += Number(amount.replace(',', '.')) * unitSeconds;
    previousUnitSeconds = unitSeconds;
  }
  return Math.round(totalSeconds);
}

/**
 * Returns the seconds in "12", "1,5 min", "45s", "1 h 15" or "1:30" (minutes and seconds), with
 * units in any of the app's languages; null for blank `text`; NaN for anything else.
 */
export function parseDuration(text) {
  const normalizedText = text.trim().toLowerCase();
  if (normalizedText === '') {
    return null;
  }
  const clockMatch = normalizedText.match(CLOCK_PATTERN);
  if (clockMatch) {
    const [, hours = 0, minutes, seconds] = clockMatch;
    return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  }
  const hasOnlyTerms = normalizedText.replace(TERM_PATTERN, '') === '';
  return hasOnlyTerms ? sumTerms(normalizedText) : NaN;
}

/** `amount` is a result of `parseCount` or `parseDuration`; null is valid, as both are optional. */
export function isValidAmount(amount, maximum) {
  return amount === null || (amount >= 1 && amount <= maximum);
}
