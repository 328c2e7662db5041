import { buildAssignment } from '../../../test/factories';
import { applyTaskOperations } from './applyTaskOperations';

const DEADLINE = '2027-03-08T18:00:00.000Z';

function buildOperation(type, { id }, occurredAt = '2027-03-08T17:00:00.000Z') {
  return { type, occurredAt, payload: { assignmentId: id, effort: 3, comment: 'Tight' } };
}

test('an assignment without a pending operation keeps its identity', () => {
  const assignment = buildAssignment();
  const operations = [buildOperation('completeTask', buildAssignment())];

  expect(applyTaskOperations(assignment, operations)).toBe(assignment);
});

test.each([
  ['before the deadline', DEADLINE, '2027-03-08T17:00:00.000Z', false, DEADLINE],
  ['exactly at the deadline', DEADLINE, DEADLINE, false, DEADLINE],
  ['after the deadline', DEADLINE, '2027-03-08T19:00:00.000Z', true, '2027-03-09T19:00:00.000Z'],
  ['two days early', DEADLINE, '2027-03-06T18:00:00.000Z', false, '2027-03-07T18:00:00.000Z'],
  ['without a deadline', null, '2027-03-08T17:00:00.000Z', false, '2027-03-09T17:00:00.000Z'],
])(
  'a completion %s gets the lateness and undo window that the server gives it',
  (_name, deadline, occurredAt, isLate, undoExpiresAt) => {
    const assignment = buildAssignment({ deadline });
    const operations = [buildOperation('completeTask', assignment, occurredAt)];

    expect(applyTaskOperations(assignment, operations)).toMatchObject({ isLate, undoExpiresAt });
  },
);

test('a second completion keeps the time of the first', () => {
  const assignment = buildAssignment();
  const first = buildOperation('completeTask', assignment);
  const second = buildOperation('completeTask', assignment, DEADLINE);

  expect(applyTaskOperations(assignment, [first, second]).completedAt).toBe(first.occurredAt);
});

test.each(['open', 'excused'])('a completion and its undo leave an %s task as it was', (state) => {
  const assignment = buildAssignment({ state });
  const operations = ['completeTask', 'undoTask'].map((type) => buildOperation(type, assignment));

  expect(applyTaskOperations(assignment, operations)).toEqual({ ...assignment, isPending: true });
});
