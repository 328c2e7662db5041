/** The limits of server/openapi.yaml, so that forms can name them. A test keeps the two equal. */
export const INPUT_LIMITS = {
  name: 80,
  note: 280,
  title: 120,
  description: 2000,
  step: 300,
  stepCount: 30,
  sets: 99,
  reps: 999,
  durationSec: 36000,
  passwordMin: 8,
  passwordMax: 128,
};
