import { randomUUID } from 'node:crypto';

import { toLocalDate } from '@/shared/utils/time';

import { buildExercise } from './factories';

/** An open assignment as the coach sees it. */
export function buildBatchAssignment(overrides) {
  return {
    id: randomUUID(),
    athleteId: randomUUID(),
    displayName: 'Maya Okafor',
    state: 'open',
    isLate: false,
    completedAt: null,
    effort: null,
    comment: null,
    nudgedAt: null,
    wellnessStatus: null,
    ...overrides,
  };
}

export function countAssignments(assignments) {
  const countState = (state) => assignments.filter((item) => item.state === state).length;
  return {
    done: countState('done'),
    open: countState('open'),
    overdue: countState('overdue_open'),
    excused: countState('excused'),
    total: assignments.length - countState('excused'),
    late: assignments.filter(({ isLate }) => isLate).length,
  };
}

/** A task for the whole `team`, without a deadline. `counts` follow from `assignments`. */
export function buildTaskBatch(
  team,
  { assignments = [buildBatchAssignment()], ...overrides } = {},
) {
  return {
    ...buildExercise(),
    id: randomUUID(),
    teamId: team.id,
    teamName: team.name,
    coachName: 'Dana Whitlock',
    isWholeTeam: true,
    createdAt: '2027-03-06T09:00:00.000Z',
    deadline: null,
    withdrawnAt: null,
    averageEffort: null,
    localDate: toLocalDate(new Date()),
    assignments,
    counts: countAssignments(assignments),
    ...overrides,
  };
}

/** An athlete without any task in the last 30 days. */
export function buildAthleteRate(overrides) {
  return {
    athleteId: randomUUID(),
    displayName: 'Maya Okafor',
    completionRate: null,
    done: 0,
    late: 0,
    overdue: 0,
    open: 0,
    total: 0,
    ...overrides,
  };
}
