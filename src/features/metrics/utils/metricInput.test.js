import { METRIC_TYPES as SERVER_METRIC_TYPES } from '../../../../server/src/features/metrics/metricTypes';
import { findValueError, isValidMinutes, parseMetricValue } from './metricInput';
import { METRIC_TYPES } from './metricTypes';

function listRanges(metricTypes) {
  return Object.entries(metricTypes).map(([type, { min, max }]) => ({ type, min, max }));
}

/** The fields in which a user would type `value`, for any type. */
function buildFields(value) {
  return {
    value: String(value),
    hours: String(Math.floor(value / 60)),
    minutes: String(value % 60),
  };
}

test('the types, their order and their ranges equal the server’s', () => {
  expect(listRanges(METRIC_TYPES)).toEqual(listRanges(SERVER_METRIC_TYPES));
});

describe.each(listRanges(METRIC_TYPES))('$type', ({ type, min, max }) => {
  test.each([min, max])('accepts the end %i of its range', (value) => {
    expect(findValueError(type, buildFields(value))).toBeUndefined();
  });

  test.each([min - 1, max + 1])('refuses %i, one past its range', (value) => {
    expect(findValueError(type, buildFields(value))).toBe('outOfRange');
  });
});

test.each(['1,200', '1.200', '1 200', '1’200', '1200'])('%s kcal is 1200', (value) => {
  expect(parseMetricValue('active_energy_kcal', { value })).toBe(1200);
});

test.each(['1,2', '1,20', '0,500'])('%s kcal is refused as a fraction', (value) => {
  expect(findValueError('active_energy_kcal', { value })).toBe('notWhole');
});

test.each(['', ' ', 'abc', '4e1', '0x30', '4 8', '48,5,1'])('"%s" is not a number', (value) => {
  expect(findValueError('vo2max', { value })).toBe('notANumber');
});

test.each([
  { hours: '7', minutes: '42', expectedValue: 462 },
  { hours: '8', minutes: '', expectedValue: 480 },
  { hours: '', minutes: '45', expectedValue: 45 },
  { hours: '7,5', minutes: '', expectedValue: 450 },
])('"$hours" h "$minutes" min of sleep is $expectedValue', ({ expectedValue, ...fields }) => {
  expect(parseMetricValue('sleep_minutes', fields)).toBe(expectedValue);
});

test('blank sleep fields are not 0 minutes', () => {
  expect(findValueError('sleep_minutes', { hours: '', minutes: '' })).toBe('notANumber');
});

test.each(['60', '-1', '1,5', 'x'])('"%s" is refused as minutes', (text) => {
  expect(isValidMinutes(text)).toBe(false);
});
