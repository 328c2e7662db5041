function getMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns `{ latest, mean, min, max }` of `field` over `items` (oldest first), or null without any. */
export function summarizeField(items, field) {
  if (items.length === 0) {
    return null;
  }
  const values = items.map((item) => item[field]);
  return {
    latest: values.at(-1),
    mean: getMean(values),
    min: Math.min(...values),
    max: Math.max(...values),
  };
}

/** Replaces each of `values` by the mean of the up to `windowSize` values that end with it. */
export function getMovingAverages(values, windowSize) {
  return values.map((_value, index) =>
    getMean(values.slice(Math.max(index + 1 - windowSize, 0), index + 1)),
  );
}
