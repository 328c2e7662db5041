import { lightFormat } from 'date-fns/lightFormat';

import { listDeadlineChoices } from './deadlineChoices';

/** The arguments and the results are in local time. */
function listChoices(deadline, now) {
  return listDeadlineChoices(deadline && new Date(deadline).toISOString(), new Date(now)).map(
    (choice) => lightFormat(choice, 'MM-dd HH:mm'),
  );
}

test('a future deadline moves by a day, three days or a week', () => {
  expect(listChoices('2027-03-10T19:30', '2027-03-08T10:00')).toEqual([
    '03-11 19:30',
    '03-13 19:30',
    '03-17 19:30',
  ]);
});

test('a past deadline moves to the same time today', () => {
  expect(listChoices('2027-02-20T20:00', '2027-03-08T10:00')[0]).toBe('03-08 20:00');
});

test('a time less than an hour away is not offered', () => {
  expect(listChoices('2027-03-07T20:00', '2027-03-08T19:30')[0]).toBe('03-09 20:00');
});

test('a task without a deadline is offered 18:00', () => {
  expect(listChoices(null, '2027-03-08T10:00')[0]).toBe('03-08 18:00');
});

test('the time of day survives a daylight saving change', () => {
  expect(listChoices('2027-03-27T18:00', '2027-03-27T10:00')[0]).toBe('03-28 18:00');
});
