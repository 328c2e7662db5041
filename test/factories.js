import { randomUUID } from 'node:crypto';

/** The time at which every test starts: Monday 8 March 2027, 10:00 in Europe/Berlin. */
export const NOW = new Date('2027-03-08T09:00:00.000Z');

/** An active member of River FC. Athletes and coaches are in First Team. */
export function buildProfile({ role = 'athlete', state = 'active', ...overrides } = {}) {
  const hasTeam = role !== 'manager' && state === 'active';
  return {
    id: randomUUID(),
    email: 'sam@example.com',
    displayName: 'Sam Reyes',
    sport: null,
    locale: 'en',
    reminderTime: null,
    healthSyncEnabled: true,
    hasPassword: true,
    isCurrentPasswordRequired: true,
    membership: {
      id: randomUUID(),
      role,
      state,
      club: { id: randomUUID(), name: 'River FC', timezone: 'Europe/Berlin' },
    },
    teams: hasTeam ? [{ id: randomUUID(), name: 'First Team', kind: role }] : [],
    coachNames: hasTeam && role === 'athlete' ? ['Dana Whitlock'] : [],
    ...overrides,
  };
}

export function buildExercise(overrides) {
  return {
    title: 'Hip mobility flow',
    description: '',
    videoUrl: null,
    steps: [],
    sets: null,
    reps: null,
    durationSec: null,
    ...overrides,
  };
}

/** An open task as its athlete sees it. */
export function buildAssignment(overrides) {
  return {
    ...buildExercise(),
    id: randomUUID(),
    batchId: randomUUID(),
    teamName: 'First Team',
    coachName: 'Dana Whitlock',
    createdAt: '2027-03-06T09:00:00.000Z',
    deadline: null,
    state: 'open',
    isLate: false,
    completedAt: null,
    effort: null,
    comment: null,
    undoExpiresAt: null,
    nudge: null,
    ...overrides,
  };
}

/** An athlete who has not checked in. */
export function buildSquadEntry(overrides) {
  return {
    athleteId: randomUUID(),
    displayName: 'Maya Okafor',
    status: null,
    score: null,
    flaggedItem: null,
    flaggedValue: null,
    isBelowBaseline: false,
    baseline: null,
    note: null,
    submittedAt: null,
    lastCheckInDate: null,
    ...overrides,
  };
}
