const ITEMS_IN_FORM_ORDER = [
  'soreness',
  'fatigue',
  'stress',
  'sleepQuality',
  'hydration',
  'readiness',
];
const INVERTED_ITEMS = new Set(['soreness', 'fatigue', 'stress']);
const MIN_GREEN_SCORE = 70;
const MIN_AMBER_SCORE = 45;

/** Returns the answers in form order, on a scale where 1 is worst and 5 is best. */
function getAdjustedValues(answers) {
  return ITEMS_IN_FORM_ORDER.map((item) =>
    INVERTED_ITEMS.has(item) ? 6 - answers[item] : answers[item],
  );
}

function getStatus(score, adjustedValues) {
  if (score < MIN_AMBER_SCORE) {
    return 'red';
  }
  return score < MIN_GREEN_SCORE || adjustedValues.includes(1) ? 'amber' : 'green';
}

/** Returns `{ score, status }` for the six `answers`. */
export function scoreAnswers(answers) {
  const adjustedValues = getAdjustedValues(answers);
  const adjustedSum = adjustedValues.reduce((sum, value) => sum + value);
  const score = Math.round(((adjustedSum - 6) * 100) / 24);
  return { score, status: getStatus(score, adjustedValues) };
}

/** Returns the item with the lowest adjusted value, the first of a tie; null for a green check-in. */
export function getFlaggedItem(checkIn) {
  if (checkIn.status === 'green') {
    return null;
  }
  const adjustedValues = getAdjustedValues(checkIn);
  return ITEMS_IN_FORM_ORDER[adjustedValues.indexOf(Math.min(...adjustedValues))];
}
