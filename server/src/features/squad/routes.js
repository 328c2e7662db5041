import { requireCoachedTeam } from '../../http/access.js';
import { getLocalDate } from '../../utils/time.js';
import { listTeamAthletes } from './queries.js';
import { buildSquadEntries } from './squadEntries.js';

export function addSquadRoutes(router, { pool, clock }) {
  router.get('/teams/:id/squad', async ({ caller, params }, response) => {
    requireCoachedTeam(caller, params.id);
    const localDate = getLocalDate(clock.now(), caller.clubTimezone);
    const athletes = await listTeamAthletes(pool, {
      visibleClubId: caller.clubId,
      teamId: params.id,
      localDate,
    });
    response.json({ localDate, items: buildSquadEntries(athletes, localDate) });
  });
}
