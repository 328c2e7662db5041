-- Up Migration

-- Removes case and accents, so that names sort and match the same under every database collation.
CREATE FUNCTION fold_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE
AS $$ SELECT lower(regexp_replace(normalize(value, NFD), '[\u0300-\u036f]', '', 'g')) $$;

CREATE TABLE clubs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  country char(2) NOT NULL,
  timezone text NOT NULL,
  join_code char(8) NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('manager', 'coach', 'athlete')),
  state text NOT NULL CHECK (state IN ('pending', 'active', 'rejected', 'deactivated')),
  requested_at timestamptz NOT NULL,
  decided_at timestamptz,
  UNIQUE (user_id, club_id),
  CHECK (role <> 'manager' OR state = 'active')
);
CREATE INDEX memberships_club_id ON memberships (club_id);
CREATE UNIQUE INDEX memberships_one_manager_per_club ON memberships (club_id)
  WHERE role = 'manager';
CREATE UNIQUE INDEX memberships_one_current_per_user ON memberships (user_id)
  WHERE state IN ('pending', 'active');

CREATE TABLE join_failures (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  failed_at timestamptz NOT NULL
);
CREATE INDEX join_failures_user_id ON join_failures (user_id);

CREATE TABLE teams (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
  name text NOT NULL,
  created_at timestamptz NOT NULL,
  -- A deleted team has no members. Its row stays for the athletes' completed tasks.
  deleted_at timestamptz
);
CREATE INDEX teams_club_id ON teams (club_id);
CREATE UNIQUE INDEX teams_unique_name_per_club ON teams (club_id, lower(name))
  WHERE deleted_at IS NULL;

-- A deactivated member keeps their rows, so that reactivation restores their teams.
CREATE TABLE team_members (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('coach', 'athlete')),
  PRIMARY KEY (team_id, user_id)
);
CREATE INDEX team_members_user_id ON team_members (user_id);

-- The one definition of "active in the team", for access checks and for counting.
CREATE VIEW active_team_members AS
SELECT team_members.team_id, team_members.user_id, team_members.kind, teams.club_id
FROM team_members
JOIN teams ON teams.id = team_members.team_id
JOIN memberships ON memberships.user_id = team_members.user_id
  AND memberships.club_id = teams.club_id
WHERE memberships.state = 'active';
