import { requireManager } from '../../http/access.js';
import { runAsManager, runAsNonManager } from '../clubs/clubLocks.js';
import { listMembershipPage } from './listing.js';
import { activateMemberships, changeMembership, leaveClub } from './transitions.js';

export function addMembershipRoutes(router, { pool, clock }) {
  router.get('/memberships', async ({ caller, query }, response) => {
    requireManager(caller);
    response.json(await listMembershipPage(pool, caller.clubId, query));
  });

  router.post('/memberships/activate', async ({ caller, body }, response) => {
    const { clubId } = caller;
    const { membershipIds, teamIds = [] } = body;
    await runAsManager(pool, caller, (client) =>
      activateMemberships(client, { clubId, membershipIds, teamIds, now: clock.now() }),
    );
    response.sendStatus(204);
  });

  router.patch('/memberships/:id', async ({ caller, params, body }, response) => {
    const { clubId } = caller;
    const membership = await runAsManager(pool, caller, (client) =>
      changeMembership(client, {
        clubId,
        membershipId: params.id,
        changes: body,
        now: clock.now(),
      }),
    );
    response.json(membership);
  });

  router.delete('/me/membership', async ({ caller }, response) => {
    await runAsNonManager(pool, caller, (client) => leaveClub(client, caller));
    response.sendStatus(204);
  });
}
