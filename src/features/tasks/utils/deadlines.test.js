import { buildAssignment, NOW } from '../../../../test/factories';
import { getDeadlineGroup, selectTodayTasks } from './deadlines';

test.each([
  ['2027-03-08T08:59:59.999Z', 'overdue'],
  ['2027-03-08T09:00:00.000Z', 'today'],
  ['2027-03-08T22:59:00.000Z', 'today'],
  ['2027-03-08T23:00:00.000Z', 'upcoming'],
  [null, 'noDeadline'],
])('at 10:00 in Berlin, deadline %s is in group %s', (deadline, expectedGroup) => {
  expect(getDeadlineGroup(buildAssignment({ deadline }), NOW)).toBe(expectedGroup);
});

test('a task that the server calls overdue is overdue on a phone whose clock is behind', () => {
  const assignment = buildAssignment({ state: 'overdue_open', deadline: '2027-03-08T09:05:00Z' });

  expect(getDeadlineGroup(assignment, NOW)).toBe('overdue');
});

test('Today shows only what is overdue or due today', () => {
  const assignments = ['2027-03-07T17:00:00Z', '2027-03-08T17:00:00Z', '2027-03-09T17:00:00Z'].map(
    (deadline) => buildAssignment({ deadline }),
  );

  expect(selectTodayTasks(assignments, NOW)).toEqual(assignments.slice(0, 2));
});

test('Today shows the next three tasks when nothing is due', () => {
  const assignments = ['2027-03-09T17:00:00Z', null, null, null].map((deadline) =>
    buildAssignment({ deadline }),
  );

  expect(selectTodayTasks(assignments, NOW)).toEqual(assignments.slice(0, 3));
});
