export const MAX_SCORE = 100;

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
