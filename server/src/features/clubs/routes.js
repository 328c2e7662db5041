import { requireManagedClub } from '../../http/access.js';
import { requireRecord } from '../../http/errors.js';
import { renderLandingPage } from '../../http/landingPage.js';
import { runAsManager } from './clubLocks.js';
import { createClub, joinClub } from './enrollment.js';
import { generateJoinCode, normalizeJoinCode } from './joinCodes.js';
import { closeClub, transferManagerRole } from './management.js';
import { findClubDashboard, updateClub } from './queries.js';
import { JOIN_PAGE_TEXTS } from './texts.js';

export function addPublicClubRoutes(router) {
  // Looking the code up here would bypass the join lockout.
  router.get('/join/:code', (request, response) => {
    const code = normalizeJoinCode(request.params.code);
    const page = { textsByLocale: JOIN_PAGE_TEXTS, appPath: `join/${code}`, code };
    response.send(renderLandingPage(request, page));
  });
}

export function addClubRoutes(router, { pool, clock, config }) {
  async function getDashboard(clubId) {
    const club = requireRecord(await findClubDashboard(pool, clubId));
    return { ...club, joinUrl: `${config.publicUrl}/join/${club.joinCode}` };
  }

  router.post('/clubs', async ({ caller, body }, response) => {
    const clubId = await createClub(pool, caller, { ...body, now: clock.now() });
    response.status(201).json(await getDashboard(clubId));
  });

  router.post('/clubs/join', async ({ caller, body }, response) => {
    response.status(201).json(await joinClub(pool, caller, { ...body, now: clock.now() }));
  });

  router.get('/clubs/:id', async ({ caller, params }, response) => {
    requireManagedClub(caller, params.id);
    response.json(await getDashboard(params.id));
  });

  router.patch('/clubs/:id', async ({ caller, params, body }, response) => {
    requireManagedClub(caller, params.id);
    const { name, timezone } = body;
    await runAsManager(pool, caller, (client) => updateClub(client, params.id, { name, timezone }));
    response.json(await getDashboard(params.id));
  });

  router.delete('/clubs/:id', async ({ caller, params }, response) => {
    requireManagedClub(caller, params.id);
    await runAsManager(pool, caller, (client) => closeClub(client, params.id));
    response.sendStatus(204);
  });

  router.post('/clubs/:id/join-code', async ({ caller, params }, response) => {
    requireManagedClub(caller, params.id);
    const joinCode = await generateJoinCode(pool);
    await runAsManager(pool, caller, (client) => updateClub(client, params.id, { joinCode }));
    response.json(await getDashboard(params.id));
  });

  router.post('/clubs/:id/transfer', async ({ caller, params, body }, response) => {
    requireManagedClub(caller, params.id);
    await runAsManager(pool, caller, (client) =>
      transferManagerRole(client, caller, body.membershipId),
    );
    response.sendStatus(204);
  });
}
