/**
 * The one definition of an assignment's derived state. Every read of athletes and coaches selects
 * from these fragments, so their views cannot disagree. PostgreSQL inlines them and skips the
 * columns that a statement does not use.
 *
 * A statement that includes them must bind the current time to `$1`.
 */
import { EXERCISE_COLUMNS } from '../exercises/exercise.js';

/**
 * A subquery with one row per assignment, joined to its batch.
 *
 * - `is_in_team`: the athlete is still active in the batch's team.
 * - `is_in_rate_window`: the batch belongs to the 30-day rate. The interval is in hours, because
 *   one in days depends on the session's time zone.
 */
export const ASSIGNMENT_STATES = `(
  SELECT task_assignments.*, ${EXERCISE_COLUMNS},
    team_id, coach_id, deadline, created_at, withdrawn_at,
    CASE
      WHEN completed_at IS NOT NULL THEN 'done'
      WHEN excused_at IS NOT NULL THEN 'excused'
      WHEN deadline < $1::timestamptz THEN 'overdue_open'
      ELSE 'open'
    END AS state,
    COALESCE(completed_at > deadline, false) AS is_late,
    is_active_athlete(team_id, athlete_id) AS is_in_team,
    withdrawn_at IS NULL
      AND COALESCE(deadline, created_at) >= $1::timestamptz - interval '720 hours'
      AS is_in_rate_window
  FROM task_assignments
  JOIN task_batches ON task_batches.id = task_assignments.batch_id
)`;

/** Aggregates rows of `ASSIGNMENT_STATES` to a TaskCounts object. */
export const TASK_COUNTS = `json_build_object(
  'done', count(*) FILTER (WHERE state = 'done'),
  'open', count(*) FILTER (WHERE state = 'open'),
  'overdue', count(*) FILTER (WHERE state = 'overdue_open'),
  'total', count(*) FILTER (WHERE state <> 'excused'),
  'late', count(*) FILTER (WHERE is_late),
  'excused', count(*) FILTER (WHERE state = 'excused')
)`;

const RATE_DONE_COUNT = `count(*) FILTER (WHERE state = 'done')`;
const RATE_OVERDUE_COUNT = `count(*) FILTER (WHERE state = 'overdue_open')`;
// An open task that is not yet due is left out.
const RATE_OPEN_COUNT = `count(*) FILTER (WHERE state = 'open' AND deadline IS NULL)`;
const RATE_TOTAL = `${RATE_DONE_COUNT} + ${RATE_OVERDUE_COUNT} + ${RATE_OPEN_COUNT}`;

/** Aggregates the rows of `ASSIGNMENT_STATES` in the rate window to the CompletionRate columns. */
export const COMPLETION_RATE_COLUMNS = `
  round(100.0 * ${RATE_DONE_COUNT} / NULLIF(${RATE_TOTAL}, 0)) AS completion_rate,
  ${RATE_DONE_COUNT} AS done,
  count(*) FILTER (WHERE is_late) AS late,
  ${RATE_OVERDUE_COUNT} AS overdue,
  ${RATE_OPEN_COUNT} AS open,
  ${RATE_TOTAL} AS total`;
