export const MAX_SCORE = 100;

function getMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns `{ latest, mean, min, max }` of `values` (oldest first), or null without any. */
export function summarizeValues(values) {
  if (values.length === 0) {
    return null;
  }
  return {
    latest: values.at(-1),
    mean: getMean(values),
    min: Math.min(...values),
    max: Math.max(...values),
  };
}

/** Returns mean ± 1 standard deviation as whole scores `[min, max]`, or null without a baseline. */
export function getUsualRange(baseline) {
  if (!baseline) {
    return null;
  }
  const { mean, standardDeviation } = baseline;
  return [
    Math.max(Math.round(mean - standardDeviation), 0),
    Math.min(Math.round(mean + standardDeviation), MAX_SCORE),
  ];
}

/** False without a `baseline`. */
export function isUsualScore(score, baseline) {
  const range = getUsualRange(baseline);
  return range !== null && score >= range[0] && score <= range[1];
}

/** Replaces each of `values` by the mean of the up to `windowSize` values that end with it. */
export function getMovingAverages(values, windowSize) {
  return values.map((_value, index) =>
    getMean(values.slice(Math.max(index + 1 - windowSize, 0), index + 1)),
  );
}
