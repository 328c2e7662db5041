/** A date's baseline is taken from the scores of this many preceding dates. */
export const BASELINE_DAY_COUNT = 28;

const MIN_SCORE_COUNT = 8;
const MIN_DROP_IN_POINTS = 10;
const MIN_DROP_IN_STANDARD_DEVIATIONS = 1.5;

/** `scaledVariance` is the sample variance times `count * (count - 1)`, which is an integer. */
function summarizeScores(scores) {
  const count = scores.length;
  const sum = scores.reduce((total, score) => total + score, 0);
  const sumOfSquares = scores.reduce((total, score) => total + score ** 2, 0);
  return { count, sum, scaledVariance: count * sumOfSquares - sum ** 2 };
}

/** Returns `{ mean, standardDeviation }`, or null when there are too few `baselineScores`. */
export function computeBaseline(baselineScores) {
  if (baselineScores.length < MIN_SCORE_COUNT) {
    return null;
  }
  const { count, sum, scaledVariance } = summarizeScores(baselineScores);
  return {
    mean: sum / count,
    standardDeviation: Math.sqrt(scaledVariance / (count * (count - 1))),
  };
}

/**
 * Both comparisons are multiplied out to avoid division and square roots, whose rounding errors
 * would misjudge a `score` that is exactly on a threshold.
 */
export function isBelowBaseline(score, baselineScores) {
  if (baselineScores.length < MIN_SCORE_COUNT) {
    return false;
  }
  const { count, sum, scaledVariance } = summarizeScores(baselineScores);
  const scaledDrop = sum - count * score; // (mean - score) * count
  return (
    scaledDrop >= MIN_DROP_IN_POINTS * count &&
    scaledDrop ** 2 * (count - 1) >= MIN_DROP_IN_STANDARD_DEVIATIONS ** 2 * scaledVariance * count
  );
}
