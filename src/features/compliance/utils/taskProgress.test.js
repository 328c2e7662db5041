import { buildBatchAssignment, buildTaskBatch } from '../../../../test/complianceFactories';
import { getCurrentCounts, getCurrentSummary, groupAssignments } from './taskProgress';

const TEAM = { id: 'team', name: 'First Team' };
const DEADLINE = '2027-03-08T17:00:00.000Z';
const AFTER_DEADLINE = new Date('2027-03-08T17:00:00.001Z');

test('an open task is not overdue at the instant of its deadline', () => {
  const batch = buildTaskBatch(TEAM, { deadline: DEADLINE });

  expect(getCurrentCounts(batch, new Date(DEADLINE))).toMatchObject({ open: 1, overdue: 0 });
});

test('open athletes count as overdue after the deadline', () => {
  const batch = buildTaskBatch(TEAM, { deadline: DEADLINE });

  expect(getCurrentCounts(batch, AFTER_DEADLINE)).toMatchObject({ open: 0, overdue: 1, total: 1 });
});

test('a task without a deadline never becomes overdue', () => {
  expect(getCurrentCounts(buildTaskBatch(TEAM), AFTER_DEADLINE).overdue).toBe(0);
});

test('nobody is overdue on a withdrawn task', () => {
  const assignments = [buildBatchAssignment({ state: 'overdue_open' })];
  const batch = buildTaskBatch(TEAM, { deadline: DEADLINE, withdrawnAt: DEADLINE, assignments });

  expect(getCurrentCounts(batch, AFTER_DEADLINE).overdue).toBe(0);
});

test('the summary moves an expired task from in progress to overdue', () => {
  const summary = { completionRate: 80, inProgressCount: 2, overdueCount: 3 };
  const items = [buildTaskBatch(TEAM, { deadline: DEADLINE }), buildTaskBatch(TEAM)];
  const times = { fetchedAt: new Date(DEADLINE), now: AFTER_DEADLINE };

  expect(getCurrentSummary({ summary, items }, times)).toEqual({
    completionRate: 80,
    inProgressCount: 1,
    overdueCount: 4,
  });
});

test('the summary does not count again a deadline that passed before it was fetched', () => {
  const summary = { completionRate: 0, inProgressCount: 0, overdueCount: 1 };
  const items = [buildTaskBatch(TEAM, { deadline: DEADLINE })];
  const times = { fetchedAt: AFTER_DEADLINE, now: AFTER_DEADLINE };

  expect(getCurrentSummary({ summary, items }, times)).toEqual(summary);
});

test('athletes who need attention are listed first, and empty lists are left out', () => {
  const assignments = ['excused', 'done', 'open'].map((state) => buildBatchAssignment({ state }));
  const batch = buildTaskBatch(TEAM, { deadline: DEADLINE, assignments });

  const groupKeys = groupAssignments(batch, AFTER_DEADLINE).map(({ key }) => key);

  expect(groupKeys).toEqual(['overdue', 'done', 'excused']);
});

test('completions with a comment or a late flag lead the Done list', () => {
  const assignments = [
    { displayName: 'Ali' },
    { displayName: 'Ida', isLate: true },
    { displayName: 'Sam', comment: 'Left calf still tight' },
  ].map((overrides) => buildBatchAssignment({ state: 'done', ...overrides }));

  const [{ data }] = groupAssignments(buildTaskBatch(TEAM, { assignments }), AFTER_DEADLINE);

  expect(data.map(({ displayName }) => displayName)).toEqual(['Sam', 'Ida', 'Ali']);
});

test('open athletes are listed red first, then amber', () => {
  const assignments = [null, 'amber', 'red'].map((wellnessStatus) =>
    buildBatchAssignment({ wellnessStatus }),
  );

  const [{ data }] = groupAssignments(buildTaskBatch(TEAM, { assignments }), AFTER_DEADLINE);

  expect(data.map(({ wellnessStatus }) => wellnessStatus)).toEqual(['red', 'amber', null]);
});
