import { FIRST_TEAM, ROSTER, UNDER_19S } from './roster.js';

const FOUNDING_DAY_OFFSET = -120;

/** Returns the club's ids, its `members`, and as `athletes` the active athletes with a team. */
export function buildClub(random) {
  const members = ROSTER.map((member) => ({ ...member, id: random.getUuid() }));
  return {
    id: random.getUuid(),
    teamIdsByName: { [FIRST_TEAM]: random.getUuid(), [UNDER_19S]: random.getUuid() },
    userIdsByName: Object.fromEntries(members.map(({ name, id }) => [name, id])),
    members,
    athletes: members.filter(
      ({ role, state, teams }) => role === 'athlete' && state === 'active' && teams.length > 0,
    ),
  };
}

function getMembershipTimes({ random, calendar }, { state }) {
  if (state === 'pending') {
    return { requestedAt: calendar.getInstant(-1, random.getNumber(9, 22)), decidedAt: null };
  }
  return {
    requestedAt: calendar.getInstant(FOUNDING_DAY_OFFSET, 19),
    decidedAt: calendar.getInstant(state === 'deactivated' ? -50 : FOUNDING_DAY_OFFSET, 20),
  };
}

/** Returns rows by table name, in insertion order. */
export function buildClubTables(context, passwordHash) {
  const { club, random, calendar } = context;
  const createdAt = calendar.getInstant(FOUNDING_DAY_OFFSET, 18);
  return {
    users: club.members.map((member) => ({
      id: member.id,
      email: member.email,
      emailVerifiedAt: createdAt,
      passwordHash,
      displayName: member.name,
      sport: 'Football',
      locale: 'en',
      createdAt,
    })),
    clubs: [
      {
        id: club.id,
        name: 'River FC',
        country: 'GB',
        timezone: calendar.timeZone,
        joinCode: 'K7QM4XPD',
        createdAt,
      },
    ],
    memberships: club.members.map((member) => ({
      id: random.getUuid(),
      clubId: club.id,
      userId: member.id,
      role: member.role,
      state: member.state,
      ...getMembershipTimes(context, member),
    })),
    teams: Object.entries(club.teamIdsByName).map(([name, id]) => ({
      id,
      clubId: club.id,
      name,
      createdAt,
    })),
    team_members: club.members.flatMap((member) =>
      member.teams.map((teamName) => ({
        teamId: club.teamIdsByName[teamName],
        userId: member.id,
        kind: member.role,
      })),
    ),
  };
}
