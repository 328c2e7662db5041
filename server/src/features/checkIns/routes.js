import { requireAthlete, requireVisibleAthlete } from '../../http/access.js';
import { requireRecord } from '../../http/errors.js';
import { getLocalDate } from '../../utils/time.js';
import { applyOperationOnce } from '../operations/operations.js';
import { findBaseline, getStreak, listCheckIns, upsertCheckIn } from './queries.js';
import { scoreAnswers } from './scoring.js';

const TREND_DAY_COUNT = 90;

export function addCheckInRoutes(router, { pool, clock }) {
  router.post('/check-ins', async ({ caller, body }, response) => {
    requireAthlete(caller);
    const occurredAt = await applyOperationOnce(
      { pool, now: clock.now(), userId: caller.id, operation: body },
      (client, submittedAt) =>
        upsertCheckIn(client, {
          ...body,
          ...scoreAnswers(body),
          athleteId: caller.id,
          clubId: caller.clubId,
          localDate: getLocalDate(submittedAt, body.tz),
          note: body.note || null,
          submittedAt,
        }),
    );
    const [checkIn] = await listCheckIns(pool, {
      visibleClubId: null,
      athleteId: caller.id,
      localDate: getLocalDate(occurredAt, body.tz),
      dayCount: 1,
    });
    response.json(requireRecord(checkIn));
  });

  router.get('/athletes/:id/trends', async ({ caller, params, query }, response) => {
    const athlete = await requireVisibleAthlete(pool, caller, params.id);
    const { id: athleteId, displayName, sport, teamIds, visibleClubId } = athlete;
    const localDate = getLocalDate(clock.now(), query.tz ?? caller.clubTimezone);
    const filter = { visibleClubId, athleteId, localDate };
    const [streak, baseline, checkIns] = await Promise.all([
      getStreak(pool, filter),
      findBaseline(pool, filter),
      listCheckIns(pool, { ...filter, dayCount: TREND_DAY_COUNT }),
    ]);
    response.json({
      athleteId,
      displayName,
      sport,
      teamIds,
      localDate,
      streak,
      baseline,
      checkIns,
    });
  });
}
