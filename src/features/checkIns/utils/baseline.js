/** Returns `{ direction, points }`; `direction` is above, below or equal. */
export function compareWithBaseline(score, baseline) {
  const points = Math.round(Math.abs(score - baseline.mean));
  if (points === 0) {
    return { direction: 'equal', points };
  }
  return { direction: score > baseline.mean ? 'above' : 'below', points };
}
