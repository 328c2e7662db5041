/** The keys of the six answers, in form order. */
export const CHECK_IN_ITEMS = [
  'soreness',
  'fatigue',
  'stress',
  'sleepQuality',
  'hydration',
  'readiness',
];

export const RATINGS = [1, 2, 3, 4, 5];

const INVERTED_ITEMS = ['soreness', 'fatigue', 'stress'];
const TONES_FROM_WORST = ['red', 'amber', 'accent', 'green', 'green'];

/** Returns the key of `tones` for the rating `value` of `item`. */
export function getAnswerTone(item, value) {
  const index = INVERTED_ITEMS.includes(item) ? RATINGS.length - value : value - 1;
  return TONES_FROM_WORST[index];
}
