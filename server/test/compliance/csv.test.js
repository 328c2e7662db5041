import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMember, createSquad } from '../support/factories.js';
import {
  completeTask,
  createSquadWithBatch,
  removeFromTeam,
  withdrawBatch,
} from '../support/taskFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const BYTE_ORDER_MARK = '\uFEFF';

function exportCsv({ coach, team }) {
  return coach.api.get(`/teams/${team.id}/compliance.csv`).expect(200);
}

async function exportDataLines(squad) {
  return (await exportCsv(squad)).text.trimEnd().split('\n').slice(1);
}

test('the export is UTF-8 with a byte order mark and a header row', async () => {
  const { text, headers } = await exportCsv(await createSquad(server));

  assert.equal(headers['content-type'], 'text/csv; charset=utf-8');
  assert.equal(
    text,
    `${BYTE_ORDER_MARK}Task,Athlete,Sent,Deadline,Status,Completed,Effort,Comment\n`,
  );
});

test("each assignment is one row, with times in the club's time zone", async () => {
  const task = await createSquadWithBatch(server, {
    athleteCount: 2,
    timezone: 'Europe/Berlin',
    deadline: '2027-03-08T17:00:00Z',
  });
  server.clock.setTime('2027-03-08T23:30:00Z');
  await completeTask(server, task, { effort: 4, comment: 'Tight, but "fine"' });

  assert.deepEqual(await exportDataLines(task), [
    'Foam roll,Athlete 1,2027-03-08 10:00,2027-03-08 18:00,Done late,2027-03-09 00:30,4,"Tight, but ""fine"""',
    'Foam roll,Athlete 2,2027-03-08 10:00,2027-03-08 18:00,Overdue,,,',
  ]);
});

for (const [locale, expectedPattern] of [
  ['de', /Aufgabe,.*\n.*,Offen,/],
  ['es', /Tarea,.*\n.*,Pendiente,/],
]) {
  test(`a coach with locale ${locale} gets translated headers and states`, async () => {
    const { club, team } = await createSquadWithBatch(server);
    const coach = await createMember(server, club, { role: 'coach', teams: [team], locale });

    assert.match((await exportCsv({ coach, team })).text, expectedPattern);
  });
}

for (const [title, expectedCell] of [
  ['=1+1', "'=1+1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['<b>x</b>', '<b>x</b>'],
  ['Roll;=1+1', '"Roll;=1+1"'],
]) {
  test(`a title of ${title} stays text`, async () => {
    const [line] = await exportDataLines(await createSquadWithBatch(server, { title }));

    assert.equal(line.split(',')[0], expectedCell);
  });
}

test('a withdrawn task is left out', async () => {
  const task = await createSquadWithBatch(server);
  await withdrawBatch(task);

  assert.deepEqual(await exportDataLines(task), []);
});

test('an athlete who left the team is left out', async () => {
  const task = await createSquadWithBatch(server);
  await removeFromTeam(server, task);

  assert.deepEqual(await exportDataLines(task), []);
});
