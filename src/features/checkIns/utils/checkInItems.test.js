import { getAnswerTone } from './checkInItems';

test.each([
  ['soreness', 5, 'red'],
  ['fatigue', 4, 'amber'],
  ['stress', 1, 'green'],
  ['sleepQuality', 1, 'red'],
  ['hydration', 3, 'accent'],
  ['readiness', 4, 'green'],
])('%s rated %i has the tone %s', (item, value, expectedTone) => {
  expect(getAnswerTone(item, value)).toBe(expectedTone);
});
