/** Builds a valid request for any route, for the malformed-input test and the benchmark. */
import { CALLERS } from '../access/accessTable.js';
import { ACCESS_CASES } from '../access/cases/index.js';
import { generateEmail, PASSWORD, requestMagicToken, signUp } from './accountFactories.js';
import { createClub } from './factories.js';

/** The routes that have no access case with an allowed caller. */
const REQUEST_BUILDERS = {
  getHealth: () => ({ url: '/health' }),
  getJoinPage: (_server, { club }) => ({ url: `/join/${club.joinCode}` }),
  getMagicLinkPage: () => ({ url: '/auth/magic/open?token=abc' }),
  signUp: () => ({
    url: '/auth/signup',
    body: { email: generateEmail(), password: PASSWORD, displayName: 'Ana Silva' },
  }),
  logIn: async (server) => ({
    url: '/auth/login',
    body: { email: (await signUp(server)).email, password: PASSWORD },
  }),
  requestMagicLink: () => ({ url: '/auth/magic', body: { email: generateEmail() } }),
  verifyMagicLink: async (server) => ({
    url: '/auth/magic/verify',
    body: { token: await requestMagicToken(server, generateEmail()) },
  }),
  async closeClub(server) {
    const { club, manager } = await createClub(server);
    return { url: `/clubs/${club.id}`, token: manager.token };
  },
};

/** Has the methods of a supertest agent that access cases call, and sends nothing. */
function createRequestRecorder() {
  const recordRequest = (url) => ({
    url,
    send: (body) => ({ url, body }),
    query: (query) => ({ url: `${url}?${new URLSearchParams(query)}` }),
  });
  return Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map((method) => [method, recordRequest]),
  );
}

async function recordAccessCase(server, squad, operationId) {
  const { allowed, sendRequest } = ACCESS_CASES.find(
    (accessCase) => accessCase.operationId === operationId,
  );
  const { token } = await CALLERS[allowed[0]](server, squad);
  const { url, body } = await sendRequest(createRequestRecorder(), { server, ...squad });
  return { url, body, token };
}

/** Arranges the records that the route needs in `squad`. Returns `{ method, url, body, token }`. */
export async function buildValidRequest(server, squad, { operationId, method }) {
  const buildRequest = REQUEST_BUILDERS[operationId] ?? recordAccessCase;
  return { method, ...(await buildRequest(server, squad, operationId)) };
}

export function sendBuiltRequest(server, { method, url, body, token }) {
  const request = server.createClient(token)[method](url);
  return body === undefined ? request : request.type('json').send(JSON.stringify(body));
}
