import { compareWithBaseline } from './baseline';

test.each([
  [79, 71.2, 8, 'above'],
  [33, 66.6, 34, 'below'],
  [71, 71.4, 0, 'equal'],
])('a score of %i against a mean of %d is %i points %s', (score, mean, points, direction) => {
  expect(compareWithBaseline(score, { mean })).toEqual({ direction, points });
});
