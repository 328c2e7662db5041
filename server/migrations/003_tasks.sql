-- Up Migration

CREATE TABLE exercise_templates (
  id uuid PRIMARY KEY,
  coach_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
  title text NOT NULL,
  description text NOT NULL,
  video_url text,
  steps text[] NOT NULL,
  sets integer,
  reps integer,
  duration_sec integer,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX exercise_templates_coach_id ON exercise_templates (coach_id);

CREATE TABLE task_batches (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  coach_id uuid REFERENCES users ON DELETE SET NULL,
  template_id uuid REFERENCES exercise_templates ON DELETE SET NULL,
  title text NOT NULL,
  description text NOT NULL,
  video_url text,
  steps text[] NOT NULL,
  sets integer,
  reps integer,
  duration_sec integer,
  is_whole_team boolean NOT NULL,
  deadline timestamptz,
  created_at timestamptz NOT NULL,
  withdrawn_at timestamptz
);
CREATE INDEX task_batches_team_id ON task_batches (team_id, created_at DESC, id DESC);
-- Finds the batches of the 30-day rate without reading the rest of the season.
CREATE INDEX task_batches_rate_window ON task_batches (team_id, COALESCE(deadline, created_at))
  WHERE withdrawn_at IS NULL;
CREATE INDEX task_batches_coach_id ON task_batches (coach_id);
CREATE INDEX task_batches_template_id ON task_batches (template_id);

-- The state is derived on read from completed_at, excused_at and the batch's deadline.
CREATE TABLE task_assignments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  batch_id uuid NOT NULL REFERENCES task_batches ON DELETE CASCADE,
  athlete_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  completed_at timestamptz,
  effort integer CHECK (effort BETWEEN 1 AND 5),
  comment text,
  excused_at timestamptz,
  -- occurredAt of the latest completion or undo. An operation before it loses the conflict.
  last_operation_at timestamptz,
  UNIQUE (batch_id, athlete_id)
);
CREATE INDEX task_assignments_athlete_id ON task_assignments (athlete_id, completed_at);

CREATE TABLE nudges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  assignment_id uuid NOT NULL REFERENCES task_assignments ON DELETE CASCADE,
  athlete_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  coach_id uuid REFERENCES users ON DELETE SET NULL,
  sent_at timestamptz NOT NULL,
  -- True while the gateway call runs: the row counts toward the limits, but nobody sees it yet.
  is_pending boolean NOT NULL DEFAULT false
);
CREATE INDEX nudges_assignment_id ON nudges (assignment_id, sent_at DESC);
CREATE INDEX nudges_athlete_id ON nudges (athlete_id, sent_at);
CREATE INDEX nudges_coach_id ON nudges (coach_id);

-- PL/pgSQL keeps this an index lookup with a cached plan. Written inline as EXISTS, it can be
-- planned as a hash of every club's members.
CREATE FUNCTION is_active_athlete(target_team_id uuid, target_user_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM active_team_members
    WHERE team_id = target_team_id AND user_id = target_user_id AND kind = 'athlete'
  );
END
$$;
