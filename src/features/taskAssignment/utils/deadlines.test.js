import { listDeadlinePresets } from './deadlines';

test('the presets are today 20:00 and tomorrow 18:00 in the time zone of the device', () => {
  expect(listDeadlinePresets(new Date('2027-03-08T19:59:00+01:00'))).toEqual([
    '2027-03-08T19:00:00.000Z',
    '2027-03-09T17:00:00.000Z',
  ]);
});

test('a preset that has passed is left out', () => {
  expect(listDeadlinePresets(new Date('2027-03-08T20:00:00+01:00'))).toEqual([
    '2027-03-09T17:00:00.000Z',
  ]);
});

test('tomorrow 18:00 stays 18:00 across a daylight saving change', () => {
  expect(listDeadlinePresets(new Date('2027-03-27T21:00:00+01:00'))).toEqual([
    '2027-03-28T16:00:00.000Z',
  ]);
});
