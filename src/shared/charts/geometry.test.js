import { countDaysBetween, createScale, getRoundTicks, splitAtGaps } from './geometry';

test('a daylight saving change does not shorten a range of dates', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

test('a domain of one value maps to the middle of the range', () => {
  expect(createScale([52, 52], [0, 100])(52)).toBe(50);
});

test('a missing day splits the line', () => {
  const points = [0, 1, 3, 5, 6].map((dayIndex) => ({ dayIndex }));

  const runLengths = splitAtGaps(points).map((run) => run.length);

  expect(runLengths).toEqual([2, 1, 2]);
});

test.each([
  { values: [], expectedTicks: [] },
  { values: [0], expectedTicks: [0, 1] },
  { values: [52], expectedTicks: [45, 50, 55, 60] },
  { values: [48.2, 48.5], expectedTicks: [48, 49] },
  { values: [310, 840], expectedTicks: [200, 400, 600, 800, 1000] },
])('the ticks for $values are $expectedTicks', ({ values, expectedTicks }) => {
  expect(getRoundTicks(values)).toEqual(expectedTicks);
});
