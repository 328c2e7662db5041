import { createMember } from '../../support/factories.js';
import { MANAGERS } from '../accessTable.js';

const WITHOUT_CURRENT_MEMBERSHIP = {
  allowed: ['nonMember', 'deactivatedAthlete', 'deactivatedCoach'],
  refusal: 'ALREADY_MEMBER',
  refusalsByCaller: { pendingAthlete: 'ALREADY_MEMBER' },
};
const ANY_MANAGER = { allowed: MANAGERS, refusal: 'FORBIDDEN' };
const OWN_MANAGER = { allowed: ['manager'], refusal: 'NOT_FOUND' };

export const clubCases = [
  {
    operationId: 'createClub',
    ...WITHOUT_CURRENT_MEMBERSHIP,
    sendRequest: (api) =>
      api.post('/clubs').send({ name: 'Hill RC', country: 'GB', timezone: 'UTC' }),
  },
  {
    operationId: 'joinClub',
    ...WITHOUT_CURRENT_MEMBERSHIP,
    sendRequest: (api, { club }) =>
      api.post('/clubs/join').send({ code: club.joinCode, role: 'athlete' }),
  },
  {
    operationId: 'getClub',
    ...OWN_MANAGER,
    sendRequest: (api, { club }) => api.get(`/clubs/${club.id}`),
  },
  {
    operationId: 'updateClub',
    ...OWN_MANAGER,
    sendRequest: (api, { club }) => api.patch(`/clubs/${club.id}`).send({ name: 'Hill RC' }),
  },
  {
    // The squad's club has active members, so its manager passes the access check and no further.
    operationId: 'closeClub',
    allowed: [],
    refusal: 'NOT_FOUND',
    refusalsByCaller: { manager: 'CLUB_NOT_EMPTY' },
    sendRequest: (api, { club }) => api.delete(`/clubs/${club.id}`),
  },
  {
    operationId: 'regenerateJoinCode',
    ...OWN_MANAGER,
    sendRequest: (api, { club }) => api.post(`/clubs/${club.id}/join-code`),
  },
  {
    operationId: 'transferManagerRole',
    ...OWN_MANAGER,
    sendRequest: (api, { club, coach }) =>
      api.post(`/clubs/${club.id}/transfer`).send({ membershipId: coach.membershipId }),
  },
  {
    operationId: 'listMemberships',
    ...ANY_MANAGER,
    sendRequest: (api) => api.get('/memberships?group=athletes'),
  },
  {
    operationId: 'activateMemberships',
    ...OWN_MANAGER,
    async sendRequest(api, { server, club }) {
      const applicant = await createMember(server, club, { role: 'athlete', state: 'pending' });
      return api.post('/memberships/activate').send({ membershipIds: [applicant.membershipId] });
    },
  },
  {
    operationId: 'updateMembership',
    ...OWN_MANAGER,
    sendRequest: (api, { athlete }) =>
      api.patch(`/memberships/${athlete.membershipId}`).send({ role: 'coach' }),
  },
  {
    operationId: 'listTeams',
    ...ANY_MANAGER,
    sendRequest: (api) => api.get('/teams'),
  },
  {
    operationId: 'createTeam',
    ...ANY_MANAGER,
    sendRequest: (api) => api.post('/teams').send({ name: 'Under 18' }),
  },
  {
    operationId: 'getTeam',
    ...OWN_MANAGER,
    sendRequest: (api, { team }) => api.get(`/teams/${team.id}`),
  },
  {
    operationId: 'renameTeam',
    ...OWN_MANAGER,
    sendRequest: (api, { team }) => api.patch(`/teams/${team.id}`).send({ name: 'Under 18' }),
  },
  {
    operationId: 'deleteTeam',
    ...OWN_MANAGER,
    sendRequest: (api, { team }) => api.delete(`/teams/${team.id}`),
  },
  {
    operationId: 'updateTeamMembers',
    ...OWN_MANAGER,
    sendRequest: (api, { team, athlete }) =>
      api.patch(`/teams/${team.id}/members`).send({ removeUserIds: [athlete.id] }),
  },
];
