import { getUsualRange } from './usualRange';

test('the usual range is one standard deviation around the mean, in whole scores', () => {
  expect(getUsualRange({ mean: 67.2, standardDeviation: 8.9 })).toEqual([58, 76]);
});

test('the usual range ends at the highest score', () => {
  expect(getUsualRange({ mean: 96, standardDeviation: 9 })).toEqual([87, 100]);
});

test('the usual range starts at the lowest score', () => {
  expect(getUsualRange({ mean: 4, standardDeviation: 9 })).toEqual([0, 13]);
});
