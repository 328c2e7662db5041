import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createMember, createSquad, createTeam, createUser } from '../support/factories.js';

async function createSecondTeamCoach(server, { club }) {
  const team = await createTeam(server, club, { name: 'Second Team' });
  return createMember(server, club, { role: 'coach', teams: [team] });
}

function createTeamMemberFactory(role, state) {
  return (server, { club, team }) => createMember(server, club, { role, state, teams: [team] });
}

/** Callers with an active membership, relative to the squad that owns the requested record. */
const ACTIVE_CALLERS = {
  athlete: (_server, squad) => squad.athlete,
  teammate: createTeamMemberFactory('athlete', 'active'),
  coach: (_server, squad) => squad.coach,
  secondTeamCoach: createSecondTeamCoach,
  manager: (_server, squad) => squad.manager,
  otherClubAthlete: async (server) => (await createSquad(server)).athlete,
  otherClubCoach: async (server) => (await createSquad(server)).coach,
  otherClubManager: async (server) => (await createSquad(server)).manager,
};

const INACTIVE_CALLERS = {
  nonMember: (server) => createUser(server),
  pendingAthlete: createTeamMemberFactory('athlete', 'pending'),
  deactivatedAthlete: createTeamMemberFactory('athlete', 'deactivated'),
  deactivatedCoach: createTeamMemberFactory('coach', 'deactivated'),
};

export const CALLERS = {
  anonymous: (server) => ({ api: server.createClient() }),
  ...ACTIVE_CALLERS,
  ...INACTIVE_CALLERS,
};

export const ATHLETES = ['athlete', 'teammate', 'otherClubAthlete'];
export const COACHES = ['coach', 'secondTeamCoach', 'otherClubCoach'];
export const MANAGERS = ['manager', 'otherClubManager'];
export const SIGNED_IN_USERS = Object.keys({ ...ACTIVE_CALLERS, ...INACTIVE_CALLERS });

function getExpectedErrorCode(accessCase, callerName) {
  if (callerName === 'anonymous') {
    return 'UNAUTHENTICATED';
  }
  if (accessCase.allowed.includes(callerName)) {
    return undefined;
  }
  const isInactive = callerName in INACTIVE_CALLERS;
  const defaultCode = isInactive ? 'MEMBERSHIP_INACTIVE' : accessCase.refusal;
  return accessCase.refusalsByCaller?.[callerName] ?? defaultCode;
}

/**
 * Defines one test per case and caller. A case has:
 * - `operationId`: the route's id in openapi.yaml;
 * - `allowed`: the callers that get a 2xx response;
 * - `refusal`: the error code for the other active members;
 * - `refusalsByCaller`: optional exceptions, by caller name;
 * - `sendRequest(api, { server, ...squad })`: arranges the record and sends the request with `api`.
 */
export function defineAccessTests(server, accessCases) {
  for (const accessCase of accessCases) {
    describe(accessCase.operationId, () => {
      for (const [callerName, createCaller] of Object.entries(CALLERS)) {
        const expectedCode = getExpectedErrorCode(accessCase, callerName);
        test(`answers ${callerName} with ${expectedCode ?? 'success'}`, async () => {
          const squad = await createSquad(server);
          const caller = await createCaller(server, squad);

          const response = await accessCase.sendRequest(caller.api, { server, ...squad });

          assert.deepEqual(
            { isSuccess: response.ok, code: response.body.code },
            { isSuccess: expectedCode === undefined, code: expectedCode },
          );
        });
      }
    });
  }
}
