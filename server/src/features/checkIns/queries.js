/**
 * The first parameter of every read is `visibleClubId`: the club whose check-ins the caller may
 * see, or null for athletes, who see their own from every club.
 */
import { queryRow, queryRows } from '../../db/query.js';
import { BASELINE_DAY_COUNT, computeBaseline, isBelowBaseline } from './baseline.js';
import { getFlaggedItem } from './scoring.js';

// Written with OR, a prepared plan expects almost no match and sorts an athlete's whole history.
export const IS_VISIBLE = 'COALESCE(club_id = $1::uuid, $1 IS NULL)';

/** Both arguments are SQL expressions. */
function buildBaselineScoresSql(athleteIdSql, localDateSql) {
  return `ARRAY(
    SELECT earlier.score FROM check_ins earlier
    WHERE earlier.athlete_id = ${athleteIdSql} AND ${IS_VISIBLE}
      AND earlier.local_date >= ${localDateSql} - ${BASELINE_DAY_COUNT}
      AND earlier.local_date < ${localDateSql}
  )`;
}

/** The columns of `check_ins` that `toCheckIn` takes. */
export const CHECK_IN_COLUMNS = `local_date, soreness, fatigue, stress, sleep_quality, hydration,
  readiness, note, score, status, submitted_at,
  ${buildBaselineScoresSql('check_ins.athlete_id', 'check_ins.local_date')} AS baseline_scores`;

export function toCheckIn({ baselineScores, ...row }) {
  return {
    ...row,
    flaggedItem: getFlaggedItem(row),
    baseline: computeBaseline(baselineScores),
    isBelowBaseline: isBelowBaseline(row.score, baselineScores),
  };
}

/**
 * Replaces the date's check-in, unless that one has a later `submittedAt`. No earlier content
 * remains, so the row belongs to `checkIn.clubId` even if it was first sent in another club.
 */
export async function upsertCheckIn(db, checkIn) {
  await db.query(
    `INSERT INTO check_ins (athlete_id, club_id, local_date, tz, soreness, fatigue, stress,
       sleep_quality, hydration, readiness, note, score, status, submitted_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
     ON CONFLICT (athlete_id, local_date) DO UPDATE SET
       club_id = excluded.club_id, tz = excluded.tz, soreness = excluded.soreness,
       fatigue = excluded.fatigue, stress = excluded.stress, sleep_quality = excluded.sleep_quality,
       hydration = excluded.hydration, readiness = excluded.readiness, note = excluded.note,
       score = excluded.score, status = excluded.status, submitted_at = excluded.submitted_at
     WHERE check_ins.submitted_at <= excluded.submitted_at`,
    [
      checkIn.athleteId,
      checkIn.clubId,
      checkIn.localDate,
      checkIn.tz,
      checkIn.soreness,
      checkIn.fatigue,
      checkIn.stress,
      checkIn.sleepQuality,
      checkIn.hydration,
      checkIn.readiness,
      checkIn.note,
      checkIn.score,
      checkIn.status,
      checkIn.submittedAt,
    ],
  );
}

/** Returns the check-ins of the `dayCount` dates that end on `localDate`, oldest first. */
export async function listCheckIns(db, { visibleClubId, athleteId, localDate, dayCount }) {
  const rows = await queryRows(
    db,
    `SELECT ${CHECK_IN_COLUMNS} FROM check_ins
     WHERE athlete_id = $2 AND ${IS_VISIBLE}
       AND local_date > $3::date - $4::integer AND local_date <= $3
     ORDER BY local_date`,
    [visibleClubId, athleteId, localDate, dayCount],
  );
  return rows.map(toCheckIn);
}

/** Returns the baseline that applies on `localDate`, whether or not that date has a check-in. */
export async function findBaseline(db, { visibleClubId, athleteId, localDate }) {
  const { baselineScores } = await queryRow(
    db,
    `SELECT ${buildBaselineScoresSql('$2', '$3::date')} AS baseline_scores`,
    [visibleClubId, athleteId, localDate],
  );
  return computeBaseline(baselineScores);
}

/** Returns `{ current, best }`. The current streak ends on `localDate` or on the date before. */
export function getStreak(db, { visibleClubId, athleteId, localDate }) {
  return queryRow(
    db,
    `WITH dates AS (
       -- A date minus its row number is constant within a run of consecutive dates.
       SELECT local_date, local_date - row_number() OVER (ORDER BY local_date)::integer AS run_key
       FROM check_ins
       WHERE athlete_id = $2 AND ${IS_VISIBLE} AND local_date <= $3
     ), runs AS (
       SELECT count(*) AS day_count, max(local_date) AS last_date FROM dates GROUP BY run_key
     )
     SELECT coalesce(max(day_count) FILTER (WHERE last_date >= $3::date - 1), 0) AS current,
       coalesce(max(day_count), 0) AS best
     FROM runs`,
    [visibleClubId, athleteId, localDate],
  );
}
