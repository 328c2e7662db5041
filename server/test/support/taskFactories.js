/** Arranges templates, tasks and completions through the API. A refused request throws. */
import { randomUUID } from 'node:crypto';

import { addMilliseconds } from '../../src/utils/time.js';
import { buildOperation, createSquad } from './factories.js';

/** Returns the ISO timestamp `milliseconds` after the server's current time. */
export function getTimeFromNow(server, milliseconds) {
  return addMilliseconds(server.clock.now(), milliseconds).toISOString();
}

export async function createTemplate(coach, overrides) {
  const { body } = await coach.api
    .put(`/templates/${randomUUID()}`)
    .send({ title: 'Hip mobility flow', ...overrides })
    .expect(200);
  return body;
}

export function buildBatchInput(team, overrides) {
  return { id: randomUUID(), teamId: team.id, title: 'Foam roll', ...overrides };
}

/** Sends a task, by default to the whole team and without a deadline. Returns the TaskBatch. */
export async function createBatch({ coach, team }, overrides) {
  const { body } = await coach.api
    .post('/task-batches')
    .send(buildBatchInput(team, overrides))
    .expect(201);
  return body;
}

/** Returns the squad of `createSquad`, plus a `batch` for the whole team. */
export async function createSquadWithBatch(server, { athleteCount, timezone, ...overrides } = {}) {
  const squad = await createSquad(server, { athleteCount, timezone });
  return { ...squad, batch: await createBatch(squad, overrides) };
}

export function findAssignment(batch, athlete) {
  return batch.assignments.find(({ athleteId }) => athleteId === athlete.id);
}

export function getAssignmentPath(batch, athlete) {
  return `/task-assignments/${findAssignment(batch, athlete).id}`;
}

/** Returns the pending request. `overrides` replace fields of the operation. */
export function sendCompletion(server, { batch, athlete }, overrides) {
  return athlete.api
    .post(`${getAssignmentPath(batch, athlete)}/complete`)
    .send(buildOperation(server, overrides));
}

/** Returns the pending request. `overrides` replace fields of the operation. */
export function sendUndo(server, { batch, athlete }, overrides) {
  return athlete.api
    .post(`${getAssignmentPath(batch, athlete)}/undo`)
    .send(buildOperation(server, overrides));
}

/** Returns the completed TaskAssignment. */
export async function completeTask(server, task, overrides) {
  return (await sendCompletion(server, task, overrides).expect(200)).body;
}

export async function excuseAthlete({ coach, batch, athlete }) {
  return (await coach.api.put(`${getAssignmentPath(batch, athlete)}/excuse`).expect(200)).body;
}

export async function withdrawBatch({ coach, batch }) {
  return (await coach.api.post(`/task-batches/${batch.id}/withdraw`).expect(200)).body;
}

export async function getBatch({ coach, batch }) {
  return (await coach.api.get(`/task-batches/${batch.id}`).expect(200)).body;
}

export async function listOwnAssignments(athlete, { completed }) {
  return (await athlete.api.get('/task-assignments').query({ completed }).expect(200)).body.items;
}

export async function getOwnAssignment({ batch, athlete }) {
  return (await athlete.api.get(getAssignmentPath(batch, athlete)).expect(200)).body;
}

/** Returns the pending request. */
export function sendNudge({ coach, batch }, body = {}) {
  return coach.api.post(`/task-batches/${batch.id}/nudges`).send(body);
}

/** Follows `nextCursor` and returns the items of every page. */
export async function listAllPages(user, path, query) {
  const { body } = await user.api.get(path).query(query).expect(200);
  if (!body.nextCursor) {
    return body.items;
  }
  return [
    ...body.items,
    ...(await listAllPages(user, path, { ...query, cursor: body.nextCursor })),
  ];
}

export async function deactivateMember({ manager }, member) {
  await manager.api
    .patch(`/memberships/${member.membershipId}`)
    .send({ state: 'deactivated' })
    .expect(200);
}

export async function removeFromTeam(server, { team, athlete }) {
  await server.pool.query('DELETE FROM team_members WHERE team_id = $1 AND user_id = $2', [
    team.id,
    athlete.id,
  ]);
}
