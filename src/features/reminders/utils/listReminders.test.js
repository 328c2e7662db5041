import { HOUR_MS } from '@/shared/utils/time';

import { buildAssignment, NOW } from '../../../../test/factories';
import { listReminders } from './listReminders';

const translator = { t: (key) => key, formatTime: String };

function listTestReminders(overrides) {
  const state = { reminderTime: '20:00', checkInDate: null, assignments: [], now: NOW };
  return listReminders({ ...state, ...overrides }, translator);
}

function listTaskDates(deadline) {
  return listTestReminders({ assignments: [buildAssignment({ deadline })] })
    .filter(({ data }) => data.type === 'task')
    .map(({ date }) => date);
}

test.each([
  ['today while the time is ahead', {}, '2027-03-08T20:00+01:00'],
  ['tomorrow once the time has passed', { reminderTime: '07:30' }, '2027-03-09T07:30+01:00'],
  ['tomorrow when today is done', { checkInDate: '2027-03-08' }, '2027-03-09T20:00+01:00'],
])('the next check-in reminder is %s', (_description, overrides, expectedTime) => {
  expect(listTestReminders(overrides)[0].date).toEqual(new Date(expectedTime));
});

test('the check-in reminder keeps its local time across a daylight saving change', () => {
  const reminder = listTestReminders().find(({ identifier }) => identifier.endsWith('2027-03-28'));

  expect(reminder.date).toEqual(new Date('2027-03-28T20:00+02:00'));
});

test('a task is reminded of two hours before its deadline', () => {
  expect(listTaskDates('2027-03-09T17:00:00.000Z')).toEqual([new Date('2027-03-09T15:00Z')]);
});

test.each([
  ['has no deadline', null],
  ['is due within two hours', '2027-03-08T10:00:00.000Z'],
  ['is overdue', '2027-03-07T10:00:00.000Z'],
])('a task that %s has no reminder', (_description, deadline) => {
  expect(listTaskDates(deadline)).toEqual([]);
});

test('of more than 64 reminders, the earliest are kept', () => {
  const assignments = Array.from({ length: 100 }, (_item, index) =>
    buildAssignment({ deadline: new Date(NOW.getTime() + (102 - index) * HOUR_MS).toISOString() }),
  );

  const reminders = listTestReminders({ assignments });

  expect(reminders).toHaveLength(64);
  expect(reminders[0].data.assignmentId).toBe(assignments.at(-1).id);
});

test('a reminder keeps its identifier when its time changes', () => {
  const assignment = buildAssignment({ deadline: '2027-03-09T17:00:00.000Z' });
  const movedAssignment = { ...assignment, deadline: '2027-03-12T17:00:00.000Z' };
  const listIdentifiers = (overrides) =>
    new Set(listTestReminders(overrides).map(({ identifier }) => identifier));

  expect(listIdentifiers({ reminderTime: '21:00', assignments: [movedAssignment] })).toEqual(
    listIdentifiers({ assignments: [assignment] }),
  );
});
