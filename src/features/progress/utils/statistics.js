export const MAX_SCORE = 100;

/** Returns `{ latest, mean, min, max }` of `values` (oldest first), or null without any. */
export function summarizeValues(values) {
  if (values.length === 0) {
    return null;
  }
  return {
    latest: values.at(-1),
    mean: values.reduce((sum, value) => sum + value, 0) / values.length,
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
