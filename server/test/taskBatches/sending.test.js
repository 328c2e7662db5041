import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { DAY_MS, HOUR_MS } from '../../src/utils/time.js';
import { createMember, createSquad } from '../support/factories.js';
import {
  buildBatchInput,
  createBatch,
  createSquadWithBatch,
  deactivateMember,
  findAssignment,
  getTimeFromNow,
  listOwnAssignments,
} from '../support/taskFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

function sendBatch({ coach, team }, overrides) {
  return coach.api.post('/task-batches').send(buildBatchInput(team, overrides));
}

function getRecipientIds(batch) {
  return batch.assignments.map(({ athleteId }) => athleteId);
}

describe('recipients', () => {
  test('a task for a team of five starts at 0 of 5', async () => {
    const { batch } = await createSquadWithBatch(server, { athleteCount: 5 });

    assert.deepEqual(batch.counts, { done: 0, open: 5, overdue: 0, total: 5, late: 0, excused: 0 });
  });

  test('the athlete receives the content and nothing about teammates', async () => {
    const content = {
      title: 'Calf raises',
      description: 'After the match.',
      videoUrl: 'https://vimeo.com/123',
      steps: ['Rise', 'Lower'],
      sets: 3,
      reps: 12,
      durationSec: 300,
      deadline: getTimeFromNow(server, DAY_MS),
    };
    const { athlete, batch } = await createSquadWithBatch(server, { athleteCount: 2, ...content });

    assert.deepEqual(await listOwnAssignments(athlete, { completed: false }), [
      {
        ...content,
        id: findAssignment(batch, athlete).id,
        batchId: batch.id,
        teamName: 'First Team',
        coachName: 'Dana Whitlock',
        createdAt: batch.createdAt,
        state: 'open',
        isLate: false,
        completedAt: null,
        effort: null,
        comment: null,
        undoExpiresAt: null,
        nudge: null,
      },
    ]);
  });

  test('a task for chosen athletes reaches only them', async () => {
    const squad = await createSquad(server, { athleteCount: 3 });
    const athleteIds = [squad.athletes[0].id, squad.athletes[2].id];

    const batch = await createBatch(squad, { athleteIds });

    assert.deepEqual(getRecipientIds(batch), athleteIds);
    assert.equal(batch.isWholeTeam, false);
  });

  test('an athlete who joins later gets no earlier batch', async () => {
    const { club, team } = await createSquadWithBatch(server);

    const newAthlete = await createMember(server, club, { role: 'athlete', teams: [team] });

    assert.deepEqual(await listOwnAssignments(newAthlete, { completed: false }), []);
  });

  test('a task for a team without active athletes is refused', async () => {
    const squad = await createSquad(server);
    await deactivateMember(squad, squad.athlete);

    const { body } = await sendBatch(squad);

    assert.deepEqual(body.fieldErrors, { athleteIds: 'NO_RECIPIENTS' });
  });

  test('a chosen athlete from outside the team fails the whole send', async () => {
    const squad = await createSquad(server);
    const outsider = await createMember(server, squad.club, { role: 'athlete' });

    const { body } = await sendBatch(squad, { athleteIds: [squad.athlete.id, outsider.id] });

    assert.deepEqual(body.fieldErrors, { athleteIds: 'NOT_IN_TEAM' });
    assert.deepEqual(await listOwnAssignments(squad.athlete, { completed: false }), []);
  });

  test('a manager who is placed in the team can send', async () => {
    const { manager, team } = await createSquad(server);
    await server.pool.query(`INSERT INTO team_members VALUES ($1, $2, 'coach')`, [
      team.id,
      manager.id,
    ]);

    const batch = await createBatch({ coach: manager, team });

    assert.equal(batch.coachName, manager.displayName);
  });
});

describe('a repeated batch id', () => {
  test('twenty parallel sends create one batch', async () => {
    const squad = await createSquad(server, { athleteCount: 5 });
    const id = randomUUID();

    const batches = await Promise.all(Array.from({ length: 20 }, () => createBatch(squad, { id })));

    const { body } = await squad.coach.api.get(`/teams/${squad.team.id}/task-batches`);
    assert.deepEqual(
      body.items.map(({ counts }) => counts.total),
      [5],
    );
    assert.deepEqual(batches, Array(20).fill(batches[0]));
  });

  test('returns the first batch after its deadline has passed', async () => {
    const deadline = getTimeFromNow(server, HOUR_MS);
    const squad = await createSquadWithBatch(server, { deadline });
    server.clock.advanceTime(2 * HOUR_MS);

    const repeat = await createBatch(squad, { id: squad.batch.id, deadline, title: 'Changed' });

    assert.equal(repeat.title, squad.batch.title);
  });

  test('reveals nothing of the batch of another team', async () => {
    const { batch } = await createSquadWithBatch(server);

    const { body } = await sendBatch(await createSquad(server), { id: batch.id });

    assert.equal(body.code, 'NOT_FOUND');
  });

  test('can be used after a refused send', async () => {
    const squad = await createSquad(server);
    const id = randomUUID();
    await sendBatch(squad, { id, athleteIds: [] }).expect(400);

    const batch = await createBatch(squad, { id });

    assert.deepEqual(getRecipientIds(batch), [squad.athlete.id]);
  });
});

describe('invalid input', () => {
  const INVALID_INPUTS = [
    ['a blank title', { title: '   ' }, { title: 'TOO_SHORT' }],
    ['a title of 121 characters', { title: 'x'.repeat(121) }, { title: 'TOO_LONG' }],
    ['a NUL in the description', { description: 'a\0b' }, { description: 'INVALID' }],
    ['31 steps', { steps: Array(31).fill('Roll') }, { steps: 'TOO_MANY' }],
    ['a step of 301 characters', { steps: ['Roll', 'x'.repeat(301)] }, { 'steps.1': 'TOO_LONG' }],
    ['zero sets', { sets: 0 }, { sets: 'OUT_OF_RANGE' }],
    ['a script link', { videoUrl: 'javascript:alert(1)' }, { videoUrl: 'INVALID' }],
    ['a past deadline', { deadline: '2020-01-01T18:00:00Z' }, { deadline: 'IN_PAST' }],
    ['30 February', { deadline: '2030-02-30T18:00:00Z' }, { deadline: 'INVALID' }],
    ['an empty selection', { athleteIds: [] }, { athleteIds: 'NO_RECIPIENTS' }],
  ];

  for (const [description, input, expectedErrors] of INVALID_INPUTS) {
    test(`${description} is refused with the field's name`, async () => {
      const { body } = await sendBatch(await createSquad(server), input);

      assert.deepEqual(body.fieldErrors, expectedErrors);
    });
  }
});
