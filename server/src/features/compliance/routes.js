import { requireCoachedTeam, requireVisibleAthlete } from '../../http/access.js';
import { ApiError } from '../../http/errors.js';
import { createPage, cursorTypes, decodeCursor } from '../../http/paging.js';
import { listAssignmentHistory } from '../taskAssignments/queries.js';
import { formatComplianceCsv } from './csv.js';
import { getAthleteRate, getTeamCompliance, listExportRows, listTeamBatches } from './queries.js';

/** Pages `listItems({ limit, after })`, whose items are sorted by `createdAt` and `id`. */
async function getNewestFirstPage({ cursor, limit }, listItems) {
  const after = decodeCursor(cursor, [cursorTypes.timestamp, cursorTypes.uuid]);
  const items = await listItems({ limit: limit + 1, after });
  return createPage(items, limit, ({ createdAt, id }) => [createdAt, id]);
}

export function addComplianceRoutes(router, { pool, clock }) {
  router.get('/teams/:id/task-batches', async ({ caller, params, query }, response) => {
    requireCoachedTeam(caller, params.id);
    const now = clock.now();
    const page = await getNewestFirstPage(query, (range) =>
      listTeamBatches(pool, { teamId: params.id, now, ...range }),
    );
    const { summary } = await getTeamCompliance(pool, params.id, now);
    response.json({ summary, ...page });
  });

  router.get('/teams/:id/compliance', async ({ caller, params }, response) => {
    requireCoachedTeam(caller, params.id);
    response.json(await getTeamCompliance(pool, params.id, clock.now()));
  });

  router.get('/teams/:id/compliance.csv', async ({ caller, params }, response) => {
    requireCoachedTeam(caller, params.id);
    const rows = await listExportRows(pool, params.id, clock.now());
    const csv = formatComplianceCsv(rows, { locale: caller.locale, timeZone: caller.clubTimezone });
    response.attachment('compliance.csv').send(csv);
  });

  router.get('/athletes/:id/task-history', async ({ caller, params, query }, response) => {
    const { id: athleteId, teamIds } = await requireVisibleAthlete(pool, caller, params.id);
    // Only coaches have `teamIds`; athletes read their own tasks from /task-assignments.
    if (teamIds.length === 0) {
      throw new ApiError('NOT_FOUND');
    }
    const now = clock.now();
    const page = await getNewestFirstPage(query, (range) =>
      listAssignmentHistory(pool, { athleteId, teamIds: caller.coachedTeamIds, now, ...range }),
    );
    response.json({ rate: await getAthleteRate(pool, { athleteId, teamIds, now }), ...page });
  });
}
