import { randomUUID } from 'node:crypto';

import { Refusal } from './refusal';

export const JOIN_CODE = 'K7QM4XPD';
export const REGENERATED_JOIN_CODE = 'W3RT8NBC';

const isRequest = ({ state }) => state === 'pending' || state === 'rejected';

const FILTERS_BY_GROUP = {
  pending: isRequest,
  coaches: (member) => !isRequest(member) && member.role !== 'athlete',
  athletes: (member) => !isRequest(member) && member.role === 'athlete',
};

function findRecord(list, id) {
  const record = list.find((candidate) => candidate.id === id);
  if (!record) {
    throw new Refusal(404, 'NOT_FOUND');
  }
  return record;
}

function listActiveMembers(records, role) {
  return records.memberships.filter(
    (member) => member.state === 'active' && (!role || member.role === role),
  );
}

function getTeamDetail(records, teamId) {
  const members = listActiveMembers(records)
    .filter(({ teams }) => teams.some(({ id }) => id === teamId))
    .map(({ userId, displayName, role }) => ({
      userId,
      displayName,
      kind: role === 'athlete' ? 'athlete' : 'coach',
    }));
  return { ...findRecord(records.teams, teamId), members };
}

function getTeamSummary(records, teamId) {
  const { id, name, members } = getTeamDetail(records, teamId);
  const coachNames = members
    .filter(({ kind }) => kind === 'coach')
    .map(({ displayName }) => displayName);
  return { id, name, coachNames, athleteCount: members.length - coachNames.length };
}

function getClub({ records }) {
  const joinCode = records.joinCode ?? JOIN_CODE;
  const athletes = listActiveMembers(records, 'athlete');
  const teams = records.teams.map(({ id }) => getTeamSummary(records, id));
  return {
    ...records.profile.membership.club,
    country: 'GB',
    joinCode,
    joinUrl: `https://api.example.com/join/${joinCode}`,
    counts: {
      pending: records.memberships.filter(({ state }) => state === 'pending').length,
      coaches: listActiveMembers(records, 'coach').length,
      athletes: athletes.length,
      teams: teams.length,
      athletesWithoutTeam: athletes.filter((athlete) => athlete.teams.length === 0).length,
      teamsWithoutCoach: teams.filter(({ coachNames }) => coachNames.length === 0).length,
    },
  };
}

function setOwnMembership(records, { role, state, name = 'River FC', timezone = 'Europe/Berlin' }) {
  const club = { id: randomUUID(), name, timezone };
  records.profile.membership = { id: randomUUID(), role, state, club };
}

function deleteOwnMembership({ records }) {
  Object.assign(records.profile, { membership: null, teams: [], coachNames: [] });
}

function setMemberTeams(records, member, teams) {
  member.teams = teams;
  if (member.userId === records.profile.id) {
    records.profile.teams = teams.map((team) => ({ ...team, kind: 'coach' }));
  }
}

function removeFromTeam(records, member, teamId) {
  const remainingTeams = member.teams.filter(({ id }) => id !== teamId);
  setMemberTeams(records, member, remainingTeams);
}

function changeMembership(records, membershipId, { teamIds, ...changes }) {
  const member = Object.assign(findRecord(records.memberships, membershipId), changes);
  if (teamIds) {
    const teams = teamIds.map((teamId) => findRecord(records.teams, teamId));
    setMemberTeams(records, member, teams);
  }
  return member;
}

export const clubHandlers = {
  getClub,
  createClub({ records, body }) {
    setOwnMembership(records, { ...body, role: 'manager', state: 'active' });
    return getClub({ records });
  },
  updateClub({ records, body }) {
    Object.assign(records.profile.membership.club, body);
    return getClub({ records });
  },
  regenerateJoinCode({ records }) {
    records.joinCode = REGENERATED_JOIN_CODE;
    return getClub({ records });
  },
  transferManagerRole({ records }) {
    records.profile.membership.role = 'coach';
  },
  closeClub: deleteOwnMembership,
  leaveClub: deleteOwnMembership,
  joinClub({ records, body }) {
    if (body.code !== JOIN_CODE) {
      throw new Refusal(404, 'JOIN_CODE_NOT_FOUND');
    }
    setOwnMembership(records, { role: body.role, state: 'pending' });
    return records.profile.membership;
  },

  listMemberships({ records, query: { group, search = '', cursor, limit } }) {
    const members = records.memberships
      .filter(FILTERS_BY_GROUP[group])
      .filter(({ displayName }) => displayName.toLowerCase().includes(search.toLowerCase()));
    const endIndex = Number(cursor) + limit;
    return {
      items: members.slice(Number(cursor), endIndex),
      nextCursor: endIndex < members.length ? String(endIndex) : undefined,
    };
  },
  updateMembership: ({ records, pathParams, body }) =>
    changeMembership(records, pathParams.id, body),
  activateMemberships({ records, body: { membershipIds, teamIds } }) {
    for (const membershipId of membershipIds) {
      changeMembership(records, membershipId, { state: 'active', teamIds });
    }
  },

  listTeams: ({ records }) => ({
    items: records.teams.map(({ id }) => getTeamSummary(records, id)),
  }),
  getTeam: ({ records, pathParams }) => getTeamDetail(records, pathParams.id),
  createTeam({ records, body }) {
    const team = { id: randomUUID(), name: body.name };
    records.teams.push(team);
    return getTeamSummary(records, team.id);
  },
  renameTeam({ records, pathParams, body }) {
    findRecord(records.teams, pathParams.id).name = body.name;
    return getTeamDetail(records, pathParams.id);
  },
  deleteTeam({ records, pathParams }) {
    records.teams = records.teams.filter(({ id }) => id !== pathParams.id);
    for (const member of records.memberships) {
      removeFromTeam(records, member, pathParams.id);
    }
  },
  updateTeamMembers({ records, pathParams, body: { addUserIds = [], removeUserIds = [] } }) {
    const team = findRecord(records.teams, pathParams.id);
    for (const member of records.memberships) {
      if (addUserIds.includes(member.userId)) {
        setMemberTeams(records, member, [...member.teams, team]);
      } else if (removeUserIds.includes(member.userId)) {
        removeFromTeam(records, member, team.id);
      }
    }
    return getTeamDetail(records, team.id);
  },
};
