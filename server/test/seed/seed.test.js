import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { DEMO_LOGINS, DEMO_PASSWORD, seedDemoClubOnce } from '../../dev/seed/index.js';
import { queryRow } from '../../src/db/query.js';
import { startTestServer } from '../support/startTestServer.js';
import { fetchBody } from '../support/wellnessFactories.js';

const SEEDING_CASES = [
  { time: '2027-03-08T00:05:00+13:00', timeZone: 'Pacific/Auckland' },
  { time: '2027-03-14T23:30:00-07:00', timeZone: 'America/Los_Angeles' },
];

async function startSeededServer({ time, timeZone }) {
  const server = await startTestServer();
  server.clock.setTime(time);
  await seedDemoClubOnce(server.pool, { now: server.clock.now(), timeZone });
  return server;
}

async function signIn(server, email) {
  const credentials = { email, password: DEMO_PASSWORD };
  const { body } = await server.createClient().post('/auth/login').send(credentials).expect(200);
  return { api: server.createClient(body.token) };
}

for (const { time, timeZone } of SEEDING_CASES) {
  describe(`the demo club, seeded at ${time}`, () => {
    let server;
    before(async () => {
      server = await startSeededServer({ time, timeZone });
    });
    after(() => server.stop());

    test('gives each login its role', async () => {
      for (const [role, email] of Object.entries(DEMO_LOGINS)) {
        const { membership } = await fetchBody(await signIn(server, email), '/me');

        assert.equal(membership.role, role);
      }
    });

    test('gives the athlete a 12-day streak and a check-in that is due', async () => {
      const athlete = await signIn(server, DEMO_LOGINS.athlete);

      const { streak, checkIn } = await fetchBody(athlete, '/me/today', { tz: timeZone });

      assert.deepEqual([streak.current, checkIn], [12, null]);
    });

    test('gives the athlete a nudged overdue task and three open ones', async () => {
      const athlete = await signIn(server, DEMO_LOGINS.athlete);

      const { tasks } = await fetchBody(athlete, '/me/today', { tz: timeZone });

      assert.deepEqual(
        tasks.map(({ state }) => state),
        ['overdue_open', 'open', 'open', 'open'],
      );
      assert.equal(tasks[0].nudge.coachName, 'Dana Whitlock');
    });

    test('shows the coach every status in the first team', async () => {
      const coach = await signIn(server, DEMO_LOGINS.coach);
      const team = await queryRow(server.pool, "SELECT id FROM teams WHERE name = 'First Team'");

      const { items } = await fetchBody(coach, `/teams/${team.id}/squad`);

      const countStatus = (status) => items.filter((entry) => entry.status === status).length;
      assert.deepEqual(['red', 'amber', 'green', null].map(countStatus), [1, 3, 11, 3]);
    });

    test('records nothing after the seeding time', async () => {
      const { latestTime } = await queryRow(
        server.pool,
        `SELECT greatest(
           (SELECT max(submitted_at) FROM check_ins),
           (SELECT max(measured_at) FROM health_metrics),
           (SELECT max(greatest(created_at, withdrawn_at)) FROM task_batches),
           (SELECT max(greatest(completed_at, excused_at)) FROM task_assignments),
           (SELECT max(sent_at) FROM nudges),
           (SELECT max(requested_at) FROM memberships)
         ) AS latest_time`,
      );

      assert.ok(latestTime <= server.clock.now(), `latestTime is ${latestTime.toISOString()}`);
    });

    test('is not seeded a second time', async () => {
      await seedDemoClubOnce(server.pool, { now: server.clock.now(), timeZone });

      const { clubCount } = await queryRow(server.pool, 'SELECT count(*) AS club_count FROM clubs');
      assert.equal(clubCount, 1);
    });
  });
}
