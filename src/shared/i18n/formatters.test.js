import { NOW } from '../../../test/factories';
import { createTranslator } from './translator';

const BRITISH_ENGLISH = { languageCode: 'en', languageTag: 'en-GB' };

function createTestTranslator(language, deviceLocale = BRITISH_ENGLISH) {
  return createTranslator({ language, deviceLocales: [deviceLocale] });
}

test.each([
  ['2027-03-07T22:59:00Z', 'yesterday'],
  ['2027-03-07T23:00:00Z', 'today'],
  ['2027-03-09T17:00:00Z', 'tomorrow'],
  ['2027-03-12T17:00:00Z', 'Fri'],
  ['2027-03-15T17:00:00Z', '15 Mar'],
  ['2025-03-15T17:00:00Z', '15 Mar 2025'],
])('%s is named "%s" in Berlin', (instant, expectedText) => {
  expect(createTestTranslator('en').formatDay(instant, NOW)).toBe(expectedText);
});

test("times follow the device's region", () => {
  const { formatTime } = createTestTranslator('en', { languageCode: 'en', languageTag: 'en-US' });

  expect(formatTime('2027-03-08T17:00:00Z')).toMatch(/^6:00\sPM$/);
});

test.each([
  [true, 'en-US', '00:30'],
  [false, 'en-GB', '12:30 AM'],
])(
  'the 24-hour setting %p overrides the region %s',
  (uses24hourClock, languageTag, expectedText) => {
    const deviceLocales = [{ languageCode: 'en', languageTag }];

    const { formatTime } = createTranslator({ deviceLocales, uses24hourClock });

    expect(formatTime('2027-03-07T23:30:00Z')).toBe(expectedText);
  },
);

test('numbers follow the chosen language', () => {
  expect(createTestTranslator('de').formatNumber(48.5)).toBe('48,5');
});

test('an unsupported device language falls back to English', () => {
  const { language } = createTestTranslator(undefined, {
    languageCode: 'fr',
    languageTag: 'fr-FR',
  });

  expect(language).toBe('en');
});

test.each([
  [{ sets: 3, reps: 12 }, '3 × 12'],
  [{ sets: 1 }, '1 set'],
  [{ sets: 2, durationSec: 90 }, '2 sets · 1 min 30 s'],
  [{}, ''],
])('the dose %j reads "%s"', (exercise, expectedText) => {
  expect(createTestTranslator('en').formatDose(exercise)).toBe(expectedText);
});

test('an unknown error code never reaches the user', () => {
  const { describeError } = createTestTranslator('en');

  expect(describeError({ code: 'NEW_CODE' })).toBe(describeError({ code: 'INTERNAL_ERROR' }));
});
