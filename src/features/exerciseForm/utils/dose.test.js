import { createTranslator } from '@/shared/i18n/translator';

import { parseCount, parseDuration } from './dose';

test.each([
  ['12', 720],
  [' 12 MIN ', 720],
  ['12min', 720],
  ['1,5', 90],
  ['1.5 minutes', 90],
  ['45s', 45],
  ['45 Sek.', 45],
  ['30 segundos', 30],
  ['1 min 30 s', 90],
  ['1 min 30', 90],
  ['1h15', 4500],
  ['1:30', 90],
  ['1:05:00', 3900],
  ['10’', 600],
  ['  ', null],
])('the duration %j is %j seconds', (text, expectedSeconds) => {
  expect(parseDuration(text)).toBe(expectedSeconds);
});

test.each(['soon', '-5', '10-15 min', '1,200', '1:75', '5 km', '30 s 1 min', '30 s 5', '1.2.3'])(
  'the duration %j is refused',
  (text) => {
    expect(parseDuration(text)).toBeNaN();
  },
);

test.each(['en', 'de', 'es'])('a duration prefilled in %s parses to the same value', (language) => {
  const { formatDuration } = createTranslator({ language, deviceLocales: [] });

  expect(parseDuration(formatDuration(750))).toBe(750);
});

test.each([
  [' 12 ', 12],
  ['3x', 3],
  ['', null],
  ['8-12', NaN],
  ['2,5', NaN],
  ['3x12', NaN],
])('the count %j is %d', (text, expectedCount) => {
  expect(parseCount(text)).toBe(expectedCount);
});
