import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DAY_MS, HOUR_MS } from '../../src/utils/time.js';
import { createMember, createSquad, createTeam } from '../support/factories.js';
import {
  completeTask,
  createBatch,
  createSquadWithBatch,
  deactivateMember,
  excuseAthlete,
  getBatch,
  getTimeFromNow,
  withdrawBatch,
} from '../support/taskFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

async function getCompliance({ coach, team }) {
  return (await coach.api.get(`/teams/${team.id}/compliance`).expect(200)).body;
}

async function getAthleteTotal(squad) {
  return (await getCompliance(squad)).items[0].total;
}

/** The athlete has one task each: done, done late, overdue, without a deadline, and not yet due. */
async function createMixedHistory() {
  const squad = await createSquad(server);
  const deadline = getTimeFromNow(server, HOUR_MS);
  await completeTask(server, { ...squad, batch: await createBatch(squad, { deadline }) });
  const lateBatch = await createBatch(squad, { deadline });
  await createBatch(squad, { deadline });
  await createBatch(squad);
  await createBatch(squad, { deadline: getTimeFromNow(server, DAY_MS) });
  server.clock.advanceTime(2 * HOUR_MS);
  await completeTask(server, { ...squad, batch: lateBatch });
  return squad;
}

const MIXED_HISTORY_RATE = { completionRate: 50, done: 2, late: 1, overdue: 1, open: 1, total: 4 };

describe('the 30-day rate', () => {
  test('divides done by done, overdue and open without a deadline', async () => {
    const squad = await createMixedHistory();

    const { items } = await getCompliance(squad);

    assert.deepEqual(items, [
      { athleteId: squad.athlete.id, displayName: 'Athlete 1', ...MIXED_HISTORY_RATE },
    ]);
  });

  test("is the same in the athlete's task history", async () => {
    const { coach, athlete } = await createMixedHistory();

    const { body } = await coach.api.get(`/athletes/${athlete.id}/task-history`);

    assert.deepEqual(body.rate, MIXED_HISTORY_RATE);
  });

  test('is null when the only task is not yet due', async () => {
    const task = await createSquadWithBatch(server, { deadline: getTimeFromNow(server, DAY_MS) });

    assert.equal((await getCompliance(task)).items[0].completionRate, null);
  });

  test('includes a task without a deadline for exactly 30 days', async () => {
    const task = await createSquadWithBatch(server);

    server.clock.advanceTime(30 * DAY_MS);
    assert.equal(await getAthleteTotal(task), 1);
    server.clock.advanceTime(1);
    assert.equal(await getAthleteTotal(task), 0);
  });

  test('dates a task by its deadline, not its creation', async () => {
    const task = await createSquadWithBatch(server, {
      deadline: getTimeFromNow(server, 10 * DAY_MS),
    });
    server.clock.advanceTime(35 * DAY_MS);

    assert.equal(await getAthleteTotal(task), 1);
  });

  test('leaves out an excused task', async () => {
    const task = await createSquadWithBatch(server);
    await excuseAthlete(task);

    assert.equal(await getAthleteTotal(task), 0);
  });

  test('leaves out a withdrawn task, even a completed one', async () => {
    const task = await createSquadWithBatch(server);
    await completeTask(server, task);
    await withdrawBatch(task);

    assert.equal(await getAthleteTotal(task), 0);
  });

  test('is listed lowest first, with athletes without a rate last', async () => {
    const task = await createSquadWithBatch(server, { athleteCount: 3 });
    await excuseAthlete(task);
    await completeTask(server, { ...task, athlete: task.athletes[1] });

    const { items } = await getCompliance(task);

    assert.deepEqual(
      items.map(({ displayName, completionRate }) => [displayName, completionRate]),
      [
        ['Athlete 3', 0],
        ['Athlete 2', 100],
        ['Athlete 1', null],
      ],
    );
  });
});

describe('the team summary', () => {
  test('rounds the rate over all assignments to a whole percentage', async () => {
    const task = await createSquadWithBatch(server, { athleteCount: 3 });
    await completeTask(server, task);
    await completeTask(server, { ...task, athlete: task.athletes[1] });

    assert.equal((await getCompliance(task)).summary.completionRate, 67);
  });

  test('counts tasks in progress and overdue assignments', async () => {
    const task = await createSquadWithBatch(server, {
      athleteCount: 3,
      deadline: getTimeFromNow(server, HOUR_MS),
    });
    await createBatch(task);
    server.clock.advanceTime(2 * HOUR_MS);

    const { body } = await task.coach.api.get(`/teams/${task.team.id}/task-batches`);

    assert.deepEqual(body.summary, { completionRate: 0, inProgressCount: 1, overdueCount: 3 });
  });

  test('has no rate for a team without athletes', async () => {
    const squad = await createSquad(server, { athleteCount: 0 });

    assert.deepEqual(await getCompliance(squad), {
      summary: { completionRate: null, inProgressCount: 0, overdueCount: 0 },
      items: [],
    });
  });
});

describe('a deactivated athlete', () => {
  test('leaves every count', async () => {
    const task = await createSquadWithBatch(server, { athleteCount: 2 });
    await completeTask(server, task);

    await deactivateMember(task, task.athlete);

    const expectedCounts = { done: 0, open: 1, overdue: 0, total: 1, late: 0, excused: 0 };
    const { body } = await task.coach.api.get(`/teams/${task.team.id}/task-batches`);
    assert.deepEqual((await getBatch(task)).counts, expectedCounts);
    assert.deepEqual(body.items[0].counts, expectedCounts);
    assert.equal(body.summary.completionRate, 0);
  });

  test('counts again after reactivation', async () => {
    const task = await createSquadWithBatch(server);
    await deactivateMember(task, task.athlete);

    await task.manager.api
      .patch(`/memberships/${task.athlete.membershipId}`)
      .send({ state: 'active' });

    assert.equal((await getBatch(task)).counts.total, 1);
  });
});

describe("a task from the athlete's other team", () => {
  async function createTaskInOtherTeam() {
    const { club, team, coach } = await createSquad(server, { athleteCount: 0 });
    const otherTeam = await createTeam(server, club, { name: 'Second Team' });
    const otherCoach = await createMember(server, club, { role: 'coach', teams: [otherTeam] });
    const athlete = await createMember(server, club, { role: 'athlete', teams: [team, otherTeam] });
    await createBatch({ coach: otherCoach, team: otherTeam });
    return { team, coach, athlete };
  }

  test("is left out of this team's rate", async () => {
    assert.equal(await getAthleteTotal(await createTaskInOtherTeam()), 0);
  });

  test("is hidden from this team's coach", async () => {
    const { coach, athlete } = await createTaskInOtherTeam();

    const { body } = await coach.api.get(`/athletes/${athlete.id}/task-history`);

    assert.deepEqual({ items: body.items, total: body.rate.total }, { items: [], total: 0 });
  });
});
