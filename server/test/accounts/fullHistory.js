/** Arranges users with rows in every table, and reads the tables from the schema. */
import { randomUUID } from 'node:crypto';

import { queryRows } from '../../src/db/query.js';
import { createSmtpPushGateway } from '../../src/features/nudges/smtpPushGateway.js';
import { patchMembership, postJoin, requestMagicToken } from '../support/accountFactories.js';
import { createClub, createTeam, createUser } from '../support/factories.js';
import { completeTask, createBatch, createTemplate } from '../support/taskFactories.js';
import {
  buildReading,
  postCheckIn,
  postManualMetric,
  postReadings,
} from '../support/wellnessFactories.js';

/** `privateText` is unique to the member, and goes into every text that only they wrote. */
async function createMemberWithHistory(server, { club, manager, team }, role) {
  const user = await createUser(server, { displayName: `Name ${randomUUID()}` });
  const privateText = `Private ${randomUUID()}`;
  await user.api.patch('/me').send({ sport: privateText }).expect(200);
  await createSmtpPushGateway(server).registerToken(user.id, privateText, 'android');
  const magicToken = await requestMagicToken(server, user.email);
  await postJoin(user, '22222222').expect(404);
  const { body: membership } = await postJoin(user, club.joinCode, role).expect(201);
  const member = { ...user, membershipId: membership.id, privateText, magicToken };
  await patchMembership(manager, member, { state: 'active', teamIds: [team.id] }).expect(200);
  return member;
}

async function createAthleteRecords(server, batch, athlete) {
  await completeTask(server, { batch, athlete }, { effort: 3, comment: athlete.privateText });
  await postCheckIn(server, athlete, { note: athlete.privateText }).expect(200);
  await postManualMetric(server, athlete).expect(200);
  await postReadings(athlete, [buildReading(server)]).expect(200);
}

/** Returns `{ club, manager, team, coach, secondCoach, athlete, teammate, batch }`. */
export async function createFullHistory(server) {
  const { club, manager } = await createClub(server);
  const squad = { club, manager, team: await createTeam(server, club) };
  const coach = await createMemberWithHistory(server, squad, 'coach');
  const secondCoach = await createMemberWithHistory(server, squad, 'coach');
  const athlete = await createMemberWithHistory(server, squad, 'athlete');
  const teammate = await createMemberWithHistory(server, squad, 'athlete');

  const template = await createTemplate(coach, { description: coach.privateText });
  const batch = await createBatch({ ...squad, coach }, { templateId: template.id });
  await coach.api.post(`/task-batches/${batch.id}/nudges`).send({}).expect(200);
  await createAthleteRecords(server, batch, athlete);
  await createAthleteRecords(server, batch, teammate);
  return { ...squad, coach, secondCoach, athlete, teammate, batch };
}

export async function listTables({ pool }) {
  const rows = await queryRows(
    pool,
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename`,
  );
  return rows.map(({ tablename }) => tablename);
}

/** Returns, by table, the number of rows that hold one of `values` in any column; 0 is left out. */
export async function countRowsContaining(server, values) {
  const patterns = values.map((value) => `%${value}%`);
  const rowCountsByTable = {};
  for (const table of await listTables(server)) {
    const { rowCount } = await server.pool.query(
      `SELECT FROM ${table} WHERE ${table}::text LIKE ANY ($1)`,
      [patterns],
    );
    if (rowCount > 0) {
      rowCountsByTable[table] = rowCount;
    }
  }
  return rowCountsByTable;
}

export function listPersonalValues({ id, email, displayName, privateText }) {
  return [id, email, displayName, privateText];
}
