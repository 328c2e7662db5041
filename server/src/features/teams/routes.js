import { requireManagedClub, requireManager } from '../../http/access.js';
import { requireRecord } from '../../http/errors.js';
import { runAsManager } from '../clubs/clubLocks.js';
import { changeTeamMembers } from './placements.js';
import { deleteTeam, findTeam, insertTeam, listTeams, renameTeam } from './queries.js';

export function addTeamRoutes(router, { pool, clock }) {
  /** Calls `callback(client)` under the club's lock and returns the team as it then is. */
  function changeTeam(caller, teamId, callback) {
    return runAsManager(pool, caller, async (client) => {
      requireRecord(await findTeam(client, caller.clubId, teamId));
      await callback(client);
      return findTeam(client, caller.clubId, teamId);
    });
  }

  router.get('/teams', async ({ caller }, response) => {
    requireManager(caller);
    response.json({ items: await listTeams(pool, caller.clubId) });
  });

  router.post('/teams', async ({ caller, body }, response) => {
    requireManager(caller);
    const team = await runAsManager(pool, caller, (client) =>
      insertTeam(client, { clubId: caller.clubId, name: body.name, now: clock.now() }),
    );
    response.status(201).json({ ...team, athleteCount: 0, coachNames: [] });
  });

  router.get('/teams/:id', async ({ caller, params }, response) => {
    requireManagedClub(caller, caller.clubId);
    response.json(requireRecord(await findTeam(pool, caller.clubId, params.id)));
  });

  router.patch('/teams/:id', async ({ caller, params, body }, response) => {
    const team = await changeTeam(caller, params.id, (client) =>
      renameTeam(client, params.id, body.name),
    );
    response.json(team);
  });

  router.delete('/teams/:id', async ({ caller, params }, response) => {
    await changeTeam(caller, params.id, (client) => deleteTeam(client, params.id, clock.now()));
    response.sendStatus(204);
  });

  router.patch('/teams/:id/members', async ({ caller, params, body }, response) => {
    const { addUserIds = [], removeUserIds = [] } = body;
    const change = { clubId: caller.clubId, teamId: params.id, addUserIds, removeUserIds };
    response.json(
      await changeTeam(caller, params.id, (client) => changeTeamMembers(client, change)),
    );
  });
}
