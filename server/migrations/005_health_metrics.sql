-- Up Migration

CREATE TABLE health_metrics (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  athlete_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The club in which it was recorded. Only that club's coaches may read it.
  club_id uuid REFERENCES clubs ON DELETE SET NULL,
  type text NOT NULL
    CHECK (type IN ('heart_rate', 'resting_hr', 'sleep_minutes', 'vo2max', 'active_energy_kcal')),
  value numeric NOT NULL,
  unit text NOT NULL,
  measured_at timestamptz NOT NULL,
  local_date date NOT NULL,
  source text NOT NULL CHECK (source IN ('health_connect', 'manual')),
  external_id text,
  -- occurredAt of a manual value, which orders the manual values of a date. Null when synced.
  entered_at timestamptz,
  UNIQUE (athlete_id, external_id)
);
CREATE INDEX health_metrics_history ON health_metrics (athlete_id, type, measured_at DESC, id DESC);
CREATE INDEX health_metrics_local_date ON health_metrics (athlete_id, type, local_date);
CREATE INDEX health_metrics_club_id ON health_metrics (club_id);
