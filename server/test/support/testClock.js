import { addMilliseconds } from '../../src/utils/time.js';

/** A Monday morning. */
export const TEST_START_TIME = '2027-03-08T09:00:00.000Z';

/** A clock that stands still until the test moves it. */
export function createTestClock() {
  let currentTime = new Date(TEST_START_TIME);
  return {
    now: () => currentTime,
    setTime(time) {
      currentTime = new Date(time);
    },
    advanceTime(milliseconds) {
      currentTime = addMilliseconds(currentTime, milliseconds);
    },
  };
}
