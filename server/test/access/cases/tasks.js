import { randomUUID } from 'node:crypto';

import { buildOperation } from '../../support/factories.js';
import {
  buildBatchInput,
  createBatch,
  createTemplate,
  getAssignmentPath,
} from '../../support/taskFactories.js';
import { ATHLETES, COACHES } from '../accessTable.js';

const ANY_COACH = { allowed: COACHES, refusal: 'FORBIDDEN' };
const TEAM_COACH = { allowed: ['coach'], refusal: 'NOT_FOUND' };
const ASSIGNED_ATHLETE = { allowed: ['athlete'], refusal: 'NOT_FOUND' };

async function createBatchPath(squad) {
  return `/task-batches/${(await createBatch(squad)).id}`;
}

async function createAssignmentPath(squad) {
  return getAssignmentPath(await createBatch(squad), squad.athlete);
}

export const taskCases = [
  { operationId: 'listTemplates', ...ANY_COACH, sendRequest: (api) => api.get('/templates') },
  {
    operationId: 'saveTemplate',
    ...ANY_COACH,
    sendRequest: (api) => api.put(`/templates/${randomUUID()}`).send({ title: 'Easy spin' }),
  },
  {
    operationId: 'deleteTemplate',
    allowed: ['coach'],
    refusal: 'FORBIDDEN',
    refusalsByCaller: { secondTeamCoach: 'NOT_FOUND', otherClubCoach: 'NOT_FOUND' },
    sendRequest: async (api, { coach }) =>
      api.delete(`/templates/${(await createTemplate(coach)).id}`),
  },
  {
    operationId: 'createTaskBatch',
    ...TEAM_COACH,
    sendRequest: (api, { team }) => api.post('/task-batches').send(buildBatchInput(team)),
  },
  {
    operationId: 'getTaskBatch',
    ...TEAM_COACH,
    sendRequest: async (api, squad) => api.get(await createBatchPath(squad)),
  },
  {
    operationId: 'updateTaskBatch',
    ...TEAM_COACH,
    sendRequest: async (api, squad) =>
      api.patch(await createBatchPath(squad)).send({ deadline: null }),
  },
  {
    operationId: 'withdrawTaskBatch',
    ...TEAM_COACH,
    sendRequest: async (api, squad) => api.post(`${await createBatchPath(squad)}/withdraw`),
  },
  {
    operationId: 'nudgeAthletes',
    ...TEAM_COACH,
    sendRequest: async (api, squad) => api.post(`${await createBatchPath(squad)}/nudges`).send({}),
  },
  {
    operationId: 'excuseAssignment',
    ...TEAM_COACH,
    sendRequest: async (api, squad) => api.put(`${await createAssignmentPath(squad)}/excuse`),
  },
  {
    operationId: 'reverseExcuse',
    ...TEAM_COACH,
    sendRequest: async (api, squad) => api.delete(`${await createAssignmentPath(squad)}/excuse`),
  },
  {
    operationId: 'listTeamTaskBatches',
    ...TEAM_COACH,
    sendRequest: (api, { team }) => api.get(`/teams/${team.id}/task-batches`),
  },
  {
    operationId: 'getCompliance',
    ...TEAM_COACH,
    sendRequest: (api, { team }) => api.get(`/teams/${team.id}/compliance`),
  },
  {
    operationId: 'exportCompliance',
    ...TEAM_COACH,
    sendRequest: (api, { team }) => api.get(`/teams/${team.id}/compliance.csv`),
  },
  {
    operationId: 'listAthleteTaskHistory',
    ...TEAM_COACH,
    sendRequest: (api, { athlete }) => api.get(`/athletes/${athlete.id}/task-history`),
  },
  {
    operationId: 'listOwnAssignments',
    allowed: ATHLETES,
    refusal: 'FORBIDDEN',
    sendRequest: (api) => api.get('/task-assignments?completed=false'),
  },
  {
    operationId: 'getOwnAssignment',
    ...ASSIGNED_ATHLETE,
    sendRequest: async (api, squad) => api.get(await createAssignmentPath(squad)),
  },
  {
    operationId: 'completeAssignment',
    ...ASSIGNED_ATHLETE,
    sendRequest: async (api, squad) =>
      api.post(`${await createAssignmentPath(squad)}/complete`).send(buildOperation(squad.server)),
  },
  {
    operationId: 'undoCompletion',
    ...ASSIGNED_ATHLETE,
    sendRequest: async (api, squad) =>
      api.post(`${await createAssignmentPath(squad)}/undo`).send(buildOperation(squad.server)),
  },
];
