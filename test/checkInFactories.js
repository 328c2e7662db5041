/** A green check-in, made at 07:42 on the day of NOW. */
export function buildCheckIn(overrides) {
  return {
    localDate: '2027-03-08',
    soreness: 2,
    fatigue: 2,
    stress: 2,
    sleepQuality: 4,
    hydration: 4,
    readiness: 4,
    note: null,
    score: 75,
    status: 'green',
    flaggedItem: null,
    baseline: null,
    isBelowBaseline: false,
    submittedAt: '2027-03-08T06:42:00.000Z',
    ...overrides,
  };
}
