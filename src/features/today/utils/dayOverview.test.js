import { buildCheckIn } from '../../../../test/checkInFactories';
import { getDayOverview } from './dayOverview';

function buildToday(overrides) {
  const streak = { current: 3, best: 3 };
  return { localDate: '2027-03-08', checkIn: null, streak, recentDays: [], ...overrides };
}

test.each([
  ['holds on its own date', null, '2027-03-08', 3],
  ['holds on the day after a check-in', buildCheckIn(), '2027-03-09', 3],
  ['is unknown on the day after none', null, '2027-03-09', null],
  ['is unknown two days later', buildCheckIn(), '2027-03-10', null],
])('the cached streak %s', (_description, checkIn, deviceDate, expectedCount) => {
  const overview = getDayOverview({ today: buildToday({ checkIn }), checkIns: [], deviceDate });

  expect(overview.streakCount).toBe(expectedCount);
});

test('the date of the server applies when the phone has not reached it', () => {
  const overview = getDayOverview({ today: buildToday(), checkIns: [], deviceDate: '2027-03-07' });

  expect(overview.localDate).toBe('2027-03-08');
});

test('the recent days are seven distinct dates across a daylight saving change', () => {
  const overview = getDayOverview({ today: buildToday(), checkIns: [], deviceDate: '2027-03-31' });

  expect(overview.recentDays.map(({ localDate }) => localDate)).toEqual(
    [25, 26, 27, 28, 29, 30, 31].map((day) => `2027-03-${day}`),
  );
});

test('an unsent edit takes precedence over the sent check-in', () => {
  const pendingCheckIn = { localDate: '2027-03-08', isPending: true };
  const checkIns = [buildCheckIn(), pendingCheckIn];

  const overview = getDayOverview({ today: buildToday(), checkIns, deviceDate: '2027-03-08' });

  expect(overview.checkIn).toBe(pendingCheckIn);
});
