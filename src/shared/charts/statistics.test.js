import { getMovingAverages } from './statistics';

test('a moving average starts with the values that exist', () => {
  expect(getMovingAverages([1, 3, 5, 1], 3)).toEqual([1, 2, 3, 3]);
});
