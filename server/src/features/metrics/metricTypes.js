/** The unit and the inclusive range of each type, in display order. */
export const METRIC_TYPES = {
  sleep_minutes: { unit: 'min', min: 0, max: 960 },
  resting_hr: { unit: 'bpm', min: 25, max: 120 },
  heart_rate: { unit: 'bpm', min: 25, max: 230 },
  active_energy_kcal: { unit: 'kcal', min: 0, max: 10000 },
  vo2max: { unit: 'ml/kg/min', min: 10, max: 90 },
};

export function isInRange({ type, value }) {
  const { min, max } = METRIC_TYPES[type];
  return value >= min && value <= max;
}
