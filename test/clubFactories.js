import { randomUUID } from 'node:crypto';

/** A member as the manager sees them: an active athlete without a team. */
export function buildMembership(overrides) {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    displayName: 'Maya Okafor',
    email: 'member@example.com',
    role: 'athlete',
    state: 'active',
    requestedAt: '2027-03-07T09:00:00.000Z',
    decidedAt: null,
    teams: [],
    ...overrides,
  };
}

/** The manager's own entry among the members. */
export function buildOwnMembership({ id, displayName, email, membership, teams }) {
  return buildMembership({ userId: id, displayName, email, role: membership.role, teams });
}

/** The fake API derives a team's members from the `teams` of its memberships. */
export function buildTeam(overrides) {
  return { id: randomUUID(), name: 'First Team', ...overrides };
}
