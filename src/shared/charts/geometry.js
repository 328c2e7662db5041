import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { parseLocalDate } from '@/shared/utils/time';

const TARGET_INTERVAL_COUNT = 3;
const STEP_FACTORS = [1, 2, 5, 10];

export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

export function getExtent(values) {
  return [Math.min(...values), Math.max(...values)];
}

/** Maps `domain` linearly onto `range`. A domain of one value maps to the middle of the range. */
export function createScale([domainStart, domainEnd], [rangeStart, rangeEnd]) {
  return (value) => {
    const fraction =
      domainStart === domainEnd ? 0.5 : (value - domainStart) / (domainEnd - domainStart);
    return rangeStart + fraction * (rangeEnd - rangeStart);
  };
}

/** Returns evenly spaced whole numbers that enclose `values`, which are never negative. */
export function getRoundTicks(values) {
  if (values.length === 0) {
    return [];
  }
  const [min, max] = getExtent(values);
  const minStep = Math.max((max - min || max / 5) / TARGET_INTERVAL_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * STEP_FACTORS.find((factor) => factor * magnitude >= minStep);
  const marginCount = min === max ? 1 : 0;
  const firstIndex = Math.max(Math.floor(min / step) - marginCount, 0);
  const lastIndex = Math.ceil(max / step) + marginCount;
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_item, index) => (firstIndex + index) * step,
  );
}

/** Adds `dayIndex` (days since `startDate`) and the coordinates `x` and `y` to each point. */
export function projectPoints(points, { startDate, scaleX, scaleY }) {
  return points.map((point) => {
    const dayIndex = countDaysBetween(startDate, point.localDate);
    return { ...point, dayIndex, x: scaleX(dayIndex), y: scaleY(point.value) };
  });
}

/** Splits projected points into runs of consecutive days. */
export function splitAtGaps(points) {
  const runs = [];
  for (const point of points) {
    const currentRun = runs.at(-1);
    if (currentRun?.at(-1).dayIndex === point.dayIndex - 1) {
      currentRun.push(point);
    } else {
      runs.push([point]);
    }
  }
  return runs;
}

export function buildLinePath(points) {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

/** `points` must not be empty. */
export function findNearestPoint(points, x) {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
}
