/** Arranges accounts and memberships through the API. */
import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns a user with `PASSWORD` and an `api` client that is signed in. */
export async function signUp(server, { email = generateEmail(), ...overrides } = {}) {
  const { body } = await server
    .createClient()
    .post('/auth/signup')
    .send({ email, password: PASSWORD, displayName: 'Ana Silva', ...overrides })
    .expect(201);
  return { id: body.user.id, email, token: body.token, api: server.createClient(body.token) };
}

export function postLogin(server, email, password = PASSWORD) {
  return server.createClient().post('/auth/login').send({ email, password });
}

export function postMagicLinkRequest(server, email, locale) {
  return server.createClient().post('/auth/magic').send({ email, locale });
}

/** Returns the URL in the text of a magic link e-mail. */
export function parseMagicLink({ text }) {
  return new URL(text.match(/https?:\/\/\S+/)[0]);
}

/** Requires the test server's recording mailer. */
export async function requestMagicToken(server, email, locale) {
  await postMagicLinkRequest(server, email, locale).expect(204);
  return parseMagicLink(server.mailer.messages.at(-1)).searchParams.get('token');
}

export function postMagicToken(server, token) {
  return server.createClient().post('/auth/magic/verify').send({ token });
}

/** Returns the verification's response body, plus an `api` client that is signed in. */
export async function signInByMagicLink(server, email, locale) {
  const token = await requestMagicToken(server, email, locale);
  const { body } = await postMagicToken(server, token).expect(200);
  return { ...body, api: server.createClient(body.token) };
}

export async function getProfile({ api }) {
  return (await api.get('/me').expect(200)).body;
}

export async function listTeamNames(user) {
  return (await getProfile(user)).teams.map(({ name }) => name);
}

export function postJoin({ api }, code, role = 'athlete') {
  return api.post('/clubs/join').send({ code, role });
}

export function patchMembership(manager, member, changes) {
  return manager.api.patch(`/memberships/${member.membershipId}`).send(changes);
}

export function postTransfer({ manager, club }, successor) {
  return manager.api
    .post(`/clubs/${club.id}/transfer`)
    .send({ membershipId: successor.membershipId });
}

/** Returns the statuses of the concurrent `requests` in ascending order. */
export async function collectStatuses(requests) {
  return (await Promise.all(requests)).map(({ status }) => status).sort();
}
