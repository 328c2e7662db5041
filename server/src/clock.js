/** Every rule reads the time from a clock, in SQL too, so that tests can pass their own. */
export const systemClock = { now: () => new Date() };
