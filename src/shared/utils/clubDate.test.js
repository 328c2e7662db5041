import { getClubDate } from './clubDate';

function getDateForResponseOfMarch8({ receivedAt, now, timeZone = 'Europe/Berlin' }) {
  return getClubDate({
    responseDate: '2027-03-08',
    receivedAt: new Date(receivedAt),
    now: new Date(now),
    timeZone,
  });
}

test('the date advances at midnight in the club, while the device is still on the day before', () => {
  const clubDate = getDateForResponseOfMarch8({
    receivedAt: '2027-03-08T14:00Z',
    now: '2027-03-08T15:01Z',
    timeZone: 'Asia/Tokyo',
  });

  expect(clubDate).toBe('2027-03-09');
});

test('midnight on the device does not advance the date of a club further west', () => {
  const clubDate = getDateForResponseOfMarch8({
    receivedAt: '2027-03-08T20:00Z',
    now: '2027-03-09T01:00Z',
    timeZone: 'America/New_York',
  });

  expect(clubDate).toBe('2027-03-08');
});

test('a fresh response keeps its date on a device whose clock is already past midnight', () => {
  const clubDate = getDateForResponseOfMarch8({
    receivedAt: '2027-03-08T23:30Z',
    now: '2027-03-08T23:31Z',
  });

  expect(clubDate).toBe('2027-03-08');
});

test('the device’s date stands in for a time zone that the device does not know', () => {
  const clubDate = getDateForResponseOfMarch8({
    receivedAt: '2027-03-08T12:00Z',
    now: '2027-03-09T12:00Z',
    timeZone: 'Europe/Unknown',
  });

  expect(clubDate).toBe('2027-03-09');
});
