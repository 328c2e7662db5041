-- Up Migration

-- Baselines and streaks are derived on read, so a late or edited check-in cannot leave them stale.
CREATE TABLE check_ins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  athlete_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The club in which it was recorded. Only that club's coaches may read it.
  club_id uuid REFERENCES clubs ON DELETE SET NULL,
  local_date date NOT NULL,
  tz text NOT NULL,
  soreness smallint NOT NULL CHECK (soreness BETWEEN 1 AND 5),
  fatigue smallint NOT NULL CHECK (fatigue BETWEEN 1 AND 5),
  stress smallint NOT NULL CHECK (stress BETWEEN 1 AND 5),
  sleep_quality smallint NOT NULL CHECK (sleep_quality BETWEEN 1 AND 5),
  hydration smallint NOT NULL CHECK (hydration BETWEEN 1 AND 5),
  readiness smallint NOT NULL CHECK (readiness BETWEEN 1 AND 5),
  note text,
  score smallint NOT NULL CHECK (score BETWEEN 0 AND 100),
  status text NOT NULL CHECK (status IN ('green', 'amber', 'red')),
  submitted_at timestamptz NOT NULL,
  -- The included columns let baselines and streaks be read from the index alone.
  UNIQUE (athlete_id, local_date) INCLUDE (club_id, score)
);
CREATE INDEX check_ins_club_id ON check_ins (club_id);
