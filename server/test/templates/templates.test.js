import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { MINUTE_MS } from '../../src/utils/time.js';
import { createMember, createSquad } from '../support/factories.js';
import {
  createBatch,
  createSquadWithBatch,
  createTemplate,
  getBatch,
} from '../support/taskFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

async function listTitles(coach) {
  const { body } = await coach.api.get('/templates').expect(200);
  return body.items.map(({ title }) => title);
}

async function fillLibrary({ coach, club }, templateCount) {
  await server.pool.query(
    `INSERT INTO exercise_templates (id, coach_id, club_id, title, description, steps, last_used_at)
     SELECT gen_random_uuid(), $1, $2, 'Stretch', '', '{}', $3 FROM generate_series(1, $4)`,
    [coach.id, club.id, server.clock.now(), templateCount],
  );
}

describe('the library', () => {
  test('lists a saved template with its cleaned content', async () => {
    const { coach } = await createSquad(server);
    const { id } = await createTemplate(coach, {
      title: ' Calf raises ',
      videoUrl: 'vimeo.com/123',
      steps: ['Rise, "slowly"', 'NULL'],
      sets: 3,
      reps: 12,
    });

    const { body } = await coach.api.get('/templates');

    assert.deepEqual(body.items, [
      {
        id,
        title: 'Calf raises',
        description: '',
        videoUrl: 'https://vimeo.com/123',
        steps: ['Rise, "slowly"', 'NULL'],
        sets: 3,
        reps: 12,
        durationSec: null,
      },
    ]);
  });

  test('replaces the template when its id is saved again', async () => {
    const { coach } = await createSquad(server);
    const { id } = await createTemplate(coach);

    await coach.api.put(`/templates/${id}`).send({ title: 'Easy spin' });

    assert.deepEqual(await listTitles(coach), ['Easy spin']);
  });

  test('deletes only the named template', async () => {
    const { coach } = await createSquad(server);
    const { id } = await createTemplate(coach);
    await createTemplate(coach, { title: 'Easy spin' });

    await coach.api.delete(`/templates/${id}`);

    assert.deepEqual(await listTitles(coach), ['Easy spin']);
  });

  test('is hidden from another coach of the team', async () => {
    const { club, team, coach } = await createSquad(server);
    const otherCoach = await createMember(server, club, { role: 'coach', teams: [team] });
    await createTemplate(coach);

    assert.deepEqual(await listTitles(otherCoach), []);
  });

  test('cannot be overwritten by another coach', async () => {
    const { coach } = await createSquad(server);
    const { coach: otherCoach } = await createSquad(server);
    const { id, title } = await createTemplate(coach);

    const { body } = await otherCoach.api.put(`/templates/${id}`).send({ title: 'Overwritten' });

    assert.equal(body.code, 'NOT_FOUND');
    assert.deepEqual(await listTitles(coach), [title]);
  });

  test('stops at 200 templates under parallel saves', async () => {
    const squad = await createSquad(server);
    await fillLibrary(squad, 199);

    const responses = await Promise.all(
      Array.from({ length: 3 }, () =>
        squad.coach.api.put(`/templates/${randomUUID()}`).send({ title: 'Easy spin' }),
      ),
    );

    assert.equal(responses.filter(({ body }) => body.code === 'LIBRARY_FULL').length, 2);
    assert.equal((await listTitles(squad.coach)).length, 200);
  });

  test('allows editing when it is full', async () => {
    const squad = await createSquad(server);
    const { id } = await createTemplate(squad.coach);
    await fillLibrary(squad, 199);

    const { body } = await squad.coach.api.put(`/templates/${id}`).send({ title: 'Easy spin' });

    assert.equal(body.title, 'Easy spin');
  });
});

describe('sending from a template', () => {
  test('moves the template to the top of the library', async () => {
    const squad = await createSquad(server);
    const { id } = await createTemplate(squad.coach, { title: 'Older' });
    server.clock.advanceTime(MINUTE_MS);
    await createTemplate(squad.coach, { title: 'Newer' });
    server.clock.advanceTime(MINUTE_MS);

    await createBatch(squad, { templateId: id });

    assert.deepEqual(await listTitles(squad.coach), ['Older', 'Newer']);
  });

  test('keeps the sent task when the template is edited and deleted', async () => {
    const squad = await createSquad(server);
    const { id, title } = await createTemplate(squad.coach);
    const batch = await createBatch(squad, { templateId: id, title });

    await squad.coach.api.put(`/templates/${id}`).send({ title: 'Edited' }).expect(200);
    await squad.coach.api.delete(`/templates/${id}`).expect(204);

    assert.deepEqual(await getBatch({ ...squad, batch }), batch);
  });

  test('succeeds when the template no longer exists', async () => {
    const { batch } = await createSquadWithBatch(server, { templateId: randomUUID() });

    assert.equal(batch.counts.total, 1);
  });

  test("leaves another coach's library untouched", async () => {
    const { coach: otherCoach } = await createSquad(server);
    const { id } = await createTemplate(otherCoach, { title: 'Older' });
    server.clock.advanceTime(MINUTE_MS);
    await createTemplate(otherCoach, { title: 'Newer' });
    server.clock.advanceTime(MINUTE_MS);

    await createSquadWithBatch(server, { templateId: id });

    assert.deepEqual(await listTitles(otherCoach), ['Newer', 'Older']);
  });
});
